import fs from 'node:fs';
import Database from 'better-sqlite3';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { FORMAT } from '../../services/database/schema';
import { disk } from '../fakes/disk';
import { fileSystem, readFile } from '../fakes/fileSystem';
import { life } from '../fakes/life';
import { backUpTo } from '../support/backups';
import { DAY_MS, withCarriedFiles } from '../support/household';
import { createPhone } from '../support/phone';
import { storeSession } from '../support/storedSessions';

const carried = withCarriedFiles();
const onAndroid = Platform.OS === 'android';

let phone;
let zelda;
const backup = () => phone.state('backup');
const lastBackup = () => phone.state('preferences').lastBackup;
const saved = () => fs.readdirSync(carried(''));
const sharedFile = () => readFile(Share.open.mock.calls.at(-1)[0].url);

function read(file, sql) {
  const copy = new Database(file, { readonly: true });
  const values = copy.prepare(sql).pluck().all();
  copy.close();
  return values;
}

function startSaving() {
  backup().begin();
  fileSystem.picks = carried('');
  return backup().save();
}

async function share() {
  backup().begin();
  await phone.until(backup().share());
  await phone.advance(10);
}

/** Holds back the answer of the copy's one long statement. */
function slowCopy(ms) {
  disk.statements = [];
  let slowed = false;
  life.latency = () => (!slowed && (slowed = disk.statements.at(-1)?.sql.startsWith('VACUUM')) ? ms : 0);
}

beforeEach(async () => {
  phone = await createPhone().setUp();
  zelda = await phone.state('profiles').add({ name: 'Zelda' });
  await storeSession(phone, { id: 'night', seconds: 4000, startedAt: phone.time.wallBase - 2 * DAY_MS });
  await storeSession(phone, { id: 'hers', seconds: 8, profileId: zelda, note: 'A private note' });
});

test('a backup is one sound file with no journal, and its time is kept', async () => {
  expect(await backUpTo(phone, carried('backup'))).toEqual({ losses: null });
  const asked = ['PRAGMA integrity_check', 'PRAGMA journal_mode', 'PRAGMA user_version', 'SELECT count(*) FROM pieces'];
  expect(asked.flatMap((sql) => read(carried('backup'), sql))).toEqual(['ok', 'delete', FORMAT, 4]);
  await phone.advance(10);
  expect(fileSystem.cachedFiles()).toEqual([]);
  await phone.relaunch();
  expect(lastBackup()).toEqual({ at: expect.any(Number), offset: expect.any(Number) });
});

test('it is as of when it is handed over', async () => {
  backup().begin();
  await phone.advance(600);
  await phone.state('recorder').start();
  await phone.stream(6);
  await phone.until(phone.state('recorder').discard());
  const id = await phone.record(6);
  await phone.until(startSaving());
  expect(read(carried(saved()[0]), 'SELECT id FROM sessions ORDER BY key')).toEqual(['night', 'hers', id]);
});

test('one that the user does not hand over does not count, and can still be', async () => {
  backup().begin();
  await phone.until(backup().save());
  await phone.advance(10);
  expect([backup().step, backup().problem, lastBackup(), fileSystem.cachedFiles()]).toEqual([
    'choosing',
    null,
    null,
    [],
  ]);
  await phone.until(startSaving());
  expect([backup().step, saved()]).toEqual(['idle', [expect.stringMatching(/^oximeter-backup-2027-01-06-\d{6}\.db$/)]]);
});

test('the cache holds the backup that was shared last, until the next launch', async () => {
  for (let n = 0; n < 3; n++) {
    await phone.advance(5000);
    await share();
    await backup().answer(true);
  }
  expect([fileSystem.cachedFiles().length, sharedFile().includes('A private note')]).toEqual([1, true]);
  expect([backup().step, lastBackup()]).toEqual(['idle', expect.anything()]);
  await phone.relaunch();
  expect(fileSystem.cachedFiles()).toEqual([]);
});

if (onAndroid) {
  test('Android cannot tell a send from a cancel, so the user is asked, and the file stays either way', async () => {
    await share();
    expect([backup().step, lastBackup()]).toEqual(['asking', null]);
    await backup().answer(false);
    backup().close();
    await phone.advance(10);
    expect([lastBackup(), sharedFile().includes('A private note')]).toEqual([null, true]);
  });

  test('a folder that fills up keeps no cut-off file, and another try works', async () => {
    fileSystem.folderBytes = 10_000;
    await phone.until(startSaving());
    expect([backup().problem, saved()]).toEqual([
      'No backup was made. The phone’s storage is full. Free some space.',
      [],
    ]);
    fileSystem.folderBytes = Infinity;
    await phone.until(startSaving());
    expect(read(carried(saved()[0]), 'PRAGMA integrity_check')).toEqual(['ok']);
  });

  test('a file of the same name that the user saved is never touched', async () => {
    await phone.until(startSaving());
    await phone.until(startSaving());
    expect([backup().problem, saved().length]).toEqual([expect.stringMatching(/reported: Destination already/), 1]);
  });
} else {
  test('a dismissed sheet does not count', async () => {
    fileSystem.dismissesSheet = true;
    await share();
    expect([backup().step, lastBackup(), fileSystem.cachedFiles()]).toEqual(['choosing', null, []]);
  });

  test('space that iOS would purge is space', async () => {
    disk.fill(50e6);
    fileSystem.purgeableBytes = 49e6;
    expect(await backUpTo(phone, carried('backup'))).toEqual({ losses: null });
  });
}

