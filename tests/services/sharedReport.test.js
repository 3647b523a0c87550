// What a shared text, image or report says, and what it keeps back.
import { createPhone } from '../support/phone';
import { draftFor, rowsOf, send, subjectFor, wordsOf } from '../support/sharing';
import { storeSession } from '../support/storedSessions';

const DAY_MS = 86_400_000;
const TODAY = Date.UTC(2027, 0, 6);
const WEEK = { from: '2026-12-31', to: '2027-01-06' };
const OUTPUTS = [
  { format: 'pdf' },
  { format: 'image' },
  { format: 'text' },
  { format: 'csv', rows: 'samples' },
  { format: 'csv', rows: 'sessions' },
];
let phone;

const store = (daysAgo, hour, seconds, frameAt, facts) =>
  storeSession(phone, { startedAt: TODAY - daysAgo * DAY_MS + hour * 3_600_000, seconds, frameAt, ...facts });

/** Half an hour at 96, with a dip of `seconds` from its second minute. */
const night = (daysAgo, { seconds, to }, facts) =>
  store(daysAgo, 2, 1800, (second) => ({ spo2: second >= 60 && second < 60 + seconds ? to : 96, pr: 50 }), facts);
const reading = (daysAgo, pr, facts) => store(daysAgo, 8, 10, () => ({ pr }), facts);
const recoveryTest = (daysAgo, pr60) =>
  store(daysAgo, 10, 63, (second) => ({ pr: second < 5 ? 160 : pr60 }), { type: 'recovery' });

const textFor = async (what, choices) =>
  draftFor(await subjectFor(phone, what), choices).text.message.replaceAll('\u202f', ' ');
const reportFor = async (what, choices) =>
  wordsOf(draftFor(await subjectFor(phone, what), { format: 'pdf', ...choices }).html);

async function start(options) {
  phone = await createPhone(options).setUp();
}

describe('with a name, a tag and a note', () => {
  const SECRETS = { withName: 'Ottoline', withTags: 'Nightcap', withNote: 'Quarrelled' };
  const TICKS = Array.from({ length: 8 }, (_, bits) =>
    Object.fromEntries(Object.keys(SECRETS).map((tick, place) => [tick, Boolean(bits & (1 << place))])),
  );
  let id;

  beforeAll(async () => {
    await start();
    id = await night(0, { seconds: 30, to: 85 }, { tags: [SECRETS.withTags], note: SECRETS.withNote });
    await reading(0, 60, { tags: [SECRETS.withTags] });
    await night(1, { seconds: 0 });
  });

  test.each([
    ['a session', () => id],
    ['a range', () => ({ kind: 'night' })],
    ['a range filtered by the tag', () => ({ kind: 'night', tag: SECRETS.withTags })],
  ])('each output of %s holds just what is ticked', async (_, what) => {
    const subject = await subjectFor(phone, what());
    for (const output of subject.session ? OUTPUTS.slice(0, -1) : OUTPUTS) {
      for (const ticks of TICKS) {
        const sent = await send(phone, draftFor(subject, { ...output, ...ticks }, { name: SECRETS.withName }));
        const found = (text) => Object.keys(SECRETS).filter((tick) => text.includes(SECRETS[tick]));
        const ticked = (...some) => some.filter((tick) => ticks[tick]);
        const inReport = ticked('withName', 'withTags', subject.session && 'withNote');
        const inCsv = output.rows === 'sessions' ? ticked('withTags', 'withNote') : [];
        expect([output, ticks, found(sent.message), found(sent.file), found(`${sent.subject} ${sent.url}`)]).toEqual([
          output,
          ticks,
          inReport,
          { pdf: inReport, image: inReport, csv: inCsv, text: [] }[output.format],
          [],
        ]);
      }
    }
  });

  test.each([
    [{ tag: SECRETS.withTags }, { withTags: false }, /A selection: only .*that have a certain tag\./],
    [{ tag: SECRETS.withTags }, { withTags: true }, /A selection: only .*tagged Nightcap\./],
    [{}, { kinds: ['night'] }, /A selection: only nights\./],
  ])('every output filtered by %j and %j says that it is a selection', async (filter, choices, words) => {
    const subject = await subjectFor(phone, filter);
    for (const output of OUTPUTS) {
      const { message, file, url } = await send(phone, draftFor(subject, { ...output, ...choices }));
      expect(message).toMatch(words);
      if (['pdf', 'image'].includes(output.format)) expect(file.replaceAll('\n', ' ')).toMatch(words);
      if (url) expect(url).toMatch('-selection');
    }
    expect(await textFor({})).not.toMatch('selection');
  });
});

