/**
 * What lets a recording go on with the screen off. iOS needs only its Bluetooth background mode, so this does nothing.
 *
 * `start({ title, startedAt, mayAsk })` never rejects, and gives whether the screen may go off. It can be called again
 * after a failure. `onOpen(listener)` tells of a tap on the service's notification.
 */
export const createForegroundService = () => ({ start: async () => true, stop() {}, onOpen() {} });
