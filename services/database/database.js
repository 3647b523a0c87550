import { openAppFile } from './appFile';
import { backups } from './backups';
import { flush } from './connection';
import { damagedFiles } from './damagedFiles';
import { erasing } from './erasing';
import { healthRemovals } from './healthRemovals';
import { historyQueries } from './history';
import { importQueries } from './imports';
import { linkEventTable } from './linkEvents';
import { noteTable } from './notes';
import { profileTable } from './profiles';
import { recordingTable } from './recordings';
import { recoveryQueries } from './recoveries';
import { restores } from './restores';
import { sampleReader } from './samples';
import { sessionTable } from './sessions';
import { settingTables } from './settings';
import { syncQueue } from './syncQueue';
import { tagTable } from './tags';
import { trendQueries } from './trends';

export async function openDatabase(name, options) {
  const connection = await openAppFile(name, options);
  const eraser = erasing(connection);
  return {
    onChange: connection.onChange,
    onRepair: connection.onRepair,
    /** Makes all that is stored so far survive a loss of power. */
    flush: () => connection.enqueue(flush),
    ...settingTables(connection),
    backups: backups(connection),
    damagedFiles: damagedFiles(connection),
    erasing: eraser,
    healthRemovals: healthRemovals(connection),
    history: historyQueries(connection),
    imports: importQueries(connection),
    linkEvents: linkEventTable(connection),
    notes: noteTable(connection, eraser),
    profiles: profileTable(connection),
    recordings: recordingTable(connection),
    recoveries: recoveryQueries(connection),
    restores: restores(connection),
    samples: sampleReader(connection),
    sessions: sessionTable(connection),
    syncQueue: syncQueue(connection),
    tags: tagTable(connection, eraser),
    trends: trendQueries(connection),
  };
}
