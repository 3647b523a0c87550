// expo-keep-awake 57. On Android the flag belongs to an Activity, and the tags to the process.
import { life } from './life';

export const display = {
  reset: () => Object.assign(display, { keptOn: false, hasActivity: true, tags: new Set() }),
  loseActivity: () => Object.assign(display, { keptOn: false, hasActivity: false }),
  buildActivity: () => Object.assign(display, { hasActivity: true }),
};

const withActivity = (work) =>
  life.answer('keepAwake', () => {
    if (!display.hasActivity) throw new Error('The current activity is no longer available');
    work();
  });

export const activateKeepAwakeAsync = (tag) =>
  withActivity(() => {
    if (display.tags.size === 0) display.keptOn = true;
    display.tags.add(tag);
  });

export const deactivateKeepAwake = (tag) =>
  withActivity(() => {
    if (display.tags.delete(tag) && display.tags.size === 0) display.keptOn = false;
  });

display.reset();
