import fs from 'node:fs';
import Database from 'better-sqlite3';
import { bluetooth } from '../fakes/blePlx';
import { disk } from '../fakes/disk';
import { life } from '../fakes/life';
import { backUpTo, previewOf, restoreFrom } from '../support/backups';
import { addSession, contentsOf, namesOn, phoneOf, sessionsOn, withCarriedFiles } from '../support/household';
import { DATABASE } from '../support/phone';
import { repeatSessions, upkeepDone } from '../support/storedSessions';

const carried = withCarriedFiles();
const restore = (phone) => restoreFrom(phone, carried('backup'));

/** Backs up `count` sessions of 2,000 samples: a batch takes ten, and from fifty on they can be preloaded. */
async function largeBackup(count) {
  const phone = await phoneOf([{ name: 'Jo', sessions: [{ seconds: 2000, note: 'A note' }] }]);
  phone.kill();
  repeatSessions(disk.open(DATABASE), count - 1);
  await phone.launch();
  await backUpTo(phone, carried('backup'));
  return contentsOf(phone);
}

test('it checks for space before it adds', async () => {
  await largeBackup(11);
  const phone = await phoneOf([]);
  await previewOf(phone, carried('backup'));
  disk.fill(5_100_000);
  await phone.until(phone.state('restore').confirm());
  expect([phone.state('restore').problem, namesOn(phone)]).toEqual([expect.stringMatching('not enough space'), []]);
});

test.each([
  ['Cancel', ({ cancel }) => cancel(), null],
  ['a full disk', () => (disk.full = true), 'The phone’s storage is full. Free some space.'],
])('after %s it says how far it got, and another try completes', async (_, stop, problem) => {
  const before = await largeBackup(21);
  const phone = await phoneOf([]);
  const unsubscribe = phone.stores.restore.subscribe((state, { percent }) => {
    if (state.step === 'adding' && state.percent > percent) stop(state);
  });
  const first = await restore(phone);
  expect(first).toMatchObject({ problem, outcome: { remaining: 21 - first.added } });
  expect([Object.keys(sessionsOn(phone)).length, first.added > 0 && first.added < 21]).toEqual([first.added, true]);
  unsubscribe();
  disk.full = false;
  await restore(phone);
  expect(contentsOf(phone)).toEqual(before);
});

test('other writes get in between the batches', async () => {
  await largeBackup(11);
  const phone = await phoneOf([{ name: 'Jo' }]);
  await previewOf(phone, carried('backup'));
  phone.stores.restore.subscribe(({ percent }, before) => {
    if (percent > before.percent) addSession(phone, phone.state('profiles').activeId, { id: 'own' });
  });
  await phone.until(phone.state('restore').confirm());
  expect(phone.query('SELECT id FROM sessions ORDER BY key').findIndex(({ id }) => id === 'own')).toBe(10);
});

describe('a large backup, onto a phone with no sessions', () => {
  const isBulkCopy = () => disk.statements.at(-1)?.sql.includes('SELECT * FROM backup.samples');
  const leftovers = (phone) =>
    phone.query('SELECT count(*) AS count FROM samples WHERE session NOT IN (SELECT key FROM sessions)')[0].count;
  let bytes, before, phone;

  beforeEach(async () => {
    if (!bytes) [before, bytes] = [await largeBackup(50), fs.readFileSync(carried('backup'))];
    fs.writeFileSync(carried('backup'), bytes);
    phone = await phoneOf([{ name: 'Sam' }]);
    disk.statements = [];
  });

  /** Confirms, and stops in the one long statement. */
  async function beginSlowly() {
    let slowed = false;
    life.latency = () => (!slowed && (slowed = isBulkCopy()) ? 60_000 : 0);
    await previewOf(phone, carried('backup'));
    const restoring = phone.state('restore').confirm();
    await phone.advance(1000);
    expect([slowed, phone.state('restore').percent > 50]).toEqual([true, true]);
    return () => phone.until(restoring);
  }

  test('is copied in bulk, beside a recording that starts meanwhile', async () => {
    await phone.pair((phone.sensor = bluetooth.add({ name: 'MightySat' })));
    const finish = await beginSlowly();
    const saved = await phone.record(6);
    await phone.advance(600);
    await phone.state('recorder').start();
    const { id: open } = phone.state('recorder').session;
    await phone.stream(52);
    await phone.stream(8, { spo2: 95 });
    await finish();
    await phone.until(phone.state('recorder').stop());
    await upkeepDone(phone);
    const { [saved]: first, [open]: second, ...restored } = sessionsOn(phone);
    expect([JSON.parse(first.samples).length, JSON.parse(second.samples).length]).toEqual([6, 60]);
    expect(restored).toEqual(before.sessions);
    expect(phone.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  });

  test('leaves nothing behind when it is cancelled', async () => {
    const finish = await beginSlowly();
    phone.state('restore').cancel();
    await finish();
    await upkeepDone(phone);
    expect(phone.state('restore')).toMatchObject({ step: 'done', problem: null, outcome: { remaining: 50 } });
    expect([leftovers(phone), disk.files().filter((file) => /draft|picked/.test(file))]).toEqual([0, []]);
  });

  test.each(['FROM backup.samples', 'INTO main.sessions'])('survives a kill at "%s"', async (sql) => {
    await previewOf(phone, carried('backup'));
    disk.statements = [];
    life.onCall = () => disk.statements.at(-1)?.sql.includes(sql) && phone.kill();
    await phone.until(phone.state('restore').confirm());
    expect(life.alive).toBe(false);
    life.onCall = null;
    await phone.relaunch();
    await upkeepDone(phone);
    expect(leftovers(phone)).toBe(0);
    await restore(phone);
    expect(sessionsOn(phone)).toEqual(before.sessions);
  });

  test('goes row by row if it holds samples of no session', async () => {
    new Database(carried('backup')).exec('INSERT INTO samples VALUES (51, 0, 90, 60, 1, 1, 1, 1)').close();
    expect([(await restore(phone)).added, leftovers(phone)]).toEqual([50, 0]);
  });
});
