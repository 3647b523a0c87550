// react-native-ble-plx 3.5, with the habits that its source shows on each platform.
import { life } from './life';
import { createPeripheral } from './peripheral';

export const BleErrorCode = { ScanStartFailed: 600, LocationServicesDisabled: 601 };
export const ScanMode = { LowLatency: 2 };

const bleError = (errorCode) => Object.assign(new Error(`BleError ${errorCode}`), { errorCode });
const soon = (run) => {
  const launch = life.launches;
  life.after(0, () => life.alive && launch === life.launches && run());
};

/** The phone's Bluetooth and the room around it. `misuse` lists what the app did that the library does not allow. */
export const bluetooth = {
  reset({ os, apiLevel = 34, now = Date.now }) {
    Object.assign(this, {
      os,
      apiLevel,
      now,
      powered: true,
      permitted: true,
      answersPromptWith: true,
      prompts: [],
      locationOn: true,
      connectMs: 100,
      /** A connect with a timeout to a peripheral out of reach fails without waiting for it. */
      failsFast: false,
      peripherals: [],
      scanStarts: [],
      connects: [],
      misuse: [],
      manager: null,
    });
  },

  add(options) {
    const peripheral = createPeripheral(options);
    this.peripherals.push(peripheral);
    return peripheral;
  },

  leave(peripheral) {
    peripheral.inReach = false;
    this.manager?.lose(peripheral, 201);
  },

  comeBack(peripheral) {
    peripheral.inReach = true;
    this.manager?.pending.get(peripheral.id)?.tryNow();
  },

  setPower(powered) {
    if (powered === this.powered) return;
    this.powered = powered;
    this.manager?.powerChanged();
  },

  appDied() {
    this.manager?.scan?.stop();
    for (const attempt of this.manager?.pending.values() ?? []) attempt.forget();
    for (const peripheral of this.peripherals) peripheral.link = null;
    this.manager = null;
  },

  /** What the app holds open. */
  held() {
    const { scan, pending, disconnectListeners, stateListeners } = this.manager ?? {};
    const links = this.peripherals.filter(({ link }) => link);
    return {
      scans: scan ? 1 : 0,
      links: links.length + (pending?.size ?? 0),
      monitors: links.flatMap(({ link }) => link.monitors).length,
      disconnectListeners: disconnectListeners?.size ?? 0,
      stateListeners: stateListeners?.size ?? 0,
    };
  },
};

export const PermissionsAndroid = {
  PERMISSIONS: { BLUETOOTH_SCAN: 'scan', BLUETOOTH_CONNECT: 'connect', ACCESS_FINE_LOCATION: 'location' },
  RESULTS: { GRANTED: 'granted' },
  check: () => life.answer('permission', () => bluetooth.permitted),
  requestMultiple: (permissions) =>
    life.answer('permission', () => {
      bluetooth.prompts.push(permissions);
      bluetooth.permitted = bluetooth.answersPromptWith;
      return Object.fromEntries(permissions.map((name) => [name, bluetooth.permitted ? 'granted' : 'never_ask_again']));
    }),
};

const find = (id) => bluetooth.peripherals.find((peripheral) => peripheral.id === id);
const isAndroid = () => bluetooth.os === 'android';

function subscribe(set, entry) {
  set.add(entry);
  return { remove: () => set.delete(entry) };
}

export class BleManager {
  stateListeners = new Set();
  disconnectListeners = new Set();
  pending = new Map();
  scan = null;
  settled = isAndroid();

  constructor() {
    if (bluetooth.manager) return bluetooth.manager;
    bluetooth.manager = this;
    if (isAndroid()) return;
    if (!bluetooth.permitted) {
      bluetooth.prompts.push(['bluetooth']);
      bluetooth.permitted = bluetooth.answersPromptWith;
    }
    life.after(30, () => {
      this.settled = true;
      this.emitState(this.currentState());
    });
  }

  currentState() {
    if (!this.settled) return 'Unknown';
    if (!bluetooth.permitted && !isAndroid()) return 'Unauthorized';
    return bluetooth.powered ? 'PoweredOn' : 'PoweredOff';
  }

  emitState(state) {
    if (bluetooth.manager === this) [...this.stateListeners].forEach(({ listener }) => listener(state));
  }

  emitDisconnect({ id }) {
    soon(() => [...this.disconnectListeners].forEach((entry) => entry.id === id && entry.listener(null, { id })));
  }

  powerChanged() {
    if (!bluetooth.powered) {
      for (const peripheral of bluetooth.peripherals) this.lose(peripheral, 102);
      for (const attempt of [...this.pending.values()]) attempt.fail(102);
    }
    if (isAndroid()) this.emitState('Resetting');
    this.emitState(this.currentState());
  }

  lose(peripheral, code) {
    const { link } = peripheral;
    if (!link) return;
    peripheral.link = null;
    for (const { listener } of [...link.monitors]) {
      listener(bleError(code), null);
      if (!isAndroid()) soon(() => listener(bleError(code), null));
    }
    this.emitDisconnect(peripheral);
  }

  state = () => life.answer('state', () => this.currentState());

  onStateChange = (listener) => subscribe(this.stateListeners, { listener });

  onDeviceDisconnected = (id, listener) => subscribe(this.disconnectListeners, { id, listener });

