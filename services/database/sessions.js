import { SELECT_SAVED, toSession } from './sessionRows';

/** Saved sessions. */
export const sessionTable = (connection) => ({
  async get(id) {
    const row = await connection.first(`${SELECT_SAVED} AND id = ?`, id);
    return row && toSession(row);
  },

  setNote: (id, note) => connection.run('UPDATE sessions SET note = ? WHERE id = ?', note, id),
});
