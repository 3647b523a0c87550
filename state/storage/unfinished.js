/** A job that a kill could leave half done is marked while it runs, so that the next launch can say so. */
export function createUnfinished({ database, preferences }) {
  const mark = (job) => preferences.getState().save('unfinishedJob', job);
  let running = null;

  return {
    /** `job` is 'restore' or 'import'. A task that fails or is cancelled says so itself. */
    async during(job, task) {
      running = job;
      try {
        await mark(job);
        return await task();
      } finally {
        await mark(null).catch(() => {});
        await database.flush().catch(() => {});
        running = null;
      }
    },

    running: () => running,

    /** The job that an earlier launch did not finish, or null. */
    leftOver: () => (running ? null : preferences.getState().unfinishedJob),
    dismiss: () => mark(null),
  };
}
