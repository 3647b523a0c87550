import * as fc from 'fast-check';
import { sessionChart } from '../../rules/charts/chartData';
import { textWidth } from '../../rules/charts/labels';
import { layOutChart } from '../../rules/charts/layout';
import { chartShapes } from '../../rules/charts/shapes';
import { chartSvg } from '../../rules/charts/svg';
import { viewAround } from '../../rules/charts/view';
import { PARAMETER, PARAMETERS } from '../../rules/parameters';
import { quality, toReading } from '../../rules/samples/readings';
import { trackOf } from '../../rules/samples/track';
import { DAY } from '../../theme/palettes';
import { variedSignal } from '../support/variedSignal';
import { anyFrame, forAll } from './properties';

const SIZE = { width: 248, height: 124, fontSize: 12 };
const NIGHT = { startedAt: Date.UTC(2027, 0, 5, 21, 47, 13, 400), utcOffset: 60, isLong: true };

/** `valueAt` gives each second's value, or false where there is no sample. */
function chartOf(seconds, valueAt, key = 'spo2', session = {}) {
  const samples = [];
  for (let second = 0; second < seconds; second++) {
    if (valueAt(second)) samples.push({ ...toReading({ [key]: valueAt(second), signalOk: true }), second });
  }
  return sessionChart(session, trackOf(samples), key);
}

function layoutOf(key, values, [low, high] = PARAMETER[key].defaults) {
  const chart = chartOf(values.length, (second) => values[second], key);
  return layOutChart({ chart, measure: PARAMETER[key], limit: { low, high }, ...SIZE });
}

const limitsOf = ({ yLabels }) => yLabels.filter(({ side }) => side).map(({ label, y }) => [label, y]);
const breaksOf = ({ axis }) => axis.split('l8').length - 1;

test('a five-second dip shows in eight hours, where it happened', () => {
  forAll(
    [fc.nat(28_795)],
    (at) => {
      const [columns] = chartOf(28_800, (second) => (second >= at && second < at + 5 ? 83 : 97)).lines.good;
      expect(columns.length).toBeLessThanOrEqual(320);
      expect(Math.abs(columns.find(({ lowest }) => lowest === 83).x - at)).toBeLessThanOrEqual(128);
    },
    3,
  );
});

/** The level edges of a path that is made of boxes, as `{ from, to, y }`. */
function levelEdgesOf(path) {
  let [x, y] = [];
  return [...path.matchAll(/([MHV])([-\d.]+) ?([\d.]*)/g)].flatMap(([, command, first, second]) => {
    const from = x;
    [x, y] = { M: [+first, +second], H: [+first, y], V: [x, +first] }[command];
    return command === 'H' ? { from: Math.min(from, x), to: Math.max(from, x), y } : [];
  });
}

test('every sample that counts lies within the band that is drawn, and the band touches the lowest', () => {
  function holds(seed, measure, middle, span) {
    const next = variedSignal(seed);
    const samples = Array.from({ length: 3000 }, (_, second) => ({ ...toReading(next()), second }));
    const track = trackOf(samples);
    const view = viewAround(track, middle, span);
    const counted = samples.slice(view.from, view.to).filter((sample) => quality(sample, measure) === 'good');
    fc.pre(counted.length > 0);
    const chart = sessionChart({}, track, measure.key, view);
    // So wide that no second lies on the border of two columns.
    const { lines, toX, toY } = layOutChart({ chart, measure, ...SIZE, width: 3000 });
    const { band, runs } = lines.find(({ tone }) => tone === 'good');
    // A run whose values never differ within a column is its line alone.
    const flat = runs.filter((run) => run.every(({ top, bottom }) => top === bottom)).flat();
    const edges = [...levelEdgesOf(band), ...flat.map(({ left, right, y }) => ({ from: left, to: right, y }))];

    const strays = counted.filter((sample) => {
      const [x, y] = [toX(sample.second), toY(sample[measure.key])];
      const heights = edges.filter(({ from, to }) => from < x && x < to).map((edge) => edge.y);
      return !(Math.min(...heights) <= y && y <= Math.max(...heights));
    });
    expect(strays).toEqual([]);
    expect(Math.max(...edges.map(({ y }) => y))).toBe(toY(Math.min(...counted.map((sample) => sample[measure.key]))));
  }
  forAll([fc.nat(), fc.constantFrom(...PARAMETERS), fc.nat(3000), fc.integer({ min: 700, max: 3000 })], holds, 15);
});