describe('a session', () => {
  beforeEach(() => start());

  test('that is a night leads with its own measures, and its report has the bands', async () => {
    const id = await night(0, { seconds: 90, to: 84 }, { deviceId: phone.sensor.id });
    expect(await textFor(id)).toMatch(
      [
        'Night, Jan 6, 2027, 2:00 AM – 2:30 AM, 30 min',
        'Sensor: Masimo MightySat',
        'Limits: SpO2 at least 90%, Pulse 40 to 120 bpm, PI at least 0.3%, RRp 8 to 25 br/min, PVI at most 30%',
        '',
        'Lowest SpO2: 84%, at 2:01:00 AM, during 1 min 30 s below 90%',
        'Time below 90%: 1 min 30 s',
        'Times below 90%: 1',
        '',
        'SpO2: average 95.4%, min 84, max 96',
      ].join('\n'),
    );
    expect(await reportFor(id)).toMatch(
      '95 to 100% 28 min 30 s 95% 90 to 94% 0 s 0% 85 to 89% 0 s 0% 80 to 84% 1 min 30 s 5% Under 80% 0 s 0%',
    );
  });

  test('that is a night is printed on one time axis, and the ten minutes around its lowest are enlarged', async () => {
    const spo2At = (second) => (second >= 1200 && second < 1210 ? 79 : second >= 60 && second < 180 ? 88 : 96);
    const id = await store(0, 2, 1800, (second) => ({ spo2: spo2At(second) }));
    const { report } = draftFor(await subjectFor(phone, id));
    const { opening, details } = report.printed(500);
    const drawn = ({ charts }) => charts.map(({ measure, chart }) => `${measure.key} ${chart.first}-${chart.last}`);
    expect(opening.filter(({ charts }) => charts).map(drawn)).toEqual([
      ['spo2 0-1799', 'pr 0-1799'],
      ['spo2 900-1499'],
    ]);
    expect(details.map(drawn)).toEqual([['pi 0-1799', 'rrp 0-1799', 'pvi 0-1799']]);
    expect(await reportFor(id)).toMatch(
      'Lowest SpO2 79% at 2:20:00 AM, during 10 s below 90% Time below 90% 2 min 10 s ' +
        'Times below 90% 2 the longest for 2 min, from 2:01:00 AM',
    );
  });

  test('leaves each printed chart room for its values, however many words share its page', async () => {
    for (const id of [await night(0, { seconds: 90, to: 84 }), await reading(0, 60)]) {
      const subject = await subjectFor(phone, id);
      for (let words = 0; words <= 100; words += 10) {
        const session = { ...subject.session, note: 'WOKE '.repeat(words) };
        const choices = { format: 'pdf', withNote: true };
        const { html } = draftFor({ ...subject, session, sessions: [session] }, choices, { regionCode: 'US' });
        const heights = [...html.matchAll(/viewBox="0 0 \d+ (\d+)"/g)].map(([, height]) => Number(height));
        expect([heights.length >= 5, Math.min(...heights) >= 70, html.includes('NaN')]).toEqual([true, true, false]);
      }
    }
  });

  test('has one rounding in its text, its report and the CSV of sessions', async () => {
    const id = await store(0, 8, 10, (second) => ({ pi: second < 5 ? 1.78 : 1.79 }));
    const [{ pi_avg: inCsv }] = rowsOf(await send(phone, draftFor(await subjectFor(phone), { format: 'csv' })));
    for (const what of [id, {}]) {
      expect(await textFor(what)).toMatch(`PI: average ${inCsv}%`);
      expect(await reportFor(what)).toMatch(`(PI) ${inCsv}%`);
    }
  });

  test('that is short does not give its worst moment as a time of day', async () => {
    const id = await store(0, 8, 80, (second) => ({ spo2: second === 75 ? 85 : 96, pviConf: 'low' }));
    expect(await textFor(id)).toMatch('down to 85, 1 min 15 s after the start.');
    expect(await textFor(id)).toMatch('PVI: low confidence throughout, so no average.');
  });

  test('across a clock change has the times that the clock read', async () => {
    const startedAt = Date.parse('2027-03-14T06:59:30Z');
    const id = await night(
      0,
      { seconds: 5, to: 85 },
      { startedAt, utcOffset: -300, clockChange: { at: startedAt + 30_000, offset: -240 } },
    );
    for (const words of [await textFor(id), await reportFor(id)]) {
      expect(words).toMatch(/1:59\sAM – 3:29\sAM, 30 min[^]*at 3:00:30\sAM/);
    }
  });

  test('says that it was trimmed or imported, alone and in a range', async () => {
    const id = await night(0, { seconds: 0 }, { source: 'ViHealth' });
    await phone.until(phone.commands.trimSession(id, { from: 0, to: 1700 }));
    expect(await textFor(id)).toMatch(/Source: imported from ViHealth[^]*Trimmed by 1 min 40 s\./);
    await phone.until(phone.database.sessions.setKind(id, 'night'));
    expect(await reportFor({})).toMatch(
      /imported from ViHealth.*1 session is trimmed\..*Jan 6, 2027, 2:00 AM \(trimmed\)/,
    );
  });

  test('keeps what the user typed as text', async () => {
    const id = await reading(0, 60, { note: '</style></svg><script>$& "x"' });
    const { html } = draftFor(await subjectFor(phone, id), { format: 'pdf', withNote: true });
    expect(html).toContain('<dd>&#60;/style&#62;&#60;/svg&#62;&#60;script&#62;$&#38; &#34;x&#34;</dd>');
  });
});

