import { MIN_VALID_SAMPLES } from '../../rules/samples/readings';
import { formatDate } from '../../rules/text/time';
import { plural } from '../../rules/text/wording';

const LEFT_OUT = {
  coveredSessions: (count) => `${plural(count, 'session')} already here, or twice in these files`,
  cutSessions: (count) => `Part of ${plural(count, 'session')}, already here or twice in these files`,
  shortSessions: (count) => `${plural(count, 'session')} of under ${MIN_VALID_SAMPLES} seconds`,
  strayRows: (count) => `${plural(count, 'row')} with a repeated or misplaced time`,
  unreadRows: (count) => `${plural(count, 'row')} that could not be read, at the end of a file`,
};

export const leftOutLines = (counts) =>
  Object.keys(LEFT_OUT)
    .filter((what) => counts[what] > 0)
    .map((what) => LEFT_OUT[what](counts[what]));

/** From the first date to the last. */
export function describeDates(sessions) {
  const inOrder = [...sessions].sort((a, b) => a.startedAt - b.startedAt);
  const ends = [inOrder[0], inOrder.at(-1)].map(({ startedAt, utcOffset }) => formatDate(startedAt, utcOffset));
  return [...new Set(ends)].join(' – ');
}

export function undoWarning(sessions) {
  const noted = sessions.filter(({ note, tags }) => note || tags.length > 0).length;
  const gone = `${plural(sessions.length, 'session')} of ${describeDates(sessions)} will be deleted.`;
  return noted
    ? `${gone} You have since added a note or tag to ${sessions.length > 1 ? `${noted} of them` : 'it'}.`
    : gone;
}

export const ungradedLine = ({ label, confidence }) =>
  confidence.whenAbsent === 'high'
    ? `The files give no confidence for ${label}, so it counts as high confidence.`
    : `The files give no confidence for ${label}, so it is shown dim and left out of averages.`;
