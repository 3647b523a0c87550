import fs from 'node:fs';
import * as fc from 'fast-check';
import { SOMEONE_NEW } from '../../rules/backup/profilePlan';
import { describeAdditions, describeKept } from '../../screens/backup/backupWords';
import { bluetooth } from '../fakes/blePlx';
import { disk } from '../fakes/disk';
import { fileSystem } from '../fakes/fileSystem';
import { healthStore } from '../fakes/healthStore';
import { life } from '../fakes/life';
import { START } from '../fixtures/releasedData';
import { backUpTo, previewOf, restoreFrom } from '../support/backups';
import { changeFile, damagePage, pagesOf } from '../support/damage';
import {
  HOUR,
  addSession,
  contentsOf,
  countRightSamples,
  namesOn,
  phoneOf,
  sessionsOn,
  trackFor,
  withCarriedFiles,
} from '../support/household';
import { killAtCall } from '../support/killing';
import { RELEASED_FORMATS, writeFixture } from '../support/oldFiles';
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

const restore = (phone, name = 'backup', options) => restoreFrom(phone, carried(name), options);
const activeId = (phone) => phone.state('profiles').activeId;
const limitsOf = (phone, id = activeId(phone)) => phone.state('thresholds').byProfile[id];

async function pairSensor(phone) {
  await phone.pair((phone.sensor = bluetooth.add({ name: 'MightySat' })));
}

