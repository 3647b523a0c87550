import fs from 'node:fs';
import path from 'node:path';
import { withScratchFolder } from '../../tools/node/scratch';
import { healthStore } from '../fakes/healthStore';
import { life } from '../fakes/life';
import { disk } from '../fakes/sqliteNative';
import { backUpTo, restoreFrom } from './backups';
import { DATABASE, createPhone } from './phone';
import { createRandom } from './random';
import { storeSession } from './storedSessions';

const TYPES = ['spo2', 'pr', 'rrp'];
const STEPS = {
  save: 6,
  wait: 4,
  fault: 3,
  revoke: 1,
  grant: 2,
  toggle: 2,
  retry: 2,
  kill: 3,
  move: 4,
  trim: 3,
  send: 1,
  deleteSession: 3,
  deleteProfile: 0.3,
  restore: 3,
};
const SLOW_MS = 45_000;
const SETTLING_MS = 5 * 60_000;
const FAULTS = ['decline', 'throw', 'hang', 'lostAnswer', 500, SLOW_MS];

// A session has two halves. Only the first can have an RRp, and the second has the lower SpO2.
const PARTS = [
  { from: 0, to: 10 },
  { from: 0, to: 5 },
  { from: 5, to: 10 },
];

/** The records that a session is owed for the part that its `row` keeps, each as `[key, value, at]`. */
function recordsOwed({ spo2, rrp }, row) {
  const [hasFirst, hasSecond] = [
    row.started_at === row.recorded_at,
    row.started_at > row.recorded_at || row.seconds > 5,
  ];
  const values = { spo2: spo2 - (hasSecond ? (hasFirst ? 1 : 2) : 0), pr: 64, rrp: hasFirst ? rrp : null };
  return TYPES.filter((key) => values[key] !== null).map((key) => [key, values[key], row.started_at]);
}

const SELECT_SESSION =
  'SELECT * FROM sessions JOIN profiles ON profiles.id = profile_id WHERE sessions.id = ? AND NOT is_being_deleted';

const sessionOf = (record) => record.id.replace(/-\w+$/, '');

/**
 * One random history of a household and a faulty health store. Beside the app it keeps what each session is owed:
 * `mustSync`, `mustBeGone` from the store, or the keys that `mustStay` there.
 */
