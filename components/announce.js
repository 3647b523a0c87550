import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `text` once. */
export const announce = (text) => AccessibilityInfo.announceForAccessibility(text);
