import { MIN_VALID_SAMPLES } from '../../rules/readings';
import { formatDateAndTime, formatDuration } from '../../rules/time';

export const KEEP_SCREEN_ON = 'Keep the screen on and this app open, or the recording may pause.';

const INTERRUPTIONS = {
  disconnected: 'The sensor disconnected.',
  turnedOff: 'The sensor disconnected, as it does when the finger is out.',
  silent: 'The sensor stopped sending.',
};

const OFFERS = {
  break: ({ breakSeconds }) =>
    `The recording ended at its last valid reading, because none came for ${breakSeconds / 60} minutes.`,
  killed({ startedAt, utcOffset, seconds, isDamaged }) {
    const when = formatDateAndTime(startedAt, utcOffset);
    return isDamaged
      ? `The app closed during a recording (${when}). Part of it is damaged, but the rest can be kept.`
      : `The app closed during a recording (${when}, ${formatDuration(seconds)}).`;
  },
  undiscarded: () => 'The recording has stopped, but could not be discarded.',
};

/** What the user must know or answer about the open recording, or null. `name` is that of its profile. */
export function describeRecorder({ phase, because, problem, session }, name) {
  if (problem)
    return `Not stored yet. ${problem} Your readings are kept while the app stays open, and it keeps trying.`;
  if (phase === 'interrupted')
    return `${INTERRUPTIONS[because]} Save for ${name} now, or wait: recording goes on if it comes back.`;
  if (phase !== 'ended' || !OFFERS[because]) return null;
  return `${OFFERS[because](session)} Save it for ${name}?`;
}

const OUTCOMES = {
  spot: {
    saved: ({ atLimit, seconds }) =>
      atLimit ? 'Stopped and saved at the 24-hour limit.' : `Saved: ${formatDuration(seconds)}.`,
    invalid: ({ validCount }) =>
      `Not saved: a recording needs ${MIN_VALID_SAMPLES} valid readings, and this one had ${validCount}.`,
    discarded: () => 'Recording discarded.',
  },
  recovery: {
    saved: () => 'Recovery test saved.',
    invalid: ({ problem }) => `Recovery test not saved. ${problem}`,
    discarded: () => 'Recovery test cancelled. Nothing was saved.',
    killed: () => 'The app closed during a recovery test, so the test was not saved.',
  },
};

export const describeOutcome = (outcome) => OUTCOMES[outcome.type][outcome.kind](outcome);
