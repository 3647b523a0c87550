import { refuseIf } from '../../rules/errors';
import { findProfile } from './profiles';

export function createProfileCommands({ profiles, recorder, healthSync, unfinished, reloadStored }) {
  const { holdDuring } = healthSync.getState();

  /** Makes the owner of a killed recording the active profile, so that Live shows only one person. */
  function followRecording() {
    const state = profiles.getState();
    const id = recorder.getState().session?.profileId;
    if (findProfile(state, id) && (id !== state.activeId || state.undecided)) state.activate(id);
  }
  for (const store of [profiles, recorder]) store.subscribe(followRecording);

  /** Why the active profile must stay as it is for now, or null. */
  function profileSwitchProblem() {
    const { session, isRunning } = recorder.getState();
    if (!session) return null;
    if (session.type === 'recovery') return 'Finish the recovery test before you switch profile.';
    if (isRunning()) return 'Stop the recording before you switch profile.';
    return 'Save or discard the recording on Live before you switch profile.';
  }

  /** Why this profile cannot be deleted now, or null. */
  function profileDeletionProblem(id) {
    if (profiles.getState().profiles.length === 1) return 'The last profile cannot be deleted.';
    if (unfinished.running()) return `Wait for the ${unfinished.running()} to finish first.`;
    return recorder.getState().session?.profileId === id ? 'Save or discard this profile’s recording first.' : null;
  }

  return {
    profileSwitchProblem,
    profileDeletionProblem,

    updateProfile: (id, fields) => holdDuring(() => profiles.getState().update(id, fields)),

    async switchProfile(id) {
      const state = profiles.getState();
      if (!findProfile(state, id) || state.beingDeleted.includes(id)) return;
      if (id !== state.activeId) refuseIf(profileSwitchProblem());
      state.activate(id);
    },

    async deleteProfile(id) {
      const { beingDeleted, remove } = profiles.getState();
      if (beingDeleted.includes(id)) return;
      refuseIf(profileDeletionProblem(id));
      await holdDuring(() => remove(id));
      await reloadStored();
    },
  };
}
