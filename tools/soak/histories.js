import assert from 'node:assert/strict';
import { Refusal } from '../../rules/errors';
import { bluetooth } from '../../tests/fakes/blePlx';
import { life } from '../../tests/fakes/life';
import { foregroundHost } from '../../tests/fakes/notifyKit';
import { disk } from '../../tests/fakes/sqliteNative';
import { createPhone } from '../../tests/support/phone';
import { createRandom } from '../../tests/support/random';
import { runSensor } from './busySensor';
import { createLedger } from './ledger';

const STEPS = 30;
const WEIGHTS = {
  waits: 26,
  starts: 14,
  stops: 6,
  discards: 1,
  recoveryTests: 1,
  cancelsAsked: 1,
  bursts: 5,
  drops: 4,
  longDrops: 0.5,
  silences: 2,
  longFingerOuts: 0.3,
  powerCycles: 2,
  scans: 1,
  backgrounds: 3,
  clockChanges: 3,
  profileChanges: 4,
  fullDisks: 3,
  kills: 3,
};

export const historyCounts = () =>
  Object.fromEntries(
    [...Object.keys(WEIGHTS), 'corruptFrames', 'doublePresses', 'sessionsSaved', 'samplesChecked'].map((key) => [
      key,
      0,
    ]),
  );

