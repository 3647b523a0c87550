import { Chips } from '../../components/Chip';
import SessionKind from './SessionKind';
import SessionOwner from './SessionOwner';

/** Whose a session is, and its kind. */
export default function SessionChips({ session }) {
  return (
    <Chips>
      <SessionOwner session={session} />
      <SessionKind session={session} />
    </Chips>
  );
}
