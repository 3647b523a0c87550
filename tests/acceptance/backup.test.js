import fs from 'node:fs';
import { fileSystem } from '../fakes/fileSystem';
import { withCarriedFiles } from '../support/household';
import { restoreInOnboarding, setUpHousehold } from './backupFlows';
import { getLive, onboard } from './flows';
import { createPhoneApp, withPhoneApp } from './phoneApp';

withPhoneApp();
const carried = withCarriedFiles();

async function saveBackup(app) {
  await app.press('Back up now');
  await app.sees(/not encrypted/);
  fileSystem.picks = carried('');
  await app.press('Save to a folder');
  await app.notifies('Backup saved');
  return carried(fs.readdirSync(carried(''))[0]);
}

async function pick(app, file) {
  fileSystem.picks = file;
  await app.press('Restore a backup');
}

test('History’s reminder leads to a backup, which a new phone restores and a real build refuses', async () => {
  const app = createPhoneApp();
  await setUpHousehold(app);
  await app.tab('History');
  await app.press('Back up your readings');
  await app.sees('Never');
  const file = await saveBackup(app);
  await app.doesNotSee('Never');
  await app.relaunch();
  await app.tab('History');
  await app.doesNotSee('Back up your readings');

  await app.launch();
  await pick(app, file);
  await restoreInOnboarding(app);

  await app.launch({ demo: false });
  await pick(app, file);
  await app.sees('Nothing was restored. This backup was made by the demo, so its readings are not real.');
  await app.offers('Get started');
});

test('with one profile in the backup, Onboarding asks for no name, and the same file then adds nothing', async () => {
  const app = createPhoneApp();
  await app.launch();
  await onboard(app, { name: 'Ann' });
  await app.relaunch();
  await app.tab('Settings');
  await app.press(/^Backup and restore/);
  const file = await saveBackup(app);

  await app.launch();
  await pick(app, file);
  await app.press('Restore');
  await app.press('Continue');
  await app.sees('Step 2 of 2');
  await app.press('Skip for now');
  await app.sees('Device Pairing');

  await app.relaunch();
  await app.tab('Settings');
  await app.press(/^Backup and restore/);
  await pick(app, file);
  await app.sees('Nothing to add');
  await app.press('Close');
  await app.offers('Back up now');
});

test('both are refused while recording, and that is not said any more on coming back', async () => {
  const app = createPhoneApp();
  await getLive(app);
  await app.wait(600);
  await app.press(/^(Start Recording|Record)$/);
  await app.tab('Settings');
  await app.press(/^Backup and restore/);
  await app.press('Back up now');
  await app.press('Restore a backup');
  await app.sees('No backup was made. Stop the recording before you back up.');
  await app.sees('Nothing was restored. Stop the recording before you restore.');
  await app.press('Back');
  await app.press(/^Backup and restore/);
  await app.doesNotSee(/Stop the recording before you (back up|restore)/);
});
