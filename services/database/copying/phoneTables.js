// What belongs to this phone alone. The upgrade and a repair copy it, and a restore does not.
import { SYNCED_PARAMETERS } from '../../../rules/parameters';
import { LAST_SECOND } from '../../../rules/recording/sessionEnd';
import { ARRIVAL_COLUMNS, arrivalRows } from '../../../rules/samples/arrivalRows';
import { samplesOf } from '../../../rules/samples/track';
import { WAITING } from '../healthRemovals';
import { PROFILE_SYNCS } from '../syncQueue';
import { readOldTrack } from './oldSamples';
import { ifReadable, isText, parseJson, readRows, salvageRange } from './salvage';
import { insertRows, insertValues } from './writes';

// Far more readings than a day brings.
const BEYOND_LAST_READING = 2 ** 22;
// A reading that arrives this far into a second cannot be taken for a late one of the second before.
const WELL_INTO_SECOND_MS = 300;

const isSynced = (key) => SYNCED_PARAMETERS.some((synced) => synced.key === key);
const isRemoval = (row) => isText(row.session_id) && parseJson(row.tried_parameters)?.every?.(isSynced);

const SETTINGS = {
  config: { since: 1, isSound: ({ name, json }) => isText(name) && parseJson(json) !== undefined },
  devices: { since: 1, isSound: ({ id, model, name }) => [id, model, name].every(isText) },
  trend_choices: {
    since: 3,
    columns: 'profile_id, json',
    isSound: (row, ids) => ids.includes(row.profile_id) && parseJson(row.json),
  },
  health_removals: { since: 2, isSound: isRemoval },
};

const RENAMED = { reports_graded: 'reports_rrp_or_pvi', is_minute: 'is_timed' };
const withTodaysNames = (row) =>
  Object.fromEntries(Object.entries(row).map(([name, value]) => [RENAMED[name] ?? name, value]));

// Format 1 has one time of the last sync for all profiles. It is kept where only one of them can have made it.
const MOVE_LAST_SYNC = `
  UPDATE profiles SET last_sync = (SELECT json FROM config WHERE name = 'lastSync')
  WHERE id = (SELECT iif(count(DISTINCT profile_id) = 1, min(profile_id), NULL) FROM sessions WHERE sync_state = 'synced');
  DELETE FROM config WHERE name = 'lastSync'`;

/** In formats 1 and 2 a recording's samples have their seconds already. They become readings that give just those. */
async function copyOldReadings(source, db, { key, id }) {
  const track = await readOldTrack(source.db, { key, recordedSeconds: LAST_SECOND.spot + 1 });
  const { toRow } = arrivalRows(id);
  const rowOf = (reading, number) => [
    key,
    ...toRow({ at: reading.second * 1000 + WELL_INTO_SECOND_MS, reading }, number),
  ];
  await insertValues(db, 'readings', ['recording', ...ARRIVAL_COLUMNS], samplesOf(track).map(rowOf));
  return track.isWhole;
}

/** Gives whether all of its readings could be read. */
async function copyRecording(source, db, recording) {
  if ((await insertRows(db, 'recordings', [withTodaysNames(recording)])).changes === 0) return false;
  if (!source.isPacked) return copyOldReadings(source, db, recording);
  const select = 'SELECT * FROM readings WHERE recording = ? AND number >= ? AND number < ?';
  const { parts, isWhole } = await salvageRange(0, BEYOND_LAST_READING, (from, to) =>
    source.db.getAllAsync(select, [recording.key, from, to]),
  );
  const readings = parts.flat().filter((row) => row.recording === recording.key);
  await insertRows(db, 'readings', readings);
  return isWhole;
}

export async function copyPhoneTables(source, db, { profiles, unsaved, loss }) {
  const ids = profiles.map(({ id }) => id);
  for (const [table, { since, columns = '*', isSound }] of Object.entries(SETTINGS)) {
    if (source.format < since) continue;
    const rows = await ifReadable(source.db.getAllAsync(`SELECT ${columns} FROM ${table}`));
    const sound = rows?.filter((row) => isSound(row, ids)).map(withTodaysNames) ?? [];
    if ((await insertRows(db, table, sound)).changes !== rows?.length) loss.parts.add('settings');
  }
  // The user need not be told of a gap in the sensor report.
  await insertRows(db, 'link_events', (await readRows(source.db, 'link_events')).rows);
  for (const recording of unsaved) if (!(await copyRecording(source, db, recording))) loss.parts.add('recording');

  if (source.format === 1) await db.execAsync(MOVE_LAST_SYNC);
  // A profile that has lost its own row no longer syncs.
  await db.runAsync(`UPDATE sessions SET sync_state = 'off' WHERE ${WAITING} AND NOT ${PROFILE_SYNCS}`);
}
