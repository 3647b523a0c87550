import { useEffect, useState } from 'react';
import CountdownRing from '../../components/CountdownRing';
import Text from '../../components/Text';
import { MINUTE_SECONDS } from '../../rules/recording/sessionEnd';
import { plural } from '../../rules/text/wording';
import { useActions } from '../../state/storesContext';
import { useInView } from '../hooks/useInView';

export const RING_SIZE = 128;
const LOOK_EVERY_MS = 200;

const wholeSeconds = (ms) => (ms === null ? null : Math.ceil(ms / 1000));

/** Null until the first valid sample starts the minute. */
function useSecondsLeft() {
  const { minuteLeftMs } = useActions('recorder');
  const inView = useInView();
  const [left, setLeft] = useState(() => wholeSeconds(minuteLeftMs()));

  useEffect(() => {
    if (!inView) return undefined;
    const timer = setInterval(() => setLeft(wholeSeconds(minuteLeftMs())), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [minuteLeftMs, inView]);

  return left;
}

/** The countdown of a timed reading. */
export default function TimedRing() {
  const left = useSecondsLeft();
  const pause = left === null ? 'Waiting…' : left === 0 && 'Finishing…';
  return (
    <CountdownRing
      size={RING_SIZE}
      share={(left ?? MINUTE_SECONDS) / MINUTE_SECONDS}
      label={pause || `${plural(left, 'second')} left`}
    >
      <Text testID="timed-left" variant={pause ? 'bar' : 'tile'} bold digits>
        {pause || String(left)}
      </Text>
      {!pause && (
        <Text variant="barCaption" tone="label">
          {left === 1 ? 'second' : 'seconds'}
        </Text>
      )}
    </CountdownRing>
  );
}
