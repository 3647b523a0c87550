import { refuseIf } from '../../rules/errors';
import { takenNameProblem } from '../../rules/profiles/profileNames';
import { WAITING } from './healthRemovals';

/** Oldest first. */
async function listProfiles(db) {
  const rows = await db.getAllAsync(`
    SELECT id, name, birth_year AS birthYear, health_sync AS healthSync, created_at AS createdAt FROM profiles
    WHERE NOT is_being_deleted ORDER BY key`);
  return rows.map((row) => ({ ...row, healthSync: row.healthSync === 1 }));
}

const refuseTakenName = async (db, name, id) => refuseIf(takenNameProblem(name, await listProfiles(db), id));

/** Each change gives the list as it then stands. */
export function profileTable(connection) {
  const change = (task) =>
    connection.transaction(async (db) => {
      await task(db);
      return listProfiles(db);
    });

  return {
    list: () => connection.enqueue(listProfiles),

    add: ({ id, name, birthYear, healthSync, createdAt }) =>
      change(async (db) => {
        await refuseTakenName(db, name, id);
        await db.runAsync(
          'INSERT INTO profiles (id, name, birth_year, health_sync, created_at) VALUES (?, ?, ?, ?, ?)',
          [id, name, birthYear, healthSync, createdAt],
        );
      }),

    update: ({ id, name, birthYear, healthSync }) =>
      change(async (db) => {
        await refuseTakenName(db, name, id);
        await db.runAsync(
          'UPDATE profiles SET name = ?, birth_year = ?, health_sync = ? WHERE id = ? AND NOT is_being_deleted',
          [name, birthYear, healthSync, id],
        );
        if (healthSync) return;
        await db.runAsync(`UPDATE sessions SET sync_state = 'off' WHERE profile_id = ? AND ${WAITING}`, [id]);
      }),

    /** For each profile's id, its `sessionCount` and the `lastDate` on which it took a reading. */
    async activity() {
      const rows = await connection.all(`
        SELECT id, (SELECT count(*) FROM sessions WHERE profile_id = profiles.id) AS sessionCount,
          (SELECT max(local_date) FROM sessions WHERE profile_id = profiles.id) AS lastDate
        FROM profiles WHERE NOT is_being_deleted`);
      return Object.fromEntries(rows.map((row) => [row.id, row]));
    },
  };
}
