import { parse } from 'csv-parse/sync';
import Share from 'react-native-share';
import { composeReport, reportText } from '../../rules/sharing/report';
import { shareSheet } from '../../services/sharing/shareSheet';
import { csvBytes } from '../../state/shareSubjects';
import { fileSystem, readFile } from '../fakes/fileSystem';
import { createPhone } from '../support/phone';

const DAY_MS = 86_400_000;
const text = { subject: 'Subject', message: 'Text' };
let phone, long, short;

const range = (params) =>
  phone.until(
    phone.state('share').readRangeSubject(phone.profileId, { rangeKey: 'all', measureKey: 'spo2', ...params }),
  );
const sent = () => Share.open.mock.calls.at(-1)[0];
const rowsSent = () => parse(readFile(sent().url), { columns: true, bom: true });
const textOf = (subject, options) => reportText(composeReport(subject, { units: 'named', ...options })).message;

const share = async (request) =>
  phone.until(
    phone.state('share').share({ subject: await range(), text, attachment: 'samples', options: {}, ...request }),
  );

async function recordTest(pr60) {
  await phone.stream(1);
  await phone.state('recorder').start('recovery');
  await phone.stream(66, (second) => ({ pr: second < 5 ? 160 : pr60 }));
}

beforeEach(async () => {
  jest.clearAllMocks();
  phone = await createPhone({ shareSheet }).setUp();
  long = await phone.record(2000, (second) => ({
    spo2: second >= 100 && second < 130 ? 88 : second === 600 ? 82 : 96,
  }));
  short = await phone.record(5);
});

test('a long CSV is written in pieces, with progress, and is cleared at the next launch', async () => {
  const progress = [];
  phone.stores.share.subscribe(({ percent }) => progress.push(percent));
  expect(await share()).toBe(true);

  expect(progress).toEqual([0, 49, 99, 100, null]);
  expect(sent()).toMatchObject({
    ...text,
    type: 'text/csv',
    url: expect.stringMatching(/oximeter-all-2027-01-06\.csv$/),
  });
  expect([rowsSent().length, new Set(rowsSent().map((row) => row.session_id)).size]).toEqual([2005, 2]);
  await phone.relaunch();
  expect([fileSystem.cachedFiles().length, phone.state('preferences').lastExportAt > 0]).toEqual([0, true]);
});

test.each(['samples', 'sessions'])(
  'the size of a CSV of %s is known to a twentieth, and it needs that room',
  async (attachment) => {
    await share({ attachment });
    const ratio = csvBytes(await range(), attachment, {}) / readFile(sent().url).length;
    expect(Math.abs(ratio - 1)).toBeLessThan(0.05);
    jest.spyOn(shareSheet, 'freeBytes').mockResolvedValueOnce(1000);
    await expect(share({ attachment })).rejects.toThrow('not enough space');
  },
);

test.each(['samples', 'sessions'])('a CSV of %s holds only the profile’s own sessions', async (attachment) => {
  await phone.commands.switchProfile(await phone.state('profiles').add({ name: 'Alex' }));
  await phone.record(5, { spo2: 70 });
  await recordTest(100);
  await share({ attachment });
  expect(new Set(rowsSent().map((row) => row.session_id))).toEqual(new Set([long, short]));
  expect(await range()).toMatchObject({ totals: { count: 2, sampleCount: 2005 }, tests: false });
});

test('what goes is what was previewed, though midnight passes and another session is saved', async () => {
  phone.time.wallBase += 6 * DAY_MS;
  const subject = await range({ rangeKey: '7' });
  phone.time.wallBase += DAY_MS;
  await phone.record(5);
  await share({ subject });
  expect(new Set(rowsSent().map((row) => row.session_id))).toEqual(new Set([long, short]));
  expect(textOf(subject)).toContain('1 spot reading, 1 long recording');
});

