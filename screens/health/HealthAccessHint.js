import { useEffect } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { accessProblem } from '../../rules/healthSync';
import { useActions, useSelect } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';
import { useInView } from '../hooks/useInView';

/** The health store's permissions, read again each time that the screen or the app comes back. Null until known. */
export function useHealthAccess() {
  const inView = useInView();
  const { readAccess } = useActions('healthSync');
  useEffect(() => {
    if (inView) readAccess();
  }, [inView, readAccess]);
  return useSelect('healthSync', (state) => state.access);
}

/** Says what keeps readings out of the health store, with buttons to where that is mended. */
export default function HealthAccessHint({ access }) {
  const attempt = useAttempt();
  const { storeName, requestAccess, openSettings } = useActions('healthSync');
  const problem = access && accessProblem(access, storeName);
  if (!problem) return null;

  const open = () => attempt(`Could not open ${storeName}`, openSettings);
  const buttons = {
    ask: { title: 'Allow access', onPress: requestAccess },
    settings: { title: `Open ${storeName} settings`, onPress: open },
    install: { title: `Get ${storeName}`, onPress: open },
  };
  return (
    <Notice text={problem.message}>
      {problem.actions.map((action) => (
        <Button key={action} kind="quiet" {...buttons[action]} />
      ))}
    </Notice>
  );
}
