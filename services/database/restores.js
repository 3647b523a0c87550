import { planRestore } from '../../rules/backup/restorePlan';
import { refuseIf, unlessDamaged } from '../../rules/errors';
import { mendTrack } from '../../rules/samples/mending';
import { forEachBatch } from './copying/batches';
import { hasLoss, readContents } from './copying/readContents';
import { withSourceFile } from './copying/sourceFile';
import { copySession, mendSession, writeProfile } from './copying/writes';
import {
  FROM_DEMO,
  HEADER_BYTES,
  TOO_DAMAGED,
  checkPicked,
  formatOfBackup,
  mayBeReadings,
  readHeader,
} from './fileHeader';
import { keptPart, readTrack } from './samples';
import { SELECT_SESSIONS, toSession } from './sessionRows';
import { applyRegionFlag } from './sessionWrites';
import { noteRestored } from './syncChanges';

async function readCopiesHere(db, sessions) {
  const ids = JSON.stringify(sessions.map(({ id }) => id));
  const rows = await db.getAllAsync(`${SELECT_SESSIONS} WHERE id IN (SELECT value FROM json_each(?))`, [ids]);
  return rows.map(toSession).map((session) => ({ ...session, kept: keptPart(session) }));
}

async function readProfilesHere(db) {
  const edge = (order) => `(
    SELECT json_object('startedAt', started_at, 'utcOffset', utc_offset) FROM sessions WHERE profile_id = profiles.id
    ORDER BY started_at ${order} LIMIT 1)`;
  const list = (value, table) => `(SELECT json_group_array(${value}) FROM ${table} WHERE profile_id = profiles.id)`;
  const rows = await db.getAllAsync(`
    SELECT json_object(
      'id', id, 'name', name, 'birthYear', birth_year, 'healthSync', health_sync,
      'count', (SELECT count(*) FROM sessions WHERE profile_id = profiles.id),
      'first', json(${edge('ASC')}), 'last', json(${edge('DESC')}),
      'tags', json(${list('name', 'tags')}), 'joinedIds', json(${list('other_id', 'profile_joins')}),
      'thresholds', json(${list("json_object('parameter', parameter, 'low', low, 'high', high, 'enabled', enabled)", 'thresholds')})
    ) AS json FROM profiles WHERE NOT is_being_deleted ORDER BY key`);
  return rows.map(({ json }) => JSON.parse(json));
}

const planFor = async (db, backup, strangers) =>
  planRestore(
    backup,
    { profiles: await readProfilesHere(db), sessions: await readCopiesHere(db, backup.sessions) },
    strangers,
  );

/**
 * Reads every sample, so that the preview promises only what a restore can deliver. `onTrack(session, track)` may look
 * further.
 */
async function examine(source, contents, { onProgress, onTrack }) {
  const sessions = [];
  const damaged = await forEachBatch(source, contents.sessions, onProgress, async (batch) => {
    for (const [session, track] of batch) {
      sessions.push(session);
      await onTrack?.(session, track);
    }
  });
  const { loss } = contents;
  return { ...contents, sessions, loss: { ...loss, sessions: [...loss.sessions, ...damaged], parts: [...loss.parts] } };
}

/** All that a restore of a backup would lack, or null. Each of its `sessions` has its owner's `name`. */
export const lossesOf = (file, { clock, onProgress }) =>
  withSourceFile(file, formatOfBackup({ isMarked: true }), async (source) => {
    const { profiles, loss } = await examine(source, await readContents(source, { clock }), { onProgress });
    const named = (lost) => ({ ...lost, name: profiles.find(({ id }) => id === lost.profileId)?.name });
    return hasLoss(loss) ? { ...loss, sessions: loss.sessions.map(named) } : null;
  });

/** A restore, in its steps. `file` is the app's own copy of the one that was picked. */
export const restores = (connection) => ({
  headerBytes: HEADER_BYTES,
  checkPicked,
  mayBeReadings,

  /**
   * Gives the backup's contents, with the ids of the sessions here that it `mends`. Nothing changes.
   * `takingIn` gives the `start` and `size` of `file` once it is there.
   */
  async survey(file, takingIn, { demo, onProgress }) {
    const copy = await unlessDamaged(takingIn);
    refuseIf(!copy && TOO_DAMAGED);
    const header = readHeader(copy.start, copy.size);
    return withSourceFile(file, formatOfBackup(header), async (source) => {
      const contents = await readContents(source, { clock: connection.clock });
      const isDemo = header.isDemo || contents.sessions.some(({ deviceId }) => /^demo-/.test(deviceId));
      refuseIf(isDemo && !demo && FROM_DEMO);

      const copies = await connection.enqueue((db) => readCopiesHere(db, contents.sessions));
      const here = new Map(copies.map((ours) => [ours.id, ours]));
      const mends = new Set();
      async function onTrack({ id }, track) {
        const ours = here.has(id) && (await connection.enqueue((db) => readTrack(db, here.get(id), { whole: true })));
        if (ours && mendTrack(ours, track)) mends.add(id);
      }
      return { ...(await examine(source, contents, { onProgress, onTrack })), format: source.format, mends };
    });
  },

  /** What the backup would change as the phone now stands. `strangers` are the namesakes who are other people. */
  plan: (backup, strangers) => connection.enqueue((db) => planFor(db, backup, strangers)),

  /** Writes the profiles, their limits and tags, and gives the plan that it followed. */
  addProfiles: (backup, strangers) =>
    connection.transaction(async (db) => {
      const plan = await planFor(db, backup, strangers);
      for (const profile of plan.profiles) await writeProfile(db, profile);
      return plan;
    }),

  /** `onDone` gets each batch of the plan's sessions once it is stored. Screens are told once, however it ends. */
  addSessions: (file, { format }, plan, { config, onProgress, onDone }) =>
    withSourceFile(
      file,
      () => format,
      (source) =>
        forEachBatch(source, plan.sessions, onProgress, async (batch) => {
          await connection.unannounced.transaction(async (db) => {
            for (const [session, track] of batch) {
              if (session.isNew) await copySession(db, session, track).then(() => noteRestored(db, session.id));
              if (session.isMended) await mendSession(db, session, track);
            }
            await applyRegionFlag(db, config);
          });
          onDone(batch.map(([session]) => session));
        }),
    ).finally(connection.announce),
});
