import { mapParameters } from '../../rules/parameters';

export const SELECT_SAVED = `
  SELECT key, id, profile_id AS profileId, device_id AS deviceId, type, started_at AS startedAt,
    utc_offset AS utcOffset, ended_at AS endedAt, sample_count AS sampleCount, note, sync_state AS syncState,
    is_long AS isLong, local_date AS localDate, synced_parameters AS syncedParameters,
    tried_parameters AS triedParameters,
    (SELECT json_group_array(tag) FROM session_tags WHERE session = key) AS tags,
    (SELECT json_group_object(parameter, json_object('min', min, 'avg', avg, 'max', max, 'count', count))
      FROM summaries WHERE session = key) AS summary,
    (SELECT json_object('peakPr', peak_pr, 'pr60', pr60, 'drop', pr_drop) FROM recoveries WHERE session = key) AS recovery
  FROM sessions WHERE state = 'saved'`;

export function toSession(row) {
  const summary = JSON.parse(row.summary);
  return {
    ...row,
    isLong: row.isLong === 1,
    tags: JSON.parse(row.tags),
    syncedParameters: JSON.parse(row.syncedParameters),
    triedParameters: JSON.parse(row.triedParameters),
    seconds: (row.endedAt - row.startedAt) / 1000,
    summary: mapParameters(({ key }) => summary[key] ?? null),
    recovery: JSON.parse(row.recovery),
  };
}
