import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { hasValues } from '../../rules/readings';
import { createLatenessWatch } from '../../rules/sampling/lateness';
import { sensorOfModel } from '../../rules/sensors/catalogue';
import { createFrameFinder } from '../../rules/sensors/framing';
import { createBleConnection } from './bleConnection.native';

const DEVICE_INFORMATION = '0000180a-0000-1000-8000-00805f9b34fb';
const FIRMWARE_REVISION = '00002a26-0000-1000-8000-00805f9b34fb';
const QUERY_AGAIN_MS = 1000;
// For discovery and a sensor's start-up. iOS suspends an app about ten seconds after Bluetooth woke it.
const SET_UP_MS = 15_000;
const WOKEN_SET_UP_MS = 8000;

/**
 * One link through a ble-plx manager, from connect to close. It is never reused, so its buffer starts empty and
 * whatever the library still sends after `close` is ignored. It begins `after` the previous link is released.
 */
export function openBleLink({ manager, scans, clock, note, after, sensor }, { inBackground, ...handlers }) {
  const { id } = sensor;
  const { service, notifyOn, framing, createReader, startUp } = sensorOfModel(sensor.model);
  const connection = createBleConnection({ manager, scans, id, service, inBackground });
  const finder = createFrameFinder(framing);
  const read = createReader();
  const isLate = createLatenessWatch();
  const cleanUps = [];
  let phase = 'connect';
  let cancelQuery = null;

  const isClosed = () => phase === 'closed';

  /** The one handler for every way that a link can end. The library may report one loss several times. */
  function end(what, cause, reason = 'failed') {
    if (isClosed()) return;
    note(what, cause);
    handlers.onClose(reason);
  }

  const write = (bytes) =>
    manager
      .writeCharacteristicWithoutResponseForDevice(id, service, startUp.writeTo, fromByteArray(bytes))
      .catch((error) => end('write failed', error));

  /** Nothing says when a subscription is in place, so the query is repeated until it is answered. */
  function query() {
    cancelQuery?.();
    if (phase !== 'start-up') return;
    write(startUp.query);
    cancelQuery = clock.after(QUERY_AGAIN_MS, query);
  }

  function becomeReady() {
    phase = 'streaming';
    cancelQuery?.();
    if (startUp) write(startUp.start);
    handlers.onReady();
  }

  function notified(error, characteristic) {
    if (error) return end('notifications ended', error);
    if (isClosed() || !characteristic.value) return;
    handlers.onNotification(characteristic.value);
    for (const bytes of finder.push(toByteArray(characteristic.value))) {
      if (phase === 'start-up' && startUp.isAnswer(bytes)) becomeReady();
      const frame = phase === 'streaming' && read(bytes);
      if (frame) handlers.onFrame(hasValues(frame) && isLate(clock.steady()) ? { ...frame, late: true } : frame);
    }
  }

  async function readFirmware() {
    try {
      const { value } = await manager.readCharacteristicForDevice(id, DEVICE_INFORMATION, FIRMWARE_REVISION);
      const firmware = new TextDecoder().decode(toByteArray(value)).replaceAll('\0', '').trim();
      if (firmware && !isClosed()) handlers.onFirmware(firmware);
    } catch (error) {
      if (!isClosed()) note('firmware not read', error);
    }
  }

  async function open() {
    await after;
    if (!isClosed()) await connection.make();
    if (isClosed()) return;
    phase = 'discovery';
    handlers.onConnected(inBackground && Platform.OS === 'ios' ? WOKEN_SET_UP_MS : SET_UP_MS);

    // Not before now: the event also fires for a failed connect, and for the cancel of the link before this one.
    cleanUps.push(manager.onDeviceDisconnected(id, () => end('disconnected')).remove);
    const { serviceUUIDs } = await manager.discoverAllServicesAndCharacteristicsForDevice(id);
    if (isClosed()) return;
    const has = (uuid) => serviceUUIDs.some((found) => found.toLowerCase() === uuid);
    if (!has(service)) return end('discovery failed', 'wrong service', 'wrongService');

    cleanUps.push(manager.monitorCharacteristicForDevice(id, service, notifyOn, notified).remove);
    if (startUp) {
      phase = 'start-up';
      query();
    } else {
      becomeReady();
    }
    // Firmware is optional. The read also queues behind the subscription, so when it ends a query that came too
    // early can be repeated, even in the background where the timer may not run.
    if (has(DEVICE_INFORMATION)) await readFirmware().then(query);
  }

  open().catch((error) => end(`${phase} failed`, error));

  return {
    /** Settles once the library holds nothing of this link or of any before it. */
    async close(cause) {
      if (cause) note(`${phase} given up`, cause);
      phase = 'closed';
      cancelQuery?.();
      cleanUps.splice(0).forEach((cleanUp) => cleanUp());
      await Promise.all([after, connection.cancel()]);
    },
  };
}
