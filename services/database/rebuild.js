// The upgrade and a repair. The app's file is set aside and copied into a new one, and only then let go. As long as
// the set-aside file exists, it holds the real data, so after a kill the work starts again from it.
import { bytesToStore, refuseIfNoRoom } from '../../rules/storage/diskSpace';
import { phoneFiles } from '../files/phoneFiles';
import { inTransaction, withFile } from './connection';
import { forEachBatch } from './copying/batches';
import { copyPhoneTables } from './copying/phoneTables';
import { readContents, withDamaged } from './copying/readContents';
import { ifReadable } from './copying/salvage';
import { readAnySchema, withSourceFile } from './copying/sourceFile';
import { addProfiles, copySessions } from './copying/writes';
import { keepDamagedFile } from './damagedFiles';
import { EMPTY_START, SOUND_HEADER } from './fileHeader';
import { files } from './files';
import { configure, createTables, formatOfTables } from './schema';

const asideOf = (name) => `${name}.aside`;
// Release 2.0 replaced its file with this copy in two steps, and could be killed between them.
const draftFileOf = (name) => `${name}.draft`;

const OLD_TOTALS = 'SELECT count(*) AS count, total(ended_at - started_at) / 1000 AS seconds FROM sessions';

/** A file of format 1 or 2 shrinks to about a third. Any other is taken to need its own size. */
async function checkRoom(name, { isToBeMoved }) {
  const size = await files.sizeOf(name);
  const totals = await withFile({ name }, async (db) => {
    const isOld = [1, 2].includes(await formatOfTables(await readAnySchema(db)));
    return isOld ? ifReadable(db.getFirstAsync(OLD_TOTALS)) : null;
  });
  const forNewFile = totals ? Math.min(bytesToStore(totals), 2 * size) : size;
  const forMoving = isToBeMoved && files.movesByCopying ? size : 0;
  refuseIfNoRoom(forNewFile + forMoving, await phoneFiles.freeBytes());
}

export async function hasFileAside(name) {
  const exists = async (file) => (await files.sizeOf(file)) > 0;
  if (!(await exists(name)) && (await exists(draftFileOf(name)))) await files.move(draftFileOf(name), asideOf(name));
  if (await exists(asideOf(name))) return true;
  // Its journal stays behind if letting it go is cut short.
  await files.remove(asideOf(name));
  return false;
}

export async function setAside(name) {
  await files.remove(draftFileOf(name));
  await checkRoom(name, { isToBeMoved: true });
  await files.move(name, asideOf(name));
}

/**
 * If SQLite cannot read the file's list of tables, this writes a good header. If that does not help, it writes an empty
 * list too.
 */
async function mendHeader(name) {
  for (const start of [SOUND_HEADER, EMPTY_START]) {
    if (await formatOfTables(await withFile({ name }, readAnySchema))) return;
    await files.overwriteStart(name, start);
  }
}

/** Gives what was lost. */
async function copyAll(source, db, { clock, onProgress }) {
  const contents = await readContents(source, clock);
  const { profiles, sessions, loss } = contents;
  const ownTags = profiles.map(({ id, tags }) => [id, tags]);
  await inTransaction(db, () => addProfiles(db, profiles, ownTags));
  const damaged = await forEachBatch(source, sessions, onProgress, (batch) =>
    inTransaction(db, () => copySessions(db, source, batch)),
  );
  await inTransaction(db, () => copyPhoneTables(source, db, contents));
  return withDamaged(loss, damaged);
}

/** Gives whether anything was lost. What the user is to be told is left in the new file, as the setting `lastRepair`. */
async function fill(db, source, { clock, onProgress }) {
  const isUpgrade = !source.isPacked;
  const tell = (share) => onProgress({ isUpgrade, share });
  tell(0);
  await createTables(db);
  await configure(db);
  const loss = await copyAll(source, db, { clock, onProgress: tell });
  const isToBeTold = loss.hasLoss || !isUpgrade;
  if (isToBeTold) await db.runAsync("REPLACE INTO config VALUES ('lastRepair', ?)", [JSON.stringify(loss)]);
  // All of it is on the drive before the old file goes.
  await db.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
  return loss.hasLoss;
}

export async function rebuildFromAside(name, options) {
  const aside = asideOf(name);
  await files.remove(name);
  await checkRoom(aside, { isToBeMoved: false });
  await mendHeader(aside);
  const isToBeKept = await withSourceFile({ name: aside }, (source) =>
    withFile({ name }, (db) => fill(db, source, options)),
  );
  await (isToBeKept ? keepDamagedFile(name, aside) : files.remove(aside));
}
