// What each column of a session's row can hold. SQLite has no checksums, so this is how damage in a row is noticed. The
// checks are SQL so that they run in the query that reads the row, be it the app's own or a backup's.
import { millisecondsInDay } from 'date-fns/constants';
import { PARAMETERS, SYNCED_PARAMETERS } from '../../rules/parameters';
import { LAST_SECOND } from '../../rules/recording/sessionEnd';
import { CHOOSABLE_KINDS } from '../../rules/sessions/sessionKinds';

export const LAST_MOMENT = Date.UTC(9999, 0);

const sqlList = (words) => words.map((word) => `'${word}'`);
export const SYNCED_KEYS_SQL = sqlList(SYNCED_PARAMETERS.map(({ key }) => key));

// In a check, # stands for its column.
const TEXT = "typeof(#) = 'text' AND NOT instr(CAST(# AS BLOB), x'00')";
const FLAG = '# IN (0, 1)';
const COUNTER = `# BETWEEN 0 AND ${LAST_MOMENT}`;
const MOMENT = `# BETWEEN ${-LAST_MOMENT} AND ${LAST_MOMENT}`;
const OFFSET = '# BETWEEN -1440 AND 1440';
const LIST = "json_valid(#) AND # LIKE '[%'";
const SYNCED_LIST = `${LIST} AND NOT EXISTS (SELECT 1 FROM json_each(#) WHERE value NOT IN (${SYNCED_KEYS_SQL}))`;

export const HAS_RESULT = 'peak_pr BETWEEN 1 AND 999 AND pr60 BETWEEN 1 AND 999 AND pr_drop = peak_pr - pr60';
const RESULT = `iif(type = 'spot', # ISNULL, ${HAS_RESULT})`;

/** Whose a session or a recording is, and when it began. */
export const IDENTITY = {
  profile_id: TEXT,
  // The app's ids are ASCII. One that is not valid UTF-8 could be listed, but never found again.
  id: `${TEXT} AND # NOT GLOB '*[^ -~]*'`,
  device_id: TEXT,
  type: "# IN ('spot', 'recovery')",
  started_at: MOMENT,
  utc_offset: OFFSET,
};

/** Where its samples belong. Without these a session is lost. */
export const PLACE = {
  ...IDENTITY,
  recorded_at: 'started_at - # BETWEEN 0 AND (recorded_seconds - seconds) * 1000 AND (started_at - #) % 1000 = 0',
  recorded_offset: OFFSET,
  recorded_seconds: `typeof(#) = 'integer' AND # <= ${LAST_SECOND.spot + 1}`,
  seconds: "typeof(#) = 'integer' AND # > 0",
};

const figureChecks = ({ key, range: [low, high] }) => [
  [`${key}_min`, `iif(${key}_count, # BETWEEN ${low} AND ${high}, # ISNULL)`],
  [`${key}_avg`, `iif(${key}_count, # BETWEEN ${key}_min AND ${key}_max, # ISNULL)`],
  [`${key}_max`, `iif(${key}_count, # <= ${high}, # ISNULL)`],
  [`${key}_count`, '# BETWEEN 0 AND sample_count'],
];

/** These can be worked out again from the samples. */
export const FIGURES = {
  local_date: `abs(unixepoch(#) * 1000 - started_at) <= ${3 * millisecondsInDay} AND # = date(#)`,
  is_long: FLAG,
  sample_count: '# BETWEEN 0 AND seconds',
  valid_count: '# BETWEEN 0 AND sample_count',
  ...Object.fromEntries(PARAMETERS.flatMap(figureChecks)),
  // Counting its commas shows that it is a list of pairs, far sooner than a look at each would.
  spo2_below: `${LIST} AND length(#) - length(replace(#, ',', '')) = max(0, 2 * json_array_length(#) - 1)`,
};

/** One of these that is damaged costs only itself. */
export const DETAILS = {
  source: `# ISNULL OR ${TEXT}`,
  kind: `iif(type = 'spot', # IN (${sqlList(CHOOSABLE_KINDS)}), # IN ('recovery', 'workout'))`,
  is_kind_chosen: FLAG,
  clock_changed_at: `# ISNULL OR ${MOMENT} AND offset_after_change NOTNULL`,
  offset_after_change: `# ISNULL OR ${OFFSET}`,
  peak_pr: RESULT,
  pr60: RESULT,
  pr_drop: RESULT,
  sync_state: "# IN ('pending', 'synced', 'failed', 'off')",
  sync_caveat: "# ISNULL OR # IN ('restored', 'outdated')",
  sync_attempts: COUNTER,
  sync_version: COUNTER,
  synced_parameters: `# ISNULL OR ${SYNCED_LIST}`,
  partly_synced: FLAG,
  tried_parameters: SYNCED_LIST,
  imported_at: `# ISNULL OR ${MOMENT}`,
  in_last_import: FLAG,
};

export const ALL_COLUMNS = { ...PLACE, ...FIGURES, ...DETAILS };

const checkOf = (column) => `(${ALL_COLUMNS[column].replaceAll('#', column)})`;

/** The condition that all of a group's columns pass. */
export const passes = (group) => Object.keys(group).map(checkOf).join(' AND ');

/** A column's value, or null if that is impossible. */
export const ifPossible = (column) => `iif(${checkOf(column)}, ${column}, NULL)`;
