import { useConfirm } from '../../components/Dialog';
import { useStores } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';

const QUESTIONS = {
  spot: { title: 'Discard this recording?', text: 'Its readings will be deleted.', yes: 'Discard', no: 'Keep' },
  recovery: { title: 'Cancel this test?', text: 'It will not be saved.', yes: 'Cancel test', no: 'Go on' },
};
const FAILURES = { spot: 'Could not discard', recovery: 'Could not cancel' };

/** Asks before discarding the open recording or test, and gives whether it went. Nothing is saved meanwhile. */
export function useDiscard() {
  const { recorder } = useStores();
  const confirm = useConfirm();
  const attempt = useAttempt();

  return async function discard() {
    const { session, phase, holdSave, discard: remove } = recorder.getState();
    if (!session || phase === 'closing') return false;
    const release = holdSave();
    try {
      return (await confirm(QUESTIONS[session.type])) && (await attempt(FAILURES[session.type], remove));
    } finally {
      release();
    }
  };
}
