/**
 * Runs in the page, before the app. It gives the app a time that moves only when the test says so, as in Jest, so no
 * reading runs out because the machine is busy. Frames, animations and gestures keep the page's own time.
 */
export function installSteppedTime(start) {
  // The report's preview is a frame with no storage.
  if (window !== window.top) return;
  let now = Number(sessionStorage.getItem('steppedTime') ?? start);
  const timers = new Set();
  const waiting = [];
  let lastAnswer = null;

  // SQLite runs in a worker, which answers each message once.
  globalThis.Worker = class extends Worker {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', () => waiting.shift()?.());
    }

    postMessage(...args) {
      lastAnswer = new Promise((resolve) => waiting.push(resolve));
      super.postMessage(...args);
    }
  };

  /** It comes after whatever React has scheduled. */
  const nextTurn = () => scheduler.postTask(() => {}, { priority: 'background' });
  const fire = (timer) => timers.delete(timer) && timer.run();
  const nextBy = (end) => [...timers].filter(({ due }) => due <= end).sort((a, b) => a.due - b.due)[0];

  async function settle() {
    let awaited;
    do {
      fire(nextBy(now));
      await (awaited = lastAnswer);
      await nextTurn();
    } while (awaited !== lastAnswer || nextBy(now));
  }

  globalThis.oximeterTime = {
    wall: () => now,
    monotonic: () => now - start,
    utcOffset: (at = now) => 0 - new Date(at).getTimezoneOffset(),
    setTimeout(run, ms) {
      const timer = { due: now + ms, run };
      timers.add(timer);
      if (ms === 0) nextTurn().then(() => fire(timer));
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),

    /** Waits until the app has done all that it can do without time passing. */
    settle,

    async advance(ms) {
      const end = now + ms;
      await settle();
      for (let timer = nextBy(end); timer; timer = nextBy(end)) {
        now = timer.due;
        await settle();
      }
      now = end;
      sessionStorage.setItem('steppedTime', now);
    },
  };
}
