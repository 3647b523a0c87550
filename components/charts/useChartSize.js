import { TYPE } from '../../theme/type';
import { useTextScale } from '../../theme/useTextScale';
import { useCardWidth } from '../useCardWidth';

/** For a chart that fills a card on a page. It grows with the text size. */
export function useChartSize(height) {
  const { size, maxScale } = TYPE.barCaption;
  const scale = Math.min(useTextScale(), maxScale);
  return { width: useCardWidth(), height: Math.round(height * scale), fontSize: size * scale };
}
