// Every job that writes, for `failOnce`. A job's `run(phone, files)` is what the user does, and throws if they are told
// that it failed. `deletes` are texts that no file may hold after it. With `before(files)` the job is the launch itself.
import fs from 'node:fs';
import { refuseIf } from '../../rules/errors';
import { disk } from '../fakes/disk';
import { backUpTo, restoreFrom } from './backups';
import { changeFile } from './damage';
import { importFrom } from './imports';
import { DATABASE } from './phone';
import { databaseFile } from './storedSessions';

const LIMITS = { pr: { low: 55, high: 99, enabled: true } };

export const HOUSEHOLD = [
  { name: 'Josephine', sessions: [{ id: 'hers', note: 'Her own words', tags: ['Her own tag'], daysAgo: 2 }] },
  { name: 'Sam', healthSync: true, sessions: [{ id: 'his', seconds: 60, note: 'His words', tags: ['Sauna'] }] },
];

export const IN_BACKUP = [
  { name: 'Sam', thresholds: LIMITS, sessions: [{ id: 'his', seconds: 60, tags: ['Steam'] }, { daysAgo: 8 }] },
  { name: 'Alex', thresholds: LIMITS, sessions: [{ note: 'From the backup', daysAgo: 9 }] },
];

const idOf = (phone, name) => phone.state('profiles').profiles.find((profile) => profile.name === name)?.id;
const SPOIL_FIGURES = "UPDATE sessions SET spo2_avg = 386 WHERE id = 'his'";

/** Another try goes on with a recording that is still open. */
async function record(phone, ending) {
  if (phone.state('recorder').phase === 'idle') {
    await phone.advance(600);
    await phone.state('recorder').start();
    await phone.stream(7);
  }
  await phone.until(phone.state('recorder')[ending]());
  refuseIf(phone.state('recorder').phase !== 'idle' && 'The recording is still open.');
}

async function writeNote(phone, text) {
  await phone.state('notes').type('his', text);
  refuseIf(await phone.state('notes').finish('his'));
}

async function importCsv(phone, { csv }) {
  refuseIf((await importFrom(phone, [csv])).problems[0]);
}

const upgradeFrom = (format) => ({ before: ({ formats }) => fs.writeFileSync(databaseFile(), formats[format]) });

export const JOBS = {
  'a first launch': { before: () => fs.rmSync(databaseFile()) },
  'a launch': { before() {} },
  'the upgrade of format 2': upgradeFrom(2),
  'the upgrade of format 3': upgradeFrom(3),
  'a repair at launch, with the newest rows in the WAL': {
    // While this connection is open, closing the app's own does not empty the WAL.
    before: () =>
      disk.open(DATABASE).unsafeMode().exec(`PRAGMA ignore_check_constraints = ON;
        UPDATE notes SET note = note || ', and more'; INSERT INTO config VALUES ('spoilt', '{')`),
  },
  'a repair in mid-use': {
    prepare: () => changeFile(databaseFile(), `${SPOIL_FIGURES}; UPDATE profiles SET name = x'00' WHERE key = 1`),
    run: (phone) => phone.database.sessions.get('his'),
    isTriedAgainFirst: true,
  },
  'deleting a damaged file': {
    async prepare(phone) {
      changeFile(databaseFile(), `${SPOIL_FIGURES}; UPDATE notes SET note = CAST('Unreadable words' AS BLOB)`);
      await phone.database.sessions.get('his');
    },
    run: (phone) => phone.state('damage').removeKept(),
    deletes: ['Unreadable words'],
  },
  'saving a recording': { run: (phone) => record(phone, 'stop'), isTriedAgainFirst: true },
  'discarding a recording': { run: (phone) => record(phone, 'discard'), isTriedAgainFirst: true },
  'writing a note': { run: (phone) => writeNote(phone, 'Other words') },
  'clearing a note': { run: (phone) => writeNote(phone, ''), deletes: ['His words'] },
  'adding a tag': { run: (phone) => phone.stores.tags.attach('his', 'Steam') },
  'taking a tag off': { run: (phone) => phone.stores.tags.detach('his', 'Sauna') },
  'renaming a tag': {
    run: (phone) => phone.stores.tags.rename(idOf(phone, 'Sam'), 'Sauna', 'Steam'),
    deletes: ['Sauna'],
  },
  'deleting a tag': { run: (phone) => phone.stores.tags.remove(idOf(phone, 'Sam'), 'Sauna'), deletes: ['Sauna'] },
  'changing a kind': { run: (phone) => phone.stores.sessions.setKind('his', 'night') },
  'a trim': { run: (phone) => phone.commands.trimSession('his', { from: 10, to: 40 }) },
  'a move, and its sync': { run: (phone) => phone.commands.moveSession('hers', idOf(phone, 'Sam')) },
  'deleting a session': {
    run: (phone) => phone.commands.deleteSession('his', { fromHealthStore: true }),
    deletes: ['His words'],
  },
  'adding a profile': { run: (phone) => phone.state('profiles').add({ name: 'Kim' }) },
  'changing a profile': { run: (phone) => phone.commands.updateProfile(idOf(phone, 'Sam'), { name: 'Samuel' }) },
  'deleting the active profile': {
    run: (phone) => phone.commands.deleteProfile(idOf(phone, 'Josephine')),
    deletes: ['Josephine', 'Her own words', 'Her own tag'],
  },
  'changing a limit': { run: (phone) => phone.state('thresholds').save(idOf(phone, 'Sam'), 'pr', LIMITS.pr) },
  'changing a setting': { run: (phone) => phone.state('preferences').save('units', 'perMinute') },
  'forgetting the sensor': { run: (phone) => phone.commands.forgetSensor() },
  'a backup': { run: async (phone, { backup }) => refuseIf((await backUpTo(phone, `${backup}.new`)).problem) },
  'a restore': {
    run: async (phone, { backup }) => refuseIf((await restoreFrom(phone, backup, { join: true })).problem),
  },
  'an import': { run: importCsv },
  'undoing an import': {
    prepare: importCsv,
    async run(phone) {
      const sessions = await phone.database.imports.last(phone.state('profiles').activeId);
      refuseIf(!(await phone.until(phone.state('importing').undo(sessions))) && 'It was not undone.');
    },
  },
};
