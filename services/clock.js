const SET_BACK_MS = 50;
const OVERDUE_MS = 500;
const BACKLOG_MS = 2000;

const phoneTime = {
  wall: () => Date.now(),
  monotonic: () => performance.now(),
  // Written so that UTC gives 0 and not -0.
  utcOffset: (at = Date.now()) => 0 - new Date(at).getTimezoneOffset(),
  setTimeout: (run, ms) => setTimeout(run, ms),
  clearTimeout: (timer) => clearTimeout(timer),
};

export function createClock(time = phoneTime) {
  let correction = 0;
  let lastSteady = time.wall();
  let lastMonotonic = time.monotonic();

  /**
   * Milliseconds that never run backwards and that count sleep. The wall clock can be set back and the monotonic
   * one stops in sleep, so this follows the wall clock and makes up whatever it loses against the other.
   */
  function steady() {
    const monotonic = time.monotonic();
    const wall = time.wall();
    const lost = lastSteady + (monotonic - lastMonotonic) - (wall + correction);
    if (lost > SET_BACK_MS) correction += lost;
    lastMonotonic = monotonic;
    lastSteady = Math.max(lastSteady, wall + correction);
    return lastSteady;
  }

  /** Returns a function that cancels. */
  function after(ms, run) {
    const timer = time.setTimeout(run, Math.max(0, ms));
    return () => time.clearTimeout(timer);
  }

  /**
   * Like `after`, for a deadline that a reading could still meet. If the timer fires late, the phone was busy or
   * asleep, so it waits a little longer for the readings that were held up too. It also checks shortly before the
   * deadline, because a phone that wakes right at the deadline would seem never to have slept.
   */
  function afterBacklog(ms, run) {
    let cancel = null;
    function wait(part, left) {
      const due = steady() + part;
      cancel = after(part, () => {
        if (steady() - due > OVERDUE_MS) wait(BACKLOG_MS, 0);
        else if (left > 0) wait(due + left - steady(), 0);
        else run();
      });
    }
    if (ms > BACKLOG_MS) wait(ms - BACKLOG_MS, BACKLOG_MS);
    else wait(ms, 0);
    return () => cancel();
  }

  /** Settles as `promise` does, or rejects after `ms`. */
  function within(ms, promise) {
    return new Promise((resolve, reject) => {
      const cancel = after(ms, () => reject(new Error('No answer came in time.')));
      promise.then(resolve, reject).finally(cancel);
    });
  }

  return { now: time.wall, utcOffset: time.utcOffset, steady, after, afterBacklog, within };
}
