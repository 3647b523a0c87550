import { isDamage } from '../../../rules/errors';
import { draftBytes } from '../upkeep/rewrite';
import { addProfiles, planFor } from './addProfiles';
import { addSessions } from './addSessions';
import { inBatches } from './batches';
import { HEADER_BYTES, readHeader, tooDamaged } from './fileFormat';
import { preloadSamples } from './preloadSamples';
import { survey } from './survey';

// What else ATTACH says of a file whose first page is damaged.
const UNREADABLE = /not a database|unsupported file format|unable to open database/;

/** Nothing is ever written to the attached file, so none of its triggers runs. */
async function withAttached(connection, { path }, task) {
  await connection.unseen.run('ATTACH ? AS backup', path).catch((error) => {
    throw isDamage(error) || UNREADABLE.test(error.message) ? tooDamaged() : error;
  });
  try {
    return await task();
  } finally {
    await connection.unseen.run('DETACH backup');
  }
}

/** A restore, in its steps. `file` is the app's own copy of the one that was picked. */
export const restores = (connection) => ({
  headerBytes: HEADER_BYTES,
  readHeader,

  survey: (file, header, options) => withAttached(connection, file, () => survey(connection, header, options)),

  plan: ({ profiles }) => connection.enqueue((db) => planFor(db, profiles)),

  addProfiles: ({ profiles }) => connection.transaction((db) => addProfiles(db, profiles)),

  preloadSamples: (file, { sessions }, beforeStep) => preloadSamples(connection, file, sessions, beforeStep),
  preloadedBytes: () => draftBytes(connection),

  /** `onAdded` gets each batch once it is stored. Screens are told once, at the end, however it ends. */
  addSessions: (file, { format, sessions, preloaded }, { onProgress, onAdded }) =>
    withAttached(connection, file, () =>
      inBatches(sessions, { onProgress, ...(preloaded && { samplesPerBatch: Infinity }) }, async (batch) => {
        await connection.unseen.transaction((db) => addSessions(db, { format, preloaded }, batch));
        onAdded(batch);
      }),
    ).finally(connection.announce),
});
