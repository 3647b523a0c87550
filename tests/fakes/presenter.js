import { Platform } from 'react-native';

const presented = new Set();

/** What iOS has presented over the app: see modal.js. */
export const presenter = {
  isFree: () => Platform.OS !== 'ios' || presented.size === 0,
  reset: () => presented.clear(),

  /** Gives a function that dismisses. */
  present() {
    const one = {};
    presented.add(one);
    return () => void setTimeout(() => presented.delete(one), 1);
  },
};
