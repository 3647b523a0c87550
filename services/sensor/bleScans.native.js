import { Platform } from 'react-native';
import { BleErrorCode, ScanMode } from 'react-native-ble-plx';

const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency, allowDuplicates: true };

// Android refuses a sixth start within 30 seconds. The app's own searches stop at three, which leaves two for the user.
const RATE_WINDOW_MS = 30_000;
const STARTS_ALLOWED = 5;
const STARTS_FOR_OWN_SCANS = 3;

const UNFILTERED_SCAN_MS = 10_000;
const FILTERED_SCAN_MS = 20_000;

/** The scans of a ble-plx manager, one at a time. Each begins once `released()` says that no link is closing. */
export function createBleScans({ manager, clock, note, released }) {
  const isAndroid = Platform.OS === 'android';
  const seen = new Set();
  let starts = [];
  let lastWasUnfiltered = false;

  function recentStarts() {
    starts = starts.filter((at) => isAndroid && clock.steady() - at <= RATE_WINDOW_MS);
    return starts;
  }

  /** Without `services` it finds both sensors, neither of which reliably advertises its own. */
  function start(onSighting, onFailure, services = null) {
    let running = true;
    let overLimit = false;

    function fail(error) {
      if (!running) return;
      note('scan failed', error);
      // The radio's new state follows, and that ends the scan.
      if (error.errorCode === BleErrorCode.BluetoothPoweredOff) return;
      if (error.errorCode === BleErrorCode.LocationServicesDisabled) onFailure('locationOff');
      else onFailure(overLimit && error.errorCode === BleErrorCode.ScanStartFailed ? 'tooOften' : 'failed');
    }

    function listener(error, device) {
      if (error) return fail(error);
      if (!running) return;
      const { id, localName, name, rssi } = device;
      seen.add(id);
      // iOS gives 127 for unknown.
      onSighting({ id, names: [localName, name], rssi: rssi < 0 ? rssi : null });
    }

    function begin() {
      overLimit = recentStarts().length >= STARTS_ALLOWED;
      if (!overLimit) starts.push(clock.steady());
      return manager.startDeviceScan(services, SCAN_OPTIONS, listener);
    }

    released()
      .then(() => running && begin())
      .catch(fail);
    return () => {
      if (running) manager.stopDeviceScan().catch((error) => note('stopping a scan failed', error));
      running = false;
    };
  }

  /**
   * Scans until one sensor is seen, or the returned function is called. With the screen off only a scan for the
   * sensor's service finds anything, and only if the sensor advertises it, so in the background both take turns.
   */
  function scanFor({ id, service, inBackground }, onSeen) {
    let stopScan = null;
    let cancelTimer = null;

    function stop() {
      stopScan?.();
      cancelTimer?.();
    }

    function sighted(sighting) {
      if (sighting.id !== id) return;
      stop();
      note('sensor seen');
      onSeen();
    }

    function scanNext() {
      stop();
      const blocking = recentStarts().at(-STARTS_FOR_OWN_SCANS);
      if (blocking !== undefined) {
        cancelTimer = clock.after(blocking + RATE_WINDOW_MS + 1 - clock.steady(), scanNext);
        return;
      }
      const filtered = inBackground && lastWasUnfiltered;
      lastWasUnfiltered = !filtered;
      stopScan = start(sighted, () => stopScan(), filtered ? [service] : null);
      if (inBackground) cancelTimer = clock.after(filtered ? FILTERED_SCAN_MS : UNFILTERED_SCAN_MS, scanNext);
    }

    scanNext();
    return stop;
  }

  return {
    start,
    scanFor,
    markSeen: (id) => seen.add(id),

    /**
     * Until a scan has seen a sensor, Android treats its random address as a public one. A connect may then never
     * finish, with no error.
     */
    needsScanToConnect: (id) => isAndroid && !seen.has(id),

    /**
     * For when Bluetooth was turned off or on. Someone did that with the screen on, so the next scan needs no filter.
     */
    forget() {
      seen.clear();
      lastWasUnfiltered = false;
    },
  };
}
