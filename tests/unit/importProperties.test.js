import { Refusal } from '../../rules/errors';
import { THIS_APP } from '../../rules/importing/columns';
import { PARAMETERS, inRange } from '../../rules/parameters';
import { isValidSample, toReading } from '../../rules/samples/readings';
import { trackOf } from '../../rules/samples/track';
import { KINDS } from '../../rules/sessions/sessionKinds';
import { samplesCsv } from '../../rules/sharing/samplesCsv';
import { offsetAt } from '../../rules/text/time';
import { DIALECTS, makersCsv, readCsv } from '../support/csvFiles';
import { createRandom } from '../support/random';

const times = (count, make) => Array.from({ length: count }, (_, place) => make(place));

function randomReading(random) {
  const maybe = (value) => (random.chance(0.15) ? null : value);
  const reading = toReading({
    spo2: maybe(random.int(1, 100)),
    pr: maybe(random.int(25, 240)),
    pi: maybe(random.int(2, 2000) / 100),
    rrp: maybe(random.int(4, 70)),
    pvi: maybe(random.int(0, 100)),
    rrpConf: random.pick(['high', 'low']),
    pviConf: random.pick(['high', 'low']),
    signalOk: random.chance(0.8),
  });
  // With neither SpO2 nor pulse, only a flagged sample is carried by a file.
  return { ...reading, signalOk: isValidSample(reading) };
}

function randomSession(random, place) {
  const usualGap = random.pick([1, 1, 2, 7]);
  let second = -1;
  const samples = times(random.int(30, 90), (at) => {
    second += at > 0 && random.chance(0.03) ? random.int(2, 4000) : usualGap;
    return { second, ...randomReading(random) };
  });
  const startedAt = Date.UTC(2026, random.int(0, 11), 1 + place * 5, random.pick([11, 23]), 59, random.int(0, 59));
  const utcOffset = random.pick([0, 0, -720, -210, 60, 345, 780]);
  const change = { at: Math.ceil(startedAt / 60_000) * 60_000 + 60_000, offset: utcOffset + random.pick([-60, 60]) };
  const [kind, clockChange] = [random.pick(Object.keys(KINDS)), random.chance(0.3) ? change : null];
  const type = kind === 'recovery' ? kind : 'spot';
  return { id: `session-${place}`, type, kind, startedAt, utcOffset, clockChange, samples };
}

/** Each sample with its instant, and the offset by which it is shown. */
const timed = (session, samples) =>
  samples.map(({ second, ...reading }) => {
    const at = session.startedAt + second * 1000;
    return { ...reading, at, offset: offsetAt(session, at) };
  });

const ownCsv = (sessions, options) => {
  const { header, rows } = samplesCsv(options);
  return header + sessions.map((session) => rows(session, trackOf(session.samples))).join('');
};

test.each([false, true])('our own CSV comes back as it went, with decimalComma %s', async (decimalComma) => {
  for (let seed = 0; seed < 40; seed++) {
    const random = createRandom(seed);
    const sessions = times(random.int(1, 4), (place) => randomSession(random, place));
    const withSession = sessions.length > 1;
    const read = await readCsv(ownCsv(sessions, { withSession, decimalComma }), { zoneOffsetAt: () => -300 });

    const told = (one) => [one.kind, one.startedAt, timed(one, one.samples)];
    expect(read.sessions.map(told)).toEqual(sessions.map(told));
  }
});

const SCRAPS = [
  '"',
  ',',
  ';',
  '\n',
  '\r',
  '\0',
  '-',
  ':',
  '.',
  '9',
  '0',
  '255',
  '1e999',
  '-7',
  'PM',
  '\ufeff',
  '＂',
  ' ',
];

function mangle(random, text) {
  const at = random.int(0, text.length);
  const other = random.int(0, text.length);
  return random.pick([
    () => text.slice(0, at) + random.pick(SCRAPS) + text.slice(at + random.int(0, 2)),
    () => text.slice(0, at) + random.int(0, 9) + text.slice(at + 1),
    () => text.slice(0, at) + text.slice(at + random.int(1, 60)),
    () => text.slice(0, at) + text.slice(other),
    () => text.slice(0, at) + random.pick(SCRAPS).repeat(random.int(1, 3000)) + text.slice(at),
    () => text.replaceAll(random.pick(SCRAPS), random.pick(SCRAPS)),
    () => text.slice(0, at),
  ])();
}

const isSound = (sample) =>
  sample.spo2 !== 0 && PARAMETERS.every((one) => sample[one.key] === null || inRange(one, sample[one.key]));

test('a mangled file is refused with a message, or gives sound sessions', async () => {
  const values = (row) => ({ spo2: 90 + (row % 11), pr: 50 + row, pi: 2.5, rrp: 14, pvi: row });
  const files = [
    ...Object.keys(DIALECTS).map((dialect) => makersCsv(dialect, { start: '2026-02-03T23:59:45Z', rows: 30, values })),
    ownCsv([randomSession(createRandom(1), 0)], { withSession: true }),
  ];
  const seen = { read: 0, refused: 0 };
  for (let seed = 0; seed < 1200; seed++) {
    const random = createRandom(seed);
    const text = times(random.int(1, 3), () => 0).reduce((so) => mangle(random, so), random.pick(files));
    const result = await readCsv(text, { atOnce: random.pick([300, Infinity]) }).catch((error) => {
      if (!(error instanceof Refusal) || /undefined|NaN|null/.test(error.message))
        throw new Error(`Seed ${seed}: ${error.stack}`);
    });
    seen[result ? 'read' : 'refused'] += 1;
    for (const { samples, startedAt, seconds, utcOffset } of result?.sessions ?? []) {
      const isOwn = result.source === THIS_APP;
      const isWhole = (isOwn || samples[0].second === 0) && samples.at(-1).second === seconds - 1;
      const isTimed = Number.isInteger(startedAt) && Math.abs(utcOffset) <= 14 * 60;
      const hasValidEnds = isOwn || [samples[0], samples.at(-1)].every(isValidSample);
      expect([seed, isWhole, isTimed, hasValidEnds, samples.every(isSound)]).toEqual([seed, true, true, true, true]);
    }
  }
  expect(Math.min(seen.read, seen.refused)).toBeGreaterThan(200);
});
