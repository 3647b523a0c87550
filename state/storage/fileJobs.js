import { Cancelled, refuseIf } from '../../rules/errors';
import { createQueue } from '../../rules/queue';

/** Backups and restores take turns. Each has one file, which goes when it ends. */
export function createFileJobs({ database, backupFiles, phoneFiles, recorder, unfinished }) {
  const inTurn = createQueue();
  let current = null;

  // What a killed app left behind.
  inTurn(backupFiles.clear);
  inTurn(phoneFiles.clearPicked);
  // A copy may hold what was deleted.
  database.erasing.onErase(() =>
    current?.end({ why: 'Something was deleted while this was under way. Please start again.' }),
  );

  return {
    refuseIfBusy(action) {
      const { phase, isRunning } = recorder.getState();
      refuseIf(isRunning() && `Stop the recording before you ${action}.`);
      refuseIf(phase !== 'idle' && `Save or discard the open recording before you ${action}.`);
      // An import goes on after its screen is left.
      refuseIf(unfinished.running() && `Wait for the ${unfinished.running()} to finish before you ${action}.`);
    },

    /** Ends the job before it. `onEnd(why)` comes at once; work that cannot be interrupted runs on and is dropped. */
    begin(name, onEnd) {
      current?.end();
      let file = null;
      const job = {
        stopIfEnded() {
          if (current !== job) throw new Cancelled();
        },

        work: (task) =>
          inTurn(async () => {
            job.stopIfEnded();
            file ??= await backupFiles.reserve({ name });
            return task(file);
          }),

        end({ why = null, keepFile = false } = {}) {
          if (current !== job) return;
          current = null;
          // A file that stays behind is cleared at the next launch.
          if (!keepFile) inTurn(() => file?.discard());
          onEnd(why);
        },
      };
      current = job;
      return job;
    },
  };
}
