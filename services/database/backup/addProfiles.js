import { planProfiles } from '../../../rules/restorePlan';
import { ensureTags } from '../tags';

/** Where the backup's `profiles` would go as the phone now stands. */
export async function planFor(db, profiles) {
  const rows = await db.getAllAsync(`
    SELECT id, name, health_sync, NOT EXISTS (SELECT 1 FROM sessions WHERE profile_id = profiles.id) AS isEmpty
    FROM profiles WHERE NOT is_erased ORDER BY key`);
  const onPhone = rows.map(({ health_sync, ...row }) => ({ ...row, healthSync: health_sync === 1 }));
  return planProfiles(profiles, onPhone);
}

/** Adds those that are new, with their limits and tags, and gives the plan that it followed. */
export async function addProfiles(db, profiles) {
  const plan = await planFor(db, profiles);
  for (const profile of plan.filter(({ isNew }) => isNew)) {
    const { id, name, birthYear, healthSync, createdAt, replaces } = profile;
    const place = replaces && (await db.getFirstAsync('SELECT key FROM profiles WHERE id = ?', [replaces]));
    if (place) await db.runAsync('DELETE FROM profiles WHERE key = ?', [place.key]);
    await db.runAsync(
      'INSERT INTO profiles (key, id, name, birth_year, health_sync, created_at) VALUES (?, ?, ?, ?, ?, ?)',
      [place?.key ?? null, id, name, birthYear, healthSync, createdAt],
    );
    for (const { parameter, low, high, enabled } of profile.thresholds) {
      await db.runAsync('REPLACE INTO thresholds VALUES (?, ?, ?, ?, ?)', [id, parameter, low, high, enabled !== 0]);
    }
    await ensureTags(db, id, profile.tags);
  }
  return plan;
}
