import { UNREACHABLE, grantedKeys, isStoreDown } from '../../rules/health/healthAccess';
import { afterWrite, mayStillLand, presentKeys, writableKeys } from '../../rules/health/healthSync';
import { roundTo } from '../../rules/parameters';

const ANSWER_MS = 30_000;

/**
 * One try at a write or a removal. Each is given the `access` that was just read, and an `attempt` that is called off
 * by making it no longer `wanted`. `onLateAnswer(kind, id)` tells of a call that was answered after its time was up.
 */
export function createHealthJobs(
  { database, clock, healthWriter, eventLog },
  { onAccess, onLateAnswer, runAgain, runLater },
) {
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

    /** Gives the session's new `state`, if it has one, and the store's `outcome`. Nothing if the try was called off. */
    async write({ id }, access, attempt) {
      // A removal that lands after this write would undo it, and a killed app would never hear of that.
      if (mayStillLand(await database.healthRemovals.calledAt(id), clock.now())) return runLater();
      const session = await database.sessions.get(id);
      if (!session || !attempt.wanted) return undefined;
      const keys = writableKeys(session, access);
      const averages = Object.fromEntries(keys.map((key) => [key, roundTo(session.summary[key].avg, 1)]));

      const begun = await database.syncQueue.beginWrite(id, { keys, present: presentKeys(session), now: clock.now() });
      if (!begun) return undefined;
      const request = { sessionId: id, at: session.startedAt, version: begun.version, averages };
      const outcome = keys.length > 0 ? await call('write', request, attempt) : null;
      if (outcome === 'throttled') return { outcome };
      const after = outcome === 'ok' || !outcome ? access : await readAccess();
      if (!attempt.wanted) return undefined;
      if (outcome !== 'ok' && (isStoreDown(after) || writableKeys(session, after).length > 0))
        return settle(id, 'failed', outcome);

      if (begun.hasRemoval) runAgain();
      if (outcome !== 'ok') return settle(id, 'off', outcome);
      const when = { at: clock.now(), offset: clock.utcOffset() };
      await database.syncQueue.settleSynced(session, { ...afterWrite(session, keys), when });
      return { state: 'synced', outcome };
    },

    /**
     * Removes the types that the app has permission for. It waits for a missing permission only if the app once tried
     * to write that type.
     */
    async remove({ id }, access, attempt) {
      const now = clock.now();
      const removal = await database.healthRemovals.begin(id, now);
      if (!removal) return undefined;
      const { tried, isWhole, lastWriteAt, calledAt } = removal;
      const keys = grantedKeys(access).filter((key) => isWhole || tried.includes(key));
      const isWriteOpen = [...unansweredWrites].some(({ sessionId }) => sessionId === id);
      const outcome = await call('remove', { sessionId: id, keys }, attempt);

      const isBarred = access.store !== 'missing' && tried.some((key) => !keys.includes(key));
      const isCleared = attempt.wanted && outcome === 'ok' && !isBarred;
      const isEarly = mayStillLand(lastWriteAt, now) || mayStillLand(calledAt, now);
      if (isCleared && isEarly) runLater();
      if (isCleared && !isEarly && !isWriteOpen) await database.healthRemovals.finish(id);
      else await database.healthRemovals.noteTry(id, { isCleared, calledAt: outcome === 'noAnswer' ? now : calledAt });
      return { outcome };
    },
  };
}
