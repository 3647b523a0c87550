const SET_NOTE = 'UPDATE sessions SET note = ? WHERE id = ?';

export const noteTable = (connection) => ({
  save: (sessionId, note) => connection.run(SET_NOTE, note, sessionId),

  /** Unannounced, so that the screen does not read all that it shows again for each letter. */
  keepWhileTyping: (sessionId, note) => connection.unseen.run(SET_NOTE, note, sessionId),
});
