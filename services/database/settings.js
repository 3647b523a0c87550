import { refuseIf } from '../../rules/errors';
import { thresholdProblem } from '../../rules/limits/thresholds';
import { PARAMETER } from '../../rules/parameters';

/** The small tables: config, devices and thresholds. */
export function settingTables(connection) {
  const config = {
    async read() {
      const rows = await connection.all('SELECT name, json FROM config');
      return Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)]));
    },

    write: (name, value) => connection.run('REPLACE INTO config VALUES (?, ?)', name, JSON.stringify(value)),
  };

  const devices = {
    async list() {
      const rows = await connection.all(`
        SELECT id, model, name, last_connected_at AS lastConnectedAt, firmware, reports_rrp_or_pvi AS reportsRrpOrPvi
        FROM devices`);
      return rows.map((row) => ({ ...row, reportsRrpOrPvi: row.reportsRrpOrPvi === 1 }));
    },

    save: ({ id, model, name, lastConnectedAt, firmware, reportsRrpOrPvi }) =>
      connection.run(
        'REPLACE INTO devices VALUES (?, ?, ?, ?, ?, ?)',
        id,
        model,
        name,
        lastConnectedAt,
        firmware,
        reportsRrpOrPvi,
      ),
  };

  const thresholds = {
    /** Only those that were changed; the rest stand at their defaults. */
    async list() {
      const rows = await connection.all(
        'SELECT profile_id AS profileId, parameter, low, high, enabled FROM thresholds',
      );
      return rows.map((row) => ({ ...row, enabled: row.enabled === 1 }));
    },

    async save(profileId, key, { low, high, enabled }) {
      refuseIf(thresholdProblem(PARAMETER[key], { low, high })?.message);
      await connection.run('REPLACE INTO thresholds VALUES (?, ?, ?, ?, ?)', profileId, key, low, high, enabled);
    },
  };

  return { config, devices, thresholds };
}
