import fs from 'node:fs';
import Database from 'better-sqlite3';
import { setUpHousehold } from '../../acceptance/backupFlows';
import { LONG_NAME } from '../../acceptance/flows';
import { download, pick } from '../backupFiles';

// The same people on another phone, where one session was damaged.
const ANOTHER_PHONE = `PRAGMA foreign_keys = OFF;
  UPDATE profiles SET id = id || '2'; UPDATE sessions SET id = id || '2', profile_id = profile_id || '2', is_damaged = key = 1`;

export default async function tour(app, inspect) {
  await setUpHousehold(app, LONG_NAME);
  await app.tab('History');
  await app.offers('Dismiss the backup reminder');
  await inspect('Backup reminder');
  await app.press('Back up your readings');
  await inspect('Backup');
  // The check for space waits, so that the progress stays on the screen.
  await app.page.evaluate(() => {
    const { storage } = navigator;
    storage.estimate = () =>
      new Promise((resolve) => {
        delete storage.estimate;
        globalThis.goOn = () => resolve(storage.estimate());
      });
  });
  await app.press('Back up now');
  await app.sees('Making the backup');
  await inspect('Backup progress');
  await app.page.waitForFunction(() => globalThis.goOn?.() ?? 'goOn' in globalThis);
  await app.offers('Download backup');
  await inspect('Backup ready');
  const file = await download(app);
  await app.wait(10_000);

  new Database(file).exec(ANOTHER_PHONE).close();
  await pick(app, file);
  await app.offers('Restore');
  await inspect('Restore preview');
  await app.press('Restore');
  await app.offers('Done');
  await inspect('Restore done');
  await app.press('Done');

  fs.truncateSync(file, 5000);
  await pick(app, file);
  await app.sees(/its end is missing/);
  await inspect('Restore refused');
}
