import { keepTrying } from './keepTrying';

/** A job that a kill could leave half done is marked while it runs, so that the next launch can say so. */
export function createUnfinished({ database, clock, preferences }) {
  let running = null;
  const mark = () => preferences.getState().save('unfinishedJob', running);

  return {
    /** `job` is 'restore' or 'import'. A task that fails or is cancelled says so itself. */
    async during(job, task) {
      running = job;
      try {
        await mark();
        return await task();
      } finally {
        running = null;
        await keepTrying(clock, () => mark().then(database.flush));
      }
    },

    running: () => running,

    /** The job that an earlier launch did not finish, or null. */
    leftOver: () => (running ? null : preferences.getState().unfinishedJob),
    dismiss: mark,
  };
}
