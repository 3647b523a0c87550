import fs from 'node:fs';
import { Platform } from 'react-native';
import { toReading } from '../../rules/samples/readings';
import { trackOf } from '../../rules/samples/track';
import { samplesCsv } from '../../rules/sharing/samplesCsv';
import { undoWarning } from '../../screens/importing/importWords';
import { generateExport } from '../../services/sensor/standInExport';
import { disk } from '../fakes/disk';
import { fileSystem } from '../fakes/fileSystem';
import { healthStore } from '../fakes/healthStore';
import { life } from '../fakes/life';
import { backUpTo, restoreFrom } from '../support/backups';
import { DIALECTS, makersCsv, steadyValues } from '../support/csvFiles';
import { withCarriedFiles } from '../support/household';
import { importFrom, pickToImport, untilImportRests } from '../support/imports';
import { createPhone } from '../support/phone';
import { createRandom } from '../support/random';

const DAY_MS = 86_400_000;
// iOS hands over a copy of each picked file, and always knows its size.
const onIos = Platform.OS === 'ios';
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
  expect(preview.problems).toMatchObject([
    { file: { name: 'notes.csv' }, cause: expect.stringContaining('Export a CSV') },
  ]);
  expect(stored()).toEqual([]);

  await phone.until(Promise.all([importing().confirm(), importing().confirm()]));
  await phone.advance(5000);
  expect(stored('source, kind, sync_state, rrp_avg, pvi_avg')).toEqual([
    { source: onIos ? 'EMAY’s app' : 'Contec’s app', kind: 'reading', sync_state: 'off', rrp_avg: null, pvi_avg: null },
    { source: 'Masimo’s app', kind: 'reading', sync_state: 'off', rrp_avg: 14, pvi_avg: null },
  ]);
  expect([...healthStore.records]).toEqual([]);
  expect(fileSystem.cachedFiles()).toEqual([]);
});

test('a second import adds nothing, even once both ends are trimmed, but another profile can have it', async () => {
  const file = reading(14, 'contec', { rows: 400, step: 4 });
  await importFrom(phone, [file]);
  await phone.until(phone.stores.sessions.trim(stored('id')[0].id, { from: 800, to: 806 }));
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
    ['04/03/2026', 'dmy'],
    ['3/1/2026', 'mdy'],
  ]) {
    expect(importing().question.text).toBe(text);
    answer(order);
    await untilImportRests(phone);
  }
  await phone.until(confirm());
  const days = stored('started_at AS at').map(({ at }) => new Date(at).getDate() + new Date(at).getMonth() * 100);
  expect(days).toEqual([201, 202, 204, 225]);
});

test('our own file’s kind comes back, and a workout stays a guess where it was one', async () => {
  const { header, rows } = samplesCsv({ withSession: true });
  const sessionOf = ([kind, pr], day) => {
    const samples = Array.from({ length: 300 }, (_, second) => ({ second, ...toReading({ pr, signalOk: true }) }));
    return rows(
      { id: day, type: 'spot', kind, startedAt: Date.UTC(2026, 2, day + 1, 12), utcOffset: 0 },
      trackOf(samples),
    );
  };
  const kinds = [
    ['night', 60],
    ['reading', 150],
    ['workout', 60],
    ['workout', 150],
    ['constructor', 60],
  ];
  await importFrom(phone, [fileWith('own.csv', header + kinds.map(sessionOf).join(''))]);
  expect(stored('kind, is_kind_chosen').map((row) => Object.values(row).join(' '))).toEqual([
    'night 1',
    'reading 1',
    'workout 1',
    'workout 0',
    'reading 0',
  ]);
});

test('a clock change is stored with its session', async () => {
  const at = Date.parse('2026-03-14T10:01:00Z');
  await importFrom(phone, [reading(14, 'masimo', { rows: 99, offsetAt: (time) => (time < at ? 60 : 120) })]);
  const session = await phone.database.sessions.get(stored('id')[0].id);
  expect(session).toMatchObject({ utcOffset: 60, clockChange: { at, offset: 120 } });
});

test('a night in overlapping files arrives once, but for remainders of under 5 minutes, in any order', async () => {
  const [ROWS, STEP] = [700, 5];
  const dialects = Object.keys(DIALECTS).filter((name) => name !== 'emay');
  for (let seed = 0; seed < 16; seed++) {
    const random = createRandom(seed);
    const start = Date.UTC(2026, 2, 1 + seed, 23, 30);
    const offered = new Set();
    const imports = [[]];
    for (let count = random.int(2, 6); count > 0; count--) {
      const from = random.int(0, ROWS - 10);
      const rows = random.int(10, ROWS - from);
      for (let second = from * STEP; second < (from + rows) * STEP; second++) offered.add(second);
      const part = { start: new Date(start + from * STEP * 1000).toISOString(), rows, step: STEP };
      const text = makersCsv(random.pick(dialects), { ...part, values: (row) => steadyValues(from + row) });
      imports.at(-1).push(fileWith(`${count}.csv`, text));
      if (count > 1 && random.chance(0.6)) imports.push([]);
    }
    for (const files of imports) expect((await importFrom(phone, files, 'dmy')).problems).toEqual([]);

    const times = Array(ROWS * STEP).fill(0);
    for (const { id, at } of stored('id, started_at AS at').filter((one) => one.at >= start)) {
      for (const sample of await phone.samplesOf(id)) {
        const second = (at - start) / 1000 + sample.second;
        times[second] += sample.pr === steadyValues(Math.floor(second / STEP)).pr ? 1 : NaN;
      }
    }
    const marks = times.map((count, second) => (count === Number(offered.has(second)) ? ' ' : count === 0 ? 'L' : 'X'));
    expect([seed, marks.join('').search(/X|L{300}/)]).toEqual([seed, -1]);
  }
});

