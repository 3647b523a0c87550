/** A job that a kill could leave half done is marked while it runs, so that the next launch can say so. */
export function createUnfinished({ preferences }) {
  const mark = (job) => preferences.getState().save('unfinishedJob', job);
  let isRunning = false;

  return {
    /** `job` is 'restore' or 'import'. A task that fails or is cancelled says so itself. */
    async during(job, task) {
      isRunning = true;
      try {
        await mark(job);
        return await task();
      } finally {
        await mark(null).catch(() => {});
        isRunning = false;
      }
    },

    /** The job that an earlier launch did not finish, or null. */
    leftOver: () => (isRunning ? null : preferences.getState().unfinishedJob),
    dismiss: () => mark(null),
  };
}
