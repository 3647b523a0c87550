import { createQueue } from '../../rules/queue';
import { KEPT_EVENTS, codeOf } from '../../rules/sensors/linkEvents';

/** What happened on the way to the sensor and the health store, kept across launches for the sensor report. */
export function createEventLog({ database, clock, sensorSource }) {
  // Written with the first event, so a launch that never touches the sensor writes nothing.
  let unwritten = [{ at: clock.now(), what: 'launch', code: '' }];
  const inTurn = createQueue();

  /** What comes during a write goes in the next. After a failure the events wait, in memory, for the next event. */
  async function write() {
    const batch = unwritten.splice(0);
    if (batch.length === 0) return;
    await database.linkEvents.append(batch).catch(() => {
      unwritten = [...batch, ...unwritten].slice(-KEPT_EVENTS);
    });
  }

  /** `what` is a fixed phrase, and `cause` an error or a fixed word: never a reading, a name or an address. */
  function note(what, cause) {
    unwritten.push({ at: clock.now(), what, code: codeOf(cause) });
    inTurn(write);
  }

  sensorSource.onEvent(({ what, cause }) => note(what, cause));

  /** Oldest first. */
  const read = () => inTurn(async () => [...(await database.linkEvents.list()), ...unwritten].slice(-KEPT_EVENTS));

  return { note, read };
}
