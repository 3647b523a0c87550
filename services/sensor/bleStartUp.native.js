import { fromByteArray } from 'base64-js';

const CLIENT_CONFIGURATION = '00002902-0000-1000-8000-00805f9b34fb';
const RESEND_MS = 1000;
const GIVE_UP_MS = 15_000;

/**
 * Sees a new link through to its first frame, at which its owner calls `stop`. Nothing says when a subscription is in
 * place or that a command was heard, so each command is repeated until it has had its effect.
 *
 * Some phones run no timer with the screen off, so time is passed with round trips to the sensor.
 */
export function createStartUp({ manager, clock, id, model }, { onReady, onWriteFailed, onTimeout }) {
  const { service, notifyOn, startUp: commands } = model;
  let write = null;
  let command = null;
  let sentAt = 0;
  let giveUpAt = 0;
  let stopped = false;
  let cancelTimer = null;

  /** iOS silently drops a write of a kind that the characteristic does not list. */
  async function chooseWrite() {
    const characteristics = await manager.characteristicsForDevice(id, service);
    const target = characteristics.find(({ uuid }) => uuid.toLowerCase() === commands.writeTo);
    return target?.isWritableWithoutResponse
      ? (...args) => manager.writeCharacteristicWithoutResponseForDevice(...args)
      : (...args) => manager.writeCharacteristicWithResponseForDevice(...args);
  }

  function send() {
    sentAt = clock.steady();
    if (command) write(id, service, commands.writeTo, fromByteArray(command)).catch(onWriteFailed);
  }

  function beginStep(next) {
    command = next;
    giveUpAt = clock.steady() + GIVE_UP_MS;
    send();
  }

  function becomeReady() {
    beginStep(commands?.start);
    onReady();
  }

  // A read that is refused comes back at once, so then a timer has to do the waiting.
  const roundTrip = () =>
    manager
      .readDescriptorForDevice(id, service, notifyOn, CLIENT_CONFIGURATION)
      .catch(() => stopped || new Promise((resolve) => (cancelTimer = clock.after(RESEND_MS, resolve))));

  return {
    async run() {
      if (commands) write = await chooseWrite();
      if (stopped) return;
      if (commands) beginStep(commands.query);
      else becomeReady();

      for (await roundTrip(); !stopped; await roundTrip()) {
        if (clock.steady() >= giveUpAt) return onTimeout();
        if (clock.steady() - sentAt >= RESEND_MS) send();
      }
    },

    /** Takes each frame that comes before the link is ready. */
    hear(bytes) {
      if (command && commands.isAnswer(bytes)) becomeReady();
    },

    stop() {
      stopped = true;
      cancelTimer?.();
    },
  };
}
