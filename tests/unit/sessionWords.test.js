import { describeCaveats, describeWhen } from '../../rules/sessions/sessionWords';

const plain = (text) => text.replace(/\p{Cf}/gu, '').replace(/\s/g, ' ');

test('a night across a clock change ends at the time that the clock read, and lasts the time that passed', () => {
  const startedAt = Date.UTC(2027, 2, 14, 4);
  const clockChange = { at: Date.UTC(2027, 2, 14, 7), offset: -240 };
  const { dates, times, duration } = describeWhen({
    startedAt,
    endedAt: startedAt + 7 * 3600_000,
    seconds: 7 * 3600,
    utcOffset: -300,
    clockChange,
  });
  expect([plain(dates), plain(times), duration]).toEqual(['Mar 13 – Mar 14, 2027', '11:00 PM – 7:00 AM', '7 h']);
});

test.each([
  [{}, ''],
  [{ validCount: 999 }, 'Good signal for 99% of the time.'],
  [{ validCount: 5 }, 'Good signal for under 1% of the time.'],
  [{ isTrimmed: true, recordedSeconds: 1200, source: 'ViHealth' }, 'Trimmed by 3 min 20 s. Imported from ViHealth.'],
  [{ isTrimmed: true, recordedSeconds: 22_290, seconds: 22_270, validCount: 22_270 }, 'Trimmed by 20 s.'],
])('the caveats of %j are "%s"', (change, words) => {
  expect(describeCaveats({ seconds: 1000, validCount: 1000, ...change })).toBe(words);
});
