import { createStore } from 'zustand/vanilla';
import { explain } from '../../rules/errors';
import { createSearch, searchTerms } from '../../rules/sessions/search';

const PAGE_SIZE = 12;
const MORE_SIZE = 50;
const UNREAD = { key: null, sessions: null, hasMore: false, count: 0, total: 0, terms: [], error: null };

export const listKey = (profileId, filter) => JSON.stringify([profileId, filter]);

/**
 * The History list of one profile, read a page at a time. `key` names the list whose `sessions` these are: they stay
 * while another filter's are read, so that the screen does not blink. `count` is of the
 * sessions that pass the filter, and `total` of all.
 */
export const createHistoryStore = ({ database: { history, onChange } }) =>
  createStore((set, get) => {
    let latest = 0;
    let reading = false;
    // The filter of the list that is shown, with its search worked out.
    let shown = {};
    // What no filter or letter changes: the `total`, and while the field is open, the `search` through all notes.
    let kept = {};
    onChange(() => (kept = {}));

    async function readPage(profileId, filter, size, after) {
      const rows = await history.page(profileId, size + 1, after, filter);
      return { sessions: rows.slice(0, size), hasMore: rows.length > size };
    }

    async function read(query, onFailure) {
      const ticket = ++latest;
      reading = true;
      const { filter = shown, ...change } = await query().catch((error) => ({ ...onFailure, error: explain(error) }));
      if (ticket !== latest) return false;
      reading = false;
      shown = filter;
      set({ error: null, ...change });
      return !change.error;
    }

    return {
      profileId: null,
      ...UNREAD,

      /** Reads as many rows as are shown, so that the list keeps its place. `wanted.text` is a search, if one is open. */
      refresh(profileId, wanted = {}) {
        if (profileId !== get().profileId || get().error) kept = {};
        if (profileId !== get().profileId) set({ profileId, ...UNREAD });
        const key = listKey(profileId, wanted);
        const isSameList = key === get().key;
        const size = Math.max(PAGE_SIZE, isSameList ? get().sessions.length : 0);

        async function readList() {
          const terms = searchTerms(wanted.text);
          kept.search = typeof wanted.text === 'string' && (kept.search || history.texts(profileId).then(createSearch));
          const filter = { ...wanted, matches: kept.search ? terms.map(await kept.search) : [] };
          const isNarrowed = Object.values(wanted).some(Boolean);
          const [page, total, count = total] = await Promise.all([
            readPage(profileId, filter, size),
            (kept.total ??= history.count(profileId)),
            isNarrowed ? history.count(profileId, filter) : undefined,
          ]);
          return { ...page, key, filter, terms, count, total, isNarrowed };
        }
        return read(readList, !isSameList && UNREAD);
      },

      async loadMore() {
        const { profileId, sessions, hasMore } = get();
        if (reading || !hasMore) return;
        await read(async () => {
          const page = await readPage(profileId, shown, MORE_SIZE, sessions.at(-1));
          return { ...page, sessions: [...sessions, ...page.sessions] };
        });
      },

      /** The months that the list could start at. */
      readMonths: () => history.months(get().profileId, { ...shown, month: null }),
    };
  });
