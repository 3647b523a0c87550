import { recoveryResult, LAST_TEST_SECOND } from '../../rules/recording/recovery';
import { summarise } from '../../rules/samples/summariser';
import { samplesOf, sliceTrack } from '../../rules/samples/track';
import { LONG_SECONDS, sessionDate, guessKind } from '../../rules/sessions/sessionKinds';
import { offsetAt } from '../../rules/text/time';
import { writePieces } from './pieces';
import { updateSession } from './sessionRows';
import { attachTags } from './tagRows';

const FIGURES = ['min', 'avg', 'max'];

/** The columns that follow from the samples that a session keeps. Its kind is guessed only if it has none yet. */
function columnsFrom(track, session) {
  const results = summarise(track);
  const kind = session.kind ?? guessKind(session, results);
  const isLong = results.validSeconds >= LONG_SECONDS;
  const figures = Object.entries(results.summary).flatMap(([key, summary]) => [
    ...FIGURES.map((figure) => [`${key}_${figure}`, summary?.[figure] ?? null]),
    [`${key}_count`, summary?.count ?? 0],
  ]);
  return {
    kind,
    started_at: session.startedAt,
    utc_offset: session.utcOffset,
    seconds: results.seconds,
    local_date: sessionDate({ ...session, kind, isLong, seconds: results.seconds }),
    is_long: isLong,
    sample_count: results.sampleCount,
    valid_count: results.validCount,
    spo2_below: JSON.stringify(results.spo2Below),
    ...Object.fromEntries(figures),
  };
}

function recoveryColumns({ type, recovery }, track) {
  if (type !== 'recovery') return {};
  const result = recovery ?? recoveryResult(samplesOf(sliceTrack(track, 0, LAST_TEST_SECOND + 1)));
  // Damage can cost a test its result. What is left is a record of effort.
  if (result.problem) return { type: 'spot', kind: 'workout', is_kind_chosen: true };
  return { peak_pr: result.peakPr, pr60: result.pr60, pr_drop: result.drop };
}

/**
 * Stores a new session, within a transaction, and gives its key. `facts` has its `id`, `profileId`, `deviceId`, `type`,
 * `startedAt` and `utcOffset`, and may have `source`, `clockChange`, `chosenKind`, `guessedKind`, `syncState`,
 * `recovery`, `note` and `tags`. All else follows from the track.
 */
export async function addSession(db, facts, track) {
  const { id, profileId, clockChange, chosenKind, note, tags = [] } = facts;
  const startedAt = Math.round(facts.startedAt);
  const row = {
    id,
    profile_id: profileId,
    device_id: facts.deviceId,
    source: facts.source ?? null,
    type: facts.type,
    is_kind_chosen: Boolean(chosenKind),
    recorded_at: startedAt,
    recorded_offset: facts.utcOffset,
    recorded_seconds: track.seconds,
    clock_changed_at: clockChange?.at ?? null,
    offset_after_change: clockChange?.offset ?? null,
    sync_state: facts.syncState ?? 'off',
    ...columnsFrom(track, { ...facts, startedAt, kind: chosenKind ?? facts.guessedKind }),
    ...recoveryColumns(facts, track),
  };
  const insert = `INSERT INTO sessions (${Object.keys(row)}) VALUES (${Object.keys(row).fill('?')})`;
  const { lastInsertRowId: key } = await db.runAsync(insert, Object.values(row));
  await writePieces(db, { key, id }, track);
  if (note) await db.runAsync('INSERT INTO notes VALUES (?, ?)', [key, note]);
  await attachTags(db, key, profileId, tags);
  return key;
}

/** Makes a stored session the seconds `from` to `to` of its whole track: in its times, date and figures. */
export async function keepPart(db, session, wholeTrack, { from, to }) {
  const { key, kind, recordedAt, recordedOffset, clockChange } = session;
  const startedAt = recordedAt + from * 1000;
  const utcOffset = offsetAt({ utcOffset: recordedOffset, clockChange }, startedAt);
  const part = sliceTrack(wholeTrack, from, to);
  const row = columnsFrom(part, { kind, startedAt, utcOffset, clockChange });
  await updateSession(db, key, row);
}

/**
 * A build with the region flag shows recovery tests as workouts. They keep their type and their result. Gives whether
 * any had to change.
 */
export async function applyRegionFlag(db, { regionFeaturesDisabled }) {
  const [kind, other] = regionFeaturesDisabled ? ['workout', 'recovery'] : ['recovery', 'workout'];
  const others = "WHERE type = 'recovery' AND kind = ?";
  if (!(await db.getFirstAsync(`SELECT 1 FROM sessions ${others}`, [other]))) return false;
  await db.runAsync(`UPDATE sessions SET kind = ? ${others}`, [kind, other]);
  return true;
}
