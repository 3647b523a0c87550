import { createStore } from 'zustand/vanilla';
import { explain } from '../rules/errors';

const PAGE_SIZE = 12;
const MORE_SIZE = 50;
const UNREAD = { sessions: null, count: 0, error: null };

/** The History list, read a page at a time. `sessions` is null until the first page of `profileId` is there. */
export const createHistoryStore = ({ database }) =>
  createStore((set, get) => {
    let latest = 0;
    let reading = false;

    async function read(query) {
      const ticket = ++latest;
      reading = true;
      const change = await query().catch((error) => ({ error: explain(error) }));
      if (ticket !== latest) return;
      reading = false;
      set({ error: null, ...change });
    }

    return {
      profileId: null,
      ...UNREAD,

      /** Reads as many rows as are shown, so that the list keeps its place. */
      refresh(profileId) {
        if (profileId !== get().profileId) set({ profileId, ...UNREAD });
        return read(async () => {
          const [sessions, activity] = await Promise.all([
            database.history.page(profileId, Math.max(PAGE_SIZE, get().sessions?.length ?? 0)),
            database.profiles.activity(),
          ]);
          return { sessions, count: activity[profileId].sessionCount };
        });
      },

      async loadMore() {
        const { profileId, sessions, count } = get();
        if (reading || !sessions || sessions.length >= count) return;
        await read(async () => ({
          sessions: [...sessions, ...(await database.history.page(profileId, MORE_SIZE, sessions.at(-1)))],
        }));
      },
    };
  });
