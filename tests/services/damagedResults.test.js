import { parse } from 'csv-parse/sync';
import Share from 'react-native-share';
import { composeReport, reportText } from '../../rules/sharing/report';
import { disk } from '../fakes/disk';
import { readFile } from '../fakes/fileSystem';
import { life } from '../fakes/life';
import { backUpTo, restoreFrom } from '../support/backups';
import { damagePage, damageSession, pagesOf } from '../support/damage';
import { phoneOf, sessionsOn, withCarriedFiles } from '../support/household';
import { DATABASE } from '../support/phone';
import { databaseFile, upkeepDone } from '../support/storedSessions';

const SESSIONS = [
  { seconds: 63, type: 'recovery', daysAgo: 4 },
  { seconds: 2000, daysAgo: 3, note: 'a night', tags: ['Sauna'] },
  { seconds: 63, type: 'recovery', daysAgo: 2 },
  { seconds: 10 },
];
const pathOf = withCarriedFiles();
let phone, before, ids;

beforeEach(async () => {
  phone = await phoneOf([{ name: 'Sam', sessions: SESSIONS }]);
  before = sessionsOn(phone);
  ids = phone.query('SELECT id FROM sessions ORDER BY key').map(({ id }) => id);
});

async function relaunchAfter(damage) {
  phone.kill();
  damage(databaseFile());
  await phone.launch();
  await upkeepDone(phone);
}

const damaging = (table) => (file) => damagePage(file, pagesOf(file, table)[0].page);
const markedDamaged = () => phone.query('SELECT id FROM sessions WHERE is_damaged');

describe.each(['summaries', 'recoveries'])('sessions whose samples outlive their %s', (table) => {
  beforeEach(() => relaunchAfter(damaging(table)));

  test('are whole after a repair', async () => {
    await phone.until(phone.database.erasure.repair());
    expect([markedDamaged(), sessionsOn(phone)]).toEqual([[], before]);
  });

  test('are whole after a repair that a kill cut short', async () => {
    disk.statements = [];
    life.onCall = () => disk.statements.at(-1)?.sql.includes('is_damaged = 0') && phone.kill();
    await phone.until(phone.database.erasure.repair());
    life.onCall = null;
    expect(markedDamaged()).not.toEqual([]);
    await relaunchAfter(() => {});
    expect([markedDamaged(), sessionsOn(phone)]).toEqual([[], before]);
  });

  test('are whole in a backup', async () => {
    expect(await backUpTo(phone, pathOf('backup.db'))).toEqual({ leftOut: [] });
    phone = await phoneOf([]);
    await restoreFrom(phone, pathOf('backup.db'));
    expect(sessionsOn(phone)).toEqual(before);
  });
});

describe('sharing a range', () => {
  const readRange = () =>
    phone.state('share').readRangeSubject(phone.state('profiles').activeId, { rangeKey: 'all', measureKey: 'spo2' });
  const change = (sql) => disk.open(DATABASE).exec(sql).close();

  test.each([
    ['has a damaged page', () => relaunchAfter((file) => damageSession(file, ids[1]))],
    ['a repair has marked', () => change('UPDATE sessions SET is_damaged = 1 WHERE key = 2')],
  ])('goes on without a session that %s, and names it', async (_, damage) => {
    await damage();
    await phone.until(phone.state('share').share({ subject: await readRange(), attachment: 'samples' }));
    const rows = parse(readFile(Share.open.mock.calls.at(-1)[0].url), { columns: true });
    expect([rows.length, [...new Set(rows.map((row) => row.session_id))]]).toEqual([136, ids.toSpliced(1, 1)]);
    expect(phone.state('share').leftOut).toMatchObject([{ id: ids[1] }]);
  });

  test('goes on without a test whose result is lost', async () => {
    change('UPDATE sessions SET is_damaged = 1 WHERE key = 1; DELETE FROM recoveries WHERE session = 1');
    const { message } = reportText(composeReport(await readRange(), { units: 'named' }));
    expect([/First,/.test(message), /Latest, .*drop/.test(message)]).toEqual([false, true]);
  });
});
