import { life } from './life';
import { WIRE, modelOfName } from './wire';

const DEVICE_INFORMATION = '0000180a-0000-1000-8000-00805f9b34fb';

/** A Bluetooth peripheral in the room. It speaks the format that its name suggests, unless given other `services`. */
export function createPeripheral({ name, id = `id:${name}`, firmware = null, services, rssi = -60 }) {
  const wire = WIRE[modelOfName(name)];
  const peripheral = {
    id,
    name,
    rssi,
    firmware,
    wire,
    services: services ?? [wire.service, ...(firmware ? [DEVICE_INFORMATION] : [])],
    inReach: true,
    randomAddress: wire === WIRE.basic,
    /** Whether a sensor does is not known, so none does unless a test says so. */
    advertisesService: false,
    /** A scan makes it so. iOS connects to no other peripheral, and Android to no other with a random address. */
    knownToPhone: true,
    connectsToFail: 0,
    discoveryHangs: false,
    descriptorIsReadable: true,
    /** How long a subscription takes to come into force. What is sent before then is lost. */
    subscribeMs: 0,
    /** Whether its command characteristic takes writes that are not acknowledged. */
    writableWithoutResponse: true,
    /** Gives whether the sensor misses a command, which is passed in hexadecimal. */
    misses: () => false,
    written: [],
    /** `{ discovered, started, monitors }` while connected. */
    link: null,

    isStreaming: () =>
      Boolean(peripheral.link?.monitors.some(({ live }) => live) && (!wire.query || peripheral.link.started)),

    transmit(bytes) {
      const value = Buffer.from(bytes).toString('base64');
      for (const monitor of peripheral.link?.monitors ?? []) if (monitor.live) monitor.listener(null, { value });
    },

    /** Sends one notification, and gives whether it went out. */
    notify(bytes) {
      if (!peripheral.isStreaming()) return false;
      peripheral.transmit(bytes);
      return true;
    },

    send: (reading) => peripheral.notify(wire.values(reading)),

    receive(hex) {
      const { link } = peripheral;
      peripheral.written.push(hex);
      if (peripheral.misses(hex)) return;
      if (hex === wire.start && link.answered) link.started = true;
      if (hex !== wire.query) return;
      life.after(20, () => {
        if (peripheral.link !== link || !link.monitors.some(({ live }) => live)) return;
        link.answered = true;
        peripheral.transmit(wire.status.slice(0, 20));
        peripheral.transmit(wire.status.slice(20));
      });
    },
  };
  return peripheral;
}
