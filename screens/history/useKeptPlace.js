/** Gives a FlashList's `onScroll`. A phone keeps a covered screen laid out, so there the list needs none. */
export const useKeptPlace = () => undefined;
