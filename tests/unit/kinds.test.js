import { toReading } from '../../rules/samples/readings';
import { summarise } from '../../rules/samples/summariser';
import { trackOf } from '../../rules/samples/track';
import { sessionDate, guessKind } from '../../rules/sessions/sessionKinds';
import { findClockChange } from '../../rules/text/time';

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
  ['night', 'two hours, whatever the pulse and the hour', '12:00', [[7200, 150]]],
  ['reading', 'half an hour that ends at 23:00', '22:30', [[1800, 60]]],
  ['night', 'a second more', '22:30', [[1801, 60]]],
  ['night', 'half an hour from just before 05:00', '04:59', [[1800, 60]]],
  ['reading', 'half an hour from 05:00', '05:00', [[1800, 60]]],
  ['reading', 'half an hour only with its flagged tail', '02:00', [[1799, 60], [30]]],
])('%s: %s', (kind, _, time, parts) => {
  expect(guessKind(at(time), resultsOf(...parts))).toBe(kind);
});

test('a long session belongs to the date on which it ended, and any other to that on which it began', () => {
  expect([1799, 1800].map((seconds) => sessionDate(at('23:45'), resultsOf([seconds, 60])))).toEqual([
    '2027-01-06',
    '2027-01-07',
  ]);
});

test('a clock change is found only in the zone that the session began in', () => {
  const change = { at: Date.UTC(2027, 2, 14, 7), offset: -240 };
  const newYork = (moment) => (moment < change.at ? -300 : -240);
  const night = { startedAt: change.at - 3 * 3_600_000 - 123, utcOffset: -300, seconds: 28_800 };
  expect(findClockChange(night, newYork)).toEqual(change);
  expect(findClockChange({ ...night, seconds: 3 * 3600 }, newYork)).toBeNull();
  expect(findClockChange({ ...night, utcOffset: 60 }, newYork)).toBeNull();
});
