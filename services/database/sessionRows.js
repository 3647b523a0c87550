import { refuseIf } from '../../rules/errors';
import { mapParameters } from '../../rules/parameters';
import { ALL_COLUMNS, passes } from './sessionChecks';

/** Goes on with WHERE. For an impossible row, `checked` raises SQLite's error for damaged JSON, which starts a repair. */
export const SELECT_SESSIONS = `
  SELECT *, (SELECT CAST(note AS TEXT) FROM notes WHERE session = key) AS note,
    (SELECT json_group_array(tag) FROM session_tags WHERE session = key) AS tags,
    json(iif(${passes(ALL_COLUMNS)}, '1', '')) AS checked
  FROM sessions`;

const storedFigures = (row, key) =>
  row[`${key}_count`] > 0
    ? { min: row[`${key}_min`], avg: row[`${key}_avg`], max: row[`${key}_max`], count: row[`${key}_count`] }
    : null;

export const toSession = (row) => ({
  key: row.key,
  id: row.id,
  profileId: row.profile_id,
  deviceId: row.device_id,
  source: row.source,
  type: row.type,
  kind: row.kind,
  isKindChosen: row.is_kind_chosen === 1,
  recordedAt: row.recorded_at,
  recordedOffset: row.recorded_offset,
  recordedSeconds: row.recorded_seconds,
  clockChange: row.clock_changed_at === null ? null : { at: row.clock_changed_at, offset: row.offset_after_change },
  isTrimmed: row.seconds < row.recorded_seconds,
  startedAt: row.started_at,
  endedAt: row.started_at + row.seconds * 1000,
  utcOffset: row.utc_offset,
  seconds: row.seconds,
  localDate: row.local_date,
  isLong: row.is_long === 1,
  sampleCount: row.sample_count,
  validCount: row.valid_count,
  summary: mapParameters(({ key }) => storedFigures(row, key)),
  spo2Below: JSON.parse(row.spo2_below),
  recovery: row.kind === 'recovery' ? { peakPr: row.peak_pr, pr60: row.pr60, drop: row.pr_drop } : null,
  note: row.note,
  tags: JSON.parse(row.tags),
  syncState: row.sync_state,
  syncCaveat: row.sync_caveat,
  syncedParameters: JSON.parse(row.synced_parameters),
  triedParameters: JSON.parse(row.tried_parameters),
});

/** Null if it has been deleted. */
export async function sessionOrNull(db, id) {
  const row = await db.getFirstAsync(`${SELECT_SESSIONS} WHERE id = ?`, [id]);
  if (row) return toSession(row);
  // A damaged index hides a row with no error. If the table has it, this raises the error that starts a repair.
  return db.getFirstAsync("SELECT json('[' || key) FROM sessions NOT INDEXED WHERE id = ?", [id]);
}

/** Reads a session, and refuses if it has been deleted. */
export async function findSession(db, id) {
  const session = await sessionOrNull(db, id);
  refuseIf(!session && 'This session has been deleted.');
  return session;
}

/** `row` has the new value of each column that changes, by its name. */
export function updateSession(db, key, row) {
  const changes = Object.keys(row).map((name) => `${name} = ?`);
  return db.runAsync(`UPDATE sessions SET ${changes} WHERE key = ?`, [...Object.values(row), key]);
}
