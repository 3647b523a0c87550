/** Stored with each note, so that deleting wipes it: see format 2. */
export const NOTE_PADDING = 'zeroblob(4096)';

const SET_NOTE = `UPDATE sessions SET note_padding = ${NOTE_PADDING}, note = ? WHERE id = ?`;

export const noteTable = (connection) => ({
  save: (sessionId, note) => connection.run(SET_NOTE, note, sessionId),

  /** Unannounced, so that the screen does not read all that it shows again for each letter. */
  keepWhileTyping: (sessionId, note) => connection.unseen.run(SET_NOTE, note, sessionId),
});
