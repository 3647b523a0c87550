import fs from 'node:fs';
import { test } from '@playwright/test';
import { setUpHousehold } from '../../acceptance/backupFlows';
import { LONG_NAME } from '../../acceptance/flows';
import { changeFile, damageOldSamples } from '../../support/damage';
import { writeFixture } from '../../support/oldFiles';
import { download, pick } from '../backupFiles';
import { putDatabase } from '../storedFile';

// The same people on another phone, with other notes, tags and limits.
const ANOTHER_PHONE = `
  UPDATE profiles SET id = id || '2', birth_year = 1985; UPDATE sessions SET profile_id = profile_id || '2';
  UPDATE sessions SET id = id || '2' WHERE key = 3; UPDATE notes SET note = 'Woke at 3, and again at 5 with a dry throat';
  INSERT INTO notes VALUES (2, 'After the stairs'); INSERT INTO session_tags VALUES (2, 'Stress');
  INSERT INTO thresholds SELECT id, 'spo2', 92, 100, 1 FROM profiles`;

async function tourStorage(app, inspect) {
  const file = test.info().outputPath('old.db');
  writeFixture(file, 2, [4000]).exec("DELETE FROM sessions WHERE state = 'recording'").close();
  damageOldSamples(file, 'night 0');
  changeFile(file, `INSERT INTO config VALUES ('unfinishedJob', '"restore"')`);
  const address = app.page.url();
  await putDatabase(app, fs.readFileSync(file));
  // The first checksum waits, so that the progress stays on the screen.
  await app.page.addInitScript(() => {
    const waiting = new Promise((resolve) => (globalThis.goOn = resolve));
    const digest = crypto.subtle.digest.bind(crypto.subtle);
    crypto.subtle.digest = (...values) => waiting.then(() => digest(...values));
  });
  await app.page.goto(address);
  await app.sees('Updating your data');
  await inspect('Upgrade');
  await app.page.evaluate(() => globalThis.goOn());
  await app.sees('The restore did not finish');
  await inspect('Unfinished restore');
  await app.press('Not now');
  await app.sees('Some of your data was damaged');
  await inspect('Repair');
  await app.press('Restore a backup');
  await app.sees('Damaged file');
  await inspect('Damaged file');
}

export default async function tour(app, inspect) {
  await setUpHousehold(app, LONG_NAME);
  await app.tab('History');
  await app.offers('Dismiss the backup reminder');
  await inspect('Backup reminder');
  await app.press('Back up your readings');
  await inspect('Backup');
  await app.press('Back up now');
  await inspect('Backup choice');
  // The check for space waits, so that the progress stays on the screen.
  await app.page.evaluate(() => {
    const { storage } = navigator;
    storage.estimate = () =>
      new Promise((resolve) => {
        delete storage.estimate;
        globalThis.goOn = () => resolve(storage.estimate());
      });
  });
  const downloading = download(app);
  await app.sees('Making the backup');
  await inspect('Backup progress');
  await app.page.waitForFunction(() => globalThis.goOn?.() ?? 'goOn' in globalThis);
  const file = await downloading;
  await app.wait(10_000);

  changeFile(file, ANOTHER_PHONE);
  await pick(app, file);
  await app.sees(/^To restore, first answer/);
  await inspect('Restore question');
  await app.tap(app.page.getByRole('radio', { name: /Sam.* on this phone/ }).first());
  await app.choose('Someone new');
  await app.doesNotSee(/^To restore, first answer/);
  await app.page.getByRole('button', { name: 'Cancel' }).scrollIntoViewIfNeeded();
  await inspect('Restore preview');
  await app.press('Restore');
  await app.offers('Done');
  await inspect('Restore done');
  await app.press('Done');

  fs.truncateSync(file, 5000);
  await pick(app, file);
  await app.sees(/its end is missing/);
  await inspect('Restore refused');

  fs.writeFileSync(`${file}.csv`, 'time,spo2,pulse');
  await pick(app, `${file}.csv`);
  await app.offers('Import it instead');
  await inspect('Restore of a CSV');
  await tourStorage(app, inspect);
}