test('the rest of a night is a Night, and the preview counts what is left out of it', async () => {
  const night = (rows) => reading(14, 'masimo', { start: '2026-03-14T23:30:00Z', rows, step: 5 });
  await importFrom(phone, [night(400)]);
  const tooShort = await pickToImport(phone, [night(459)]);
  expect(tooShort.preview).toMatchObject({ sessions: [], leftOut: { cutSessions: 1, shortRemainders: 1 } });
  tooShort.cancel();

  const { preview, confirm } = await pickToImport(phone, [night(460)]);
  expect(preview).toMatchObject({ sessions: [{ seconds: 300 }], leftOut: { cutSessions: 1 } });
  await phone.until(confirm());
  expect(stored('kind, is_kind_chosen AS chosen')).toEqual(Array(2).fill({ kind: 'night', chosen: 0 }));
});

test('a file that has changed since the preview is added as it was previewed, or else refused', async () => {
  await pickToImport(phone, [reading(13)]);
  reading(13, 'contec', { rows: 9 });
  await phone.until(importing().confirm());
  importing().cancel();

  await pickToImport(phone, [reading(14), reading(15)]);
  reading(14, 'contec', { rows: 9 });
  await phone.until(importing().confirm());
  expect(stored()).toEqual(Array(onIos ? 3 : 2).fill({ seconds: 20 }));
  expect(importing().outcome.problems).toMatchObject(onIos ? [] : [{ cause: expect.stringContaining('has changed') }]);
});

test('imported sessions count towards the reminder to back up from the day of their import', async () => {
  await backUpTo(phone, carried('backup'));
  await importFrom(phone, [reading(14)]);
  for (const [days, isOverdue] of [
    [29, false],
    [2, true],
  ]) {
    phone.time.wallBase += days * DAY_MS;
    expect(await phone.state('backup').isOverdue(phone.profileId)).toBe(isOverdue);
  }
});

describe('Undo', () => {
  const days = () => stored('started_at AS at').map(({ at }) => new Date(at).getUTCDate());
  const undo = async (profileId, options) =>
    phone.until(importing().undo(await importing().readLast(profileId), options));

  test('takes away each profile’s last import that added anything, after a relaunch too', async () => {
    const [sam, ada] = [phone.profileId, await phone.until(phone.state('profiles').add({ name: 'Ada' }))];
    await phone.record(6);
    for (const files of [[reading(13)], manyFiles(), [reading(13)]]) await importFrom(phone, files);
    await phone.until(phone.commands.switchProfile(ada));
    await importFrom(phone, [reading(31)]);
    await phone.relaunch();

    await undo(sam);
    await undo(sam);
    expect(days()).toEqual([13, 31, 6]);
    await undo(ada);
    expect(days()).toEqual([13, 6]);
  });

  test('asks with the count and dates, and says how many have since got a note or tag', async () => {
    await importFrom(phone, [reading(14), reading(15)]);
    const warning = async () => undoWarning(await importing().readLast(phone.profileId));
    expect(await warning()).toMatch(/^This deletes 2 sessions, dated Mar 14.*15, 2026\.$/);
    await phone.until(phone.stores.tags.attach(stored('id')[0].id, 'Stress'));
    expect(await warning()).toContain('a note or tag to 1 of them');
  });

  test('leaves a session that has been moved, even back, or while it asks', async () => {
    const [sam, ada] = [phone.profileId, await phone.until(phone.state('profiles').add({ name: 'Ada' }))];
    await importFrom(
      phone,
      [13, 14, 15, 16].map((day) => reading(day)),
    );
    const move = (place, to) => phone.until(phone.commands.moveSession(stored('id')[place].id, to));
    await move(0, ada);
    await move(1, ada);
    await move(1, sam);
    const asked = await importing().readLast(sam);
    await move(2, ada);
    await phone.until(importing().undo(asked));
    await undo(ada);
    expect(days()).toEqual([13, 14, 15]);
  });

  test.each([
    [false, 2],
    [true, 0],
  ])('with fromHealthStore %s leaves %i records', async (fromHealthStore, left) => {
    healthStore.grant('spo2', 'pr');
    await importFrom(phone, [reading(14)]);
    await phone.until(phone.state('healthSync').send(stored('id')[0].id));
    await phone.advance(5000);
    await undo(phone.profileId, { fromHealthStore });
    await phone.advance(5000);
    expect([days(), [...healthStore.records].length]).toEqual([[], left]);
  });
});

test('a cancel keeps whole sessions, and another try adds the rest', async () => {
  const files = manyFiles();
  await pickToImport(phone, files);
  afterFirstCommit(importing().cancel);
  await phone.until(importing().confirm());
  const { added, planned } = importing().outcome;
  expect([stored().length, planned]).toEqual([added, 30]);
  expect(added).toBeLessThan(30);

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
  expect(importing().outcome).toMatchObject({ added: stored().length, problems: [] });
});

test('the copies of the files go as it goes on, but stay for another try while nothing is added', async () => {
  await pickToImport(phone, manyFiles());
  disk.fails = (sql) => sql.includes('SET in_last_import = 0');
  await phone.until(importing().confirm());
  expect(importing().step).toBe('preview');

  disk.fails = null;
  let copiesAtLastCommit;
  phone.database.onChange(() => stored().length === 30 && (copiesAtLastCommit ??= fileSystem.cachedFiles().length));
  await phone.until(importing().confirm());
  expect(importing().outcome).toMatchObject({ added: 30, problems: [] });
  expect(copiesAtLastCommit).toBeLessThan(15);
  expect(fileSystem.cachedFiles()).toEqual([]);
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
  life.latency = (call) => (call === 'copyAsync' ? 400 : onIos ? 100 : 5);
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
