import { createStore } from 'zustand/vanilla';
import { alarmsFor, limitsAtEffort } from '../rules/thresholds';

/** The `alarms` that are on. `raised` holds those that came on with the latest change to raise any. */
export const createAlarmStore = ({ live, profiles, thresholds, recorder }) =>
  createStore((set, get) => {
    let aboutToTest = false;

    function limitsNow() {
      const limits = thresholds.getState().limitsFor(profiles.getState().activeId);
      const { session } = recorder.getState();
      return (session ? session.type === 'recovery' : aboutToTest) ? limitsAtEffort(limits) : limits;
    }

    function judge() {
      const before = get().alarms;
      const alarms = alarmsFor(live.getState().reading, limitsNow());
      if (alarms.length + before.length === 0) return;
      const raised = alarms.filter(({ parameter }) => !before.some((old) => old.parameter === parameter));
      set({ alarms, ...(raised.length > 0 && { raised }) });
    }

    for (const store of [live, profiles, thresholds, recorder]) store.subscribe(judge);

    return {
      alarms: [],
      raised: [],

      /** A running test mutes pulse and RRp by itself. This extends that to the effort before it and the rest after. */
      setAboutToTest(value) {
        aboutToTest = value;
        judge();
      },
    };
  });
