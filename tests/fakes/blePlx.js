// react-native-ble-plx 3.5, with the habits that its source shows on each platform.
import { bluetooth } from './blePlxRoom';
import { life } from './life';

export { PermissionsAndroid, bluetooth } from './blePlxRoom';

export const BleErrorCode = {
  BluetoothPoweredOff: 102,
  DeviceNotFound: 204,
  ScanStartFailed: 600,
  LocationServicesDisabled: 601,
};
export const ScanMode = { LowLatency: 2 };

// Android's own limits: on a connect without `autoConnect`, and (in RxAndroidBle) on discovery.
const DIRECT_CONNECT_MS = 30_000;
const DISCOVERY_MS = 20_000;
// How long Android goes on calling a device connected after our cancel, and how long it takes to refuse a call.
const LINGER_MS = 30;
const REFUSAL_MS = 10;
// Two connection intervals of a sensor that saves its battery.
const ROUND_TRIP_MS = 250;

/** As the library's do, its texts name the device. */
function bleError(errorCode, { id, name } = {}, codes = {}) {
  const reason = `Device ${id} (${name}) failed`;
  const unset = { attErrorCode: null, iosErrorCode: null, androidErrorCode: null };
  return Object.assign(new Error(reason), { name: 'BleError', errorCode, reason, ...unset, ...codes });
}

const rejectAfter = (ms, error) => new Promise((_, reject) => life.after(ms, () => reject(error)));

