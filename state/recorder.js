import { createStore } from 'zustand/vanilla';
import { explain, refuseIf } from '../rules/errors';
import { PARAMETER } from '../rules/parameters';
import { MIN_VALID_SAMPLES, counts, hasValues, toReading } from '../rules/readings';
import { recoveryResult } from '../rules/recovery';
import { onReturn } from './appState';
import { isProfileChosen } from './profiles';
import { countValidSamples, reopenUnsavedSession, startUnsavedSession } from './unsavedSession';

const LINK_GRACE_MS = 5 * 60_000;
const SAVE_RETRY_MS = 5000;
// Start and Stop share a button, so the second half of a double press lands on the other.
const DOUBLE_PRESS_MS = 500;
// The reading for a session's last second can come this long after that second began.
const LAST_READING_MS = 2000;

export const isRunning = ({ phase }) => phase === 'recording' || phase === 'interrupted';

/**
 * Records spot sessions and recovery tests. Its `phase` is
 *
 * - 'idle', with the `outcome` of the last session
 * - 'recording', or 'interrupted' while the link is down and Save is offered
 * - 'ended' and waiting for Save or Discard, `because` of 'linkLost', 'killed', 'unsaved' or 'undiscarded'
 * - 'closing' while it saves or discards
 *
 * `problem` is the cause of a write that failed and is being tried again.
 */
