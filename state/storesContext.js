import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

export const useStores = () => useContext(StoresContext);

/** Renders again when what `selector` picks from the named store changes. */
export const useSelect = (name, selector) => useStore(useStores()[name], selector);

/** What spans stores: see `commands/`. */
export const useCommands = () => useStores().commands;

/** A store's functions, which never change, without subscribing to it. */
export const useActions = (name) => useStores()[name].getInitialState();
