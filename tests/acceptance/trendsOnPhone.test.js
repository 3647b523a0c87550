import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays, getLive, record } from './flows';
import { createPhoneApp, withPhoneApp } from './phoneApp';

withPhoneApp();

const app = createPhoneApp();

test('a day of the chart gives its value, and leads to its sessions', async () => {
  await getLive(app);
  await addDays(app, [1, 1, 2]);
  await app.tab('Trends');
  const step = { nativeEvent: { actionName: 'increment' } };
  await app.perform(() => fireEvent(screen.getByTestId('trend-chart'), 'accessibilityAction', step));
  app.shows('trend-day', /Tue, Jan 5, 2027: 96\.0%/);
  await app.press('Sessions');
  app.has('session-row', 2);
  await app.press(/Clear this filter/);
  app.has('session-row', 3);
});

test('one missing day shows in every range', async () => {
  await getLive(app);
  await addDays(
    app,
    [...Array(400).keys()].filter((daysAgo) => daysAgo !== 3),
  );
  await app.tab('Trends');
  for (const range of ['7 days', '30 days', '90 days', 'All']) {
    await app.choose(range);
    expect(app.pathOf('line-good').match(/M/g).length).toBeGreaterThan(1);
  }
  app.has('gaps', 1);
});

test('a layout event for a row that is gone does not throw', async () => {
  await getLive(app);
  await addDays(app, [1, 2, 3]);
  await app.tab('History');
  let cell = screen.getAllByTestId('session-row').at(-1);
  while (cell.type !== 'View' || cell.props.style?.position !== 'absolute') cell = cell.parent;
  const { onLayout } = cell.props;
  await app.press('Tag: Any tag');
  await app.choose('Stress');
  app.has('session-row', 0);
  expect(() => act(() => void onLayout({ nativeEvent: { layout: { width: 360, height: 80 } } }))).not.toThrow();
});

test('a tag that is still being typed is saved on leaving the screen, or the user is told', async () => {
  const leaveWhileTyping = async (text) => {
    await app.press('New tag');
    await app.perform(() => fireEvent.changeText(screen.getByLabelText('New tag'), text));
    await app.tab('History');
  };
  await getLive(app);
  await record(app, [6]);
  await leaveWhileTyping('Sauna');
  app.shows('session-row', /Sauna/);
  await app.tab('Live');
  await leaveWhileTyping('x'.repeat(25));
  app.notifies('Your tag is not saved');
});
