import { Cancelled, refuseIf } from '../rules/errors';
import { createQueue } from '../rules/queue';

const PROGRESS_MS = 200;

/** Backups and restores take turns. Each has one file, which goes when it ends. */
export function createFileJobs({ database, clock, backupFiles, newId, appState, recorder }) {
  const inTurn = createQueue();
  let current = null;

  // What a killed app left behind.
  inTurn(backupFiles.clear);
  // A copy may hold what was deleted.
  database.erasing.onErase(() => current?.end({ why: 'Something was deleted meanwhile. Please start again.' }));

  return {
    refuseIfRecording(action) {
      const { phase, isRunning } = recorder.getState();
      refuseIf(isRunning() && `Stop the recording before you ${action}.`);
      refuseIf(phase !== 'idle' && `Save or discard the open recording before you ${action}.`);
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
            file ??= await backupFiles.reserve({ id: newId(), name });
            return task(file);
          }),

        /** Only its file tells how far a single long statement is. Tells `onShare` of that until `statement` ends. */
        following(statement, { readBytes, expectedBytes }, onShare) {
          let stop = null;
          const look = () => {
            if (current !== job) return;
            if (appState.getState().inFront) onShare(Math.min(0.99, readBytes() / expectedBytes));
            stop = clock.after(PROGRESS_MS, look);
          };
          look();
          return statement.finally(() => stop?.());
        },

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
