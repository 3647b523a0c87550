import { createNavigationContainerRef } from '@react-navigation/native';

/** For what lies outside the screens and must know which one is on top. */
export const navigationRef = createNavigationContainerRef();
