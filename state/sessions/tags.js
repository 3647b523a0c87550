import { refuseIf } from '../../rules/errors';
import { cleanTag, tagProblem } from '../../rules/sessions/tags';

/** A profile's tags: the standard ones, and its own. */
export const createTags = ({ database }) => ({
  readTags: database.tags.list,
  readByUse: database.tags.listByUse,

  /** A name that the session's profile does not have yet becomes one of its own tags. */
  async attach(sessionId, text) {
    refuseIf(tagProblem(text));
    await database.tags.attach(sessionId, [cleanTag(text)]);
  },

  detach: database.tags.detach,

  rename: (profileId, oldName, text) => database.tags.rename(profileId, oldName, cleanTag(text)),

  remove: database.tags.remove,
});
