import { toReading } from '../../rules/readings';
import { summariseSamples } from '../../rules/summariser';
import { healthStore } from '../fakes/healthStore';
import { life } from '../fakes/life';
import { RESTING, createPhone } from '../support/phone';
import { createRandom } from '../support/random';

const RUNS = 1000;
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
  deleteSession: 1,
  deleteProfile: 0.3,
};
const FAULTS = ['decline', 'throw', 'hang', 'lostAnswer', 500, 45_000];

async function run(seed, seen) {
  const random = createRandom(seed);
  const phone = createPhone();
  const sessions = new Map();
  const forbidden = [];
  const profiles = () => phone.state('profiles');
  const sync = () => phone.state('healthSync');
  const rowOf = (id) =>
    phone.query('SELECT * FROM sessions JOIN profiles ON profiles.id = profile_id WHERE sessions.id = ?', id)[0];
  const allGranted = () => TYPES.every((key) => healthStore.permissions[key] === 'granted');

  await phone.launch();
  for (const healthSync of [true, random.chance(0.5)]) await profiles().add({ name: 'P', healthSync });
  healthStore.grant(...TYPES);
  healthStore.onWrite = ({ id }) => rowOf(id.replace(/-\w+$/, ''))?.health_sync || forbidden.push(id);
  life.latency = () => random.pick([0, 0, 0, 15]);

  const steps = {
    wait: () => phone.advance(random.pick([20, 200, 31_000])),
    retry: () => void sync().run(),
    grant: () => healthStore.grant(...TYPES),

    async save() {
      const { id: profileId, healthSync } = random.pick(profiles().profiles);
      const frame = { ...RESTING, spo2: random.int(85, 100), rrp: random.pick([null, 14]) };
      const samples = [0, 1, 2, 3, 4].map((second) => ({ ...toReading(frame), second }));
      const session = {
        id: `${seed}.${sessions.size}`,
        profileId,
        deviceId: 'd',
        type: 'spot',
        startedAt: healthStore.now() - 5000,
        utcOffset: 0,
      };
      const averages = TYPES.filter((key) => frame[key] !== null).map((key) => [key, frame[key]]);
      sessions.set(session.id, { profileId, averages, mustSync: healthSync && allGranted(), revoked: !allGranted() });
      await phone.until(
        phone.database.recordings.writerFor(session).save({ samples, results: summariseSamples(samples) }),
      );
      if (life.alive) sync().sessionSaved(session);
    },

    fault() {
      const [share, fault] = [random.pick([0, 0.3, 1]), random.pick(FAULTS)];
      healthStore.faultFor = () => random.chance(share) && fault;
    },

    revoke() {
      healthStore.grant(...TYPES.filter(() => random.chance(0.4)));
      for (const session of sessions.values()) Object.assign(session, { mustSync: false, revoked: true });
    },

    toggle() {
      const { id, healthSync } = random.pick(profiles().profiles);
      for (const session of sessions.values()) if (session.profileId === id) session.mustSync = false;
      return phone.until(phone.commands.updateProfile(id, { name: 'P', healthSync: !healthSync }));
    },

    kill() {
      let calls = random.int(1, 50);
      life.onCall = () => life.alive && --calls === 0 && phone.kill();
    },

    deleteSession: () =>
      sessions.size > 0 && phone.until(phone.commands.deleteSession(random.pick([...sessions.keys()]))),
    deleteProfile: () =>
      profiles().profiles.length > 1 && phone.until(phone.commands.deleteProfile(random.pick(profiles().profiles).id)),
  };

  for (let step = 0; step < 16; step++) {
    await steps[random.weighted(STEPS)]();
    await phone.advance(random.int(0, 60));
    while (!life.alive) {
      seen.kills += 1;
      await phone.launch();
    }
  }

  life.onCall = null;
  healthStore.faultFor = () => null;
  healthStore.grant(...TYPES);
  await phone.until(sync().run());
  await phone.advance(60_000);

  for (const [id, { averages, mustSync, revoked }] of sessions) {
    const records = () =>
      healthStore.records.filter((record) => record.id.startsWith(`${id}-`)).map(({ key, value }) => [key, value]);
    const row = rowOf(id);
    if (row && mustSync) expect([seed, row.sync_state]).toEqual([seed, 'synced']);
    const sendable = row?.sync_state === 'off' && row.health_sync === 1;
    if (sendable) await phone.until(sync().send(id));

    const complete = sendable || (row?.sync_state === 'synced' && !revoked);
    const expected = complete ? averages : averages.filter(([key]) => records().some(([other]) => other === key));
    expect([seed, records().sort()]).toEqual([seed, expected.sort()]);
    if (complete) seen.synced += 1;
  }
  expect([
    seed,
    forbidden,
    healthStore.crashes,
    healthStore.prompts,
    (await phone.until(sync().readQueue())).waiting,
  ]).toEqual([seed, [], [], 0, 0]);
  seen.rewritten += healthStore.records.filter(({ version }) => version > 1).length;
}

test(`${RUNS} histories of faults leave one record for each average, and none for a profile with sync off`, async () => {
  const seen = { kills: 0, synced: 0, rewritten: 0 };
  for (let seed = 0; seed < RUNS; seed++) await run(seed, seen);
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(RUNS / 2);
}, 600_000);
