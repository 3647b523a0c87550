import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

export const useStores = () => useContext(StoresContext);

/** `store`, with its changes held back until the app is in front. */
const whileInFront = (store, appState) => ({
  ...store,
  subscribe(listener) {
    const stops = [store.subscribe(() => appState.getState().inFront && listener()), appState.subscribe(listener)];
    return () => stops.forEach((stop) => stop());
  },
});

/** Renders again when what `selector` picks from the named store changes. Nothing is drawn for an app out of sight. */
export function useSelect(name, selector = (state) => state) {
  const { [name]: store, appState } = useStores();
  return useStore(
    useMemo(() => whileInFront(store, appState), [store, appState]),
    selector,
  );
}

/** What spans stores: see `commands/`. */
export const useCommands = () => useStores().commands;

/** A store's functions, which never change, without subscribing to it. */
export const useActions = (name) => useStores()[name].getInitialState();
