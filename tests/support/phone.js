import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { samplesOf } from '../../rules/samples/track';
import { createClock } from '../../services/clock';
import { openDatabase } from '../../services/database/database';
import { createEmitter } from '../../services/emitter';
import { phoneFiles } from '../../services/files/phoneFiles.native';
import { createPhoneWriter as createAndroidWriter } from '../../services/health/phoneWriter.android';
import { createPhoneWriter as createIosWriter } from '../../services/health/phoneWriter.ios';
import { createBleRadio } from '../../services/sensor/bleRadio.native';
import { createSensorSource } from '../../services/sensor/sensorSource';
import { backupFiles } from '../../services/sharing/backupFiles.native';
import { shareSheet } from '../../services/sharing/shareSheet.native';
import { createForegroundService as createAndroidService } from '../../services/wakefulness/foregroundService.android';
import { createForegroundService as createIosService } from '../../services/wakefulness/foregroundService.js';
import { createKeepAwake } from '../../services/wakefulness/keepAwake';
import { createStores } from '../../state/createStores';
import { bluetooth } from '../fakes/blePlx';
import { healthStore } from '../fakes/healthStore';
import { display } from '../fakes/keepAwake';
import { life } from '../fakes/life';
import { foregroundHost } from '../fakes/notifyKit';
import { disk } from '../fakes/sqliteNative';
import { createVirtualTime, settle } from '../fakes/virtualTime';
import { WIRE } from '../fakes/wire';

export const DATABASE = 'oximeter.db';
export const RESTING = { spo2: 97, pr: 64, pi: 3.2, rrp: 15, pvi: 12, pviConf: 'high', signalOk: true };

/** Resets every fake, on a virtual clock. */
export function createWorld({ folder, apiLevel = 34, start } = {}) {
  const time = createVirtualTime(start);
  life.reset({ after: time.systemAfter });
  disk.reset({ folder });
  bluetooth.reset({ os: Platform.OS, apiLevel, now: () => time.awake });
  healthStore.reset({ now: time.forApp.wall });
  Object.defineProperty(Platform, 'Version', { value: apiLevel, configurable: true });
  foregroundHost.reset({ now: time.forApp.wall });
  display.reset();
  return time;
}

/** The whole app but its screens: real adapters, stores and SQLite, over the fakes of the native libraries. */
export function createPhone({ regionFeaturesDisabled = false, ...options } = {}) {
  const time = createWorld(options);
  let appStates = createEmitter();
  const inBackground = () => phone.appState === 'background';
  foregroundHost.inBackground = inBackground;

  // In the background iOS goes on running timers, and Android does so only for the foreground service's runner.
  time.systemRunsAppTimers = () => {
    if (!inBackground()) return true;
    if (phone.dozes && !bluetooth.peripherals.some(({ link }) => link)) return false;
    return Platform.OS === 'ios' || foregroundHost.pendingRunners > 0;
  };

  const system = {
    appState: () => phone.appState,
    onAppStateChange: (listener) => appStates.on(listener),
    vibrate: () => (phone.vibrations += 1),
    readActiveProfileId: async () => phone.storedActiveId,
    writeProfileFlags: (storedActiveId) => life.answer('flags', () => Object.assign(phone, { storedActiveId })),
  };

  async function start(opening) {
    const clock = createClock(time.forApp);
    phone.database = await openDatabase(DATABASE, { clock, ...opening });
    phone.source = createSensorSource({ radio: createBleRadio({ clock }), clock });
    phone.stores = await createStores({
      config: { regionFeaturesDisabled, demo: false },
      clock,
      system,
      database: phone.database,
      sensorSource: phone.source,
      healthWriter: Platform.OS === 'ios' ? createIosWriter() : createAndroidWriter(),
      shareSheet,
      backupFiles,
      phoneFiles,
      newId: randomUUID,
      keepAwake: createKeepAwake(),
      foregroundService: (Platform.OS === 'ios' ? createIosService : createAndroidService)({ clock }),
    });
    phone.commands = phone.stores.commands;
  }

  const phone = {
    time,
    appState: 'active',
    /** In the background, timers also stall whenever no link keeps the phone awake. */
    dozes: false,
    storedActiveId: 'unknown',
    vibrations: 0,
    stores: null,
    advance: time.advance,

    /** A store's state and actions. */
    state: (name) => phone.stores[name].getState(),

    /** Moves time on until `promise` settles, or the app is killed. */
    async until(promise, limitMs = 120_000) {
      let open = true;
      const done = () => {
        open = false;
      };
      Promise.resolve(promise).then(done, done);
      await settle();
      for (let waited = 0; open && life.alive; waited += 10) {
        if (waited > limitMs) throw new Error('The app is stuck.');
        await time.advance(10, { settled: true });
      }
      return open ? undefined : promise;
    },

    async launch(opening) {
      await settle();
      life.alive = true;
      life.launches += 1;
      time.dropAppTimers();
      time.appTimersStopped = false;
      phone.setAppState('active');
      await phone.until(start(opening));
    },

    /** Everything in memory is dropped, with no clean-up. */
    kill() {
      life.alive = false;
      time.dropAppTimers();
      disk.dropConnections();
      bluetooth.appDied();
      healthStore.initialized = false;
      foregroundHost.appDied();
      appStates = createEmitter();
      display.reset();
    },

    async relaunch() {
      phone.kill();
      await phone.launch();
    },

    setAppState(state) {
      if (state === phone.appState) return;
      phone.appState = state;
      bluetooth.screenOff = inBackground();
      appStates.emit(state);
    },

    /** iOS leaves by way of 'inactive'. */
    setForeground(value) {
      if (!value && Platform.OS === 'ios' && !inBackground()) phone.setAppState('inactive');
      phone.setAppState(value ? 'active' : 'background');
    },

    /** Gives the outcome of scanning for a peripheral and tapping it. */
    async pair({ id }) {
      phone.commands.searchForSensors();
      const isListed = () => phone.state('sensor').found.some((sensor) => sensor.id === id);
      for (let waited = 0; waited < 3000 && !isListed(); waited += 100) await time.advance(100);
      return phone.until(phone.commands.pairSensor(id));
    },

    /** A first launch, one profile, and a sensor that streams. */
    async setUp({ model = 'extended', name = WIRE[model].name, healthSync = false } = {}) {
      phone.sensor = bluetooth.add({ name });
      await phone.launch();
      phone.profileId = await phone.until(phone.state('profiles').add({ name: 'Sam', healthSync }));
      phone.pairing = await phone.pair(phone.sensor);
      return phone;
    },

    /** One reading a second. `change` is an object, or gives one for each second. */
    async stream(seconds, change = {}) {
      for (let second = 0; second < seconds; second++) {
        phone.sensor.send({ ...RESTING, ...(typeof change === 'function' ? change(second) : change) });
        await time.advance(1000);
      }
    },

    /** Records and stops, and gives the session's id. */
    async record(seconds, change) {
      await time.advance(600);
      await phone.state('recorder').start();
      const { id } = phone.state('recorder').session;
      await phone.stream(seconds, change);
      await phone.until(phone.state('recorder').stop());
      return id;
    },

    samplesOf: async (id) => samplesOf(await phone.until(phone.database.samples.read(id))),

    /** Rows, read from outside the app. */
    query(sql, ...values) {
      const db = disk.open(DATABASE);
      const rows = db.prepare(sql).all(values);
      db.close();
      return rows;
    },
  };
  return phone;
}
