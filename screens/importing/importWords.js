import { SHORTEST_REMAINDER_SECONDS } from '../../rules/importing/overlap';
import { MIN_VALID_SAMPLES } from '../../rules/samples/readings';
import { localDate } from '../../rules/text/time';
import { plural } from '../../rules/text/wording';
import { datesInWords } from '../../rules/trends/trendWords';

const LEFT_OUT = {
  coveredSessions: (count) => `${plural(count, 'session')} already here, or twice in these files`,
  cutSessions: (count) => `Part of ${plural(count, 'session')}, already here or twice in these files`,
  shortRemainders: (count) => `${plural(count, 'remainder')} of under ${SHORTEST_REMAINDER_SECONDS / 60} minutes`,
  shortSessions: (count) => `${plural(count, 'session')} of under ${MIN_VALID_SAMPLES} seconds`,
  strayRows: (count) => `${plural(count, 'row')} with a repeated or misplaced time`,
  unreadRows: (count) => `${plural(count, 'row')} that could not be read, at the end of a file`,
};

export function describeLeftOut(counts) {
  const lines = Object.keys(LEFT_OUT).flatMap((what) => (counts[what] > 0 ? LEFT_OUT[what](counts[what]) : []));
  return lines.length > 0 && ['Left out:', ...lines].join('\n');
}

/** From the date on which the first session began, to that on which the last ended. */
export function describeDates(sessions) {
  const inOrder = [...sessions].sort((a, b) => a.startedAt - b.startedAt);
  const [first, last] = [inOrder[0], inOrder.at(-1)];
  const lastSecondAt = last.startedAt + (last.seconds - 1) * 1000;
  return datesInWords({
    from: localDate(first.startedAt, first.utcOffset),
    to: localDate(lastSecondAt, last.utcOffset),
  });
}

export function undoWarning(sessions) {
  const noted = sessions.filter(({ note, tags }) => note || tags.length > 0).length;
  const which = sessions.length > 1 ? `${noted} of them` : 'it';
  const since = noted > 0 ? ` You have since added a note or tag to ${which}.` : '';
  return `This deletes ${plural(sessions.length, 'session')}, dated ${describeDates(sessions)}.${since}`;
}

const UNGRADED = { high: 'counts as high confidence', low: 'is shown dim and left out of averages' };

export function describeUngraded(parameters) {
  const results = parameters.map(({ label, confidence }) => `${label} ${UNGRADED[confidence.whenAbsent]}`);
  return `The files give no confidence, so ${results.join(', and ')}.`;
}
