import { groupBy } from '../groupBy';
import { mapParameters } from '../parameters';
import { sum } from '../trends/statistics';

// A night is the sleep that leads to one morning. Its parts are the Night sessions of that date.

function mergeFigures(figures) {
  if (figures.length === 0) return null;
  const count = sum(figures.map((one) => one.count));
  return {
    min: Math.min(...figures.map(({ min }) => min)),
    avg: sum(figures.map((one) => one.avg * one.count)) / count,
    max: Math.max(...figures.map(({ max }) => max)),
    count,
  };
}

function mergeTimesBelow(parts) {
  const below = [];
  for (const [place, [seconds, times]] of parts.flatMap(({ spo2Below }) => Object.entries(spo2Below))) {
    const [secondsSoFar, timesSoFar] = below[place] ?? [0, 0];
    below[place] = [secondsSoFar + seconds, timesSoFar + times];
  }
  return below;
}

/** One night in the shape of a session, from its `parts` in time order. Its `seconds` leave out the breaks. */
export function wholeNight(parts) {
  if (parts.length === 1) return { ...parts[0], parts };
  return {
    ...parts[0],
    parts,
    endedAt: parts.at(-1).endedAt,
    seconds: sum(parts.map(({ seconds }) => seconds)),
    validCount: sum(parts.map(({ validCount }) => validCount)),
    isTrimmed: parts.some(({ isTrimmed }) => isTrimmed),
    summary: mapParameters(({ key }) => mergeFigures(parts.flatMap(({ summary }) => summary[key] ?? []))),
    spo2Below: mergeTimesBelow(parts),
    tags: [...new Set(parts.flatMap(({ tags }) => tags))],
  };
}

/** Night sessions in time order, as one night for each date. */
export const wholeNights = (sessions) => [...groupBy(sessions, ({ localDate }) => localDate).values()].map(wholeNight);
