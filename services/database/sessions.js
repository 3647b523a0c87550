import { isSameView, wholeView } from '../../rules/charts/view';
import { refuseIf } from '../../rules/errors';
import { CHOOSABLE_KINDS, sessionDate } from '../../rules/sessions/sessionKinds';
import { keepablePart, partOf, trimProblem } from '../../rules/sessions/trim';
import { readTrack } from './pieces';
import { findSession, sessionOrNull, updateSession } from './sessionRows';
import { addSession, keepPart, applyRegionFlag } from './sessionWrites';
import { followTrim, removeRecords } from './syncChanges';
import { moveTags } from './tags';

/** Saved sessions. */
export const sessionTable = (connection) => ({
  get: (id) => connection.enqueue((db) => sessionOrNull(db, id)),
  find: (id) => connection.enqueue((db) => findSession(db, id)),

  /** The ids of the `previous` and the `next` session of the same profile and kind, or null. */
  neighboursOf({ key, profileId, kind, startedAt }) {
    const nearest = (side, order) => `(
      SELECT id FROM sessions WHERE profile_id = ? AND kind = ? AND (started_at, key) ${side} (?, ?)
      ORDER BY started_at ${order}, key ${order} LIMIT 1)`;
    const values = [profileId, kind, startedAt, key];
    return connection.first(
      `SELECT ${nearest('<', 'DESC')} AS previous, ${nearest('>', 'ASC')} AS next`,
      ...values,
      ...values,
    );
  },

  /** Each is `{ facts, track }`. They share one transaction, since a browser takes long over each commit. */
  add: (sessions) =>
    connection.transaction(async (db) => {
      for (const { facts, track } of sessions) await addSession(db, facts, track);
    }),

  setKind: (id, kind) =>
    connection.transaction(async (db) => {
      const session = await findSession(db, id);
      const isAllowed = session.type === 'spot' && CHOOSABLE_KINDS.includes(kind);
      refuseIf(!isAllowed && 'This session’s kind cannot be changed.');
      await updateSession(db, session.key, {
        kind,
        is_kind_chosen: true,
        local_date: sessionDate({ ...session, kind }),
      });
    }),

  /** Keeps the seconds `wanted` of the whole recording, as `{ from, to }`. With null it keeps them all again. */
  trim: (id, wanted) =>
    connection.transaction(async (db) => {
      const session = await findSession(db, id);
      refuseIf(session.type === 'recovery' && 'A recovery test cannot be trimmed.');
      const track = await readTrack(db, session);
      const part = keepablePart(track, wanted ?? wholeView(track));
      refuseIf(trimProblem(track, part));
      if (isSameView(part, partOf(session))) return;
      await keepPart(db, session, track, part);
      await followTrim(db, id);
    }),

  async applyRegionFlag(config) {
    if (await connection.enqueue((db) => applyRegionFlag(db, config))) connection.announce();
  },

  /** Its tags go with it. Where the new profile does not sync, the health store's records are another person's. */
  move: (id, profileId) =>
    connection.transaction(async (db) => {
      const session = await findSession(db, id);
      const profile = await db.getFirstAsync(
        'SELECT health_sync AS syncs FROM profiles WHERE id = ? AND NOT is_being_deleted',
        [profileId],
      );
      refuseIf(!profile && 'That profile has been deleted.');
      if (session.profileId === profileId) return;

      if (!profile.syncs) await removeRecords(db, id, connection.clock.now());
      const syncState = profile.syncs ? 'pending' : 'off';
      await updateSession(db, session.key, { profile_id: profileId, sync_state: syncState, in_last_import: false });
      await moveTags(db, session, profileId);
    }),
});
