import { Cancelled } from '../../rules/errors';

const TURN_MS = 25;

/** Long work that takes turns with the screen and the recorder, tells `onPercent` how far it is, and can be cancelled. */
export function createPacedJob(clock, onPercent) {
  let turnBegan = clock.steady();

  const job = {
    isCancelled: false,

    /** To be awaited between small steps. It throws once the job is cancelled. */
    async between(share) {
      if (clock.steady() - turnBegan >= TURN_MS) {
        onPercent(Math.floor(share * 100));
        await new Promise((resume) => clock.after(0, resume));
        turnBegan = clock.steady();
      }
      if (job.isCancelled) throw new Cancelled();
    },
  };
  return job;
}
