export function createSessionCommands({ sessions, notes, recorder, healthSync }) {
  const { holdDuring, run } = healthSync.getState();

  /** Live stops showing a session that is no longer the profile's, and the health store follows in its own time. */
  async function takeAway(id, change) {
    await holdDuring(change);
    const { outcome, dismissOutcome } = recorder.getState();
    if (outcome?.sessionId === id) dismissOutcome();
    run();
  }

  return {
    moveSession: (id, profileId) => takeAway(id, () => sessions.move(id, profileId)),

    /** With `fromHealthStore`, its records are taken out of the health store too. */
    async deleteSession(id, options) {
      await takeAway(id, () => sessions.remove(id, options));
      notes.getState().forget(id);
    },
  };
}
