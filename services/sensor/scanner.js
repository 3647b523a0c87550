import { recognise } from '../../rules/sensors/catalogue';

const SCAN_MS = 15_000;
// Sightings come many times a second; a list that changed with each would be hard to read and to tap.
const RSSI_STEP = 5;

/** The scan half of a `SensorSource`. */
export function createScanner({ radio, clock, getStatus, update, onStart, onEnd }) {
  let release = null;
  let checking = null;

  function end(scan) {
    const wasRunning = release !== null;
    release?.();
    release = null;
    update({ scan });
    if (wasRunning) onEnd();
  }

  function sighted({ id, names, rssi }) {
    const { found } = getStatus();
    const known = found.find((sensor) => sensor.id === id);
    if (!known) {
      const sensor = recognise(names);
      if (sensor) update({ found: [...found, { ...sensor, id, rssi }] });
    } else if (rssi !== null && Math.abs(rssi - known.rssi) >= RSSI_STEP) {
      update({ found: found.map((sensor) => (sensor === known ? { ...known, rssi } : sensor)) });
    }
  }

  function beginIfPossible() {
    const { scan, radio: state } = getStatus();
    if (scan !== 'waiting' || state !== 'on' || checking) return;
    update({ scan: 'scanning', found: [] });
    onStart();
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
      update({ scan: 'waiting', found: [] });
      checking ??= checkRadio().finally(() => {
        checking = null;
        beginIfPossible();
      });
      await checking;
    },

    stop: () => end('idle'),

    /** The timer that ends a scan does not run in the background. */
    interrupt() {
      if (release) end('done');
    },

    radioChanged() {
      if (release) end('waiting');
      beginIfPossible();
    },
  };
}
