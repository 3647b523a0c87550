import fs from 'node:fs';
import { NOTE } from '../fixtures/releasedData';
import { damagePage, pagesOf } from '../support/damage';
import { writeFixture } from '../support/oldFiles';
import { expect, test } from './fixtures';
import { outsideTheApp, putDatabase } from './storedFile';

const WITHOUT_UNSAVED = { 1: "DELETE FROM sessions WHERE state = 'recording'", 3: 'DELETE FROM recordings' };
const fixture = (file, format, lengths) => writeFixture(file, format, lengths).exec(WITHOUT_UNSAVED[format]);

/** The size of all that the browser stores for the app, and whether `text` is in it. */
async function searchStorage(text) {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  const files = [];
  for await (const handle of folder.values()) files.push(await handle.getFile());
  const all = new Blob(files);
  return { size: all.size, isFound: (await all.text()).includes(text) };
}

async function readDatabase() {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of folder.values()) {
    const file = await handle.getFile();
    if ((await file.text()).startsWith('/demo.db\0')) return [...new Uint8Array(await file.slice(4096).arrayBuffer())];
  }
}

test('a database of format 1 is upgraded in the browser too, and a delete then erases and frees', async ({ app }) => {
  await app.launch();
  await putDatabase(app, fixture(':memory:', 1, [28_800]).serialize());
  await app.launch();
  await app.tab('History');
  await app.has('session-row', 3);
  const before = await outsideTheApp(app, searchStorage, NOTE);
  expect(before.isFound).toBe(true);

  await app.launch();
  await app.tab('Profiles');
  await app.press('Delete Sam');
  await app.press('Delete');
  await app.has('profile', 1);
  const after = await outsideTheApp(app, searchStorage, NOTE);
  expect([after.isFound, after.size < before.size - 200_000]).toEqual([false, true]);
});

test('repairs fit into the browser’s six files, and a damaged first page costs nothing', async ({
  app,
  page,
}, info) => {
  const file = info.outputPath('damaged.db');
  fixture(file, 3).close();
  damagePage(file, pagesOf(file, 'profiles')[0].page);
  await app.launch();
  for (let repairs = 0; repairs < 3; repairs++) {
    await putDatabase(app, fs.readFileSync(file));
    await app.launch();
    await app.sees('Left out because of damage: a profile’s name.');
  }
  await app.press('Restore a backup');
  await app.press(/^Download file 2/);
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Download')]);
  expect(fs.readFileSync(await download.path()).includes(NOTE)).toBe(true);

  const repaired = Buffer.from(await outsideTheApp(app, readDatabase));
  await app.launch();
  await putDatabase(app, repaired.fill(0xa5, 0, 4096));
  await app.launch();
  await app.notifies('Nothing was lost.');
  await app.tab('History');
  await app.has('session-row', 2);
});
