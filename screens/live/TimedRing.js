import CountdownRing from '../../components/CountdownRing';
import Text from '../../components/Text';
import { TIMED_SECONDS } from '../../rules/recording/sessionEnd';
import { useSelect } from '../../state/storesContext';
import { useElapsedSeconds } from '../recording/Elapsed';

export const RING_SIZE = 128;

/** Counts down a timed reading's minute, and then the longest that it will wait for PVI. */
export default function TimedRing() {
  const end = useSelect('recorder', (state) => state.countsDownTo);
  const isWaiting = useSelect('recorder', (state) => state.isWaitingForPvi);
  const whole = isWaiting ? TIMED_SECONDS.most - TIMED_SECONDS.least : TIMED_SECONDS.least;
  const left = Math.max(0, Math.min(whole, (end ?? Infinity) - useElapsedSeconds()));
  const pause = end === null ? 'Waiting…' : left === 0 && 'Finishing…';
  const caption = `${left === 1 ? 'second' : 'seconds'}${isWaiting ? '\nat most' : ''}`;
  return (
    <CountdownRing size={RING_SIZE} share={left / whole} label={pause || `${left} ${caption}`}>
      <Text testID="timed-left" variant={pause ? 'bar' : 'tile'} bold digits>
        {pause || String(left)}
      </Text>
      {!pause && (
        <Text variant="barCaption" tone="label" center>
          {caption}
        </Text>
      )}
    </CountdownRing>
  );
}
