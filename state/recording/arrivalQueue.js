const RETRY_MS = 1000;
// So that a try costs no more after hours of a full disk than after minutes.
const MOST_IN_ONE_WRITE = 100;

/**
 * Holds each arrival until it is stored, and tries a write that fails again. `onWrite` gets the error of each write,
 * or null.
 */
export function createArrivalQueue({ append, clock, onWrite }) {
  const held = [];
  let isWriting = false;
  let isPaused = false;
  let retryAt = 0;
  let cancelRetry = null;

  async function write() {
    if (isWriting || isPaused || held.length === 0) return;
    cancelRetry?.();
    const batch = held.slice(0, MOST_IN_ONE_WRITE);
    let failure = null;
    isWriting = true;
    try {
      await append(batch);
      held.splice(0, batch.length);
    } catch (error) {
      failure = error;
    }
    isWriting = false;
    if (isPaused) return;
    onWrite(failure);
    if (!failure) return void write();
    retryAt = clock.steady() + RETRY_MS;
    cancelRetry = clock.after(RETRY_MS, write);
  }

  return {
    isEmpty: () => held.length === 0,

    /** Arrivals drive the retries too, because timers may stand still. */
    add(arrival) {
      held.push(arrival);
      if (clock.steady() >= retryAt) write();
    },

    pause() {
      isPaused = true;
      cancelRetry?.();
    },

    resume() {
      isPaused = false;
      write();
    },
  };
}
