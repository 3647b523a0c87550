import { createStore } from 'zustand/vanilla';
import { refuseIf } from '../../rules/errors';
import { localDate } from '../../rules/text/time';
import { birthYearProblem, cleanName, nameProblem } from '../../rules/text/typedInput';
import { keepTrying } from '../storage/keepTrying';

const FLAG_ANSWER_MS = 3000;

export const findProfile = ({ profiles }, id) => profiles.find((profile) => profile.id === id);
export const activeProfile = (state) => findProfile(state, state.activeId);

/** Whether it is known whose readings these are. */
export const isProfileChosen = ({ activeId, undecided, beingDeleted }) =>
  activeId !== null && !undecided && !beingDeleted.includes(activeId);

/**
 * While `undecided`, the app does not know which of several profiles is the active one. `activeId` is then only a
 * placeholder: it is not stored, and the app asks before it shows or records anything.
 */
export const createProfileStore = ({ database, clock, newId, system, notices }) =>
  createStore((set, get) => {
    const thisYear = () => Number(localDate(clock.now(), clock.utcOffset()).slice(0, 4));
    const chosenId = () => (get().undecided ? null : get().activeId);

    /** The database wins over the stored flags: an id that it does not know becomes the oldest profile. */
    function adopt(profiles, wantedId = chosenId()) {
      const before = chosenId();
      set({
        profiles,
        activeId: (findProfile({ profiles }, wantedId) ?? profiles[0])?.id ?? null,
        undecided: !wantedId && profiles.length > 1,
      });
      if (chosenId() === before) return;
      system.writeProfileFlags(chosenId()).catch((error) => {
        notices.getState().report('The app may open with another profile next time', error);
      });
    }

    function checked({ name, birthYear = null, healthSync = false }) {
      refuseIf(nameProblem(name) ?? birthYearProblem(birthYear, thisYear()));
      return { name: cleanName(name), birthYear, healthSync };
    }

    return {
      profiles: [],
      activeId: null,
      undecided: false,
      beingDeleted: [],
      thisYear,
      readActivity: database.profiles.activity,

      async load() {
        const storedId = clock.within(FLAG_ANSWER_MS, system.readActiveProfileId()).catch(() => null);
        adopt(await database.profiles.list(), await storedId);
      },

      reload: async () => adopt(await database.profiles.list()),

      async add(fields) {
        const id = newId();
        adopt(await database.profiles.add({ ...checked(fields), id, createdAt: clock.now() }));
        return id;
      },

      update: async (id, fields) => adopt(await database.profiles.update({ ...checked(fields), id })),

      activate: (id) => adopt(get().profiles, id),

      async remove(id) {
        set({ beingDeleted: [...get().beingDeleted, id] });
        try {
          await database.erasing.removeProfile(id);
          // From here on the profile is gone, whatever becomes of the rest.
          const error = await keepTrying(clock, database.erasing.resume);
          if (error) notices.getState().report('The deleted profile’s data is not erased yet', error);
          adopt(get().profiles.filter((profile) => profile.id !== id));
        } finally {
          set({ beingDeleted: get().beingDeleted.filter((other) => other !== id) });
        }
      },
    };
  });