describe('a ten-second dip in eight hours', () => {
  const spo2At = (second) => (second >= 12_800 && second < 12_810 ? 84 : 97);
  const readings = { 84: toReading({ spo2: 84, signalOk: true }), 97: toReading({ spo2: 97, signalOk: true }) };
  const track = trackOf(Array.from({ length: 28_800 }, (_, second) => ({ ...readings[spo2At(second)], second })));
  const layOut = (view, more) =>
    layOutChart({ chart: sessionChart(NIGHT, track, 'spo2', view), measure: PARAMETER.spo2, ...SIZE, ...more });

  test('leaves the line where the values mostly lay, and is marked at its lowest only if there is a limit', () => {
    const { lines, outside, toX, toY } = layOut(undefined, { limit: { low: 90 } });
    expect(Math.max(...lines[0].runs[0].map(({ y }) => y))).toBe(toY((84 * 10 + 97 * 118) / 128));
    expect(outside).toMatchObject({ line: '', dots: `M${toX(12_863.5)} ${toY(84)}h0.01` });
    expect(levelEdgesOf(outside.band).map(({ y }) => y)).toEqual([90, 84].map(toY));
    expect(chartShapes(layOut(), DAY).filter(({ stroke, fill }) => [stroke, fill].includes(DAY.alarm))).toEqual([]);
  });

  test('is the plain line in the ten minutes around it', () => {
    const { lines, hasBand, toY } = layOut(viewAround(track, 12_800, 600));
    expect(hasBand).toBe(false);
    expect(lines[0].runs[0].map(({ y }) => y)).toEqual(Array.from({ length: 600 }, (_, n) => toY(spo2At(12_500 + n))));
  });

  test('has the same time grid when it is stacked, and gives the room of its times to the plot', () => {
    const [stacked, alone] = [layOut(undefined, { isStacked: true }), layOut()];
    expect(stacked.timeGrid.match(/M[\d.]+/g)).toEqual(alone.xLabels.map(({ at }) => `M${at}`));
    expect([stacked.xLabels, stacked.plot.bottom > alone.plot.bottom]).toEqual([[], true]);
  });
});

test('a chart breaks at a gap, and marks it', () => {
  const short = chartOf(10, (second) => second !== 4 && 97);
  expect([short.lines.good.map((run) => run.length), short.gaps]).toEqual([[4, 5], [{ from: 4, to: 5 }]]);

  const long = chartOf(7200, (second) => (second < 3001 || second > 3005) && 97);
  expect([long.lines.good.length, long.gaps]).toEqual([2, [{ from: 2976, to: 3008 }]]);
  const [left, , right] = layOutChart({ chart: long, measure: PARAMETER.spo2, ...SIZE }).gaps.match(/[\d.]+/g);
  expect(right - left).toBeGreaterThan(1.3);
});

test('a night that skips one second in fifty is one line, and a gap of 20 seconds still shows wherever it lies', () => {
  const skipping = chartOf(28_800, (second) => second % 50 !== 25 && 97);
  expect([skipping.lines.good.length, skipping.gaps]).toEqual([1, []]);
  // Two columns meet at 12,800.
  for (const from of [12_770, 12_790, 12_791]) {
    const { lines, gaps } = chartOf(28_800, (second) => (second < from || second >= from + 20) && 97);
    expect([lines.good.length > 1, gaps.length]).toEqual([true, 1]);
  }
});

