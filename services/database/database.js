import { openAppFile } from './appFile';
import { backups } from './backups';
import { erasing } from './erasing';
import { exportQueries } from './exports';
import { healthRemovals } from './healthRemovals';
import { historyQueries } from './history';
import { linkEventTable } from './linkEvents';
import { noteTable } from './notes';
import { profileTable } from './profiles';
import { recordingTable } from './recordings';
import { recoveryQueries } from './recoveries';
import { sampleReader } from './samples';
import { sessionTable } from './sessions';
import { settingTables } from './settings';
import { syncQueue } from './syncQueue';
import { tagTable } from './tags';
import { trendQueries } from './trends';

export async function openDatabase(name, { clock }) {
  const connection = await openAppFile(name, clock);
  const eraser = erasing(connection);
  return {
    onChange: connection.onChange,
    ...settingTables(connection),
    backups: backups(connection),
    erasing: eraser,
    exports: exportQueries(connection),
    healthRemovals: healthRemovals(connection),
    history: historyQueries(connection),
    linkEvents: linkEventTable(connection),
    notes: noteTable(connection, eraser),
    profiles: profileTable(connection),
    recordings: recordingTable(connection),
    recoveries: recoveryQueries(connection),
    samples: sampleReader(connection),
    sessions: sessionTable(connection),
    syncQueue: syncQueue(connection),
    tags: tagTable(connection, eraser),
    trends: trendQueries(connection),
  };
}
