import { createStore } from 'zustand/vanilla';
import { READING_LIFETIME_MS, hasValues, toReading } from '../../rules/samples/readings';
import { onReturn } from '../app/appState';
import { createPlethFeed } from './plethFeed';

/** The current reading. The `pleth` bypasses the store's state, so that it renders nothing else. */
export const createLiveStore = ({ clock, sensorSource, appState }) =>
  createStore((set, get) => {
    let cancelExpiry = null;

    function clear() {
      cancelExpiry?.();
      if (get().reading) set({ reading: null });
    }

    sensorSource.onFrame((frame) => {
      if (!hasValues(frame)) return;
      if (frame.late) return clear();
      cancelExpiry?.();
      cancelExpiry = clock.after(READING_LIFETIME_MS, clear);
      set({ reading: toReading(frame) });
    });

    sensorSource.onStatus(({ link }) => link !== 'connected' && clear());

    // Timers may have stood still in the background, so the last reading's age is not known for sure.
    onReturn(appState, clear);

    return { reading: null, pleth: createPlethFeed({ clock, sensorSource, appState }) };
  });
