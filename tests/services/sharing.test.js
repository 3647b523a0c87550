// The files that go with a shared text.
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { explain } from '../../rules/errors';
import { disk } from '../fakes/disk';
import { fileSystem } from '../fakes/fileSystem';
import { life } from '../fakes/life';
import { createPhone } from '../support/phone';
import { draftFor, rowsOf, send, subjectFor } from '../support/sharing';
import { storeSession } from '../support/storedSessions';

const DAY_MS = 86_400_000;
const SAMPLES = { format: 'csv', rows: 'samples' };
const SESSIONS = { format: 'csv', rows: 'sessions' };
let phone, long, short;

const draft = async (choices, settings) => draftFor(await subjectFor(phone), choices, settings);
const attempt = (one) => phone.until(phone.state('share').share(one));
const idsIn = (sent) => new Set(rowsOf(sent).map((row) => row.session_id));

beforeEach(async () => {
  jest.clearAllMocks();
  phone = await createPhone().setUp();
  long = await storeSession(phone, { seconds: 8000, chosenKind: 'night' });
  short = await storeSession(phone, { seconds: 5 });
});

test('a long CSV is written in pieces, with progress, and is cleared at the next launch', async () => {
  const progress = [];
  phone.stores.share.subscribe(({ percent }) => progress.push(percent));
  // On this phone each piece takes long enough to be worth a turn for the screen.
  const { wall } = phone.time.forApp;
  phone.time.forApp.wall = () => ((phone.time.wallBase += 30), wall());
  const sent = await send(phone, await draft(SAMPLES));

  expect(progress).toEqual([0, 44, 89, 99, 100, null]);
  expect(sent).toMatchObject({
    type: 'text/csv',
    url: expect.stringMatching(/oximeter-2027-01-06-to-2027-01-06\.csv$/),
  });
  expect([rowsOf(sent).length, idsIn(sent).size]).toEqual([8005, 2]);
  await phone.relaunch();
  expect([fileSystem.cachedFiles().length, phone.state('preferences').lastExportAt > 0]).toEqual([0, true]);
});

test.each([SAMPLES, SESSIONS])(
  'the size of a CSV of $rows is known to a twentieth, and it needs that room',
  async (choices) => {
    const one = await draft(choices);
    expect(Math.abs(one.bytes / (await send(phone, one)).file.length - 1)).toBeLessThan(0.05);
    disk.fill(1000);
    await expect(attempt(one)).rejects.toThrow('not enough space');
  },
);

test.each([SAMPLES, SESSIONS])(
  'a CSV of $rows holds only the profile’s sessions, of the ticked kinds',
  async (choices) => {
    const profileId = await phone.state('profiles').add({ name: 'Alex' });
    await storeSession(phone, { seconds: 5, profileId });
    expect(idsIn(await send(phone, await draft(choices)))).toEqual(new Set([long, short]));
    expect(idsIn(await send(phone, await draft({ ...choices, kinds: ['reading'] })))).toEqual(new Set([short]));
  },
);

test('what goes is what was previewed, though midnight passes and another session is saved', async () => {
  const one = await draft(SESSIONS);
  phone.time.wallBase += DAY_MS;
  await storeSession(phone, { seconds: 5 });
  const sent = await send(phone, one);
  expect([idsIn(sent), sent.message]).toEqual([new Set([long, short]), one.text.message]);
});

test('a damaged part is a gap in every file, and is named', async () => {
  phone.query('DELETE FROM pieces WHERE position = 1 RETURNING 1');
  const named = /The samples of .*10:16:.* – .*10:46:.* are damaged/;
  const alone = await send(phone, draftFor(await subjectFor(phone, long)));
  expect([rowsOf(alone).length, alone.message]).toEqual([6200, expect.stringMatching(named)]);
  expect((await draft()).html).toMatch(named);

  expect(rowsOf(await send(phone, await draft(SAMPLES)))).toHaveLength(6205);
  expect(phone.state('share').damaged).toMatchObject([{ id: long }]);
});

