import fs from 'node:fs';
import Database from 'better-sqlite3';
import * as fc from 'fast-check';
import { bluetooth } from '../fakes/blePlx';
import { fileSystem } from '../fakes/fileSystem';
import { healthStore } from '../fakes/healthStore';
import { life } from '../fakes/life';
import { backUpTo, previewOf, restoreFrom } from '../support/backups';
import { damagePage, pagesOf } from '../support/damage';
import { addSession, contentsOf, namesOn, phoneOf, sessionsOn, withCarriedFiles } from '../support/household';
import { databaseFile } from '../support/storedSessions';

const carried = withCarriedFiles();
const LIMIT = { low: 55, high: 99, enabled: false };
const SAM = { name: 'Sam', birthYear: 1980, thresholds: { pr: LIMIT }, sessions: [{ id: 'one', tags: ['Sauna'] }] };

/** Backs up a phone with `people`, and gives what was on it. */
async function backupOf(people) {
  const phone = await phoneOf(people);
  await backUpTo(phone, carried('backup'));
  return contentsOf(phone);
}

const restore = (phone) => restoreFrom(phone, carried('backup'));

test('any household comes back whole, and a second time adds nothing', async () => {
  const text = fc.constantFrom("O'Neil", 'سارة', '=1+1', '"; DROP TABLE samples; --', '👩‍👩‍👧 é', '?1 $& %s');
  const session = fc.record({
    seconds: fc.constantFrom(5, 63, 130, 1799, 1802),
    daysAgo: fc.double({ min: 0, max: 400, noNaN: true }).map((days) => Math.round(days * 32) / 32),
    utcOffset: fc.constantFrom(-720, 0, 345, 840),
    note: fc.option(text),
    tags: fc.subarray(['Morning', 'Sauna', "Jo's ☕"]),
  });
  const person = fc.record({
    name: text,
    birthYear: fc.option(fc.integer({ min: 1930, max: 2020 })),
    thresholds: fc.constantFrom({}, { pr: LIMIT }, { pi: { low: 0.07, high: 9.3, enabled: true } }),
    sessions: fc.array(fc.oneof(session, fc.constant({ type: 'recovery', seconds: 63 })), { maxLength: 4 }),
  });
  const households = fc.uniqueArray(person, { minLength: 1, maxLength: 3, selector: ({ name }) => name });
  const comesBack = async (people) => {
    const before = await backupOf(people);
    const phone = await phoneOf([]);
    expect((await restore(phone)).added).toBe(Object.keys(before.sessions).length);
    expect(contentsOf(phone)).toEqual(before);
    expect(await previewOf(phone, carried('backup'))).toMatchObject({ profiles: [], sessionCount: 0 });
    await phone.until(phone.state('restore').confirm());
    expect(contentsOf(phone)).toEqual(before);
  };
  await fc.assert(fc.asyncProperty(households, comesBack), { seed: 2027, numRuns: 12 });
});

test('format 1 arrives as the migration leaves it, without its unfinished recording', async () => {
  new Database(carried('backup'))
    .exec(fs.readFileSync('tests/fixtures/format-1.sql', 'utf8'))
    .exec('UPDATE samples SET flags = 1 WHERE second = 1799')
    .close();
  const look = (phone) => [
    contentsOf(phone),
    phone.query("SELECT tried_parameters FROM sessions WHERE state = 'saved'"),
  ];
  let phone = await phoneOf([]);
  await restore(phone);
  const restored = look(phone);
  expect(phone.query('SELECT is_long FROM sessions ORDER BY key')).toEqual([{ is_long: 1 }, { is_long: 0 }]);
  expect([phone.state('sensor').device, phone.query('SELECT * FROM devices')]).toEqual([null, []]);

  phone = await phoneOf([]);
  phone.kill();
  fs.copyFileSync(carried('backup'), databaseFile());
  await phone.launch();
  expect(restored).toEqual(look(phone));
});

test('the preview says what will be added, and changes nothing', async () => {
  await backupOf([SAM, { name: 'Jo', sessions: [{ daysAgo: 9 }, { daysAgo: 30 }] }]);
  const phone = await phoneOf([{ name: 'Jo', sessions: [{ id: 'one' }] }]);
  const before = contentsOf(phone);
  expect(await previewOf(phone, carried('backup'))).toMatchObject({
    sessionCount: 2,
    alreadyHere: 1,
    profiles: [
      { name: 'Sam', isNew: true, count: 0 },
      { name: 'Jo 2', isNew: true, count: 2 },
    ],
  });
  phone.state('restore').cancel();
  await phone.advance(10);
  expect([contentsOf(phone), fileSystem.cachedFiles()]).toEqual([before, []]);
});

