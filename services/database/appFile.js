import { openConnection } from './connection';
import { keepOutOfBackup } from './keepOutOfBackup';
import { formatOf, migrate } from './migrations';
import { withRoom } from './reserve';

async function openAndMigrate(name, clock) {
  const connection = await openConnection(name, { clock });
  try {
    // The mark lasts, so only a first launch must not go on without it. A later one may be on a full disk.
    await keepOutOfBackup().catch(async (error) => {
      if ((await formatOf(connection)) === 0) throw error;
    });
    await migrate(connection);
    return connection;
  } catch (error) {
    await connection.close().catch(() => {});
    throw error;
  }
}

/** The connection to the app's own database, in today's format. */
export async function openAppFile(name, clock) {
  return withRoom(() => openAndMigrate(name, clock));
}
