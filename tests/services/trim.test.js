import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import * as fc from 'fast-check';
import { toReading } from '../../rules/samples/readings';
import { trackOf } from '../../rules/samples/track';
import { healthStore } from '../fakes/healthStore';
import { backUpTo, restoreFrom } from '../support/backups';
import { changeFile } from '../support/damage';
import { RESTING, createPhone } from '../support/phone';
import { draftFor, rowsOf, send, subjectFor, wordsOf } from '../support/sharing';
import { databaseFile, storeSession } from '../support/storedSessions';

const HOUR = 3600;
// Clocks go forward in Berlin at 01:00 UTC, four hours later.
const EVENING = Date.UTC(2027, 2, 27, 21);
const MARK = / ?Trimmed by [^.]+\./g;

const forAll = (arbitraries, holds, numRuns) =>
  fc.assert(fc.asyncProperty(...arbitraries, holds), { seed: 2027, numRuns });

let folder;
beforeEach(() => (folder = fs.mkdtempSync(path.join(os.tmpdir(), 'trim-'))));
afterEach(() => fs.rmSync(folder, { recursive: true }));

async function newPhone(start) {
  const phone = createPhone({ start });
  phone.time.zone = 'Europe/Berlin';
  await phone.setUp({ healthSync: true });
  healthStore.grant('spo2', 'pr', 'rrp');
  return phone;
}

async function settled(phone, action) {
  await phone.until(action);
  await phone.advance(10);
}

/** A racing start, dips, seconds with a poor signal, and an RRp that counts only at first. */
const signalOf = (seconds) => (second) => ({
  spo2: second % 37 < 4 ? 80 + (second % 9) : 96,
  pr: second < seconds / 4 ? 150 : 50 + (second % 23),
  pi: 1 + (second % 17) / 10,
  rrpConf: second < seconds / 3 ? 'high' : 'low',
  // Every part has some, so every report has a line of caveats, and as much room for its charts.
  signalOk: second % 7 < 5 || second === seconds - 1,
});

/** The part that a trim keeps, by the signal itself: its ends move inwards to good seconds. */
function keptOf(frameAt, { from, to }) {
  while (!frameAt(from).signalOk) from++;
  while (!frameAt(to - 1).signalOk) to--;
  return { from, to };
}

/** All that the app says of a session, but for its id and whatever tells of a trim. */
async function snapshotOf(phone, id) {
  const { key, id: _, profileId, deviceId, ...session } = await phone.stores.sessions.readSession(id);
  const { recordedAt, recordedOffset, recordedSeconds, isTrimmed, clockChange, ...rest } = session;
  const { syncState, syncCaveat, syncedParameters, triedParameters, ...figures } = rest;
  const subject = await subjectFor(phone, id);
  const samples = await send(phone, draftFor(subject, { format: 'csv' }));
  const range = await subjectFor(phone, { to: '2027-12-31' });
  const [{ session_id, trimmed, ...row }] = rowsOf(await send(phone, draftFor(range, { format: 'csv' })));
  const { html } = draftFor(subject, { format: 'pdf' });
  const unmarked = (text) =>
    text
      .replace(MARK, '')
      .replace(/Sensor:? .*?(?=Limits)/s, '')
      .replace(/\s+/g, ' ');
  return {
    marks: [isTrimmed, trimmed === 'true', /Trimmed/.test(samples.message), /Trimmed/.test(html)],
    figures,
    row,
    csv: samples.file,
    text: unmarked(samples.message),
    report: unmarked(wordsOf(html)),
    charts: html.match(/<svg.*?<\/svg>/gs),
  };
}

const healthRecords = () =>
  healthStore.records.map(({ id, version, ...record }) => record).sort((a, b) => a.key.localeCompare(b.key));

const marked = (snapshot) => ({ ...snapshot, marks: [true, true, true, true] });

/** `make(phone, from, to, kind)` gives the id of a session of those seconds of one signal. The clock begins at `start`. */
async function expectTrimToEqualItsPart({ start, seconds, wanted, make }) {
  const file = path.join(folder, 'backup.db');
  let phone = await newPhone(start);
  const id = await make(phone, 0, seconds);
  await settled(phone, phone.state('healthSync').run());
  const original = [await snapshotOf(phone, id), healthRecords()];
  await settled(phone, phone.commands.trimSession(id, wanted));
  const trimmed = [await snapshotOf(phone, id), healthRecords()];
  await backUpTo(phone, file);
  await settled(phone, phone.commands.trimSession(id, null));
  expect([await snapshotOf(phone, id), healthRecords()]).toEqual(original);

  const { from, to } = keptOf(signalOf(seconds), wanted);
  phone = await newPhone(start + from * 1000);
  const twin = await make(phone, from, to, original[0].figures.kind);
  await settled(phone, phone.state('healthSync').run());
  expect(trimmed).toEqual([marked(await snapshotOf(phone, twin)), healthRecords()]);
  expect(trimmed[1].length).toBeGreaterThan(1);

  phone = await newPhone(start);
  await restoreFrom(phone, file);
  expect(await snapshotOf(phone, id)).toEqual(trimmed[0]);
  await settled(phone, phone.commands.trimSession(id, null));
  expect(await snapshotOf(phone, id)).toEqual(original[0]);
}

