const { setImmediate: nextTurn } = require('node:timers');

/** Lets every promise that can settle do so. */
export const settle = () => new Promise((resolve) => nextTurn(resolve));

const zoneFormats = new Map();

/** A zone's minutes ahead of UTC at a moment. Throws a RangeError for a zone that does not exist. */
export function offsetIn(timeZone, at) {
  if (!zoneFormats.has(timeZone))
    zoneFormats.set(timeZone, new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }));
  const [, sign = '+', hours = 0, minutes = 0] = zoneFormats
    .get(timeZone)
    .format(at)
    .match(/GMT(?:([+-])(\d+):(\d+))?/);
  return Number(`${sign}1`) * (hours * 60 + Number(minutes));
}

/** A phone's clocks and timers, moved by the test. */
export function createVirtualTime(start = Date.UTC(2027, 0, 6, 12)) {
  let timers = [];

  function add(ms, run, ofApp) {
    const timer = { due: time.awake + ms, run, ofApp };
    timers.push(timer);
    return timer;
  }

  function remove(timer) {
    const at = timers.indexOf(timer);
    if (at >= 0) timers.splice(at, 1);
  }

  function earliest() {
    const appTimersRun = time.appTimersRun();
    let first = null;
    for (const timer of timers) {
      if ((appTimersRun || !timer.ofApp) && (!first || timer.due < first.due)) first = timer;
    }
    return first;
  }

  const time = {
    /** Milliseconds that the phone has been awake. */
    awake: 0,
    /** Added to `awake` to give the wall clock. Sleep and setting the clock both change it. */
    wallBase: start,
    utcOffset: 0,
    /** The name of a time zone, such as 'Europe/Berlin'. It takes the place of `utcOffset`. */
    zone: null,
    /** A busy phone runs none of the app's timers. */
    appTimersStopped: false,
    systemRunsAppTimers: () => true,
    appTimersRun: () => !time.appTimersStopped && time.systemRunsAppTimers(),

    /** What `createClock` takes. */
    forApp: {
      wall: () => time.wallBase + time.awake,
      monotonic: () => time.awake,
      utcOffset: (at = time.forApp.wall()) => (time.zone ? offsetIn(time.zone, at) : time.utcOffset),
      setTimeout: (run, ms) => add(ms, run, true),
      clearTimeout: remove,
    },

    systemAfter(ms, run) {
      const timer = add(ms, run, false);
      return () => remove(timer);
    },

    appTimerCount: () => timers.filter(({ ofApp }) => ofApp).length,

    dropAppTimers() {
      timers = timers.filter(({ ofApp }) => !ofApp);
    },

    /** `settled` saves a turn of the event loop where the caller knows that nothing is under way. */
    async advance(ms, { settled = false } = {}) {
      const end = time.awake + ms;
      if (!settled) await settle();
      for (let timer = earliest(); timer && timer.due <= end; timer = earliest()) {
        time.awake = Math.max(time.awake, timer.due);
        remove(timer);
        timer.run();
        await settle();
      }
      time.awake = end;
    },
  };
  return time;
}
