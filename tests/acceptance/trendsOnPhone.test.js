import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import datePicker from '../fakes/datePicker';
import { addDays, getLive } from './flows';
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
  for (const day of [/Tue, Jan 5, 2027.*96\.0 %/, /Sat, Jan 2/, /Sat, Jan 2/]) {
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
