import { Dimensions } from 'react-native';
import { useStore } from 'zustand';
import { useAfterPaint } from '../hooks/useAfterPaint';

function isInSight(view) {
  const box = view?.getBoundingClientRect();
  return !box || (box.bottom > 0 && box.top < Dimensions.get('window').height);
}

/**
 * The view that the chart of `key` is to be drawn for. A chart in sight follows `store` at once, and so does one whose
 * stretch was picked. The others let those go first. `holder` is a ref to the chart's own View.
 */
export function useDrawnView(store, key, holder) {
  const drawn = useStore(store, (state) => state.drawn);
  const later = useAfterPaint(drawn);
  return later === drawn || store.getState().picked?.key === key || isInSight(holder.current) ? drawn : later;
}
