// The upgrade and a repair. The app's file is set aside and taken over into a new one, and only then let go. While a
// file lies aside it is the one that counts, so after a kill the work starts again.
import { refuseIfNoRoom } from '../../../rules/space';
import { phoneFiles } from '../../files/phoneFiles';
import { inTransaction, withFile } from '../connection';
import { keepDamagedFile } from '../damagedFiles';
import { files } from '../files';
import { configure, createFormat3 } from '../schema';
import { forEachBatch } from './batches';
import { readContents } from './contents';
import { formatOfTables, readAnySchema, withOtherFile } from './otherFile';
import { takeOwnTables } from './ownTables';
import { ifReadable } from './roundDamage';
import { addOtherSession, writeProfile } from './writes';

const asideOf = (name) => `${name}.aside`;
// Release 2.0 replaced its file with this copy in two steps, and could be killed between them.
const draftOf = (name) => `${name}.draft`;

// The first bytes of any of the app's files, up to its format's number. The file's length stands in for its count of pages.
const HEADER = new Uint8Array(60);
HEADER.set(new TextEncoder().encode('SQLite format 3\0'));
HEADER.set([16, 0, 2, 2, 0, 64, 32, 32], 16);
HEADER.set([4], 47);
HEADER.set([1], 59);
const HEADER_AND_NO_TABLES = Uint8Array.of(...HEADER, ...new Uint8Array(40), 13, 0, 0, 0, 0, 16, 0, 0);

const NEW_BYTES = 'SELECT total(ended_at - started_at) / 1000 * 8 + count(*) * 1500 AS bytes FROM sessions';

/** A file of format 1 or 2 shrinks to about a third. Any other is taken to need its own size. */
async function checkRoom(name, { isToBeMoved }) {
  const size = await files.sizeOf(name);
  const bytes = await withFile({ name }, async (db) => {
    const isOld = [1, 2].includes(formatOfTables(await readAnySchema(db)));
    return isOld ? (await ifReadable(db.getFirstAsync(NEW_BYTES)))?.bytes : size;
  });
  const forMoving = isToBeMoved && files.movesByCopying ? size : 0;
  refuseIfNoRoom(Math.min(bytes ?? size, 2 * size) + forMoving, await phoneFiles.freeBytes());
}

export async function hasFileAside(name) {
  const exists = async (file) => (await files.sizeOf(file)) > 0;
  if (!(await exists(name)) && (await exists(draftOf(name)))) await files.move(draftOf(name), asideOf(name));
  return exists(asideOf(name));
}

export async function setAside(name) {
  await files.remove(draftOf(name));
  await checkRoom(name, { isToBeMoved: true });
  await files.move(name, asideOf(name));
}

/** Where SQLite cannot make out the file's tables, it gets a sound header, and failing that an empty list of them. */
async function mendStart(name) {
  for (const start of [HEADER, HEADER_AND_NO_TABLES]) {
    if (formatOfTables(await withFile({ name }, readAnySchema))) return;
    files.overwriteStart(name, start);
  }
}

/** Gives what was lost. */
async function copyAll(source, db, { clock, onProgress }) {
  const contents = await readContents(source, { clock, upgradedAt: clock.now() });
  const { profiles, sessions, loss } = contents;
  await inTransaction(db, async () => {
    for (const profile of profiles) await writeProfile(db, profile);
  });
  await forEachBatch(source, sessions, onProgress, (batch) =>
    inTransaction(db, async () => {
      for (const [session, track] of batch) {
        const isPartial = await addOtherSession(db, session, track);
        const { profileId, startedAt, utcOffset } = session;
        if (!track.isWhole) loss.sessions.push({ profileId, startedAt, utcOffset, isPartial });
      }
    }),
  );
  await inTransaction(db, () => takeOwnTables(source, db, contents));
  return { sessions: loss.sessions, parts: [...loss.parts], beyondLimits: loss.beyondLimits };
}

/** What a repair has to tell the user is left in the new file, as the setting `lastRepair`. */
export async function takeOverFileAside(name, { clock, onProgress }) {
  const aside = asideOf(name);
  await files.remove(name);
  await checkRoom(aside, { isToBeMoved: false });
  await mendStart(aside);
  const hasLoss = await withFile({ name }, async (db) => {
    await createFormat3(db);
    await configure(db);
    return withOtherFile(
      { name: aside },
      (format) => format ?? 3,
      async (source) => {
        const isUpgrade = source.format < 3;
        onProgress({ isUpgrade, share: 0 });
        const loss = await copyAll(source, db, { clock, onProgress: (share) => onProgress({ isUpgrade, share }) });
        const hasLoss = loss.sessions.length + loss.parts.length + loss.beyondLimits > 0;
        const report = JSON.stringify({ ...loss, hasLoss });
        if (hasLoss || !isUpgrade) await db.runAsync("REPLACE INTO config VALUES ('lastRepair', ?)", [report]);
        // All of it is on the drive before the old file goes.
        await db.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
        return hasLoss;
      },
    );
  });
  await (hasLoss ? keepDamagedFile(name, aside) : files.remove(aside));
}
