import { useLayoutEffect, useState } from 'react';
import Text from '../../components/Text';
import { formatElapsed } from '../../rules/text/time';
import { useActions } from '../../state/storesContext';
import { useInView } from '../hooks/useInView';

/** The whole seconds that the open session has run. It wakes once for each, and only while its screen is in view. */
export function useElapsedSeconds() {
  const { elapsedMs } = useActions('recorder');
  const inView = useInView();
  const [seconds, setSeconds] = useState(() => Math.floor(elapsedMs() / 1000));

  useLayoutEffect(() => {
    if (!inView) return undefined;
    let timer;
    (function tick() {
      const ms = elapsedMs();
      setSeconds(Math.floor(ms / 1000));
      timer = setTimeout(tick, 1000 - (ms % 1000));
    })();
    return () => clearTimeout(timer);
  }, [elapsedMs, inView]);

  return seconds;
}

export default function Elapsed(props) {
  return (
    <Text testID="elapsed" bold digits style={{ flexShrink: 0 }} {...props}>
      {formatElapsed(useElapsedSeconds())}
    </Text>
  );
}
