import { refuseIf } from '../../rules/errors';
import { tagProblem } from '../../rules/sessions/tags';
import { findSession } from './sessionRows';
import { attachTags, listTags } from './tagRows';
import { wipeOldCopies } from './wiping';

const RECENT_SESSIONS = 100;
const OF_PROFILE = 'EXISTS (SELECT 1 FROM sessions WHERE key = session AND profile_id = ?)';

/** For a session that goes to another profile. An own tag that only it had leaves its old owner's list. */
export async function moveTags(db, { key, profileId: oldOwner, tags }, profileId) {
  await db.runAsync('DELETE FROM session_tags WHERE session = ?', [key]);
  await attachTags(db, key, profileId, tags);
  for (const name of tags) {
    await db.runAsync(
      `DELETE FROM tags WHERE profile_id = ? AND name = ?
       AND NOT EXISTS (SELECT 1 FROM session_tags WHERE tag = ? AND ${OF_PROFILE})`,
      [oldOwner, name, name, oldOwner],
    );
  }
}

/** A profile's tags, those first that its latest sessions other than `key` have most often. */
async function listByUse(db, { key, profileId }) {
  const rows = await db.getAllAsync(
    `SELECT tag, count(*) AS uses FROM session_tags WHERE session IN (
       SELECT key FROM sessions WHERE profile_id = ? AND key != ? ORDER BY started_at DESC LIMIT ${RECENT_SESSIONS})
     GROUP BY tag`,
    [profileId, key],
  );
  const uses = new Map(rows.map((row) => [row.tag, row.uses]));
  return (await listTags(db, profileId)).sort((one, other) => (uses.get(other) ?? 0) - (uses.get(one) ?? 0));
}

/** Each profile's tags, and the sessions that carry them. */
export function tagTable(connection, { erase }) {
  const changeSession = (sessionId, change) =>
    connection.transaction(async (db) => change(db, await findSession(db, sessionId)));

  /** Takes an own tag away, and gives its sessions the tag `newName` in its place if there is one. */
  async function replace(db, profileId, name, newName) {
    const { changes } = await db.runAsync('DELETE FROM tags WHERE name = ? AND profile_id = ?', [name, profileId]);
    refuseIf(changes === 0 && 'Only your own tags can be changed.');
    if (newName) {
      await db.runAsync('INSERT INTO tags (profile_id, name) VALUES (?, ?)', [profileId, newName]);
      await db.runAsync(`UPDATE session_tags SET tag = ? WHERE tag = ? AND ${OF_PROFILE}`, [newName, name, profileId]);
    } else await db.runAsync(`DELETE FROM session_tags WHERE tag = ? AND ${OF_PROFILE}`, [name, profileId]);
    await wipeOldCopies(db, ['tags', 'session_tags']);
  }

  return {
    list: (profileId) => connection.enqueue((db) => listTags(db, profileId)),
    listByUse: (session) => connection.enqueue((db) => listByUse(db, session)),

    attach: (sessionId, names) =>
      changeSession(sessionId, (db, { key, profileId }) => attachTags(db, key, profileId, names)),

    detach: (sessionId, name) =>
      changeSession(sessionId, (db, { key }) =>
        db.runAsync('DELETE FROM session_tags WHERE session = ? AND tag = ?', [key, name]),
      ),

    rename: (profileId, oldName, name) =>
      erase(async (db) => {
        const others = (await listTags(db, profileId)).filter((tag) => tag !== oldName);
        refuseIf(tagProblem(name, others));
        await replace(db, profileId, oldName, name);
      }),

    remove: (profileId, name) => erase((db) => replace(db, profileId, name)),
  };
}
