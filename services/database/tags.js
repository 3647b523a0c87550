import { refuseIf } from '../../rules/errors';
import { STANDARD_TAGS, findTag, sortTags, tagProblem } from '../../rules/tags';
import { wipeOldTags } from './erasing';
import { findSession, touchSession, touchSessions } from './sessionRows';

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
export function tagTable(connection, { erase }) {
  const changeSession = (sessionId, change) =>
    connection.transaction(async (db) => {
      const session = await findSession(db, sessionId);
      await change(db, session);
      await touchSession(db, session.key, connection.clock.now());
    });

  /** Takes an own tag away, and gives its sessions the tag `newName` in its place if there is one. */
  async function replace(db, profileId, name, newName) {
    const { changes } = await db.runAsync('DELETE FROM tags WHERE name = ? AND profile_id = ?', [name, profileId]);
    refuseIf(changes === 0 && 'Only your own tags can be changed.');
    await touchSessions(
      db,
      `profile_id = ? AND key IN (SELECT session FROM session_tags WHERE tag = ?)`,
      [profileId, name],
      connection.clock.now(),
    );
    if (newName) {
      await db.runAsync('INSERT INTO tags (profile_id, name) VALUES (?, ?)', [profileId, newName]);
      await db.runAsync(`UPDATE session_tags SET tag = ? WHERE tag = ? AND ${OF_PROFILE}`, [newName, name, profileId]);
    } else await db.runAsync(`DELETE FROM session_tags WHERE tag = ? AND ${OF_PROFILE}`, [name, profileId]);
    await wipeOldTags(db);
  }

  return {
    list: (profileId) => connection.enqueue((db) => listTags(db, profileId)),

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
