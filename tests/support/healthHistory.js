import fs from 'node:fs';
import { toReading } from '../../rules/readings';
import { summariseSamples } from '../../rules/summariser';
import { healthStore } from '../fakes/healthStore';
import { life } from '../fakes/life';
import { disk } from '../fakes/sqliteNative';
import { backUpTo, restoreFrom } from './backups';
import { DATABASE, RESTING, createPhone } from './phone';
import { createRandom } from './random';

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
  send: 1,
  deleteSession: 3,
  deleteProfile: 0.3,
  restore: 3,
};
const SLOW_MS = 45_000;
const FAULTS = ['decline', 'throw', 'hang', 'lostAnswer', 500, SLOW_MS];

const SELECT_SESSION =
  'SELECT * FROM sessions JOIN profiles ON profiles.id = profile_id WHERE sessions.id = ? AND NOT is_erased';

const sessionOf = (record) => record.id.replace(/-\w+$/, '');

/**
 * One random history of a household and a faulty health store. Beside the app it keeps what each session is owed:
 * `mustSync`, `mustBeGone` from the store, or the keys that `mustStay` there.
 */
export async function playHealthHistory(seed, seen, backupFile) {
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
  let lastSlowRemoval = -Infinity;

  await phone.launch();
  for (const [name, healthSync] of Object.entries({ A: true, B: random.chance(0.5), C: false })) {
    await profiles().add({ name, healthSync });
  }
  healthStore.grant(...TYPES);
  healthStore.rejectsUnknownIds = random.chance(0.5);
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
      const frame = { ...RESTING, spo2: random.int(85, 100), rrp: random.pick([null, 14]) };
      const samples = [0, 1, 2, 3, 4].map((second) => ({ ...toReading(frame), second }));
      const id = `${seed}.${sessions.size}`;
      const session = { id, profileId, deviceId: 'd', type: 'spot', startedAt: healthStore.now() - 5000, utcOffset: 0 };
      const averages = TYPES.filter((key) => frame[key] !== null).map((key) => [key, frame[key], session.startedAt]);
      sessions.set(id, owe({ id, averages, writes: 0 }, { mustSync: healthSync && allGranted() }));
      await phone.until(
        phone.database.recordings.writerFor(session).save({ samples, results: summariseSamples(samples) }),
      );
      if (life.alive) sync().sessionSaved(session);
    },

    fault() {
      const [share, fault] = [random.pick([0, 0.3, 1]), random.pick(FAULTS)];
      healthStore.faultFor = () => random.chance(share) && fault;
      healthStore.removalFaultFor = () => {
        const drawn = healthStore.faultFor();
        if (typeof drawn === 'number') lastSlowRemoval = healthStore.now();
        return drawn;
      };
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
      const held = session.wasRemoved ? [] : recordsOf(session.id).map(({ key }) => key);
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
        Object.assign(session, { mustSync: false, mustNotBeSent: true });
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
      // The answer to a slow removal dies with the app, which cannot know if it undoes a later write.
      if (healthStore.now() - lastSlowRemoval <= SLOW_MS) {
        for (const session of sessions.values()) session.mayHaveLost ||= session.wasRemoved;
      }
      await phone.launch();
    }
  }

  life.onCall = null;
  healthStore.faultFor = healthStore.removalFaultFor = () => null;
  healthStore.grant(...TYPES);
  await phone.until(sync().run());
  await phone.advance(SLOW_MS);
  await phone.relaunch();
  await phone.advance(180_000);

  const faults = forbidden.map((id) => `${id} was written unasked`);
  const check = (id, holds, fault) => holds || faults.push(`${id} ${fault}`);
  const keysOf = (id) => recordsOf(id).map(({ key }) => key);

  for (const { id, mustSync, mustBeGone, mustStay, mayHaveLost, writes } of sessions.values()) {
    const row = rowOf(id);
    const claimed = row && !mayHaveLost ? (JSON.parse(row.synced_parameters) ?? []) : [];
    check(id, !(row && mustSync) || row.sync_state === 'synced', 'is not synced');
    check(id, !mustBeGone || keysOf(id).length === 0, 'was not removed');
    check(
      id,
      mustStay.every((key) => keysOf(id).includes(key)),
      'was removed unasked',
    );
    check(
      id,
      claimed.every((key) => keysOf(id).includes(key)),
      'claims a record that the store lacks',
    );
    if (mustBeGone && writes > 0) seen.removed += 1;
    if (writes > 3) seen.rewritten += 1;
  }

  for (const session of sessions.values()) session.mustNotBeSent = false;
  for (const { id } of profiles().profiles) await phone.until(sync().sendAll(id));
  for (const { id, averages, mayHaveLost } of sessions.values()) {
    const row = rowOf(id);
    const complete = row?.health_sync && row.synced_parameters && !mayHaveLost;
    const expected = averages.filter(([key]) => complete || keysOf(id).includes(key));
    const found = recordsOf(id).map(({ key, value, at }) => [key, value, at]);
    check(id, String(found.sort()) === String(expected.sort()), `has ${found} for ${expected}`);
    check(id, !row?.health_sync || row.sync_state === 'synced', 'was left behind by Send all');
    if (complete) seen.synced += 1;
  }
  check('The queue', phone.query('SELECT 1 FROM health_removals').length === 0, 'still holds a removal');
  check('The app', healthStore.prompts + healthStore.crashes.length === 0, 'prompted or crashed');
  check('The app', !sync().problem, `reported: ${sync().problem}`);
  reader?.database.close();
  return faults;
}
