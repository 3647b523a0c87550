import assert from 'node:assert/strict';
import { Refusal } from '../../rules/errors';
import { bluetooth } from '../../tests/fakes/blePlx';
import { life } from '../../tests/fakes/life';
import { foregroundHost } from '../../tests/fakes/notifyKit';
import { disk } from '../../tests/fakes/sqliteNative';
import { createPhone } from '../../tests/support/phone';
import { createRandom } from '../../tests/support/random';
import { runSensor } from './busySensor';
import { WEIGHTS, createSteps } from './historySteps';
import { createLedger } from './ledger';

const STEPS = 30;

const TALLIES = [
  'corruptFrames',
  'doublePresses',
  'sessionsSaved',
  'waitsForPviSaved',
  'testsAfterRecordingsSaved',
  'samplesChecked',
];

export const historyCounts = () => Object.fromEntries([...Object.keys(WEIGHTS), ...TALLIES].map((key) => [key, 0]));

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
  const recorder = () => phone.state('recorder');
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

  const steps = createSteps({ phone, sensor, ledger, random, wait, press, stop, moveClock });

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
  phone.sensor.connectsToFail = 0;
  // A clock that was just set forward can use up the five minutes of trying, so Reconnect is pressed after that shows.
  await wait(2000, 2000);
  await phone.until(phone.state('sensor').followRemembered());
  // Android refuses a sixth scan within 30 seconds, and may need one to find the sensor.
  await wait(12_000, 12_000);
  if (!phone.sensor.isStreaming()) await wait(45_000, 45_000);
  while (recorder().phase !== 'idle') {
    await phone.until(stop());
    await wait(600, 600);
    assert.ok(time.awake < 10_000_000, 'the recorder is stuck');
  }
  await wait(1600, 1600);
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
