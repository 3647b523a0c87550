/**
 * What lets a recording go on with the screen off. iOS needs only its Bluetooth background mode, so this does nothing.
 *
 * `start({ title, startedAt, mayAsk })` never rejects, and gives whether the screen may go off. It can be called again
 * after a failure, or with another title. `onOpen(listener)` tells of a tap on the service's notification.
 *
 * `wakeAfter(ms)` asks for `onWake`'s listener to be called once that time has passed, even where no timer runs. It
 * takes the place of an earlier request, and null only withdraws that.
 */
export const createForegroundService = () => ({
  start: async () => true,
  stop() {},
  onOpen() {},
  wakeAfter() {},
  onWake() {},
});
