import { NewerData, unlessDamaged } from '../../rules/errors';
import { createEmitter } from '../emitter';
import { connect, openFile } from './connection';
import { readAnySchema } from './copying/sourceFile';
import { keepOutOfBackup } from './keepOutOfBackup';
import { migrate } from './migrations';
import { hasFileAside, setAside, rebuildFromAside } from './rebuild';
import { withRoom } from './reserve';
import {
  FIRST_PACKED,
  FORMAT,
  configure,
  countDifferences,
  createTables,
  formatOf,
  formatOfTables,
  readSchema,
} from './schema';

// These tables are small enough to check at each launch. Damage in them might raise no error: a profile would just seem
// to have lost its sessions or its limits.
const CHECKED_AT_LAUNCH = ['profiles', 'thresholds', 'config', 'devices', 'trend_choices', 'health_removals'];

/** 'empty', 'ready', or 'unusable' as it is. A newer release's file is refused before any write. */
async function examine(db, format) {
  if (format > FORMAT) {
    const schema = await readAnySchema(db);
    const known = await formatOfTables(schema);
    throw new NewerData({ mayBeDamage: known !== null && (await countDifferences(schema, known)) === 0 });
  }
  const schema = await readSchema(db);
  if (format === 0 && schema.length === 0) return 'empty';
  if (format < FIRST_PACKED || (await countDifferences(schema, format)) > 0) return 'unusable';
  for (const table of CHECKED_AT_LAUNCH) {
    if ((await db.getFirstAsync(`PRAGMA integrity_check(${table})`)).integrity_check !== 'ok') return 'unusable';
  }
  return 'ready';
}

/** Null if the file is of format 1 or 2, or damaged. */
async function openIfUsable(name) {
  const db = await openFile({ name });
  let isUsable = false;
  try {
    const format = await formatOf(db);
    const state = await examine(db, format);
    // The folder keeps this mark, so a failure matters only at the first launch. Later ones must work on a full disk.
    await keepOutOfBackup().catch((error) => state === 'empty' && Promise.reject(error));
    if (state === 'unusable') return null;
    if (state === 'empty') await createTables(db);
    await configure(db);
    if (state === 'ready' && format < FORMAT) await migrate(db, format);
    isUsable = true;
    return db;
  } finally {
    if (!isUsable) await db.closeAsync();
  }
}

/**
 * The connection to the app's own database, in today's format. An older or damaged file is rebuilt first, which
 * calls `onProgress({ isUpgrade, share })`. With `isDamaged`, the user has said that a file which seems to be from a
 * newer release is in fact damaged.
 */
export async function openAppFile(name, { clock, onProgress = () => {}, isDamaged = false }) {
  const repairs = createEmitter();
  let isRepairUntold = false;

  async function open({ isDamaged = false } = {}) {
    const isAside = await hasFileAside(name);
    let db = !isAside && !isDamaged && (await unlessDamaged(withRoom(() => openIfUsable(name))));
    if (!db) {
      if (!isAside) await setAside(name);
      // If only the last step fails, the next try finds a sound file, and must still tell of the repair.
      isRepairUntold = true;
      await rebuildFromAside(name, { clock, onProgress });
      db = await openIfUsable(name);
    }
    if (isRepairUntold) repairs.emit();
    isRepairUntold = false;
    return db;
  }

  const connection = connect(await open({ isDamaged }), { name, clock, open });
  repairs.on(connection.announce);
  return { ...connection, onRepair: repairs.on };
}
