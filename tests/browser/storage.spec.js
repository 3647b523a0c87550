import fs from 'node:fs';
import Database from 'better-sqlite3';
import { replaceDatabase } from '../../tools/bench/inPage';
import { NOTE } from '../fixtures/releasedData';
import { expect, test } from './fixtures';

function format1File() {
  const db = new Database(':memory:').exec(fs.readFileSync('tests/fixtures/format-1.sql', 'utf8'));
  return db.exec("DELETE FROM sessions WHERE state = 'recording'").serialize();
}

/** The size of all that the browser stores for the app, and whether `text` is in it. */
async function searchStorage(text) {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  const files = [];
  for await (const handle of folder.values()) files.push(await handle.getFile());
  const all = new Blob(files);
  return { size: all.size, isFound: (await all.text()).includes(text) };
}

test('a database of format 1 is rewritten in the browser too, and a delete then erases and frees', async ({
  app,
  page,
  urls,
}) => {
  /** The files can be read only while the app does not hold them. */
  async function outsideTheApp(task, argument) {
    await page.waitForTimeout(1500);
    await page.goto(`${urls.usual}/metadata.json`);
    let result;
    await expect(async () => (result = await page.evaluate(task, argument))).toPass();
    await app.launch();
    return result;
  }
  await page.route('**/format1', (route) => route.fulfill({ body: format1File() }));
  await app.launch();
  await page.evaluate(() => globalThis.localStorage.setItem('activeProfileId', 'unknown'));
  await outsideTheApp(replaceDatabase, '/format1');
  const before = await outsideTheApp(searchStorage, NOTE);
  expect(before.isFound).toBe(true);

  await app.tab('History');
  await app.has('session-row', 2);
  await app.tab('Profiles');
  await app.press('Delete Sam');
  await app.press('Delete');
  await app.has('profile', 1);
  const after = await outsideTheApp(searchStorage, NOTE);
  expect(after.isFound).toBe(false);
  expect(after.size).toBeLessThan(before.size - 30_000);
});
