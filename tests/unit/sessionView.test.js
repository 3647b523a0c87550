import * as fc from 'fast-check';
import { sessionChart } from '../../rules/charts/chartData';
import { layOutChart, plotEdges, xScale } from '../../rules/charts/layout';
import { MAX_COLUMNS, columnWidthFor } from '../../rules/charts/thinning';
import { covers, movePicture, drawnPartOf, roundView, slideView, spanOf, viewAround } from '../../rules/charts/view';
import { stretchesOf, worstFirst } from '../../rules/limits/stretches';
import { DEFAULT_THRESHOLDS } from '../../rules/limits/thresholds';
import { PARAMETER, PARAMETERS } from '../../rules/parameters';
import { quality, toReading } from '../../rules/samples/readings';
import { summarise } from '../../rules/samples/summariser';
import { trackOf } from '../../rules/samples/track';
import { createSessionView } from '../../state/charts/sessionView';
import { createRandom } from '../support/random';
import { variedSignal } from '../support/variedSignal';
import { forAll } from './properties';

const SECONDS = 9000;
const SIZE = { width: 288, height: 120, fontSize: 12 };

/** With dropouts, low confidence, missing values, and seconds and minutes that have no sample. */
function variedSamples(seed, seconds = SECONDS) {
  const random = createRandom(seed);
  const next = variedSignal(seed);
  const samples = [];
  for (let second = 0; second < seconds - 1; second += random.chance(0.002) ? random.pick([2, 3, 200]) : 1) {
    const frame = { ...next(), ...(random.chance(0.002) && { [random.pick(PARAMETERS).key]: null }) };
    samples.push({ ...toReading(frame), second });
  }
  return [...samples, { ...toReading({ ...next(), signalOk: true }), second: seconds - 1 }];
}

function open(samples) {
  const track = trackOf(samples);
  const session = { startedAt: 0, utcOffset: 0, ...summarise(track) };
  return { session, track, state: createSessionView(session, track).getState };
}

const anyView = fc
  .tuple(fc.nat(SECONDS), fc.oneof(fc.nat(400), fc.nat(SECONDS + 1000)))
  .map(([middle, span]) => viewAround({ seconds: SECONDS }, middle, span));

/** The columns and gaps of a view, worked out second by second. */
function expectedOf(bySecond, parameter, { from, to }, width) {
  const expected = { good: [], low: [], missing: [] };
  for (let start = from; start < to;) {
    const end = Math.min(to, (Math.floor(start / width) + 1) * width);
    const seconds = Array.from({ length: end - start }, (_, n) => bySecond.get(start + n));
    const x = (start + end - 1) / 2;
    for (const tone of ['good', 'low']) {
      const values = seconds.filter((one) => quality(one, parameter) === tone).map((one) => one[parameter.key]);
      if (values.length > 0) expected[tone].push({ x, lowest: Math.min(...values), highest: Math.max(...values) });
    }
    const lacking = seconds.filter((one) => quality(one, parameter) === 'missing').length;
    if (lacking > Math.min(9, Math.ceil((seconds.length - 1) / 10))) expected.missing.push(x);
    start = end;
  }
  return expected;
}

