import { layOutChart } from '../../rules/charts/layout';
import { trendChart } from '../../rules/charts/trendChart';
import { datesBefore, datesOfRange, dayOfDate, rangeBetween, stepRange } from '../../rules/trends/dateRanges';
import { findingsOf } from '../../rules/trends/findings';
import { MEASURE, formatMeasure, measuresOf } from '../../rules/trends/measures';
import { sumUpRange } from '../../rules/trends/trends';
import {
  describeChange,
  describeCounts,
  describeFinding,
  describeUnclear,
  nightFigures,
} from '../../rules/trends/trendWords';
import { besideUsual, describeNoRange } from '../../rules/trends/usualRange';

const TODAY = '2027-01-06';
const LIMITS = { spo2: { low: 90, high: 100 } };
const plain = (text) => text.replace(/[\u2068\u2069]/g, '');

/** One session for each of `count` days up to today, unless `change(daysAgo)` gives null. */
function daily(count, change = () => ({})) {
  return Array.from({ length: count }, (_, n) => count - 1 - n).flatMap((daysAgo) => {
    const changed = change(daysAgo);
    if (!changed) return [];
    const { pr = 60, spo2 = 96, lowest = 90, below = [0, 0], tags = [], kind = 'reading' } = changed;
    const summary = { spo2: { avg: spo2, min: lowest, count: 60 }, pr: { avg: pr + (daysAgo % 3) - 1, count: 60 } };
    return { kind, day: dayOfDate(TODAY) - daysAgo, tags, summary, spo2Below: { 10: below } };
  });
}

function sumUp(sessions, days, more) {
  const range = sumUpRange(sessions, {
    kind: 'reading',
    dates: datesOfRange({ days }, TODAY),
    limits: LIMITS,
    ...more,
  });
  return { ...range, findings: findingsOf(range) };
}

describe('a range', () => {
  test('counts dates, across a leap day and a clock change', () => {
    expect(datesOfRange({ days: 7, lastDate: null }, '2028-03-03')).toEqual({ from: '2028-02-26', to: '2028-03-03' });
    expect(datesBefore({ from: '2027-03-01', to: '2027-03-30' })).toEqual({ from: '2027-01-30', to: '2027-02-28' });
  });

  test('steps back and forth by its length, and follows today again once it is there', () => {
    const back = stepRange({ days: 7, lastDate: null }, -1, TODAY);
    expect(datesOfRange(back, TODAY)).toEqual({ from: '2026-12-24', to: '2026-12-30' });
    expect(stepRange(back, 1, TODAY)).toEqual({ days: 7, lastDate: null });
    expect(stepRange({ days: 7, lastDate: '2027-01-04' }, 1, TODAY)).toEqual({ days: 7, lastDate: null });
    expect(stepRange({ days: 7, lastDate: null }, 1, TODAY)).toBeNull();
    expect(stepRange({ days: null, lastDate: null }, -1, TODAY)).toBeNull();
  });

  test('stays on the calendar after a mistyped year', () => {
    const range = rangeBetween(['0026-01-01', TODAY], TODAY);
    expect([datesOfRange(range, TODAY).from, stepRange(range, -1, TODAY)]).toEqual(['1970-01-01', null]);
  });

  test('takes two dates in either order, and none after today', () => {
    expect(rangeBetween(['2026-03-10', '2026-03-01'], TODAY)).toEqual({ days: 10, lastDate: '2026-03-10' });
    expect(rangeBetween(['2027-01-05', '2030-01-01'], TODAY)).toEqual({ days: 2, lastDate: null });
  });
});

