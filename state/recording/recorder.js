import { createStore } from 'zustand/vanilla';
import { Refusal, explain, refuseIf } from '../../rules/errors';
import { PARAMETER } from '../../rules/parameters';
import { canBeSaved, howItEnded } from '../../rules/recording/sessionEnd';
import { counts, hasValues, toReading } from '../../rules/samples/readings';
import { onReturn } from '../app/appState';
import { isProfileChosen } from '../profiles/profiles';
import { causeOfInterruption } from './interruption';
import { recoverKilledSessions, removeUnusable } from './killedSession';
import { startSession } from './runningSession';
import { createWakefulness } from './wakefulness';

const SAVE_RETRY_MS = 5000;
// Start and Stop share a button, so the second half of a double press lands on the other.
const DOUBLE_PRESS_MS = 500;
// Once a session has saved itself, a finger that was on its way to Stop lands on Start.
const LATE_STOP_MS = 1500;
const FRESH_OUTCOME_MS = 10 * 60_000;

const NO_SESSION = { session: null, because: null, problem: null, countsDownTo: null, isWaitingForPvi: false };

const isLinked = ({ link }) => link === 'connected';

export const isRunning = ({ phase }) => phase === 'recording' || phase === 'interrupted';

/**
 * Makes recordings, timed readings and recovery tests. Its `phase` is
 *
 * - 'idle', with the `outcome` of the last session: 'saved', 'invalid', 'discarded' or (a test) 'killed'
 * - 'recording', or 'interrupted' with Save on offer, `because` the sensor is 'disconnected', 'turnedOff' or 'silent',
 *   or of 'bluetoothOff' or 'bluetoothDenied'
 * - 'ended' and waiting, `because` of 'break', 'killed', 'unsaved', 'undiscarded' or 'asked' (whether to discard)
 * - 'closing' while it saves or discards
 *
 * `problem` is the cause of a write that failed and is being tried again. A timed reading `countsDownTo` an elapsed
 * second, and after its minute `isWaitingForPvi`.
 */
