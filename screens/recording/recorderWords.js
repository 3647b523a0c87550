import { TIMED_BREAK_SECONDS } from '../../rules/recording/sessionEnd';
import { MIN_VALID_SAMPLES } from '../../rules/samples/readings';
import { formatDateAndTime, formatDuration } from '../../rules/text/time';

export const KEEP_SCREEN_ON = 'Keep the screen on and this app open, or the recording may pause.';

const INTERRUPTIONS = {
  disconnected: 'The sensor disconnected.',
  turnedOff: 'The sensor disconnected, as it does when the finger is out.',
  silent: 'The sensor stopped sending.',
};

// Waiting does not help with these.
const RADIO_PROBLEMS = {
  bluetoothOff: 'Bluetooth is off. Turn it on',
  bluetoothDenied: 'This app may not use Bluetooth. Allow it',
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
  if (phase === 'interrupted' && RADIO_PROBLEMS[because])
    return `${RADIO_PROBLEMS[because]} to go on recording, or save for ${name} now.`;
  if (phase === 'interrupted')
    return `${INTERRUPTIONS[because]} Save for ${name} now, or wait: recording goes on if it comes back.`;
  if (phase !== 'ended' || !OFFERS[because]) return null;
  return `${OFFERS[because](session)} Save it for ${name}?`;
}

/** The open session's state in a few words. */
export function headlineOf({ phase, because, problem, session }) {
  if (session?.type === 'recovery') return phase === 'recording' ? 'Recovery test running' : 'Recovery test';
  if (problem) return 'Recording not stored yet';
  if (phase === 'interrupted')
    return RADIO_PROBLEMS[because] ? 'Recording needs Bluetooth' : 'Sensor disconnected: save or wait';
  if (phase === 'ended') return 'A recording is waiting to be saved';
  return session?.isTimed ? 'Timed reading' : 'Recording';
}

const OUTCOMES = {
  spot: {
    saved({ atLimit, cutShort, seconds }) {
      if (atLimit) return 'Stopped and saved at the 24-hour limit.';
      if (!cutShort) return `Saved: ${formatDuration(seconds)}.`;
      return `Saved, but cut short at ${formatDuration(seconds)}: the signal was lost for over ${TIMED_BREAK_SECONDS} seconds.`;
    },
    invalid: ({ gaveUp, validCount }) =>
      gaveUp
        ? 'Not saved: no valid reading came for a minute. Put your finger in, keep still and try again.'
        : `Not saved: a recording needs ${MIN_VALID_SAMPLES} valid readings, and this one had ${validCount}.`,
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
