import { createEmitter } from '../emitter';
import { NO_DETAILS, createReconnectingLink } from './reconnectingLink';
import { createScanner } from './scanner';

const LOGGED = ['radio', 'scan', 'link', 'silent', 'spotCheck'];

/**
 * The `SensorSource`, over a radio: the phone's Bluetooth or the stand-in. Its status has
 *
 * - `radio`: 'unknown', 'on', 'off', 'denied' or 'unsupported'
 * - `scan`: 'idle', 'waiting' (for the radio or the foreground), 'scanning', 'done', 'locationOff', 'tooOften' or 'failed', and `found`
 * - `link`: 'idle', 'connecting', 'connected', 'reconnecting' or 'lost', with `sensor` and `firmware`
 * - `battery`, from 0 to 1 or null, and `spotCheck`: whether the sensor is set to stop after a short measurement
 * - `silent`: nothing has come for some seconds. It stays so on a new link until something does
 *
 * `onEvent` gives `{ what, cause }` for the log, and `onNotification` the raw `{ value, link }`.
 *
 * A radio has `onState(listener)`, `onEvent(listener)`, `check({ ask })`, `startScan(onSighting, onFailure)`, which
 * returns a function that stops it, and `open(sensor, handlers)`, which returns one that closes the link. It calls no
 * handler before it has returned, and none after that function was called.
 */
export function createSensorSource({ radio, clock }) {
  const frames = createEmitter();
  const statuses = createEmitter();
  const events = createEmitter();
  const notifications = createEmitter();
  let status = {
    radio: 'unknown',
    scan: 'idle',
    found: [],
    link: 'idle',
    sensor: null,
    firmware: null,
    silent: false,
    ...NO_DETAILS,
  };
  let radioInUse = false;
  let inForeground = true;

  const note = (what, cause) => events.emit({ what, cause });

  function update(change) {
    const before = status;
    status = { ...status, ...change };
    for (const field of LOGGED) if (status[field] !== before[field]) note(field, String(status[field]));
    statuses.emit(status);
  }

  const shared = { radio, clock, getStatus: () => status, inForeground: () => inForeground, update, note };
  const link = createReconnectingLink(shared, { onFrame: frames.emit, onNotification: notifications.emit });
  const scanner = createScanner({ ...shared, link });

  radio.onEvent(events.emit);
  radio.onState((state) => {
    if (state === status.radio) return;
    update({ radio: state });
    scanner.conditionsChanged();
    link.radioChanged();
  });

  function checkRadio(ask) {
    radioInUse = true;
    return radio.check({ ask });
  }

  return {
    onFrame: frames.on,
    onStatus: statuses.on,
    onEvent: events.on,
    onNotification: notifications.on,
    getStatus: () => status,

    /** Shows the system's permission prompt, where one is due. */
    requestAccess: () => checkRadio(true),

    /** Scans for 15 seconds, once the radio is on. */
    scan: () => scanner.start(() => checkRadio(true)),

    stopScan: scanner.stop,

    /** Connects to a sensor that a scan found. Resolves to 'connected', 'wrongService', 'failed' or 'cancelled'. */
    connect(id) {
      const found = status.found.find((sensor) => sensor.id === id);
      if (!found) return Promise.resolve('failed');
      const outcome = link.pair({ id, name: found.name, model: found.model });
      scanner.stop();
      return outcome;
    },

    /** Keeps a link to a known sensor. Prompts only with `ask`. */
    async follow(sensor, { ask = false } = {}) {
      link.follow(sensor);
      await checkRadio(ask);
    },

    disconnect: link.drop,

    /** Whether a recording or a recovery test waits for the sensor. Then it is sought without end, and never let go. */
    setNeeded: link.setNeeded,

    setForeground(foreground) {
      if (foreground === inForeground) return;
      inForeground = foreground;
      if (radioInUse) note('app', foreground ? 'foreground' : 'background');
      link.foregroundChanged();
      scanner.conditionsChanged();
      // Android sends no event when a permission is granted in Settings.
      if (foreground && radioInUse) checkRadio(false);
    },
  };
}
