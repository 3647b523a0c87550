import { createStore } from 'zustand/vanilla';
import { explain } from '../rules/errors';

const PAGE_SIZE = 12;
const MORE_SIZE = 50;
const UNREAD = { sessions: null, hasMore: false, count: 0, error: null };

export const listKey = (profileId, filter) => JSON.stringify([profileId, filter]);

/**
 * The History list, read a page at a time. `sessions` is null until the first page of the list that `key` names is
 * there. `count` is of all the profile's sessions, whatever the filter.
 */
export const createHistoryStore = ({ database }) =>
  createStore((set, get) => {
    let latest = 0;
    let reading = false;
    let readPage = null;

    async function read(query) {
      const ticket = ++latest;
      reading = true;
      const change = await query().catch((error) => ({ error: explain(error) }));
      if (ticket !== latest) return;
      reading = false;
      set({ error: null, ...change });
    }

    return {
      key: null,
      ...UNREAD,

      /** Reads as many rows as are shown, so that the list keeps its place. */
      refresh(profileId, filter = {}) {
        const key = listKey(profileId, filter);
        if (key !== get().key) set({ key, ...UNREAD });
        readPage = async (size, after) => {
          const rows = await database.history.page(profileId, size + 1, after, filter);
          return { sessions: rows.slice(0, size), hasMore: rows.length > size };
        };
        return read(async () => {
          const [page, activity] = await Promise.all([
            readPage(Math.max(PAGE_SIZE, get().sessions?.length ?? 0)),
            database.profiles.activity(),
          ]);
          return { ...page, count: activity[profileId].sessionCount };
        });
      },

      async loadMore() {
        const { sessions: shown, hasMore } = get();
        if (reading || !hasMore) return;
        await read(async () => {
          const page = await readPage(MORE_SIZE, shown.at(-1));
          return { ...page, sessions: [...shown, ...page.sessions] };
        });
      },
    };
  });
