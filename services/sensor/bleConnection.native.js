import { BleErrorCode } from 'react-native-ble-plx';

const CONNECT_TIMEOUT_MS = 10_000;
const MAX_CANCELS = 20;
// Without autoConnect, Android gives up on its own after half a minute.
const PENDING = { autoConnect: true };

/** One connection to a sensor that the phone may have forgotten. `make` is not to be awaited beyond `cancel`. */
export function createBleConnection({ manager, scans, id, service, inBackground }) {
  let asked = false;
  let pending = false;
  let cancelled = false;
  let stopScan = null;
  let disconnecting = null;

  // Timers may stand still in the background, so there the system is left to finish the connect whenever it can.
  async function connect(options = inBackground ? PENDING : { timeout: CONNECT_TIMEOUT_MS }) {
    if (cancelled) return;
    asked = pending = true;
    await manager.connectToDevice(id, options).finally(() => {
      pending = false;
    });
  }

  // On Android the library makes another call before it connects, so a cancel can come too early to take effect.
  // Only one that is made after the connect has ended is sure to be the last.
  async function disconnect() {
    for (let tries = 0, sure = !asked; !sure && tries < MAX_CANCELS; tries++) {
      sure = !pending;
      // It rejects whenever there is nothing to cancel.
      await manager.cancelDeviceConnection(id).catch(() => {});
    }
    asked = false;
  }

  const sighting = () =>
    new Promise((resolve) => {
      stopScan = scans.scanFor({ id, service, inBackground }, resolve);
    });

  /** On Android, connects and scans at once. If the scan sees the sensor first, the connect is made again. */
  async function connectWhileScanning() {
    const connected = await Promise.race([connect(PENDING).then(() => true), sighting()]).finally(() => stopScan());
    if (connected || cancelled) return;
    await (disconnecting = disconnect());
    await connect();
  }

  /** iOS says when it no longer knows a peripheral, and knows it again once a scan has seen it. */
  async function connectOrScan() {
    try {
      await connect();
    } catch (error) {
      if (error.errorCode !== BleErrorCode.DeviceNotFound || cancelled) throw error;
      await sighting();
      await connect();
    }
  }

  return {
    async make() {
      await (scans.needsScanToConnect(id) ? connectWhileScanning() : connectOrScan());
      if (!cancelled) scans.markSeen(id);
    },

    async cancel() {
      cancelled = true;
      stopScan?.();
      await disconnecting;
      await disconnect();
    },
  };
}