test('a folder that is gone is reported in plain words', async () => {
  backup().begin();
  fileSystem.picks = carried('gone');
  await phone.until(backup().save());
  expect(backup()).toMatchObject({
    step: 'choosing',
    problem: 'No backup was made. The file or folder is no longer there.',
  });
  expect(lastBackup()).toBeNull();
});

test('it checks for space first', async () => {
  disk.fill(1_000_000);
  await phone.until(startSaving());
  expect(backup().problem).toMatch(/not enough space.*Free \d MB/);
  expect(fileSystem.cachedFiles()).toEqual([]);
});

test('it is refused while recording, also one that began while the user was choosing', async () => {
  backup().begin();
  await phone.state('recorder').start();
  await phone.until(startSaving());
  expect([backup().problem, saved()]).toEqual([expect.stringMatching('Stop the recording'), []]);
  backup().close();
  backup().begin();
  expect(backup()).toMatchObject({ step: 'idle', problem: expect.stringMatching('Stop the recording') });
});

test('a recording that starts meanwhile is written as it comes', async () => {
  slowCopy(60_000);
  const saving = startSaving();
  await phone.advance(100);
  const id = await phone.record(6);
  expect([backup().step, (await phone.samplesOf(id)).length]).toEqual(['copying', 6]);
  await phone.until(saving);
  expect(saved()).toHaveLength(1);
});

test('what was never saved is not in the file', async () => {
  const { backups } = phone.database;
  await phone.state('recorder').start();
  await phone.stream(6);
  await backups.write({ name: 'backup', directory: carried(''), path: carried('backup') }, { onProgress() {} });
  expect(fs.readFileSync(carried('backup')).includes(phone.state('recorder').session.id)).toBe(false);
});

test('Cancel answers at once, and the copy is dropped when its statement ends', async () => {
  slowCopy(5000);
  const saving = startSaving();
  await phone.advance(100);
  backup().close();
  expect(backup()).toMatchObject({ step: 'idle', problem: null });
  await phone.until(saving);
  await phone.advance(10);
  expect([backup().step, backup().problem, fileSystem.cachedFiles(), saved()]).toEqual(['idle', null, [], []]);
});

test('what is being erased is never backed up', async () => {
  disk.open('oximeter.db').exec("UPDATE profiles SET is_being_deleted = 1, name = '' WHERE name = 'Zelda'");
  await backUpTo(phone, carried('backup'));
  expect(fs.readFileSync(carried('backup'), 'latin1')).not.toMatch(/Zelda|A private note/);
});

test('a delete drops a backup that is being made', async () => {
  slowCopy(5000);
  const saving = startSaving();
  await phone.advance(100);
  await phone.until(phone.commands.deleteSession('hers'));
  await phone.until(saving);
  await phone.advance(10);
  expect(backup()).toMatchObject({ step: 'choosing', problem: expect.stringMatching('deleted') });
  expect([fileSystem.cachedFiles(), saved()]).toEqual([[], []]);
});

test('a delete at any moment of a backup is not taken for damage', async () => {
  let moments = 0;
  for (let isReached = true; isReached; moments++) {
    const id = await storeSession(phone, { seconds: 5 });
    let calls = 0;
    isReached = false;
    // The delete is over before the backup hears the answer to that call.
    life.latency = () => {
      if (calls++ !== moments) return 0;
      isReached = true;
      phone.commands.deleteSession(id);
      return 50;
    };
    await backUpTo(phone, carried('backup'));
    life.latency = () => 0;
    expect(phone.query("SELECT json FROM config WHERE name = 'lastRepair'")).toEqual([]);
  }
  expect(moments).toBeGreaterThan(10);
});

describe('the reminder', () => {
  const isOverdue = (profileId = phone.profileId) => backup().isOverdue(profileId);
  const daysLater = (days) => (phone.time.wallBase += days * DAY_MS);

  test('comes once a session of the profile has gone 30 days without a backup', async () => {
    daysLater(27.9);
    expect(await isOverdue()).toBe(false);
    daysLater(0.2);
    expect([await isOverdue(), await isOverdue(zelda)]).toEqual([true, false]);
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
    await storeSession(phone, { seconds: 8, startedAt: phone.time.wallBase - 35 * DAY_MS });
    expect(await isOverdue()).toBe(true);
  });
});