test('a session whose times are damaged costs only itself, and is named if the preview counted it', async () => {
  const previewed = await draft(SAMPLES);
  phone.query('UPDATE sessions SET recorded_seconds = -1 WHERE id = ? RETURNING 1', long);
  expect(idsIn(await send(phone, previewed))).toEqual(new Set([short]));
  expect(phone.state('share').damaged).toMatchObject([{ id: long }]);
  expect(idsIn(await send(phone, await draft(SAMPLES)))).toEqual(new Set([short]));
});

test.each([SAMPLES, { format: 'pdf' }])('Cancel shares no $format and leaves no file', async (choices) => {
  const sharing = attempt(await draft(choices));
  phone.state('share').cancel();
  expect([await sharing, fileSystem.cachedFiles(), Share.open.mock.calls]).toEqual([false, [], []]);
});

describe('a report', () => {
  test.each([
    ['DE', 595, 842],
    [null, 595, 842],
    ['US', 612, 792],
  ])('is printed on the paper of the region %s, with one set of margins', async (regionCode, width, height) => {
    const sent = await send(phone, await draft({}, { regionCode }));
    const { html, ...page } = JSON.parse(sent.file);
    const own = Platform.OS === 'ios' ? { margins: { top: 40, right: 40, bottom: 40, left: 40 } } : { textZoom: 100 };
    expect(page).toEqual({ width, height, ...own });
    expect(html.includes(`@page { size: ${width}pt ${height}pt; margin: 40pt`)).toBe(Platform.OS === 'android');
    expect(sent).toMatchObject({ type: 'application/pdf', url: expect.stringMatching(/\/oximeter-[\dto-]+\.pdf$/) });
    expect(fileSystem.cachedFiles()).toHaveLength(1);
  });

  test('that was printed just before a kill is cleared at the next launch', async () => {
    const one = await draft();
    life.onCall = (name, when) => name === 'print' && when === 'after' && phone.kill();
    await attempt(one);
    expect(fileSystem.cachedFiles()).toHaveLength(1);
    await phone.launch();
    expect(fileSystem.cachedFiles()).toEqual([]);
  });

  test('that the phone never finishes ends in a message', async () => {
    const one = await draft();
    life.latency = (name) => (name === 'print' ? DAY_MS : 0);
    const sharing = phone.state('share').share(one).catch(explain);
    await phone.advance(61_000);
    expect([await sharing, phone.state('share').percent]).toEqual([
      expect.stringMatching('did not finish the PDF'),
      null,
    ]);
  });

  test('that hangs is printed again, and goes once though the first try ends after all', async () => {
    const one = await draft();
    const waits = [20_000];
    life.latency = (name) => (name === 'print' && waits.shift()) || 0;
    expect(JSON.parse((await send(phone, one)).file).html).toMatch('Oximeter report');
    expect(waits).toEqual([]);
    expect(fileSystem.cachedFiles()).toHaveLength(2);
    await phone.advance(6000);
    expect([Share.open.mock.calls.length, fileSystem.cachedFiles().length]).toEqual([1, 1]);
  });

  test('that hangs can be cancelled at once, and is then not tried again', async () => {
    const one = await draft();
    life.latency = (name) => (name === 'print' ? DAY_MS : 0);
    const sharing = phone.state('share').share(one);
    await phone.advance(1000);
    phone.state('share').cancel();
    expect([await phone.until(sharing, 100), phone.state('share').percent]).toEqual([false, null]);
    await phone.advance(20_000);
    expect([Share.open.mock.calls.length, fileSystem.cachedFiles().length]).toEqual([0, 1]);
  });
});

test('an image goes as a PNG, and one that never comes ends in a message', async () => {
  const image = await draft({ format: 'image' });
  const sent = await send(phone, { ...image, captureImage: async () => 'UE\r\n5H\n' });
  expect([sent.type, sent.file]).toEqual(['image/png', 'PNG']);
  for (const captureImage of [() => new Promise(() => {}), async () => undefined]) {
    await expect(attempt({ ...image, captureImage })).rejects.toThrow('image could not be made');
  }
  expect(phone.state('share').percent).toBeNull();
});

test('text alone has no file', async () => {
  const one = await draft({ format: 'text' });
  expect(await send(phone, one)).toEqual({ ...one.text, failOnCancel: false, file: '' });
});
