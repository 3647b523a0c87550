import { randomUUID } from 'expo-crypto';
import { createClock } from './services/clock';
import { openDatabase } from './services/database/database';
import { phoneFiles } from './services/files/phoneFiles';
import { hardware } from './services/hardware';
import { createStandInWriter } from './services/health/standInWriter';
import { follow24HourSwitch } from './services/phoneLocale';
import { phoneSystem } from './services/phoneSystem';
import { createSensorSource } from './services/sensor/sensorSource';
import { generateExport } from './services/sensor/standInExport';
import { generateHistory } from './services/sensor/standInHistory';
import { createStandInRadio } from './services/sensor/standInRadio';
import { backupFiles } from './services/sharing/backupFiles';
import { shareSheet } from './services/sharing/shareSheet';
import { createForegroundService } from './services/wakefulness/foregroundService';
import { createKeepAwake } from './services/wakefulness/keepAwake';
import { createStores } from './state/createStores';

/** Picks real or stand-in services, and wires them to the stores. `opening` is for an upgrade or a repair of the database. */
export async function startApp(appConfig, opening) {
  const demo = appConfig.demo || !hardware;
  // A browser test brings a time of its own.
  const clock = createClock(demo ? globalThis.oximeterTime : undefined);
  follow24HourSwitch();
  // Demo data has a file of its own, so a real build installed over a demo one never syncs or shows it.
  const database = await openDatabase(demo ? 'demo.db' : 'oximeter.db', { clock, ...opening });
  const radio = demo ? createStandInRadio({ clock }) : hardware.createRadio({ clock });
  const healthWriter = demo ? createStandInWriter() : hardware.createHealthWriter();

  const stores = await createStores({
    config: { ...appConfig, demo },
    clock,
    database,
    healthWriter,
    shareSheet,
    backupFiles,
    phoneFiles,
    // The stand-in has no settings page, so its button does what the user would do there.
    system: demo ? { ...phoneSystem, openAppSettings: async () => radio.controls.play('steady') } : phoneSystem,
    newId: randomUUID,
    keepAwake: createKeepAwake(),
    foregroundService: createForegroundService({ clock }),
    sensorSource: createSensorSource({ radio, clock }),
    demoControls: demo && { radio: radio.controls, health: healthWriter.controls, generateHistory, generateExport },
  });
  // Lets tests and the browser's console do what the Demo panel does, and send exact frames.
  if (demo) globalThis.oximeterDemo = stores.demo.getState();
  return stores;
}
