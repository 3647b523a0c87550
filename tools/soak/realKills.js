import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { disk } from '../../tests/fakes/disk';
import { life } from '../../tests/fakes/life';
import { DATABASE } from '../../tests/support/phone';
import { createRandom } from '../../tests/support/random';
import { phoneWith, upkeepDone } from '../../tests/support/storedSessions';
import { withScratchFolder } from '../node/scratch';
import { backingUp } from './kills/backingUp';
import { erasing } from './kills/erasing';
import { importing } from './kills/importing';
import { installing } from './kills/installing';
import { moving } from './kills/moving';
import { repairing, upgradingFormat1, upgradingFormat2 } from './kills/rebuilding';
import { recording } from './kills/recording';
import { restoring } from './kills/restoring';
import { saving } from './kills/saving';
import { copyDatabase, makeStartingData } from './kills/startingData';

/**
 * A child process takes the file that a job `startsFrom`, does its `prepare`, and is killed in its `work`. The app is
 * then launched on what is left, for the job's `check`: nothing is lost or doubled, and another try completes.
 */
const JOBS = {
  recording,
  saving,
  erasing,
  moving,
  backingUp,
  restoring,
  importing,
  upgradingFormat1,
  upgradingFormat2,
  repairing,
  installing,
};
// Longer than any job. A kill that comes too late shows how long its job takes, and the next is aimed within that.
const FIRST_GUESS_MS = 1000;

const say = (word) => fs.writeSync(1, `${word}\n`);
const pause = (ms) => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);

export async function beChild(job, folder, dataFolder) {
  const phone = phoneWith({ folder });
  await JOBS[job].prepare?.(phone);
  // A phone's calls into SQLite take time too. Without that, most jobs would be over before a signal could land.
  life.onCall = () => pause(0.2);
  say('begun');
  const start = performance.now();
  await JOBS[job].work(phone, { say, folder, dataFolder });
  say(`done ${performance.now() - start}`);
  pause(60_000);
}

/** Gives the lines that the child said. */
function killAfter(ms, args) {
  return new Promise((resolve, reject) => {
    const script = 'require(process.argv[1]).beChild(...process.argv.slice(2))';
    const child = spawn(process.execPath, ['-e', script, process.argv[1], ...args], {
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const kill = () => child.kill('SIGKILL');
    let output = '';
    child.stdout.on('data', (text) => {
      if (output === '') setTimeout(kill, ms);
      output += text;
      if (output.includes('done')) kill();
    });
    child.on('close', (code, signal) =>
      signal === 'SIGKILL' ? resolve(output.split('\n')) : reject(new Error(`The child ended with ${code}.`)),
    );
  });
}

function assertSound(phone) {
  assert.deepEqual(phone.query('PRAGMA integrity_check'), [{ integrity_check: 'ok' }]);
  assert.deepEqual(phone.query('PRAGMA foreign_key_check'), []);
}

/** Gives how long the job took if the kill came after it, or else null. */
const killOnce = (job, ms, { dataFolder, startingSessions }) =>
  withScratchFolder(async (folder) => {
    const { startsFrom, check } = JOBS[job];
    if (startsFrom !== 'nothing') copyDatabase(path.join(dataFolder, startsFrom), path.join(folder, DATABASE));
    const said = await killAfter(ms, [job, folder, dataFolder]);

    const phone = phoneWith({ folder });
    await phone.launch();
    await upkeepDone(phone);
    assertSound(phone);
    await check(phone, { before: startingSessions[startsFrom], said, folder, dataFolder, startingSessions });
    disk.remove();
    const done = said.find((line) => line.startsWith('done'));
    return done ? Number(done.split(' ')[1]) : null;
  });

/** Sends SIGKILL to child processes until `count` kills have landed in the middle of their job. */
export const runRealKills = (count, seed) =>
  withScratchFolder(async (dataFolder) => {
    const data = { dataFolder, startingSessions: await makeStartingData(dataFolder) };
    const random = createRandom(seed);
    const jobs = Object.keys(JOBS);
    const lengths = {};
    const counts = { ...Object.fromEntries(jobs.map((job) => [job, 0])), justAfter: 0 };
    for (let landed = 0; landed < count;) {
      const job = jobs[landed % jobs.length];
      const tookMs = await killOnce(job, random.next() * (lengths[job] ?? FIRST_GUESS_MS), data);
      if (tookMs === null) landed += 1;
      else lengths[job] = tookMs;
      counts[tookMs === null ? job : 'justAfter'] += 1;
      assert.ok(counts.justAfter < 100 + 10 * count, 'the kills keep landing too late to test anything');
    }
    return counts;
  });
