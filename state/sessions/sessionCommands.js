export function createSessionCommands({ sessions, notes, recorder, healthSync }) {
  const { holdDuring, run } = healthSync.getState();

  /** The health store follows in its own time. */
  async function withHealthStore(change) {
    await holdDuring(change);
    run();
  }

  return {
    moveSession: (id, profileId) => withHealthStore(() => sessions.move(id, profileId)),

    /** Keeps a part of the recording, or with null all of it. */
    trimSession: (id, part) => withHealthStore(() => sessions.trim(id, part)),

    /** With `fromHealthStore`, its records are taken out of the health store too. */
    async deleteSession(id, options) {
      await withHealthStore(() => sessions.remove(id, options));
      const { outcome, dismissOutcome } = recorder.getState();
      if (outcome?.sessionId === id) dismissOutcome();
      notes.getState().forget(id);
    },
  };
}
