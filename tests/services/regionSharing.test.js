import Share from 'react-native-share';
import { shareSheet } from '../../services/sharing/shareSheet';
import { readFile } from '../fakes/fileSystem';
import { createPhone } from '../support/phone';

test.each([
  [false, true],
  [true, false],
])('with the region flag %s, a CSV of spot readings has recovery columns: %s', async (regionFeaturesDisabled, has) => {
  const phone = await createPhone({ shareSheet, regionFeaturesDisabled }).setUp();
  await phone.record(5);
  const { readRangeSubject, share } = phone.state('share');
  const subject = await phone.until(readRangeSubject(phone.profileId, { rangeKey: 'all', measureKey: 'spo2' }));
  await phone.until(share({ subject, text: { subject: '', message: '' }, attachment: 'sessions', options: {} }));
  const [header, row] = String(readFile(Share.open.mock.calls.at(-1)[0].url)).split('\r\n');
  expect(header.includes('recovery')).toBe(has);
  expect(row.split(',')).toHaveLength(header.split(',').length);
});
