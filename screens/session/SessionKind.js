import Picker from '../../components/Picker';
import { CHOOSABLE_KINDS, KINDS } from '../../rules/sessions/sessionKinds';
import { useStores } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';
import FixedChip from './FixedChip';

const OPTIONS = CHOOSABLE_KINDS.map((key) => ({ key, ...KINDS[key] }));

/** Names a session's kind, and unless it is a test, offers to change it. */
export default function SessionKind({ session: { id, type, kind } }) {
  const attempt = useAttempt();
  const { setKind } = useStores().sessions;
  const { label, icon } = KINDS[kind];
  if (type === 'recovery') return <FixedChip testID="session-kind" icon={icon} text={label} />;

  return (
    <Picker
      testID="session-kind"
      icon={icon}
      aria-label={`${label}, change kind`}
      title="What kind of session is this?"
      hint="It is compared only with others of its kind."
      options={OPTIONS}
      chosen={kind}
      onChoose={(chosen) => attempt('Could not change the kind', () => setKind(id, chosen))}
    />
  );
}
