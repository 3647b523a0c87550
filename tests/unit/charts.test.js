import * as fc from 'fast-check';
import { sessionChart } from '../../rules/charts/chartData';
import { textWidth } from '../../rules/charts/labels';
import { layOutChart } from '../../rules/charts/layout';
import { chartShapes } from '../../rules/charts/shapes';
import { chartSvg } from '../../rules/charts/svg';
import { PARAMETER, PARAMETERS } from '../../rules/parameters';
import { toReading } from '../../rules/samples/readings';
import { trackOf } from '../../rules/samples/track';
import { DAY } from '../../theme/palettes';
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

test('a chart breaks at a gap, and shades it, however narrow it is', () => {
  const short = chartOf(10, (second) => second !== 4 && 97);
  expect([short.lines.good.map((run) => run.length), short.gaps]).toEqual([[4, 5], [{ from: 4, to: 5 }]]);

  const long = chartOf(7200, (second) => second !== 3001 && 97);
  expect([long.lines.good.length, long.gaps]).toEqual([2, [{ from: 2976, to: 3008 }]]);
  const [left, , right] = layOutChart({ chart: long, measure: PARAMETER.spo2, ...SIZE }).gaps.match(/[\d.]+/g);
  expect(right - left).toBeGreaterThan(1.3);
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
    expect(layout.pastLimits.match(/ [\d.]+/g).map(Number)).toEqual([90, 84, 90].map(layout.toY));
    expect(layoutOf('spo2', [96, 90, 96]).pastLimits).toBe('');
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

      const heights = lines.flatMap(({ strokes }) => strokes.flatMap((points) => points.filter((_, at) => at % 2)));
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
