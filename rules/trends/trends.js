import { dayOfDate } from './dateRanges';
import { measuresOf } from './measures';
import { clearDifference, comparer, mean } from './statistics';

/** A range of more days than this is drawn with a seven-day average. */
const MOST_PLAIN_DAYS = 30;
const WEEK = 7;

const JOIN = {
  mean: (day, value, weight) => day.value + ((value - day.value) * weight) / day.weight,
  min: (day, value) => Math.min(day.value, value),
  sum: (day, value) => day.value + value,
};

/** `{ day, value }` for each date that has one. The sessions come in the order of their `day`. */
function dailyValues(sessions, measure, limits) {
  const days = [];
  let latest = null;
  for (const session of sessions) {
    const value = measure.valueIn(session, limits);
    if (value === null) continue;
    const weight = measure.weightOf?.(session) ?? 1;
    if (latest?.day === session.day) {
      latest.weight += weight;
      latest.value = JOIN[measure.ofDay](latest, value, weight);
    } else days.push((latest = { day: session.day, value, weight }));
  }
  return days;
}

const valuesOf = (days) => days.map(({ value }) => value);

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
function figuresOf(days) {
  if (days.length === 0) return null;
  const values = valuesOf(days);
  return { min: Math.min(...values), avg: mean(values), max: Math.max(...values) };
}

/** Compares the last `count` days with the days before them. `tries` is how many measures are compared in all. */
function changeOf(days, count, measure, tries) {
  const places = Array.from({ length: count }, (_, n) => days.length - count + n);
  const comparison = comparer(valuesOf(days), measure.minSpread)(places);
  const before = figuresOf(days.slice(0, -count));
  return { before, hasEnough: Boolean(comparison), clear: comparison && clearDifference(comparison, tries) };
}

/**
 * A measure over `dates`, from the sessions of those dates and of as many before them:
 *   days, weekly        `{ day, value }` for each day with data, and its seven-day average in a long range
 *   firstDay, dayCount  the calendar that they lie on
 *   figures             `{ min, avg, max }` over the days, or null
 *   change              against the range before, `{ days, before, hasEnough, clear }`; null if either range is empty
 */
function trendOf(sessions, measure, { dates, limits, tries }) {
  const both = dailyValues(sessions, measure, limits);
  const to = dayOfDate(dates.to);
  // All begins with the first session, and is at least a week long.
  const firstDay = dates.from ? dayOfDate(dates.from) : Math.min(sessions[0]?.day ?? to, to - WEEK + 1);
  const isInRange = ({ day }) => day >= firstDay;
  const days = both.filter(isInRange);
  const length = to - firstDay + 1;
  const hasBoth = days.length > 0 && days.length < both.length;
  return {
    days,
    weekly: (length > MOST_PLAIN_DAYS && weeklyValues(both)?.filter(isInRange)) || null,
    firstDay,
    dayCount: Math.max(to, days.at(-1)?.day ?? to) - firstDay + 1,
    figures: figuresOf(days),
    change: hasBoth ? { days: length, ...changeOf(both, days.length, measure, tries) } : null,
  };
}

/** Each measure's trend by its key, worked out when it is first asked for. A screen shows only one or two. */
function onDemand(measures, trendFor) {
  const trends = {};
  for (const measure of measures) {
    let trend;
    Object.defineProperty(trends, measure.key, { enumerable: true, get: () => (trend ??= trendFor(measure)) });
  }
  return trends;
}

/**
 * One kind of session over `dates`, perhaps only those with a `tag`. It takes all sessions of that kind in time order,
 * from the start of the range before. It gives the `trends` of the kind's measures, the `measures` that have a value in
 * the range, and the range's `sessions` whatever their tags, of which `count` have the tag.
 */
export function sumUpRange(sessions, { kind, dates, tag, limits }) {
  const firstDay = dates.from ? dayOfDate(dates.from) : -Infinity;
  const inRange = (some) => some.filter(({ day }) => day >= firstDay);
  const chosen = tag ? sessions.filter(({ tags }) => tags.includes(tag)) : sessions;
  const shown = inRange(chosen);
  const ofKind = measuresOf(kind, limits);
  const measures = ofKind.filter((measure) => shown.some((session) => measure.valueIn(session, limits) !== null));
  const trends = onDemand(ofKind, (measure) => trendOf(chosen, measure, { dates, limits, tries: measures.length }));
  return { kind, dates, tag, limits, sessions: inRange(sessions), count: shown.length, measures, trends };
}
