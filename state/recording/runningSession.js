import { recoveryResult } from '../../rules/recovery';
import { BACKLOG_WAIT_MS, createBacklogWatch } from '../../rules/sampling/backlogWatch';
import { createSampler } from '../../rules/sampling/sampler';
import { LAST_SECOND, breakSecondsAfter, createTrimmingSummariser } from '../../rules/sessionEnd';
import { createSampleQueue } from './sampleQueue';

// The reading for a session's last second can come this long after that second began.
const LAST_READING_MS = 2000;

/**
 * A session that is being recorded. It calls `onEnd` once when it has ended by itself: with `{}` at its last second, or
 * `{ breakSeconds, results }` after a break. A backlog could change either, so both are judged only when none can come.
 */
export function startSession({ session, database, clock, onWrite, onEnd }) {
  const origin = clock.steady();
  const lastSecond = LAST_SECOND[session.type];
  const writer = database.recordings.writerFor(session);
  const summariser = createTrimmingSummariser();
  const isUpToDate = createBacklogWatch();
  const testSamples = [];
  let linked = true;
  let lastHeard = 0;
  let stopped = false;
  let cancelTimer = null;

  const sampler = createSampler({
    lastSecond,
    onSettled(sample) {
      summariser.add(sample);
      queue.hold(sample);
      if (session.type === 'recovery') testSamples.push(sample);
    },
  });
  const queue = createSampleQueue({ writer, clock, pendingFrom: sampler.pendingFrom, onWrite });

  const elapsed = () => clock.steady() - origin;
  const store = () => queue.changedFrom(sampler.takeChangedFrom());
  const breakSeconds = () => breakSecondsAfter(sampler.lastValidSecond());
  const breakAt = () => (sampler.lastValidSecond() + 1 + breakSeconds()) * 1000;
  const limitAt = () => lastSecond * 1000 + (sampler.newestSecond() >= lastSecond ? 0 : LAST_READING_MS);
  const endsAt = () => Math.min(breakAt(), limitAt());
  const endsInBreak = () => breakAt() < limitAt() && breakAt() <= elapsed();

  function settle() {
    sampler.settleAll();
    store();
  }

  function stop() {
    if (stopped) return;
    stopped = true;
    cancelTimer?.();
    settle();
    if (!endsInBreak()) summariser.keepTail();
  }

  function endIfDue() {
    if (stopped || elapsed() < endsAt()) return;
    settle();
    if (elapsed() < endsAt()) return;
    stop();
    onEnd(endsInBreak() ? { breakSeconds: breakSeconds(), results: summariser.result() } : {});
  }

  /** For when no reading comes. Timers count only the time that the phone is awake, so waking sets this again. */
  function watch() {
    cancelTimer?.();
    if (stopped) return;
    const dueAt = () => Math.max(endsAt(), linked ? lastHeard + BACKLOG_WAIT_MS : 0);
    const after = linked ? clock.afterBacklog : clock.after;
    cancelTimer = after(dueAt() - elapsed(), () => {
      if (elapsed() >= dueAt()) endIfDue();
      watch();
    });
  }

  function wake() {
    if (!linked) endIfDue();
    watch();
  }

  watch();

  return {
    elapsed,
    wake,
    stop,
    release: queue.release,
    resume: queue.resume,

    add(reading) {
      lastHeard = elapsed();
      sampler.add(reading, lastHeard);
      store();
      const isPastEnd = sampler.settledSecond() * 1000 >= endsAt();
      if (isUpToDate(lastHeard, sampler.unaccountedFor(lastHeard)) || isPastEnd) endIfDue();
    },

    /** No backlog outlives its link. */
    setLinked(value) {
      linked = value;
      lastHeard = elapsed();
      sampler.startLink(lastHeard);
      store();
      endIfDue();
      watch();
    },

    async finish() {
      const results = summariser.result();
      const recovery = session.type === 'recovery' ? recoveryResult(testSamples) : null;
      return { results, recovery, save: () => writer.save({ ...queue.unwritten(), results, recovery }) };
    },
  };
}
