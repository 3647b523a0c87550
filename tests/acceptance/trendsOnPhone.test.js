import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { navigationRef } from '../../navigation/navigationRef';
import datePicker from '../fakes/datePicker';
import { addDays, getLive } from './flows';
import { samplesOf } from './nights';
import { createPhoneApp, withPhoneApp } from './phoneApp';

withPhoneApp();

const app = createPhoneApp();

async function openTrends(daysAgo) {
  await getLive(app);
  await addDays(app, daysAgo);
  await app.tab('Trends');
}

/** Answers the platform's own picker, which gives a moment on the phone's clock. */
async function pickDate(label, date) {
  if (Platform.OS === 'android') {
    datePicker.picks = date;
    return app.press(new RegExp(`^${label}: `));
  }
  const picker = screen.UNSAFE_getAllByType(DateTimePicker).find(({ props }) => props.accessibilityLabel === label);
  await app.perform(() => picker.props.onValueChange({}, date));
}

test('a screen reader steps over the days with data, and a day leads to its sessions', async () => {
  await openTrends([1, 4, 4]);
  const step = { nativeEvent: { actionName: 'decrement' } };
  for (const day of [/Tue, Jan 5, 2027.*96\.0%/, /Sat, Jan 2/, /Sat, Jan 2/]) {
    await app.perform(() => fireEvent(screen.getByTestId('trend-chart'), 'accessibilityAction', step));
    app.shows('trend-day', day);
  }
  await app.press(/Sat, Jan 2/);
  app.has('session-row', 2);
});

test('the range takes any two dates, and its legend names what is drawn', async () => {
  await openTrends([40, 41, 60]);
  app.sees('No readings in this range');
  await app.press(/^Dates: /);
  await pickDate('From', new Date(2026, 10, 20, 23, 30));
  await pickDate('To', new Date(2026, 10, 29, 0, 15));
  await app.press('Show these dates');
  app.offers(/Nov 20.* – .*Nov 29, 2026/);
  await app.press('About this chart');
  app.shows('legend', /^Each day’s averageYour limit, 90There is data on 2 of 10 days\..*needs 4 more readings\.$/);
});

test('an empty range offers the latest one that has data', async () => {
  await openTrends([40, 41, 60]);
  await app.press('Show the latest');
  app.offers(/Nov 21.* – .*Nov 27, 2026/);
  app.has('trend-chart', 1);
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('another screen can open a kind on given dates, and nights say why they lack a time below', async () => {
  await openTrends([0, 1]);
  const night = { type: 'spot', chosenKind: 'night', startedAt: Date.UTC(2026, 8, 3, 2), utcOffset: 0 };
  await app.demo('addSessions', [{ ...night, samples: samplesOf(5, () => ({})) }]);
  await app.tab('Settings');
  await app.press(/^Thresholds/);
  await app.toggle('SpO2 alarm');
  jest.setSystemTime(new Date(2027, 0, 7, 9));
  const show = { kind: 'night', from: '2026-09-01', to: '2026-09-30' };
  await app.perform(() => navigationRef.navigate('Tabs', { screen: 'Trends', params: { show } }, { pop: true }));
  app.offers('Kind: Nights');
  app.offers(/Sep 1.* – .*Sep 30, 2026/);
  app.sees('Time below needs the SpO2 alarm, which is off.');
  await app.choose('7 days');
  app.sees('No nights in this range');
});

test('left open over midnight, the range moves on', async () => {
  await openTrends([6]);
  await app.tab('History');
  jest.setSystemTime(new Date(2027, 0, 6, 23, 59, 58));
  await app.tab('Trends');
  app.has('trend-chart', 1);
  await app.wait(3000);
  app.offers(/Jan 1.* – .*Jan 7, 2027/);
  app.sees('No readings in this range');
});
