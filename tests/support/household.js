// Stored data for the tests of backups, put in through the app and read back from outside it.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { toReading } from '../../rules/samples/readings';
import { COLUMNS, createTrack, setSample, sliceTrack } from '../../rules/samples/track';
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

export const HOUR = 3600;

const wholeDay = createTrack(24 * HOUR);
let filled = 0;

/** The first `seconds` of a day of the fixtures' readings. */
export function trackFor(seconds) {
  for (; filled < seconds; filled++) setSample(wholeDay, filled, toReading(frameAt(filled)));
  return sliceTrack(wholeDay, 0, seconds);
}

/** How many samples a stored session has. It throws on one that is not that of `trackFor`. */
export async function countRightSamples(phone, id) {
  const track = await phone.database.samples.read(id, { whole: true });
  const expected = trackFor(track.seconds);
  const { flags } = track;
  for (const name of COLUMNS) {
    const [found, right] = [track[name], expected[name]];
    const wrong = found.findIndex((value, second) => flags[second] !== 0 && value !== right[second]);
    if (wrong >= 0) throw new Error(`Session ${id} has a wrong ${name} at second ${wrong}.`);
  }
  return flags.filter(Boolean).length;
}

export async function addSession(phone, profileId, { seconds = 8, daysAgo = 1, ...fields } = {}) {
  const startedAt = START - daysAgo * DAY_MS;
  const facts = { id: randomUUID(), profileId, deviceId: 'AA', type: 'spot', startedAt, utcOffset: 60, ...fields };
  await phone.database.sessions.add([{ facts, track: trackFor(seconds) }]);
  return facts.id;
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

/** All that is stored of each session, by its id. Its samples are there as their checksums. */
export function sessionsOn(phone) {
  const rows = phone.query(`
    SELECT *, (SELECT note FROM notes WHERE session = key) AS note,
      (SELECT json_group_array(tag) FROM session_tags WHERE session = key) AS tags,
      (SELECT group_concat(hex(checksum) ORDER BY position) FROM pieces WHERE session = key) AS pieces
    FROM sessions`);
  // A restore notes that a session which was never sent has nothing in the health store.
  const held = (row) => (row.sync_state === 'synced' ? row.synced_parameters : null);
  return Object.fromEntries(rows.map(({ key, ...row }) => [row.id, { ...row, synced_parameters: held(row) }]));
}

export const contentsOf = (phone) => ({
  profiles: phone.query('SELECT id, name, birth_year, created_at FROM profiles ORDER BY key'),
  thresholds: phone.query('SELECT * FROM thresholds'),
  tags: phone.query('SELECT * FROM tags'),
  sessions: sessionsOn(phone),
});

export const namesOn = (phone) => phone.state('profiles').profiles.map(({ name }) => name);
