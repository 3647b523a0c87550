import fs from 'node:fs';
import { generateExport } from '../../services/sensor/standInExport';
import { disk } from '../fakes/disk';
import { fileSystem } from '../fakes/fileSystem';
import { healthStore } from '../fakes/healthStore';
import { life } from '../fakes/life';
import { backUpTo, restoreFrom } from '../support/backups';
import { makersCsv } from '../support/csvFiles';
import { withCarriedFiles } from '../support/household';
import { importFrom, pickToImport, untilImportRests } from '../support/imports';
import { createPhone } from '../support/phone';

const carried = withCarriedFiles();

let phone;
const importing = () => phone.state('importing');
const stored = (columns = 'seconds') => phone.query(`SELECT ${columns} FROM sessions ORDER BY started_at`);

function fileWith(name, content) {
  fs.writeFileSync(carried(name), content);
  return carried(name);
}

const reading = (day, dialect = 'contec', options) =>
  fileWith(`${dialect}-${day}.csv`, makersCsv(dialect, { start: `2026-03-${day}T10:00:00Z`, ...options }));

/** More than one transaction takes. */
const manyFiles = () => Array.from({ length: 30 }, (_, place) => reading(String(place + 1).padStart(2, '0')));

function afterFirstCommit(act) {
  const stop = phone.database.onChange(() => {
    if (stored().length === 0) return;
    stop();
    act();
  });
}

beforeEach(async () => {
  phone = await createPhone().setUp({ healthSync: true });
});

test('nothing is added before the user agrees, a bad file costs only itself, and no copy stays behind', async () => {
  fileSystem.streams = true;
  const values = () => ({ spo2: 96, pr: 61, pvi: 12, rrp: 14 });
  const files = [
    reading(14),
    fileWith('notes.csv', 'Milk,2\n'),
    reading(15, 'masimo', { values }),
    reading(14, 'emay'),
  ];
  const { preview, profileId } = await pickToImport(phone, files);
  expect([profileId, preview.sessions.length, preview.leftOut.coveredSessions]).toEqual([phone.profileId, 2, 1]);
  expect(preview.ungraded.map(({ key }) => key)).toEqual(['rrp', 'pvi']);
  expect(preview.problems).toEqual([{ name: 'notes.csv', cause: expect.stringContaining('Export a CSV') }]);
  expect(stored()).toEqual([]);

  await phone.until(Promise.all([importing().confirm(), importing().confirm()]));
  await phone.advance(5000);
  expect(stored('source, kind, sync_state, rrp_avg, pvi_avg')).toEqual([
    { source: 'Contec’s app', kind: 'reading', sync_state: 'off', rrp_avg: null, pvi_avg: null },
    { source: 'Masimo’s app', kind: 'reading', sync_state: 'off', rrp_avg: 14, pvi_avg: null },
  ]);
  expect([...healthStore.records]).toEqual([]);
  expect(fileSystem.cachedFiles()).toEqual([]);
});

test('a second import adds nothing, even once the session is trimmed, but another profile can have it', async () => {
  const file = reading(14, 'contec', { rows: 60 });
  await importFrom(phone, [file]);
  await phone.until(phone.stores.sessions.trim(stored('id')[0].id, { from: 0, to: 6 }));
  expect(await importFrom(phone, [file])).toEqual({ added: 0, problems: [] });

  const other = await phone.until(phone.state('profiles').add({ name: 'Ada' }));
  await phone.until(phone.commands.switchProfile(other));
  expect((await importFrom(phone, [file])).added).toBe(1);
});

test('it goes to the profile that the preview named, though another is active by then', async () => {
  const other = await phone.until(phone.state('profiles').add({ name: 'Ada' }));
  await pickToImport(phone, [reading(14)]);
  await phone.until(phone.commands.switchProfile(other));
  await phone.until(importing().confirm());
  expect(stored('profile_id AS id')).toEqual([{ id: phone.profileId }]);
});

test('our own recovery test arrives as a workout', async () => {
  const rows = [1, 2, 3, 4, 5].map((second) => `a,recovery,2026-03-14T10:00:0${second}Z,96,140`);
  await importFrom(phone, [
    fileWith('own.csv', ['session_id,session_type,time,spo2_percent,pr_per_min', ...rows].join('\n')),
  ]);
  expect(stored('type, kind, pr_drop')).toEqual([{ type: 'spot', kind: 'workout', pr_drop: null }]);
});

test('the order of a date is asked once for files alike, and again for others', async () => {
  const files = [reading('01', 'emay'), reading('04', 'viHealthDayFirst'), reading('02', 'emay'), reading(25, 'emay')];
  const { answer, confirm } = await pickToImport(phone, files);
  for (const [text, order] of [
    ['3/1/2026', 'mdy'],
    ['04/03/2026', 'dmy'],
  ]) {
    expect(importing().question.text).toBe(text);
    answer(order);
    await untilImportRests(phone);
  }
  await phone.until(confirm());
  const days = stored('started_at AS at').map(({ at }) => new Date(at).getDate() + new Date(at).getMonth() * 100);
  expect(days).toEqual([201, 202, 204, 225]);
});

