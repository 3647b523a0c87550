import { createStore } from 'zustand/vanilla';
import { getHourCycle, localDate } from '../../rules/text/time';

/** Counts the changes that the database announces. What a screen has read is good for as long as `stamp()` stays. */
export const createRevisionStore = ({ database, clock }) =>
  createStore((set, get) => {
    database.onChange(() => set(({ count }) => ({ count: count + 1 })));
    return { count: 0, stamp: () => `${get().count} ${localDate(clock.now(), clock.utcOffset())} ${getHourCycle()}` };
  });