describe('a range', () => {
  beforeAll(async () => {
    await start();
    for (let day = 0; day < 14; day++) {
      await night(day, { seconds: [60, 0, 600, 120, 30, 10, 90][day % 7], to: day === 4 ? 70 : 88 });
      await reading(day, (day < 7 ? 70 : 50) + (day % 2));
    }
    await reading(0, 80);
    await recoveryTest(1, 130);
    await recoveryTest(0, 163);
    await store(2, 9, 300, () => ({ pr: 150 }));
  });

  test('gives each kind apart, each day with the same weight, beside the range before', async () => {
    const [, nights, readings, tests, workouts] = (await textFor(WEEK)).split('\n\n');
    expect(nights.split('\n').slice(0, 5)).toEqual([
      '7 nights',
      'Lowest SpO2: 70%, on Jan 2, 2027',
      'SpO2: average 95.4%, 95.4 in the 7 days before, lowest night 93.3, highest night 96.0',
      'Nightly lows of SpO2: average 86.6%, 89.1 in the 7 days before, lowest night 70, highest night 96',
      'Time below 90%: average 2 min 10 s, 2 min 10 s in the 7 days before, lowest night 0 s, highest night 10 min',
    ]);
    expect(readings).toMatch(
      /^8 readings\n[^]*Pulse: average 71.1 bpm, 50.6 in the 7 days before, lowest day 70.0, highest day 75.0/,
    );
    expect(nights + readings).not.toMatch(/change|higher|lower/);
    expect(tests).toMatch(
      /^2 recovery tests\n.*\nRecovery drop: average 13.5 bpm, lowest day pulse rose 3, highest day 30$/,
    );
    expect(workouts).toMatch(/^1 workout\n[^]*\nPulse: average 150.0 bpm\n/);
  });

  test('has a row for each night and test, and reads the samples of only the two nights that it draws', async () => {
    const read = jest.spyOn(phone.database.samples, 'read');
    const report = await reportFor(WEEK);
    expect(read).toHaveBeenCalledTimes(2);
    expect(report).toMatch('Jan 4, 2027, 2:00 AM Jan 4, 2027, 2:30 AM 30 min 100% 93.3% 88% 10 min 1 50.0 bpm');
    expect(report.match(/2:30 AM 30 min/g)).toHaveLength(7);
    expect(report).toMatch(/The worst night, by time below [^J]*Jan 4, 2027.*A typical night[^J]*Jan 6, 2027/);
    expect(report).toMatch(/160 bpm 130 bpm 30 bpm .* 160 bpm 163 bpm pulse rose 3 bpm Workouts/);
  });

  test('has an image of the kind and measure in view, which for nights does not hide their dips', async () => {
    const { report } = draftFor(await subjectFor(phone, { ...WEEK, kind: 'night', measureKey: 'pr' }), {
      format: 'image',
    });
    expect(report.summaries.map(({ heading }) => heading)).toEqual(['7 nights']);
    expect(report.charts().map(({ measure }) => measure.key)).toEqual(['pr', 'spo2', 'lowest', 'timeBelow']);
  });
});

