import { life } from './life';
import { createPeripheral } from './peripheral';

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
      /** With the screen off, only a scan for a service finds anything. */
      screenOff: false,
      connectMs: 100,
      /** A connect with a timeout to a peripheral out of reach fails without waiting for it. */
      failsFast: false,
      /** The code of an error that every scan fails with. */
      scanFailure: null,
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
    if (!powered) this.forgetAddresses();
    this.manager?.powerChanged();
  },

  /** As a reboot or a Bluetooth toggle does on Android, which takes an address for a public one until it has seen it. */
  forgetAddresses() {
    if (this.os !== 'android') return;
    for (const peripheral of this.peripherals) if (peripheral.randomAddress) peripheral.knownToPhone = false;
  },

  appDied() {
    this.manager?.scan?.stop();
    for (const attempt of this.manager?.pending.values() ?? []) attempt.forget();
    for (const peripheral of this.peripherals) peripheral.link = null;
    this.manager = null;
  },

  isConnectPending() {
    return this.manager?.pending.size > 0;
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
