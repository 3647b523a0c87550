import { createOverlapFilter } from '../../rules/importing/overlap';
import { readFile } from '../../rules/importing/readFile';
import { toReading } from '../../rules/samples/readings';
import { trackOf } from '../../rules/samples/track';
import { DIALECTS, makersCsv, readCsv, steadyValues } from '../support/csvFiles';

const START = '2026-01-15T22:15:00Z';
const OWN =
  'time,elapsed_s,spo2_percent,pr_per_min,pi_percent,rrp_per_min,pvi_percent,rrp_confidence,pvi_confidence,signal_ok';

const iso = (at) => new Date(at).toISOString().replace('.000', '');
const spans = ({ sessions }) => sessions.map(({ startedAt, seconds }) => [iso(startedAt), seconds]);
const valuesOf = ({ samples }) => samples.map(({ second, spo2, pr }) => [second, spo2, pr]);
const refusal = (...args) => readCsv(...args).then(spans, ({ message }) => message);
const lines = (text, change) => change(text.trimEnd().split('\n')).join('\n');
const rowsOf = (text) => text.slice(text.indexOf('\n') + 1);
const contec = (options) => makersCsv('contec', { start: START, ...options });

/** Six rows a second apart, where `##` stands for the seconds. */
const sixRows = (header, row) => [header, ...[10, 11, 12, 13, 14, 15].map((s) => row.replaceAll('##', s))].join('\n');

