import fs from 'node:fs';
import Database from 'better-sqlite3';
import Share from 'react-native-share';
import { bluetooth } from '../fakes/blePlx';
import { disk } from '../fakes/disk';
import { fileSystem, readFile } from '../fakes/fileSystem';
import { life } from '../fakes/life';
import { backUpTo, restoreFrom } from '../support/backups';
import { damagePage, damageSession, pagesOf } from '../support/damage';
import { DAY_MS, addSession, phoneOf, sessionsOn, withCarriedFiles } from '../support/household';
import { databaseFile } from '../support/storedSessions';

const carried = withCarriedFiles();
const HOUSEHOLD = [
  {
    name: 'Sam',
    sessions: [{ id: 'first' }, { id: 'night', seconds: 2000, daysAgo: 2 }, { id: 'last', seconds: 900 }],
  },
  { name: 'Zelda', sessions: [{ id: 'hers', note: 'A private note' }] },
];

let phone;
const backup = () => phone.state('backup');
const make = () => phone.until(backup().make());
const lastBackup = () => phone.state('preferences').lastBackup;

/** Holds back the answer of the copy's one long statement. */
function slowCopy(ms) {
  disk.statements = [];
  let slowed = false;
  life.latency = () => (!slowed && (slowed = disk.statements.at(-1)?.sql.startsWith('VACUUM')) ? ms : 0);
}

async function connect() {
  phone.sensor = bluetooth.add({ name: 'MightySat' });
  await phone.pair(phone.sensor);
}

async function relaunchDamaged(damage) {
  phone.kill();
  damage(databaseFile());
  await phone.launch();
}

beforeEach(async () => {
  phone = await phoneOf(HOUSEHOLD);
});

test('a backup is one sound file with no journal, and its time is kept', async () => {
  expect(await backUpTo(phone, carried('backup'))).toEqual({ leftOut: [] });
  const copy = new Database(carried('backup'), { readonly: true });
  const pragmas = ['integrity_check', 'journal_mode', 'user_version'].map((name) =>
    copy.pragma(name, { simple: true }),
  );
  expect([...pragmas, copy.prepare('SELECT count(*) FROM samples').pluck().get()]).toEqual(['ok', 'delete', 2, 2916]);
  copy.close();
  await phone.advance(10);
  expect(fileSystem.cachedFiles()).toEqual([]);
  await phone.relaunch();
  expect(lastBackup()).toEqual({ at: expect.any(Number), offset: expect.any(Number) });
});

test('one that was not handed over does not count, and can still be', async () => {
  await make();
  fileSystem.dismissesSheet = true;
  await phone.until(backup().share());
  await phone.until(backup().save());
  expect([backup().step, backup().problem, lastBackup()]).toEqual(['ready', null, null]);

  fileSystem.dismissesSheet = false;
  await phone.until(backup().share());
  await phone.advance(10);
  const { url } = Share.open.mock.calls.at(-1)[0];
  expect(url).toMatch(/\/cache\/.*\/oximeter-backup-2027-01-0\d-\d{6}\.db$/);
  expect([backup().step, readFile(url).includes('A private note')]).toEqual(['idle', true]);
  expect(lastBackup()).not.toBeNull();
  await phone.relaunch();
  expect(fileSystem.cachedFiles()).toEqual([]);
});

test('a folder that cannot take it is reported, and the backup stays ready', async () => {
  await make();
  fileSystem.picks = carried('gone');
  await phone.until(backup().save());
  expect([backup().step, backup().problem, lastBackup()]).toEqual(['ready', expect.stringMatching(/^Not saved/), null]);
});

test('it checks for space first', async () => {
  disk.fill(1_000_000);
  await make();
  expect(backup()).toMatchObject({ step: 'idle', problem: expect.stringMatching(/not enough space.*Free \d MB/) });
  expect(fileSystem.cachedFiles()).toEqual([]);
});

test('it is refused while recording', async () => {
  await connect();
  await phone.state('recorder').start();
  await make();
  expect(backup()).toMatchObject({ step: 'idle', problem: expect.stringMatching('Stop the recording') });
});