test('at any zoom a column’s extremes are its samples’, the cursor gives the stored values, and no path holds NaN', () => {
  const samples = variedSamples(1);
  const bySecond = new Map(samples.map((sample) => [sample.second, sample]));
  const { session, track, state } = open(samples);

  function holds(view, parameter, share) {
    const chart = sessionChart(session, track, parameter.key, view, { reach: drawnPartOf(session, view) });
    const layout = layOutChart({ chart, measure: parameter, limit: DEFAULT_THRESHOLDS[parameter.key], ...SIZE });
    expect(JSON.stringify(layout, (_, value) => (typeof value === 'number' ? String(value) : value))).not.toMatch(
      /NaN|Infinity|undefined/,
    );

    const width = columnWidthFor(spanOf(view));
    const { good, low, missing } = expectedOf(bySecond, parameter, view, width);
    const shown = (runs) =>
      runs
        .flat()
        .filter(({ x }) => x >= view.from && x < view.to)
        .map(({ x, lowest, highest }) => ({ x, lowest, highest }));
    expect(width === 1 || spanOf(view) / width > MAX_COLUMNS / 2).toBe(true);
    expect([shown(chart.lines.good), shown(chart.lines.low)]).toEqual([good, low]);
    const middles = [...new Set([...good, ...low].map(({ x }) => x).concat(missing))].sort((a, b) => a - b);
    expect(middles.filter((x) => chart.gaps.some(({ from, to }) => x >= from && x < to))).toEqual(missing);
    expect(chart.lines.good.flatMap((run) => run.slice(0, -1)).filter(({ x }) => missing.includes(x))).toEqual([]);

    // What is drawn out of sight changes nothing that is in it.
    const plain = layOutChart({
      chart: sessionChart(session, track, parameter.key, view),
      measure: parameter,
      limit: DEFAULT_THRESHOLDS[parameter.key],
      ...SIZE,
    });
    expect(layout.yLabels).toEqual(plain.yLabels);
    expect(layout.xLabels.filter(({ middle }) => middle > 0 && middle < SIZE.width)).toEqual(plain.xLabels);

    const touched = view.from + Math.floor((share / 100) * (spanOf(view) - 1));
    state().show(view);
    state().pointAt(parameter, touched, 0);
    const { second, sample } = state().cursor;
    expect(sample).toEqual(bySecond.get(second) ?? null);
    expect(Math.abs(second - touched)).toBeLessThan(width);
  }
  forAll([anyView, fc.constantFrom(...PARAMETERS), fc.nat(100)], holds, 30);
});

test('a moved picture puts each second where a new one would, and never shows a blank edge', () => {
  const plot = plotEdges(SIZE.width, SIZE.fontSize);
  const [width, middle] = [plot.right - plot.left, (plot.left + plot.right) / 2];
  const toX = ({ from, to }, second) => xScale({ first: from, last: to - 1 }, plot).toX(second);
  const fraction = (min, max) => fc.double({ min, max, noNaN: true });
  forAll([anyView, fraction(-2, 3), fraction(0.1, 5)], (drawn, along, growth) => {
    const reach = drawnPartOf({ seconds: SECONDS }, drawn);
    const wanted = slideView(SECONDS, drawn.from + along * spanOf(drawn), spanOf(drawn) * growth, 0.5);
    const { scale, shift } = movePicture(drawn, reach, wanted, width);
    const moved = (second) => middle + (toX(drawn, second) - middle) * scale + shift;

    expect(covers({ from: 0, to: SECONDS }, roundView(wanted))).toBe(true);
    expect(moved(reach.from)).toBeLessThan(plot.left + 1);
    expect(moved(reach.to - 1)).toBeGreaterThan(plot.right - 1);
    if (!covers(reach, wanted)) return;
    expect(Math.abs(moved(wanted.from) - plot.left)).toBeLessThan(1);
    expect(Math.abs(moved(wanted.to - 1) - plot.right)).toBeLessThan(1);
  });
});

test('stretches are the values that count outside a limit, joined across 10 seconds, for any limits', () => {
  const samples = variedSamples(3);
  const { track } = open(samples);

  function holds(parameter, places) {
    const { key } = parameter;
    const counted = samples.filter((sample) => quality(sample, parameter) === 'good');
    const [low, high] = places.map((place) => counted[place % counted.length][key]).sort((a, b) => a - b);
    const expected = Object.entries({ low: (value) => value < low, high: (value) => value > high }).flatMap(
      ([side, isPast]) => {
        const groups = [];
        for (const sample of counted.filter((one) => isPast(one[key]))) {
          if (sample.second - groups.at(-1)?.at(-1).second <= 10) groups.at(-1).push(sample);
          else groups.push([sample]);
        }
        return groups.map((group) => {
          const extreme = Math[side === 'low' ? 'min' : 'max'](...group.map((one) => one[key]));
          const extremeAt = group.find((one) => one[key] === extreme).second;
          return {
            side,
            from: group[0].second,
            to: group.at(-1).second + 1,
            seconds: group.length,
            extreme,
            extremeAt,
          };
        });
      },
    );
    expect(stretchesOf(track, { [key]: { low, high } })).toEqual({
      [key]: expected.sort((a, b) => a.from - b.from),
    });
  }
  forAll([fc.constantFrom(...PARAMETERS), fc.tuple(fc.nat(), fc.nat())], holds, 25);
});

