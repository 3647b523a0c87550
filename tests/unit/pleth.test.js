import * as fc from 'fast-check';
import { DRAW_MS, SHEET_MS, createPlethTrace } from '../../rules/live/plethTrace';
import { forAll } from './properties';

// A sheet this wide has one unit for each millisecond.
const HEIGHT = 400;
const draw = (trace, now) => trace.sheets(now, SHEET_MS, HEIGHT);

/** A sheet's points as [the time at which it comes into view, y]. */
function pointsOf({ from, path }) {
  const numbers = path.slice(1).split(' ').map(Number);
  return numbers.flatMap((x, at) => (at % 2 ? [] : [[from + x, numbers[at + 1]]]));
}

/** A peak each second, for 24 seconds. Gives what was drawn in the second half, as the feed would draw it. */
function play({ rate, packet, scale, delays = [0] }) {
  const trace = createPlethTrace();
  const draws = [];
  let now = 0;
  for (let sent = 0, count = 0; sent < 24 * rate; count++) {
    const points = Array.from({ length: packet }, () => scale * Math.sin((2 * Math.PI * sent++) / rate));
    now = Math.max(now, (sent * 1000) / rate + delays[count % delays.length]);
    trace.push(points, now);
    if (!(now - draws.at(-1)?.now < DRAW_MS)) draws.push({ now, sheets: draw(trace, now) });
  }
  return { trace, now, draws: draws.filter((drawn) => drawn.now > 12_000) };
}

const anySignal = fc.record({
  rate: fc.integer({ min: 25, max: 125 }),
  packet: fc.integer({ min: 1, max: 7 }),
  scale: fc.integer({ min: 10, max: 5000 }),
  delays: fc.array(fc.nat(60), { minLength: 1 }),
});

test('the wave fills the strip at the pace of the pulse, and is drawn before it comes into view', () => {
  forAll(
    [fc.oneof(anySignal, fc.constant({ rate: 50, packet: 50, scale: 300 }))],
    (signal) => {
      const { draws } = play(signal);
      draws.slice(0, -1).forEach(({ now, sheets }, at) => {
        const points = sheets.flatMap(pointsOf);
        const heights = points.map(([, y]) => y);
        expect(points[0][0]).toBeLessThanOrEqual(now - SHEET_MS + 50);
        expect(points.at(-1)[0]).toBeGreaterThanOrEqual(draws[at + 1].now - 150);
        expect(points.at(-1)[0]).toBeLessThan(now + 2000);
        expect([Math.min(...heights), HEIGHT - Math.max(...heights)].every((gap) => gap >= 0 && gap < 80)).toBe(true);
      });
      const wave = pointsOf(draws.at(-1).sheets.findLast(({ from }) => from + SHEET_MS <= draws.at(-1).now));
      expect(wave.length / (4 * signal.rate)).toBeCloseTo(1, 0.7);
    },
    25,
  );
});

test('what has been drawn of a steady wave never changes, so a full sheet is not drawn again', () => {
  const { draws } = play({ rate: 50, packet: 5, scale: 60, delays: [0, 40, 10] });
  draws.slice(1).forEach(({ sheets }, at) => {
    const [newest] = draws[at].sheets.slice(-1);
    const { path } = sheets.find(({ from }) => from === newest.from);
    expect(path.startsWith(newest.path)).toBe(true);
  });
});

test('the wave goes when the points stop, and does not join what comes after', () => {
  const { trace, now } = play({ rate: 50, packet: 5, scale: 60 });
  expect(draw(trace, now + 3000)).toEqual([]);
  trace.push([1, 2, 3], now + 3000);
  expect(Math.min(...draw(trace, now + 3000).flatMap((sheet) => pointsOf(sheet).map(([at]) => at)))).toBeGreaterThan(
    now + 3000,
  );
});

test('any packets at any times give a few sheets of whole numbers', () => {
  const point = fc.oneof(fc.integer(), fc.constantFrom(NaN, Infinity, null));
  const wait = fc.constantFrom(0, 0, 1, 100, 900, 2900, 60_000);
  forAll(
    [fc.array(fc.tuple(fc.array(point, { maxLength: 300, size: 'max' }), wait), { maxLength: 30, size: 'max' })],
    (packets) => {
      const trace = createPlethTrace();
      let now = 0;
      for (const [points, ms] of packets) {
        trace.push(points, (now += ms));
        const sheets = draw(trace, now);
        expect(sheets.length).toBeLessThanOrEqual(5);
        for (const { path } of sheets) expect(path).toMatch(/^M-?\d+( -?\d+)+$/);
      }
    },
    40,
  );
});
