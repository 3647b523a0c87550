/** Stores hold some of what is stored. A restore, a repair and a profile's deletion change that behind their backs. */
export const createReloadCommands = ({ database, config, profiles, thresholds, notes }) => ({
  async reloadStored() {
    notes.getState().forget(notes.getState().sessionId);
    await Promise.all([thresholds.getState().load(), profiles.getState().reload()]);
    await database.sessions.showTestsFor(config);
  },
});
