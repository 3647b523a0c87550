import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { createEmitter } from '../emitter';
import { openBleLink } from './bleLink.native';
import { createBleScans } from './bleScans.native';

// Anything else ('Unknown', 'Resetting') is a state on its way to one of these.
const SETTLED_STATES = { PoweredOn: 'on', PoweredOff: 'off', Unauthorized: 'denied', Unsupported: 'unsupported' };

/** iOS asks by itself when the manager is made, and reports a refusal as a state. Android does neither. */
async function isPermitted(ask) {
  if (Platform.OS !== 'android') return true;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const needed = Platform.Version >= 31 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  const held = await Promise.all(needed.map((permission) => PermissionsAndroid.check(permission)));
  if (held.every(Boolean)) return true;
  if (!ask) return false;
  const answers = await PermissionsAndroid.requestMultiple(needed);
  return needed.every((permission) => answers[permission] === PermissionsAndroid.RESULTS.GRANTED);
}

/** The phone's Bluetooth, as the radio of a `SensorSource`. */
export function createBleRadio({ clock }) {
  const states = createEmitter();
  const events = createEmitter();
  const note = (what, cause) => events.emit({ what, cause });
  let manager = null;
  let scans = null;
  let permitted = false;
  let reports = 0;
  let lastLinkReleased = Promise.resolve();

  function report(state) {
    reports += 1;
    states.emit(permitted ? (SETTLED_STATES[state] ?? 'unknown') : 'denied');
  }

  /** The manager is made only when it is first needed, because that brings up the permission prompt on iOS. */
  function makeManager() {
    manager = new BleManager();
    scans = createBleScans({ manager, clock, note, released: () => lastLinkReleased });
    manager.onStateChange((state) => {
      scans.forget();
      report(state);
    });
  }

  return {
    onState: states.on,
    onEvent: events.on,
    startScan: (onSighting, onFailure) => scans.start(onSighting, onFailure),

    async check({ ask }) {
      try {
        permitted = await isPermitted(ask);
        if (permitted && !manager) makeManager();
        const before = reports;
        const state = await manager?.state();
        // An event that came meanwhile is newer than this answer.
        if (reports === before) report(state);
      } catch (error) {
        // It is read again with the next scan, connect or return to the foreground.
        note('radio state not read', error);
      }
    },

    open(sensor, handlers) {
      const link = openBleLink({ manager, scans, clock, note, after: lastLinkReleased, sensor }, handlers);
      return (cause) => {
        lastLinkReleased = link.close(cause);
      };
    },
  };
}
