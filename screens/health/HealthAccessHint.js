import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { accessProblem } from '../../rules/health/healthAccess';
import { useActions } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';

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