test('a row for each session has its figures, and its tags and note only if ticked, as text', async () => {
  await recordTest(163);
  await phone.state('notes').type(long, '=1+1\n"سلام", <b>');
  await phone.state('notes').type(short, '3/4');
  phone.query("INSERT INTO session_tags SELECT key, '@home' FROM sessions WHERE id = ? RETURNING 1", short);

  await share({ attachment: 'sessions' });
  expect(String(readFile(sent().url))).toMatch(/^[\w,.:+\r\n-]+$/);
  await share({ attachment: 'sessions', options: { withTags: true, withNote: true } });
  expect(rowsSent()).toMatchObject([
    { long: 'true', duration_s: '2000', spo2_min: '82', spo2_avg: '95.873', note: '\'=1+1\n"سلام", <b>', tags: '' },
    { long: 'false', samples: '5', note: "'3/4", tags: "'@home", recovery_drop: '' },
    { session_type: 'recovery', recovery_peak_pr: '160', recovery_drop: '-3' },
  ]);
});

test('a session’s text gives the time outside its limits and the worst stretch', async () => {
  expect(textOf(await phone.until(phone.state('share').readSessionSubject(long)))).toMatch(
    /^Long recording[^]*min 82, max 96\n {2}Outside limits: 31 s below 90, in 2 stretches\.\n {2}Worst: 1 s below 90, down to 82, at 12:10:/,
  );
});

test('a short session’s text does not give its worst moment as a time of day', async () => {
  const id = await phone.record(80, (second) => ({ spo2: second === 75 ? 85 : 96 }));
  const subject = await phone.until(phone.state('share').readSessionSubject(id));
  expect(textOf(subject)).toContain('down to 85, 1 min 15 s after the start.');
});

test('a range’s text gives each day the same weight, and the first and the latest test', async () => {
  await recordTest(130);
  phone.time.wallBase += DAY_MS;
  await phone.record(5, { pr: 84 });
  await recordTest(163);
  const message = textOf(await range());
  expect(message).toContain('PR: average 74.0 bpm, lowest day 64.0, highest day 84.0');
  expect(message).toMatch(/First, .*drop 30 bpm\.\n {2}Latest, .*rose 3 bpm\./);
});

test('a parameter with no data is said to have none, and a tag is named only if ticked', async () => {
  await phone
    .record(5, { pviConf: 'low' })
    .then((id) =>
      phone.query("INSERT INTO session_tags SELECT key, 'Alcohol' FROM sessions WHERE id = ? RETURNING 1", id),
    );
  const subject = await range({ measureKey: 'pvi', filter: { tag: 'Alcohol' } });
  const [first] = composeReport(subject, { units: 'named' }).sections;
  expect([first.measure.key, first.figures, first.chart]).toEqual(['pvi', 'none in this range', undefined]);
  expect([false, true].map((withTags) => textOf(subject, { withTags }).includes('Alcohol'))).toEqual([false, true]);
});

test('Cancel shares nothing and leaves no file', async () => {
  const stop = phone.stores.share.subscribe(({ percent, cancel }) => {
    if (percent === 0) return;
    stop();
    cancel();
  });
  expect([await share(), fileSystem.cachedFiles().length, Share.open.mock.calls]).toEqual([false, 0, []]);
});

test('an image goes as a PNG, and one that never comes ends in a message', async () => {
  await share({ attachment: 'image', captureImage: async () => 'iVBO\r\nRw==\n' });
  expect([sent().type, readFile(sent().url).toString('latin1')]).toEqual(['image/png', '\x89PNG']);
  for (const captureImage of [() => new Promise(() => {}), async () => undefined]) {
    await expect(share({ attachment: 'image', captureImage })).rejects.toThrow('image could not be made');
  }
  expect(phone.state('share').percent).toBeNull();
});

test('text alone has no file', async () => {
  await share({ attachment: null });
  expect(sent()).toEqual({ ...text, failOnCancel: false });
});