async function playHealthHistory(seed, seen, backupFile) {
  const random = createRandom(seed);
  const phone = createPhone();
  const sessions = new Map();
  const forbidden = [];
  const profiles = () => phone.state('profiles');
  const sync = () => phone.state('healthSync');
  let reader = null;
  const rowOf = (id) => (reader ??= disk.open(DATABASE).prepare(SELECT_SESSION)).get(id);
  const recordsOf = (id) => healthStore.records.filter((record) => sessionOf(record) === id);
  const allGranted = () => TYPES.every((key) => healthStore.permissions[key] === 'granted');
  const anySession = () => random.pick([...sessions.values()].filter(({ id }) => rowOf(id)));
  const owe = (session, debts) =>
    Object.assign(session, { mustSync: false, mustBeGone: false, mustStay: [], ...debts });
  fs.rmSync(backupFile, { force: true });

  await phone.launch();
  for (const [name, healthSync] of Object.entries({ A: true, B: random.chance(0.5), C: false })) {
    await profiles().add({ name, healthSync });
  }
  healthStore.grant(...TYPES);
  healthStore.rejectsUnknownIds = random.chance(0.5);
  healthStore.quota = random.pick([1000, 1000, 10]);
  healthStore.onWrite = (record) => {
    const session = sessions.get(sessionOf(record));
    if (!rowOf(session.id)?.health_sync || session.mustNotBeSent) forbidden.push(record.id);
    session.mustBeGone = false;
    session.writes += 1;
  };
  life.latency = () => random.pick([0, 0, 0, 15]);

  const steps = {
    wait: () => phone.advance(random.pick([20, 200, 31_000])),
    retry: () => void sync().run(),
    grant: () => healthStore.grant(...TYPES),

    async save() {
      const { id: profileId, healthSync } = random.pick(profiles().profiles);
      const [id, spo2, rrp] = [`${seed}.${sessions.size}`, random.int(85, 100), random.pick([null, 14])];
      const frameAt = (second) => (second < 5 ? { spo2, rrp } : { spo2: spo2 - 2, rrp: null });
      sessions.set(id, owe({ id, spo2, rrp, writes: 0 }, { mustSync: healthSync && allGranted() }));
      const syncState = healthSync ? 'pending' : 'off';
      await phone.until(storeSession(phone, { id, profileId, seconds: 10, frameAt, syncState }));
      if (life.alive) sync().sessionSaved({ id, profileId });
    },

    fault() {
      const [share, fault] = [random.pick([0, 0.3, 1]), random.pick(FAULTS)];
      healthStore.faultFor = healthStore.removalFaultFor = () => random.chance(share) && fault;
    },

    async trim() {
      const session = anySession();
      if (!session) return;
      const { sync_state: state, health_sync: syncs } = rowOf(session.id);
      if (state === 'synced' && syncs) session.mustNotBeSent = false;
      // A record whose average is gone may now be removed.
      session.mustStay = [];
      session.isTrimmed = true;
      await phone.until(phone.commands.trimSession(session.id, random.pick(PARTS)));
      seen.trimmed += 1;
    },

    revoke() {
      healthStore.grant(...TYPES.filter(() => random.chance(0.4)));
      for (const session of sessions.values()) session.mustSync = false;
    },

    toggle() {
      const { id, name, healthSync } = random.pick(profiles().profiles);
      for (const session of sessions.values()) if (rowOf(session.id)?.profile_id === id) session.mustSync = false;
      return phone.until(phone.commands.updateProfile(id, { name, healthSync: !healthSync }));
    },

    kill() {
      let calls = random.int(1, 50);
      life.onCall = () => life.alive && --calls === 0 && phone.kill();
    },

    async move() {
      const [session, target] = [anySession(), random.pick(profiles().profiles)];
      if (!session || rowOf(session.id).profile_id === target.id) return;
      session.mustNotBeSent = false;
      await phone.until(phone.commands.moveSession(session.id, target.id));
      return () => {
        if (rowOf(session.id).profile_id !== target.id) return;
        seen.moved += 1;
        owe(session, target.healthSync ? { mustSync: allGranted() } : { mustBeGone: true });
      };
    },

    async send() {
      const session = anySession();
      if (!session) return;
      // A write that is cut short can have cancelled the removal before its first record.
      if (rowOf(session.id).health_sync) session.mustBeGone = false;
      session.mustNotBeSent = false;
      sync().send(session.id);
    },

    async deleteSession() {
      const [session, fromHealthStore] = [anySession(), random.chance(0.6)];
      if (!session) return;
      if (random.chance(0.5)) await backUpTo(phone, backupFile);
      if (!life.alive) return;
      const mayGo = (key) => session.wasRemoved || (key === 'rrp' && session.isTrimmed);
      const held = recordsOf(session.id)
        .map(({ key }) => key)
        .filter((key) => !mayGo(key));
      await phone.until(phone.commands.deleteSession(session.id, { fromHealthStore }));
      return () => {
        if (!rowOf(session.id))
          owe(session, { mustBeGone: fromHealthStore || session.mustBeGone, mustStay: fromHealthStore ? [] : held });
      };
    },

    async restore() {
      const gone = [...sessions.values()].filter(({ id }) => !rowOf(id));
      if (gone.length === 0 || !fs.existsSync(backupFile)) return;
      await restoreFrom(phone, backupFile);
      for (const session of gone.filter(({ id }) => rowOf(id))) {
        Object.assign(session, { mustSync: false, mustNotBeSent: true, isRestored: true });
        seen.restored += 1;
      }
    },

    async deleteProfile() {
      if (profiles().profiles.length > 1)
        await phone.until(phone.commands.deleteProfile(random.pick(profiles().profiles).id));
    },
  };

  for (let step = 0; step < 18; step++) {
    // A step that a kill may have cut short looks afterwards at what became of it.
    const noteResult = await steps[random.weighted(STEPS)]();
    if (typeof noteResult === 'function') noteResult();
    for (const session of sessions.values()) session.wasRemoved ||= session.mustBeGone;
    await phone.advance(random.int(0, 60));
    while (!life.alive) {
      seen.kills += 1;
      await phone.launch();
    }
  }

  life.onCall = null;
  healthStore.faultFor = healthStore.removalFaultFor = () => null;
  healthStore.quota = Infinity;
  healthStore.grant(...TYPES);
  await phone.until(sync().run());
  await phone.advance(SLOW_MS);
  await phone.relaunch();
  await phone.advance(SETTLING_MS);

  const faults = forbidden.map((id) => `${id} was written unasked`);
  const check = (id, holds, fault) => holds || faults.push(`${id} ${fault}`);
  const keysOf = (id) => recordsOf(id).map(({ key }) => key);

  const foundFor = (id) => recordsOf(id).map(({ key, value, at }) => String([key, value, at]));

  for (const session of sessions.values()) {
    const { id, mustSync, mustBeGone, mustStay, writes } = session;
    const row = rowOf(id);
    check(id, !(row && mustSync) || row.sync_state === 'synced', 'is not synced');
    check(id, !mustBeGone || keysOf(id).length === 0, 'was not removed');
    check(
      id,
      mustStay.every((key) => keysOf(id).includes(key)),
      'was removed unasked',
    );
    if (row && row.sync_caveat !== 'restored') {
      const isPlainSynced = row.sync_state === 'synced' && !row.partly_synced && !row.sync_caveat;
      const claimed = recordsOwed(session, row).filter(
        ([key]) => isPlainSynced || row.synced_parameters?.includes(key),
      );
      const lacking = claimed.filter((record) => !foundFor(id).includes(String(record)));
      check(id, lacking.length === 0, `claims ${lacking}, which the store lacks`);
    }
    if (mustBeGone && writes > 0) seen.removed += 1;
    if (writes > 3) seen.rewritten += 1;
  }

  for (const session of sessions.values()) session.mustNotBeSent = false;
  for (const { id } of profiles().profiles) {
    for (const restored of [false, true]) await phone.until(sync().sendAll(id, { restored }));
  }
  await phone.advance(SETTLING_MS);
  for (const session of sessions.values()) {
    const { id, isTrimmed, isRestored } = session;
    const row = rowOf(id);
    if (!row?.health_sync) continue;
    const owed = recordsOwed(session, row).map(String);
    // A backup cannot know of a record that an undone trim added after it was made.
    const isUnknown = (record) => isTrimmed && isRestored && !row.rrp_count && record.startsWith('rrp');
    const found = foundFor(id).filter((record) => !isUnknown(record));
    check(id, String(found.sort()) === String(owed.sort()), `has ${found} for ${owed}`);
    check(id, row.sync_state === 'synced' && !row.sync_caveat, 'was left behind by Send all');
    seen.synced += 1;
  }
  check('The queue', phone.query('SELECT 1 FROM health_removals').length === 0, 'still holds a removal');
  check('The app', healthStore.prompts + healthStore.crashes.length === 0, 'prompted or crashed');
  check('The app', !sync().problem, `reported: ${sync().problem}`);
  reader?.database.close();
  return faults;
}

/** Plays `count` histories, and gives how often each kind of event was seen. It throws at the first that has a fault. */
export const playHealthHistories = (firstSeed, count) =>
  withScratchFolder(async (folder) => {
    const seen = { kills: 0, synced: 0, rewritten: 0, moved: 0, trimmed: 0, removed: 0, restored: 0 };
    for (let seed = firstSeed; seed < firstSeed + count; seed++) {
      const faults = await playHealthHistory(seed, seen, path.join(folder, 'backup.db'));
      if (faults.length > 0) throw new Error(`Health history ${seed}: ${faults.join('; ')}`);
    }
    return seen;
  });
