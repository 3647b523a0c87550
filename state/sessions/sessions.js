/** Reads and changes one saved session. */
export const createSessions = ({ database }) => ({
  readSession: database.sessions.find,
  readTrack: database.samples.read,
  readWithTrack: database.samples.readWithSession,
  readNeighbours: database.sessions.neighboursOf,
  setKind: database.sessions.setKind,
  trim: database.sessions.trim,
  move: database.sessions.move,

  remove: database.erasing.removeSession,
});
