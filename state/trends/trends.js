import { millisecondsInMinute } from 'date-fns/constants';
import { limitsAtEffort } from '../../rules/limits/thresholds';
import { wholeNight } from '../../rules/sessions/nights';
import { localDate } from '../../rules/text/time';
import { addDays, dateOfDay, datesBefore, queryDatesOf } from '../../rules/trends/dateRanges';
import { compareTags, findingsAmong } from '../../rules/trends/findings';
import { measuresOf } from '../../rules/trends/measures';
import { trendOf } from '../../rules/trends/trends';
import { USUAL, besideUsual, describeNoRange, hasUsual, hasUsualRange, usualOf } from '../../rules/trends/usualRange';
import { createPacedJob } from '../storage/pacedJob';

/**
 * Reads over many sessions, always of one kind and by today's limits. A `filter` is `{ kind, from, to, tag }`, with
 * `from` null for All.
 */
export function createTrends({ database, clock, thresholds }) {
  const { daily, tagged, counts, earlier, otherParts, opening, saveChoice } = database.trends;
  const today = () => localDate(clock.now(), clock.utcOffset());
  const endOf = (date) => Date.parse(addDays(date, 1)) - clock.utcOffset() * millisecondsInMinute;
  const reach = (dates) => queryDatesOf(dates, today());

  function select(profileId, { kind, tag, from, to = today() }) {
    const inForce = thresholds.getState().limitsFor(profileId);
    const limits = kind === 'workout' ? limitsAtEffort(inForce) : inForce;
    return { profileId, kind, tag, limits, measures: measuresOf(kind, limits), ...reach({ from, to }) };
  }

  /** What makes the usual as it stood at the end of the selection's dates, or stands now. */
  const readRecent = (selection) =>
    earlier(selection, { at: Math.min(endOf(selection.to), clock.now() + 1), date: addDays(selection.to, 1) });

  /**
   * A range: the `count` of its sessions or whole nights, the `measures` that any of them has, and `trends` by key, for
   * each measure that `isWanted`. A trend is what `trendOf` gives, with its own `count`. Under a tag, `without` is the
   * trend of the other sessions.
   */
  async function readTrends(profileId, { kind, from, to, tag = null }, isWanted = () => true) {
    const dates = { from, to };
    const selection = select(profileId, { kind, tag, ...dates });
    const wanted = selection.measures.filter(isWanted);

    async function readSide(isWithout) {
      const [counted, lists] = await Promise.all([
        counts({ ...selection, isWithout }),
        daily({ ...selection, isWithout, measures: wanted, ...reach({ from: datesBefore(dates)?.from, to }) }),
      ]);
      return {
        counted,
        trendFor: (key) => ({ ...trendOf(lists.days, lists.values[key], dates), count: counted[key] }),
      };
    }

    const [{ counted, trendFor }, others] = await Promise.all([readSide(false), tag ? readSide(true) : null]);
    const trends = wanted.map(({ key }) => [key, { ...trendFor(key), without: others?.trendFor(key) }]);
    const measures = selection.measures.filter(({ key }) => counted[key] > 0);
    const { limits } = selection;
    return { kind, dates, tag, limits, count: counted.all, measures, trends: Object.fromEntries(trends) };
  }

  /** See `findingsAmong`. Years of sessions take a while, so the work takes turns with the screen. */
  async function readFindings(profileId, filter) {
    const sessions = await tagged(select(profileId, { ...filter, tag: null }));
    const job = createPacedJob(clock, () => {});
    const comparisons = [];
    for (const comparison of compareTags(sessions)) {
      comparisons.push(comparison);
      await job.between(0);
    }
    return findingsAmong(comparisons, filter.tag);
  }

  return {
    today,
    reach,
    readOpening: opening,
    readTrends,
    readFindings,
    saveChoice,

    /** Returns a function that cancels. */
    atMidnight: (run) => clock.after(endOf(today()) - clock.now(), run),

    readRange: async (profileId, filter) => ({
      ...(await readTrends(profileId, filter)),
      findings: await readFindings(profileId, filter),
    }),

    /** The last date of all on which the filter's kind and tag have that measure, or null. */
    async readLatestDate(profileId, { kind, tag }, measure) {
      const { days, values } = await daily({ ...select(profileId, { kind, tag }), measures: [measure] });
      const day = days.findLast((_, place) => values[measure.key][place] !== null);
      return day === undefined ? null : dateOfDay(day);
    },

    /** What `usualOf` gives at the end of the filter's dates. Null for a kind or a measure that has no usual range. */
    async readUsualRange(profileId, filter, measure) {
      if (!hasUsual(filter.kind) || !hasUsualRange(measure)) return null;
      const recent = await readRecent({ ...select(profileId, filter), measures: [measure] });
      return usualOf(measure, recent[measure.key]);
    },

    /** A session's measures beside the `usual`, with a `note` if it is too early. A Night's are its whole `night`'s. */
    async readUsual(session) {
      const { profileId, kind, startedAt } = session;
      if (!hasUsual(kind)) return { usual: {}, night: null, note: null };
      const selection = select(profileId, { kind });
      const [before, others] = await Promise.all([
        earlier(selection, { at: startedAt, date: session.localDate }),
        kind === 'night' ? otherParts(session) : null,
      ]);
      const night = others && wholeNight([session, ...others].sort((a, b) => a.startedAt - b.startedAt));
      const usual = besideUsual(night ?? session, before, selection.limits);
      if (before.pr.length >= USUAL.needs) return { usual, night, note: null };
      return { usual, night, note: describeNoRange(kind, before.pr.length, (await readRecent(selection)).pr.length) };
    },
  };
}
