import { bluetooth } from '../../tests/fakes/blePlx';
import { life } from '../../tests/fakes/life';
import { disk } from '../../tests/fakes/sqliteNative';

export const WEIGHTS = {
  waits: 26,
  starts: 14,
  timedReadings: 3,
  stops: 6,
  discards: 1,
  recoveryTests: 1,
  workouts: 1.5,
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

/** What can happen next in a random history. */
export function createSteps({ phone, sensor, ledger, random, wait, press, stop, moveClock }) {
  const { time } = phone;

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

    /** Often for so long that the next step falls in the wait for PVI, or near its end. */
    async timedReadings() {
      if (random.chance(0.5)) await steps.stops().then(() => wait(0, 1500));
      sensor.confidentShare = random.pick([0, 0.1, 0.2, 0.25, 1]);
      await press(() => recorder().start('timed'));
      await wait(
        ...random.pick([
          [0, 50_000],
          [50_000, 80_000],
          [50_000, 180_000],
        ]),
      );
    },

    async recoveryTests() {
      await press(() => ledger.noteTest(() => recorder().start('recovery')));
      await wait(0, 70_000);
    },

    /** A test begun from a recording, perhaps with a fault that meets the save between the two. */
    async workouts() {
      await steps.starts();
      await wait(0, 12_000);
      await steps[random.pick(['waits', 'waits', 'bursts', 'fullDisks', 'kills'])]();
      await steps.recoveryTests();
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

  return steps;
}
