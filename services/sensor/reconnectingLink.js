const BACK_OFF_MS = [500, 1000, 2000, 4000];
const GIVE_UP_MS = 5 * 60_000;
const SILENCE_MS = 15_000;
const CONNECT_TIMEOUT_MS = 10_000;
// The radio's own timeout covers neither discovery nor a sensor's start-up.
const ATTEMPT_MS = 20_000;
const PAIRING_ATTEMPTS = 2;
const BACKGROUND_RETRIES = 3;

/** What a sensor says of itself holds only for that link. */
export const UNTOLD = { battery: null, spotCheck: false };

/** The link half of a `SensorSource`: one state machine, with at most one link and one timer. */
export function createReconnectingLink({ radio, clock, getStatus, update, onFrame }) {
  let closeLink = null;
  let cancelTimer = null;
  let settlePairing = null;
  let foreground = true;
  let needed = false;
  let failures = 0;
  let seekingSince = 0;
  let lastHeard = 0;

  const isSeeking = () => ['connecting', 'reconnecting'].includes(getStatus().link);

  function setTimer(cancel) {
    cancelTimer?.();
    cancelTimer = cancel;
  }

  function release() {
    setTimer(null);
    closeLink?.();
    closeLink = null;
  }

  function endPairing(outcome) {
    settlePairing?.(outcome);
    settlePairing = null;
  }

  function attempt() {
    release();
    const { radio: state, scan, sensor } = getStatus();
    if (!isSeeking() || state !== 'on' || scan === 'scanning') return;
    let readyAt = 0;
    let heard = false;
    closeLink = radio.open(sensor, {
      // Timers stop in the background, so there the system is left to finish one connect whenever it can.
      timeoutMs: foreground ? CONNECT_TIMEOUT_MS : undefined,
      onReady() {
        readyAt = lastHeard = clock.steady();
        watchForSilence();
        update({ link: 'connected' });
        endPairing('connected');
      },
      onFrame(frame) {
        heard = true;
        lastHeard = clock.steady();
        const told = Object.keys(UNTOLD).find((field) => field in frame);
        if (!told) onFrame({ t: Math.round(lastHeard - readyAt), ...frame });
        else if (frame[told] !== getStatus()[told]) update({ [told]: frame[told] });
      },
      onFirmware: (firmware) => update({ firmware }),
      onClose: ended,
    });
    if (foreground) setTimer(clock.after(ATTEMPT_MS, ended));

    function watchForSilence() {
      const left = lastHeard + SILENCE_MS - clock.steady();
      if (left <= 0) ended();
      else setTimer(clock.afterBacklog(left, watchForSilence));
    }

    /** Only a link that delivered something starts the count afresh, so one that is made and lost in a loop backs off. */
    function ended(reason = 'failed') {
      release();
      if (heard) seek('reconnecting');
      else retry(reason);
    }
  }

  function retry(reason) {
    failures += 1;
    if (settlePairing && (reason === 'wrongService' || failures >= PAIRING_ATTEMPTS)) {
      drop(reason);
    } else if (foreground && !needed && clock.steady() - seekingSince >= GIVE_UP_MS) {
      update({ link: 'lost', ...UNTOLD });
    } else {
      const wasConnected = getStatus().link === 'connected';
      if (wasConnected) update({ link: 'reconnecting', ...UNTOLD });
      if (foreground ? wasConnected && failures === 1 : failures <= BACKGROUND_RETRIES) attempt();
      else setTimer(clock.after(BACK_OFF_MS[Math.min(failures, BACK_OFF_MS.length) - 1], attempt));
    }
  }

  function seek(link, change) {
    failures = 0;
    seekingSince = clock.steady();
    update({ link, ...UNTOLD, ...change });
    attempt();
  }

  function seekAgain() {
    const { link } = getStatus();
    if (link !== 'idle') seek(link === 'connecting' || link === 'lost' ? 'connecting' : 'reconnecting');
  }

  function drop(pairingOutcome = 'cancelled') {
    release();
    update({ link: 'idle', sensor: null, firmware: null, ...UNTOLD });
    endPairing(pairingOutcome);
  }

  const isLinkedTo = ({ id }) => getStatus().link === 'connected' && getStatus().sensor.id === id;

  function follow(sensor) {
    if (isLinkedTo(sensor)) return;
    endPairing('cancelled');
    seek('connecting', { sensor, firmware: null });
  }

  return {
    follow,
    drop: () => drop(),

    pair(sensor) {
      if (isLinkedTo(sensor)) return Promise.resolve('connected');
      if (getStatus().radio !== 'on') return Promise.resolve('failed');
      follow(sensor);
      return new Promise((resolve) => {
        settlePairing = resolve;
      });
    },

    pause() {
      if (settlePairing) drop();
      else if (isSeeking()) release();
    },

    resume() {
      if (isSeeking()) seekAgain();
    },

    radioChanged() {
      if (settlePairing) drop('failed');
      else seekAgain();
    },

    setNeeded(value) {
      needed = value;
    },

    setForeground(value) {
      if (value === foreground) return;
      foreground = value;
      if (settlePairing) return;
      if (isSeeking() || (foreground && getStatus().link === 'lost')) seekAgain();
    },
  };
}
