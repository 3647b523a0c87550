import { Cancelled, isDamage } from '../../../rules/errors';
import { createQueue } from '../../../rules/queue';
import { createEmitter } from '../../emitter';
import { files } from '../files';
import { mendSessions } from '../lostResults';
import { eraseDeleted } from './erasingSteps';
import { isOldFile, rewrite } from './rewrite';

// A recording writes to the last page of samples, and to the two before it when that one splits.
const READ_LAST_PAGES = 'SELECT count(*) FROM (SELECT 1 FROM samples ORDER BY session DESC, second DESC LIMIT 1000)';
const RECORDING = "SELECT 1 FROM sessions INDEXED BY sessions_unfinished WHERE state = 'recording'";

/**
 * The work that is done on the file in the background, one job at a time: erasing, and the rewrite of a file that is
 * old or damaged.
 */
export function createUpkeep(connection) {
  const inTurn = createQueue();
  const losses = createEmitter();
  const failedRepairs = createEmitter();
  let isDamaged = false;
  // Damage that a rewrite could not get round. It would only meet it again.
  let beyondRepair = null;
  // A kill may have come between a repair and this, so each launch looks.
  let isMended = false;
  let isPutOff = false;
  let waitingTasks = 0;
  let isTaskRunning = false;
  let nextRound = null;

  /** An old file can wait. A damaged one cannot, since it may be what a recording's writes fail on. */
  async function giveWayIfBusy() {
    if (isDamaged || (waitingTasks === 0 && !(await connection.first(RECORDING)))) return;
    isPutOff = true;
    throw new Cancelled();
  }

  async function rewriteIfNeeded() {
    if (!isDamaged && !(await isOldFile(connection))) return;
    if (beyondRepair) throw beyondRepair;
    try {
      await giveWayIfBusy();
      const loss = await rewrite(connection, giveWayIfBusy);
      isDamaged = isMended = false;
      if (loss.lostCount > 0 || loss.lostSettings) losses.emit(loss);
    } catch (error) {
      if (isDamage(error)) beyondRepair = error;
      if (error instanceof Cancelled) return;
      if (isDamaged) failedRepairs.emit(error);
      throw error;
    }
  }

  async function round() {
    nextRound = null;
    isPutOff = false;
    isDamaged ||= await connection.first(READ_LAST_PAGES).then(() => false, isDamage);
    await eraseDeleted(connection);
    await files.keepReserve().catch(() => {});
    await rewriteIfNeeded();
    if (!isMended) await mendSessions(connection);
    isMended = true;
  }

  const work = () => (nextRound ??= inTurn(round));
  // What is left to do is in the file, so the next round takes it up.
  const resume = () => work().catch(() => {});

  function repair() {
    isDamaged = true;
    return work();
  }

  connection.onChange(() => isPutOff && resume());
  connection.onDamage((query = '') => {
    // A failed read of samples costs only its session, so those pages are left for a tool that might save more of them.
    // What a task meets may be in a file that it has attached.
    if (!/\bsamples\b/.test(query) && !isTaskRunning && !isDamaged) repair().catch(() => {});
  });

  return {
    /** Takes up whatever is left to do. Resolves once that is done or has failed. */
    resume,

    /** Resolves once no damaged page is left in the file. */
    repair,

    /** If `task` meets damage, it runs again after a repair. */
    despiteDamage: (task) => task().catch((error) => (isDamage(error) ? repair().then(task) : Promise.reject(error))),

    /** Tells what a rewrite had to leave out altogether: `{ lostCount, lostSettings }`. */
    onLoss: losses.on,
    onFailedRepair: failedRepairs.on,

    /**
     * Runs `task({ isErased })` once all that was deleted has been erased, and does nothing to the file until it ends.
     * Only damage can leave `isErased` false.
     */
    whileSettled(task) {
      waitingTasks += 1;
      return inTurn(async () => {
        waitingTasks -= 1;
        const isErased = await eraseDeleted(connection);
        isTaskRunning = true;
        try {
          return await task({ isErased });
        } finally {
          isTaskRunning = false;
          resume();
        }
      });
    },
  };
}
