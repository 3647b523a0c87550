import {
  UNREACHABLE,
  grantedKeys,
  hasWritableAverage,
  isStoreDown,
  storedAverages,
  writableAverages,
} from '../../rules/healthSync';

const ANSWER_MS = 30_000;
// A write that the store has been handed can still land for this long, even if the app was killed meanwhile.
const LATE_WRITE_MS = 2 * 60_000;

/**
 * One try at a write or a removal. Each is given the `access` that was just read, and an `attempt` that is called off
 * by making it no longer `wanted`. `onLateAnswer(kind, id)` tells of a call that was answered after its time was up.
 */
export function createHealthJobs({ database, clock, healthWriter, eventLog, onAccess, onLateAnswer, runIn }) {
  const unansweredWrites = new Set();

  const noteFailure = ({ step, cause }) => eventLog.note(`health ${step} failed`, cause);
  healthWriter.onFailure(noteFailure);

  async function readAccess() {
    const reading = healthWriter.access().catch(() => UNREACHABLE);
    const access = await clock.within(ANSWER_MS, reading).catch(() => {
      noteFailure({ step: 'access', cause: 'timeout' });
      return UNREACHABLE;
    });
    onAccess(access);
    return access;
  }

  async function call(kind, request, attempt) {
    let late = false;
    const answer = healthWriter[kind](request, () => attempt.wanted && !late);
    return clock.within(ANSWER_MS, answer).catch(() => {
      late = true;
      noteFailure({ step: kind, cause: 'timeout' });
      if (kind === 'write') unansweredWrites.add(request);
      answer.then(() => {
        unansweredWrites.delete(request);
        onLateAnswer(kind, request.sessionId);
      });
      return 'noAnswer';
    });
  }

  async function settle(id, state, outcome) {
    await database.syncQueue.settle(id, state);
    return { state, outcome };
  }

  return {
    readAccess,

    /** Gives the session's new `state` and the store's `outcome`, or nothing if the try was called off. */
    async write({ id }, access, attempt) {
      const session = await database.sessions.get(id);
      if (!session || !attempt.wanted) return undefined;
      const averages = writableAverages(session.summary, access);
      const keys = Object.keys(averages);
      if (keys.length === 0) return settle(id, 'off');

      const version = await database.syncQueue.beginWrite(id, keys, clock.now());
      if (version === null) return undefined;
      const outcome = await call('write', { sessionId: id, at: session.startedAt, version, averages }, attempt);
      const after = outcome === 'ok' ? access : await readAccess();
      if (!attempt.wanted) return undefined;
      if (outcome !== 'ok') {
        return settle(id, isStoreDown(after) || hasWritableAverage(session.summary, after) ? 'failed' : 'off', outcome);
      }

      const held = [...new Set([...(session.syncedParameters ?? []), ...keys])];
      const isPartial = storedAverages({ ...session, syncedParameters: held }).leftOut.length > 0;
      const when = { at: clock.now(), offset: clock.utcOffset() };
      await database.syncQueue.settleSynced(session, { held, isPartial, when });
      return { state: 'synced', outcome };
    },

    /** Takes out every type that it may, and waits for permission only for those that a write was tried for. */
    async remove({ id, tried, lastWriteAt }, access, attempt) {
      const keys = grantedKeys(access);
      const sinceWrite = Math.abs(clock.now() - lastWriteAt);
      const isWriteOpen = [...unansweredWrites].some(({ sessionId }) => sessionId === id);
      const outcome = await call('remove', { sessionId: id, keys }, attempt);
      if (!attempt.wanted) return undefined;
      const isBarred = access.store !== 'missing' && tried.some((key) => !keys.includes(key));
      if (outcome !== 'ok' || isBarred) {
        await database.healthRemovals.noteFailure(id);
        return { outcome };
      }

      if (sinceWrite < LATE_WRITE_MS) runIn(LATE_WRITE_MS);
      await database.healthRemovals.settle(id, { final: sinceWrite >= LATE_WRITE_MS && !isWriteOpen });
      return { outcome };
    },
  };
}
