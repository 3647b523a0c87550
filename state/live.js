import { createStore } from 'zustand/vanilla';
import { createPlethTrace } from '../rules/plethTrace';
import { READING_LIFETIME_MS, hasValues, toReading } from '../rules/readings';
import { alarmsFor } from '../rules/thresholds';

// Both are meant to be high after effort.
const MUTED_IN_EXERCISE = { pr: null, rrp: null };

/** The current reading and its alarms. Pleth points bypass the store's state, so that they render nothing else. */
export const createLiveStore = ({ clock, sensorSource }, stores) =>
  createStore((set, get) => {
    const pleth = createPlethTrace();
    let cancelExpiry = null;
    let exercising = false;

    function show(reading) {
      const limits = stores.thresholds.getState().limitsFor(stores.profiles.getState().activeId);
      const alarms = alarmsFor(reading, exercising ? { ...limits, ...MUTED_IN_EXERCISE } : limits);
      set({ reading, alarms: alarms.length + get().alarms.length === 0 ? get().alarms : alarms });
    }

    function clear() {
      cancelExpiry?.();
      if (get().reading) show(null);
    }

    sensorSource.onFrame((frame) => {
      if (frame.pleth?.length > 0) pleth.push(frame.pleth, clock.steady());
      if (!hasValues(frame)) return;
      const reading = toReading(frame);
      cancelExpiry?.();
      cancelExpiry = clock.after(READING_LIFETIME_MS, clear);
      stores.sensor.getState().noteReading(reading);
      show(reading);
    });

    sensorSource.onStatus(({ link }) => {
      if (link === 'connected') return;
      pleth.clear();
      clear();
    });

    const judgeAgain = () => show(get().reading);
    stores.thresholds.subscribe(judgeAgain);
    stores.profiles.subscribe(judgeAgain);

    return {
      reading: null,
      alarms: [],
      clear,
      plethPath: (width, height) => pleth.path(clock.steady(), width, height),

      setExercising(value) {
        exercising = value;
        judgeAgain();
      },
    };
  });