const soon = (run) => {
  const launch = life.launches;
  life.after(0, () => life.alive && launch === life.launches && run());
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
  cancelledAt = new Map();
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
      this.scan?.stop();
      if (isAndroid()) this.scan?.listener(bleError(102), null);
    }
    if (isAndroid()) this.emitState('Resetting');
    this.emitState(this.currentState());
  }

  lose(peripheral, code) {
    const { link } = peripheral;
    if (!link) return;
    peripheral.link = null;
    for (const { listener } of [...link.monitors]) {
      listener(bleError(code, peripheral), null);
      if (!isAndroid()) soon(() => listener(bleError(code, peripheral), null));
    }
    this.emitDisconnect(peripheral);
  }

  state = () => life.answer('state', () => this.currentState());

  onStateChange = (listener) => subscribe(this.stateListeners, { listener });

  onDeviceDisconnected = (id, listener) => subscribe(this.disconnectListeners, { id, listener });

  scanError() {
    const recent = bluetooth.scanStarts.filter(({ at, error }) => !error && bluetooth.now() - at < 30_000);
    if (this.currentState() !== 'PoweredOn') return 102;
    if (!bluetooth.permitted) return 101;
    if (isAndroid() && bluetooth.apiLevel < 31 && !bluetooth.locationOn) return 601;
    return isAndroid() && recent.length >= 5 ? 600 : bluetooth.scanFailure;
  }

  async startDeviceScan(services, options, listener) {
    if (bluetooth.manager !== this) return;
    if (this.scan) bluetooth.misuse.push('a scan was started during another');
    const error = this.scanError();
    bluetooth.scanStarts.push({ at: bluetooth.now(), services, options, error });
    const isSeen = ({ inReach, link, advertisesService, wire }) =>
      inReach && !link && (services ? advertisesService && services.includes(wire.service) : !bluetooth.screenOff);
    // Android 10 and 11 show an app in the background nothing without a location permission of its own.
    const isBlind = () => isAndroid() && [29, 30].includes(bluetooth.apiLevel) && bluetooth.screenOff;
    let round = 0;
    const advertise = () => {
      if (error) return listener(bleError(error), null);
      this.scan.stop = life.after(200, advertise);
      round += 1;
      if (isBlind()) return;
      for (const peripheral of bluetooth.peripherals.filter(isSeen)) {
        const { id, name, rssi } = peripheral;
        peripheral.knownToPhone = true;
        // Either name may be absent from one sighting and there in the next.
        const names = { name: round % 3 === 0 ? name : null, localName: round % 3 === 2 ? name : null };
        listener(null, { id, rssi: rssi ?? (isAndroid() ? null : 127), ...names });
      }
    };
    this.scan = { listener, stop: life.after(50, advertise) };
  }

  async stopDeviceScan() {
    this.scan?.stop();
    this.scan = null;
  }

  async connectToDevice(id, options = {}) {
    if (isAndroid()) {
      if (await life.answer('isConnected', () => Boolean(find(id)?.link))) {
        bluetooth.misuse.push('a connected device was connected again');
        await this.cancelDeviceConnection(id);
      } else if (bluetooth.now() - this.cancelledAt.get(id) < LINGER_MS) {
        // The library takes it for connected, cancels it first, and that fails.
        await rejectAfter(REFUSAL_MS, bleError(205, find(id)));
      }
    }
    if (bluetooth.manager !== this) return new Promise(() => {});
    const peripheral = find(id);
    bluetooth.connects.push({ at: bluetooth.now(), id, ...options });
    // One that is left to the system waits, and does not compete for the radio.
    if (this.scan && !(isAndroid() && options.autoConnect)) bluetooth.misuse.push('a connect was made during a scan');
    if (bluetooth.held().links > 0) bluetooth.misuse.push('a second link was opened');
    if (!bluetooth.powered) throw bleError(102);
    if (!isAndroid() && !peripheral.knownToPhone) throw bleError(204, peripheral);
    return new Promise((resolve, reject) => this.beginConnect(peripheral, options, resolve, reject));
  }

  beginConnect(peripheral, { timeout, autoConnect }, resolve, reject) {
    const { id } = peripheral;
    // Android never says that it does not know a device. A connect aimed wrongly stays so, whatever is seen later.
    const aimedRight = peripheral.knownToPhone;
    const timers = [];
    const attempt = {
      forget: () => {
        timers.forEach((cancel) => cancel());
        this.pending.delete(id);
      },
      fail: (code, codes) => {
        attempt.forget();
        if (isAndroid() || code !== 2) this.emitDisconnect(peripheral);
        reject(bleError(code, peripheral, codes));
      },
      tryNow: () => timers.push(life.after(bluetooth.connectMs, answer)),
    };
    const refuse = () =>
      isAndroid() ? attempt.fail(201, { androidErrorCode: 133 }) : attempt.fail(200, { iosErrorCode: 10 });

    function answer() {
      if (!peripheral.inReach || !aimedRight) return;
      if (peripheral.connectsToFail > 0) {
        peripheral.connectsToFail -= 1;
        return refuse();
      }
      attempt.forget();
      peripheral.link = { monitors: [] };
      resolve({ id });
    }

    this.pending.set(id, attempt);
    if (timeout) {
      const wait = bluetooth.failsFast && !peripheral.inReach ? 0 : timeout;
      timers.push(life.after(wait, () => attempt.fail(isAndroid() ? 2 : 3)));
    }
    if (isAndroid() && !autoConnect) timers.push(life.after(DIRECT_CONNECT_MS, refuse));
    attempt.tryNow();
  }

  cancelDeviceConnection = (id) =>
    life.answer('cancel', () => {
      if (this.pending.has(id)) return this.pending.get(id).fail(2);
      if (!find(id).link) throw bleError(205, find(id));
      this.cancelledAt.set(id, bluetooth.now());
      this.lose(find(id), 201);
    });

  onLink(name, id, work) {
    return life.answer(name, () => {
      if (!find(id).link) throw bleError(205, find(id));
      return work(find(id));
    });
  }

  discoverAllServicesAndCharacteristicsForDevice = (id) =>
    this.onLink('discover', id, (peripheral) => {
      if (peripheral.discoveryHangs)
        return isAndroid() ? rejectAfter(DISCOVERY_MS, bleError(3, peripheral)) : new Promise(() => {});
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

  readDescriptorForDevice = (id, service, characteristic, descriptor) =>
    this.onLink('read', id, async (peripheral) => {
      const { link, wire, descriptorIsReadable } = peripheral;
      if (!descriptorIsReadable || characteristic !== wire.notifyOn || !descriptor.startsWith('00002902'))
        throw bleError(503);
      await new Promise((resolve) => life.after(ROUND_TRIP_MS, resolve));
      if (peripheral.link !== link) throw bleError(201, peripheral);
      return { value: 'AQA=' };
    });

  characteristicsForDevice = (id) =>
    this.onLink('characteristics', id, ({ wire, writableWithoutResponse }) => [
      { uuid: wire.notifyOn, isWritableWithoutResponse: false },
      { uuid: wire.writeTo, isWritableWithoutResponse: writableWithoutResponse },
    ]);

  write(id, characteristic, value, withResponse) {
    return this.onLink('write', id, (peripheral) => {
      const { wire, writableWithoutResponse } = peripheral;
      if (characteristic !== wire.writeTo) throw bleError(404);
      if (withResponse && writableWithoutResponse) throw bleError(401, peripheral, { attErrorCode: 3 });
      // iOS drops, without a word, a write of a kind that the characteristic does not list. Android sends it.
      if (withResponse || writableWithoutResponse || isAndroid())
        peripheral.receive(Buffer.from(value, 'base64').toString('hex'));
    });
  }

  writeCharacteristicWithoutResponseForDevice = (id, service, characteristic, value) =>
    this.write(id, characteristic, value, false);

  writeCharacteristicWithResponseForDevice = (id, service, characteristic, value) =>
    this.write(id, characteristic, value, true);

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