describe.each(Object.keys(DIALECTS))('%s', (dialect) => {
  const values = (row) => ({ 0: {}, 4: {}, 6: { pr: 127 }, 19: {} })[row] ?? { ...steadyValues(row), pi: 2.5 };
  const clean = makersCsv(dialect, { start: START, values });
  const outsideQuotes = (text, from, to) =>
    text.replace(new RegExp(`"[^"]*"|${from}`, 'g'), (it) => (it[0] === '"' ? it : to));
  const reversed = (line) => outsideQuotes(line, ',', '|').split('|').reverse().join();

  test('gives its readings, and takes no marker for a value', async () => {
    const result = await readCsv(clean);
    expect(spans(result)).toEqual([['2026-01-15T22:15:01Z', 18]]);
    const rows = Array.from({ length: 20 }, (_, row) => [row - 1, values(row).spo2 ?? null, values(row).pr]);
    expect(valuesOf(result.sessions[0])).toEqual(rows.filter(([, , pr]) => pr));
    expect(result.asked).toBeNull();
  });

  test.each([
    ['semicolons and decimal commas', (text) => outsideQuotes(text, ',', ';').replaceAll('2.5', '2,5')],
    ['tabs', (text) => outsideQuotes(text, ',', '\t')],
    ['a byte order mark and CRLF', (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`],
    ['CR', (text) => text.replaceAll('\n', '\r')],
    ['capitals', (text) => text.toUpperCase()],
    ['its columns in reverse', (text) => lines(text, (all) => all.map(reversed))],
    [
      'a title, empty rows and a total',
      (text) => `My night, at home\n\n${text.replaceAll('\n', '\n\n')},,,\nTotal,9,9,9`,
    ],
    ['its header again', (text) => lines(text, (all) => [...all.slice(0, 9), all[0], ...all.slice(9)])],
  ])('is the same with %s', async (_, change) => {
    const { sessions } = await readCsv(clean);
    expect((await readCsv(change(clean))).sessions).toEqual(sessions);
    expect((await readCsv(change(clean), { atOnce: 191 })).sessions).toEqual(sessions);
  });
});

describe('columns', () => {
  const viHealth = rowsOf(makersCsv('viHealth', { start: START }));

  test.each([
    'Время,Уровень кислорода,Частота пульса,Движение,Напоминание O₂,Напоминание PR',
    'Time,SpO2(%),Pulse Rate(bmp),Movimiento,Vibración,Aviso',
    '时间,血氧,脉率,体动,血氧提醒,脉率提醒',
  ])('ViHealth is known under %s', async (header) => {
    const { source, sessions } = await readCsv(`${header}\n${viHealth}`);
    expect([source, valuesOf(sessions[0])[1]]).toEqual(['ViHealth', [1, 95, 59]]);
  });

  test.each([
    ['', 'The file is empty.'],
    ['DATE,TIME,SPO2,PULSE\n', 'It has no rows of readings.'],
    [Buffer.from([0x50, 0x4b, 3, 4, 0, 0, 200]), 'Export a CSV'],
    [Buffer.from(`\ufeff${contec()}`, 'utf16le'), 'UTF-16'],
    [sixRows('Date,Weight,Fat', '2026-01-15 07:00:##,82,24'), 'It has no column for SpO2 or the pulse.'],
    [sixRows('Zeit,Puls,Sauerstoff,Bewegung', '07:00:## Jan 15 2026,61,96,0'), 'no header that names'],
    [sixRows('Time,SpO2,SpO2,Pulse', '2026-01-15 07:00:##,96,90,61'), 'more than one column for “SpO2”'],
    ['session_id,date,start,spo2_avg,pr_avg\n', 'one row for each session'],
    [sixRows('Time,SpO2,Pulse,PI', '2026-01-15 07:00:##,96,61,2,5'), 'Row 2 has more cells'],
    [sixRows('Time,SpO2,Pulse', '2026-01-15 07:00:##,0.96,61'), 'Row 2 has “0.96” for SpO2'],
    [sixRows(OWN, '2026-01-15T07:00:##Z,0,96,61,,,,,,maybe'), 'Row 2 has “maybe” for signal_ok'],
    [contec().replace(', 96, 60', ', 60'), 'Row 4 has too few cells.'],
    [contec().replace(', 96, 60', ', about 96, 60'), 'Row 4 has “about 96” for SpO2'],
    [contec().replace(', 96, 60', ',"96, 60'), 'Row 4 has a quotation mark'],
    [contec().replace('22:15:02', '22:75:02'), 'Row 4 has “2026-01-15 22:75:02”'],
    [contec().replace(/:\d\d,/g, ','), 'lost their seconds'],
    [contec({ rows: 200 }).replace(/:\d\d,/g, ':00,'), 'lost their seconds'],
    [contec().replaceAll('2026-01-15', '46037'), 'a plain number for its date'],
    [contec() + makersCsv('viHealth', { start: START }), 'Row 22 begins a file with other columns.'],
    [contec({ step: 6 }), 'Its rows are 6 seconds apart'],
    [contec({ rows: 4 }), 'no session with 5 seconds'],
    [contec({ start: '1970-01-01T00:00:00Z' }), 'clock was not set'],
    [contec({ start: '2027-01-08T00:00:00Z' }), 'Its dates are in the future'],
    [contec({ step: 600 }), 'Its rows are 600 seconds apart'],
    [contec({ rows: 99 }) + contec({ start: '2026-01-16T22:15:00Z', step: 6 }), 'Its rows are 6 seconds apart'],
    [lines(contec(), ([header, ...rows]) => [header, ...rows.reverse()]), 'run backwards'],
  ])('refusal %# names its cause', async (content, cause) => expect(await refusal(content)).toContain(cause));

  test.each([
    ['time,spo2,HR', '96,61'],
    ['timestamp,spo2_pct,pulse_bpm', '96,61'],
    ['Time,HR,SpO2,Pulse', '99,96,61'],
  ])('a logger’s %s is read', async (header, cells) => {
    const { sessions } = await readCsv(sixRows(header, `2026-01-15 07:00:##,${cells}`));
    expect(valuesOf(sessions[0])[0]).toEqual([0, 96, 61]);
  });

  test.each([
    ['timestamp_utc', '2026-01-15 22:15:##'],
    ['timestamp_utc', '2026-01-15T22:15:##+00:00'],
    ['timestamp_utc', '17685153##'],
    ['Time (UTC)', '2026-01-15 22:15:##'],
  ])('%s as %s is UTC, and is shown by the phone’s clock', async (name, cell) => {
    const result = await readCsv(sixRows(`${name},SpO2,HR`, `${cell},96,61`), { zoneOffsetAt: () => 120 });
    expect([spans(result), result.sessions[0].utcOffset]).toEqual([[['2026-01-15T22:15:10Z', 6]], 120]);
  });

  test('a file of over 100 MB is not opened', async () => {
    const open = jest.fn();
    await expect(readFile({ name: 'a.csv', size: 100e6 + 1, open }, {})).rejects.toThrow('over 100 MB');
    expect(open).not.toHaveBeenCalled();
  });

  test('a last row that was cut short is left out and counted', async () => {
    const result = await readCsv(contec().slice(0, -6));
    expect([result.sessions[0].seconds, result.leftOut.unreadRows]).toEqual([19, 1]);
  });

  test('a quoted cell can hold a line end, wherever a chunk ends', async () => {
    const text = sixRows('Time,SpO2,Pulse,Note', '2026-01-15 07:00:##,96,61,"up,\r\nthen down"');
    for (let atOnce = 30; atOnce < 80; atOnce++) expect((await readCsv(text, { atOnce })).sessions[0].seconds).toBe(6);
  });
});

describe('values', () => {
  const first = async (cells) =>
    (await readCsv(sixRows('Time;SpO2;PR;PI;RRp;PVI', `2026-01-15 07:00:##;${cells}`))).sessions[0].samples[0];

  test.each([
    ['0;61;0;3;101', { spo2: null, pr: 61, pi: null, rrp: null, pvi: null }],
    ['96;65.535;#DIV/0!;n/a;--', { spo2: 96, pr: null, pi: null, rrp: null, pvi: null }],
    [
      '96 %;61.0;0,25;1.4E+01;0',
      { spo2: 96, pr: 61, pi: 0.25, rrp: 14, rrpConfidence: 'high', pvi: 0, pviConfidence: 'low' },
    ],
  ])('%s', async (cells, sample) => expect(await first(cells)).toMatchObject(sample));

  test('our own flagged rows stay, at the ends too', async () => {
    const oks = ['FALSCH', 'WAHR', 'WAHR', 'FALSCH', 'WAHR', 'WAHR', 'WAHR', 'FALSCH'];
    const rows = oks.map(
      (ok, s) => `x,recovery,2026-01-15T07:00:0${s}+05:30,${s},${ok === 'WAHR' ? '96,61' : ','},,,,,,${ok}`,
    );
    const [session] = (await readCsv([`session_id,session_type,${OWN}`, ...rows].join('\n'))).sessions;
    expect(session.samples.map(({ signalOk }) => signalOk)).toEqual(oks.map((ok) => ok === 'WAHR'));
    expect(session).toMatchObject({ startedAt: Date.parse('2026-01-15T01:30:00Z'), utcOffset: 330, kind: 'recovery' });
  });
});

describe('dates', () => {
  test.each([
    '22:15:## Jan 15 2026',
    '10:15:## PM Jan 15，2026',
    '10:15:##\u202fp. m. 15 ene 2026',
    '22:15:## 15 янв. 2026',
    '15.01.2026 22:15:##',
    '1/15/26 10:15:## pm',
    '15-Jan-26 22:15:##',
    'Thursday, January 15, 2026 22:15:##',
    '2026/1/15 下午10:15:##',
    '2026年1月15日 22:15:##',
    '2026-01-15T22:15:##.000Z',
    '2026-01-15 17:15:## -0500',
  ])('%s', async (stamp) => {
    const result = await readCsv(sixRows('Time;SpO2;Pulse', `${stamp};96;61`));
    expect([spans(result), result.asked]).toEqual([[['2026-01-15T22:15:10Z', 6]], null]);
  });

  test.each([
    '22:15:##',
    '2026-02-30 22:15:##',
    '2026-01-15 22:15:## EST',
    '15 jui 2026 22:15:##',
    // November in Polish, and October in Croatian.
    '15 lis 2026 22:15:##',
    '1/15/26 13:15:## AM',
  ])('%s is refused', async (stamp) =>
    expect(await refusal(sixRows('Time;SpO2;Pulse', `${stamp};96;61`))).toContain('Row 2 has'),
  );

  test.each([
    'ian. feb. mar. apr. mai iun. iul. aug. sept. oct. nov. dec.',
    'Jän Februar Mrz April Mai Juni Juli Aug Sep Okt Nov Dez',
    'janv. févr. mars avr. mai juin juil. août sept. oct. nov. déc.',
    'gen fev mrt abr mei giu lug ago set out noviembre dic',
    'янв. февраль марта апр. мая июнь июля авг. сент. окт. нояб. дек.',
  ])('the months %s', async (names) => {
    for (const [month, name] of names.split(' ').entries()) {
      const { sessions } = await readCsv(sixRows('Time,SpO2,Pulse', `22:15:## ${name} 15 2026,96,61`));
      expect([name, new Date(sessions[0].startedAt).getUTCMonth()]).toEqual([name, month]);
    }
  });

  test('tomorrow is read, and the day after is not', async () => {
    const result = await readCsv(contec({ start: '2027-01-07T23:59:50Z' }));
    expect([spans(result), result.leftOut.strayRows]).toEqual([[['2027-01-07T23:59:50Z', 10]], 10]);
  });

  test('12 AM is midnight and 12 PM is noon', async () => {
    for (const start of ['2026-01-15T23:59:50Z', '2026-01-15T11:59:50Z', '2026-01-15T12:59:50Z']) {
      expect(spans(await readCsv(makersCsv('emay', { start })))).toEqual([[start, 20]]);
    }
  });

  describe.each(['viHealthDayFirst', 'emay'])('the order of day and month in %s', (dialect) => {
    const start = '2026-08-02T10:00:00Z';
    const wrong = dialect === 'emay' ? 'dmy' : 'mdy';

    test.each([
      ['midnight', '2026-08-02T23:59:50Z', 'a.csv'],
      ['the name', start, 'O2Ring_20260802100000.csv'],
      ['the name, in milliseconds', start, `O2Ring_${Date.parse(start)} (1).csv`],
      ['the other lying in the future', '2027-01-03T10:00:00Z', 'a.csv'],
    ])('is settled by %s', async (_, from, name) => {
      const result = await readCsv(makersCsv(dialect, { start: from }), { name, order: wrong });
      expect([spans(result), result.asked]).toEqual([[[from, 20]], null]);
    });

    test('is otherwise asked, even where one order makes two days follow each other', async () => {
      const text = makersCsv(dialect, { start }) + rowsOf(makersCsv(dialect, { start: '2026-09-02T10:00:00Z' }));
      const { asked, sessions } = await readCsv(text, { name: 'O2Ring_20261201100000.csv', order: wrong });
      expect([asked.dmy, asked.mdy].sort()).toEqual(['2026-02-08', '2026-08-02']);
      expect(iso(sessions[0].startedAt)).toBe('2026-02-08T10:00:00Z');
    });
  });

  test('a file with both orders is refused', async () => {
    const text = `${sixRows('Time,SpO2,Pulse', '13/01/2026 07:00:##,96,61')}\n01/14/2026 07:00:00,96,61\n01/14/2026 07:00:01,96,61`;
    expect(await refusal(text)).toBe('Row 2 has the day before the month, and row 8 has it after.');
  });
});

describe('times', () => {
  const [spring, autumn] = ['2026-03-29T01:00:00Z', '2026-10-25T01:00:00Z'].map(Date.parse);
  const berlin = (at) => (at >= spring && at < autumn ? 120 : 60);

  test.each([
    ['follows the clocks forward', spring, berlin],
    ['follows the clocks back', autumn, berlin],
    ['counts on as they go forward', spring, () => 60],
    ['counts on as they go back', autumn, () => 120],
  ])('a night that %s is one session', async (_, change, offsetAt) => {
    const start = iso(change - 1200_000);
    const text = makersCsv('viHealth', { start, rows: 1500, step: 4, offsetAt });
    const result = await readCsv(text, { zoneOffsetAt: berlin });
    expect(spans(result)).toEqual([[start, 6000]]);
    expect(result.sessions[0]).toMatchObject({
      utcOffset: berlin(change - 1),
      clockChange: { at: change, offset: berlin(change) },
    });
  });

  test('a row that is repeated in the hour that comes twice does not jump to the second', async () => {
    const start = iso(autumn - 1200_000);
    const text = lines(contec({ start, offsetAt: berlin }), (all) => [...all.slice(0, 9), ...all.slice(8)]);
    expect(spans(await readCsv(text, { zoneOffsetAt: berlin }))).toEqual([[start, 20]]);
  });

  test('a Unix time wins over the phone’s zone, and the clock beside it gives the offset, even without seconds', async () => {
    const start = '2026-08-02T22:15:40Z';
    const text = makersCsv('masimo', { start, offsetAt: () => 345 });
    for (const saved of [text, text.replace(/:\d\d AM/g, ' AM')]) {
      const { sessions, asked } = await readCsv(saved, { zoneOffsetAt: berlin });
      expect([iso(sessions[0].startedAt), sessions[0].utcOffset, asked]).toEqual([start, 345, null]);
    }
  });

  test('a row stands for the step, or until the next row', async () => {
    const seconds = ['00', '04', '08', '10', '20', '24'];
    const text = ['Time,SpO2,PR', ...seconds.map((s, row) => `2026-01-15 07:00:${s},${90 + row},60`)].join('\n');
    const { samples, seconds: length } = (await readCsv(text)).sessions[0];
    const digits = Array.from({ length }, (_, at) => (samples.find(({ second }) => second === at)?.spo2 ?? 99) - 90);
    expect(digits.join('').replaceAll('9', '-')).toBe('00001111223333------44445555');
  });

  test.each([
    ['repeats a second', '2026-01-15, 22:15:07, 70, 70'],
    ['goes back', '2026-01-15, 22:15:03, 70, 70'],
    ['is hours behind', '2026-01-15, 02:15:08, 70, 70'],
    ['is minutes ahead', '2026-01-15, 22:17:08, 70, 70'],
    ['is an hour ahead', '2026-01-15, 23:15:08, 70, 70'],
    ['is a month ahead', '2026-02-15, 22:15:08, 70, 70'],
    ['is dated 1970', '1970-01-01, 00:00:00, 70, 70'],
    ['is dated years ahead', '2099-01-01, 22:15:08, 70, 70'],
  ])('a row that %s is left out and counted', async (_, row) => {
    const result = await readCsv(lines(contec(), (all) => [...all.slice(0, 9), row, ...all.slice(9)]));
    expect(result.sessions).toEqual((await readCsv(contec())).sessions);
    expect(result.leftOut.strayRows).toBe(1);
  });

  test.each(['21', '23'])('a row with the hour %s costs no other row, wherever it stands', async (hour) => {
    for (let row = 0; row < 20; row++) {
      const text = lines(contec(), (all) =>
        all.map((line, at) => (at === row + 1 ? line.replace('22:', `${hour}:`) : line)),
      );
      expect([row, (await readCsv(text)).sessions.map(({ samples }) => samples.length)]).toEqual([row, [19]]);
    }
  });

  test('a stray row in the hour that comes twice does not send the rest back to the first', async () => {
    const start = iso(autumn - 600_000);
    const text = contec({ start, rows: 400, step: 4, offsetAt: berlin }).replace('02:05:00', '00:05:00');
    expect(spans(await readCsv(text, { zoneOffsetAt: berlin }))).toEqual([[start, 1600]]);
  });
});

describe('sessions', () => {
  const later = (seconds) => iso(Date.parse(START) + seconds * 1000);
  const lengths = async (text) => (await readCsv(text)).sessions.map(({ seconds }) => seconds);

  test.each([
    [20, 300, [339]],
    [20, 301, [20, 20]],
    [1800, 3600, [5419]],
    [1800, 3601, [1800, 20]],
  ])('%i seconds, and then a valid sample after %i, give %j', async (rows, pause, expected) => {
    expect(await lengths(contec({ rows }) + rowsOf(contec({ start: later(rows - 1 + pause) })))).toEqual(expected);
  });

  test('one ends with the last whole row of its 24 hours', async () => {
    const values = (row) => (row === 1 ? {} : steadyValues(row));
    const text = lines(contec({ rows: 17_290, step: 5, values }), (all) => [
      all[0],
      all[1].replace(':00,', ':02,'),
      ...all.slice(2),
    ]);
    expect(await lengths(text)).toEqual([86_398, 50]);
  });

  test('the session column cuts, and what is too short is counted', async () => {
    const values = (row) => ({ ...steadyValues(row), session: row < 8 ? 0 : row < 12 ? 1 : 2 });
    const { sessions, leftOut } = await readCsv(makersCsv('masimo', { start: START, values }));
    expect([sessions.map(({ seconds }) => seconds), leftOut.shortSessions]).toEqual([[8, 8], 1]);
  });

  test.each([
    ['with', (text) => text],
    ['without', rowsOf],
  ])('files that were joined %s their headers can come in any order, each with its step', async (_, second) => {
    expect(spans(await readCsv(contec({ start: later(7200), rows: 99 }) + second(contec({ step: 4 }))))).toEqual([
      [later(7200), 99],
      [START, 80],
    ]);
  });

  test('a step can change within a session', async () => {
    const text = contec({ rows: 99 }) + contec({ start: later(99), step: 4 }) + contec({ start: later(179) });
    expect((await readCsv(text)).sessions.map(({ samples }) => samples.length)).toEqual([199]);
  });

  test('our own file keeps its gaps, at the start too, and is cut where its elapsed time starts again', async () => {
    const own = (time, elapsed) => rowsOf(sixRows(OWN, `2026-01-15T${time}:##Z,${elapsed}##,96,61,,,,,,true`));
    expect(await lengths([OWN, own('07:00', ''), own('09:00', 72), own('09:01', '')].join('\n'))).toEqual([7216, 16]);
  });
});

describe('overlaps', () => {
  const ZERO = Date.parse('2026-01-15T23:55:00Z');
  const span = ([from, to]) => ({ startedAt: ZERO + from * 1000, seconds: Math.round(to - from) });

  function partsOf([from, to], stored, { isValid = () => true, ...facts } = {}) {
    const sampleOf = (_, second) => ({ second, ...toReading({ spo2: 96, signalOk: isValid(from + second) }) });
    const track = trackOf(Array.from({ length: to - from }, sampleOf));
    return createOverlapFilter(stored.map(span))({ ...span([from, to]), utcOffset: 60, track, ...facts }).parts;
  }
  const endsOf = ({ startedAt, seconds }) => [0, seconds].map((second) => (startedAt - ZERO) / 1000 + second);

  test.each([
    ['all of it', '0-900', ''],
    ['a recording of it, which began within a second', '0.7-900.7', ''],
    ['its middle', '300-600', '0-300 600-900'],
    ['all but under 5 minutes', '299-600', '600-900'],
    ['sessions that overlap each other', '50-400 100-200 800-2000', '400-800'],
    ['only its neighbours', '900-999 2000-3000', '0-900'],
  ])('where the profile has %s', (_, stored, added) => {
    const parts = partsOf(
      [0, 900],
      stored.split(' ').map((one) => one.split('-').map(Number)),
    );
    expect(parts.map((part) => endsOf(part).join('-')).join(' ')).toBe(added);
  });

  test('a short session is not lost to the second that it shares with the one before', () => {
    expect(partsOf([0, 63], [[-600, 1]]).map(endsOf)).toEqual([[1, 63]]);
    expect(partsOf([0, 63], [[-600, 3]])).toEqual([]);
  });

  test('a cut end moves in to a valid sample, and the others stay', () => {
    const isValid = (second) => second % 100 >= 10 && second % 100 < 90;
    expect(partsOf([0, 900], [[400, 500]], { isValid }).flatMap(endsOf)).toEqual([0, 390, 510, 900]);
  });

  test('each part has its own offset, and a clock change only if that lies within it', () => {
    const clockChange = { at: ZERO + 500_000, offset: 120 };
    const stored = [300, 700].map((from) => [from, from + 10]);
    expect(partsOf([0, 1100], stored, { clockChange })).toMatchObject([
      { utcOffset: 60, clockChange: null },
      { utcOffset: 60, clockChange },
      { utcOffset: 120, clockChange: null },
    ]);
  });
});
