import { createAppStateStore } from './app/appState';
import { createDemoStore } from './app/demo';
import { createNoticeStore } from './app/notices';
import { createPreferenceStore } from './app/preferences';
import { createBackupStore } from './backup/backup';
import { createDamageStore } from './backup/damage';
import { createRestoreStore } from './backup/restore';
import { createHealthSyncStore } from './health/healthSync';
import { createImportStore } from './importing/importing';
import { createAlarmStore } from './limits/alarms';
import { createThresholdStore } from './limits/thresholds';
import { createLiveStore } from './live/live';
import { createProfileCommands } from './profiles/profileCommands';
import { createProfileStore } from './profiles/profiles';
import { createRecorderStore } from './recording/recorder';
import { createEventLog } from './sensors/eventLog';
import { createSensorStore } from './sensors/sensor';
import { createSensorCommands } from './sensors/sensorCommands';
import { createSensorReportStore } from './sensors/sensorReport';
import { createHistoryStore } from './sessions/history';
import { createNoteStore } from './sessions/notes';
import { createRecoveries } from './sessions/recoveries';
import { createSessionCommands } from './sessions/sessionCommands';
import { createSessions } from './sessions/sessions';
import { createTags } from './sessions/tags';
import { createShareStore } from './sharing/share';
import { keepErasing } from './storage/erasing';
import { createFileJobs } from './storage/fileJobs';
import { createReload } from './storage/reload';
import { createRevisionStore } from './storage/revision';
import { createUnfinished } from './storage/unfinished';
import { createTrends } from './trends/trends';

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
  const revision = createRevisionStore({ database, clock });
  const preferences = createPreferenceStore({ database });
  const unfinished = createUnfinished({ database, clock, preferences });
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
    sensor,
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
  const reloadStored = createReload({ database, clock, config, profiles, thresholds, notes, recorder });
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
  await Promise.all([database.sessions.applyRegionFlag(config), preferences.getState().load()]);
  await Promise.all([profiles, thresholds, sensor, recorder, damage].map((store) => store.getState().load()));

  keepErasing({ database, shareSheet, appState });
  sensor.getState().followRemembered();
  healthSync.getState().run();
  return stores;
}
