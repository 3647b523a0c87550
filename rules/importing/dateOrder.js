import { secondsInDay } from 'date-fns/constants';
import { refuseIf } from '../errors';
import { dateOfDay } from '../trends/dateRanges';
import { dayOf } from './dates';

// An order is 'dmy' or 'mdy'.
const ORDERS = ['dmy', 'mdy'];
const AROUND_MIDNIGHT_SECONDS = 300;
const EARLIEST_DAY = dayOf(2000, 1, 1);

/** A file from another time zone can be dated tomorrow. */
const isPossible = (day, today) => day >= EARLIEST_DAY && day <= today + 1;

/** The runs whose date is possible in one of `orders`. */
export function withPossibleDates(runs, today, orders = ORDERS) {
  const kept = runs.filter(({ date }) => orders.some((order) => isPossible(date[order], today)));
  const when = (runs[0].date.dmy ?? runs[0].date.mdy) < EARLIEST_DAY ? 'before 2000' : 'in the future';
  refuseIf(kept.length === 0 && `Its dates are ${when}, so the oximeter’s clock was not set right.`);
  return kept;
}

function passesMidnight(runs, order) {
  return runs.slice(1).some(({ date, clocks }, place) => {
    const before = runs[place];
    const elapsed = clocks[0] + secondsInDay - before.clocks.at(-1);
    return date[order] - before.date[order] === 1 && elapsed <= AROUND_MIDNIGHT_SECONDS;
  });
}

/** The day in a name that ends as ViHealth's do, in yyyyMMddHHmmss or in Unix milliseconds. */
function dayInName(name) {
  const digits = /(?:^|\D)(\d{13,14})(?: ?\(\d+\))?(?:\.[a-z]+)*$/i.exec(name)?.[1];
  if (!digits) return null;
  if (digits.length === 13) return Math.floor(digits / 1000 / secondsInDay);
  return dayOf(...[digits.slice(0, 4), digits.slice(4, 6), digits.slice(6, 8)].map(Number));
}

/** The order that is settled by a day over 12, a midnight, the file's name, or a date in the future. Otherwise null. */
export function settleOrder(runs, name, today) {
  // A lone row may have strayed, so it has no say beside others.
  const several = runs.filter(({ clocks }) => clocks.length > 1);
  const trusted = several.length > 0 ? several : runs;
  const [onlyMonthFirst, onlyDayFirst] = ORDERS.map((order) => trusted.find(({ date }) => date[order] === null));
  refuseIf(
    onlyMonthFirst &&
      onlyDayFirst &&
      `Row ${onlyDayFirst.number} has the day before the month, and row ${onlyMonthFirst.number} has it after.`,
  );
  if (onlyMonthFirst || onlyDayFirst) return onlyDayFirst ? 'dmy' : 'mdy';

  const namedDay = dayInName(name);
  const signs = [
    (order) => passesMidnight(runs, order),
    (order) => namedDay !== null && Math.abs(trusted[0].date[order] - namedDay) <= 1,
    (order) => trusted.every(({ date }) => isPossible(date[order], today)),
  ];
  const [settled] = signs.map((sign) => ORDERS.filter(sign)).find((orders) => orders.length === 1) ?? [];
  return settled ?? (trusted.every(({ date }) => date.dmy === date.mdy) ? ORDERS[0] : null);
}

/**
 * The question to ask when a file does not settle its order: a date's `text`, and what that means in each order, as
 * 2026-08-02. Files with the same `likeness` have one header and spell their dates alike, so one answer does for them
 * all.
 */
export function questionOf(runs, name, layout) {
  const { text, dmy, mdy } = runs.find(({ date }) => date.dmy !== date.mdy).date;
  const likeness = [...layout.names, text.replace(/\d{4}/, 'y').replace(/\d+/g, 'n')].join();
  return { name, text, dmy: dateOfDay(dmy), mdy: dateOfDay(mdy), likeness };
}
