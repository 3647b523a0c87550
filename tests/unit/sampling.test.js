import * as fc from 'fast-check';
import { createSampler } from '../../rules/recording/sampler';
import { forAll } from './properties';

/** Plays `{ at }` for a reading and `{ link }` for a new link. Gives the samples, with `n` for their place among those. */
function play(events) {
  const samples = [];
  const onSettled = ({ n }, second) => samples.push({ n, second });
  const sampler = createSampler({ onSettled, breakMs: () => 300_000 });
  events.forEach(({ at, link }, n) => (link ? sampler.changeLink(link) : sampler.add({ n }, at)));
  for (const { reading, second } of sampler.rest()) onSettled(reading, second);
  return samples;
}

const secondsOf = (arrivals) => play(arrivals.map((at) => (at.link ? at : { at }))).map(({ second }) => second);

/** A backlog holds `count` readings back, and hands them over in `parts`. Later ones wait behind it. */
function measure({ phase, period, jitter, backlogs, tail = 20 }) {
  const readings = [];
  const add = (heldUntil = 0) => {
    const n = readings.length;
    const measured = phase + n * period;
    const at = Math.max(measured + jitter[n % jitter.length], heldUntil, readings.at(-1)?.at ?? 0);
    readings.push({ measured, at });
  };
  const catchUp = () => {
    while (readings.at(-1).at > readings.at(-1).measured + 250) add();
  };
  for (const { after, count, parts, apartMs, lateMs } of backlogs) {
    for (let n = 0; n < after; n++) add();
    const end = phase + (readings.length + count - 1) * period + lateMs;
    for (let n = 0; n < count; n++) add(end + Math.floor((n * Math.min(parts, count)) / count) * apartMs);
    catchUp();
  }
  for (let n = 0; n < tail; n++) add();
  return readings;
}

const farthest = (samples, distance) => samples.reduce((most, sample) => Math.max(most, distance(sample)), 0);
const worstError = (samples, readings) =>
  farthest(samples, ({ n, second }) => Math.abs(second * 1000 - readings[n].measured));

const int = (min, max) => fc.integer({ min, max });
const anyJitter = fc.oneof(
  fc.constant([0]),
  fc.array(fc.oneof(int(-250, 250), fc.constantFrom(-250, 250)), { minLength: 2, maxLength: 60, size: 'max' }),
);
const anyBacklog = (soonest) =>
  fc.record({
    after: int(soonest, 60),
    count: fc.oneof(int(2, 14), int(15, 280)),
    parts: fc.oneof(int(1, 4), int(5, 14)),
    apartMs: fc.oneof(int(0, 400), int(400, 2500), int(2500, 14_000)),
    lateMs: int(0, 999),
  });
const anyStream = (period, soonest = 0) =>
  fc.record({
    phase: int(250, 999),
    period,
    jitter: anyJitter,
    backlogs: fc.array(anyBacklog(soonest), { maxLength: 4 }),
  });

test('a once-a-second or slow sensor loses nothing to jitter and backlogs, and each sample keeps its time', () => {
  forAll(
    [anyStream(fc.constantFrom(1000, 1000, 1001, 1020))],
    (stream) => {
      const readings = measure({ ...stream, tail: 120 });
      const samples = play(readings);
      expect(samples.length).toBe(readings.length);
      expect(worstError(samples, readings)).toBeLessThanOrEqual(1500);
    },
    150,
  );
});

test('a backlog that begins before the one before it has caught up costs no reading', () => {
  forAll(
    [int(250, 999), int(3, 12), int(500, 1500), int(10, 120), anyJitter],
    (phase, first, behind, second, jitter) => {
      const readings = measure({ phase, period: 1000, jitter, backlogs: [], tail: 240 });
      let n = 5;
      for (let at = readings[n].measured + first * 1000; at >= readings[n].measured + behind; at += 700)
        readings[n++].at = at;
      for (const held of readings.slice(n, n + second)) held.at = readings[n + second].at;
      const samples = play(readings);
      expect(samples.length).toBe(readings.length);
      expect(worstError(samples, readings)).toBeLessThanOrEqual(1500);
    },
  );
});

test('a fast sensor loses only its surplus', () => {
  forAll(
    [anyStream(fc.constantFrom(995, 970, 900, 750, 500, 250), 30)],
    (stream) => {
      const jitter = stream.jitter.map((ms) => (ms * stream.period) / 1000);
      const backlogs = stream.backlogs.map((one) => ({
        ...one,
        apartMs: ((one.apartMs % 2500) * stream.period) / 1000,
      }));
      const readings = measure({ ...stream, jitter, backlogs, tail: 120 });
      const samples = play(readings);
      expect(samples.length).toBeGreaterThanOrEqual(Math.floor((readings.at(-1).measured - stream.phase) / 1000) - 1);
      expect(worstError(samples, readings)).toBeLessThanOrEqual(1500);
    },
    150,
  );
});

test('readings that never came leave their seconds empty, at any rate', () => {
  const holes = fc.array(fc.record({ after: int(30, 80), count: fc.oneof(int(1, 3), int(4, 200)) }), { maxLength: 5 });
  forAll(
    [anyStream(fc.constantFrom(1000, 1020, 970, 500)), holes],
    (stream, missing) => {
      const jitter = stream.jitter.map((ms) => (ms * stream.period) / 1000);
      const all = measure({ ...stream, jitter, backlogs: [], tail: 1500 });
      const readings = missing.flatMap(({ after, count }) => all.splice(0, after + count).slice(0, after));
      readings.push(...all.slice(0, 100));
      const samples = play(readings);
      expect(worstError(samples, readings)).toBeLessThanOrEqual(1500);
      if (stream.period >= 1000) expect(samples.length).toBe(readings.length);
    },
    150,
  );
});

