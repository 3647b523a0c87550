const RETRY_MS = 1000;

/**
 * Keeps the database in step with a sampler. A settled sample is held until it is stored, and a write that fails is
 * tried again. `onWrite` gets the error of each write, or null.
 */
export function createSampleQueue({ writer, clock, pendingFrom, onWrite }) {
  let behindFrom = Infinity;
  let held = [];
  let writingFrom = null;
  let released = false;
  let retryAt = 0;
  let cancelRetry = null;

  async function write() {
    if (writingFrom !== null || released || behindFrom === Infinity) return;
    cancelRetry?.();
    const from = (writingFrom = behindFrom);
    behindFrom = Infinity;
    let failure = null;
    try {
      await writer.replaceFrom(from, [...held.filter(({ second }) => second >= from), ...pendingFrom(from)]);
      // More may have come, or moved, meanwhile.
      held = held.filter(({ second }) => second >= behindFrom);
    } catch (error) {
      behindFrom = Math.min(behindFrom, from);
      failure = error;
    }
    writingFrom = null;
    if (released) return;
    onWrite(failure);
    if (!failure) return write();
    // The wait grows with the backlog, so that hours of a full disk cost no more each second than minutes do.
    const wait = RETRY_MS + held.length;
    retryAt = clock.steady() + wait;
    cancelRetry = clock.after(wait, write);
  }

  return {
    hold: (sample) => held.push(sample),

    /** Readings drive the retries too, because timers may stand still. */
    changedFrom(second) {
      behindFrom = Math.min(behindFrom, second);
      if (clock.steady() >= retryAt) write();
    },

    /** What a save must write, once every sample is settled. A write that is under way may yet fail. */
    unwritten: () => ({ from: Math.min(behindFrom, writingFrom ?? Infinity), samples: held }),

    release() {
      released = true;
      cancelRetry?.();
    },

    resume() {
      released = false;
      write();
    },
  };
}
