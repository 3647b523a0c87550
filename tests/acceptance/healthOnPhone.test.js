import fs from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { healthStore } from '../fakes/healthStore';
import { disk } from '../fakes/sqliteNative';
import { START } from '../fixtures/releasedData';
import { DATABASE } from '../support/phone';
import { addProfile, getLive, onboard } from './flows';
import { createPhoneApp, withPhoneApp } from './phoneApp';

const STORE = Platform.OS === 'ios' ? 'Apple Health' : 'Health Connect';
const app = createPhoneApp();

withPhoneApp();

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

test('one failed read of the active profile asks, and is not remembered', async () => {
  await getLive(app);
  await addProfile(app, 'Alex');
  await app.press('Switch to Alex');
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Failed to read the manifest.'));
  await app.relaunch();
  await app.sees('Whose readings are these?');
  await app.doesNotSee(/Record/);
  await app.relaunch();
  await app.shows('recording-for', /^Alex$/);
});