describe('the value axis', () => {
  test('fits the data, and a limit beyond it lies at the edge, past a break', () => {
    const layout = layoutOf('pr', [52, 60, 75]);
    const { top, bottom } = layout.plot;
    expect(limitsOf(layout)).toEqual([
      ['40', bottom],
      ['120', top],
    ]);
    expect(breaksOf(layout)).toBe(2);
    expect(layout.toY(52) - layout.toY(75)).toBeGreaterThan((bottom - top) / 2);
  });

  test('has a limit within the data in its place, and marks what lies past it', () => {
    const layout = layoutOf('spo2', [96, 84, 96]);
    expect(limitsOf(layout)).toEqual([['90', layout.toY(90)]]);
    expect(breaksOf(layout)).toBe(0);
    expect(layout.outside.line.match(/ [\d.]+/g).map(Number)).toEqual([90, 84, 90].map(layout.toY));
    expect(layoutOf('spo2', [96, 90, 96]).outside).toEqual({ line: '', band: '', dots: '' });
  });

  test('takes in 85 to 100 for a night’s SpO2, and more where the night goes further', () => {
    const heightsOf = (kind, lowest) => {
      const chart = chartOf(9, (second) => (second === 4 ? lowest : 96), 'spo2', { kind });
      const { toY, plot } = layOutChart({ chart, measure: PARAMETER.spo2, ...SIZE });
      return [70, 85, 100].map((value) => toY(value) >= plot.top && toY(value) <= plot.bottom);
    };
    expect(heightsOf('night', 95)).toEqual([false, true, true]);
    expect(heightsOf('night', 70)).toEqual([true, true, true]);
    expect(heightsOf('reading', 95)).toEqual([false, false, false]);
  });

  test('is never widened by a usual range, which is cut to it', () => {
    const chart = chartOf(3, (second) => 60 + second, 'pr');
    const layOut = (usual) => layOutChart({ chart, measure: PARAMETER.pr, usual, ...SIZE });
    const { yLabels, usual, plot, toY } = layOut({ low: 58, high: 110 });
    expect(yLabels).toEqual(layOut().yLabels);
    expect(levelEdgesOf(usual).map(({ y }) => y)).toEqual([plot.top - 1, toY(58) + 1]);
    expect(layOut({ low: 90, high: 110 }).usual).toBe('');
  });

  test('draws a usual range that it has cut into its break, and one that ends within it in its place', () => {
    const chart = chartOf(3, (second) => 60 + second, 'pr');
    const ranges = { usual: { low: 46, high: 68 }, limit: { low: 40, high: 120 } };
    const { usual, plot, toY, fontSize } = layOutChart({ chart, measure: PARAMETER.pr, ...ranges, ...SIZE });
    expect(levelEdgesOf(usual).map(({ y }) => y)).toEqual([toY(68) - 1, plot.bottom - fontSize * 0.75 + 1]);
  });

  test('has two ticks where only one round value lies in its span', () => {
    const { yLabels } = layoutOf('rrp', [11, 19]);
    expect(yLabels.filter(({ side }) => !side).length).toBeGreaterThan(1);
  });

  test('keeps the order of two limits on one side', () => {
    const layout = layoutOf('pr', [140, 165]);
    const [[, low], [, high]] = limitsOf(layout);
    expect([low > high, high > layout.toY(140), breaksOf(layout)]).toEqual([true, true, 1]);
  });

  test('leaves out a limit that cannot be passed, and values that cannot be', () => {
    expect(limitsOf(layoutOf('pvi', [1, 2])).map(([label]) => label)).toEqual(['30']);
    const { yLabels } = layoutOf('spo2', [100, 100]);
    expect(Math.max(...yLabels.map(({ label }) => label))).toBe(100);
  });

  test('holds every value, with labels that are apart and inside the chart', () => {
    const pair = fc.uniqueArray(fc.nat(100), { minLength: 2, maxLength: 2 });
    forAll([fc.array(anyFrame, { minLength: 1 }), fc.constantFrom(...PARAMETERS), pair], (frames, measure, shares) => {
      const [least, most] = measure.range;
      const [low, high] = shares
        .sort((a, b) => a - b)
        .map((share) => Number((least + ((most - least) * share) / 100).toFixed(measure.decimals)));
      fc.pre(low < high);
      const track = trackOf(frames.map((frame, second) => ({ ...toReading(frame), second })));
      const chart = sessionChart({}, track, measure.key);
      const { plot, lines, yLabels } = layOutChart({ chart, measure, limit: { low, high }, ...SIZE });

      const heights = lines.flatMap(({ runs }) => runs.flat().flatMap(({ top, y, bottom }) => [top, y, bottom]));
      expect(heights.filter((y) => !(y >= plot.top && y <= plot.bottom))).toEqual([]);
      const rows = yLabels.map(({ labelY }) => labelY).sort((a, b) => a - b);
      expect(rows.filter((y, at) => y - (rows[at - 1] ?? -6) < 12 || y > plot.bottom)).toEqual([]);
      expect(yLabels.filter(({ label }) => textWidth(label, 12) > plot.left - 6)).toEqual([]);
      expect(yLabels.length >= 2).toBe(lines.length > 0);
    });
  });
});

test('a long session’s axis has round times of the clock where it was recorded', () => {
  const chart = chartOf(31_260, (second) => second % 31_259 === 0 && 97, 'spo2', NIGHT);
  const { xLabels, toX } = layOutChart({ chart, measure: PARAMETER.spo2, ...SIZE });
  expect(xLabels.map(({ label }) => label.replace(/\s/, ' '))).toEqual(['12 AM', '2 AM', '4 AM', '6 AM']);
  expect(xLabels[0].at).toBe(toX(72 * 60 + 47));
});

test('as SVG text a chart has each of its shapes, and a label stays text', () => {
  const chart = {
    ...chartOf(9, (second) => second !== 2 && 93 - second),
    spans: [{ from: 3, to: 6, label: '</svg>&' }],
  };
  const layout = layOutChart({ chart, measure: PARAMETER.spo2, limit: { low: 90 }, ...SIZE });
  const svg = chartSvg(layout, DAY);
  expect(svg.match(/<(path|text) /g)).toHaveLength(chartShapes(layout, DAY).length);
  expect(svg).toContain(`<path d="${layout.limitLines}" stroke="${DAY.alarm}" stroke-dasharray="5 4"/>`);
  expect(svg).toContain('>&#60;/svg&#62;&#38;</text>');
});
