import { secondsInDay } from 'date-fns/constants';
import { refuseIf } from '../errors';
import { dateOfDay } from '../trends/dateRanges';
import { dayOf } from './dates';

// An order is 'dmy' or 'mdy'.
const ORDERS = ['dmy', 'mdy'];
const AROUND_MIDNIGHT_SECONDS = 3600;
const EARLIEST_DAY = dayOf(2000, 1, 1);

const daysOf = ({ date }) => ORDERS.map((order) => date[order]).filter((day) => day !== null);
const areNear = (a, b) => daysOf(a).some((day) => daysOf(b).some((other) => Math.abs(day - other) <= 1));

/** Drops rows from a clock that was never set, and a lone row whose date is far from those around it. */
export function withoutStrayDates(runs) {
  const dated = runs.filter((run) => daysOf(run)[0] >= EARLIEST_DAY);
  refuseIf(dated.length === 0 && 'Its dates are before 2000, so the oximeter’s clock was not set.');
  return dated.filter((run, place) => {
    const around = [dated[place - 1], dated[place + 1]].filter(Boolean);
    return run.to - run.from > 1 || around.length === 0 || around.some((other) => areNear(run, other));
  });
}

function isTurnOfDay(before, after) {
  const elapsed = after.table.clocks[after.from] + secondsInDay - before.table.clocks[before.to - 1];
  return !after.followsHeading && elapsed <= AROUND_MIDNIGHT_SECONDS;
}

/** The day in a name that ends as ViHealth's do, in yyyyMMddHHmmss or in Unix milliseconds. */
function dayInName(name) {
  const digits = /(?:^|\D)(\d{13,14})(?: ?\(\d+\))?(?:\.[a-z]+)*$/i.exec(name)?.[1];
  if (!digits) return null;
  if (digits.length === 13) return Math.floor(digits / 1000 / secondsInDay);
  return dayOf(...[digits.slice(0, 4), digits.slice(4, 6), digits.slice(6, 8)].map(Number));
}

/** The order that the file itself settles: by a day over 12, by a midnight, or by its name. Null if nothing does. */
export function settleOrder(runs, name) {
  if (runs.every(({ date }) => date.dmy === date.mdy)) return ORDERS[0];
  const [onlyMonthFirst, onlyDayFirst] = ORDERS.map((order) => runs.find(({ date }) => date[order] === null));
  refuseIf(
    onlyMonthFirst &&
      onlyDayFirst &&
      `Row ${onlyDayFirst.number} has the day before the month, and row ${onlyMonthFirst.number} has it after.`,
  );
  if (onlyMonthFirst || onlyDayFirst) return onlyDayFirst ? 'dmy' : 'mdy';

  const namedDay = dayInName(name);
  const signs = [
    (order) =>
      runs.some((run, place) => {
        const before = runs[place - 1];
        return before && run.date[order] - before.date[order] === 1 && isTurnOfDay(before, run);
      }),
    (order) => namedDay !== null && Math.abs(runs[0].date[order] - namedDay) <= 1,
  ];
  return signs.map((sign) => ORDERS.filter(sign)).find((orders) => orders.length === 1)?.[0] ?? null;
}

/**
 * The question to ask when a file does not settle its order: a date's `text`, and what that means in each order, as
 * 2026-08-02. Files with the same `likeness` have one header and spell their dates alike, so one answer does for them
 * all.
 */
export function questionOf(runs, layout) {
  const { text, dmy, mdy } = runs.find(({ date }) => date.dmy !== date.mdy).date;

  const likeness = [...layout.names, text.replace(/\d{4}/, 'y').replace(/\d+/g, 'n')].join();
  return { text, dmy: dateOfDay(dmy), mdy: dateOfDay(mdy), likeness };
}
