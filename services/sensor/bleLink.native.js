import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { createLatenessWatch } from '../../rules/recording/lateness';
import { hasValues } from '../../rules/samples/readings';
import { sensorOfModel } from '../../rules/sensors/catalogue';
import { createFrameFinder } from '../../rules/sensors/framing';
import { createBleConnection } from './bleConnection.native';
import { createStartUp } from './bleStartUp.native';

const DEVICE_INFORMATION = '0000180a-0000-1000-8000-00805f9b34fb';
const FIRMWARE_REVISION = '00002a26-0000-1000-8000-00805f9b34fb';
// For discovery and a sensor's start-up. iOS suspends an app about ten seconds after Bluetooth woke it.
const SET_UP_MS = 15_000;
const WOKEN_SET_UP_MS = 8000;

/**
 * One link through a ble-plx manager, from connect to close. It is never reused, so its buffer starts empty and
 * whatever the library still sends after `close` is ignored. It begins `after` the previous link is released.
 */
export function openBleLink({ manager, scans, clock, note, after, sensor }, { inBackground, ...handlers }) {
  const { id } = sensor;
  const model = sensorOfModel(sensor.model);
  const { service, notifyOn, framing, createReader } = model;
  const connection = createBleConnection({ manager, scans, id, service, inBackground });
  const finder = createFrameFinder(framing);
  const read = createReader();
  const isLate = createLatenessWatch();
  const cleanUps = [];
  let phase = 'connect';

  const isClosed = () => phase === 'closed';

  /** The one handler for every way that a link can end. The library may report one loss several times. */
  function end(what, cause, reason = 'failed') {
    if (isClosed()) return;
    note(what, cause);
    handlers.onClose(reason);
  }

  const startUp = createStartUp(
    { manager, clock, id, model },
    {
      onReady() {
        phase = 'streaming';
        handlers.onReady();
      },
      onWriteFailed: (error) => end('write failed', error),
      onTimeout: () => end(`${phase} given up`, 'timed out'),
    },
  );

  function notified(error, characteristic) {
    if (error) return end('notifications ended', error);
    if (isClosed() || !characteristic.value) return;
    handlers.onNotification(characteristic.value);
    for (const bytes of finder.push(toByteArray(characteristic.value))) {
      if (phase === 'start-up') startUp.hear(bytes);
      const frame = phase === 'streaming' && read(bytes);
      if (!frame) continue;
      startUp.stop();
      handlers.onFrame(hasValues(frame) && isLate(clock.steady()) ? { ...frame, late: true } : frame);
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
    phase = 'start-up';
    if (has(DEVICE_INFORMATION)) readFirmware();
    await startUp.run();
  }

  open().catch((error) => end(`${phase} failed`, error));

  return {
    /** Settles once the library holds nothing of this link or of any before it. */
    async close(cause) {
      if (cause) note(`${phase} given up`, cause);
      phase = 'closed';
      startUp.stop();
      cleanUps.splice(0).forEach((cleanUp) => cleanUp());
      await Promise.all([after, connection.cancel()]);
    },
  };
}
