import { Refusal, refuseIf } from '../../../rules/errors';
import { FORMAT } from '../migrations';

export const HEADER_BYTES = 100;

/** What a backup has as SQLite's `application_id`: "OXIM" or "OXID". A database that was copied by hand has 0. */
export const applicationId = ({ demo }) => (demo ? 0x4f584944 : 0x4f58494d);

const MAGIC = 'SQLite format 3\0';

const FOREIGN = 'This file is not a backup from this app.';
const CUT_SHORT = 'This backup is incomplete: its end is missing. Copy or download it again.';
const NEWER = 'This backup was made by a newer version of the app. Update the app to restore it.';
export const FROM_DEMO = 'This backup was made by the demo, so its readings are not real.';
export const tooDamaged = () => new Refusal('This backup is too damaged to read. Try another copy of it.');

/** The columns that a restore reads, by table: the first entry for format 1, and then what each format added. */
const COLUMNS_ADDED = [
  {
    profiles: 'key id name birth_year created_at',
    thresholds: 'profile_id parameter low high enabled',
    sessions:
      'key id profile_id device_id type state started_at utc_offset local_date ended_at sample_count note sync_state sync_attempts',
    samples: 'session second spo2 pr pi rrp pvi flags',
    summaries: 'session parameter min avg max count',
    overviews: 'session json',
    recoveries: 'session peak_pr pr60 pr_drop',
  },
  {
    sessions: 'sync_version tried_parameters is_damaged note_padding',
    tags: 'profile_id name',
    session_tags: 'session tag',
  },
];

/** What a file's first bytes say of it. SQLite would take an empty file for a database, and half of one for damage. */
export function readHeader(bytes, size) {
  refuseIf(size === 0 && 'This file is empty. Copy or download the backup again.');
  refuseIf(!MAGIC.startsWith(String.fromCharCode(...bytes.slice(0, MAGIC.length))) && FOREIGN);
  refuseIf(size < HEADER_BYTES && CUT_SHORT);
  const header = new DataView(bytes.buffer, bytes.byteOffset, HEADER_BYTES);
  const pageBytes = header.getUint16(16) === 1 ? 65536 : header.getUint16(16);
  const [pages, format, id] = [28, 60, 68].map((offset) => header.getUint32(offset));
  const isMarked = [true, false].some((demo) => id === applicationId({ demo }));
  refuseIf((format === 0 || (id !== 0 && !isMarked)) && FOREIGN);
  refuseIf(size < pages * pageBytes && CUT_SHORT);
  refuseIf(isMarked && format > FORMAT && NEWER);
  return { format, size, isDemo: id === applicationId({ demo: true }) };
}

/** Each table must be a plain one, since reading a view or a virtual table would run what the file says. */
export async function checkTables(connection, format) {
  const hasTables = async (added) => {
    const found = await connection.all(
      `SELECT t.name || '.' || c.name AS name FROM backup.sqlite_schema t CROSS JOIN pragma_table_info(t.name, 'backup') c
       WHERE t.type = 'table' AND t.rootpage > 0 AND t.name IN (SELECT key FROM json_each(?))`,
      JSON.stringify(added),
    );
    return Object.entries(added).every(([table, columns]) =>
      columns.split(' ').every((column) => found.some(({ name }) => name === `${table}.${column}`)),
    );
  };
  const [first, ...later] = COLUMNS_ADDED.slice(0, format);
  refuseIf(!(await hasTables(first)) && FOREIGN);
  refuseIf(format > FORMAT && NEWER);
  for (const added of later) refuseIf(!(await hasTables(added)) && FOREIGN);
}
