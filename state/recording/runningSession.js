import { BACKLOG_WAIT_MS, createBacklogWatch } from '../../rules/recording/backlogWatch';
import { JITTER_MS } from '../../rules/recording/pace';
import { TIMED_SECONDS } from '../../rules/recording/sessionEnd';
import { createTrackBuilder } from '../../rules/recording/trackBuilder';
import { isValidSample } from '../../rules/samples/readings';
import { createArrivalQueue } from './arrivalQueue';

// The reading for a session's last second can come this long after that second began.
const LAST_READING_MS = 2000;
// A phone that has just woken needs this long to hand over the first of its backlog.
const WAKING_MS = 2000;
// With no link, only a timer can find that the clock was set forward.
const LONGEST_WAIT_MS = 60_000;

/**
 * A session that is being recorded, from the moment `origin`, and with the `arrivals` that have come since then. It
 * calls `onEnd` once when it has ended by itself, at its last second or after a break. A backlog could still change
 * either ending, so the decision waits until no backlog can be on its way.
 *
 * While there is no link, only the passing of time can end it. `wakeAfter` is told how long that will take, or null
 * once the link is back.
 */
export function startSession({ session, origin, arrivals, database, clock, wakeAfter, onWrite, onEnd }) {
  const builder = createTrackBuilder(session);
  const queue = createArrivalQueue({ append: database.recordings.appenderFor(session), clock, onWrite });
  const isUpToDate = createBacklogWatch();
  // Working out the outlook goes through every unsettled reading, so it is done again only when it could matter.
  let outlook = builder.outlook();
  let linked = true;
  let lastHeard = 0;
  let finished = null;
  let cancelTimer = null;

  const elapsed = () => clock.steady() - origin;
  const breakAt = () => (outlook.lastValid + 1 + outlook.breakSeconds) * 1000;
  const lastSecondAt = () => outlook.lastSecond * 1000;
  const endsAt = () => Math.min(breakAt(), lastSecondAt() + (outlook.isOver ? 0 : LAST_READING_MS));
  const isBroken = () => breakAt() <= Math.min(lastSecondAt(), elapsed());

  function arrive(reading, at = elapsed()) {
    lastHeard = Math.round(at);
    const arrival = { at: lastHeard, reading };
    builder.add(arrival);
    queue.add(arrival);
  }

  /** What the builder gives, and whether the session `isBroken` off, or else `isComplete` to its last second. */
  function finish() {
    if (finished) return finished;
    cancelTimer?.();
    outlook = builder.outlook();
    const ending = { isBroken: isBroken(), isComplete: !isBroken() && elapsed() >= endsAt() };
    return (finished = { ...outlook, ...ending, ...builder.finish({ keepsTail: !ending.isBroken }) });
  }

  function endIfDue() {
    outlook = builder.outlook();
    if (finished || elapsed() < endsAt()) return;
    finish();
    onEnd();
  }

  /** For when no reading comes. Timers do not count time asleep, so this one is set again whenever the phone wakes. */
  function watch() {
    cancelTimer?.();
    if (finished) return;
    const dueAt = () => Math.max(endsAt(), linked ? lastHeard + BACKLOG_WAIT_MS : 0);
    function onTimer() {
      if (elapsed() >= dueAt()) endIfDue();
      watch();
    }
    const left = dueAt() - elapsed();
    cancelTimer = linked
      ? clock.afterBacklog(Math.max(left, WAKING_MS), onTimer)
      : clock.after(Math.min(left, LONGEST_WAIT_MS), onTimer);
  }

  for (const { reading, at } of arrivals) arrive(reading, at);
  watch();

  return {
    queue,
    elapsed,
    finish,

    /** The elapsed second that a timed reading `countsDownTo`, once it has a valid sample. */
    progress() {
      const { firstValid, lastKept, lastSecond } = outlook;
      if (firstValid < 0) return { countsDownTo: null, isWaitingForPvi: false };
      const minuteEnd = firstValid + TIMED_SECONDS.least;
      const isWaitingForPvi = lastSecond >= minuteEnd && lastKept >= minuteEnd - 1;
      return { countsDownTo: isWaitingForPvi ? lastSecond + 1 : minuteEnd, isWaitingForPvi };
    },

    add(reading) {
      const isInBurst = elapsed() - lastHeard < JITTER_MS;
      arrive(reading);
      // The first valid sample can bring the end forward, and so can a timed reading's PVI. Others only put it off.
      if ((outlook.firstValid < 0 && isValidSample(reading)) || (session.isTimed && !isInBurst)) {
        outlook = builder.outlook();
        watch();
      }
      const noBacklog = isUpToDate(lastHeard, builder.unaccountedFor(lastHeard));
      if (builder.isOver() || (noBacklog && lastHeard >= Math.min(breakAt(), lastSecondAt()))) endIfDue();
    },

    setLinked(value) {
      linked = value;
      arrive(null);
      endIfDue();
      watch();
      if (!finished) wakeAfter(linked ? null : endsAt() - elapsed());
    },

    wake() {
      if (!linked) endIfDue();
      watch();
    },
  };
}
