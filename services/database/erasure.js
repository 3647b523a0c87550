/** Deleting sessions. */
export const erasure = (connection) => ({
  /** Also discards a recording. */
  removeSession: (id) => connection.run('DELETE FROM sessions WHERE id = ?', id),
});
