const never = () => new Promise(() => {});

/**
 * The life of the app's process, as the fakes of the native libraries see it.
 * Each of their asynchronous calls goes through `answer`, so a test can delay it, or kill the app at it.
 */
export const life = {
  reset({ after } = {}) {
    this.alive = true;
    this.launches = 0;
    this.onCall = null;
    this.latency = () => 0;
    /** A timer of the system's own, which runs in the background too. */
    this.after =
      after ??
      ((ms, run) => {
        const timer = setTimeout(run, ms);
        return () => clearTimeout(timer);
      });
  },

  /** Does `work` now and answers later. A killed app makes no more calls and hears no more answers. */
  async answer(name, work) {
    const launch = this.launches;
    const killed = () => !this.alive || launch !== this.launches;
    this.onCall?.(name, 'before');
    if (killed()) return never();
    const result = (async () => work())();
    await result.catch(() => {});
    if (!killed()) this.onCall?.(name, 'after');
    const delay = this.latency(name);
    if (delay > 0) await new Promise((resolve) => this.after(delay, resolve));
    return killed() ? never() : result;
  },
};

life.reset();
