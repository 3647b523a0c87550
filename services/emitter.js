export function createEmitter() {
  const listeners = new Set();
  return {
    /** Returns a function that unsubscribes. */
    on(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(value) {
      for (const listener of listeners) listener(value);
    },
  };
}
