import { MIN_VALID_SAMPLES } from '../../rules/readings';
import { formatDateAndTime, formatDuration } from '../../rules/time';

const OFFERS = {
  linkLost: () => 'The sensor was away for 5 minutes, so the recording ended at its last reading. Save it?',
  killed: ({ startedAt, utcOffset, seconds }) =>
    `The app closed during a recording (${formatDateAndTime(startedAt, utcOffset)}, ${formatDuration(seconds)}). Save it?`,
  undiscarded: () => 'The recording has stopped, but could not be discarded. Save it, or try again.',
};

/** What the user must know or answer about the open recording, or null. */
export function describeRecorder({ phase, because, problem, session }) {
  if (problem)
    return `Not stored yet. ${problem} Your readings are kept while the app stays open, and it keeps trying.`;
  if (phase === 'interrupted') return 'The sensor disconnected. Save now, or wait: recording goes on if it comes back.';
  return OFFERS[because]?.(session) ?? null;
}

export function describeOutcome({ kind, atLimit, seconds, validCount }) {
  if (kind === 'discarded') return 'Recording discarded.';
  if (kind === 'invalid')
    return `Not saved: a recording needs ${MIN_VALID_SAMPLES} valid readings, and this one had ${validCount}.`;
  return atLimit ? 'Stopped and saved at the 24-hour limit.' : `Saved: ${formatDuration(seconds)}.`;
}
