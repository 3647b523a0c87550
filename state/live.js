import { createStore } from 'zustand/vanilla';
import { createPlethTrace } from '../rules/plethTrace';
import { READING_LIFETIME_MS, hasValues, toReading } from '../rules/readings';
import { onReturn } from './appState';

/** The current reading. Pleth points bypass the store's state, so that they render nothing else. */
export const createLiveStore = ({ clock, sensorSource, appState }) =>
  createStore((set, get) => {
    const pleth = createPlethTrace();
    let cancelExpiry = null;

    function clear() {
      cancelExpiry?.();
      if (get().reading) set({ reading: null });
    }

    sensorSource.onFrame((frame) => {
      if (frame.pleth?.length > 0) pleth.push(frame.pleth, clock.steady());
      if (!hasValues(frame)) return;
      cancelExpiry?.();
      cancelExpiry = clock.after(READING_LIFETIME_MS, clear);
      set({ reading: toReading(frame) });
    });

    sensorSource.onStatus(({ link }) => {
      if (link === 'connected') return;
      pleth.clear();
      clear();
    });

    // Timers may have stood still in the background, so the last reading's age is not known for sure.
    onReturn(appState, clear);

    return {
      reading: null,
      plethPath: (width, height) => pleth.path(clock.steady(), width, height),
    };
  });