describe('a range hides no low value', () => {
  beforeEach(() => start());

  test('among good readings of the same day', async () => {
    for (const hour of [7, 8, 9, 10])
      await store(3, hour, 10, (second) => ({ spo2: hour === 9 ? 83 + 2 * (second % 2) : 97 }));
    // Its average is shown as 90.0, which is inside.
    await store(2, 8, 40, (second) => ({ spo2: second === 0 ? 89 : 90 }));
    const subject = await subjectFor(phone, WEEK);
    for (const format of ['text', 'image', 'pdf']) {
      const draft = draftFor(subject, { format });
      const words = wordsOf(draft.html || (await send(phone, draft))[format === 'text' ? 'message' : 'file']);
      expect(words).toMatch(/Lowest SpO2:? 83%,? on Jan 3, 2027, 9:00 AM/);
      expect(words).toMatch('1 reading with an average outside a limit Jan 3, 2027, 9:00 AM: SpO2 84.0%, below 90');
    }
  });

  test('behind many readings that are further outside another limit', async () => {
    for (let day = 0; day < 25; day++) await reading(day, 170 + day);
    await store(0, 7, 10, () => ({ spo2: 89 }));
    const [heading, ...lines] = (await textFor({})).split('\n\n')[2].split('\n');
    expect([heading, lines.length]).toEqual(['26 readings with an average outside a limit', 21]);
    expect([lines[0], lines[1], ...lines.slice(-2)]).toEqual([
      'Jan 6, 2027, 7:00 AM: SpO2 89.0%, below 90',
      'Dec 13, 2026, 8:00 AM: Pulse 194.0 bpm, above 120',
      'Dec 31, 2026, 8:00 AM: Pulse 176.0 bpm, above 120',
      'And 6 more, no further outside than these.',
    ]);
  });

  test('in a night of two parts, which is one row with both its ends and has the tags of both', async () => {
    const first = await night(1, { seconds: 60, to: 81 }, { startedAt: TODAY - 50 * 60_000 });
    await night(0, { seconds: 30, to: 88 }, { tags: ['Alcohol'] });
    for (const filter of [{}, { tag: 'Alcohol' }]) {
      const report = await reportFor(filter);
      expect(report).toMatch('1 night Lowest SpO2 81% on Jan 5 – Jan 6, 2027');
      expect(report).toMatch('Jan 5, 2027, 11:10 PM (2 parts) Jan 6, 2027, 2:30 AM 1 h 100% 95.7% 81% 1 min 30 s 2 ');
      expect(report).toMatch(/The night .*11:10 PM – 11:40 PM.*2:00 AM – 2:30 AM/);
      expect(draftFor(await subjectFor(phone, filter), { format: 'csv' }).sessions).toHaveLength(2);
    }
    expect(await textFor(first)).toMatch(/^Part of a night, /);
    expect(await textFor(first)).toMatch(
      'This is one of 2 parts. The whole night: 1 h, lowest SpO2 81%, 1 min 30 s below 90%.',
    );
  });
});

test('each sensor and each source of an import is named once', async () => {
  await start();
  for (const [day, source] of ['ViHealth', 'O2 Insight', 'ViHealth'].entries()) await reading(day + 1, 60, { source });
  expect(await textFor({})).toMatch(/2027\nSource: imported from ViHealth and O2 Insight\n/);
  await reading(0, 60, { deviceId: phone.sensor.id });
  await reading(5, 60);
  expect(await textFor({})).toMatch('\nSensor: Masimo MightySat and one that is not known\nSource: imported from');
});

test('findings go only with the tags', async () => {
  await start();
  const stressed = [0, 3, 4, 8, 10, 13, 17, 18];
  for (let day = 0; day < 20; day++) {
    await reading(day, (stressed.includes(day) ? 75 : 60) + (day % 3), {
      tags: stressed.includes(day) ? ['Stress'] : [],
    });
  }
  const finding = /Findings for readings\sWith Stress, pulse is about 15 bpm higher .*: 8 readings on 6 occasions\./;
  expect(await textFor({}, { withTags: true })).toMatch(finding);
  expect(await reportFor({}, { withTags: true })).toMatch(finding);
  expect(await reportFor({})).not.toMatch(/Findings|Stress/);
});

test('under the region flag nothing has a limit or a recovery figure', async () => {
  await start({ regionFeaturesDisabled: true });
  const ids = [await night(0, { seconds: 90, to: 84 }), await night(1, { seconds: 0 }), await recoveryTest(0, 123)];
  await reading(0, 130);
  await phone.relaunch();
  for (const what of [...ids, { kind: 'workout' }, { kind: 'night' }]) {
    const subject = await subjectFor(phone, what);
    for (const output of OUTPUTS) {
      const { message, file } = await send(phone, draftFor(subject, output, { regionFeaturesDisabled: true }));
      // A CSV keeps a session's type.
      const all = `${message} ${wordsOf(file).replaceAll(',recovery,', '')}`;
      expect(all).toMatch(/^(Night|Workout|Oximeter report)/);
      expect(all).not.toMatch(/limit|below|outside|recovery|drop|peak/i);
    }
  }
  expect(await reportFor({})).toMatch(
    /Lowest SpO2 84% .*Nightly lows of SpO2 90% 84 96.*The worst night, by lowest SpO2 [^J]*Jan 6/,
  );
});
