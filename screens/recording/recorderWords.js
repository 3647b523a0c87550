import { PARAMETERS_WITH_CONFIDENCE } from '../../rules/parameters';
import { MIN_VALID_SAMPLES } from '../../rules/samples/readings';
import { formatDateAndTime, formatDuration } from '../../rules/text/time';
import { listed } from '../../rules/text/wording';

export const PVI_WAIT = { title: 'Waiting for PVI', text: 'Stay as you are, still and silent, and breathe steadily.' };

// Why a session waits.
const CAUSES = {
  disconnected: 'The sensor disconnected.',
  turnedOff: 'The sensor disconnected, as it does when the finger is out.',
  silent: 'The sensor stopped sending.',
  bluetoothOff: 'Bluetooth is off.',
  bluetoothDenied: 'This app may not use Bluetooth.',
};

// Waiting does not help with these.
const REMEDIES = { bluetoothOff: 'Turn it on', bluetoothDenied: 'Allow it' };

// Why a timed reading was cut short.
const PAST_CAUSES = {
  ...CAUSES,
  bluetoothOff: 'Bluetooth was turned off.',
  bluetoothDenied: 'The app lost its permission to use Bluetooth.',
  poorSignal: 'The signal was poor, or the finger was out.',
  killed: 'The app closed.',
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
export function describeRecorder({ phase, because, problem, session, screenMustStayOn }, name) {
  if (problem)
    return `Not stored yet. ${problem} Your readings are kept while the app stays open, and it keeps trying.`;
  if (phase === 'interrupted' && REMEDIES[because])
    return `${CAUSES[because]} ${REMEDIES[because]} to go on recording, or save for ${name} now.`;
  if (phase === 'interrupted')
    return `${CAUSES[because]} Save for ${name} now, or wait: recording goes on if it comes back.`;
  if (screenMustStayOn) return 'Keep the screen on and this app open, or the recording may pause.';
  if (phase !== 'ended' || !OFFERS[because]) return null;
  return `${OFFERS[because](session)} Save it for ${name}?`;
}

/** The open session's state in a few words. */
export function headlineOf({ phase, because, problem, session }) {
  if (session?.type === 'recovery') return phase === 'recording' ? 'Recovery test running' : 'Recovery test';
  if (problem) return 'Recording not stored yet';
  if (phase === 'interrupted')
    return REMEDIES[because] ? 'Recording needs Bluetooth' : 'Sensor disconnected: save or wait';
  if (phase === 'ended') return 'A recording is waiting to be saved';
  return session?.isTimed ? 'Timed reading' : 'Recording';
}

/** What is unusual about the end of a saved recording. Empty if there is nothing. */
export function describeEnding({ atLimit, cutShort }) {
  if (atLimit) return 'Stopped at the 24-hour limit.';
  return cutShort ? `Cut short. ${PAST_CAUSES[cutShort]}` : '';
}

/** What a saved session lacks that its sensor can give. Empty if there is nothing. */
export function describeUnsettled({ expectsPvi }, { summary }) {
  const labels = PARAMETERS_WITH_CONFIDENCE.filter(({ key }) => !summary[key]).map(({ label }) => label);
  return expectsPvi && labels.length > 0 ? `${listed(labels)} did not settle.` : '';
}

const OUTCOMES = {
  spot: {
    saved: (outcome) => `Recording saved: ${formatDuration(outcome.seconds)}. ${describeEnding(outcome)}`.trim(),
    invalid({ gaveUp, cutShort, validCount }) {
      const lack = gaveUp
        ? 'no valid reading came for a minute'
        : `a recording needs ${MIN_VALID_SAMPLES} valid readings, and this one had ${validCount}`;
      return `Not saved: ${lack}. ${PAST_CAUSES[cutShort] ?? ''}`.trim();
    },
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
