import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { disk } from '../../../tests/fakes/disk';
import { makersCsv, steadyValues } from '../../../tests/support/csvFiles';
import { importFrom } from '../../../tests/support/imports';

// Enough for several transactions, with two pieces to a session.
const DAYS = Array.from({ length: 28 }, (_, day) => new Date(Date.UTC(2026, 1, 1 + day, 10)).toISOString());
const [ROWS, STEP] = [500, 4];

const fileOf = (_, place) => path.join(disk.folder, `${place}.csv`);
const importAll = (phone) => importFrom(phone, DAYS.map(fileOf));

/** When each stored session began, once it is found to be whole. */
async function wholeSessions(phone) {
  const expected = Array.from({ length: ROWS * STEP }, (_, second) => steadyValues(Math.floor(second / STEP)));
  const sessions = phone.query('SELECT id, started_at AS at FROM sessions ORDER BY started_at');
  for (const { id } of sessions) {
    const samples = await phone.samplesOf(id);
    assert.deepEqual(
      samples.map(({ spo2, pr }) => ({ spo2, pr })),
      expected,
    );
  }
  return sessions.map(({ at }) => new Date(at).toISOString());
}

export const importing = {
  startsFrom: 'nothing',

  async prepare(phone) {
    await phone.launch();
    await phone.until(phone.state('profiles').add({ name: 'Sam' }));
    DAYS.forEach((start, place) =>
      fs.writeFileSync(fileOf(start, place), makersCsv('contec', { start, rows: ROWS, step: STEP })),
    );
  },

  work: importAll,

  async check(phone) {
    const { length } = await wholeSessions(phone);
    if (length > 0 && length < DAYS.length) assert.equal(phone.stores.unfinished.leftOver(), 'import');
    assert.deepEqual(await importAll(phone), { added: DAYS.length - length, problems: [] });
    assert.deepEqual(await wholeSessions(phone), DAYS);
  },
};