describe('a trend’s chart', () => {
  const chartOf = (sessions, days) => trendChart(sumUp(sessions, days).trends.pr, MEASURE.pr);
  const daysAgoIn = (runs) => runs.map((run) => run.map(({ x }) => dayOfDate(TODAY) - x));

  test('has a lone day as a run of its own, and ends today', () => {
    const chart = chartOf(
      daily(7, (daysAgo) => [4, 1, 0].includes(daysAgo) && {}),
      7,
    );
    expect(daysAgoIn(chart.lines.good)).toEqual([[4], [1, 0]]);
    const { xLabels } = layOutChart({ chart, measure: MEASURE.pr, width: 248, height: 124, fontSize: 12 });
    expect(xLabels.at(-1).label).toBe('Jan 6');
  });

  test('has a seven-day average beyond 30 days, which draws on the days before the range', () => {
    const sessions = daily(40, (daysAgo) => ({ pr: daysAgo > 30 ? 74 : 60 }));
    expect(Object.keys(chartOf(sessions, 30).lines)).toEqual(['good']);
    const [bold] = chartOf(sessions, 31).lines.bold;
    expect([0, 3, 6].map((n) => Math.round(bold[n].lowest))).toEqual([72, 66, 60]);
  });

  test('draws neither line on a missing day, and shades nothing', () => {
    const { lines, gaps } = chartOf(
      daily(90, (daysAgo) => daysAgo !== 40 && {}),
      90,
    );
    expect([lines.faint.length, lines.bold.length, gaps]).toEqual([2, 2, []]);
  });

  test('over years is thinned, and keeps one odd day, one missing day and a missing month', () => {
    const isMissing = (daysAgo) => daysAgo === 1234 || (daysAgo > 600 && daysAgo < 640);
    const sessions = daily(2500, (daysAgo) => !isMissing(daysAgo) && { pr: daysAgo === 1000 ? 99 : 60 });
    const { faint, bold } = chartOf(sessions, null).lines;
    expect([faint.length, bold.length]).toEqual([3, 2]);
    expect(faint.flat().length).toBeLessThan(170);
    expect(Math.max(...faint.flat().map(({ highest }) => highest))).toBe(99);
  });

  test('has plain dots where no week has two days to average', () => {
    expect(
      chartOf(
        daily(90, (daysAgo) => daysAgo % 7 === 0 && {}),
        90,
      ).dotted,
    ).toBe(true);
  });
});

describe('a range against the one before', () => {
  const words = (sessions, days) => describeChange(sumUp(sessions, days).trends.pr, MEASURE.pr, 'named');

  test('is told with its likely range if it is clear', () => {
    const sessions = daily(60, (daysAgo) => ({ pr: daysAgo < 30 ? 60 : 66 }));
    expect(words(sessions, 30)).toBe('About 6 bpm lower than the 30 days before (likely 5 to 7)');
    expect(sumUp(sessions, 30).trends.pr.change.before.avg).toBe(66);
  });

  test('is otherwise no clear change, or nothing where there is none before', () => {
    expect(words(daily(60), 30)).toBe('No clear change from the 30 days before');
    expect(
      words(
        daily(11, (daysAgo) => ({ pr: daysAgo < 7 ? 60 : 99 })),
        7,
      ),
    ).toMatch(/^No clear change: too few/);
    expect([words(daily(7), 7), words(daily(60), null)]).toEqual([null, null]);
  });
});