/** A length, and a part of it that lacks at least a second. */
const anyTrim = (least, most) =>
  fc
    .tuple(fc.noBias(fc.integer({ min: least, max: most })), fc.noBias(fc.nat(100)), fc.noBias(fc.nat(100)))
    .map(([seconds, a, b]) => {
      const [from, to] = [a, b].sort((x, y) => x - y).map((share) => Math.floor(((seconds - 13) * share) / 100));
      return { seconds, wanted: { from, to: to + 12 } };
    });

test('a trimmed recording equals one made of just that part, through a backup too, and its undo gives the original', () =>
  forAll(
    [anyTrim(20, 90)],
    ({ seconds, wanted }) => {
      const make = (phone, from, to) => phone.record(to - from, (second) => signalOf(seconds)(from + second));
      return expectTrimToEqualItsPart({ start: EVENING, seconds, wanted, make });
    },
    4,
  ));

test('so does one of hours, whose trim keeps its kind, and changes its date and the clock that it began by', async () => {
  async function holds({ seconds, wanted }) {
    async function make(phone, from, to, guessedKind) {
      const startedAt = EVENING + from * 1000;
      const facts = { id: `from-${from}`, profileId: phone.profileId, deviceId: 'sensor', type: 'spot', startedAt };
      const samples = Array.from({ length: to - from }, (_, second) => ({
        ...toReading({ ...RESTING, ...signalOf(seconds)(from + second) }),
        second,
      }));
      await phone.database.recordings.save(
        { ...facts, guessedKind, utcOffset: phone.time.forApp.utcOffset(startedAt) },
        trackOf(samples),
      );
      return facts.id;
    }
    await expectTrimToEqualItsPart({ start: EVENING + seconds * 1000, seconds, wanted, make });
  }
  const seconds = 4.5 * HOUR;
  await holds({ seconds, wanted: { from: 0, to: HOUR } });
  await holds({ seconds, wanted: { from: 4 * HOUR + 9, to: seconds } });
  await forAll([anyTrim(HOUR, 5 * HOUR)], holds, 2);
});

describe('a trim', () => {
  let phone;
  const read = (id) => phone.stores.sessions.readSession(id);
  const trim = (id, part) => phone.until(phone.commands.trimSession(id, part));
  beforeEach(async () => (phone = await newPhone(EVENING)));

  test('is refused for a test, and where it would leave under five valid samples', async () => {
    const id = await storeSession(phone, { seconds: 20, frameAt: (second) => ({ signalOk: second !== 3 }) });
    const before = await read(id);
    await expect(trim(id, { from: 0, to: 5 })).rejects.toThrow('Keep at least 5 seconds');
    await expect(trim(id, { from: 15, to: 5 })).rejects.toThrow('Keep at least 5 seconds');
    expect(await read(id)).toEqual(before);
    await trim(id, { from: 0, to: 6 });
    expect(await read(id)).toMatchObject({ seconds: 6, validCount: 5 });

    const test = await storeSession(phone, { seconds: 63, type: 'recovery' });
    await expect(trim(test, { from: 1, to: 63 })).rejects.toThrow('A recovery test cannot be trimmed.');
  });

  test('is refused while a part is damaged, since the figures still count that part, but can be undone', async () => {
    const frameAt = (second) => ({ spo2: second === 100 ? 78 : 96 });
    const id = await storeSession(phone, { seconds: HOUR, frameAt });
    await trim(id, { from: 0, to: HOUR - 60 });
    changeFile(databaseFile(), 'DELETE FROM pieces WHERE position = 0');
    await expect(trim(id, { from: 0, to: HOUR - 90 })).rejects.toThrow('damaged');
    expect(await read(id)).toMatchObject({ seconds: HOUR - 60, summary: { spo2: { min: 78 } } });
    await trim(id, null);
    expect(await read(id)).toMatchObject({ seconds: HOUR, isTrimmed: false });
  });

  test('keeps a kind that the user chose, can be widened again, and counts as a change only if it is one', async () => {
    const id = await storeSession(phone, { seconds: 600, chosenKind: 'night' });
    const before = await read(id);
    await trim(id, null);
    expect(await read(id)).toEqual(before);
    await trim(id, { from: 100, to: 200 });
    await trim(id, { from: 50, to: 900 });
    const after = await read(id);
    expect(after).toMatchObject({ kind: 'night', startedAt: before.startedAt + 50_000, seconds: 550 });
  });
});
