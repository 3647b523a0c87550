import { refuseIf } from '../../rules/errors';
import { OWN_TAG_COUNT, STANDARD_TAGS, findTag, sortTags } from '../../rules/sessions/tags';

export async function listTags(db, profileId) {
  const own = await db.getAllAsync('SELECT name FROM tags WHERE profile_id = ?', [profileId]);
  return sortTags([...STANDARD_TAGS, ...own.map(({ name }) => name)]);
}

/** Tags a session with `names`, as its profile spells them. The profile gains those that it lacks, if it has room. */
export async function attachTags(db, sessionKey, profileId, names) {
  if (names.length === 0) return;
  const tags = await listTags(db, profileId);
  for (const name of names) {
    if (!findTag(tags, name)) {
      const isFull = tags.length >= STANDARD_TAGS.length + OWN_TAG_COUNT;
      refuseIf(isFull && `A profile can have ${OWN_TAG_COUNT} tags of its own. Remove one to make room.`);
      await db.runAsync('INSERT INTO tags (profile_id, name) VALUES (?, ?)', [profileId, name]);
      tags.push(name);
    }
    await db.runAsync('INSERT OR IGNORE INTO session_tags VALUES (?, ?)', [sessionKey, findTag(tags, name)]);
  }
}
