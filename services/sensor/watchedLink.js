// The radio's own timeout does not cover a search for a forgotten sensor.
const CONNECT_MS = 20_000;
const QUIET_MS = 5000;
const SILENCE_MS = 15_000;

/**
 * One link through the radio, which ends if it is not made in time or goes silent. In the background, connecting has no
 * time limit. `onEnd` is told the reason and whether anything was heard. Returns a function that closes it.
 */
export function openWatchedLink({ radio, clock, sensor, inBackground }, { onReady, onFrame, onQuiet, onEnd, ...rest }) {
  let cancelTimer = null;
  let readyAt = 0;
  let lastHeard = 0;
  let heard = false;
  let quiet = false;
  let open = true;

  function setTimer(ms, run) {
    cancelTimer?.();
    cancelTimer = clock.afterBacklog(ms, run);
  }

  function close(cause) {
    cancelTimer?.();
    if (open) closeRadioLink(cause);
    open = false;
  }

  function end(reason, cause) {
    close(cause);
    onEnd(reason, heard);
  }

  const giveUpAfter = (ms, cause) => setTimer(ms, () => end('failed', cause));

  /**
   * The wait before giving up starts only when the quiet is noticed. So a phone that has just woken has that whole wait
   * to receive its backlog.
   */
  function watch() {
    const left = lastHeard + QUIET_MS - clock.steady();
    quiet = left <= 0;
    if (!quiet) return setTimer(left, watch);
    giveUpAfter(SILENCE_MS - QUIET_MS, 'silent');
    onQuiet();
  }

  const closeRadioLink = radio.open(sensor, {
    ...rest,
    inBackground,
    onConnected: (setUpMs) => giveUpAfter(setUpMs, 'timed out'),
    onReady() {
      readyAt = lastHeard = clock.steady();
      watch();
      onReady();
    },
    onFrame(frame) {
      heard = true;
      lastHeard = clock.steady();
      if (quiet) watch();
      onFrame({ t: Math.round(lastHeard - readyAt), ...frame });
    },
    onClose: end,
  });
  if (!inBackground) giveUpAfter(CONNECT_MS, 'timed out');

  return () => close();
}
