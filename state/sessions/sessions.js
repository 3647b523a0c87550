import { Refusal } from '../../rules/errors';

/** Reads and changes one saved session. */
export const createSessions = ({ database }) => ({
  async readSession(id) {
    const session = await database.sessions.get(id);
    if (!session) throw new Refusal('This session has been deleted.');
    return session;
  },

  readTrack: database.samples.read,
  readWithTrack: database.samples.readWithSession,
  readNeighbours: database.sessions.neighboursOf,
  setKind: database.sessions.setKind,
  trim: database.sessions.trim,
  move: database.sessions.move,

  remove: database.erasing.removeSession,
});
