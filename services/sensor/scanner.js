import { recognise } from '../../rules/sensors/catalogue';

const SCAN_MS = 15_000;
// Sightings come many times a second; a list that changed with each would be hard to read and to tap.
const RSSI_STEP = 5;

/** The scan half of a `SensorSource`. A scan and a connection attempt cannot share the radio, so `link` pauses. */
export function createScanner({ radio, clock, getStatus, inForeground, update, link }) {
  let release = null;
  let checking = null;
  let hadToWait = false;

  function end(scan) {
    const wasRunning = release !== null;
    release?.();
    release = null;
    update({ scan });
    if (wasRunning) link.resume();
  }

  function sighted({ id, names, rssi }) {
    const { found } = getStatus();
    const known = found.find((sensor) => sensor.id === id);
    if (!known) {
      const sensor = recognise(names);
      if (!sensor) return;
      update({ found: [...found, { ...sensor, id, rssi }] });
      // Whoever has just turned Bluetooth on is most likely waiting for the sensor that they already have.
      if (hadToWait && link.seeks(id)) end('done');
    } else if (rssi !== null && Math.abs(rssi - known.rssi) >= RSSI_STEP) {
      update({ found: found.map((sensor) => (sensor === known ? { ...known, rssi } : sensor)) });
    }
  }

  // In the background a scan waits, as the timer that ends it may not run there.
  function beginIfPossible() {
    const { scan, radio: state } = getStatus();
    if (scan !== 'waiting' || state !== 'on' || checking || !inForeground()) return;
    update({ scan: 'scanning', found: [] });
    link.pause();
    const stopScan = radio.startScan(sighted, end);
    const cancelTimer = clock.after(SCAN_MS, () => end('done'));
    release = () => {
      cancelTimer();
      stopScan();
    };
  }

  return {
    async start(checkRadio) {
      if (release) return;
      hadToWait = false;
      update({ scan: 'waiting', found: [] });
      checking ??= checkRadio().finally(() => {
        checking = null;
        beginIfPossible();
      });
      await checking;
    },

    stop: () => end('idle'),

    /** The radio's state has changed, or the app has gone to the background or come back. */
    conditionsChanged() {
      hadToWait = true;
      if (release) end('waiting');
      beginIfPossible();
    },
  };
}
