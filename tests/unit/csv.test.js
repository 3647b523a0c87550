import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { toReading } from '../../rules/samples/readings';
import { summarise } from '../../rules/samples/summariser';
import { trackOf } from '../../rules/samples/track';
import { textCell } from '../../rules/sharing/csvStyle';
import { samplesCsv } from '../../rules/sharing/samplesCsv';
import { sessionsCsv } from '../../rules/sharing/sessionsCsv';
import { anyFrame, forAll } from './properties';

const read = (csv, { decimalComma }) => parse(csv, { columns: true, bom: true, delimiter: decimalComma ? ';' : ',' });
const trackWith = (frames, step = 1) => trackOf(frames.map((one, at) => ({ ...toReading(one), second: at * step })));

test('a CSV of samples reads back to them, in either style, at any UTC offset and from any second', () => {
  const ZONES = { 0: '+00:00', '-480': '-08:00', '-210': '-03:30', 345: '+05:45', 780: '+13:00' };
  const offset = fc.constantFrom(...Object.keys(ZONES).map(Number));
  const given = [fc.array(anyFrame), fc.integer({ min: 1e12, max: 2e12 }), offset, fc.boolean(), fc.nat(300)];
  forAll(given, (frames, startedAt, utcOffset, decimalComma, cut) => {
    const [session, track] = [{ id: 'a', type: 'spot', kind: 'night', startedAt, utcOffset }, trackWith(frames, 37)];
    const { header, rows } = samplesCsv({ withSession: true, decimalComma });
    const table = read(header + rows(session, track, 0, cut) + rows(session, track, cut), { decimalComma });
    const written = (cell) => String(cell ?? '').replace('.', decimalComma ? ',' : '.');

    expect(table.map((row) => [Date.parse(row.time), ...Object.values(row).slice(3, -3)])).toEqual(
      frames
        .map(toReading)
        .map((s, at) => [
          (Math.floor(startedAt / 1000) + at * 37) * 1000,
          ...[at * 37, s.spo2, s.pr, s.pi, s.rrp, s.pvi, s.rrpConfidence, s.pviConfidence, s.signalOk].map(written),
        ]),
    );
    for (const row of table) {
      expect(Object.entries(row).at(-1)).toEqual(['session_kind', 'night']);
      expect([row.local_time_iso + ZONES[utcOffset], row.local_time]).toEqual([
        row.time,
        row.local_time_iso.replace('T', ' '),
      ]);
    }
  });
});

describe('a night across New York’s clock change', () => {
  const changedAt = Date.parse('2027-03-14T07:00:00Z');
  const track = trackWith([95, 95, 88, 97, 95, 96].map((spo2) => ({ spo2, pr: 60, pi: 2.6, signalOk: true })));
  const night = {
    ...summarise(track),
    ...{ id: 'a', type: 'spot', kind: 'night', isLong: true, isTrimmed: false, localDate: '2027-03-14' },
    ...{ startedAt: changedAt - 2000, endedAt: changedAt + 4000, utcOffset: -300, tags: ['A.b', 'Stress'] },
    clockChange: { at: changedAt, offset: -240 },
    note: 'Woke; slept, "well".',
  };
  const limits = { spo2: { low: 90, high: 100 } };

  function rowOf(session, options) {
    const { header, rows } = sessionsCsv({ limits, ...options });
    return read(header + rows([session]), options)[0];
  }

  test('has each sample at the time that the clock read', () => {
    const { header, rows } = samplesCsv({});
    expect(read(header + rows(night, track, 1, 3), {}).map((row) => [row.time, row.local_time])).toEqual([
      ['2027-03-14T01:59:59-05:00', '2027-03-14 01:59:59'],
      ['2027-03-14T03:00:00-04:00', '2027-03-14 03:00:00'],
    ]);
  });

  test('has its kind and measures after the columns of earlier releases', () => {
    const row = rowOf(night, { withTags: true, withNote: true });
    expect(Object.keys(row).join()).toMatch(/^session_id,session_type,long,date,.*,recovery_drop,tags,note,kind,/);
    expect(row).toMatchObject({
      ...{ start: '2027-03-14T01:59:58-05:00', end: '2027-03-14T03:00:04-04:00', local_end: '2027-03-14 03:00:04' },
      ...{ duration_s: '6', spo2_avg: '94.33', kind: 'night', trimmed: 'false', night_lowest_spo2: '88' },
      ...{ night_spo2_limit: '90', night_time_below_s: '1', night_times_below: '1' },
    });
  });

  test('has decimal commas in its numbers alone', () => {
    expect(rowOf(night, { decimalComma: true, withTags: true, withNote: true })).toMatchObject({
      ...{ spo2_avg: '94,33', pi_min: '2,6', tags: 'A.b, Stress', note: night.note },
    });
  });

  test('has no time below with the limit off or as a reading, and under the region flag no such column', () => {
    expect(rowOf(night, { limits: {} })).toMatchObject({ night_lowest_spo2: '88', night_time_below_s: '' });
    expect(rowOf({ ...night, kind: 'reading' }, {})).toMatchObject({ night_lowest_spo2: '', night_times_below: '' });
    const columns = Object.keys(rowOf(night, { limits: {}, regionFeaturesDisabled: true }));
    expect(columns.filter((name) => /recovery|limit|below/.test(name))).toEqual([]);
  });
});

test.each(['Mar 3', '1e5', 'TRUE', 'Wahr ', '3/4', '=1+1', ' +A1', '@home', '#N/A', '＝A', '٣', "'quoted"])(
  'the note %j is marked as text',
  (note) => expect(textCell(note)).toBe(`"'${note}"`),
);

test.each(['Poor sleep', 'True story', 'سلام', 'Late,\nagain'])('the note %j needs no mark', (note) =>
  expect(textCell(note)).toBe(`"${note}"`),
);
