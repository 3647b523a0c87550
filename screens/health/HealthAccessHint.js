import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { accessProblem } from '../../rules/health/healthAccess';
import { useAttempt } from '../hooks/useAttempt';
import { useHealthSync } from './useHealthSync';

/** Says what keeps readings out of the health store, with buttons to where that is mended. */
export default function HealthAccessHint() {
  const attempt = useAttempt();
  const { storeName, access, requestAccess, openSettings } = useHealthSync();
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
