// Stored data for the tests of backups, put in through the app and read back from outside it.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { toReading } from '../../rules/readings';
import { recoveryResult } from '../../rules/recovery';
import { summariseSamples } from '../../rules/summariser';
import { START, frameAt } from '../fixtures/releasedData';
import { createPhone } from './phone';

export const DAY_MS = 86_400_000;

/** Gives `pathOf(name)`, in a folder that outlives each phone of a test. */
export function withCarriedFiles() {
  let folder;
  beforeEach(() => (folder = fs.mkdtempSync(path.join(os.tmpdir(), 'oximeter-carried-'))));
  afterEach(() => fs.rmSync(folder, { recursive: true }));
  return (name) => path.join(folder, name);
}

export async function addSession(phone, profileId, { seconds = 8, daysAgo = 1, tags = [], note, ...fields } = {}) {
  const startedAt = START - daysAgo * DAY_MS;
  const session = { id: randomUUID(), profileId, deviceId: 'AA', type: 'spot', startedAt, utcOffset: 60, ...fields };
  const samples = Array.from({ length: seconds }, (_, second) => ({ ...toReading(frameAt(second)), second }));
  const recovery = session.type === 'recovery' ? recoveryResult(samples) : null;
  await phone.database.recordings.writerFor(session).save({ samples, results: summariseSamples(samples), recovery });
  if (tags.length > 0) await phone.database.tags.attach(session.id, tags);
  if (note) await phone.database.notes.save(session.id, note);
  return session.id;
}

/** A new phone. Each of `people` is a profile's fields, perhaps with `sessions` and `thresholds`. */
export async function phoneOf(people, options) {
  const phone = createPhone({ start: START, ...options });
  await phone.launch();
  for (const { sessions = [], thresholds = {}, ...fields } of people) {
    const id = await phone.state('profiles').add(fields);
    for (const [key, threshold] of Object.entries(thresholds)) await phone.state('thresholds').save(id, key, threshold);
    for (const session of sessions) await addSession(phone, id, session);
  }
  return phone;
}

const withoutKey = (rows) => rows.map(({ session, ...row }) => row);

/** All that a restore must carry of each session, by its id. */
export function sessionsOn(phone) {
  const sessions = phone.query(`
    SELECT key, id, profile_id, device_id, type, started_at, utc_offset, local_date, ended_at, sample_count, note, is_long
    FROM sessions WHERE state = 'saved'`);
  const partsOf = (key) =>
    ['samples', 'summaries', 'overviews', 'recoveries', 'session_tags'].map((table) => [
      table,
      JSON.stringify(withoutKey(phone.query(`SELECT * FROM ${table} WHERE session = ?`, key))),
    ]);
  return Object.fromEntries(
    sessions.map(({ key, ...row }) => [row.id, { ...row, ...Object.fromEntries(partsOf(key)) }]),
  );
}

export const contentsOf = (phone) => ({
  profiles: phone.query('SELECT id, name, birth_year, created_at, session_count FROM profiles ORDER BY key'),
  thresholds: phone.query('SELECT * FROM thresholds'),
  tags: phone.query('SELECT * FROM tags'),
  sessions: sessionsOn(phone),
});

export const namesOn = (phone) => phone.state('profiles').profiles.map(({ name }) => name);
