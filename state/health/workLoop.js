/**
 * Does the jobs that `listJobs` gives, one at a time. `doJob(job, attempt)` gives false to leave the rest for later.
 * A failure of either goes to `onError`, and holds up no other job.
 */
export function createWorkLoop({ listJobs, doJob, onStart, onError, onEnd }) {
  let working = null;
  let listIsOld = false;
  let holds = 0;
  let attempt = null;
  let released = null;

  async function work() {
    onStart();
    while (listIsOld) {
      while (holds > 0) await new Promise((resolve) => (released = resolve));
      listIsOld = false;
      for (const job of (await listJobs().catch(onError)) ?? []) {
        if (listIsOld) break;
        attempt = { wanted: true };
        if ((await doJob(job, attempt).catch(onError)) === false) break;
      }
    }
    working = null;
    onEnd();
  }

  return {
    /** Resolves when every job has had a try. A call during a run makes it read the list again. */
    run() {
      listIsOld = true;
      working ??= work();
      return working;
    },

    /** Calls off the job under way, and starts none while `change` runs. */
    async holdDuring(change) {
      holds += 1;
      if (working) listIsOld = true;
      if (attempt) attempt.wanted = false;
      try {
        return await change();
      } finally {
        holds -= 1;
        if (holds === 0) released?.();
      }
    },
  };
}