export const createRecorderStore = ({
  database,
  clock,
  newId,
  sensorSource,
  system,
  config,
  appState,
  profiles,
  live,
  healthSync,
}) =>
  createStore((set, get) => {
    const timers = new Map();
    let unsaved = null;
    let writer = null;
    const leftovers = [];
    const holds = new Set();
    let heldSave = null;
    let linked = false;
    let lastHeard = 0;
    let pressedAt = -Infinity;

    function setTimer(name, cancel) {
      timers.get(name)?.();
      timers.set(name, cancel);
    }

    function enter(phase, change) {
      const wasRunning = isRunning(get());
      if (!isRunning({ phase })) for (const name of timers.keys()) setTimer(name, null);
      set({ phase, ...change });
      if (isRunning(get()) === wasRunning) return;
      system.keepAwake(!wasRunning);
      sensorSource.setNeeded(!wasRunning);
    }

    const isRepeatedPress = () => clock.steady() - pressedAt < DOUBLE_PRESS_MS;

    function offerNextLeftover() {
      const session = leftovers.shift();
      if (!session) return;
      unsaved = reopenUnsavedSession({ session, database });
      writer = database.recordings.writerFor(session);
      enter('ended', { session, because: 'killed' });
    }

    function conclude(outcome) {
      const { id, type } = get().session;
      unsaved.release();
      unsaved = writer = null;
      enter('idle', { session: null, because: null, problem: null, outcome: { ...outcome, sessionId: id, type } });
      offerNextLeftover();
    }

    /** A session that can never be saved is also removed at the next launch, so a failure here loses nothing. */
    const removeUnusable = (id) => database.erasure.removeSession(id).catch(() => {});

    async function save({ atLimit = false } = {}) {
      const { session } = get();
      if (holds.size > 0) {
        heldSave = () => get().session === session && get().phase === 'ended' && save({ atLimit });
        return enter('ended', { because: 'asked' });
      }
      enter('closing');
      try {
        const { results, samples, testSamples } = await unsaved.finish();
        const recovery = session.type === 'recovery' ? recoveryResult(testSamples) : null;
        if (recovery ? recovery.problem : results.validCount < MIN_VALID_SAMPLES) {
          unsaved.release();
          await removeUnusable(session.id);
          return conclude({ kind: 'invalid', validCount: results.validCount, problem: recovery?.problem });
        }
        await writer.save({ samples, results, recovery });
        conclude({ kind: 'saved', seconds: results.seconds, recovery, atLimit });
      } catch (error) {
        enter('ended', { because: 'unsaved', problem: explain(error) });
        return setTimer(
          'save',
          clock.after(SAVE_RETRY_MS, () => save({ atLimit })),
        );
      }
      healthSync.getState().sessionSaved(session);
    }

    /** Readings and returns to the foreground call this too, because timers stop in the background. */
    function endIfAbandoned() {
      if (get().phase !== 'interrupted') return;
      const left = lastHeard + LINK_GRACE_MS - clock.steady();
      if (left > 0) setTimer('grace', clock.after(left, endIfAbandoned));
      else enter('ended', { because: 'linkLost' });
    }

    sensorSource.onFrame((frame) => {
      endIfAbandoned();
      lastHeard = clock.steady();
      if (get().phase === 'interrupted') {
        setTimer('grace', null);
        enter('recording');
      }
      if (get().phase !== 'recording' || !hasValues(frame)) return;
      unsaved.add(toReading(frame));
      if (unsaved.isComplete()) save({ atLimit: true });
    });

    sensorSource.onStatus(({ link }) => {
      if (linked === (link === 'connected')) return;
      linked = !linked;
      if (linked) {
        if (isRunning(get())) unsaved.startLink();
      } else if (get().phase === 'recording' && get().session.type === 'spot') {
        enter('interrupted');
      }
      endIfAbandoned();
    });

    // What became of one person's session is not for the next to see.
    profiles.subscribe(({ activeId }, before) => {
      if (before.activeId && activeId !== before.activeId) set({ outcome: null });
    });

    /** Timers count only the time that the phone is awake, so this is set again on each return to the foreground. */
    function saveAtLimit() {
      const left = unsaved.lastSecond * 1000 + LAST_READING_MS - unsaved.elapsed();
      setTimer(
        'limit',
        clock.afterBacklog(Math.max(left, 500), () => save({ atLimit: true })),
      );
    }

    onReturn(appState, () => {
      endIfAbandoned();
      if (isRunning(get())) saveAtLimit();
    });

    function startProblem(type) {
      if (get().phase !== 'idle') return 'Save or discard the open recording first.';
      if (!isProfileChosen(profiles.getState())) return 'Choose a profile first.';
      if (!linked) return 'Connect your sensor first.';
      if (type === 'spot') return null;
      if (config.regionFeaturesDisabled) return 'The recovery test is not available in this region.';
      return counts(live.getState().reading, PARAMETER.pr) ? null : 'Wait until your pulse shows.';
    }

    return {
      phase: 'idle',
      session: null,
      because: null,
      problem: null,
      outcome: null,
      screenMustStayOn: false,
      holdSave() {
        const hold = {};
        holds.add(hold);
        return () => holds.delete(hold) && holds.size === 0 && heldSave?.();
      },
      isRunning: () => isRunning(get()),
      elapsedMs: () => unsaved?.elapsed?.() ?? 0,
      dismissOutcome: () => set({ outcome: null }),

      async load() {
        for (const session of await database.recordings.unfinished()) {
          const validCount = session.type === 'spot' ? await countValidSamples(database, session.id) : 0;
          if (validCount >= MIN_VALID_SAMPLES) {
            leftovers.push(session);
          } else {
            await removeUnusable(session.id);
            set({ outcome: { kind: session.type === 'spot' ? 'invalid' : 'killed', type: session.type, validCount } });
          }
        }
        offerNextLeftover();
      },

      async start(type = 'spot') {
        if ((isRunning(get()) && get().session.type === type) || isRepeatedPress()) return;
        refuseIf(startProblem(type));
        pressedAt = lastHeard = clock.steady();
        const session = {
          id: newId(),
          profileId: profiles.getState().activeId,
          deviceId: sensorSource.getStatus().sensor.id,
          type,
          startedAt: clock.now(),
          utcOffset: clock.utcOffset(),
        };
        const onWrite = (error) => {
          const problem = error && explain(error);
          if (problem !== get().problem && get().because !== 'unsaved') set({ problem });
        };
        writer = database.recordings.writerFor(session);
        unsaved = startUnsavedSession({ session, writer, clock, onWrite });
        sensorSource.stopScan();
        enter('recording', { session, outcome: null });
        saveAtLimit();
      },

      /** Stop, and Save in an offer. */
      async stop() {
        if (['idle', 'closing'].includes(get().phase) || isRepeatedPress()) return;
        pressedAt = clock.steady();
        await save();
      },

      async discard() {
        if (['idle', 'closing'].includes(get().phase)) return;
        enter('closing');
        try {
          // Writes that are under way come first in the queue; later ones would bring the session back.
          unsaved.release();
          await database.erasure.removeSession(get().session.id);
        } catch (error) {
          enter('ended', { because: 'undiscarded', problem: null });
          unsaved.resume();
          throw error;
        }
        conclude({ kind: 'discarded' });
      },
    };
  });
