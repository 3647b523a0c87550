// Stands in for react-native-reanimated and react-native-worklets, whose own mocks take a second to load and run a
// worklet as a plain function. On a phone it runs in another runtime, from the text that Babel made of it and with
// copies of what it names, and it throws if it calls a function that is not a worklet. The same happens here.
import { useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';

const listeners = new Set();
const originals = new WeakMap();

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

class SharedValue {
  constructor(value) {
    this.value = value;
  }
  get = () => this.value;
  set = (value) => {
    this.value = value;
    listeners.forEach((listener) => listener());
  };
}

export const scheduleOnRN = (task, ...args) => queueMicrotask(() => (originals.get(task) ?? task)(...args));

/** What becomes of a value that is handed to the UI runtime. */
export function onUiRuntime(value) {
  if (value === scheduleOnRN || value instanceof SharedValue) return value;
  if (Array.isArray(value)) return value.map(onUiRuntime);
  if (typeof value === 'object' && value !== null) {
    return Object.fromEntries(Object.entries(value).map(([name, part]) => [name, onUiRuntime(part)]));
  }
  if (typeof value !== 'function') return value;
  if (value.__workletHash) {
    return new Function(`return ${value.__initData.code}`)().bind({ __closure: onUiRuntime(value.__closure) });
  }
  const remote = () => {
    throw new Error(`Tried to synchronously call a non-worklet function \`${value.name}\` on the UI thread.`);
  };
  originals.set(remote, value);
  return remote;
}

export const useSharedValue = (value) => useState(() => new SharedValue(value))[0];

export function useAnimatedStyle(styleOf) {
  const work = onUiRuntime(styleOf);
  return JSON.parse(useSyncExternalStore(subscribe, () => JSON.stringify(work())));
}

// Babel takes any `.value` in an inline style for a shared value, and a development build then warns on each render.
export function getUseOfValueInStyleWarning() {
  throw new Error('Reanimated warns of `.value` in an inline style. Read it into a variable first.');
}

// For react-native-gesture-handler.
export const useEvent = () => () => {};
export const setGestureState = () => {};

export default { View, createAnimatedComponent: (component) => component };
