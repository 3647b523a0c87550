import { createStore } from 'zustand/vanilla';

/** Counts the changes that the database announces. Whatever shows stored data reads again when `count` moves. */
export const createRevisionStore = ({ database }) =>
  createStore((set) => {
    database.onChange(() => set(({ count }) => ({ count: count + 1 })));
    return { count: 0 };
  });