test('any household comes back whole, and a second time changes nothing', async () => {
  const text = fc.constantFrom("O'Neil", 'سارة', '=1+1', '"; DROP TABLE pieces; --', '👩‍👩‍👧 é', '?1 $& %s');
  const session = fc.record({
    seconds: fc.constantFrom(5, 63, 1799, 1802, 8 * HOUR, 13 * HOUR, 24 * HOUR),
    daysAgo: fc.integer({ min: 0, max: 12_800 }).map((parts) => parts / 32),
    utcOffset: fc.constantFrom(-720, 0, 345, 840),
    note: fc.option(text),
    tags: fc.subarray(['Morning', 'Sauna', "Jo's ☕"]),
    chosenKind: fc.constantFrom(null, 'workout'),
    source: fc.constantFrom(null, 'ViHealth'),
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
    const preview = await previewOf(phone, carried('backup'));
    expect([describeAdditions(preview), describeKept(preview)]).toEqual([null, []]);
    await phone.until(phone.state('restore').confirm());
    expect(contentsOf(phone)).toEqual(before);
  };
  await fc.assert(fc.asyncProperty(households, comesBack), { seed: 2027, numRuns: 8 });
});

test.each(RELEASED_FORMATS)(
  'format %d arrives with every sample, and without its sensor or unsaved recording',
  async (format) => {
    const lengths = format < 3 ? [13 * HOUR, 24 * HOUR] : [];
    writeFixture(carried('backup'), format, lengths).close();
    const phone = await phoneOf([], { start: START + 86_400_000 });
    expect(await restore(phone)).toMatchObject({
      added: 2 + lengths.length,
      outcome: { unreadable: [], lostParts: [] },
    });
    for (const { id, seconds } of Object.values(sessionsOn(phone)))
      expect(await countRightSamples(phone, id)).toBe(seconds);
    expect([phone.query('SELECT * FROM devices'), phone.query('SELECT * FROM recordings')]).toEqual([[], []]);
    // Nor does the reminder come for what was restored to an empty phone.
    phone.time.wallBase += 40 * 86_400_000;
    const sam = phone.state('profiles').profiles[0].id;
    expect(await phone.state('backup').isOverdue(sam)).toBe(false);
  },
);

test('many sessions arrive, however much was deleted between them', async () => {
  let phone = await phoneOf([{ name: 'Sam' }]);
  const facts = { profileId: activeId(phone), deviceId: 'AA', type: 'spot', startedAt: START, utcOffset: 0 };
  await phone.database.sessions.add(
    Array.from({ length: 520 }, (_, n) => ({ facts: { ...facts, id: `${n}` }, track: trackFor(5) })),
  );
  changeFile(databaseFile(), 'UPDATE sqlite_sequence SET seq = 9000');
  await addSession(phone, facts.profileId);
  await backUpTo(phone, carried('backup'));
  const before = JSON.stringify(contentsOf(phone));
  phone = await phoneOf([]);
  expect([(await restore(phone)).added, JSON.stringify(contentsOf(phone)) === before]).toEqual([521, true]);
});

test('the preview says what will be added, and changes nothing', async () => {
  await backupOf([SAM, { name: 'Jo', sessions: [{ daysAgo: 9 }, { daysAgo: 30 }] }]);
  const phone = await phoneOf([{ name: 'jo', sessions: [{ id: 'one', daysAgo: 0 }] }]);
  const before = contentsOf(phone);
  expect(await previewOf(phone, carried('backup'))).toMatchObject({
    sessionCount: 2,
    alreadyHere: 1,
    profiles: [
      { name: 'Sam', isNew: true, added: { count: 0 } },
      {
        answer: null,
        inBackup: { owned: { count: 2 } },
        candidates: [{ owned: { count: 1, last: { startedAt: START } } }],
      },
    ],
  });
  phone.state('restore').cancel();
  await phone.advance(10);
  expect([contentsOf(phone), fileSystem.cachedFiles()]).toEqual([before, []]);
});

describe('a restore adds, and overwrites nothing', () => {
  const SPO2_LIMIT = { low: 92, high: 100, enabled: true };
  let phone, older, newer, files;

  beforeAll(async () => {
    const sessions = [
      { id: 'night', seconds: HOUR, note: 'Old', tags: ['Sauna'] },
      { id: 'cleared', note: 'Worth keeping' },
    ];
    phone = await phoneOf([{ ...SAM, sessions }, { name: 'Jo' }]);
    const copyOfFile = () => phone.relaunch().then(() => fs.readFileSync(databaseFile()));
    [older, files] = [contentsOf(phone), { older: await copyOfFile() }];
    await phone.database.notes.save('night', 'New');
    await phone.database.notes.save('cleared', null);
    await phone.database.tags.detach('night', 'Sauna');
    await phone.database.tags.attach('night', ['Stress', 'Steam']);
    await phone.database.sessions.setKind('night', 'reading');
    await phone.commands.trimSession('night', { from: 100, to: 3000 });
    await phone.commands.moveSession('night', phone.state('profiles').profiles[1].id);
    await phone.commands.updateProfile(activeId(phone), { name: 'Samuel', birthYear: 1981 });
    await phone.state('thresholds').save(activeId(phone), 'pr', { low: 44 });
    await phone.state('thresholds').save(activeId(phone), 'spo2', SPO2_LIMIT);
    [newer, files.newer] = [contentsOf(phone), await copyOfFile()];
  });

  async function previewAfter(first, second) {
    for (const [name, bytes] of Object.entries(files)) fs.writeFileSync(carried(name), bytes);
    phone = await phoneOf([]);
    await restore(phone, first);
    const preview = await previewOf(phone, carried(second));
    await phone.until(phone.state('restore').confirm());
    return preview;
  }

  test('an older backup brings only a note and a tag that are missing', async () => {
    expect(await previewAfter('newer', 'older')).toMatchObject({
      sessionCount: 0,
      gains: [
        { id: 'night', note: null, tags: ['Sauna'] },
        { id: 'cleared', note: 'Worth keeping', tags: [] },
      ],
      keptCount: 1,
      keptNotes: [{ startedAt: newer.sessions.night.started_at, note: 'Old' }],
      profiles: [{ name: 'Samuel', gainedLimits: [], keptLimits: ['pr', 'spo2'] }, { gainedTags: ['Sauna'] }],
    });
    const night = { ...newer.sessions.night, tags: '["Sauna","Steam","Stress"]' };
    expect(contentsOf(phone)).toEqual({
      ...newer,
      tags: expect.arrayContaining([...newer.tags, { profile_id: night.profile_id, name: 'Sauna' }]),
      sessions: { night, cleared: older.sessions.cleared },
    });
  });

  test('a newer one leaves the note, owner, kind, trim, name, birth year and limits that are here', async () => {
    const { profiles } = await previewAfter('older', 'newer');
    expect(profiles[0]).toMatchObject({ gainedLimits: ['spo2'], keptLimits: ['pr'], gainsBirthYear: false });
    const night = { ...older.sessions.night, tags: '["Sauna","Steam","Stress"]' };
    expect(contentsOf(phone)).toMatchObject({ profiles: older.profiles, sessions: { ...older.sessions, night } });
    expect(limitsOf(phone)).toMatchObject({ pr: LIMIT, spo2: SPO2_LIMIT });
    expect(describeAdditions(await previewOf(phone, carried('newer')))).toBeNull();
  });

  test('a session that was deleted comes back', async () => {
    await previewAfter('newer', 'newer');
    await phone.commands.deleteSession('night');
    expect([(await restore(phone, 'older')).added, sessionsOn(phone).night]).toEqual([1, older.sessions.night]);
  });
});

test('an imported session is here already if it lies within one of its profile’s, which gains its note', async () => {
  const imported = (id, offsetMs, seconds, more) => ({
    id,
    startedAt: START + offsetMs,
    seconds,
    source: 'App',
    ...more,
  });
  const theirs = [
    imported('same', -700, 600, { note: 'First', tags: ['Stress'] }),
    imported('hidden', 0, 60, { note: 'Second' }),
    imported('earlier', -1000, 600),
    imported('longer', 0, 601),
    imported('recorded', 0, 600, { source: null }),
  ];
  await backupOf([
    { name: 'Sam', sessions: theirs },
    { name: 'Jo', sessions: [imported('of Jo', 0, 600)] },
  ]);
  changeFile(carried('backup'), 'UPDATE sessions SET imported_at = 5, in_last_import = 1');
  const phone = await phoneOf([{ name: 'Sam', sessions: [imported('own', 0, 600)] }]);
  await phone.commands.trimSession('own', { from: 300, to: 500 });
  const { outcome } = await restore(phone, 'backup', { join: true });
  expect(Object.keys(sessionsOn(phone))).toEqual(['own', 'earlier', 'longer', 'recorded', 'of Jo']);
  expect(outcome.keptNotes).toMatchObject([{ note: 'Second' }]);
  expect(sessionsOn(phone)).toMatchObject({
    own: { note: 'First', tags: '["Stress"]' },
    longer: { imported_at: null, in_last_import: 0 },
  });
});

describe('who is this?', () => {
  const OWN_LIMIT = { low: 88, high: 100, enabled: true };
  const OWN = {
    name: 'SAM',
    healthSync: true,
    thresholds: { spo2: OWN_LIMIT },
    sessions: [{ id: 'trial', tags: ['sauna'] }],
  };

  test('a profile joins any here, which keeps its settings, and the join is remembered, also by a repair', async () => {
    await backupOf([{ ...SAM, thresholds: { pr: LIMIT, spo2: { low: 95, high: 100, enabled: false } } }]);
    const phone = await phoneOf([{ ...OWN, name: 'Samuel' }]);
    const id = activeId(phone);
    const [{ inBackup, answer }] = (await previewOf(phone, carried('backup'))).profiles;
    expect(answer).toBe(SOMEONE_NEW);
    phone.state('restore').answer(inBackup.id, id);
    await phone.until(phone.state('restore').confirm());
    expect(phone.state('profiles').profiles).toMatchObject([{ id, name: 'Samuel', healthSync: true, birthYear: 1980 }]);
    expect(limitsOf(phone)).toMatchObject({ spo2: OWN_LIMIT, pr: LIMIT });
    expect(sessionsOn(phone).one).toMatchObject({ profile_id: id, tags: '["sauna"]', sync_state: 'off' });

    const before = contentsOf(phone);
    for (const isDamaged of [false, true]) {
      await phone.commands.deleteSession('one');
      phone.kill();
      await phone.launch({ isDamaged });
      expect((await restore(phone)).outcome.profiles).toMatchObject([{ id, candidates: [], isJoining: false }]);
      expect(contentsOf(phone)).toEqual(before);
    }
  });

  test('a namesake waits for an answer, and as someone new gets a number, its limits and tags, and no sync', async () => {
    await backupOf([{ ...SAM, healthSync: true }]);
    const phone = await phoneOf([OWN]);
    const before = contentsOf(phone);
    const [{ id }] = (await previewOf(phone, carried('backup'))).profiles;
    await phone.until(phone.state('restore').confirm());
    expect([phone.state('restore').step, contentsOf(phone)]).toEqual(['preview', before]);
    phone.state('restore').answer(id, SOMEONE_NEW);
    await phone.until(phone.state('restore').confirm());
    expect(phone.state('profiles').profiles).toMatchObject([{ name: 'SAM' }, { name: 'Sam 2', healthSync: false }]);
    expect([limitsOf(phone, id).pr, sessionsOn(phone).one.tags]).toEqual([LIMIT, '["Sauna"]']);
  });

  test('is not asked on the phone that a profile was joined from', async () => {
    const first = await phoneOf([SAM]);
    await backUpTo(first, carried('backup'));
    first.kill();
    const firstFile = fs.readFileSync(databaseFile());
    const second = await phoneOf([{ name: 'Sam', sessions: [{ id: 'two' }] }]);
    await restore(second, 'backup', { join: true });
    await second.commands.updateProfile(activeId(second), { name: 'Samuel' });
    await backUpTo(second, carried('back'));
    second.kill();
    fs.writeFileSync(databaseFile(), firstFile);
    await second.launch();
    expect([(await restore(second, 'back')).added, namesOn(second)]).toEqual([1, ['Sam']]);
  });
});

test('nothing is sent, and a synced session keeps which of its records were written', async () => {
  await backupOf([{ ...SAM, sessions: ['synced', 'pending', 'failed'].map((id) => ({ id })) }]);
  changeFile(
    carried('backup'),
    `UPDATE profiles SET health_sync = 1; UPDATE sessions SET sync_state = id, tried_parameters = '["spo2","pr"]',
       synced_parameters = '["pr"]', partly_synced = 1, sync_version = 77`,
  );
  const phone = await phoneOf([{ name: 'Sam', healthSync: true }]);
  healthStore.grant('spo2', 'pr', 'rrp');
  await restore(phone);
  await phone.relaunch();
  await phone.advance(1000);
  const tried = { tried_parameters: '["spo2","pr"]', sync_version: 77 };
  expect(sessionsOn(phone)).toMatchObject({
    synced: { ...tried, sync_state: 'synced', sync_caveat: 'restored', synced_parameters: '["pr"]', partly_synced: 1 },
    pending: { ...tried, sync_state: 'off' },
    failed: { ...tried, sync_state: 'off' },
  });
  expect(healthStore.records).toEqual([]);
});

test('nothing that was remembered of a deleted profile outlives it', async () => {
  const phone = await phoneOf([{ name: 'Sam', sessions: [{ id: 'one', note: 'As backed up' }] }, { name: 'Jo' }]);
  const sam = activeId(phone);
  await pairSensor(phone);
  await backUpTo(phone, carried('backup'));
  await phone.state('thresholds').save(sam, 'spo2', { enabled: false });
  await phone.state('notes').type('one', 'Typed later');
  await phone.commands.deleteProfile(sam);
  expect([limitsOf(phone, sam), phone.state('notes').sessionId]).toEqual([undefined, null]);
  await restore(phone);
  await phone.commands.switchProfile(sam);
  await phone.stream(2, { spo2: 80 });
  expect(phone.state('alarms').alarms).toMatchObject([{ value: 80, limit: 90 }]);
});

test('a note that a restore has brought back is not cleared again by what was typed', async () => {
  const phone = await phoneOf([{ name: 'Sam', sessions: [{ id: 'one', note: 'Backed up' }] }]);
  await backUpTo(phone, carried('backup'));
  await phone.state('notes').type('one', '');
  await restore(phone);
  await phone.state('notes').finish('one');
  expect([phone.state('notes').sessionId, sessionsOn(phone).one.note]).toEqual([null, 'Backed up']);
});

test('a build with the region flag restores a test as a workout, and keeps its result for another build', async () => {
  const before = await backupOf([{ ...SAM, sessions: [{ id: 'test', type: 'recovery', seconds: 63 }] }]);
  let phone = await phoneOf([], { regionFeaturesDisabled: true });
  await restore(phone);
  expect(await phone.database.sessions.get('test')).toMatchObject({ kind: 'workout', recovery: null });
  await backUpTo(phone, carried('again'));
  phone = await phoneOf([]);
  await restore(phone, 'again');
  expect(contentsOf(phone)).toEqual(before);
});

test('while it runs, with its screen left, no profile can be deleted and the region flag holds', async () => {
  const nights = [2, 3].map((daysAgo) => ({ daysAgo, seconds: 24 * HOUR }));
  await backupOf([{ ...SAM, sessions: [{ id: 'test', type: 'recovery', seconds: 63 }, ...nights, { id: 'last' }] }]);
  const phone = await phoneOf([{ name: 'Alex' }], { regionFeaturesDisabled: true });
  await previewOf(phone, carried('backup'));
  life.latency = () => 10;
  const restoring = phone.state('restore').confirm();
  while (!sessionsOn(phone).test) await phone.advance(10);
  expect([sessionsOn(phone).test.kind, sessionsOn(phone).last]).toEqual(['workout', undefined]);
  const deleting = phone.commands.deleteProfile(sessionsOn(phone).test.profile_id);
  await expect(phone.until(deleting)).rejects.toThrow('Wait for the restore to finish');
  await phone.until(restoring);
});

test('it is refused while recording, at the picker and at the preview', async () => {
  await backupOf([SAM]);
  const phone = await phoneOf([{ name: 'Sam' }]);
  await pairSensor(phone);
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

test('a kill at any step leaves whole sessions and is told of, and another try completes', async () => {
  const before = await backupOf([SAM, { name: 'Jo', sessions: [{ seconds: 63, type: 'recovery' }] }]);
  for (let killAt = 1, killed = true; killed; killAt += 13) {
    const phone = await phoneOf([]);
    killed = await killAtCall(phone, killAt, () => restore(phone));
    const arrived = sessionsOn(phone);
    expect(before.sessions).toMatchObject(arrived);
    const isHalfDone = namesOn(phone).length > 0 && Object.keys(arrived).length < 2;
    if (isHalfDone || !killed) expect(phone.stores.unfinished.leftOver()).toBe(killed ? 'restore' : null);
    await restore(phone);
    expect([contentsOf(phone), phone.stores.unfinished.leftOver()]).toEqual([before, null]);
  }
});

test('damage in the phone’s own database is repaired on the way', async () => {
  const before = await backupOf([SAM]);
  const phone = await phoneOf([{ name: 'Jo', sessions: [{ id: 'own' }] }]);
  phone.kill();
  damagePage(databaseFile(), pagesOf(databaseFile(), 'session_tags_by_tag')[0].page);
  await phone.launch();
  expect(await restore(phone)).toMatchObject({ added: 1, problem: null });
  expect(sessionsOn(phone)).toEqual({ ...before.sessions, own: expect.anything() });
});

describe('a backup of many nights', () => {
  const NIGHTS = 9;
  let bytes, before, phone;

  beforeEach(async () => {
    const sessions = Array.from({ length: NIGHTS }, (_, daysAgo) => ({ seconds: 8 * HOUR, daysAgo }));
    if (!bytes) [before, bytes] = [await backupOf([{ name: 'Jo', sessions }]), fs.readFileSync(carried('backup'))];
    fs.writeFileSync(carried('backup'), bytes);
    phone = await phoneOf([]);
  });

  function onceHalfAdded(act) {
    const stop = phone.stores.restore.subscribe((state) => {
      if (state.step !== 'adding' || state.percent < 50) return;
      stop();
      act(state);
    });
  }

  test('is checked for space before it is added', async () => {
    await previewOf(phone, carried('backup'));
    disk.fill(6_000_000);
    await phone.until(phone.state('restore').confirm());
    expect([phone.state('restore').problem, namesOn(phone)]).toEqual([expect.stringMatching('Free 2 MB'), []]);
  });

  test.each([
    ['Cancel', ({ cancel }) => cancel(), null],
    ['a full disk', () => (disk.full = true), 'The phone’s storage is full. Free some space.'],
  ])('after %s says how far it got, and another try completes', async (_, stop, problem) => {
    onceHalfAdded(stop);
    const first = await restore(phone);
    expect(first).toMatchObject({ problem, outcome: { remaining: NIGHTS - first.added } });
    expect([Object.keys(sessionsOn(phone)).length, first.added > 0 && first.added < NIGHTS]).toEqual([
      first.added,
      true,
    ]);
    expect(phone.state('restore').wasInterrupted).toBe(true);
    disk.full = false;
    await restore(phone);
    expect([contentsOf(phone), phone.state('restore').wasInterrupted]).toEqual([before, false]);
  });

  test('lets other writes in between its batches', async () => {
    onceHalfAdded(() => addSession(phone, activeId(phone), { id: 'own' }));
    await restore(phone);
    const ids = phone.query('SELECT id FROM sessions ORDER BY key').map(({ id }) => id);
    expect(ids.slice(1, -1)).toContain('own');
  });
});
