import { createStore } from 'zustand/vanilla';
import { explain, refuseIf } from '../rules/errors';
import { PARAMETER } from '../rules/parameters';
import { counts, hasValues, toReading } from '../rules/readings';
import { sensorOfModel } from '../rules/sensors/catalogue';
import { canBeSaved } from '../rules/sessionEnd';
import { onReturn } from './appState';
import { isProfileChosen } from './profiles';
import { recoverKilledSessions, removeUnusable } from './recording/killedSession';
import { startSession } from './recording/runningSession';
import { createSaveHold } from './recording/saveHold';
import { createWakefulness } from './recording/wakefulness';

const SAVE_RETRY_MS = 5000;
// Start and Stop share a button, so the second half of a double press lands on the other.
const DOUBLE_PRESS_MS = 500;

export const isRunning = ({ phase }) => phase === 'recording' || phase === 'interrupted';

/**
 * Records spot sessions and recovery tests. Its `phase` is
 *
 * - 'idle', with the `outcome` of the last session: 'saved', 'invalid', 'discarded' or (a test) 'killed'
 * - 'recording', or 'interrupted' with Save on offer, `because` the sensor is 'disconnected', 'turnedOff' or 'silent'
 * - 'ended' and waiting, `because` of 'break', 'killed', 'unsaved', 'undiscarded' or 'asked' (whether to discard)
 * - 'closing' while it saves or discards
 *
 * `problem` is the cause of a write that failed and is being tried again.
 */
export const createRecorderStore = ({
  database,
  clock,
  newId,
  sensorSource,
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
    let linked = false;
    let pressedAt = -Infinity;

    const stayAwakeFor = createWakefulness({
      keepAwake,
      foregroundService,
      sensorSource,
      appState,
      onScreenMustStayOn: (screenMustStayOn) => set({ screenMustStayOn }),
    });

    function enter(phase, change) {
      cancelRetry?.();
      saveHold.onRelease(null);
      set({ phase, ...change });
      // The phone must not freeze the app in the middle of a save.
      if (phase !== 'closing') stayAwakeFor(isRunning(get()) ? get().session : null);
    }

    const isRepeatedPress = () => clock.steady() - pressedAt < DOUBLE_PRESS_MS;
    const canBeClosed = () => !['idle', 'closing'].includes(get().phase);

    function offerNextLeftover() {
      unsaved = leftovers.shift() ?? null;
      if (unsaved) enter('ended', { session: unsaved.session, because: 'killed' });
    }

    function conclude(outcome) {
      const { id, type } = get().session;
      enter('idle', { session: null, because: null, problem: null, outcome: { ...outcome, sessionId: id, type } });
      offerNextLeftover();
    }

    /** Writes that are under way come first in the queue; later ones would undo the save or the discard. */
    function close() {
      unsaved.release();
      unsaved.stop();
      enter('closing');
    }

    async function save({ atLimit = false } = {}) {
      const { session } = get();
      close();
      try {
        const finished = await unsaved.finish();
        const { results, recovery } = finished;
        if (!canBeSaved(finished)) {
          await removeUnusable(database, session);
          return conclude({ kind: 'invalid', validCount: results.validCount, problem: recovery?.problem });
        }
        await finished.save();
        conclude({ kind: 'saved', seconds: results.seconds, recovery, atLimit });
      } catch (error) {
        enter('ended', { because: 'unsaved', problem: explain(error) });
        unsaved.resume();
        cancelRetry = clock.after(SAVE_RETRY_MS, () => saveUnlessHeld({ atLimit }));
        return;
      }
      healthSync.getState().sessionSaved(session);
    }

    /** For every save that the user has not just asked for. */
    function saveUnlessHeld(options) {
      if (!saveHold.isHeld()) return save(options);
      if (isRunning(get())) enter('ended', { because: 'asked' });
      saveHold.onRelease(() => save(options));
    }

    function endedByItself({ breakSeconds, results }) {
      if (!breakSeconds) saveUnlessHeld({ atLimit: true });
      else if (!canBeSaved({ results })) saveUnlessHeld();
      else enter('ended', { because: 'break', session: { ...get().session, breakSeconds } });
    }

    sensorSource.onFrame((frame) => {
      if (get().phase === 'interrupted') enter('recording', { because: null });
      if (get().phase === 'recording' && hasValues(frame)) unsaved.add(toReading(frame));
    });

    sensorSource.onStatus(({ link, silent, sensor }) => {
      if (linked === (link === 'connected')) return;
      linked = !linked;
      if (isRunning(get())) unsaved.setLinked(linked);
      if (!isRunning(get()) || get().session.type !== 'spot') return;
      const lostBecause = sensorOfModel(sensor.model).turnsItselfOff ? 'turnedOff' : 'disconnected';
      if (silent) enter('interrupted', { because: 'silent' });
      else if (!linked) enter('interrupted', { because: lostBecause });
    });

    onReturn(appState, () => isRunning(get()) && unsaved.wake());

    // What became of one person's session is not for the next to see.
    profiles.subscribe(({ activeId }, before) => {
      if (before.activeId && activeId !== before.activeId) set({ outcome: null });
    });

    function startProblem(type) {
      if (get().phase !== 'idle') return 'Save or discard the open recording first.';
      if (!isProfileChosen(profiles.getState())) return 'Choose a profile first.';
      if (!linked) return 'Connect your sensor first.';
      if (type === 'spot') return null;
      if (config.regionFeaturesDisabled) return 'The recovery test is not available in this region.';
      return counts(live.getState().reading, PARAMETER.pr) ? null : 'Wait until your pulse shows.';
    }

    function onWrite(error) {
      const problem = error && explain(error);
      if (problem !== get().problem && get().because !== 'unsaved') set({ problem });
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
      dismissOutcome: () => set({ outcome: null }),
      holdSave: saveHold.take,
      onNotificationTap: foregroundService.onOpen,

      async load() {
        const found = await recoverKilledSessions(database);
        leftovers = found.leftovers;
        set({ outcome: found.outcome });
        offerNextLeftover();
      },

      async start(type = 'spot') {
        if ((isRunning(get()) && get().session.type === type) || isRepeatedPress()) return;
        refuseIf(startProblem(type));
        pressedAt = clock.steady();
        const session = {
          id: newId(),
          profileId: profiles.getState().activeId,
          deviceId: sensorSource.getStatus().sensor.id,
          type,
          startedAt: clock.now(),
          utcOffset: clock.utcOffset(),
        };
        unsaved = startSession({ session, database, clock, onWrite, onEnd: endedByItself });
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
            unsaved.resume();
            throw error;
          }
        }
        conclude({ kind: 'discarded' });
      },
    };
  });
