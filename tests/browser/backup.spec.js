import fs from 'node:fs';
import Database from 'better-sqlite3';
import { NOTE, restoreInOnboarding, setUpHousehold } from '../acceptance/backupFlows';
import { damageSession } from '../support/damage';
import { download, pick } from './backupFiles';
import { createBrowserApp } from './browserApp';
import { expect, test } from './fixtures';

const OF_SESSIONS = ['samples', 'summaries', 'overviews', 'session_tags'];

function rowsOf(file) {
  const db = new Database(file, { readonly: true });
  const all = (sql) => db.prepare(sql).raw().all();
  const rows = {
    profiles: all('SELECT id, name, birth_year, created_at, session_count FROM profiles'),
    thresholds: all('SELECT * FROM thresholds'),
    tags: all('SELECT * FROM tags'),
    sessions: all('SELECT * FROM sessions'),
    ...Object.fromEntries(OF_SESSIONS.map((table) => [table, all(`SELECT * FROM ${table}`)])),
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
  await fresh.press(/Long recording/);
  await fresh.holds('Note', NOTE);
  await fresh.offersSwitch('Sauna', true);
  await fresh.relaunch();

  const original = rowsOf(file);
  expect(Object.values(original).map(({ length }) => length)).toEqual([2, 1, 1, 3, 1920, 9, 1, 1]);
  expect(rowsOf(await backUp(fresh, 'second.db'))).toEqual(original);
  await page.close();
});

test('an empty file is refused, and a damaged format 1 file gives the rest', async ({ app }, info) => {
  const file = info.outputPath('old.db');
  await app.launch();
  fs.writeFileSync(file, '');
  await pick(app, file);
  await app.sees(/This file is empty/);

  const db = new Database(file).exec(fs.readFileSync('tests/fixtures/format-1.sql', 'utf8'));
  const long = db.exec('PRAGMA journal_mode = WAL').prepare('SELECT id FROM sessions ORDER BY key').pluck().get();
  db.close();
  damageSession(file, long);
  await pick(app, file);
  await app.sees(/^Left out: 1 damaged session/);
  await app.press('Restore');
  await app.sees('Added 2 profiles and 1 session');
});

test('a backup large enough to be copied in bulk survives a reload', async ({ app }, info) => {
  const file = info.outputPath('large.db');
  new Database(file)
    .exec(fs.readFileSync('tests/fixtures/format-1.sql', 'utf8'))
    .exec(
      `DELETE FROM sessions WHERE state = 'recording';
       WITH RECURSIVE later (second) AS (SELECT 1800 UNION ALL SELECT second + 1 FROM later WHERE second < 59999)
       INSERT OR IGNORE INTO samples SELECT key, second, 96, 60, 300, NULL, NULL, 1 FROM sessions, later`,
    )
    .close();
  await app.launch();
  await pick(app, file);
  await app.press('Restore');
  await app.sees('Added 2 profiles and 2 sessions');
  await app.relaunch();
  await app.press(/^Sam/);
  expect(rowsOf(await backUp(app)).samples.length).toBe(1800 + 63 + 2 * 58_200);
});
