import { refuseIf } from '../../rules/errors';
import { FORMAT_1 } from './formats/format1';
import { FORMAT_2 } from './formats/format2';

/** Migration N takes the database from format N - 1 to N. One that has been released is never edited. */
export const MIGRATIONS = [FORMAT_1, FORMAT_2];

export const formatOf = async (connection) => (await connection.first('PRAGMA user_version')).user_version;

/** Each migration commits with its number or not at all. A newer release's database is refused before any write. */
export async function migrate(connection, migrations = MIGRATIONS) {
  const format = await formatOf(connection);
  refuseIf(
    format > migrations.length && 'Your data was saved by a newer version of this app. Update the app to open it.',
  );
  await connection.enqueue((db) => db.execAsync('PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL'));
  for (let next = format + 1; next <= migrations.length; next++) {
    await connection.transaction((db) => db.execAsync(`${migrations[next - 1]}; PRAGMA user_version = ${next}`));
  }
}
