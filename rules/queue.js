/** Gives a function that runs tasks one at a time, in order. One that fails holds up no other. */
export function createQueue() {
  let tail = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}
