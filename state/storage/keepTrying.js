const FIRST_WAIT_MS = 1000;

/**
 * For what must follow a change that is stored already, and so cannot be given up. It is tried twice at once, and then
 * in the background at ever longer intervals. Gives the error if both tries failed, and never rejects.
 */
export function keepTrying(clock, task, waitMs = FIRST_WAIT_MS) {
  function tryLater(error) {
    clock.after(waitMs, () => keepTrying(clock, task, 2 * waitMs));
    return error;
  }
  return task()
    .catch(() => task())
    .then(() => null, tryLater);
}
