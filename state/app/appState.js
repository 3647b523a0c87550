import { createStore } from 'zustand/vanilla';

const describe = (state) => ({
  foreground: state !== 'background',
  inFront: state !== 'background' && state !== 'inactive',
});

/** Under a system prompt or sheet on iOS the app is still in the `foreground`, but no longer `inFront`. */
export const createAppStateStore = ({ system }) =>
  createStore((set) => {
    system.onAppStateChange((state) => set(describe(state)));
    return describe(system.appState());
  });

/** Calls `listener` each time that the app comes back from the background. */
export const onReturn = (appState, listener) =>
  appState.subscribe(({ foreground }, before) => foreground && !before.foreground && listener());
