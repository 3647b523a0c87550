import { parse } from 'csv-parse/sync';
import Share from 'react-native-share';
import { shareSheet } from '../../services/sharing/shareSheet';
import { fileSystem, readFile } from '../fakes/fileSystem';
import { createPhone } from '../support/phone';

const text = { subject: 'Subject', message: 'Text' };
let phone, subject;
const share = (options) => phone.until(phone.state('share').share({ subject, text, attachment: 'csv', ...options }));
const sent = () => Share.open.mock.calls.at(-1)[0];

beforeEach(async () => {
  jest.clearAllMocks();
  phone = await createPhone({ shareSheet }).setUp();
  await phone.record(2000);
  await phone.record(5);
  subject = { profileId: phone.profileId, rangeKey: 'all' };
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
  const rows = parse(readFile(sent().url), { columns: true });
  expect([rows.length, new Set(rows.map((row) => row.session_id)).size]).toEqual([2005, 2]);
  await phone.relaunch();
  expect([fileSystem.cachedFiles().length, phone.state('preferences').lastExportAt > 0]).toEqual([0, true]);
});

test('Cancel shares nothing and leaves no file', async () => {
  phone.stores.share.subscribe(({ percent, cancel }) => percent > 0 && cancel());
  expect([await share(), fileSystem.cachedFiles().length, Share.open.mock.calls]).toEqual([false, 0, []]);
});

test('a chart goes as a PNG, and one that never comes ends in a message', async () => {
  await share({ attachment: 'png', captureChart: async () => 'iVBO\r\nRw==\n' });
  expect([sent().type, readFile(sent().url).toString('latin1')]).toEqual(['image/png', '\x89PNG']);
  await expect(share({ attachment: 'png', captureChart: () => new Promise(() => {}) })).rejects.toThrow(
    'could not be turned into an image',
  );
  expect(phone.state('share').percent).toBeNull();
});

test('text alone has no file', async () => {
  await share({ attachment: null });
  expect(sent()).toEqual({ ...text, failOnCancel: false });
});
