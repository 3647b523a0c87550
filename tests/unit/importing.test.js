import { withoutCovered } from '../../rules/importing/overlap';
import { readFile } from '../../rules/importing/readFile';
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
const sixRows = (header, row) => [header, ...[10, 11, 12, 13, 14, 15].map((s) => row.replace('##', s))].join('\n');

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
    [lines(contec(), ([header, ...rows]) => [header, ...rows.reverse()]), 'run backwards'],
  ])('refusal %# names its cause', async (content, cause) => expect(await refusal(content)).toContain(cause));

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

  test('our own flagged rows stay, between the first valid sample and the last', async () => {
    const oks = ['FALSCH', 'WAHR', 'WAHR', 'FALSCH', 'WAHR', 'WAHR', 'WAHR', 'FALSCH'];
    const rows = oks.map(
      (ok, s) => `x,recovery,2026-01-15T07:00:0${s}+05:30,${s},${ok === 'WAHR' ? '96,61' : ','},,,,,,${ok}`,
    );
    const [session] = (await readCsv([`session_id,session_type,${OWN}`, ...rows].join('\n'))).sessions;
    expect(session.samples.map(({ signalOk }) => signalOk)).toEqual([true, true, false, true, true, true]);
    expect(session).toMatchObject({ startedAt: Date.parse('2026-01-15T01:30:01Z'), utcOffset: 330, isRecovery: true });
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
    '1/15/26 13:15:## AM',
  ])('%s is refused', async (stamp) =>
    expect(await refusal(sixRows('Time;SpO2;Pulse', `${stamp};96;61`))).toContain('Row 2 has'),
  );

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
    ['is dated 1970', '1970-01-01, 00:00:00, 70, 70'],
    ['is dated years ahead', '2099-01-01, 22:15:08, 70, 70'],
  ])('a row that %s is left out and counted', async (_, row) => {
    const result = await readCsv(lines(contec(), (all) => [...all.slice(0, 9), row, ...all.slice(9)]));
    expect(result.sessions).toEqual((await readCsv(contec())).sessions);
    expect(result.leftOut.backwardRows).toBe(1);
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

  test('one ends at 24 hours', async () => {
    const values = (row) => (row === 1 ? {} : steadyValues(row));
    const text = lines(contec({ rows: 17_290, step: 5, values }), (all) => [
      all[0],
      all[1].replace(':00,', ':02,'),
      ...all.slice(2),
    ]);
    expect(await lengths(text)).toEqual([86_400, 48]);
  });

  test('the session column cuts, and what is too short is counted', async () => {
    const values = (row) => ({ ...steadyValues(row), session: row < 8 ? 0 : row < 12 ? 1 : 2 });
    const { sessions, leftOut } = await readCsv(makersCsv('masimo', { start: START, values }));
    expect([sessions.map(({ seconds }) => seconds), leftOut.shortSessions]).toEqual([[8, 8], 1]);
  });

  test('files that were joined with their headers can come in any order', async () => {
    const text = contec({ start: later(7200) }) + contec();
    expect(spans(await readCsv(text))).toEqual([
      [later(7200), 20],
      [START, 20],
    ]);
  });

  test('one is left out once over half of it is covered, and the longest wins', () => {
    const span = (from, to) => ({ startedAt: Date.parse('2026-01-15T23:59:00Z') + from * 1000, seconds: to - from });
    expect(withoutCovered([span(0, 100)], [span(0, 30), span(10, 30), span(80, 200)])).toHaveLength(1);
    expect(withoutCovered([span(0, 100)], [span(0, 30), span(79, 200)])).toEqual([]);
    expect(withoutCovered([span(10, 20), span(0, 100), span(0, 100)], [])).toEqual([span(0, 100)]);
  });
});
