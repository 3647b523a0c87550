// What only the phone's build has: the real adapters behind the screens, and failures of the disk.
import fs from 'node:fs';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { toReading } from '../../rules/samples/readings';
import { bluetooth } from '../fakes/blePlx';
import { fileSystem } from '../fakes/fileSystem';
import { healthStore } from '../fakes/healthStore';
import { display } from '../fakes/keepAwake';
import { disk } from '../fakes/sqliteNative';
import { makersCsv } from '../support/csvFiles';
import { withCarriedFiles } from '../support/household';
import { EMPTY_HISTORY, FRAME, getLive, onboard, record, send, stream } from './flows';
import { createPhoneApp, withPhoneApp } from './phoneApp';
import { addTests } from './recoveryFlows';
import { openOfKind } from './resultFlows';

withPhoneApp();

const app = createPhoneApp();
const carried = withCarriedFiles();

test('a new user pairs a real sensor, records, and finds the session in History and the health store', async () => {
  await app.launch({ demo: false });
  const sensor = bluetooth.add({ name: 'MightySat' });
  bluetooth.add({ name: 'Headphones' });
  await onboard(app, { health: true });
  await app.wait(1000);
  app.doesNotSee('Headphones');
  await app.press(/^MightySat/);
  await app.wait(500);
  app.doesNotSee('Demo');

  await app.press('Start Recording');
  for (let second = 0; second < 6; second++) {
    await app.perform(() => sensor.send({ ...FRAME, spo2: 88 }));
    await app.wait(1000);
  }
  app.shows('value-spo2', /^88$/);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['SpO2 88 percent, below your limit of 90']]);
  expect(display.keptOn).toBe(true);
  await app.press('Stop Recording');
  await app.tab('History');
  app.shows('session-row', /6 sSpO2 88\.0%Pulse 64\.0 bpm/);
  expect(healthStore.records.map(({ value }) => value)).toEqual([88, 64, 15]);
  expect(display.keptOn).toBe(false);
});

test('a MightySat that will not connect names the maker’s app', async () => {
  await app.launch({ demo: false });
  const sensor = bluetooth.add({ name: 'MightySat' });
  await onboard(app);
  await app.wait(1000);
  bluetooth.leave(sensor);
  await app.press(/^MightySat/);
  await app.wait(25_000);
  app.sees(/Could not connect to MightySat.*Masimo app/);
});

test('a denied health permission leaves the first profile’s sync off', async () => {
  await app.launch({ demo: false, prepare: () => (healthStore.grantsWhenAsked = []) });
  await onboard(app, { health: true });
  await app.press('Not now');
  await app.tab('Settings');
  app.offersSwitch('Sync for Sam', false);
  await app.press(/^Sync status/);
  app.offers(/^Open .* settings$/);
});

test('demo readings reach neither the real health store nor the real database', async () => {
  await getLive(app, { health: true });
  healthStore.grant('spo2', 'pr', 'rrp');
  await record(app, [5]);
  await app.relaunch({ demo: false });
  app.sees('Welcome');
  expect(healthStore.records).toEqual([]);
});

test('thresholds come back untouched when the region flag goes', async () => {
  await getLive(app);
  await app.press('Thresholds');
  await app.type('Pulse high limit', '77');
  await app.relaunch({ regionFeaturesDisabled: true });
  app.doesNotSee('Thresholds');
  await app.relaunch({ regionFeaturesDisabled: false });
  await app.press('Thresholds');
  app.holds('Pulse high limit', '77');
});

test('under the region flag a stored test is a Workout that stays one, with no recovery figure', async () => {
  await getLive(app);
  await addTests(app, [[160, 120]]);
  await app.relaunch({ regionFeaturesDisabled: true });
  await openOfKind(app, 'Workout');
  app.has('chart-pr', 1);
  expect(() => app.offers(/change kind/)).toThrow();
  app.doesNotSee(/drop|recovery|peak|at 60 s/i);
});

test('the Demo panel offers no recovery under the region flag', async () => {
  await getLive(app);
  await app.press('Demo');
  app.sees('Recovery after effort');
  await app.relaunch({ regionFeaturesDisabled: true });
  await app.press('Demo');
  app.sees('Desaturation');
  app.doesNotSee(/recovery/i);
});

