import { createStore } from 'zustand/vanilla';
import { alarmsFor } from '../../rules/limits/alarms';
import { limitsAtEffort } from '../../rules/limits/thresholds';

const SPEAK_EVERY_MS = 60_000;

const nameOf = ({ parameter, side }) => `${parameter.key} ${side}`;

/** The `alarms` that are on, and as `toSpeak` the latest for a screen reader to say. */
export const createAlarmStore = ({ clock, appState, live, profiles, thresholds, recorder }) =>
  createStore((set, get) => {
    const spokenAt = new Map();
    let heard = [];
    let aboutToTest = false;

    function limitsNow() {
      const limits = thresholds.getState().limitsFor(profiles.getState().activeId);
      return aboutToTest || recorder.getState().session?.type === 'recovery' ? limitsAtEffort(limits) : limits;
    }

    /**
     * Each alarm is spoken once. One that starts too soon after the last, or while the app is hidden, is spoken later
     * if it is still on.
     */
    function takeDueSpeech(alarms) {
      heard = alarms.map(nameOf).filter((name) => heard.includes(name));
      if (!appState.getState().inFront) return [];
      const now = clock.steady();
      const mayBeSaid = ({ parameter }) => now - (spokenAt.get(parameter) ?? -Infinity) >= SPEAK_EVERY_MS;
      const due = alarms.filter((alarm) => !heard.includes(nameOf(alarm)) && mayBeSaid(alarm));
      for (const alarm of due) {
        heard.push(nameOf(alarm));
        spokenAt.set(alarm.parameter, now);
      }
      return due;
    }

    function judge() {
      const alarms = alarmsFor(live.getState().reading, limitsNow());
      if (alarms.length + get().alarms.length === 0) return;
      const toSpeak = takeDueSpeech(alarms);
      set({ alarms, ...(toSpeak.length > 0 && { toSpeak }) });
    }

    for (const store of [live, profiles, thresholds, recorder]) store.subscribe(judge);

    return {
      alarms: [],
      toSpeak: [],

      /** A running test mutes pulse and RRp by itself. This extends that to the effort before it and the rest after. */
      setAboutToTest(value) {
        aboutToTest = value;
        judge();
      },
    };
  });
