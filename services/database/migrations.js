import { refuseIf } from '../../rules/errors';
import { FORMAT_3 } from './formats/format3';

export const FORMAT = 3;

export const formatOf = async (connection) => (await connection.first('PRAGMA user_version')).user_version;

/** What each connection to the app's file needs before its first transaction. */
export const configure = (db) =>
  db.execAsync(
    'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA checkpoint_fullfsync = ON; PRAGMA journal_mode = WAL',
  );

/** A newer release's database is refused before any write. */
export async function migrate(connection) {
  const format = await formatOf(connection);
  refuseIf(format > FORMAT && 'Your data was saved by a newer version of this app. Update the app to open it.');
  refuseIf(format > 0 && format < FORMAT && 'Your data needs an upgrade.');
  // Only a file with no pages yet can be made one that gives space back.
  if (format === 0) await connection.enqueue((db) => db.execAsync('PRAGMA auto_vacuum = FULL'));
  await connection.enqueue(configure);
  if (format === 0) await connection.transaction((db) => db.execAsync(`${FORMAT_3}; PRAGMA user_version = ${FORMAT}`));
}
