/** Props for a FlashList. A phone keeps a covered screen laid out, so there the list keeps its place by itself. */
export const useKeptPlace = () => null;
