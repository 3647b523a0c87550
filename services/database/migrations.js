import { isDamage, refuseIf } from '../../rules/errors';
import { FORMAT_1 } from './formats/format1';
import { FORMAT_2 } from './formats/format2';

/** Migration N takes the database from format N - 1 to N. One that has been released is never edited. */
export const MIGRATIONS = [FORMAT_1, FORMAT_2];

// These hide a table from a migration that damage keeps from reading it. Each session ends with a valid sample here.
const assumingSamples = (migration) => `
  CREATE TEMP TABLE samples AS
    SELECT key AS session, (ended_at - started_at) / 1000 - 1 AS second, 1 AS flags, 0 AS spo2, 0 AS pr FROM sessions;
  CREATE INDEX temp.samples_by_session ON samples (session);
  ${migration};
  DROP TABLE temp.samples`;

// The real table then lacks its new index until the rewrite, which also works out what was lost.
const assumingSummaries = (migration) => `
  CREATE TEMP TABLE summaries AS
    SELECT sessions.key AS session, value AS parameter, 0 AS avg, 0 AS count FROM sessions, json_each('["spo2", "pr", "rrp"]');
  ${migration};
  DROP TABLE temp.summaries`;

/** What to try in turn, for as long as a migration meets damage. */
const waysToApply = (migration) =>
  migration === FORMAT_2
    ? [
        migration,
        assumingSamples(migration),
        assumingSummaries(migration),
        assumingSamples(assumingSummaries(migration)),
      ]
    : [migration];

export const formatOf = async (connection) => (await connection.first('PRAGMA user_version')).user_version;

/** What each connection to the app's file needs before its first transaction. */
export const configure = (db) =>
  db.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA journal_mode = WAL');

/** Each migration commits with its number or not at all. A newer release's database is refused before any write. */
export async function migrate(connection, migrations = MIGRATIONS) {
  const format = await formatOf(connection);
  refuseIf(
    format > migrations.length && 'Your data was saved by a newer version of this app. Update the app to open it.',
  );
  // Only a file with no pages yet can be made one that gives space back.
  if (format === 0) await connection.enqueue((db) => db.execAsync('PRAGMA auto_vacuum = INCREMENTAL'));
  await connection.enqueue(configure);

  for (let next = format + 1; next <= migrations.length; next++) {
    const apply = (sql) => connection.transaction((db) => db.execAsync(`${sql}; PRAGMA user_version = ${next}`));
    const applyOneOf = ([sql, ...others]) =>
      apply(sql).catch((error) => (isDamage(error) && others.length > 0 ? applyOneOf(others) : Promise.reject(error)));
    await applyOneOf(waysToApply(migrations[next - 1]));
  }
}
