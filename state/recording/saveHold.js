/** While the user is asked whether to discard a session, it must not save itself. */
export function createSaveHold() {
  const holds = new Set();
  let waiting = null;

  return {
    isHeld: () => holds.size > 0,

    /** Gives a function that lets go, and that can be called twice. */
    take() {
      const hold = {};
      holds.add(hold);
      return () => void (holds.delete(hold) && holds.size === 0 && waiting?.());
    },

    /** Sets what runs when the last hold is let go, or null for nothing. */
    onRelease(task) {
      waiting = task;
    },
  };
}
