import { keepTrying } from './keepTrying';

/**
 * Gives a function that makes the stores read their data again. A restore, a repair and the deletion of a profile all
 * change the database without going through the stores that keep a copy of it.
 */
export function createReload({ database, clock, config, profiles, thresholds, notes, recorder }) {
  async function dropResultIfGone() {
    const { outcome, dismissOutcome } = recorder.getState();
    const isGone = outcome?.kind === 'saved' && !(await database.sessions.get(outcome.sessionId));
    if (isGone && recorder.getState().outcome === outcome) dismissOutcome();
  }

  async function reload() {
    await Promise.all([thresholds.getState().load(), profiles.getState().reload()]);
    await database.sessions.applyRegionFlag(config);
    await dropResultIfGone();
  }

  return function reloadStored() {
    notes.getState().forget(notes.getState().sessionId);
    return keepTrying(clock, reload);
  };
}
