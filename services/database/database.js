import { openConnection } from './connection';
import { erasure } from './erasure';
import { exportQueries } from './exports';
import { historyQueries } from './history';
import { keepOutOfBackup } from './keepOutOfBackup';
import { linkEventTable } from './linkEvents';
import { formatOf, migrate } from './migrations';
import { noteTable } from './notes';
import { profileTable } from './profiles';
import { recordingTable } from './recordings';
import { recoveryQueries } from './recoveries';
import { sampleTable } from './samples';
import { sessionTable } from './sessions';
import { settingTables } from './settings';
import { syncQueue } from './syncQueue';
import { tagTable } from './tags';
import { trendQueries } from './trends';

export async function openDatabase(name) {
  const connection = await openConnection(name);
  try {
    // The mark lasts, so only a first launch must not go on without it. A later one may be on a full disk.
    await keepOutOfBackup().catch(async (error) => {
      if ((await formatOf(connection)) === 0) throw error;
    });
    await migrate(connection);
  } catch (error) {
    await connection.close().catch(() => {});
    throw error;
  }
  return {
    onChange: connection.onChange,
    ...settingTables(connection),
    erasure: erasure(connection),
    exports: exportQueries(connection),
    history: historyQueries(connection),
    linkEvents: linkEventTable(connection),
    notes: noteTable(connection),
    profiles: profileTable(connection),
    recordings: recordingTable(connection),
    recoveries: recoveryQueries(connection),
    samples: sampleTable(connection),
    sessions: sessionTable(connection),
    syncQueue: syncQueue(connection),
    tags: tagTable(connection),
    trends: trendQueries(connection),
  };
}
