import fs from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { fileSystem } from '../fakes/fileSystem';
import { healthStore } from '../fakes/healthStore';
import { disk } from '../fakes/sqliteNative';
import { START } from '../fixtures/releasedData';
import { withCarriedFiles } from '../support/household';
import { writeFixture } from '../support/oldFiles';
import { DATABASE } from '../support/phone';
import { addProfile, getLive, onboard } from './flows';
import { createPhoneApp, withPhoneApp } from './phoneApp';

const STORE = Platform.OS === 'ios' ? 'Apple Health' : 'Health Connect';
const app = createPhoneApp();

withPhoneApp();
const carried = withCarriedFiles();

test('someone who skipped the permission is offered the prompt in Settings', async () => {
  await app.launch({ demo: false });
  await onboard(app);
  await app.press('Back');
  await app.tab('Settings');
  await app.press(/^Sync status/);
  await app.press('Allow access');
  await app.doesNotSee('Allow access');
  expect([healthStore.prompts, Object.values(healthStore.permissions)]).toEqual([1, Array(3).fill('granted')]);
});

test('a permission that is given in the system’s settings during onboarding counts on the way back', async () => {
  await app.launch({ demo: false, prepare: () => (healthStore.grantsWhenAsked = []) });
  await app.press('Get started');
  await app.press(`Allow ${STORE}`);
  await app.sees(/not allowed to write anything/);
  await app.doesNotSee(`Allow ${STORE}`);
  await app.setAppState('background');
  healthStore.grant('spo2', 'pr', 'rrp');
  await app.setAppState('active');
  await app.sees('Allowed');
  await app.doesNotSee(/not allowed/);
});

test('a sync status that cannot be read does not look as if all were sent', async () => {
  await app.launch({ demo: false });
  await onboard(app, { health: true });
  await app.press('Back');
  disk.open(DATABASE).exec('ALTER TABLE health_removals RENAME TO out_of_reach').close();
  await app.tab('Settings');
  await app.press('Sync status, Could not be read');
  await app.sees('Could not read the sync status');
});

test('a session that the first release synced can be sent again, and removed', async () => {
  await app.launch({
    demo: false,
    prepare() {
      jest.setSystemTime(START + 3_600_000);
      const db = disk.open(DATABASE).exec(fs.readFileSync('tests/fixtures/format-1.sql', 'utf8'));
      db.exec("DELETE FROM sessions WHERE sync_state != 'synced'").close();
      healthStore.grant('spo2', 'pr', 'rrp');
    },
  });
  await app.press(/^Sam/);
  await app.tab('Settings');
  await app.press(/^Sync status/);
  await app.shows('health-settings', /Last sync[^N]*2027/);
  await app.press('Back');
  await app.tab('History');
  await app.press(/^Workout · /);
  await app.sees(`Synced to ${STORE}`);
  await app.press('Send again');
  await app.doesNotSee('Send again');
  expect(healthStore.records).toHaveLength(3);

  await app.press(/^Delete/);
  await app.toggle(`Remove from ${STORE} too`);
  await app.press('Delete');
  expect(healthStore.records).toEqual([]);
});

test('a restored session says that it was sent before the backup, and a trimmed one that the store is behind', async () => {
  writeFixture(carried('old.db'), 2).exec("DELETE FROM sessions WHERE sync_state != 'synced'").close();
  await app.launch({ demo: false, prepare: () => jest.setSystemTime(START + 3_600_000) });
  await onboard(app, { health: true });
  await app.press('Back');
  await app.tab('Settings');
  await app.press(/^Backup and restore/);
  fileSystem.picks = carried('old.db');
  for (const button of ['Restore a backup', 'Restore', 'Done', 'Back']) await app.press(button);
  await app.tab('History');
  await app.press(/^Workout · /);
  await app.shows('sync-status', `Sent to ${STORE} before the backupThis phone may not have it.`);
  await app.press('Back');

  await app.tab('Settings');
  await app.press('Sync status, 1 may be missing');
  await app.shows('health-settings', /Sent before the backup1 session/);
  expect(healthStore.records).toEqual([]);
  healthStore.quota = 0;
  await app.press('Send all again');
  await app.press('Send');
  if (Platform.OS === 'android') {
    await app.shows('health-settings', /Waiting1 session.*takes only so many readings at a time/);
    healthStore.quota = 1000;
    await app.wait(2 * 60_000);
  }
  await app.doesNotSee(/1 session|only so many|Send all again/);
  expect(healthStore.records).toHaveLength(3);

  await app.press('Back');
  await app.toggle('Sync for Sam');
  await app.tab('History');
  for (const button of [/^Workout · /, 'Trim', 'A second earlier', 'Save trim']) await app.press(button);
  await app.shows('sync-status', `${STORE} holds the earlier averagesTo send it again, turn on sync`);
});

test('one failed read of the active profile asks, and is not remembered', async () => {
  await getLive(app);
  await addProfile(app, 'Alex');
  await app.press('Switch to Alex');
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Failed to read the manifest.'));
  await app.relaunch();
  await app.sees('Whose readings come next?');
  await app.offers('Alex, No readings yet');
  await app.doesNotSee(/Record/);
  await app.relaunch();
  await app.shows('recording-for', /^Alex$/);
});
