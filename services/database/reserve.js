import { Refusal, isDiskFull } from '../../rules/errors';
import { files } from './files';

// Android counts as free the blocks that only the system may use.
const NEARLY_NOTHING = 256 * 2 ** 20;

// SQLite calls it an I/O error when it cannot make or sync its journal's files.
const lacksRoom = (error) =>
  isDiskFull(error) || (/disk I\/O error|unable to open/.test(error.message) && files.freeBytes() < NEARLY_NOTHING);

/** For what must work on a full disk: it is tried again in the space of the reserve, or fails with the real cause. */
export async function withRoom(task) {
  try {
    return await task();
  } catch (error) {
    // A refusal has already worked out how much space is missing, and the reserve would not cover that.
    if (error instanceof Refusal || !lacksRoom(error)) throw error;
    files.releaseReserve();
    return task().catch((again) => Promise.reject(lacksRoom(again) ? new Error('The disk is full.') : again));
  }
}