  scanError() {
    const recent = bluetooth.scanStarts.filter(({ at }) => bluetooth.now() - at < 30_000);
    if (this.currentState() !== 'PoweredOn') return 102;
    if (!bluetooth.permitted) return 101;
    if (isAndroid() && bluetooth.apiLevel < 31 && !bluetooth.locationOn) return 601;
    return isAndroid() && recent.length > 5 ? 600 : null;
  }

  async startDeviceScan(services, options, listener) {
    if (bluetooth.manager !== this) return;
    if (this.scan) bluetooth.misuse.push('a scan was started during another');
    bluetooth.scanStarts.push({ at: bluetooth.now(), services, options });
    const error = this.scanError();
    let round = 0;
    const advertise = () => {
      if (error) return listener(bleError(error), null);
      this.scan.stop = life.after(200, advertise);
      round += 1;
      for (const peripheral of bluetooth.peripherals.filter(({ inReach, link }) => inReach && !link)) {
        const { id, name, rssi } = peripheral;
        peripheral.knownToPhone = true;
        // Either name may be absent from one sighting and there in the next.
        listener(null, { id, rssi, name: round % 3 === 0 ? name : null, localName: round % 3 === 2 ? name : null });
      }
    };
    this.scan = { stop: life.after(50, advertise) };
  }

  async stopDeviceScan() {
    this.scan?.stop();
    this.scan = null;
  }

  async connectToDevice(id, options = {}) {
    if (isAndroid() && (await life.answer('isConnected', () => Boolean(find(id)?.link)))) {
      bluetooth.misuse.push('a connected device was connected again');
      await this.cancelDeviceConnection(id);
    }
    if (bluetooth.manager !== this) return new Promise(() => {});
    const peripheral = find(id);
    bluetooth.connects.push({ at: bluetooth.now(), id, ...options });
    if (this.scan) bluetooth.misuse.push('a connect was made during a scan');
    if (bluetooth.held().links > 0) bluetooth.misuse.push('a second link was opened');
    if (!bluetooth.powered) throw bleError(102);
    if (!isAndroid() && !peripheral.knownToPhone) throw bleError(204);

    return new Promise((resolve, reject) => {
      const timers = [];
      const attempt = {
        forget: () => {
          timers.forEach((cancel) => cancel());
          this.pending.delete(id);
        },
        fail: (code) => {
          attempt.forget();
          this.emitDisconnect(peripheral);
          reject(bleError(code));
        },
        tryNow: () => {
          timers.push(
            life.after(bluetooth.connectMs, () => {
              if (!peripheral.inReach) return;
              attempt.forget();
              peripheral.link = { monitors: [] };
              resolve({ id });
            }),
          );
        },
      };
      this.pending.set(id, attempt);
      if (options.timeout) {
        const wait = bluetooth.failsFast && !peripheral.inReach ? 0 : options.timeout;
        timers.push(life.after(wait, () => attempt.fail(isAndroid() ? 2 : 3)));
      }
      attempt.tryNow();
    });
  }

  cancelDeviceConnection = (id) =>
    life.answer('cancel', () => {
      if (this.pending.has(id)) this.pending.get(id).fail(2);
      else if (find(id).link) this.lose(find(id), 201);
      else throw bleError(205);
    });

  onLink(name, id, work) {
    return life.answer(name, () => {
      if (!find(id).link) throw bleError(205);
      return work(find(id));
    });
  }

  discoverAllServicesAndCharacteristicsForDevice = (id) =>
    this.onLink('discover', id, (peripheral) => {
      if (peripheral.discoveryHangs) return new Promise(() => {});
      peripheral.link.discovered = true;
      return { id, serviceUUIDs: peripheral.services };
    });

  readCharacteristicForDevice = (id, service, characteristic) =>
    this.onLink('read', id, async ({ firmware, subscribeMs }) => {
      // It queues behind the subscription.
      if (subscribeMs > 0) await new Promise((resolve) => life.after(subscribeMs, resolve));
      if (!firmware || !characteristic.startsWith('00002a26')) throw bleError(404);
      return { value: Buffer.from(`${firmware}\0`).toString('base64') };
    });

  writeCharacteristicWithoutResponseForDevice = (id, service, characteristic, value) =>
    this.onLink('write', id, (peripheral) => {
      if (characteristic !== peripheral.wire.writeTo) throw bleError(404);
      peripheral.receive(Buffer.from(value, 'base64').toString('hex'));
    });

  monitorCharacteristicForDevice(id, service, characteristic, listener) {
    const peripheral = find(id);
    const { link, wire, subscribeMs } = peripheral;
    const monitor = { listener, live: subscribeMs === 0 };
    if (!link?.discovered || service !== wire.service || characteristic !== wire.notifyOn) {
      soon(() => listener(bleError(link ? 303 : 205), null));
      return { remove() {} };
    }
    link.monitors.push(monitor);
    if (subscribeMs > 0) life.after(subscribeMs, () => Object.assign(monitor, { live: true }));
    return {
      remove() {
        link.monitors = link.monitors.filter((other) => other !== monitor);
        // A frame that was on its way still comes, and then the cancellation, as an error.
        soon(() =>
          listener(null, { value: Buffer.from(wire.values({ spo2: 1, pr: 239, pi: 19 })).toString('base64') }),
        );
        soon(() => listener(bleError(2), null));
      },
    };
  }
}
