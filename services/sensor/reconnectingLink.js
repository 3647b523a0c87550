import { hasValues } from '../../rules/samples/readings';
import { sensorOfModel } from '../../rules/sensors/catalogue';
import { openWatchedLink } from './watchedLink';

const BACK_OFF_MS = [500, 1000, 2000, 4000];
const GIVE_UP_MS = 5 * 60_000;
const PAIRING_ATTEMPTS = 2;
// In the background, a failed connect is tried again at once. Only after very many instant failures in a row does the
// next try wait for a timer.
const INSTANT_FAILURE_MS = 50;
const MAX_INSTANT_FAILURES = 100;

/** A sensor's battery level and mode are forgotten when its link ends. */
export const NO_DETAILS = { battery: null, spotCheck: false };

/** The link half of a `SensorSource`: one state machine, with at most one link or one wait for the next. */
export function createReconnectingLink({ radio, clock, getStatus, inForeground, update, note }, listeners) {
  let release = null;
  let settlePairing = null;
  let needed = false;
  let attempts = 0;
  let failures = 0;
  let instantFailures = 0;
  let seekingSince = 0;
  let wasInSpotCheck = false;
  let mayHoldResult = false;

  const isSeeking = () => ['connecting', 'reconnecting'].includes(getStatus().link);
  const isWanted = () => inForeground() || needed;

  function stop() {
    release?.();
    release = null;
  }

  function endPairing(outcome) {
    settlePairing?.(outcome);
    settlePairing = null;
  }

  function received(frame) {
    const status = getStatus();
    const { battery = status.battery, spotCheck = status.spotCheck } = frame;
    if (status.silent || battery !== status.battery || spotCheck !== status.spotCheck)
      update({ silent: false, battery, spotCheck });
    wasInSpotCheck = frame.spotCheck ?? wasInSpotCheck;
    if (frame.spotCheck !== undefined) mayHoldResult = false;
    if (mayHoldResult && hasValues(frame)) {
      mayHoldResult = false;
      listeners.onFrame({ ...frame, signalOk: false });
    } else if (frame.pleth || hasValues(frame)) listeners.onFrame(frame);
  }

  function attempt() {
    stop();
    const { radio: state, scan, sensor } = getStatus();
    if (!isSeeking() || !isWanted() || state !== 'on' || scan === 'scanning') return;
    // A spot check may have finished meanwhile, and the link's first values can come before the sensor says so.
    mayHoldResult = wasInSpotCheck;
    const link = ++attempts;
    const begunAt = clock.steady();
    release = openWatchedLink(
      { radio, clock, sensor, inBackground: !inForeground() },
      {
        onReady() {
          update({ link: 'connected' });
          endPairing('connected');
        },
        onFrame: received,
        onNotification: (value) => listeners.onNotification({ value, link }),
        onFirmware: (firmware) => update({ firmware }),
        onQuiet: () => update({ silent: true }),
        // Only a link that delivered something resets the count of failures. So if links keep being made and lost, the
        // waits still grow.
        onEnd: (reason, heard) => (heard ? seek('reconnecting') : retry(reason, clock.steady() - begunAt)),
      },
    );
  }

  function retry(reason, tookMs) {
    failures += 1;
    instantFailures = tookMs < INSTANT_FAILURE_MS ? instantFailures + 1 : 0;
    if (settlePairing && (reason === 'wrongService' || failures >= PAIRING_ATTEMPTS)) return drop(reason);
    if (!needed && clock.steady() - seekingSince >= GIVE_UP_MS) return update({ link: 'lost', ...NO_DETAILS });

    const wasConnected = getStatus().link === 'connected';
    if (wasConnected) update({ link: 'reconnecting', ...NO_DETAILS });
    // A timer may never run in the background, so there the next connect is made at once.
    if (inForeground() ? wasConnected && failures === 1 : instantFailures < MAX_INSTANT_FAILURES) return attempt();
    stop();
    release = clock.after(BACK_OFF_MS[Math.min(failures, BACK_OFF_MS.length) - 1], attempt);
  }

  function seek(link, change) {
    failures = instantFailures = 0;
    seekingSince = clock.steady();
    update({ link, ...NO_DETAILS, ...change });
    attempt();
  }

  function seekAgain() {
    const { link } = getStatus();
    if (link !== 'idle') seek(link === 'connecting' || link === 'lost' ? 'connecting' : 'reconnecting');
  }

  function drop(pairingOutcome = 'cancelled') {
    stop();
    update({ link: 'idle', sensor: null, firmware: null, silent: false, ...NO_DETAILS });
    endPairing(pairingOutcome);
  }

  /**
   * Lets the sensor go at once, since timers may not run in the background. The app looks for it again on its return.
   */
  function letGo() {
    if (settlePairing) return drop();
    if (['idle', 'lost'].includes(getStatus().link)) return;
    note('sensor let go');
    seek('connecting', { silent: false });
  }

  const isLinkedTo = ({ id }) => getStatus().link === 'connected' && getStatus().sensor.id === id;

  function follow(sensor) {
    if (isLinkedTo(sensor)) return;
    endPairing('cancelled');
    if (sensor.id !== getStatus().sensor?.id) wasInSpotCheck = false;
    note('seeking', sensor.model);
    seek('connecting', { sensor, firmware: null, silent: false });
  }

  return {
    follow,
    drop: () => drop(),
    seeks: (id) => isSeeking() && getStatus().sensor.id === id,

    pair(sensor) {
      if (isLinkedTo(sensor)) return Promise.resolve('connected');
      if (getStatus().radio !== 'on') return Promise.resolve('failed');
      follow(sensor);
      return new Promise((resolve) => {
        settlePairing = (outcome) => {
          note(`pairing ${sensorOfModel(sensor.model).product}`, outcome);
          resolve(outcome);
        };
      });
    },

    pause() {
      if (settlePairing) drop();
      else if (isSeeking()) stop();
    },

    resume() {
      if (isSeeking()) seekAgain();
    },

    radioChanged() {
      if (settlePairing) drop('failed');
      else seekAgain();
    },

    setNeeded(value) {
      if (value === needed) return;
      const wasWanted = isWanted();
      needed = value;
      note('recording', needed ? 'begun' : 'ended');
      if (!isWanted()) letGo();
      else if (!wasWanted || (needed && getStatus().link === 'lost')) seekAgain();
    },

    foregroundChanged() {
      if (!isWanted()) letGo();
      else if (!settlePairing && getStatus().link !== 'connected') seekAgain();
    },
  };
}
