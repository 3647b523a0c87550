import { excerptOf } from '../rules/charts/thinning';
import { samplesCsvBytes } from '../rules/sharing/samplesCsv';
import { sessionsCsvBytes } from '../rules/sharing/sessionsCsv';
import { limitsOfSession, stretchesOf } from '../rules/stretches';

const SESSIONS_TO_JUDGE_SIZE_BY = 30;

/**
 * A subject is all that a shared text or image says, read once when Share opens. The preview and what is sent both
 * come from it, so they agree though midnight passes or a recording is saved meanwhile.
 */
export const subjectReaders = ({ database, config, sessions, thresholds, trends }) => ({
  async readSessionSubject(id) {
    const session = await sessions.readSession(id);
    const limits = limitsOfSession(session, thresholds.getState().limitsFor(session.profileId));
    const track = await database.samples.read(id);
    const overview = excerptOf(track, { from: 0, to: track.seconds });
    const stretches = stretchesOf(track, limits);
    const { profileId, sampleCount, seconds, summary, tags, note } = session;
    const totals = {
      count: 1,
      sampleCount,
      usualSecond: seconds / 2,
      hasTags: tags.length > 0,
      hasNotes: Boolean(note),
    };
    return { profileId, totals, summary, session, overview, limits, stretches };
  },

  async readRangeSubject(profileId, { from, to, kind, measureKey, tag }) {
    const filter = { kind, tag };
    const dates = trends.reach({ from, to });
    const [totals, { measures, trends: byMeasure }] = await Promise.all([
      database.exports.totals({ profileId, ...dates, ...filter }),
      trends.readRange(profileId, { from, to, ...filter }),
    ]);
    const selection = { profileId, ...dates, ...filter, lastKey: totals.lastKey };
    const ofTests = { ...selection, kind: 'recovery' };
    const withTests = totals.recoveryCount > 0 && !config.regionFeaturesDisabled;
    const [some, [first], [latest]] = await Promise.all([
      database.exports.newest(selection, SESSIONS_TO_JUDGE_SIZE_BY),
      withTests ? database.exports.oldest(ofTests, 1) : [],
      withTests ? database.exports.newest(ofTests, 1) : [],
    ]);
    return {
      profileId,
      totals,
      summary: Object.fromEntries(Object.entries(byMeasure).map(([key, { figures }]) => [key, figures])),
      rangeKey: from ? 'dates' : 'all',
      selection,
      filter,
      some,
      measures,
      chosenKey: measureKey,
      trends: byMeasure,
      tests: withTests && { first, latest },
      withRecovery: !config.regionFeaturesDisabled || totals.recoveryCount > 0,
      limits: thresholds.getState().limitsFor(profileId),
    };
  },
});

/** About how many bytes a subject's CSV will have. `attachment` is 'samples' or 'sessions'. */
export function csvBytes({ session, some, limits }, attachment, options) {
  if (attachment === 'sessions') return sessionsCsvBytes(some, { ...options, limits });
  return samplesCsvBytes(some ?? [session], { withSession: !session });
}