describe('findings', () => {
  const tagged = (daysAgo) => {
    const tags = [daysAgo % 4 === 0 && 'Poor sleep', daysAgo % 5 === 1 && 'Sauna', daysAgo === 3 && 'Stress'];
    const isPoor = Boolean(tags[0]);
    return { tags: tags.filter(Boolean), pr: isPoor ? 66 : 60, spo2: isPoor ? 95.5 : 96 };
  };

  test('come strongest first, with their likely range and both counts, and the other tags are named', () => {
    const { found, unclear } = sumUp(daily(60, tagged), null).findings;
    expect(found.map((finding) => plain(describeFinding(finding, LIMITS)))).toEqual([
      'With Poor sleep, pulse is about 6 higher (likely 5 to 7)',
      'With Poor sleep, SpO2 is about 0.5 lower (likely 0.4 to 0.6)',
    ]);
    expect(describeCounts(found[0], 'reading')).toBe('15 readings with it, 45 without');
    expect(plain(describeUnclear(unclear))).toBe('No clear difference yet with Stress or Sauna.');
  });

  test('need five sessions on each side, within the range', () => {
    const count = (days) => sumUp(daily(60, tagged), days).findings.found.length;
    expect([count(16), count(17)]).toEqual([0, 2]);
  });

  test('under a tag filter are that tag’s, and no different for it', () => {
    const under = (tag) => sumUp(daily(60, tagged), null, { tag }).findings;
    expect(under('Poor sleep')).toEqual({ ...under(null), unclear: [] });
    expect(under('Sauna')).toMatchObject({ found: [], unclear: ['Sauna'] });
  });

  test('make nothing of a trifle between values that never vary', () => {
    const sessions = daily(60, (daysAgo) => (daysAgo % 2 ? { spo2: 96.02, tags: ['Stress'] } : {}));
    expect(sumUp(sessions, null).findings.found).toEqual([]);
  });
});

describe('nights', () => {
  const nights = daily(24, (daysAgo) =>
    daysAgo < 12
      ? { below: [100, 5], lowest: 88, tags: ['Pillow'] }
      : { below: [560 + 20 * (daysAgo % 5), 30], lowest: 82 },
  );

  test('are told by their time below, where the average is the same', () => {
    const range = sumUp(nights, null, { kind: 'night' });
    const finding = range.findings.found.find(({ measure }) => measure.key === 'timeBelow');
    expect(plain(describeFinding(finding, LIMITS))).toBe(
      'With Pillow, the time below 90% is about 8 min shorter (likely 8 min to 9 min)',
    );
    expect(nightFigures(range, 'named').map(({ label, text }) => `${label} ${text}`)).toEqual([
      'Average SpO2 96.0%',
      'Lowest SpO2 82%',
      'Time below 90% 5 min 51 s a night',
    ]);
  });

  test('have no time or times below while no SpO2 limit is in force', () => {
    expect(measuresOf('night', {}).map(({ key }) => key)).toEqual(['spo2', 'lowest', 'pr', 'pi', 'rrp', 'pvi']);
    expect(nightFigures(sumUp(nights, null, { kind: 'night', limits: {} }), 'named')).toHaveLength(2);
  });
});

test('a pulse that rose is said to have risen', () => {
  expect([-3, -0.04, 33.25].map((drop) => formatMeasure(MEASURE.drop, drop, 'named')).join()).toBe(
    'rose 3 bpm,0 bpm,33.3 bpm',
  );
});

describe('a session beside what is usual', () => {
  const beside = (change, earlier = daily(30)) => besideUsual(daily(1, () => change)[0], earlier, LIMITS);

  test('gets no remark for lying outside the band, and one for lying far from it', () => {
    expect(beside({ pr: 66 }).pr).toEqual({ value: 65, band: { low: 59, high: 61 }, median: 60, remark: null });
    expect([beside({ pr: 76 }).pr.remark, beside({ spo2: 93 }).spo2.remark]).toEqual(['above', 'below']);
  });

  test('gets none as a workout, or with fewer than seven before it', () => {
    expect(beside({ pr: 160, kind: 'workout' }).pr).toMatchObject({ band: { low: 59 }, remark: null });
    expect(beside({ pr: 160 }, daily(6)).pr).toMatchObject({ band: null, remark: null });
    expect(beside({ pr: 160 }, daily(7)).pr.remark).toBe('above');
  });

  test('is told why it has no usual range', () => {
    expect([describeNoRange('night', 5, 6), describeNoRange('night', 6, 7), describeNoRange('night', 2, 30)]).toEqual([
      'Your usual range needs 1 more night',
      'Your usual range begins after this night',
      'Too few earlier nights for a usual range',
    ]);
  });
});
