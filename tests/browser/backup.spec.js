import fs from 'node:fs';
import Database from 'better-sqlite3';
import { NOTE, restoreInOnboarding, setUpHousehold } from '../acceptance/backupFlows';
import { damageOldSamples } from '../support/damage';
import { writeFixture } from '../support/oldFiles';
import { download, pick } from './backupFiles';
import { createBrowserApp } from './browserApp';
import { expect, test } from './fixtures';

const TABLES = ['thresholds', 'tags', 'pieces', 'notes', 'session_tags'];

function rowsOf(file) {
  const db = new Database(file, { readonly: true });
  const all = (sql) => db.prepare(sql).raw().all();
  const rows = {
    profiles: all('SELECT id, name, birth_year, created_at FROM profiles'),
    sessions: all('SELECT id, profile_id, kind, started_at, seconds, spo2_avg, spo2_below FROM sessions'),
    ...Object.fromEntries(TABLES.map((table) => [table, all(`SELECT * FROM ${table}`)])),
  };
  db.close();
  return rows;
}

async function backUp(app, name) {
  await app.tab('Settings');
  await app.press(/^Backup and restore/);
  await app.press('Back up now');
  return download(app, name);
}

test('a fresh browser profile restores every profile, limit, note, tag and sample', async ({ app, browser, urls }) => {
  await setUpHousehold(app);
  await app.tab('Live');
  await app.press('Thresholds');
  await app.type('SpO2 low limit', '93');
  await app.press('Back');
  const file = await backUp(app, 'first.db');

  const page = await browser.newPage();
  const fresh = createBrowserApp({ page, urls });
  await fresh.launch();
  await pick(fresh, file);
  await restoreInOnboarding(fresh);
  await fresh.sees(NOTE);
  await fresh.relaunch();

  const original = rowsOf(file);
  expect(Object.values(original).map(({ length }) => length)).toEqual([2, 3, 1, 1, 4, 1, 1]);
  expect(rowsOf(await backUp(fresh, 'second.db'))).toEqual(original);
  await page.close();
});

test('an empty file is refused, and a damaged format 1 file gives the rest', async ({ app }, info) => {
  const file = info.outputPath('old.db');
  await app.launch();
  fs.writeFileSync(file, '');
  await pick(app, file);
  await app.sees(/This file is empty/);

  writeFixture(file, 1, [28_800]).exec('PRAGMA journal_mode = WAL').close();
  damageOldSamples(file, 'night 0');
  await pick(app, file);
  await app.sees('1 session is damaged.');
  await app.press('Restore');
  await app.sees('Added 2 profiles and 3 sessions');
});