test('Undo takes away what was imported and nothing else, until the result is left', async () => {
  await phone.record(6);
  const leave = importing().show();
  await pickToImport(phone, [reading(14), reading(15)]);
  await phone.until(importing().confirm());
  await phone.until(importing().undo());
  expect([stored('source'), importing().step]).toEqual([[{ source: null }], 'idle']);

  await pickToImport(phone, [reading(14)]);
  await phone.until(importing().confirm());
  leave();
  await phone.until(importing().undo());
  expect(stored()).toHaveLength(2);
});

test('a cancel keeps whole sessions, and another try adds the rest', async () => {
  const files = manyFiles();
  await pickToImport(phone, files);
  afterFirstCommit(importing().cancel);
  await phone.until(importing().confirm());
  const { added, planned } = importing().outcome;
  expect([stored().length, planned]).toEqual([added.length, 30]);
  expect(added.length).toBeLessThan(30);

  importing().cancel();
  await importFrom(phone, files);
  expect(stored()).toEqual(Array(30).fill({ seconds: 20 }));
});

test('after a kill the next launch says that the import did not finish, and another try completes it', async () => {
  const files = manyFiles();
  await pickToImport(phone, files);
  afterFirstCommit(phone.kill);
  await phone.until(importing().confirm());
  await phone.launch();
  expect(phone.stores.unfinished.leftOver()).toBe('import');

  await importFrom(phone, files);
  await phone.relaunch();
  expect([stored().length, phone.stores.unfinished.leftOver()]).toEqual([30, null]);
});

test('leaving the screen while files are read drops them', async () => {
  life.latency = () => 30;
  const leave = importing().show();
  fileSystem.picks = manyFiles();
  const picking = importing().pick();
  while (importing().step !== 'reading') await phone.advance(10);
  leave();
  await phone.until(picking);
  expect([importing().step, importing().preview, fileSystem.cachedFiles()]).toEqual(['idle', null, []]);
});

test('too little space is refused before anything is added, and the preview can be tried again', async () => {
  await pickToImport(phone, [reading(14)]);
  disk.fill(1e6);
  await phone.until(importing().confirm());
  expect(importing()).toMatchObject({ step: 'preview', problem: expect.stringMatching(/Free \d+ MB/) });
  disk.capacity = Infinity;
  await phone.until(importing().confirm());
  expect(stored()).toHaveLength(1);
});

test('a disk that fills up midway stops the import, and says how far it got', async () => {
  await pickToImport(phone, manyFiles());
  afterFirstCommit(() => (disk.full = true));
  await phone.until(importing().confirm());
  expect(importing().problem).toContain('storage is full');
  expect(importing().outcome).toMatchObject({ added: { length: stored().length }, problems: [] });
});

test('it does not start during a recording', async () => {
  await pickToImport(phone, [reading(14)]);
  await phone.state('recorder').start();
  await phone.until(importing().confirm());
  expect(importing()).toMatchObject({ step: 'preview', problem: 'Stop the recording before you import.' });
  importing().cancel();
  expect(await importFrom(phone, [reading(14)])).toEqual({
    added: 0,
    problems: ['Stop the recording before you import.'],
  });
});

test('a recording that starts meanwhile is written at once, and both finish', async () => {
  await pickToImport(phone, manyFiles());
  life.latency = (call) => (call === 'copyAsync' ? 400 : 5);
  const adding = importing().confirm();
  await phone.advance(1000);
  await phone.until(phone.state('recorder').start());
  await phone.stream(6);
  expect(importing().step).toBe('adding');
  await phone.until(phone.state('recorder').stop());
  await phone.until(adding);
  expect(stored()).toHaveLength(31);
  expect(phone.state('notices').latest.title).toBe('Imported 30 sessions');
});

test('no backup or restore starts while it is being written', async () => {
  await backUpTo(phone, carried('backup'));
  await pickToImport(phone, manyFiles());
  life.latency = () => 50;
  const adding = importing().confirm();
  await phone.advance(500);
  const refusal = { problem: expect.stringContaining('Wait for the import to finish') };
  expect(await restoreFrom(phone, carried('backup'))).toMatchObject(refusal);
  expect(await backUpTo(phone, carried('backup'))).toMatchObject(refusal);
  await phone.until(adding);
  expect(await restoreFrom(phone, carried('backup'))).toMatchObject({ problem: null });
});

test('the drive is made to write at the end of an import, and of a restore', async () => {
  const lastWrite = () => disk.statements.findLast(({ sql }) => /INSERT|REPLACE|wal_checkpoint/.test(sql)).sql;
  disk.statements = [];
  await importFrom(phone, [reading(14)]);
  expect(lastWrite()).toContain('wal_checkpoint');

  await backUpTo(phone, carried('backup'));
  phone = await createPhone().setUp();
  disk.statements = [];
  expect((await restoreFrom(phone, carried('backup'))).added).toBe(1);
  expect(lastWrite()).toContain('wal_checkpoint');
});

test('deleting the profile ends its import', async () => {
  await phone.until(phone.state('profiles').add({ name: 'Ada' }));
  await pickToImport(phone, [reading(14)]);
  await phone.until(phone.commands.deleteProfile(phone.profileId));
  expect([importing().step, fileSystem.cachedFiles()]).toEqual(['idle', []]);
});

test('the Demo panel’s sample file gives two nights', async () => {
  await importFrom(phone, [fileWith('sample.csv', generateExport(Date.UTC(2027, 0, 6)))]);
  expect(stored('kind, source')).toEqual(Array(2).fill({ kind: 'night', source: 'ViHealth' }));
});
