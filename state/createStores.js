import { createAlarmStore } from './alarms';
import { createAppStateStore } from './appState';
import { createBackupStore } from './backup';
import { createProfileCommands } from './commands/profileCommands';
import { createSensorCommands } from './commands/sensorCommands';
import { createSessionCommands } from './commands/sessionCommands';
import { createDamageStore } from './damage';
import { createDemoStore } from './demo';
import { keepErasing } from './erasing';
import { createEventLog } from './eventLog';
import { createFileJobs } from './fileJobs';
import { createHealthSyncStore } from './healthSync';
import { createHistoryStore } from './history';
import { createImportStore } from './importing';
import { createLiveStore } from './live';
import { createNoteStore } from './notes';
import { createNoticeStore } from './notices';
import { createPreferenceStore } from './preferences';
import { createProfileStore } from './profiles';
import { createRecorderStore } from './recorder';
import { createRecoveries } from './recoveries';
import { createReload } from './reload';
import { createRestoreStore } from './restore';
import { createRevisionStore } from './revision';
import { createSensorStore } from './sensor';
import { createSensorReportStore } from './sensorReport';
import { createSessions } from './sessions';
import { createShareStore } from './share';
import { createTags } from './tags';
import { createThresholdStore } from './thresholds';
import { createTrends } from './trends';
import { createUnfinished } from './unfinished';

/** Each store is handed what it needs, so it can know only those above it here. What spans stores is a command. */
function wire({
  config,
  clock,
  newId,
  system,
  keepAwake,
  foregroundService,
  database,
  sensorSource,
  healthWriter,
  shareSheet,
  backupFiles,
  phoneFiles,
  demoControls,
}) {
  const notices = createNoticeStore();
  const appState = createAppStateStore({ system });
  const revision = createRevisionStore({ database });
  const preferences = createPreferenceStore({ database });
  const unfinished = createUnfinished({ database, preferences });
  const thresholds = createThresholdStore({ database, config });
  const sessions = createSessions({ database });
  const notes = createNoteStore({ database });
  const tags = createTags({ database });
  const history = createHistoryStore({ database });
  const trends = createTrends({ database, clock, thresholds });
  const recoveries = createRecoveries({ database });
  const profiles = createProfileStore({ database, clock, newId, system, notices });
  const eventLog = createEventLog({ database, clock, sensorSource });
  const live = createLiveStore({ clock, sensorSource, appState });
  const sensor = createSensorStore({ database, clock, sensorSource, system, appState, notices, preferences, live });
  const sensorReport = createSensorReportStore({ clock, newId, sensorSource, shareSheet, eventLog, profiles, sensor });
  const healthSync = createHealthSyncStore({
    database,
    clock,
    healthWriter,
    appState,
    notices,
    eventLog,
    profiles,
  });
  const recorder = createRecorderStore({
    database,
    clock,
    newId,
    sensorSource,
    system,
    keepAwake,
    foregroundService,
    config,
    appState,
    profiles,
    live,
    healthSync,
  });
  const alarms = createAlarmStore({ clock, appState, live, profiles, thresholds, recorder });
  const share = createShareStore({
    database,
    clock,
    newId,
    shareSheet,
    phoneFiles,
    preferences,
    sessions,
    thresholds,
    trends,
  });
  const reloadStored = createReload({ database, config, profiles, thresholds, notes, recorder });
  const fileJobs = createFileJobs({ database, backupFiles, phoneFiles, recorder, unfinished });
  const forFiles = { database, clock, config, backupFiles, phoneFiles, fileJobs, preferences };
  const backup = createBackupStore({ ...forFiles, notices });
  const restore = createRestoreStore({ ...forFiles, unfinished, healthSync, reloadStored });
  const damage = createDamageStore({ ...forFiles, reloadStored });

  const commands = {
    ...createProfileCommands({ profiles, recorder, healthSync, unfinished, reloadStored }),
    ...createSessionCommands({ sessions, notes, recorder, healthSync }),
    ...createSensorCommands({ sensor, recorder }),
  };
  const forAdding = { database, clock, newId, profiles, commands };
  const importing = createImportStore({ ...forAdding, phoneFiles, fileJobs, unfinished, notices });
  const demo = demoControls && createDemoStore({ ...forAdding, config, demoControls, shareSheet, healthSync });

  return {
    config,
    commands,
    notices,
    appState,
    revision,
    preferences,
    unfinished,
    thresholds,
    sessions,
    notes,
    tags,
    history,
    trends,
    recoveries,
    profiles,
    live,
    sensor,
    eventLog,
    sensorReport,
    healthSync,
    recorder,
    alarms,
    share,
    backup,
    restore,
    damage,
    importing,
    demo,
  };
}

/** Makes the stores and loads what the first screen needs. The sensor link and the health sync start behind it. */
export async function createStores(services) {
  const stores = wire(services);
  const { preferences, profiles, thresholds, sensor, recorder, damage, healthSync, appState } = stores;
  const { config, database, shareSheet } = services;
  await Promise.all([database.sessions.showTestsFor(config), preferences.getState().load()]);
  await Promise.all([profiles, thresholds, sensor, recorder, damage].map((store) => store.getState().load()));

  keepErasing({ database, shareSheet, appState });
  sensor.getState().followRemembered();
  healthSync.getState().run();
  return stores;
}
