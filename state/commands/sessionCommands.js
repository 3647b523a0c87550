export const createSessionCommands = ({ sessions, recorder, healthSync }) => ({
  async deleteSession(id) {
    await healthSync.getState().holdDuring(() => sessions.getState().remove(id));
    const { outcome, dismissOutcome } = recorder.getState();
    if (outcome?.sessionId === id) dismissOutcome();
  },
});
