import assert from 'node:assert/strict';
import { Platform } from 'react-native';
import { bluetooth } from '../../tests/fakes/blePlx';
import { foregroundHost } from '../../tests/fakes/notifyKit';
import { RESTING, createPhone } from '../../tests/support/phone';
import { createRandom } from '../../tests/support/random';

const BREAK_SECONDS = 20 * 60;
const BACK_WITHIN_SECONDS = 120;

/**
 * A night with the screen off, through drops, failed connects, missed commands, backlogs and one long break. Every
 * reading must be kept. With `frozen`, an Android phone runs no timer from the first second to the last.
 */
export async function recordNightInBackground(seed, { model, frozen, seconds = 8 * 3600 }) {
  const random = createRandom(seed);
  const phone = await createPhone().setUp({ model });
  const { sensor, time } = phone;
  await phone.state('recorder').start();
  const { id } = phone.state('recorder').session;
  await time.advance(random.int(300, 900));
  const phase = phone.state('recorder').elapsedMs();
  phone.dozes = random.chance(0.5);
  if (frozen && Platform.OS === 'android') time.systemRunsAppTimers = () => false;
  sensor.misses = () => random.chance(0.4);
  phone.setForeground(false);

  const breakFrom = random.int(700, seconds - 2 * BREAK_SECONDS);
  const delivered = [];
  const held = [];
  let drops = 0;
  let awayUntil = 0;
  let heldUntil = 0;

  function leave(until) {
    drops += 1;
    awayUntil = until;
    bluetooth.leave(sensor);
    sensor.connectsToFail = random.int(0, 8);
  }

  for (let second = 0; second < seconds; second++) {
    const isCalm = second > heldUntil && second > awayUntil + BACK_WITHIN_SECONDS;
    if (second === awayUntil) bluetooth.comeBack(sensor);
    assert.ok(!isCalm || sensor.isStreaming(), `the link was not made again, at second ${second}`);
    if (isCalm && second >= breakFrom && awayUntil < breakFrom + BREAK_SECONDS) leave(second + BREAK_SECONDS);
    else if (isCalm && random.chance(1 / 2000)) leave(second + random.int(1, 60));
    else if (isCalm && random.chance(1 / 2000)) heldUntil = second + random.int(2, 600);

    if (sensor.isStreaming()) held.push({ pr: 40 + (second % 200), measured: phase + second * 1000 });
    time.appTimersStopped = second < heldUntil && second < seconds - 1;
    if (!time.appTimersStopped)
      for (const one of held.splice(0)) sensor.send({ ...RESTING, pr: one.pr }) && delivered.push(one);
    await time.advance(1000);
  }

  phone.setForeground(true);
  await phone.until(phone.state('recorder').stop());
  const samples = await phone.samplesOf(id);
  const { sampleCount } = await phone.database.sessions.get(id);
  assert.deepEqual([samples.length, sampleCount], [delivered.length, delivered.length], 'readings were lost');
  const misfiled = samples.find(
    ({ pr, second }, n) => pr !== delivered[n].pr || Math.abs(second * 1000 - delivered[n].measured) > 1500,
  );
  assert.equal(misfiled, undefined);
  assert.deepEqual([...bluetooth.misuse, ...foregroundHost.misuse], []);
  phone.kill();
  return { samples: samples.length, drops };
}
