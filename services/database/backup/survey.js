import { refuseIf, unlessDamaged } from '../../../rules/errors';
import { PARAMETER } from '../../../rules/parameters';
import { tagProblem } from '../../../rules/tags';
import { thresholdProblem } from '../../../rules/thresholds';
import { cleanName, nameProblem } from '../../../rules/typedInput';
import { countSamples } from './batches';
import { FROM_DEMO, checkTables } from './fileFormat';
import { canPreload } from './preloadSamples';
import { examineSessions, listSessions } from './surveySessions';

const NAMELESS = 'Restored profile';

const isText = (value) => typeof value === 'string';
const isTag = (name) => isText(name) && !tagProblem(name);
const isThreshold = ({ parameter, low, high }) =>
  Object.hasOwn(PARAMETER, parameter) &&
  [low, high].every(Number.isFinite) &&
  !thresholdProblem(PARAMETER[parameter], { low, high });

const onceEach = (rows) => [...new Map(rows.map((row) => [row.id, row])).values()];

/** A profile whose own row is lost still gets its sessions, under a name that the user can change. */
async function readProfiles(connection, format, sessions) {
  const read = (sql) => unlessDamaged(connection.all(sql));
  const rows = await read(
    'SELECT id, name, birth_year AS birthYear, created_at AS createdAt FROM backup.profiles ORDER BY key',
  );
  const thresholds = await read('SELECT profile_id AS owner, parameter, low, high, enabled FROM backup.thresholds');
  const tags = format > 1 ? await read('SELECT profile_id AS owner, name FROM backup.tags') : [];

  const listed = (rows ?? []).filter(({ id }) => isText(id));
  const unlisted = sessions.filter(({ profileId }) => !listed.some(({ id }) => id === profileId));
  const owners = unlisted.map(({ profileId, startedAt }) => ({ id: profileId, createdAt: startedAt }));
  const profiles = onceEach([...listed, ...owners]).map(({ id, name, birthYear, createdAt }) => ({
    id,
    name: isText(name) && !nameProblem(name) ? cleanName(name) : NAMELESS,
    birthYear: Number.isInteger(birthYear) ? birthYear : null,
    createdAt: Number.isFinite(createdAt) ? createdAt : 0,
    thresholds: (thresholds ?? []).filter((row) => row.owner === id && isThreshold(row)),
    tags: (tags ?? []).filter(({ owner, name }) => owner === id && isTag(name)).map(({ name }) => name),
  }));
  return { profiles, lostThresholds: !thresholds, lostTags: !tags };
}

/**
 * Finds what the attached backup holds that the phone does not, and changes nothing. Gives its `profiles`, the
 * `sessions` that can be added, those that are `unreadable`, and how many are `alreadyHere`.
 */
export async function survey(connection, { format, isDemo, size }, { demo, onProgress }) {
  await checkTables(connection, format);
  const all = await listSessions(connection, format);
  refuseIf(!demo && (isDemo || all.some(({ deviceId }) => /^demo-/.test(deviceId))) && FROM_DEMO);

  const { ids } = await connection.first('SELECT json_group_array(id) AS ids FROM main.sessions');
  const onPhone = new Set(JSON.parse(ids));
  const wanted = all.filter(({ id }) => !onPhone.has(id));
  const readable = () => onceEach(wanted.filter(({ isSound }) => isSound));
  await examineSessions(connection, format, readable(), onProgress);

  const sessions = readable();
  const lostSessionTags = sessions.some(({ tags }) => !tags);
  for (const session of sessions) session.tags = (session.tags ?? []).filter(isTag);
  const { lostTags, ...owners } = await readProfiles(connection, format, sessions);
  return {
    ...owners,
    format,
    sessions,
    lostTags: lostTags || lostSessionTags,
    canPreload: (await unlessDamaged(canPreload(connection, sessions))) ?? false,
    unreadable: wanted.filter(({ isSound }) => !isSound),
    alreadyHere: all.length - wanted.length,
    bytesToAdd: (size * countSamples(sessions)) / (countSamples(all.filter(({ isSound }) => isSound)) || 1),
  };
}
