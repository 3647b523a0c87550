import { NAMELESS } from '../../../rules/backup/profilePlan';
import { groupBy } from '../../../rules/groupBy';
import { thresholdProblem } from '../../../rules/limits/thresholds';
import { PARAMETER } from '../../../rules/parameters';
import { TAG_LIMIT, isStandardTag } from '../../../rules/sessions/tags';
import { NAME_LIMIT, characterCount, cleanName } from '../../../rules/text/typedInput';
import { IDENTITY, LAST_MOMENT, passes } from '../sessionChecks';
import { MOST_TAGS_READ, readSessions } from './readSessions';
import { ifReadable, isText, parseJson, readRows } from './salvage';

const isMoment = (value) => typeof value === 'number' && Math.abs(value) <= LAST_MOMENT;
/** Only the length counts, since earlier releases accepted names and tags in which nothing can be seen. */
const fits = (text, limit) => cleanName(text) !== '' && characterCount(cleanName(text)) <= limit;
const hasName = ({ name }) => isText(name) && fits(name, NAME_LIMIT);
const isThreshold = ({ parameter, low, high }) =>
  Object.hasOwn(PARAMETER, parameter) && !thresholdProblem(PARAMETER[parameter], { low, high });

/** The profile's own tags that the app would accept, those on its `sessions` first. The others are taken off these. */
async function readTags({ db, format }, id, sessions, loss) {
  if (format === 1) return [];
  const owned = "FROM tags WHERE profile_id = ? AND typeof(name) = 'text'";
  const rows = await ifReadable(
    db.getAllAsync(`SELECT name, (SELECT count(*) ${owned}) AS count ${owned} LIMIT ${MOST_TAGS_READ}`, [id, id]),
  );
  if (!rows) loss.parts.add('tags');
  const names = new Set();
  for (const { tags } of sessions) for (const name of tags) if (!isStandardTag(name)) names.add(name);
  for (const { name } of rows ?? []) names.add(name);
  const taken = new Set([...names].slice(0, MOST_TAGS_READ).filter((name) => fits(name, TAG_LIMIT)));
  for (const session of sessions) session.tags = session.tags.filter((name) => taken.has(name) || isStandardTag(name));
  loss.beyondLimits += Math.max(names.size, rows?.[0]?.count ?? 0) - taken.size;
  return [...taken];
}

async function readProfile(source, row, { sessions, loss }) {
  const { db, isPacked } = source;
  const read = (sql) => ifReadable(db.getAllAsync(`${sql} WHERE profile_id = ?`, [row.id]));
  const stored = await read('SELECT parameter, low, high, enabled != 0 AS enabled FROM thresholds');
  const thresholds = stored?.filter(isThreshold) ?? [];
  const hasLostLimits = thresholds.length !== stored?.length;
  const joins = isPacked ? await read('SELECT other_id FROM profile_joins') : null;
  if (hasLostLimits) loss.parts.add('limits');
  if (!hasName(row)) loss.parts.add('profiles');
  return {
    id: row.id,
    name: hasName(row) ? cleanName(row.name) : NAMELESS,
    birthYear: Number.isInteger(row.birth_year) ? row.birth_year : null,
    createdAt: isMoment(row.created_at) ? row.created_at : 0,
    healthSync: row.health_sync === 1,
    lastSync: isMoment(parseJson(row.last_sync)?.at) ? row.last_sync : null,
    thresholds,
    tags: await readTags(source, row.id, sessions, loss),
    joinedIds: joins?.map((join) => join.other_id).filter(isText) ?? [],
  };
}

/** The rows of the recordings that were never saved. Formats 1 and 2 keep those among the sessions. */
async function readUnsaved({ db, isPacked }, loss) {
  const columns = isPacked ? '*' : `key, state, ${Object.keys(IDENTITY)}`;
  const select = (range) => db.getAllAsync(`SELECT ${columns}, ${passes(IDENTITY)} AS isSound FROM ${range}`);
  const { rows, isWhole } = await readRows(db, isPacked ? 'recordings' : 'sessions', select);
  const unsaved = rows.filter(({ state }) => isPacked || state === 'recording');
  if ((isPacked && !isWhole) || unsaved.some(({ isSound }) => !isSound)) loss.parts.add('recording');
  return unsaved.flatMap(({ isSound, state, ...row }) => (isSound ? row : []));
}

/**
 * All that a source holds but its samples, in one shape for every format, and only what the app could have stored:
 * `profiles`, `sessions` and `unsaved`. `loss` has the `sessions` that cannot be taken, the other `parts` that are
 * damaged, and a count of the notes and tags that are `beyondLimits`.
 */
export async function readContents(source, clock) {
  const loss = { sessions: [], parts: new Set(), beyondLimits: 0 };
  const { rows, isWhole } = await readRows(source.db, 'profiles');
  const isDeleted = (row) => (row.is_being_deleted ?? row.is_erased) === 1 && row.name === '';
  const deleted = rows.filter(isDeleted).map(({ id }) => id);
  const isWanted = (profileId) => !deleted.includes(profileId);
  const sessions = await readSessions(source, loss, { clock, isWanted });
  const unsaved = (await readUnsaved(source, loss)).filter((row) => isWanted(row.profile_id));

  const kept = rows.filter((row) => !isDeleted(row));
  const owners = new Map(kept.filter((row) => isText(row.id) && hasName(row)).map((row) => [row.id, row]));
  if (!isWhole || owners.size < kept.length) loss.parts.add('profiles');
  // A profile whose own row is lost still gets its sessions, under a name that the user can change.
  const sessionsOf = groupBy(sessions, ({ profileId }) => profileId);
  for (const id of [...sessionsOf.keys(), ...unsaved.map((row) => row.profile_id)]) {
    if (!owners.has(id)) owners.set(id, { id, created_at: sessionsOf.get(id)?.[0].startedAt });
  }
  const profiles = [];
  for (const row of owners.values()) {
    profiles.push(await readProfile(source, row, { sessions: sessionsOf.get(row.id) ?? [], loss }));
  }
  return { profiles, sessions, unsaved, loss };
}

/** The whole of a `loss`, once the samples have been read and have shown which sessions are `damaged`. */
export function withDamaged({ sessions, parts, beyondLimits }, damaged) {
  const hasLoss = sessions.length + damaged.length + parts.size + beyondLimits > 0;
  return { sessions: [...sessions, ...damaged], parts: [...parts], beyondLimits, hasLoss };
}
