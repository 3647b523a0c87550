import { fromByteArray, toByteArray } from 'base64-js';
import { sensorOfModel } from '../../rules/sensors/catalogue';
import { createFrameFinder } from '../../rules/sensors/framing';

const DEVICE_NOT_FOUND = 204;
const DEVICE_INFORMATION = '0000180a-0000-1000-8000-00805f9b34fb';
const FIRMWARE_REVISION = '00002a26-0000-1000-8000-00805f9b34fb';
const QUERY_AGAIN_MS = 1000;
const MAX_CANCELS = 20;

/**
 * One link through a ble-plx manager, from connect to close. It is never reused, so its buffer starts empty and
 * whatever the library still sends after `close` is ignored. It begins `after` the previous link is released.
 */
export function openBleLink({ manager, clock, startScan, after, sensor }, handlers) {
  const { id } = sensor;
  const { service, notifyOn, framing, createReader, startUp } = sensorOfModel(sensor.model);
  const finder = createFrameFinder(framing);
  const read = createReader();
  const cleanUps = [];
  let phase = 'opening';
  let connectAsked = false;
  let connectPending = false;
  let cancelQuery = null;

  const isClosed = () => phase === 'closed';

  /** The one handler for every way that a link can end. The library may report one loss several times. */
  function fail(reason) {
    if (!isClosed()) handlers.onClose(reason === 'wrongService' ? reason : 'failed');
  }

  async function connect() {
    connectAsked = connectPending = true;
    // Without autoConnect, Android gives up on its own after half a minute.
    const options = handlers.timeoutMs ? { timeout: handlers.timeoutMs } : { autoConnect: true };
    await manager.connectToDevice(id, options).finally(() => {
      connectPending = false;
    });
  }

  /** iOS forgets a peripheral that it has not seen for a while, and knows it again once a scan has. */
  function rediscover() {
    return new Promise((resolve, reject) => {
      const stopScan = startScan((sighting) => {
        if (sighting.id !== id) return;
        stopScan();
        resolve();
      }, reject);
      cleanUps.push(stopScan);
    });
  }

  const write = (bytes) =>
    manager.writeCharacteristicWithoutResponseForDevice(id, service, startUp.writeTo, fromByteArray(bytes)).catch(fail);

  /** Nothing says when a subscription is in place, so the query is repeated until it is answered. */
  function query() {
    cancelQuery?.();
    if (phase !== 'querying') return;
    write(startUp.query);
    cancelQuery = clock.after(QUERY_AGAIN_MS, query);
  }

  function becomeReady() {
    phase = 'ready';
    cancelQuery?.();
    if (startUp) write(startUp.start);
    handlers.onReady();
  }

  function notified(error, characteristic) {
    if (error) return fail();
    for (const bytes of finder.push(toByteArray(characteristic.value ?? ''))) {
      if (phase === 'querying' && startUp.isAnswer(bytes)) becomeReady();
      const frame = phase === 'ready' && read(bytes);
      if (frame) handlers.onFrame(frame);
    }
  }

  async function readFirmware() {
    const { value } = await manager.readCharacteristicForDevice(id, DEVICE_INFORMATION, FIRMWARE_REVISION);
    const firmware = new TextDecoder().decode(toByteArray(value)).replaceAll('\0', '').trim();
    if (firmware && !isClosed()) handlers.onFirmware(firmware);
  }

  async function open() {
    await after;
    if (isClosed()) return;
    try {
      await connect();
    } catch (error) {
      if (error.errorCode !== DEVICE_NOT_FOUND || isClosed()) throw error;
      await rediscover();
      if (!isClosed()) await connect();
    }
    if (isClosed()) return;

    // Not before now: the event also fires for a failed connect, and for the cancel of the link before this one.
    cleanUps.push(manager.onDeviceDisconnected(id, fail).remove);
    const { serviceUUIDs } = await manager.discoverAllServicesAndCharacteristicsForDevice(id);
    if (isClosed()) return;
    const has = (uuid) => serviceUUIDs.some((found) => found.toLowerCase() === uuid);
    if (!has(service)) return fail('wrongService');

    cleanUps.push(manager.monitorCharacteristicForDevice(id, service, notifyOn, notified).remove);
    if (startUp) {
      phase = 'querying';
      query();
    } else {
      becomeReady();
    }
    // Firmware is optional. The read also queues behind the subscription, so when it ends a query that came too
    // early can be repeated, even in the background where the timer does not run.
    if (has(DEVICE_INFORMATION))
      await readFirmware()
        .catch(() => {})
        .then(query);
  }

  async function close() {
    phase = 'closed';
    cancelQuery?.();
    cleanUps.splice(0).forEach((cleanUp) => cleanUp());
    if (!connectAsked) return after;
    // On Android the library makes another call before it connects, so a cancel can come too early to take effect.
    // Only one that is made after the connect has ended is sure to be the last.
    for (let tries = 0, sure = false; !sure && tries < MAX_CANCELS; tries++) {
      sure = !connectPending;
      await manager.cancelDeviceConnection(id).catch(() => {});
    }
  }

  open().catch(fail);
  return { close };
}
