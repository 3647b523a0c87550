import { READING_LIFETIME_MS } from '../samples/readings';
import { createBacklogWatch } from './backlogWatch';
import { FASTEST_MS, JITTER_MS, createPace } from './pace';

// A backlog that lost some readings never catches up fully. It counts as over once this many readings in a row have
// come at the normal pace.
const ON_TIME_READINGS = 3;

/**
 * Gives a function to call with the arrival of each reading on one link. That tells whether the reading was held up for
 * too long to be current: time is missing before it, and readings are coming faster than they can be measured.
 */
export function createLatenessWatch() {
  const pace = createPace();
  const isUpToDate = createBacklogWatch();
  let lastAt = null;
  let behind = 0;
  let furthestBehind = 0;
  let sinceGain = Infinity;

  return (at) => {
    const spacing = lastAt === null ? pace.period() : at - lastAt;
    lastAt = at;
    behind = Math.max(0, behind + spacing - pace.period());
    const hasGained = spacing < FASTEST_MS || furthestBehind - behind > JITTER_MS;
    sinceGain = hasGained ? 0 : sinceGain + 1;
    furthestBehind = hasGained ? behind : Math.max(furthestBehind, behind);
    if (isUpToDate(at, behind)) behind = furthestBehind = 0;

    if (behind === 0) pace.learn(spacing);
    return behind > READING_LIFETIME_MS && sinceGain < ON_TIME_READINGS;
  };
}
