// One statement or file operation of a job fails, once, and the app carries on. Jest tries a few, and the soak all.
// A rejection that nothing handles fails either of those by itself.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { withScratchFolder } from '../../tools/node/scratch';
import { disk } from '../fakes/disk';
import { fileSystem } from '../fakes/fileSystem';
import { healthStore } from '../fakes/healthStore';
import { START } from '../fixtures/releasedData';
import { backUpTo } from './backups';
import { makersCsv } from './csvFiles';
import { HOUSEHOLD, IN_BACKUP, JOBS } from './failingJobs';
import { DAY_MS, phoneOf } from './household';
import { writeFixture } from './oldFiles';
import { databaseFile, filesHolding, phoneWith } from './storedSessions';

const LATER_NOTE = 'Written after the failure';

const isSame = (found, wanted) =>
  assert.deepEqual(...[found, wanted].map((value) => JSON.parse(JSON.stringify(value))));

async function makeFiles(folder) {
  const [backup, csv] = ['backup', 'night.csv'].map((name) => path.join(folder, name));
  await backUpTo(await phoneOf(IN_BACKUP), backup);
  fs.writeFileSync(csv, makersCsv('viHealth', { start: '2026-03-14T10:00:00Z' }));
  const formats = {
    2: writeFixture(':memory:', 2).exec("DELETE FROM sessions WHERE state = 'recording'").serialize(),
    3: writeFixture(':memory:', 3).exec('DELETE FROM recordings').serialize(),
  };
  (await phoneOf(HOUSEHOLD)).kill();
  return { backup, csv, formats, bytes: fs.readFileSync(databaseFile()) };
}

/** All that the user has, without the ids and times that differ from run to run. */
const dataOn = (phone) => ({
  profiles: phone.query('SELECT name, birth_year, health_sync FROM profiles ORDER BY key'),
  limits: phone.query(
    'SELECT name, parameter, low, high FROM thresholds JOIN profiles ON id = profile_id ORDER BY 1, 2',
  ),
  tags: phone.query('SELECT name FROM tags ORDER BY name'),
  sessions: phone.query(`
    SELECT (SELECT name FROM profiles WHERE id = profile_id) AS owner, kind, local_date, seconds, sample_count, spo2_avg,
      (SELECT note FROM notes WHERE session = key) AS note,
      (SELECT group_concat(tag) FROM session_tags WHERE session = key) AS tags,
      (SELECT group_concat(hex(bytes)) FROM pieces WHERE session = key) AS samples
    FROM sessions ORDER BY started_at`),
  unsaved: phone.query('SELECT type FROM recordings'),
  units: phone.state('preferences').units,
  repairTold: phone.state('preferences').lastRepair?.parts ?? null,
});

function checkMemory(phone) {
  const { profiles, activeId } = phone.state('profiles');
  const stored = phone.query('SELECT id, name FROM profiles WHERE NOT is_being_deleted ORDER BY key');
  const inMemory = profiles.map(({ id, name }) => ({ id, name }));
  isSame([inMemory, stored.some(({ id }) => id === activeId)], [stored, true]);

  const { byProfile } = phone.state('thresholds');
  const limits = phone.query('SELECT * FROM thresholds ORDER BY profile_id');
  isSame(Object.keys(byProfile).sort(), [...new Set(limits.map((row) => row.profile_id))]);
  for (const { profile_id: id, parameter, low } of limits) assert.equal(byProfile[id][parameter].low, low);
  for (const { name, json } of phone.query('SELECT * FROM config')) {
    isSame([name, phone.state('preferences')[name]], [name, JSON.parse(json)]);
  }
  assert.equal(phone.stores.unfinished.leftOver() ?? null, null);
  assert.equal(phone.state('damage').kept.length, disk.files().filter((file) => /damaged-\d$/.test(file)).length);
}

/** The user records, writes a note, and deletes that session. */
async function carryOn(phone) {
  if (phone.state('profiles').activeId === null) await phone.state('profiles').add({ name: 'First' });
  if (!phone.sensor.link) await phone.pair(phone.sensor);
  const id = await phone.record(6);
  await phone.state('notes').type(id, LATER_NOTE);
  await phone.state('notes').finish(id);
  const { note, profileId } = await phone.database.sessions.get(id);
  const [owner] = phone.query('SELECT is_being_deleted FROM profiles WHERE id = ?', profileId);
  isSame([note, (await phone.samplesOf(id)).length, owner.is_being_deleted], [LATER_NOTE, 6, 0]);
  await phone.until(phone.commands.deleteSession(id));
  await phone.advance(10);
}

/** Fails operation number `point` of a job. Gives the `operations` that the job made, and the `data` at the end. */
async function play(job, files, point) {
  const phone = phoneWith({ bytes: files.bytes, start: START + DAY_MS });
  healthStore.grant('spo2', 'pr', 'rrp');
  const run = async () => {
    await (job.before ? phone.relaunch() : job.run(phone, files));
    await phone.advance(100);
  };
  if (job.before) job.before(files);
  else {
    await phone.launch();
    await phone.pair(phone.sensor);
    await job.prepare?.(phone, files);
    await phone.advance(100);
  }

  const operations = [];
  disk.fails = (operation) => operations.push(operation) === point;
  try {
    let isToBeTriedAgain = await run().then(() => false, Boolean);
    disk.fails = null;
    await phone.advance(1000);
    // The user cannot carry on past a failed launch, a session that cannot be read, or an open recording.
    if (isToBeTriedAgain && (job.before || job.isTriedAgainFirst)) isToBeTriedAgain = await run();
    await carryOn(phone);
    checkMemory(phone);
    if (isToBeTriedAgain) await run();
    checkMemory(phone);
    isSame([LATER_NOTE, ...(job.deletes ?? [])].flatMap(filesHolding), []);
    // Only a copy that could not be deleted waits for the next launch.
    if (operations[point - 1] !== 'delete') isSame(fileSystem.cachedFiles(), []);
    return { operations, data: dataOn(phone) };
  } finally {
    disk.fails = null;
    phone.kill();
  }
}

/**
 * Fails the operations of each job that `choose(count)` picks from its `count`, numbered from 1. The user tries again
 * if they were told of a failure, and all must then be as if none had happened. Gives how many `points` were tried.
 */
export const failOnce = (choose) =>
  withScratchFolder(async (folder) => {
    const files = await makeFiles(folder);
    let points = 0;
    for (const [name, job] of Object.entries(JOBS)) {
      let place = 'with no failure';
      try {
        const { operations, data } = await play(job, files, 0);
        assert.notEqual(operations.length, 0);
        for (const point of choose(operations.length)) {
          place = `at operation ${point}, ${operations[point - 1].trim().slice(0, 80)}`;
          isSame((await play(job, files, point)).data, data);
          points += 1;
        }
      } catch (cause) {
        throw new Error(`In ${name}, ${place}: ${cause.message}`, { cause });
      }
    }
    return { points };
  });

/** Every point, shared out among `shards` runs. */
export const everyPointOf = (shard, shards) => (count) =>
  Array.from({ length: count }, (_, index) => index + 1).filter((point) => point % shards === shard);
