import fs from 'node:fs';
import path from 'node:path';
import Share from 'react-native-share';
import { disk } from '../fakes/disk';
import { fileSystem } from '../fakes/fileSystem';
import { life } from '../fakes/life';
import { makersCsv } from '../support/csvFiles';
import { changeFile, damageOldSamples } from '../support/damage';
import { withCarriedFiles } from '../support/household';
import { writeFixture } from '../support/oldFiles';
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

const demoFile = () => path.join(disk.folder, 'demo.db');

function writeOldFile(file, lengths) {
  writeFixture(file, 2, lengths).exec("DELETE FROM sessions WHERE state = 'recording'").close();
  return file;
}

async function openBackups(app) {
  await app.launch();
  await onboard(app);
  await app.relaunch();
  await app.tab('Settings');
  await app.press(/^Backup and restore/);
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

test('a namesake is asked about, a killed restore is told of, and a CSV is offered to Import', async () => {
  const app = createPhoneApp();
  await openBackups(app);
  const file = writeOldFile(carried('old.db'));
  await pick(app, file);
  await app.sees('Add 1 profile and 2 sessions?');
  await app.sees(/No birth year\sNo sessions/);
  await app.choose('Someone new');
  await app.sees('Add 2 profiles and 2 sessions?');
  await app.press('Cancel');
  await pick(app, file);

  disk.statements = [];
  life.onCall = () => disk.statements.at(-1)?.sql.includes('INTO pieces') && (life.alive = false);
  await app.press('Restore');
  life.onCall = null;
  await app.relaunch();
  await app.sees('The restore did not finish');
  await app.press('Restore again');
  await pick(app, file);
  await app.sees('Add 2 sessions?');
  await app.press('Restore');
  await app.press('Done');

  fs.writeFileSync(carried('night.csv'), makersCsv('contec', { start: '2026-03-14T10:00:00Z' }));
  await pick(app, carried('night.csv'));
  await app.press('Import it instead');
  await app.sees('Add 1 session to Sam?');
  await app.press('Import');
  await app.sees('Added 1 session to Sam');
  await app.wait(1000);
  await app.press('Done');
  await app.doesNotSee(/not a backup/);
  expect(fileSystem.cachedFiles()).toEqual([]);
  await app.relaunch();
  await app.doesNotSee('The restore did not finish');
});

test('an upgrade shows its progress, names what was damaged, and keeps that file until it is deleted', async () => {
  const app = createPhoneApp();
  function prepare() {
    damageOldSamples(writeOldFile(demoFile(), [4000]), 'night 0');
    disk.statements = [];
    life.latency = () => (disk.statements.at(-1)?.sql.includes('INTO pieces') ? 1000 : 0);
  }
  await app.launch({ prepare });
  await app.sees('Updating your data');
  life.latency = () => 0;
  await app.wait(1000);
  await app.sees('Some of your data was damaged');
  await app.sees(/Jan 5, 2027.*Sam.*: has a gap/);
  await app.press('Not now');
  await app.press(/^Sam/);
  await app.relaunch();
  await app.doesNotSee('Some of your data was damaged');

  await app.tab('Profiles');
  await app.press(/^Delete .*Zoë/);
  await app.press('Delete');
  await app.sees('Delete the damaged file too?');
  await app.press('Keep');
  await app.tab('Settings');
  await app.press('Damaged file');
  await app.press(/^Share the file/);
  await app.sees(/every profile.*not encrypted\.$/);
  await app.press('Share');
  expect(Share.open.mock.calls).toMatchObject([[{ url: expect.stringMatching(/oximeter-damaged\.db$/) }]]);
  await app.press('Delete the file');
  await app.press('Delete');
  await app.doesNotSee('Damaged file');
  expect(disk.files().filter((name) => /damaged/.test(name))).toEqual([]);
});

test('a file that only seems to be newer can be repaired from the first screen', async () => {
  const app = createPhoneApp();
  await app.launch();
  await onboard(app);
  changeFile(demoFile(), 'PRAGMA user_version = 67');
  await app.relaunch();
  await app.sees(/saved by a newer version/);
  await app.press('Repair my data');
  await app.notifies('Damaged storage was repaired');
  await app.tab('History');
});

test('under the region flag, the news of a repair says nothing of limits', async () => {
  const app = createPhoneApp();
  const prepare = () => changeFile(writeOldFile(demoFile()), 'UPDATE thresholds SET high = 900');
  await app.launch({ prepare, region: true });
  await app.sees('Some of your data was damaged');
  await app.doesNotSee(/limits/);
  await app.relaunch({ regionFeaturesDisabled: false });
  await app.sees('Left out because of damage: limits.');
});
