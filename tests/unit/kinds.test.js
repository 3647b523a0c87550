import * as fc from 'fast-check';
import { toReading } from '../../rules/samples/readings';
import { summarise } from '../../rules/samples/summariser';
import { trackOf } from '../../rules/samples/track';
import { wholeNights } from '../../rules/sessions/nights';
import { guessKind, isGuessedAgain, sessionDate } from '../../rules/sessions/sessionKinds';
import { findClockChange } from '../../rules/text/time';
import { forAll } from './properties';

const at = (time) => ({ type: 'spot', startedAt: Date.parse(`2027-01-06T${time}+13:00`), utcOffset: 780 });

/** Each part is a number of seconds and their pulse. Without one, the finger is out. */
function resultsOf(...parts) {
  const readings = parts.flatMap(([seconds, pr]) => Array(seconds).fill(toReading({ pr, signalOk: Boolean(pr) })));
  return summarise(trackOf(readings.map((reading, second) => ({ ...reading, second }))));
}

// prettier-ignore
test.each([
  ['reading', 'a fast pulse for under 5 minutes', '18:00', [[299, 150]]],
  ['workout', 'a fifth above 120 in 5 minutes', '18:00', [[240, 90], [60, 121]]],
  ['reading', 'just under a fifth', '18:00', [[241, 90], [59, 121]]],
  ['reading', 'a pulse of 120', '18:00', [[300, 120]]],
  ['workout', 'effort late at night', '23:30', [[7199, 150]]],
  ['night', 'two hours of a racing pulse at night', '23:30', [[7200, 150]]],
  ['workout', 'a ride of five hours from dawn', '05:00', [[18_000, 150]]],
  ['reading', 'a nap of nearly four hours', '13:00', [[14_399, 60]]],
  ['night', 'four hours of sleep by day', '13:00', [[14_400, 60]]],
  ['reading', 'two hours that end at 21:00', '19:00', [[7200, 60]]],
  ['night', 'two hours that end after it', '19:01', [[7200, 60]]],
  ['night', 'two hours from just before 08:00', '07:59', [[7200, 60]]],
  ['reading', 'two hours from 08:00', '08:00', [[7200, 60]]],
  ['night', 'a racing pulse from before 23:00 until after 05:00', '22:50', [[23_000, 150]]],
  ['reading', 'half an hour that ends at 23:00', '22:30', [[1800, 60]]],
  ['night', 'a second more', '22:30', [[1801, 60]]],
  ['night', 'half an hour from just before 05:00', '04:59', [[1800, 60]]],
  ['reading', 'half an hour from 05:00', '05:00', [[1800, 60]]],
  ['reading', 'half an hour only with its flagged tail', '02:00', [[1799, 60], [30]]],
])('%s: %s', (kind, _, time, parts) => {
  expect(guessKind(at(time), resultsOf(...parts))).toBe(kind);
});

// prettier-ignore
test.each([
  ['2027-01-06', 'a short reading over midnight', '23:45', { kind: 'reading', seconds: 1799 }],
  ['2027-01-07', 'a long one', '23:45', { kind: 'reading', seconds: 1800, isLong: true }],
  ['2027-01-06', 'a long workout that ends at 22:00', '21:00', { kind: 'workout', seconds: 3600, isLong: true }],
  ['2027-01-06', 'a night that ends just before 21:00', '20:59', { kind: 'night', seconds: 59 }],
  ['2027-01-07', 'a night of any length that ends at 21:00', '20:59', { kind: 'night', seconds: 60 }],
  ['2027-01-07', 'a night that ends in the morning', '23:00', { kind: 'night', seconds: 28_800, isLong: true }],
])('%s is the date of %s', (date, _, time, session) => {
  expect(sessionDate({ ...at(time), ...session })).toBe(date);
});

test('of old kinds, only a guessed night that lies wholly by day is guessed again', () => {
  const nap = { ...at('05:00'), kind: 'night', isKindChosen: false, seconds: 18 * 3600 };
  const others = [{ seconds: nap.seconds + 1 }, at('04:59'), { isKindChosen: true }, { kind: 'reading' }];
  expect(isGuessedAgain(nap)).toBe(true);
  expect(others.filter((change) => isGuessedAgain({ ...nap, ...change }))).toEqual([]);
});

test('a whole night has the figures that its parts would have as one recording, and all their tags', () => {
  const anyPart = fc.array(fc.record({ spo2: fc.option(fc.integer({ min: 80, max: 100 })) }), { minLength: 1 });
  const figuresOf = (parts) => {
    const samples = parts.flatMap((frames, n) =>
      frames.map((frame, second) => ({
        ...toReading({ ...frame, pr: 60 + n, signalOk: true }),
        second: n * 99 + second,
      })),
    );
    return summarise(trackOf(samples));
  };
  forAll([fc.array(anyPart, { minLength: 1, maxLength: 4 })], (parts) => {
    const sessions = parts.map((_, n) => ({
      ...figuresOf(parts.map((frames, other) => (other === n ? frames : []))),
      ...{ localDate: '2027-01-07', tags: ['Stress', `Part ${n}`] },
    }));
    const [night, next] = wholeNights([...sessions, { ...sessions[0], localDate: '2027-01-08' }]);
    const { summary, spo2Below, validCount } = figuresOf(parts);
    for (const figures of Object.values(summary)) if (figures) figures.avg = expect.closeTo(figures.avg, 9);
    expect(night).toMatchObject({ summary, spo2Below, validCount, parts: sessions });
    expect([night.tags.length, next.parts.length]).toEqual([parts.length + 1, 1]);
  });
});

test('a clock change is found only in the zone that the session began in', () => {
  const change = { at: Date.UTC(2027, 2, 14, 7), offset: -240 };
  const newYork = (moment) => (moment < change.at ? -300 : -240);
  const night = { startedAt: change.at - 3 * 3_600_000 - 123, utcOffset: -300, seconds: 28_800 };
  expect(findClockChange(night, newYork)).toEqual(change);
  expect(findClockChange({ ...night, seconds: 3 * 3600 }, newYork)).toBeNull();
  expect(findClockChange({ ...night, utcOffset: 60 }, newYork)).toBeNull();
});