export const createRecorderStore = ({
  database,
  clock,
  newId,
  sensorSource,
  system,
  keepAwake,
  foregroundService,
  config,
  appState,
  profiles,
  live,
  sensor,
  healthSync,
}) =>
  createStore((set, get) => {
    const saveHolds = new Set();
    let leftovers = [];
    let unsaved = null;
    let ending = null;
    // A session whose Start has been pressed. A test waits here, with its first readings, while a recording is saved.
    let starting = null;
    let cancelRetry = null;
    let pressedAt = -Infinity;
    let savedItselfAt = -Infinity;

    const stayAwakeFor = createWakefulness({ keepAwake, foregroundService, sensorSource, appState, onChange: set });

    function stayAwake() {
      // The phone must not freeze the app in the middle of a save.
      if (get().phase === 'closing') return;
      stayAwakeFor(isRunning(get()) ? get().session : null, unsaved?.queue.isEmpty() ?? true);
    }

    function enter(phase, change) {
      cancelRetry?.();
      set({ phase, ...change });
      stayAwake();
    }

    const isRepeatedPress = () => clock.steady() - pressedAt < DOUBLE_PRESS_MS;
    const canBeClosed = () => !['idle', 'closing'].includes(get().phase);

    function offerNextLeftover() {
      unsaved = leftovers.shift() ?? null;
      if (unsaved) enter('ended', { session: unsaved.session, because: 'killed' });
    }

    function begin(outcome) {
      const { session } = starting;
      const { wakeAfter } = foregroundService;
      unsaved = startSession({ ...starting, database, clock, wakeAfter, onWrite, onEnd: endedByItself });
      starting = null;
      sensorSource.stopScan();
      enter('recording', { ...NO_SESSION, session, outcome });
      if (!isLinked(sensor.getState())) unsaved.setLinked(false);
    }

    /** A test that waits follows with no pause, in which Android could take the service away for good. */
    function conclude(result) {
      const { id: sessionId, type } = get().session;
      const outcome = { ...ending, ...result, sessionId, type, at: clock.steady() };
      unsaved = ending = null;
      if (starting) return begin(outcome);
      enter('idle', { ...NO_SESSION, outcome });
      offerNextLeftover();
    }

    /** How a session ended is noted once, so that it stays true however much later the session is saved. */
    function finish() {
      const finished = unsaved.finish();
      ending ??= howItEnded(get(), finished);
      return finished;
    }

    /**
     * Stops storing readings. A write that is under way still finishes first, but a later one would undo the save or
     * the discard.
     */
    function close() {
      unsaved.queue.pause();
      const finished = finish();
      enter('closing');
      return finished;
    }

    async function save() {
      const { session } = get();
      const { track, startedAt, validCount, recovery } = close();
      if (!canBeSaved({ validCount, recovery })) {
        await removeUnusable(database, session);
        return conclude({ kind: 'invalid', validCount, problem: recovery?.problem });
      }
      try {
        await database.recordings.save({ ...session, startedAt }, track);
      } catch (error) {
        enter('ended', { because: 'unsaved', problem: explain(error) });
        unsaved.queue.resume();
        cancelRetry = clock.after(SAVE_RETRY_MS, saveUnlessHeld);
        return;
      }
      conclude({ kind: 'saved', seconds: track.seconds, recovery });
      healthSync.getState().sessionSaved(session);
    }

    /** For automatic saves. They wait while the user is being asked whether to discard. */
    async function saveUnlessHeld() {
      if (saveHolds.size > 0) return isRunning(get()) && enter('ended', { because: 'asked' });
      await save();
      savedItselfAt = clock.steady();
    }

    function endedByItself() {
      const { session } = get();
      const { isBroken, breakSeconds, ...finished } = finish();
      const hasCountdown = session.isTimed || session.type === 'recovery';
      if (hasCountdown) system.vibrate();
      if (hasCountdown || !isBroken || !canBeSaved(finished)) saveUnlessHeld();
      else enter('ended', { because: 'break', session: { ...session, breakSeconds } });
    }

    sensorSource.onFrame((frame) => {
      if (get().phase === 'interrupted') enter('recording', { because: null });
      if (!hasValues(frame)) return;
      starting?.arrivals.push({ at: clock.steady() - starting.origin, reading: toReading(frame) });
      if (get().phase !== 'recording') return;
      unsaved.add(toReading(frame));
      const progress = get().session.isTimed && unsaved.progress();
      if (progress && progress.countsDownTo !== get().countsDownTo) set(progress);
    });

    sensor.subscribe((now, before) => {
      if (isRunning(get()) && isLinked(now) !== isLinked(before)) unsaved.setLinked(isLinked(now));
      if (!isRunning(get()) || get().session.type !== 'spot') return;
      const because = causeOfInterruption(now, before);
      if (because && because !== get().because) enter('interrupted', { because });
    });

    const wake = () => isRunning(get()) && unsaved.wake();
    onReturn(appState, wake);
    foregroundService.onWake(wake);

    // One person's result must not stay on screen for the next.
    profiles.subscribe(({ activeId }, before) => {
      if (before.activeId && activeId !== before.activeId) set({ outcome: null });
    });

    function startProblem(type) {
      const takesOver = type === 'recovery' && isRunning(get());
      if (get().phase !== 'idle' && !takesOver) return 'Save or discard the open recording first.';
      if (!isProfileChosen(profiles.getState())) return 'Choose a profile first.';
      if (!isLinked(sensor.getState())) return 'Connect your sensor first.';
      if (type === 'spot') return null;
      if (config.regionFeaturesDisabled) return 'The recovery test is not available in this region.';
      return counts(live.getState().reading, PARAMETER.pr) ? null : 'Wait until your pulse shows.';
    }

    function onWrite(error) {
      const problem = error && explain(error);
      if (problem !== get().problem && get().because !== 'unsaved') set({ problem });
      if (get().phase === 'ended') stayAwake();
    }

    return {
      phase: 'idle',
      ...NO_SESSION,
      outcome: null,
      screenMustStayOn: false,
      isRunning: () => isRunning(get()),
      elapsedMs: () => unsaved?.elapsed() ?? 0,
      isOutcomeOld: () => clock.steady() - get().outcome?.at >= FRESH_OUTCOME_MS,
      dismissOutcome: () => set({ outcome: null }),
      onNotificationTap: foregroundService.onOpen,

      /** Keeps the session from saving itself. Gives a function that lets go, and that can be called twice. */
      holdSave() {
        function release() {
          if (saveHolds.delete(release) && get().phase === 'ended' && ['asked', 'unsaved'].includes(get().because))
            saveUnlessHeld();
        }
        saveHolds.add(release);
        return release;
      },

      async load() {
        const found = await recoverKilledSessions(database);
        leftovers = found.leftovers;
        set({ outcome: found.outcome });
        offerNextLeftover();
      },

      /**
       * `what` is 'spot', 'timed' or 'recovery'. A timed reading is a spot session that `isTimed`. A test saves a
       * running recording first, and its clock runs from this call all the same.
       */
      async start(what = 'spot') {
        const isTimed = what === 'timed';
        const type = isTimed ? 'spot' : what;
        if (starting || (isRunning(get()) && get().session.type === type) || isRepeatedPress()) return;
        if (type === 'spot' && clock.steady() - savedItselfAt < LATE_STOP_MS) return;
        refuseIf(startProblem(type));
        pressedAt = clock.steady();
        const session = {
          id: newId(),
          profileId: profiles.getState().activeId,
          deviceId: sensor.getState().device.id,
          type,
          isTimed,
          expectsPvi: sensor.getState().device.reportsRrpOrPvi,
          startedAt: clock.now(),
          utcOffset: clock.utcOffset(),
        };
        starting = { session, origin: pressedAt, arrivals: [] };
        if (!isRunning(get())) return begin(null);
        await save();
        if (!starting) return;
        starting = null;
        throw new Refusal(`The recording could not be saved, so the test did not start. ${get().problem}`);
      },

      /** Stop, and Save in an offer. */
      async stop() {
        if (!canBeClosed() || isRepeatedPress()) return;
        pressedAt = clock.steady();
        await save();
      },

      async discard() {
        if (!canBeClosed()) return;
        close();
        try {
          await database.erasing.removeSession(get().session.id);
        } catch (error) {
          // A test is never offered again, and the next launch removes it.
          if (get().session.type === 'spot') {
            enter('ended', { because: 'undiscarded', problem: null });
            unsaved.queue.resume();
            throw error;
          }
        }
        conclude({ kind: 'discarded' });
      },
    };
  });
