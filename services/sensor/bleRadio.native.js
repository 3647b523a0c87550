import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, ScanMode } from 'react-native-ble-plx';
import { createEmitter } from '../emitter';
import { openBleLink } from './bleLink';

// Anything else ('Unknown', 'Resetting') is a state on its way to one of these.
const SETTLED_STATES = { PoweredOn: 'on', PoweredOff: 'off', Unauthorized: 'denied', Unsupported: 'unsupported' };

const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency, allowDuplicates: true };

const SCAN_FAILURES = {
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
  [BleErrorCode.ScanStartFailed]: 'tooOften',
};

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
  let manager = null;
  let permitted = false;
  let reports = 0;
  let lastLinkReleased = Promise.resolve();

  function report(state) {
    reports += 1;
    states.emit(permitted ? (SETTLED_STATES[state] ?? 'unknown') : 'denied');
  }

  function startScan(onSighting, onFailure) {
    let running = true;
    const fail = (error) => running && onFailure(SCAN_FAILURES[error.errorCode] ?? 'failed');
    function listener(error, device) {
      if (error) fail(error);
      else if (running) onSighting({ id: device.id, names: [device.localName, device.name], rssi: device.rssi });
    }
    // Neither sensor reliably advertises its service, so there is no filter.
    lastLinkReleased.then(() => running && manager.startDeviceScan(null, SCAN_OPTIONS, listener)).catch(fail);
    return () => {
      if (running) manager.stopDeviceScan().catch(() => {});
      running = false;
    };
  }

  return {
    onState: states.on,
    startScan,

    async check({ ask }) {
      try {
        permitted = await isPermitted(ask);
        if (permitted && !manager) {
          // Made on first need, because making it raises the iOS prompt.
          manager = new BleManager();
          manager.onStateChange(report);
        }
        const before = reports;
        const state = await manager?.state();
        // An event that came meanwhile is newer than this answer.
        if (reports === before) report(state);
      } catch {
        // The state is read again with the next scan, connect or return to the foreground.
      }
    },

    open(sensor, handlers) {
      const link = openBleLink({ manager, clock, startScan, after: lastLinkReleased, sensor }, handlers);
      return () => {
        lastLinkReleased = link.close();
      };
    },
  };
}
