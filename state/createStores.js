import { createDemoStore } from './demo';
import { createHealthSyncStore } from './healthSync';
import { createHistoryStore } from './history';
import { createLiveStore } from './live';
import { createNoticeStore } from './notices';
import { createPreferenceStore } from './preferences';
import { createProfileStore } from './profiles';
import { createRecorderStore } from './recorder';
import { createSensorStore } from './sensor';
import { createSessionStore } from './sessions';
import { createShareStore } from './share';
import { createThresholdStore } from './thresholds';

/**
 * Makes the stores and loads what the first screen needs. The sensor link and the health sync start in the
 * background. A store reaches another through `stores`; while it is being made, only those listed before it.
 */
export async function createStores(services) {
  const stores = { config: services.config };
  const makers = {
    notices: createNoticeStore,
    preferences: createPreferenceStore,
    profiles: createProfileStore,
    thresholds: createThresholdStore,
    sensor: createSensorStore,
    live: createLiveStore,
    recorder: createRecorderStore,
    sessions: createSessionStore,
    history: createHistoryStore,
    healthSync: createHealthSyncStore,
    share: createShareStore,
    ...(services.demoControls && { demo: createDemoStore }),
  };
  for (const [name, make] of Object.entries(makers)) stores[name] = make(services, stores);

  const { preferences, profiles, thresholds, sensor, recorder, live, sessions, healthSync } = stores;
  await preferences.getState().load();
  await Promise.all([profiles, thresholds, sensor, recorder].map((store) => store.getState().load()));

  const { system, sensorSource, shareSheet } = services;
  sensorSource.setForeground(system.isForeground());
  system.onForegroundChange((foreground) => {
    sensorSource.setForeground(foreground);
    if (!foreground) return;
    // Timers stood still in the background, so the last reading's age is not known for sure, and the date may be new.
    live.getState().clear();
    sessions.getState().changed();
    recorder.getState().catchUp();
    healthSync.getState().run();
  });

  sensor.getState().followRemembered();
  healthSync.getState().run();
  // Files left behind are tried again at the next launch, and the system clears the cache too.
  shareSheet.clearExports().catch(() => {});
  return stores;
}