test('a recording that starts meanwhile is written as it comes, and progress follows the file', async () => {
  await connect();
  slowCopy(60_000);
  const making = backup().make();
  await phone.advance(100);
  const id = await phone.record(6);
  expect([backup().step, backup().percent > 50, (await phone.samplesOf(id)).length]).toEqual(['copying', true, 6]);
  await phone.until(making);
  expect(backup().step).toBe('ready');
});

test('Cancel answers at once, and the copy is dropped when its statement ends', async () => {
  slowCopy(5000);
  const making = backup().make();
  await phone.advance(100);
  backup().cancel();
  expect(backup()).toMatchObject({ step: 'idle', problem: null });
  await phone.until(making);
  await phone.advance(10);
  expect([backup().step, backup().problem, fileSystem.cachedFiles()]).toEqual(['idle', null, []]);
});

test('what is being erased is never backed up', async () => {
  await phone.commands.deleteProfile(phone.state('profiles').profiles[1].id);
  await backUpTo(phone, carried('backup'));
  expect(fs.readFileSync(carried('backup'), 'latin1')).not.toMatch(/Zelda|A private note/);
});

test.each(['copying', 'ready'])('a delete drops a backup that is %s', async (step) => {
  slowCopy(5000);
  const making = backup().make();
  await phone.advance(step === 'ready' ? 6000 : 100);
  expect(backup().step).toBe(step);
  await phone.until(phone.commands.deleteSession('hers'));
  await phone.until(making);
  await phone.advance(10);
  expect(backup()).toMatchObject({ step: 'idle', problem: expect.stringMatching('deleted') });
  expect(fileSystem.cachedFiles()).toEqual([]);
});

test('it goes on without a damaged session, and names it', async () => {
  const { night, ...others } = sessionsOn(phone);
  await relaunchDamaged((file) => damageSession(file, 'night'));
  const named = { name: 'Sam', startedAt: night.started_at, utcOffset: 60 };
  expect(await backUpTo(phone, carried('backup'))).toEqual({ leftOut: [named] });

  phone = await phoneOf([]);
  const { outcome } = await restoreFrom(phone, carried('backup'));
  expect([sessionsOn(phone), outcome.unreadable]).toEqual([others, [expect.objectContaining(named)]]);
});

test('a damaged index costs no session', async () => {
  const before = sessionsOn(phone);
  await relaunchDamaged((file) => damagePage(file, pagesOf(file, 'sessions_by_date')[0].page));
  expect(await backUpTo(phone, carried('backup'))).toEqual({ leftOut: [] });
  phone = await phoneOf([]);
  await restoreFrom(phone, carried('backup'));
  expect(sessionsOn(phone)).toEqual(before);
});

describe('the reminder', () => {
  const isOverdue = (place = 0) => backup().isOverdue(phone.state('profiles').profiles[place].id);
  const daysLater = (days) => (phone.time.wallBase += days * DAY_MS);

  test('comes once a session of the profile has gone 30 days without a backup', async () => {
    daysLater(27.9);
    expect(await isOverdue()).toBe(false);
    daysLater(0.2);
    expect([await isOverdue(0), await isOverdue(1)]).toEqual([true, false]);
  });

  test.each([
    ['a backup', () => backUpTo(phone, carried('backup'))],
    ['dismissing it', () => backup().dismissReminder()],
  ])('after %s, comes back only for a later session', async (_, answer) => {
    daysLater(40);
    await answer();
    daysLater(40);
    await phone.relaunch();
    expect(await isOverdue()).toBe(false);
    await addSession(phone, phone.state('profiles').activeId, { daysAgo: -45 });
    expect(await isOverdue()).toBe(true);
  });

  test('does not come for what was restored to an empty phone', async () => {
    await backUpTo(phone, carried('backup'));
    phone = await phoneOf([]);
    daysLater(90);
    await restoreFrom(phone, carried('backup'));
    expect(await isOverdue()).toBe(false);
  });
});
