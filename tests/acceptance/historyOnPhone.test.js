// What screens cost the database, and what only a phone's build shows of History.
import { BackHandler, Platform, Text } from 'react-native';
import { disk } from '../fakes/disk';
import { onboard } from './flows';
import { addToHistory, searchFor } from './historyFlows';
import { createPhoneApp, withPhoneApp } from './phoneApp';

withPhoneApp();

const app = createPhoneApp();

beforeEach(async () => {
  await app.launch();
  await onboard(app);
  await addToHistory(app, [{ daysAgo: 1 }, { daysAgo: 2, note: 'Sauna' }]);
  await app.relaunch();
  await app.tab('History');
});

/** The statements that `steps` run, apart from BEGIN and COMMIT. */
async function costOf(...steps) {
  disk.statements = [];
  for (const step of steps) await step();
  const reads = disk.statements.filter(({ sql }) => /^\s*(SELECT|WITH)/.test(sql)).length;
  return { reads, writes: disk.statements.length - reads };
}

const FREE = { reads: 0, writes: 0 };
const comeBack = [() => app.tab('Live'), () => app.tab('History')];

test('a tag and a note cost one write each, and a letter does not make the screen read again', async () => {
  await app.press(/Sauna/);
  await app.wait(100);
  expect(await costOf(() => app.toggle('Morning'))).toEqual({ reads: 9, writes: 1 });
  expect(await costOf(() => app.type('Note', 'Sauna!', { stay: true }))).toEqual({ reads: 1, writes: 1 });
  expect(await costOf(() => app.type('Note', 'Sauna!!'))).toEqual({ reads: 9, writes: 1 });
});

test('coming back reads nothing, unless the date has moved or the last read failed', async () => {
  const leaveApp = ['background', 'active'].map((state) => () => app.setAppState(state));
  expect(await costOf(...comeBack)).toEqual(FREE);
  await costOf(...leaveApp);
  expect(disk.statements.filter(({ sql }) => /\b(notes|tags)\b/.test(sql))).toEqual([]);

  jest.setSystemTime(Date.now() + 86_400_000);
  disk.unreadable = true;
  await costOf(...comeBack);
  app.sees('Could not read your history');
  disk.unreadable = false;
  await costOf(...comeBack);
  app.doesNotSee('Could not read your history');
});

test('a change that leaves a result equal draws nothing', async () => {
  await app.tab('Profiles');
  const drawn = jest.spyOn(Text.prototype, 'render');
  const { reads } = await costOf(() => addToHistory(app, []));
  expect([reads > 0, drawn.mock.calls.length]).toEqual([true, 0]);
  drawn.mockRestore();
});

test('a search reads only once the typing pauses, and Android’s Back closes it', async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  await app.press('Search');
  const keys = ['s', 'sa', 'sau'].flatMap((text) => [
    () => app.type('Search notes and tags', text),
    () => app.wait(150),
  ]);
  expect(await costOf(...keys)).toEqual(FREE);
  expect(await costOf(() => searchFor(app, 'sauna'))).toEqual({ reads: 2, writes: 0 });
  app.sees('Sam, 1 of 2 sessions');

  if (Platform.OS !== 'android') return;
  await app.perform(() => expect(listening.mock.lastCall[1]()).toBe(true));
  app.sees('Sam, 2 sessions');
  app.offers('Search');
});
