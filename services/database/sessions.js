import { refuseIf } from '../../rules/errors';
import { CHOOSABLE_KINDS } from '../../rules/sessionKinds';
import { removalOf } from './healthRemovals';
import { SELECT_SESSIONS, findSession, toSession, touchSession } from './sessionRows';
import { addSession } from './sessionWrites';
import { moveTags } from './tags';

/** Saved sessions. */
export const sessionTable = (connection) => ({
  async get(id) {
    const row = await connection.first(`${SELECT_SESSIONS} WHERE id = ?`, id);
    return row && toSession(row);
  },

  /** Each is `{ facts, track }`. They share one transaction, since a browser takes long over each commit. */
  add: (sessions) =>
    connection.transaction(async (db) => {
      for (const { facts, track } of sessions) await addSession(db, facts, track);
    }),

  setKind: (id, kind) =>
    connection.transaction(async (db) => {
      const { key, type } = await findSession(db, id);
      refuseIf((type === 'recovery' || !CHOOSABLE_KINDS.includes(kind)) && 'This session’s kind cannot be changed.');
      await db.runAsync('UPDATE sessions SET kind = ?, is_kind_chosen = 1 WHERE key = ?', [kind, key]);
      await touchSession(db, key, connection.clock.now());
    }),

  /** A build with the region flag shows recovery tests as workouts. They keep their type and their result. */
  async showTestsFor({ regionFeaturesDisabled }) {
    const [kind, other] = regionFeaturesDisabled ? ['workout', 'recovery'] : ['recovery', 'workout'];
    const others = "WHERE type = 'recovery' AND kind = ?";
    if (!(await connection.first(`SELECT 1 FROM sessions ${others}`, other))) return;
    await connection.run(`UPDATE sessions SET kind = ? ${others}`, kind, other);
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

      if (!profile.syncs) await removalOf(id)(db);
      await db.runAsync('UPDATE sessions SET profile_id = ?, sync_state = ? WHERE key = ?', [
        profileId,
        profile.syncs ? 'pending' : 'off',
        session.key,
      ]);
      await moveTags(db, session.key, profileId);
      await touchSession(db, session.key, connection.clock.now());
    }),
});
