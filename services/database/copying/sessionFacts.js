// Checks a session's row from another file, and keeps what is plausible. The names are those of a stored session.
import { millisecondsInDay } from 'date-fns/constants';
import { PARAMETERS, SYNCED_PARAMETERS, inRange } from '../../../rules/parameters';
import { CHOOSABLE_KINDS } from '../../../rules/sessions/sessionKinds';
import { findKeptPart } from '../samples';

const LAST_MOMENT = Date.UTC(9999, 0);
const SYNC_STATES = ['pending', 'synced', 'failed'];

const isBetween = (value, low, high) => typeof value === 'number' && value >= low && value <= high;
export const isText = (value) => typeof value === 'string' && !value.includes('\0');
export const isMoment = (value) => isBetween(value, 0, LAST_MOMENT);
export const isOffset = (value) => isBetween(value, -1440, 1440);

/** Undefined for anything but JSON. */
export function parseJson(text) {
  try {
    return typeof text === 'string' ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}

/** A list of synced parameters as it is stored, or null. */
export function parameterList(text) {
  const keys = parseJson(text);
  return Array.isArray(keys) && keys.every((key) => SYNCED_PARAMETERS.some((synced) => synced.key === key))
    ? text
    : null;
}

export function recoveryOf({ peak_pr: peakPr, pr60, pr_drop: drop } = {}) {
  const isPossible = isBetween(peakPr, 1, 999) && isBetween(pr60, 1, 999) && drop === peakPr - pr60;
  return isPossible ? { peakPr, pr60, drop } : null;
}

function hasPossibleFigures(row) {
  const fits = (parameter) => {
    const [min, avg, max, count] = ['min', 'avg', 'max', 'count'].map((name) => row[`${parameter.key}_${name}`]);
    if (count === 0) return avg === null;
    const isInRange = inRange(parameter, min) && inRange(parameter, max);
    return isInRange && isBetween(avg, min, max) && isBetween(count, 1, row.sample_count);
  };
  const below = parseJson(row.spo2_below);
  return (
    isBetween(row.sample_count, 1, row.seconds) &&
    PARAMETERS.every(fits) &&
    Array.isArray(below) &&
    below.every((figures) => figures?.length === 2) &&
    Math.abs(Date.parse(row.local_date) - row.started_at) <= 3 * millisecondsInDay &&
    (row.type === 'spot' || recoveryOf(row) !== null)
  );
}

const healthOf = (row) => ({
  sync_state: SYNC_STATES.includes(row.sync_state) ? row.sync_state : 'off',
  sync_caveat: ['restored', 'outdated'].includes(row.sync_caveat) ? row.sync_caveat : null,
  sync_attempts: isMoment(row.sync_attempts) ? row.sync_attempts : 0,
  sync_version: isMoment(row.sync_version) ? row.sync_version : 0,
  synced_parameters: parameterList(row.synced_parameters),
  partly_synced: row.partly_synced === 1,
  tried_parameters: parameterList(row.tried_parameters) ?? '[]',
});

/** Whether it is known whose the session or recording is, and when it began. */
export const hasIdentity = (row) =>
  [row.id, row.profile_id, row.device_id].every(isText) &&
  ['spot', 'recovery'].includes(row.type) &&
  isMoment(row.started_at) &&
  isOffset(row.utc_offset);

export const identityOf = (row) => ({
  key: row.key,
  id: row.id,
  profileId: row.profile_id,
  deviceId: row.device_id,
  type: row.type,
  startedAt: row.started_at,
  utcOffset: row.utc_offset,
});

/**
 * Null if the row does not say where its samples belong. `health` has its columns for the health store, and `row` is
 * there if its figures can be taken as they are.
 */
export function sessionFrom(row) {
  const times = { recordedAt: row.recorded_at, recordedSeconds: row.recorded_seconds, seconds: row.seconds };
  const kept =
    hasIdentity(row) && isOffset(row.recorded_offset) && findKeptPart({ ...times, startedAt: row.started_at });
  if (!kept) return null;
  const hasClockChange = isMoment(row.clock_changed_at) && isOffset(row.offset_after_change);
  const isChosen = row.type === 'spot' && row.is_kind_chosen === 1 && CHOOSABLE_KINDS.includes(row.kind);
  return {
    ...identityOf(row),
    ...times,
    // More samples than seconds: this is no trim, but a damaged length.
    kept: row.sample_count > row.seconds ? { from: kept.from, to: row.recorded_seconds } : kept,
    recordedOffset: row.recorded_offset,
    sampleCount: row.sample_count,
    source: isText(row.source) ? row.source : null,
    clockChange: hasClockChange ? { at: row.clock_changed_at, offset: row.offset_after_change } : null,
    chosenKind: isChosen ? row.kind : null,
    recovery: recoveryOf(row),
    health: healthOf(row),
    row: hasPossibleFigures(row) ? row : null,
  };
}
