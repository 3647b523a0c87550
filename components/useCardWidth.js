import { useWindowDimensions } from 'react-native';
import { APP_WIDTH, SPACE } from '../theme/spacing';

/** The width inside a card on a page. Known without a layout pass, so a chart is drawn once. */
export const useCardWidth = () => Math.min(useWindowDimensions().width, APP_WIDTH) - 2 * (SPACE.gutter + SPACE.gap + 1);
