import { RESTING } from '../../tests/support/phone';

/** Each reading's values spell its number, so that it can be told from every other. */
const valuesOf = (number) => ({ spo2: 81 + (number % 20), pr: 30 + Math.floor(number / 20) });
export const numberOf = ({ spo2, pr }) => spo2 - 81 + (pr - 30) * 20;

const PLETH = [10, 20, 40, 60, 50, 30, 20];

/** Makes a phone's sensor send a reading a second, with jitter, in pieces, and now and then corrupt. */
export function runSensor(phone, random, counts, trueTime) {
  const { sensor, time } = phone;
  const period = random.pick([1000, 1000, 1003]);
  let due = time.awake + random.int(300, 1300);
  let number = 0;
  let held = null;

  function deliver({ bytes, reading, link }) {
    if (link !== sensor.link || !sensor.isStreaming()) return;
    if (reading) control.beforeDelivery(reading);
    for (let at = 0; at < bytes.length;) sensor.notify(bytes.slice(at, (at += random.int(1, 20))));
    if (reading) control.afterDelivery(reading);
  }

  function tick() {
    const measured = trueTime() + due - time.awake;
    due += period;
    control.stop = time.systemAfter(due + random.int(-240, 240) - time.awake, tick);
    if (control.silent || !sensor.isStreaming()) return;

    const reading = { number: ++number, measured, valid: control.hasFinger && !random.chance(0.08) };
    const pviConf = random.chance(control.confidentShare) ? 'high' : 'low';
    reading.hasPvi = control.givesPvi && reading.valid && pviConf === 'high';
    const bytes = sensor.wire.values({ ...RESTING, ...valuesOf(number), pviConf, signalOk: reading.valid });
    const corrupt = random.chance(0.04);
    if (corrupt) {
      counts.corruptFrames += 1;
      bytes[random.int(5, bytes.length - 1)] ^= 1 << random.int(0, 7);
    }
    for (let frames = corrupt ? 7 : random.int(0, 1); frames > 0; frames--) bytes.push(...sensor.wire.pleth(PLETH));
    const packet = { bytes, reading: corrupt ? null : reading, link: sensor.link };
    if (held) held.push(packet);
    else deliver(packet);
  }

  const control = {
    silent: false,
    hasFinger: true,
    givesPvi: phone.state('sensor').device.model === 'extended',
    /** The share of its PVI values that have high confidence. */
    confidentShare: 1,
    /** Both get each reading that reaches the phone whole, as `{ number, measured, valid, hasPvi }`. */
    beforeDelivery: () => {},
    afterDelivery: () => {},
    stop: time.systemAfter(due - time.awake, tick),

    hold() {
      held ??= [];
    },

    /** Hands over the oldest `count` of what is held, and gives whether any is left. */
    flush(count) {
      held.splice(0, count).forEach(deliver);
      if (held.length === 0) held = null;
      return held !== null;
    },
  };
  return control;
}
