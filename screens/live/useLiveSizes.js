import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { APP_WIDTH } from '../../theme/spacing';
import { LARGE_TEXT } from '../../theme/type';
import { useTextScale } from '../../theme/useTextScale';

// The height of the smallest screen that shows everything without scrolling, and the most spare height that is used.
const SNUG_HEIGHT = 696;
const MOST_SPARE = 220;
// On screens this wide, the longest values fill half of the hero card, and a tile in a row of three.
const SNUG_WIDTH = { hero: 290, tile: 360 };

/** Whether the dock has room for its longer words. */
export const useIsRoomy = () => useTextScale() < LARGE_TEXT;

/**
 * How Live shares out the height of a tall phone. It depends on the screen alone, so nothing changes size as the
 * dock or a banner comes and goes. A `zoom` multiplies the size of a value's digits.
 */
export function useLiveSizes() {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const textScale = Math.max(1, useTextScale());
  // Large text takes the spare height for itself.
  const spare = Math.min(MOST_SPARE, Math.max(0, height - top - bottom - SNUG_HEIGHT)) / textScale ** 2;
  const zoom = (snugWidth) => Math.max(1, Math.min(1 + spare / 250, Math.min(width, APP_WIDTH) / snugWidth));
  return {
    bannerHeight: Math.round((80 + spare * 0.05) * Math.min(1.25, textScale)),
    heroZoom: zoom(SNUG_WIDTH.hero),
    tileZoom: zoom(SNUG_WIDTH.tile * textScale),
    threeTilesFit: width >= SNUG_WIDTH.tile * textScale,
    plethHeight: Math.round(64 + spare * 0.5),
  };
}
