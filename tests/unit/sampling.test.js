import * as fc from 'fast-check';
import { createSampler } from '../../rules/sampling';
import { forAll } from './properties';

/** Each arrival is a time, or `{ link }` for a new link. Checks that the writes leave what was settled. */
function sample(arrivals) {
  const settled = [];
  const written = new Map();
  const sampler = createSampler((one) => settled.push(one));
  arrivals.forEach((at, n) => {
    if (at.link) return sampler.startLink(at.link);
    const from = sampler.place({ n }, at);
    for (const one of [...settled, ...sampler.movable()]) if (one.second >= from) written.set(one.second, one);
  });
  sampler.settleAll();
  expect([...written.values()].sort((a, b) => a.second - b.second)).toEqual(settled);
  return settled;
}

const secondsOf = (arrivals) => sample(arrivals).map(({ second }) => second);
const phase = fc.integer({ min: 250, max: 1249 });
const jitters = fc.array(fc.oneof(fc.integer({ min: -250, max: 250 }), fc.constantFrom(-250, 250)), {
  minLength: 5,
  maxLength: 200,
  size: 'max',
});

test('250 ms of jitter either way loses no reading, at any phase and with a slow sensor clock', () => {
  forAll([phase, jitters, fc.constantFrom(1000, 1001, 1010)], (start, jitter, period) => {
    const arrivals = jitter.map((by, n) => start + n * period + by);
    const samples = sample(arrivals);
    expect(samples.map(({ n }) => n)).toEqual([...arrivals.keys()]);
    for (const { second, n } of samples) expect(Math.abs(second * 1000 - arrivals[n])).toBeLessThan(2000);
  });
});

test('a burst, however slowly it is handed over, ends up in the seconds that it missed', () => {
  forAll([fc.integer({ min: 2, max: 120 }), fc.nat(999), fc.nat(40)], (held, lateBy, spacing) => {
    const arrivals = [];
    for (let n = 0; n < held + 20; n++) {
      const due = 300 + n * 1000;
      arrivals.push(n < 3 ? due : Math.max(due, 300 + (2 + held) * 1000 + lateBy, arrivals.at(-1) + spacing));
    }
    const samples = sample(arrivals);
    expect(samples).toHaveLength(arrivals.length);
    for (const { second, n } of samples) expect(Math.abs(second - n)).toBeLessThanOrEqual(1);
  });
});

test('whatever the arrivals, samples keep their order and each has its own second, never far in the future', () => {
  forAll([fc.array(fc.oneof(fc.nat(20), fc.nat(1500), fc.nat(9000)), { maxLength: 80, size: 'max' })], (pauses) => {
    let now = 0;
    const arrivals = pauses.map((pause) => (now += pause));
    sample(arrivals).forEach(({ second, n }, at, all) => {
      expect(second > (all[at - 1]?.second ?? -1) && n > (all[at - 1]?.n ?? -1)).toBe(true);
      expect(second * 1000 - arrivals[n]).toBeLessThanOrEqual(2000);
    });
  });
});

test('one burst straight after another loses no reading', () => {
  const arrivals = [0, ...Array(4).fill(5500), ...Array(6).fill(9760), 10_760];
  expect(secondsOf(arrivals)).toEqual([...arrivals.keys()]);
});

test('a missed reading leaves a hole', () => expect(secondsOf([300, 1300, 3300, 4300])).toEqual([0, 1, 3, 4]));

test('a stream that is too fast gives one sample a second', () => {
  expect(secondsOf(Array.from({ length: 50 }, (_, n) => n * 200))).toEqual([...Array(12).keys()]);
});

test('a burst on a new link does not fill the time without one', () => {
  expect(secondsOf([300, 1300, { link: 20_000 }, 22_300, 22_301, 22_302])).toEqual([0, 1, 20, 21, 22]);
});
