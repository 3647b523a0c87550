import * as fc from 'fast-check';
import { layOutChart } from '../../rules/charts/layout';
import { trendChart } from '../../rules/charts/trendChart';
import { datesBefore, datesOfRange, dayOfDate, rangeBetween, stepRange } from '../../rules/trends/dateRanges';
import { MEASURE, formatMeasure, measuresOf } from '../../rules/trends/measures';
import { trendOf } from '../../rules/trends/trends';
import {
  describeBefore,
  describeCounts,
  describeFinding,
  describeOtherTags,
  nightFigures,
} from '../../rules/trends/trendWords';
import { besideUsual, describeNoRange } from '../../rules/trends/usualRange';
import { LIMITS, findingsOf, valuesOf } from '../support/generatedPeople';
import { forAll } from './properties';

const TODAY = '2027-01-06';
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

function sumUp(sessions, days, limits = LIMITS) {
  const [sessionDays, dates] = [sessions.map(({ day }) => day), datesOfRange({ days }, TODAY)];
  const trends = Object.entries(valuesOf(sessions, limits)).map(([key, values]) => [
    key,
    trendOf(sessionDays, values, dates),
  ]);
  return { limits, trends: Object.fromEntries(trends) };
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

test('a range stands beside the one before as a plain figure, however few its days', () => {
  const words = (sessions, days) => describeBefore(sumUp(sessions, days).trends.pr, MEASURE.pr);
  expect(
    words(
      daily(10, (daysAgo) => ({ pr: daysAgo < 6 ? 96 : 61 })),
      7,
    ),
  ).toBe('61.0 in the 7 days before');
  expect(words(daily(2), 1)).toBe('60.0 on the day before');
  expect([words(daily(7), 7), words(daily(60), null)]).toEqual([null, null]);
});

const inWords = (finding) => plain(describeFinding(finding, LIMITS, 'named'));

describe('findings', () => {
  const tagged = (daysAgo) => {
    const tags = [daysAgo % 8 < 2 && 'Poor sleep', daysAgo % 5 === 1 && 'Sauna', daysAgo === 3 && 'Stress'];
    const isPoor = Boolean(tags[0]);
    return { tags: tags.filter(Boolean), pr: isPoor ? 66 : 60, spo2: isPoor ? 95.5 : 96 };
  };

  test('come strongest first, with their unit, likely range and count, and the other tags in two groups', () => {
    const findings = findingsOf(daily(60, tagged));
    expect(findings.found.map(inWords)).toEqual([
      'With Poor sleep, pulse is about 6 bpm higher (likely 5 to 7)',
      'With Poor sleep, SpO2 is about 0.5 percentage points lower (likely 0.4 to 0.6)',
    ]);
    expect(describeCounts(findings.found[0], 'reading')).toBe('16 readings on 8 occasions');
    expect(describeOtherTags(findings).map(plain)).toEqual([
      'Compared, with no finding: Sauna.',
      'Too few occasions to compare: Stress.',
    ]);
  });

  test('need five occasions', () => {
    expect([32, 33].map((days) => findingsOf(daily(days, tagged)).found.length)).toEqual([0, 2]);
  });

  test('take a tag from one date on as one occasion, whatever changed then', () => {
    const sessions = daily(120, (daysAgo) => (daysAgo < 60 ? { pr: 80, tags: ['Diet'] } : {}));
    expect(findingsOf(sessions)).toEqual({ found: [], compared: [], tooFew: ['Diet'] });
  });

  test('do not take a level that wanders for the effect of a tag that is commoner at one time', () => {
    const sessions = daily(200, (daysAgo) => ({
      pr: 80 - daysAgo / 10,
      tags: daysAgo < 60 && daysAgo % 4 === 2 ? ['Diet'] : [],
    }));
    expect(findingsOf(sessions)).toEqual({ found: [], compared: ['Diet'], tooFew: [] });
  });

  test('under a tag filter are that tag’s, and no different for it', () => {
    const under = (tag) => findingsOf(daily(60, tagged), tag);
    expect(under('Poor sleep')).toEqual({ found: under(null).found, compared: [], tooFew: [] });
    expect(under('Sauna')).toEqual({ found: [], compared: ['Sauna'], tooFew: [] });
  });

  test('make nothing of a trifle between values that never vary', () => {
    const sessions = daily(60, (daysAgo) => (daysAgo % 2 ? { spo2: 96.02, tags: ['Stress'] } : {}));
    expect(findingsOf(sessions).found).toEqual([]);
  });
});

describe('nights', () => {
  const nights = daily(24, (daysAgo) =>
    daysAgo % 4 < 2
      ? { kind: 'night', below: [100, 5], lowest: 88, tags: ['Pillow'] }
      : { kind: 'night', below: [560 + 20 * (daysAgo % 5), 30], lowest: 82 },
  );

  test('are told by their time below, where the average is the same', () => {
    expect(findingsOf(nights).found.map(inWords)).toContain(
      'With Pillow, the time below 90% is about 8 min shorter (likely 8 min to 9 min)',
    );
    expect(nightFigures(sumUp(nights, null), 'named').map(({ label, text }) => `${label} ${text}`)).toEqual([
      'Average SpO2 96.0%',
      'Lowest SpO2 82%',
      'Time below 90% 5 min 51 s a night',
    ]);
  });

  test('have no time or times below while no SpO2 limit is in force', () => {
    expect(measuresOf('night', {}).map(({ key }) => key)).toEqual(['spo2', 'lowest', 'pr', 'pi', 'rrp', 'pvi']);
    expect(nightFigures(sumUp(nights, null, {}), 'named')).toHaveLength(2);
  });
});

test('a pulse that rose is said to have risen', () => {
  expect([-3, -0.04, 33.25].map((drop) => formatMeasure(MEASURE.drop, drop, 'named')).join()).toBe(
    'pulse rose 3 bpm,0 bpm,33.3 bpm',
  );
});

describe('a session beside what is usual', () => {
  const beside = (change, earlier) => besideUsual(daily(1, () => change)[0], valuesOf(earlier), LIMITS);

  test('gets a remark exactly when it is outside its band, which stays within the valid range', () => {
    const any = fc.record({ pr: fc.integer({ min: 26, max: 239 }), spo2: fc.integer({ min: 85, max: 100 }) });
    const anyEarlier = fc.array(fc.oneof({ arbitrary: fc.constant({ spo2: 99 }), weight: 4 }, any), { minLength: 7 });
    forAll(
      [any, anyEarlier],
      (change, earlier) => {
        const usual = beside(
          change,
          daily(earlier.length, (daysAgo) => earlier[daysAgo]),
        );
        for (const { value, band, remark } of [usual.spo2, usual.pr]) {
          expect(remark).toBe(value < band.low ? 'below' : value > band.high ? 'above' : null);
        }
        expect(usual.spo2.band.high <= 100 && usual.pr.band.low >= 25).toBe(true);
      },
      100,
    );
  });

  test('has no band, median or remark until there are seven before it, and a band only for SpO2 and pulse', () => {
    const after = (count) =>
      beside(
        { kind: 'night', pr: 160 },
        daily(count, () => ({ kind: 'night', below: [60, 2] })),
      );
    const none = { band: null, median: null, remark: null };
    expect(after(6)).toMatchObject({ pr: none, timeBelow: none });
    expect(after(7)).toMatchObject({ pr: { remark: 'above' }, timeBelow: { ...none, median: 60 } });
  });

  test('is told why it has no usual range', () => {
    expect([describeNoRange('night', 5, 6), describeNoRange('night', 6, 7), describeNoRange('night', 2, 30)]).toEqual([
      'Your usual range needs 1 more night',
      'Your usual range begins after this night',
      'Too few earlier nights for a usual range',
    ]);
  });
});