/** One random history of an app and its sensor. Throws where the app lets the user down. */
export async function runHistory(seed, counts) {
  const random = createRandom(seed);
  const phone = await createPhone().setUp({ model: random.pick(['basic', 'extended']) });
  const { time } = phone;
  // Sleep counts as time, and so does a clock that is set forward.
  let skipped = 0;
  const trueTime = () => time.awake + skipped;
  const sensor = runSensor(phone, random, counts, trueTime);
  const ledger = createLedger(phone, sensor, trueTime);
  const surprises = [];
  ledger.watchLaunch();
  if (random.chance(0.6)) life.latency = () => (random.chance(0.5) ? random.int(1, 40) : 0);
  bluetooth.failsFast = random.chance(0.5);
  phone.dozes = random.chance(0.5);

  async function wait(fromMs, toMs) {
    for (let left = random.int(fromMs, toMs); left > 0; left -= 1700) {
      await time.advance(Math.min(left, 1700));
      ledger.checkNow();
    }
  }

  /** The user does not wait for the answer, and sometimes presses twice. */
  async function press(action) {
    const once = () =>
      life.alive &&
      action().catch((error) => error instanceof Refusal || /disk is full/.test(error) || surprises.push(error));
    once();
    if (!random.chance(0.25)) return;
    counts.doublePresses += 1;
    await wait(0, 300);
    once();
  }

  async function relaunch() {
    life.onCall = null;
    await phone.launch();
    ledger.watchLaunch();
  }

  function kill() {
    ledger.noteKill();
    phone.kill();
  }

  async function awayFor(fromMs, toMs) {
    bluetooth.leave(phone.sensor);
    phone.sensor.connectsToFail = random.pick([0, 0, 1, 5]);
    await wait(fromMs, toMs);
    bluetooth.comeBack(phone.sensor);
  }

  /** The app looks at its clock at once, as it would while it shows the elapsed time. */
  function moveClock(ms) {
    time.wallBase += ms;
    skipped += Math.max(0, ms);
    recorder().elapsedMs();
  }

  function stop() {
    ledger.noteStop();
    return recorder().stop();
  }

  const discard = () => ledger.noteDiscard(recorder().discard);

  const recorder = () => phone.state('recorder');
  const profiles = () => phone.state('profiles');

  const steps = {
    waits: () => wait(200, 12_000),
    starts: () => press(() => recorder().start('spot')),
    stops: () => press(stop),
    discards: () => press(discard),
    drops: () => awayFor(0, 20_000),
    longDrops: () => awayFor(280_000, 330_000),

    async recoveryTests() {
      await press(() => recorder().start('recovery'));
      await wait(0, 70_000);
    },

    /** The user takes so long over the question that the test may end meanwhile. */
    async cancelsAsked() {
      await steps.recoveryTests();
      if (!life.alive) return;
      const release = recorder().holdSave();
      const endAsking = ledger.noteAsking();
      await wait(0, 70_000);
      if (random.chance(0.6)) await press(discard);
      endAsking();
      if (life.alive) release();
    },

    /** The phone is busy: timers and readings both wait, and either may come first afterwards. */
    async bursts() {
      time.appTimersStopped = true;
      sensor.hold();
      await wait(1000, 25_000);
      time.appTimersStopped = false;
      if (random.chance(0.5)) await time.advance(random.int(0, 100));
      const [count, apartMs] = [random.pick([1, 4, 30]), random.pick([0, 350, 700])];
      while (sensor.flush(count)) await time.advance(apartMs);
    },

    async silences() {
      sensor.silent = true;
      await wait(2000, 35_000);
      sensor.silent = false;
    },

    async longFingerOuts() {
      sensor.hasFinger = false;
      await wait(280_000, 330_000);
      sensor.hasFinger = true;
    },

    async powerCycles() {
      bluetooth.setPower(false);
      await wait(0, 10_000);
      bluetooth.setPower(true);
    },

    async scans() {
      await press(() => phone.commands.searchForSensors());
      await wait(0, 3000);
      if (life.alive) phone.state('sensor').stopScan();
    },

    async backgrounds() {
      phone.setForeground(false);
      await (random.chance(0.4) ? awayFor(0, 15_000) : null);
      await wait(0, 15_000);
      moveClock(random.pick([0, 0, random.int(1, 600_000)]));
      phone.setForeground(true);
    },

    async clockChanges() {
      moveClock(random.int(-7_200_000, 400_000));
      time.utcOffset = random.int(-12, 14) * 60;
    },

    profileChanges() {
      const { id } = random.pick(profiles().profiles);
      return press(
        random.pick([
          () => profiles().add({ name: `Other ${random.int(1, 9)}` }),
          () => phone.commands.switchProfile(id),
          () => phone.commands.switchProfile(id),
          () => phone.commands.deleteProfile(id),
        ]),
      );
    },

    async fullDisks() {
      disk.full = true;
      time.systemAfter(random.int(100, 20_000), () => (disk.full = false));
    },

    /** Now, or at one of the next calls into a native library. */
    async kills() {
      let calls = random.int(0, 25);
      if (calls < 8) return kill();
      life.onCall = () => life.alive && --calls < 8 && kill();
    },
  };

  for (let step = 0; step < STEPS; step++) {
    const name = random.weighted(WEIGHTS);
    counts[name] += 1;
    await steps[name]();
    await wait(1, 400);
    if (!life.alive) await relaunch();
  }

  // With the faults over, the app must come back to work, and then let go of everything.
  life.onCall = null;
  disk.full = false;
  await phone.until(phone.state('sensor').followRemembered());
  await wait(12_000, 12_000);
  while (recorder().phase !== 'idle') {
    await phone.until(stop());
    await wait(600, 600);
    assert.ok(time.awake < 10_000_000, 'the recorder is stuck');
  }
  await wait(600, 600);
  await recorder().start();
  await wait(20_000, 20_000);
  await phone.until(stop());
  assert.equal(recorder().outcome.kind, 'saved', 'the app is stuck');

  await phone.until(phone.commands.forgetSensor());
  await wait(1000, 1000);
  assert.deepEqual(bluetooth.held(), { scans: 0, links: 0, monitors: 0, disconnectListeners: 0, stateListeners: 1 });
  assert.equal(time.appTimerCount(), 0, 'a timer leaked');
  assert.deepEqual([...surprises, ...foregroundHost.misuse], []);

  // A session that could neither be saved nor removed goes at the next launch.
  sensor.stop();
  phone.kill();
  await relaunch();
  await time.advance(30_000);
  await ledger.checkStored(counts);
}