test('whatever comes, the samples are in order, a second each, and never over a second after its arrival', () => {
  const step = fc.record({
    pause: fc.oneof(fc.nat(20), fc.nat(1500), fc.nat(9000)),
    isLink: fc.nat(15).map((n) => n === 0),
  });
  forAll(
    [fc.array(step, { maxLength: 120, size: 'max' })],
    (steps) => {
      let now = 1;
      const events = steps.map(({ pause, isLink }) => ({ [isLink ? 'link' : 'at']: (now += pause) }));
      const isSound = ({ second, n }, at, all) =>
        second > (all[at - 1]?.second ?? -1) && n > (all[at - 1]?.n ?? -1) && second * 1000 <= events[n].at + 1000;
      expect(play(events).every(isSound)).toBe(true);
    },
    150,
  );
});

test.each([
  ['all at once', 1, 0],
  ['in parts', 180, 350],
  ['a reading at a time', 1800, 310],
  ['little faster than they were measured', 1800, 700],
])('half an hour of backlog, %s, keeps every reading at its time', (_, parts, apartMs) => {
  const backlogs = [{ after: 5, count: 1800, parts, apartMs, lateMs: 100 }];
  const readings = measure({ phase: 300, period: 1000, jitter: [0], backlogs });
  const samples = play(readings);
  expect([samples.length, worstError(samples, readings)]).toEqual([readings.length, 300]);
});

test('a backlog that shows itself only at its end is found', () => {
  const backlogs = [{ after: 5, count: 250, parts: 250, apartMs: 2000, lateMs: 0 }];
  const readings = measure({ phase: 300, period: 1000, jitter: [0], backlogs });
  const samples = play(readings);
  expect([samples.length, worstError(samples, readings)]).toEqual([readings.length, 300]);
});

test('a missed reading leaves a hole', () => expect(secondsOf([300, 1300, 3300, 4300])).toEqual([0, 1, 3, 4]));

test('jitter across a second’s edge leaves none', () =>
  expect(secondsOf([950, 2100, 2900, 4200])).toEqual([0, 1, 2, 3]));

test('a backlog that is cut short begins where the stream stopped', () => {
  expect(secondsOf([300, 1300, 14_300, 14_300, 14_300])).toEqual([0, 1, 2, 3, 4]);
});

test('a backlog that lost readings ends where the stream goes on', () => {
  expect(secondsOf([300, 1300, 14_300, 14_300, 14_300, 15_300])).toEqual([0, 1, 12, 13, 14, 15]);
});

test('readings that come on time after a backlog that lost one keep their own seconds', () => {
  const arrivals = [836, 1836, 4920, 4920, 5847, 6800, 7959];
  expect(secondsOf(arrivals).slice(-3)).toEqual([5, 6, 7]);
});

test('a burst on a new link does not fill the time without one', () => {
  expect(secondsOf([300, 1300, { link: 20_000 }, 22_300, 22_301, 22_302])).toEqual([0, 1, 20, 21, 22]);
});

test('a backlog of many minutes that is cut short begins there too, unless it leaves a break', () => {
  const arrivals = (count) => [300, 1300, ...Array(count).fill(400_300)];
  expect(secondsOf(arrivals(200)).at(-1)).toBe(201);
  expect(secondsOf(arrivals(50))[2]).toBe(351);
});

test('a sensor that loses many readings is not taken for a slow one', () => {
  forAll([fc.array(int(1, 4), { minLength: 100, maxLength: 100 })], (steps) => {
    let second = 0;
    const seconds = [1, 1, ...steps, ...Array(50).fill(1)].map((step) => (second += step));
    expect(secondsOf(seconds.map((one) => one * 1000 + 300))).toEqual(seconds);
  });
});

test('a whole backlog from a slightly slow sensor is not taken as cut short when nothing follows it', () => {
  const backlogs = [{ after: 20, count: 250, parts: 1, apartMs: 0, lateMs: 100 }];
  const readings = measure({ phase: 300, period: 1020, jitter: [0], backlogs, tail: 0 });
  expect(worstError(play(readings), readings)).toBeLessThanOrEqual(1500);
});

test('three late readings that pass for being on time, and then a backlog, cost no early reading after it', () => {
  const onTime = (count, from) => Array.from({ length: count }, (_, n) => (from + n) * 1000 + 340);
  const held = [12_470, 13_170, 13_870, ...Array(15).fill(28_860), 29_540];
  const arrivals = [...onTime(10, 0), 10_120, ...held, ...onTime(4, 30), 34_120, ...onTime(5, 35)];
  expect(secondsOf(arrivals)).toHaveLength(arrivals.length);
});

test('jitter around a missed reading does not make a sensor seem fast, so a later backlog loses none', () => {
  const before = [1664, 2232, 4628, 5206, 6654, 7297, 8568, 9422, 10_526, 11_602, 12_533, 13_247, 14_334, 15_378];
  const after = [22_698, 23_609, 24_547, 25_427, 26_331, 27_279, 29_166, 29_866, 30_566, 31_667, 32_529, 33_237];
  const steady = Array.from({ length: 10 }, (_, n) => 34_449 + n * 1000);
  const arrivals = [...before, 16_441, 17_396, ...Array(4).fill(21_805), ...after, ...steady];
  expect(secondsOf(arrivals)).toHaveLength(arrivals.length);
});
