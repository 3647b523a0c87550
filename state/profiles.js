import { createStore } from 'zustand/vanilla';
import { refuseIf } from '../rules/errors';
import { localDate } from '../rules/time';
import { birthYearProblem, cleanName, nameProblem } from '../rules/typedInput';

export const findProfile = ({ profiles }, id) => profiles.find((profile) => profile.id === id);
export const activeProfile = (state) => findProfile(state, state.activeId);

export const createProfileStore = ({ database, clock, newId, system, notices }) =>
  createStore((set, get) => {
    const thisYear = () => Number(localDate(clock.now(), clock.utcOffset()).slice(0, 4));

    /** The database wins over the stored flags: an id that it does not know becomes the oldest profile. */
    function adopt(profiles, wantedId) {
      const activeId = (findProfile({ profiles }, wantedId) ?? profiles[0])?.id ?? null;
      const changed = activeId !== get().activeId;
      set({ profiles, activeId });
      if (!changed) return;
      system.writeProfileFlags(activeId).catch((error) => {
        notices.getState().report('The active profile may be another at the next launch', error);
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
        adopt(await database.profiles.update({ ...checked(fields), id }), get().activeId);
      },

      activate: (id) => adopt(get().profiles, id),

      async remove(id) {
        set({ beingDeleted: [...get().beingDeleted, id] });
        try {
          const profiles = await database.profiles.remove(id);
          adopt(profiles, get().activeId);
        } finally {
          set({ beingDeleted: get().beingDeleted.filter((other) => other !== id) });
        }
      },
    };
  });
