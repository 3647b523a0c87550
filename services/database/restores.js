import { planRestore } from '../../rules/backup/restorePlan';
import { refuseIf, unlessDamaged } from '../../rules/errors';
import { mendTrack } from '../../rules/samples/mending';
import { forEachBatch } from './copying/batches';
import { readContents, withDamaged } from './copying/readContents';
import { withSourceFile } from './copying/sourceFile';
import { addNotesAndTags, addProfiles, copySessions, mendSession } from './copying/writes';
import { FROM_DEMO, HEADER_BYTES, TOO_DAMAGED, checkPicked, mayBeReadings, readHeader } from './fileHeader';
import { readPieces, toTrack } from './pieces';
import { SELECT_SESSIONS, toSession } from './sessionRows';
import { applyRegionFlag } from './sessionWrites';
import { noteRestored } from './syncChanges';

const listOf = (value, table) => `json((SELECT json_group_array(${value}) FROM ${table} WHERE profile_id = id))`;
const PROFILES_HERE = `
  SELECT json_object(
    'id', id, 'name', name, 'birthYear', birth_year, 'tags', ${listOf('name', 'tags')},
    'joinedIds', ${listOf('other_id', 'profile_joins')},
    'thresholds', ${listOf("json_object('parameter', parameter, 'low', low, 'high', high, 'enabled', enabled)", 'thresholds')}
  ) AS json FROM profiles WHERE NOT is_being_deleted ORDER BY key`;
const SESSIONS_HERE = `
  SELECT json_object(
    'key', key, 'id', id, 'profileId', profile_id, 'kind', kind, 'isKindChosen', is_kind_chosen, 'note', note,
    'tags', json(tags), 'recordedAt', recorded_at, 'recordedSeconds', recorded_seconds, 'startedAt', started_at,
    'utcOffset', utc_offset, 'seconds', seconds
  ) AS json FROM (${SELECT_SESSIONS}) WHERE checked`;

async function planFor(db, backup, answers) {
  const read = async (sql) => (await db.getAllAsync(sql)).map(({ json }) => JSON.parse(json));
  return planRestore(backup, { profiles: await read(PROFILES_HERE), sessions: await read(SESSIONS_HERE) }, answers);
}

/** The ids of the sessions here that lack samples which their copies in a backup's batch have. */
async function findMendable(db, batch) {
  const copies = new Map(batch.map((copy) => [copy.session.id, copy]));
  const ids = JSON.stringify([...copies.keys()]);
  const rows = await db.getAllAsync(`${SELECT_SESSIONS} WHERE id IN (SELECT value FROM json_each(?))`, [ids]);
  const here = rows.map(toSession);
  const pieces = await readPieces(db, here);
  return here.flatMap((ours, place) => {
    const { session, track } = copies.get(ours.id);
    const mayLack = pieces[place].includes(null) || ours.isTrimmed || ours.sampleCount !== session.sampleCount;
    return mayLack && mendTrack(toTrack(ours, pieces[place]), track()) ? ours.id : [];
  });
}

/** A restore, in its steps. `file` is the app's own copy of the one that was picked. */
export const restores = (connection) => ({
  headerBytes: HEADER_BYTES,
  checkPicked,
  mayBeReadings,

  /**
   * Gives the backup's contents, with the ids of the sessions here that it `mends`. It reads every sample, so that the
   * preview promises only what a restore can deliver. `takingIn` gives the `start` and `size` of `file` once it is there.
   */
  async survey(file, takingIn, { demo, onProgress }) {
    const copy = await unlessDamaged(takingIn);
    refuseIf(!copy && TOO_DAMAGED);
    const header = readHeader(copy.start, copy.size);
    return withSourceFile({ ...file, checkTables: header.checkTables }, async (source) => {
      const { profiles, sessions: all, loss } = await readContents(source, connection.clock);
      const isDemo = header.isDemo || all.some(({ deviceId }) => deviceId.startsWith('demo-'));
      refuseIf(isDemo && !demo && FROM_DEMO);

      const [sessions, mends] = [[], new Set()];
      const damaged = await forEachBatch(source, all, onProgress, async (batch) => {
        for (const id of await connection.enqueue((db) => findMendable(db, batch))) mends.add(id);
        for (const { session, isWhole } of batch) {
          // Pieces that will be copied along with their checksums need no second check.
          session.isChecked = isWhole && session.cells !== null && !mends.has(session.id);
          sessions.push(session);
        }
      });
      return { profiles, sessions, mends, loss: withDamaged(loss, damaged) };
    });
  },

  /** What the backup would add as the phone now stands, with the user's `answers` as `planRestore` takes them. */
  plan: (backup, answers) => connection.enqueue((db) => planFor(db, backup, answers)),

  /** Writes all but the samples and the new sessions, unless `check(plan)` throws. Gives that plan. */
  begin: (backup, answers, check) =>
    connection.transaction(async (db) => {
      const plan = await planFor(db, backup, answers);
      await check(plan);
      await addProfiles(db, plan.profiles, [...plan.ownTags]);
      await addNotesAndTags(db, plan.gains);
      return plan;
    }),

  /** `onDone` gets each batch of the plan's sessions once it is stored. Screens are told once, however it ends. */
  addSessions: (file, plan, { config, onProgress, onDone }) =>
    withSourceFile(file, (source) =>
      forEachBatch(source, plan.sessions, onProgress, async (batch) => {
        await connection.unannounced.transaction(async (db) => {
          const arriving = batch.filter(({ session }) => !session.isMended);
          await noteRestored(db, await copySessions(db, source, arriving), connection.clock.now());
          for (const { session, track } of batch) if (session.isMended) await mendSession(db, session.id, track());
          await applyRegionFlag(db, config);
        });
        onDone(batch.map(({ session }) => session));
      }),
    ).finally(connection.announce),
});
