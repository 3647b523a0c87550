import { dayOfDate } from './dateRanges';
import { mean } from './statistics';

/** A range of more days than this is drawn with a seven-day average. */
const MOST_PLAIN_DAYS = 30;
const WEEK = 7;

/** For each of the days, the average of those within the week that it ends. Null if no week has two. */
function weeklyValues(days) {
  if (!days.some(({ day }, place) => day - days[place - 1]?.day < WEEK)) return null;
  let [first, total] = [0, 0];
  return days.map(({ day, value }, last) => {
    total += value;
    while (days[first].day <= day - WEEK) total -= days[first++].value;
    return { day, value: total / (last - first + 1) };
  });
}

/** Each day has the same weight, however much was recorded on it. */
function figuresOfDays(days) {
  if (days.length === 0) return null;
  const values = days.map(({ value }) => value);
  return { min: Math.min(...values), avg: mean(values), max: Math.max(...values) };
}

/**
 * A measure over `dates`. It takes the days with a session, in those dates and as many before them, and each one's
 * value or null.
 *   days, weekly        `{ day, value }` for each day with data, and its seven-day average in a long range
 *   firstDay, dayCount  the calendar that they lie on
 *   figures             `{ min, avg, max }` over the days, or null
 *   before              the same for the range before, with its number of `days`, or null
 */
export function trendOf(sessionDays, values, dates) {
  const both = sessionDays.map((day, place) => ({ day, value: values[place] })).filter(({ value }) => value !== null);
  const to = dayOfDate(dates.to);
  // All begins with the first session, and is at least a week long.
  const firstDay = dates.from ? dayOfDate(dates.from) : Math.min(sessionDays[0] ?? to, to - WEEK + 1);
  const isInRange = ({ day }) => day >= firstDay;
  const days = both.filter(isInRange);
  const length = to - firstDay + 1;
  const before = figuresOfDays(both.slice(0, both.length - days.length));
  return {
    days,
    weekly: (length > MOST_PLAIN_DAYS && weeklyValues(both)?.filter(isInRange)) || null,
    firstDay,
    dayCount: Math.max(to, days.at(-1)?.day ?? to) - firstDay + 1,
    figures: figuresOfDays(days),
    before: before && { ...before, days: length },
  };
}
