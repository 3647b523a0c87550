import { millisecondsInMinute } from 'date-fns/constants';
import { localDate } from '../../rules/text/time';
import { addDays, datesBefore, queryDatesOf } from '../../rules/trends/dateRanges';
import { findingsOf } from '../../rules/trends/findings';
import { sumUpRange } from '../../rules/trends/trends';
import { USUAL, besideUsual, describeNoRange } from '../../rules/trends/usualRange';

/** Reads over many sessions, always of one kind and by today's limits. */
export function createTrends({ database, clock, thresholds }) {
  const { between, earlier, opening, saveChoice, saveTag } = database.trends;
  const limitsFor = (profileId) => thresholds.getState().limitsFor(profileId);
  const today = () => localDate(clock.now(), clock.utcOffset());
  const endOf = (date) => Date.parse(addDays(date, 1)) - clock.utcOffset() * millisecondsInMinute;

  /** The sessions that make the usual range as it stood at the end of a date, or stands now. */
  const readRecent = (profileId, kind, date = today()) =>
    earlier(profileId, kind, limitsFor(profileId), date < today() ? endOf(date) : clock.now() + 1);

  /** See `sumUpRange`. `from` is null for All. */
  async function readTrends(profileId, { kind, from, to, tag = null }) {
    const dates = { from, to };
    const limits = limitsFor(profileId);
    const reach = queryDatesOf({ from: datesBefore(dates)?.from, to }, today());
    return sumUpRange(await between(profileId, kind, limits, reach), { kind, dates, tag, limits });
  }

  return {
    today,
    reach: (dates) => queryDatesOf(dates, today()),
    readOpening: opening,
    readRecent,
    readTrends,
    saveChoice,
    saveTag,

    /** Returns a function that cancels. */
    atMidnight: (run) => clock.after(endOf(today()) - clock.now(), run),

    async readRange(profileId, selection) {
      const range = await readTrends(profileId, selection);
      return { ...range, findings: findingsOf(range) };
    },

    /** A session's measures beside the `usual`, with a `note` if it has no usual range. */
    async readUsual(session) {
      const { profileId, kind, startedAt } = session;
      if (kind === 'recovery') return { usual: {}, note: null };
      const limits = limitsFor(profileId);
      const before = await earlier(profileId, kind, limits, startedAt);
      const usual = besideUsual(session, before, limits);
      if (before.length >= USUAL.needs) return { usual, note: null };
      return { usual, note: describeNoRange(kind, before.length, (await readRecent(profileId, kind)).length) };
    },
  };
}
