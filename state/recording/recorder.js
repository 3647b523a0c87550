import { createStore } from 'zustand/vanilla';
import { explain, refuseIf } from '../../rules/errors';
import { PARAMETER } from '../../rules/parameters';
import { canBeSaved } from '../../rules/recording/sessionEnd';
import { counts, hasValues, toReading } from '../../rules/samples/readings';
import { onReturn } from '../app/appState';
import { isProfileChosen } from '../profiles/profiles';
import { causeOfInterruption } from './interruption';
import { recoverKilledSessions, removeUnusable } from './killedSession';
import { startSession } from './runningSession';
import { createSaveHold } from './saveHold';
import { createWakefulness } from './wakefulness';

const SAVE_RETRY_MS = 5000;
// Start and Stop share a button, so the second half of a double press lands on the other.
const DOUBLE_PRESS_MS = 500;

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
 * `problem` is the cause of a write that failed and is being tried again. The outcome of a recording that ended by
 * itself has `atLimit`; that of a timed reading may have `cutShort` or `gaveUp`.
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
  healthSync,
}) =>
  createStore((set, get) => {
    const saveHold = createSaveHold();
    let leftovers = [];
    let unsaved = null;
    let cancelRetry = null;
    let status = sensorSource.getStatus();
    let pressedAt = -Infinity;

    const stayAwakeFor = createWakefulness({
      keepAwake,
      foregroundService,
      sensorSource,
      appState,
      onScreenMustStayOn: (screenMustStayOn) => set({ screenMustStayOn }),
    });

    function stayAwake() {
      // The phone must not freeze the app in the middle of a save.
      if (get().phase === 'closing') return;
      stayAwakeFor(isRunning(get()) ? get().session : null, unsaved?.queue.isEmpty() ?? true);
    }

    function enter(phase, change) {
      cancelRetry?.();
      saveHold.onRelease(null);
      set({ phase, ...change });
      stayAwake();
    }

    const isRepeatedPress = () => clock.steady() - pressedAt < DOUBLE_PRESS_MS;
    const canBeClosed = () => !['idle', 'closing'].includes(get().phase);

    function offerNextLeftover() {
      unsaved = leftovers.shift() ?? null;
      if (unsaved) enter('ended', { session: unsaved.session, because: 'killed' });
    }

    function conclude(outcome) {
      const { id: sessionId, type, isTimed } = get().session;
      unsaved = null;
      enter('idle', {
        session: null,
        because: null,
        problem: null,
        outcome: { ...outcome, sessionId, type, isTimed },
      });
      offerNextLeftover();
    }

    /**
     * Stops storing readings. A write that is under way still finishes first, but a later one would undo the save or
     * the discard.
     */
    function close() {
      unsaved.queue.pause();
      const finished = unsaved.finish();
      enter('closing');
      return finished;
    }

    /** `ending` goes into the outcome. */
    async function save(ending) {
      const { session } = get();
      const { track, startedAt, validCount, recovery } = close();
      if (!canBeSaved({ validCount, recovery })) {
        await removeUnusable(database, session);
        return conclude({ ...ending, kind: 'invalid', validCount, problem: recovery?.problem });
      }
      try {
        await database.recordings.save({ ...session, startedAt }, track);
      } catch (error) {
        enter('ended', { because: 'unsaved', problem: explain(error) });
        unsaved.queue.resume();
        cancelRetry = clock.after(SAVE_RETRY_MS, () => saveUnlessHeld(ending));
        return;
      }
      conclude({ ...ending, kind: 'saved', seconds: track.seconds, recovery });
      healthSync.getState().sessionSaved(session);
    }

    /** For automatic saves. They wait while the user is being asked whether to discard. */
    function saveUnlessHeld(ending) {
      if (!saveHold.isHeld()) return save(ending);
      if (isRunning(get())) enter('ended', { because: 'asked' });
      saveHold.onRelease(() => save(ending));
    }

    function endedByItself({ breakSeconds }) {
      const { session } = get();
      const finished = unsaved.finish();
      if (session.isTimed || session.type === 'recovery') system.vibrate();
      if (session.isTimed) saveUnlessHeld({ cutShort: Boolean(breakSeconds), gaveUp: finished.validCount === 0 });
      else if (!breakSeconds || !canBeSaved(finished)) saveUnlessHeld({ atLimit: !breakSeconds });
      else enter('ended', { because: 'break', session: { ...session, breakSeconds } });
    }

    sensorSource.onFrame((frame) => {
      if (get().phase === 'interrupted') enter('recording', { because: null });
      if (get().phase === 'recording' && hasValues(frame)) unsaved.add(toReading(frame));
    });

    sensorSource.onStatus((now) => {
      const before = status;
      status = now;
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
      if (get().phase !== 'idle') return 'Save or discard the open recording first.';
      if (!isProfileChosen(profiles.getState())) return 'Choose a profile first.';
      if (!isLinked(status)) return 'Connect your sensor first.';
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
      session: null,
      because: null,
      problem: null,
      outcome: null,
      screenMustStayOn: false,
      isRunning: () => isRunning(get()),
      elapsedMs: () => unsaved?.elapsed() ?? 0,
      /** Null until a timed reading has its first valid sample. */
      minuteLeftMs: () => (get().session?.isTimed ? unsaved.minuteLeftMs() : null),
      dismissOutcome: () => set({ outcome: null }),
      holdSave: saveHold.take,
      onNotificationTap: foregroundService.onOpen,

      async load() {
        const found = await recoverKilledSessions(database);
        leftovers = found.leftovers;
        set({ outcome: found.outcome });
        offerNextLeftover();
      },

      /** `what` is 'spot', 'timed' or 'recovery'. A timed reading is a spot session that `isTimed`. */
      async start(what = 'spot') {
        const isTimed = what === 'timed';
        const type = isTimed ? 'spot' : what;
        if ((isRunning(get()) && get().session.type === type) || isRepeatedPress()) return;
        refuseIf(startProblem(type));
        pressedAt = clock.steady();
        const session = {
          id: newId(),
          profileId: profiles.getState().activeId,
          deviceId: status.sensor.id,
          type,
          isTimed,
          startedAt: clock.now(),
          utcOffset: clock.utcOffset(),
        };
        const { wakeAfter } = foregroundService;
        unsaved = startSession({ session, database, clock, wakeAfter, onWrite, onEnd: endedByItself });
        sensorSource.stopScan();
        enter('recording', { session, outcome: null });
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
