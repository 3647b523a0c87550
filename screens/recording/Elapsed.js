import { useCallback } from 'react';
import Text from '../../components/Text';
import { usePolled } from '../../components/usePolled';
import { formatElapsed } from '../../rules/time';
import { useActions } from '../../state/storesContext';

export function useElapsedSeconds() {
  const { elapsedMs } = useActions('recorder');
  return usePolled(
    useCallback(() => Math.floor(elapsedMs() / 1000), [elapsedMs]),
    250,
  );
}

export default function Elapsed(props) {
  return (
    <Text testID="elapsed" bold digits style={{ flexShrink: 0 }} {...props}>
      {formatElapsed(useElapsedSeconds())}
    </Text>
  );
}
