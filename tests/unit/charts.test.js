import * as fc from 'fast-check';
import { sessionChart, trendChart, valueAxis } from '../../rules/chartGeometry';
import { PARAMETER, PARAMETERS } from '../../rules/parameters';
import { createPlethTrace } from '../../rules/plethTrace';
import { toReading } from '../../rules/readings';
import { summariseSamples } from '../../rules/summariser';
import { buildTrend, rangeDates } from '../../rules/trends';
import { anyFrame, forAll } from './properties';

function chartOf(seconds, spo2At) {
  const samples = [];
  for (let second = 0; second < seconds; second++) {
    if (spo2At(second)) samples.push({ ...toReading({ spo2: spo2At(second), signalOk: true }), second });
  }
  return sessionChart(summariseSamples(samples).overview, 'spo2', seconds, 5).lines.find(({ tone }) => tone === 'good')
    .runs;
}

test('a five-second dip shows in eight hours, where it happened', () => {
  forAll(
    [fc.nat(28_795)],
    (at) => {
      const [columns] = chartOf(28_800, (second) => (second >= at && second < at + 5 ? 83 : 97));
      expect(columns.length).toBeLessThanOrEqual(320);
      expect(Math.abs(columns.find(({ lowest }) => lowest === 83).x - at)).toBeLessThanOrEqual(128);
    },
    5,
  );
});

test('a chart breaks at a gap', () => {
  expect(chartOf(10, (second) => second !== 4 && 97).map((run) => run.length)).toEqual([4, 5]);
  expect(chartOf(7200, (second) => (second < 3000 || second > 3100) && 97)).toHaveLength(2);
});

test('the value axis holds every value and limit, on a few ticks', () => {
  forAll(
    [fc.array(anyFrame, { minLength: 1 }), fc.constantFrom(...PARAMETERS), fc.boolean()],
    (frames, parameter, limited) => {
      const { overview } = summariseSamples(frames.map((frame, second) => ({ ...toReading(frame), second })));
      const chart = sessionChart(overview, parameter.key, frames.length, 4);
      const drawn = chart.lines.flatMap(({ runs }) => runs.flat()).map(({ lowest }) => lowest);
      fc.pre(drawn.length > 0);
      const limits = limited ? parameter.defaults : [];
      const { from, to, ticks } = valueAxis(chart, parameter, limits);
      for (const value of [...drawn, ...limits]) expect(value >= from - 1e-9 && value <= to + 1e-9).toBe(true);
      expect(ticks.length >= 3 && ticks.length <= 7).toBe(true);
    },
  );
});

test('SpO2 has no tick above 100', () => {
  expect(valueAxis({ lines: [{ runs: [[{ lowest: 100, highest: 100 }]] }] }, PARAMETER.spo2, []).to).toBe(100);
});

test('a range counts dates, across a leap day and a clock change', () => {
  expect(rangeDates('7', '2028-03-03')).toEqual({ from: '2028-02-26', to: '2028-03-03' });
  expect(rangeDates('30', '2027-03-30').from).toBe('2027-03-01');
});

test('a lone day is a run of its own, and the axis ends today', () => {
  const today = Date.UTC(2027, 0, 6) / 86_400_000;
  const days = [4, 1, 0].map((ago) => ({ day: today - ago, value: 96, count: 1 }));
  const chart = trendChart(buildTrend(days, rangeDates('7', '2027-01-06'), '2027-01-06'), 4);
  expect(chart.lines[0].runs.map((run) => run.map(({ x }) => x))).toEqual([[2], [5, 6]]);
  expect(chart.ticks.map(({ x }) => x)).toEqual([0, 2, 4, 6]);
});

describe('the pleth', () => {
  /** A peak each second. Gives the wave, as [x, y] points, for each frame of the last three seconds. */
  function draw({ rate, packet, scale }) {
    const trace = createPlethTrace();
    const waves = [];
    let sent = 0;
    for (let now = 0; now < 10_000; now += 20) {
      while ((sent * 1000) / rate <= now)
        trace.push(
          Array.from({ length: packet }, () => scale * Math.sin((2 * Math.PI * sent++) / rate)),
          now,
        );
      const numbers = trace.path(now, 4000, 400).slice(1).trim().split(' ').map(Number);
      if (now >= 7000) waves.push(numbers.flatMap((x, at) => (at % 2 ? [] : [[x, numbers[at + 1]]])));
    }
    return { waves, trace };
  }

  test.each([
    { rate: 50, packet: 5, scale: 60 },
    { rate: 62.5, packet: 7, scale: 4000 },
    { rate: 50, packet: 50, scale: 300 },
  ])('fills the strip and moves on each frame for %j', (signal) => {
    const { waves } = draw(signal);
    expect(new Set(waves.map(String)).size).toBeGreaterThan(40);
    waves.forEach((wave, frame) => {
      const heights = wave.map(([, y]) => y);
      expect(String(wave)).not.toBe(String(waves[frame - 1]));
      expect([Math.min(...heights) < 30, Math.max(...heights) > 370, wave[0][0] < 40]).toEqual([true, true, true]);
      expect(heights.every((y) => y >= 0 && y <= 400)).toBe(true);
    });
  });

  test('goes when the points stop', () => {
    expect(draw({ rate: 50, packet: 5, scale: 60 }).trace.path(13_000, 4000, 400)).toBe('');
  });
});