test('the worst stretch is the one furthest past its limit, on either side, and then the longest', () => {
  const pulses = { 20: 125, 50: 38, 80: 170, 110: 30, 140: 125, 141: 122 };
  const limit = { low: 40, high: 120 };
  const { track } = open(
    Array.from({ length: 200 }, (_, second) => ({
      ...toReading({ pr: pulses[second] ?? 60, signalOk: true }),
      second,
    })),
  );
  expect(worstFirst(stretchesOf(track, { pr: limit }).pr, limit).map(({ from }) => from)).toEqual([
    80, 110, 140, 20, 50,
  ]);
});

describe('one night', () => {
  const { spo2, pvi } = PARAMETER;
  const LEVEL = { spo2: 97, pr: 60, pi: 3, pvi: 12, pviConf: 'high', signalOk: true };
  const CHANGES = {
    100: { spo2: 70, signalOk: false },
    200: { pvi: 2, pviConf: 'low' },
    300: { pvi: 40, pviConf: 'low' },
    1000: { spo2: 96 },
    3000: { pvi: 25 },
    5000: { spo2: 82 },
    7000: { pvi: 2 },
  };
  const samples = Array.from({ length: SECONDS }, (_, second) => ({
    ...toReading({ ...LEVEL, ...CHANGES[second] }),
    second,
  }));
  const night = () => open(samples).state;

  test('a touch on or beside a dip lands on it, and a wobble draws no touch from beside it', () => {
    const state = night();
    const touch = (second, slack) => {
      state().pointAt(spo2, second, slack);
      return state().cursor.second;
    };
    expect([touch(5020, 0), touch(5200, 300), touch(4800, 300)]).toEqual([5000, 5000, 5000]);
    expect([touch(5440, 300), touch(1216, 300)]).toEqual([5440, 1216]);
  });

  test('Min and Max lead to the lowest and the highest value that counts', () => {
    const state = night();
    state().showExtreme(pvi, 'min');
    expect(state()).toMatchObject({ cursor: { second: 7000 }, view: { from: 6850, to: 7150 } });
    state().showExtreme(pvi, 'max');
    expect(state()).toMatchObject({ cursor: { second: 3000, sample: { pvi: 25 } }, drawn: { from: 2850 } });
  });

  test('the buttons lead from the whole session to a minute about the cursor, and back', () => {
    const state = night();
    state().pointAt(spo2, 5000, 0);
    const spans = Array.from({ length: 6 }, () => {
      state().zoom(1);
      return spanOf(state().view);
    });
    expect([spans, state().view]).toEqual([[3600, 1800, 900, 300, 120, 60], { from: 4970, to: 5030 }]);
    for (let press = 0; press < 31; press++) state().step(-1);
    expect(state()).toMatchObject({ cursor: { second: 4969 }, view: { from: 4939 } });
    for (let press = 0; press < 7; press++) state().zoom(-1);
    expect(state().view).toEqual({ from: 0, to: SECONDS });
  });

  test('the cursor and the picked stretch go once their moment has left the view', () => {
    const { state, track } = open(samples);
    state().showStretch({ key: 'spo2', stretches: stretchesOf(track, DEFAULT_THRESHOLDS).spo2, place: 0 });
    state().show({ from: 5000, to: 5120 });
    expect(state()).toMatchObject({ cursor: { second: 5000 }, picked: { place: 0 } });
    state().show({ from: 5001, to: 5121 });
    expect(state()).toMatchObject({ cursor: null, picked: null });
  });

  test('a move draws nothing until a pause, unless it leaves what was drawn', () => {
    const state = night();
    state().showMoment(5000);
    const { drawn } = state();
    state().show({ from: 5150, to: 5450 });
    expect(state().drawn).toBe(drawn);
    state().show({ from: 5151, to: 5451 });
    expect(state().drawn).toEqual({ from: 5151, to: 5451 });
    state().zoom(1);
    state().redraw();
    expect(spanOf(state().drawn)).toBe(120);
  });
});
