import { openAppFile } from './appFile';
import { backups } from './backup/backups';
import { restores } from './backup/restores';
import { demoSessions } from './demoSessions';
import { exportQueries } from './exports';
import { healthRemovals } from './healthRemovals';
import { historyQueries } from './history';
import { linkEventTable } from './linkEvents';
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
import { erasure } from './upkeep/erasure';

export async function openDatabase(name) {
  const connection = await openAppFile(name);
  return {
    onChange: connection.onChange,
    ...settingTables(connection),
    backups: backups(connection),
    erasure: erasure(connection),
    exports: exportQueries(connection),
    healthRemovals: healthRemovals(connection),
    demoSessions: demoSessions(connection),
    history: historyQueries(connection),
    linkEvents: linkEventTable(connection),
    notes: noteTable(connection),
    profiles: profileTable(connection),
    recordings: recordingTable(connection),
    recoveries: recoveryQueries(connection),
    restores: restores(connection),
    samples: sampleTable(connection),
    sessions: sessionTable(connection),
    syncQueue: syncQueue(connection),
    tags: tagTable(connection),
    trends: trendQueries(connection),
  };
}
