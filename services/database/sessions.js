import { refuseIf } from '../../rules/errors';
import { removalOf } from './healthRemovals';
import { SELECT_SAVED, toSession } from './sessionRows';
import { moveTags } from './tags';

/** Saved sessions. */
export const sessionTable = (connection) => ({
  async get(id) {
    const row = await connection.first(`${SELECT_SAVED} AND id = ?`, id);
    return row && toSession(row);
  },

  /** Its tags go with it. Where the new profile does not sync, the health store's records are another person's. */
  move: (id, profileId) =>
    connection.transaction(async (db) => {
      const session = await db.getFirstAsync(
        `SELECT sessions.key, profile_id FROM sessions JOIN profiles ON profiles.id = profile_id
         WHERE sessions.id = ? AND state = 'saved' AND NOT is_erased`,
        [id],
      );
      const profile = await db.getFirstAsync(
        'SELECT health_sync AS syncs FROM profiles WHERE id = ? AND NOT is_erased',
        [profileId],
      );
      refuseIf(!session && 'This session has been deleted.');
      refuseIf(!profile && 'That profile has been deleted.');
      if (session.profile_id === profileId) return;

      if (!profile.syncs) await removalOf(id)(db);
      await db.runAsync('UPDATE sessions SET profile_id = ?, sync_state = ? WHERE key = ?', [
        profileId,
        profile.syncs ? 'pending' : 'off',
        session.key,
      ]);
      await moveTags(db, session.key, profileId);
    }),
});
