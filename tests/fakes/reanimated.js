// Stands in for react-native-reanimated and react-native-worklets, whose own mocks take a second to load and run a
// worklet as a plain function. On a phone it runs in another runtime, from the text that Babel made of it and with
// copies of what it names, and it throws if it calls a function that is not a worklet. The same happens here.
// What JavaScript asks of that runtime, such as a shared value's `set`, happens only once time has passed.
import { useEffect, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';

const listeners = new Set();
const originals = new WeakMap();

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const notify = () => listeners.forEach((listener) => listener());

let isOnUi = false;
Object.defineProperty(globalThis, '_WORKLET', { get: () => isOnUi, configurable: true });

function runOnUi(task, args) {
  const was = isOnUi;
  isOnUi = true;
  try {
    return task(...args);
  } finally {
    isOnUi = was;
  }
}

const waiting = [];

function catchUp() {
  while (waiting.length > 0) runOnUi(...waiting.shift());
}

function later(task, ...args) {
  waiting.push([task, args]);
  setTimeout(catchUp, 1);
}

class SharedValue {
  #value;
  constructor(value) {
    this.#value = value;
  }
  get value() {
    return this.#value;
  }
  set value(value) {
    this.set(value);
  }
  get = () => this.#value;
  set = (value) => {
    if (!isOnUi) return later(this.set, value);
    this.#value = value?.isAnimation ? value.toValue : value;
    notify();
    if (value?.isAnimation) value.onEnd?.(true);
  };
}

export const scheduleOnRN = (task, ...args) => queueMicrotask(() => (originals.get(task) ?? task)(...args));
export const runOnJS = (task) => scheduleOnRN.bind(null, task);
export const runOnUI = (task) => later.bind(null, onUiRuntime(task));

/** It ends at once. */
export const withSpring = (toValue, config, onEnd) => ({ isAnimation: true, toValue, onEnd });
export const ReduceMotion = { System: 'system' };

export function interpolate(x, inputs, outputs) {
  const at = inputs.findIndex((input, place) => place > 0 && (x <= input || place === inputs.length - 1));
  const width = inputs[at] - inputs[at - 1];
  return outputs[at - 1] + (width && ((x - inputs[at - 1]) / width) * (outputs[at] - outputs[at - 1]));
}

/** Nothing is laid out here, and a phone gives null for such a view. */
export const measure = () => null;
class AnimatedRef {
  current = null;
}
export const useAnimatedRef = () => useState(() => new AnimatedRef())[0];

const IN_BOTH_RUNTIMES = new Set([scheduleOnRN, runOnJS, runOnUI, withSpring, interpolate, measure]);

/** What becomes of a value that is handed to the UI runtime. */
export function onUiRuntime(value) {
  if (IN_BOTH_RUNTIMES.has(value) || value instanceof SharedValue || value instanceof AnimatedRef) return value;
  if (Array.isArray(value)) return value.map(onUiRuntime);
  if (typeof value === 'object' && value !== null) {
    return Object.fromEntries(Object.entries(value).map(([name, part]) => [name, onUiRuntime(part)]));
  }
  if (typeof value !== 'function') return value;
  if (value.__workletHash) {
    const copy = new Function(`return ${value.__initData.code}`)().bind({ __closure: onUiRuntime(value.__closure) });
    return (...args) => {
      // A touch comes after all that was asked before it.
      if (!isOnUi) catchUp();
      return runOnUi(copy, args);
    };
  }
  const remote = () => {
    throw new Error(`Tried to synchronously call a non-worklet function \`${value.name}\` on the UI thread.`);
  };
  originals.set(remote, value);
  return remote;
}

export const makeMutable = (value) => new SharedValue(value);
export const useSharedValue = (value) => useState(() => new SharedValue(value))[0];

/** The first style comes with the render. A later `styleOf` takes over only when the UI runtime has got it. */
export function useAnimatedStyle(styleOf) {
  const [mapper] = useState(() => new SharedValue(onUiRuntime(styleOf)));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- Reanimated goes by what the worklet names.
  useEffect(() => mapper.set(onUiRuntime(styleOf)), Object.values(styleOf.__closure));
  return JSON.parse(useSyncExternalStore(subscribe, () => JSON.stringify(runOnUi(mapper.get(), []))));
}

// Babel takes any `.value` in an inline style for a shared value, and a development build then warns on each render.
export function getUseOfValueInStyleWarning() {
  throw new Error('Reanimated warns of `.value` in an inline style. Read it into a variable first.');
}

// For react-native-gesture-handler.
export const useEvent = () => () => {};
export const setGestureState = () => {};

export default { View, createAnimatedComponent: (component) => component };
