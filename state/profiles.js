import { createStore } from 'zustand/vanilla';
import { refuseIf } from '../rules/errors';
import { localDate } from '../rules/time';
import { birthYearProblem, cleanName, nameProblem } from '../rules/typedInput';

export const findProfile = ({ profiles }, id) => profiles.find((profile) => profile.id === id);
export const activeProfile = (state) => findProfile(state, state.activeId);

export const createProfileStore = ({ database, clock, newId, system }, stores) =>
  createStore((set, get) => {
    const thisYear = () => Number(localDate(clock.now(), clock.utcOffset()).slice(0, 4));

    /** The database wins over the stored flags: an id that it does not know becomes the oldest profile. */
    function adopt(profiles, wantedId) {
      const activeId = (findProfile({ profiles }, wantedId) ?? profiles[0])?.id ?? null;
      const changed = activeId !== get().activeId;
      set({ profiles, activeId });
      if (!changed) return;
      system.writeProfileFlags(activeId).catch((error) => {
        stores.notices.getState().report('The active profile may be another at the next launch', error);
      });
    }

    function checked({ name, birthYear = null, healthSync = false }) {
      refuseIf(nameProblem(name) ?? birthYearProblem(birthYear, thisYear()));
      return { name: cleanName(name), birthYear, healthSync };
    }

    return {
      profiles: [],
      activeId: null,
      beingDeleted: [],
      thisYear,
      readActivity: database.profiles.activity,

      async load() {
        adopt(...(await Promise.all([database.profiles.list(), system.readActiveProfileId().catch(() => null)])));
      },

      async add(fields) {
        const id = newId();
        const profiles = await database.profiles.add({ ...checked(fields), id, createdAt: clock.now() });
        adopt(profiles, get().activeId);
        return id;
      },

      async update(id, fields) {
        const profile = { ...checked(fields), id };
        const profiles = await stores.healthSync.getState().holdDuring(() => database.profiles.update(profile));
        adopt(profiles, get().activeId);
      },

      async switchTo(id) {
        if (id === get().activeId || get().beingDeleted.includes(id)) return;
        refuseIf(stores.recorder.getState().isRunning() && 'Stop the recording before you switch profile.');
        adopt(get().profiles, id);
      },

      /** Why this profile cannot be deleted now, or null. */
      deletionProblem(id) {
        if (get().profiles.length === 1) return 'The last profile cannot be deleted.';
        const { session } = stores.recorder.getState();
        return session?.profileId === id ? 'Save or discard this profile’s recording first.' : null;
      },

      async remove(id) {
        if (get().beingDeleted.includes(id)) return;
        refuseIf(get().deletionProblem(id));
        set({ beingDeleted: [...get().beingDeleted, id] });
        try {
          const profiles = await stores.healthSync.getState().holdDuring(() => database.profiles.remove(id));
          adopt(profiles, get().activeId);
        } finally {
          set({ beingDeleted: get().beingDeleted.filter((other) => other !== id) });
        }
      },
    };
  });
