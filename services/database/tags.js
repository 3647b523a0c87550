import { refuseIf } from '../../rules/errors';
import { STANDARD_TAGS, findTag, sortTags, tagProblem } from '../../rules/tags';

const OF_PROFILE = 'EXISTS (SELECT 1 FROM sessions WHERE key = session AND profile_id = ?)';

async function listTags(db, profileId) {
  const own = await db.getAllAsync('SELECT name FROM tags WHERE profile_id = ?', [profileId]);
  return sortTags([...STANDARD_TAGS, ...own.map(({ name }) => name)]);
}

/** Gives a profile those of `names` that it lacks. Resolves to all of them, as that profile spells them. */
export async function ensureTags(db, profileId, names) {
  if (names.length === 0) return [];
  const tags = await listTags(db, profileId);
  for (const name of names) {
    if (findTag(tags, name)) continue;
    await db.runAsync('INSERT INTO tags (profile_id, name) VALUES (?, ?)', [profileId, name]);
    tags.push(name);
  }
  return names.map((name) => findTag(tags, name));
}

export async function attachTags(db, sessionKey, profileId, names) {
  for (const tag of await ensureTags(db, profileId, names)) {
    await db.runAsync('INSERT OR IGNORE INTO session_tags (session, tag) VALUES (?, ?)', [sessionKey, tag]);
  }
}

/** For a session that goes to another profile. */
export async function moveTags(db, sessionKey, profileId) {
  const rows = await db.getAllAsync('DELETE FROM session_tags WHERE session = ? RETURNING tag', [sessionKey]);
  const names = rows.map(({ tag }) => tag);
  await attachTags(db, sessionKey, profileId, names);
}

/** Each profile's tags, and the sessions that carry them. */
export const tagTable = (connection) => ({
  list: (profileId) => connection.enqueue((db) => listTags(db, profileId)),

  attach: (sessionId, names) =>
    connection.transaction(async (db) => {
      const session = await db.getFirstAsync('SELECT key, profile_id AS profileId FROM sessions WHERE id = ?', [
        sessionId,
      ]);
      refuseIf(!session && 'This session has been deleted.');
      await attachTags(db, session.key, session.profileId, names);
    }),

  detach: (sessionId, name) =>
    connection.run(
      'DELETE FROM session_tags WHERE session = (SELECT key FROM sessions WHERE id = ?) AND tag = ?',
      sessionId,
      name,
    ),

  rename: (profileId, oldName, name) =>
    connection.transaction(async (db) => {
      const others = (await listTags(db, profileId)).filter((tag) => tag !== oldName);
      refuseIf(tagProblem(name, others));
      const values = [name, oldName, profileId];
      const { changes } = await db.runAsync('UPDATE tags SET name = ? WHERE name = ? AND profile_id = ?', values);
      refuseIf(changes === 0 && 'Only your own tags can be renamed.');
      await db.runAsync(`UPDATE session_tags SET tag = ? WHERE tag = ? AND ${OF_PROFILE}`, values);
    }),

  remove: (profileId, name) =>
    connection.transaction(async (db) => {
      const { changes } = await db.runAsync('DELETE FROM tags WHERE name = ? AND profile_id = ?', [name, profileId]);
      if (changes > 0) await db.runAsync(`DELETE FROM session_tags WHERE tag = ? AND ${OF_PROFILE}`, [name, profileId]);
    }),
});
