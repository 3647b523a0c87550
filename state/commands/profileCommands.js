import { refuseIf } from '../../rules/errors';

export function createProfileCommands({ profiles, recorder, healthSync }) {
  const { holdDuring } = healthSync.getState();

  /** Why this profile cannot be deleted now, or null. */
  function profileDeletionProblem(id) {
    if (profiles.getState().profiles.length === 1) return 'The last profile cannot be deleted.';
    return recorder.getState().session?.profileId === id ? 'Save or discard this profile’s recording first.' : null;
  }

  return {
    profileDeletionProblem,

    updateProfile: (id, fields) => holdDuring(() => profiles.getState().update(id, fields)),

    async switchProfile(id) {
      const { activeId, beingDeleted, activate } = profiles.getState();
      if (id === activeId || beingDeleted.includes(id)) return;
      refuseIf(recorder.getState().isRunning() && 'Stop the recording before you switch profile.');
      activate(id);
    },

    async deleteProfile(id) {
      const { beingDeleted, remove } = profiles.getState();
      if (beingDeleted.includes(id)) return;
      refuseIf(profileDeletionProblem(id));
      await holdDuring(() => remove(id));
    },
  };
}