test('files are imported from Settings, after a question about their dates, and Undo takes them away', async () => {
  await getLive(app);
  const files = { 'emay.csv': makersCsv('emay', { start: '2026-08-02T10:00:00Z' }), 'empty.csv': '' };
  for (const [name, text] of Object.entries(files)) fs.writeFileSync(carried(name), text);
  fileSystem.picks = Object.keys(files).map(carried);
  await app.tab('Settings');
  await app.press('Import readings');
  await app.press('Choose files');
  await app.press('Sun, Aug 2, 2026');
  app.sees('Add 1 session to Sam?');
  app.sees('The file is empty.');
  await app.press('Import');
  app.sees('Added 1 session to Sam');
  await app.wait(1000);
  await app.press('Undo');
  await app.press('Delete');
  await app.notifies('Import undone');
  await app.press('Back');
  await app.tab('History');
  app.sees(EMPTY_HISTORY);
});

test('a recording goes on when the screens are built again', async () => {
  await getLive(app);
  await app.press('Start Recording');
  await stream(app, 3);
  await app.rebuildScreens();
  await stream(app, 3);
  await app.press('Stop Recording');
  app.sees('Saved: 6 s');
});

test('a recovery test is back on its screen, with no pulse alarm, when the screens are built again', async () => {
  await getLive(app);
  await app.press('Recovery Test');
  await send(app, { pr: 160 });
  await app.press('Start');
  await stream(app, 5, { pr: 160 });
  await app.rebuildScreens();
  await stream(app, 5, { pr: 150 });
  app.paints('card-pr', 'backgroundColor', null);
  app.doesNotSee('Stop Recording');
  await stream(app, 55, { pr: 120 });
  app.shows('recovery-drop', /^Drop in one minute40 bpm$/);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(expect.stringMatching(/Pulse/));
});

test('a database from a newer release gives a message', async () => {
  await app.launch({ prepare: () => disk.open('demo.db').pragma('user_version = 99') });
  app.sees(/saved by a newer version of this app.*Nothing was lost/);
});

test.each(['History', 'Trends', 'Profiles', 'Settings'])(
  'a failed read on %s is shown as one, and can be tried again',
  async (tab) => {
    await getLive(app);
    disk.unreadable = true;
    await app.tab(tab);
    if (tab === 'Settings') await app.press(/^Sync status/);
    app.sees(/^Could not read/);
    app.doesNotSee(EMPTY_HISTORY);
    app.doesNotSee(/^No (SpO2|readings)/);
    disk.unreadable = false;
    await app.press('Try again');
    app.doesNotSee(/^Could not read/);
  },
);

test('a full disk shows on Live, on a threshold and on a note, and no text is lost', async () => {
  await getLive(app);
  await app.press('Start Recording');
  disk.full = true;
  await stream(app, 5);
  app.sees(/Not stored yet\. The phone’s storage is full/);
  await app.press('Thresholds');
  await app.press('Raise Pulse low limit');
  app.sees(/^Not saved\. The phone’s storage is full/);
  app.holds('Pulse low limit', '40');
  await app.press('Back');

  disk.full = false;
  await app.press('Stop Recording');
  await app.press('View');
  disk.full = true;
  await app.type('Note', 'Slept badly');
  await app.press('Back');
  await app.press('Stay');
  app.holds('Note', 'Slept badly');
});

test.each([2, 3])('a shared image fills its canvas, 1200 pixels wide, on a small screen of scale %d', async (scale) => {
  const window = { width: 320, height: 568, scale, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  await getLive(app);
  await record(app, [5]);
  await app.press('View');
  await app.press('Share');
  await app.choose('Image');
  const { canvas, drawing } = JSON.parse((await app.share()).file);
  expect([canvas[0], drawing]).toEqual([1200, canvas]);
});

test('Share warns of a CSV that has more rows, with its header, than a spreadsheet holds', async () => {
  await getLive(app);
  // Sixteen sessions with room for 65,536 samples each, which their rows then claim.
  const samples = [0, 1, 2, 3, 65_535].map((second) => ({ ...toReading(FRAME), second }));
  const session = { type: 'spot', startedAt: (await app.now()) - 2 * 86_400_000, utcOffset: 0, samples };
  await app.demo('addSessions', Array(16).fill(session));
  await app.tab('Trends');
  for (const rows of [1_048_575, 1_048_576]) {
    disk.open('demo.db').exec(`UPDATE sessions SET sample_count = (${rows} + key % 16) / 16`).close();
    await app.press('Share this range');
    expect(screen.getByLabelText('The report').props.source.html).toMatch('Oximeter report');
    await app.choose('CSV');
    await app.choose('Each sample');
    (rows === 1_048_576 ? app.sees : app.doesNotSee)(/^A spreadsheet holds 1048576 rows/);
    await app.press('Back');
  }
});
