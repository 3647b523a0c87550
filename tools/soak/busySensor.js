import { RESTING } from '../../tests/support/phone';

/** Each reading's values spell its number, so that it can be told from every other. */
const valuesOf = (number) => ({ spo2: 81 + (number % 20), pr: 30 + Math.floor(number / 20) });
export const numberOf = ({ spo2, pr }) => spo2 - 81 + (pr - 30) * 20;

const PLETH = [10, 20, 40, 60, 50, 30, 20];

/** Makes a phone's sensor send a reading a second, with jitter, in pieces, and now and then corrupt. */
export function runSensor(phone, random, counts) {
  const { sensor, time } = phone;
  const period = random.pick([1000, 1000, 1003]);
  let due = time.awake + random.int(300, 1300);
  let number = 0;
  let held = null;

  function deliver({ bytes, whole, link, expected }) {
    if (link !== sensor.link || !sensor.isStreaming()) return;
    if (whole !== null) control.intact.set(whole, expected);
    for (let at = 0; at < bytes.length;) sensor.notify(bytes.slice(at, (at += random.int(1, 20))));
    control.afterDelivery(whole, link);
  }

  function tick() {
    due += period;
    control.stop = time.systemAfter(due + random.int(-240, 240) - time.awake, tick);
    if (control.silent || !sensor.isStreaming()) return;

    const expected = { valid: !random.chance(0.08) };
    const bytes = sensor.wire.values({ ...RESTING, ...valuesOf(++number), signalOk: expected.valid });
    const corrupt = random.chance(0.04);
    if (corrupt) {
      counts.corruptFrames += 1;
      bytes[random.int(5, bytes.length - 1)] ^= 1 << random.int(0, 7);
    }
    for (let frames = corrupt ? 7 : random.int(0, 1); frames > 0; frames--) bytes.push(...sensor.wire.pleth(PLETH));
    const packet = { bytes, whole: corrupt ? null : number, link: sensor.link, expected };
    if (held) held.push(packet);
    else deliver(packet);
  }

  const control = {
    silent: false,
    /** The readings that reached the phone whole, by number. */
    intact: new Map(),
    afterDelivery: () => {},
    stop: time.systemAfter(due - time.awake, tick),

    hold() {
      held ??= [];
    },

    flush() {
      const packets = held ?? [];
      held = null;
      packets.forEach(deliver);
    },
  };
  return control;
}