test('what was changed on the phone since stays as it is, and what was deleted comes back', async () => {
  const phone = await phoneOf([
    {
      ...SAM,
      sessions: [
        { id: 'kept', note: 'Old' },
        { id: 'gone', tags: ['Sauna'] },
      ],
    },
  ]);
  const { activeId } = phone.state('profiles');
  await backUpTo(phone, carried('backup'));
  await phone.database.notes.save('kept', 'New');
  await phone.state('thresholds').save(activeId, 'pr', { ...LIMIT, low: 44 });
  await phone.commands.updateProfile(activeId, { name: 'Samuel' });
  const before = contentsOf(phone);
  await phone.commands.deleteSession('gone');
  expect((await restore(phone)).added).toBe(1);
  expect(contentsOf(phone)).toEqual(before);
});

test('an empty profile of the same name gives up its place and its sync setting, and nothing is sent', async () => {
  const people = [{ name: 'Jo' }, { ...SAM, sessions: ['synced', 'pending', 'failed'].map((id) => ({ id })) }];
  await backupOf(people);
  new Database(carried('backup'))
    .exec('UPDATE sessions SET sync_state = id; UPDATE profiles SET health_sync = 1')
    .close();
  const phone = await phoneOf([{ name: 'Ann' }, { name: 'SAM', healthSync: true }]);
  healthStore.grant('spo2', 'pr', 'rrp');
  await phone.commands.switchProfile(phone.state('profiles').profiles[1].id);
  await restore(phone);
  const { profiles, activeId } = phone.state('profiles');
  expect(profiles.map(({ name, healthSync }) => `${name} ${healthSync}`)).toEqual([
    'Ann false',
    'Sam true',
    'Jo false',
  ]);
  expect([activeId, phone.state('thresholds').byProfile[activeId].pr]).toEqual([profiles[1].id, LIMIT]);

  await phone.relaunch();
  await phone.advance(1000);
  expect(phone.query('SELECT sync_state FROM sessions').map((row) => row.sync_state)).toEqual(['synced', 'off', 'off']);
  expect([phone.state('profiles').activeId, healthStore.records]).toEqual([activeId, []]);
});

test('a profile that gained a session after the preview is not replaced', async () => {
  await backupOf([SAM]);
  const phone = await phoneOf([{ name: 'Sam' }]);
  await previewOf(phone, carried('backup'));
  await addSession(phone, phone.state('profiles').activeId, { id: 'own' });
  await phone.until(phone.state('restore').confirm());
  expect([namesOn(phone), Object.keys(sessionsOn(phone)).sort()]).toEqual([
    ['Sam', 'Sam 2'],
    ['one', 'own'],
  ]);
});

test('it is refused while recording, at the picker and at the preview', async () => {
  await backupOf([SAM]);
  const phone = await phoneOf([{ name: 'Sam' }]);
  await phone.pair(bluetooth.add({ name: 'MightySat' }));
  await previewOf(phone, carried('backup'));
  await phone.state('recorder').start();
  await phone.until(phone.state('restore').confirm());
  expect(phone.state('restore')).toMatchObject({
    step: 'preview',
    problem: expect.stringMatching('Stop the recording'),
  });
  phone.state('restore').cancel();
  expect(await restore(phone)).toMatchObject({ added: 0, problem: expect.stringMatching('Stop the recording') });
});

test('a kill at any step leaves whole sessions, and another try completes', async () => {
  const before = await backupOf([SAM, { name: 'Jo', sessions: [{ seconds: 63, type: 'recovery' }] }]);
  for (let killAt = 1, killed = true; killed; killAt += 5) {
    const phone = await phoneOf([{ name: 'Sam' }]);
    let calls = 0;
    life.onCall = () => ++calls === killAt && phone.kill();
    await restore(phone);
    killed = !life.alive;
    life.onCall = null;
    await phone.relaunch();
    expect(before.sessions).toMatchObject(sessionsOn(phone));
    await restore(phone);
    expect(contentsOf(phone)).toEqual(before);
  }
});

test('damage in the phone’s own database is repaired on the way', async () => {
  const before = await backupOf([SAM]);
  const phone = await phoneOf([{ name: 'Jo', sessions: [{ id: 'own' }] }]);
  phone.kill();
  const file = databaseFile();
  damagePage(file, pagesOf(file, 'session_tags')[0].page);
  await phone.launch();
  expect(await restore(phone)).toMatchObject({ added: 1, problem: null });
  expect(sessionsOn(phone)).toEqual({ ...before.sessions, own: expect.anything() });
});
