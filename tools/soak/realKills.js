import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { openConnection } from '../../services/database/connection';
import { MIGRATIONS, migrate } from '../../services/database/migrations';
import { bluetooth } from '../../tests/fakes/blePlx';
import { life } from '../../tests/fakes/life';
import { disk } from '../../tests/fakes/sqliteNative';
import { WIRE } from '../../tests/fakes/wire';
import { DATABASE, createPhone } from '../../tests/support/phone';
import { createRandom } from '../../tests/support/random';
import { withScratchFolder } from '../node/scratch';

const SAVED_SECONDS = 6000;
const UNFINISHED_SECONDS = 2000;
const pulseAt = (second) => ({ pr: 50 + (second % 100) });
// Stands for a later release's migration. It changes every sample and changes it back, so half of it would show.
const REWRITE = 'UPDATE samples SET pr = pr + 1; UPDATE samples SET pr = pr - 1';

const say = (word) => fs.writeSync(1, `${word}\n`);
const pause = (ms) => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);

function phoneOn(folder) {
  const phone = createPhone({ folder });
  phone.sensor = bluetooth.add({ name: WIRE.extended.name });
  return phone;
}

/** What the child does: `prepare`, and then the `work` that it is killed in, within about `ms`. */
const JOBS = {
  recording: {
    ms: 40,
    async prepare(phone) {
      await phone.launch();
      await phone.state('recorder').stop();
      await phone.advance(1000);
      await phone.state('recorder').start();
      await phone.stream(10, pulseAt);
    },
    async work(phone) {
      for (let second = 10; second < 100_000; second++) {
        await phone.stream(1, pulseAt(second));
        say('sample');
      }
    },
  },
  saving: { ms: 30, prepare: (phone) => phone.launch(), work: (phone) => phone.state('recorder').stop() },
  deleting: {
    ms: 6,
    prepare: (phone) => phone.launch(),
    work: (phone) => phone.commands.deleteSession(phone.query("SELECT id FROM sessions WHERE state = 'saved'")[0].id),
  },
  migrating: { ms: 20, work: async () => migrate(await openConnection(DATABASE), [...MIGRATIONS, REWRITE]) },
  installing: { ms: 12, fresh: true, work: (phone) => phone.launch() },
};

export async function beChild(job, folder) {
  const phone = phoneOn(folder);
  await JOBS[job].prepare?.(phone);
  // A phone's calls into SQLite take time too. Without that, most jobs would be over before a signal could land.
  life.onCall = () => pause(0.5);
  say('begun');
  await JOBS[job].work(phone);
  say('done');
  pause(60_000);
}

function killDuring(job, folder, ms) {
  return new Promise((resolve, reject) => {
    const child = spawn(
      process.execPath,
      ['-e', 'require(process.argv[1]).beChild(...process.argv.slice(2))', process.argv[1], job, folder],
      {
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    let output = '';
    child.stdout.on('data', (text) => {
      if (output === '') {
        pause(ms);
        child.kill('SIGKILL');
      }
      output += text;
    });
    child.on('close', (code, signal) =>
      signal === 'SIGKILL' ? resolve(output.split('\n')) : reject(new Error(`The child ended with ${code}.`)),
    );
  });
}

async function checkSurvivor(job, folder, said) {
  const phone = phoneOn(folder);
  const db = disk.open(DATABASE);
  assert.deepEqual([db.pragma('integrity_check'), db.pragma('foreign_key_check')], [[{ integrity_check: 'ok' }], []]);
  if (job === 'migrating') db.pragma(`user_version = ${MIGRATIONS.length}`);
  db.close();

  if (JOBS[job].fresh) {
    await phone.setUp({ name: WIRE.basic.name });
    await phone.record(5, pulseAt);
  } else {
    await phone.launch();
    await phone.state('recorder').stop();
  }

  const rows = phone.query('SELECT id, state, sample_count FROM sessions ORDER BY key');
  for (const { id, state, sample_count: count } of rows) {
    const pulses = (await phone.samplesOf(id)).map(({ pr }) => pr);
    assert.deepEqual([state, pulses], ['saved', Array.from({ length: count }, (_, second) => pulseAt(second).pr)]);
    assert.equal((await phone.database.sessions.get(id)).summary.pr.count, count);
  }
  const lengths = rows.map((row) => row.sample_count);
  assert.deepEqual(phone.query('SELECT count(*) AS n FROM samples'), [
    { n: lengths.reduce((sum, length) => sum + length) },
  ]);
  phone.kill();

  if (job === 'recording')
    assert.ok(lengths.pop() >= 10 + said.filter((word) => word === 'sample').length, 'samples were lost');
  if (job === 'deleting' && lengths.length === 1) lengths.unshift(SAVED_SECONDS);
  assert.deepEqual(lengths, JOBS[job].fresh ? [5] : [SAVED_SECONDS, UNFINISHED_SECONDS]);
}

/** Sends SIGKILL to child processes until `count` kills have landed in the middle of their job. */
export const runRealKills = (count, seed) =>
  withScratchFolder(async (template) => {
    const phone = await createPhone({ folder: template }).setUp();
    await phone.record(SAVED_SECONDS, pulseAt);
    await phone.advance(1000);
    await phone.state('recorder').start();
    await phone.stream(UNFINISHED_SECONDS, pulseAt);
    phone.kill();

    const random = createRandom(seed);
    const jobs = Object.keys(JOBS);
    const counts = { ...Object.fromEntries(jobs.map((job) => [job, 0])), justAfter: 0 };
    for (let landed = 0; landed < count;) {
      const job = jobs[landed % jobs.length];
      await withScratchFolder(async (folder) => {
        if (!JOBS[job].fresh) fs.copyFileSync(path.join(template, DATABASE), path.join(folder, DATABASE));
        const said = await killDuring(job, folder, random.next() * JOBS[job].ms);
        await checkSurvivor(job, folder, said);
        counts[said.includes('done') ? 'justAfter' : job] += 1;
        if (!said.includes('done')) landed += 1;
      });
      assert.ok(counts.justAfter < 100 + 10 * count, 'the kills keep landing too late to test anything');
    }
    return counts;
  });
