import Card from '../../components/Card';
import ChartsCard from '../charts/ChartsCard';
import RecoveryCurve from '../charts/RecoveryCurve';
import StretchesCard from '../charts/StretchesCard';
import { useSessionCharts } from '../charts/useSessionCharts';
import EarlierTests from '../recovery/EarlierTests';
import TagPicker from '../tags/TagPicker';
import NoteEditor from './NoteEditor';

/** What follows a session's headline. A night's charts come before its tags and note; any other's come after. */
export default function SessionBody({ session, places }) {
  const charts = useSessionCharts(session);
  const words = (
    <Card key="words" testID="session-words">
      <TagPicker session={session} />
      <NoteEditor session={session} />
    </Card>
  );
  const pictures = [
    <ChartsCard key="charts" charts={charts} places={places} />,
    <StretchesCard key="stretches" charts={charts} places={places} />,
  ];

  return (
    <>
      {session.recovery && (
        <Card>
          <RecoveryCurve charts={charts} places={places} />
          <EarlierTests session={session} />
        </Card>
      )}
      {session.kind === 'night' ? [...pictures, words] : [words, ...pictures]}
    </>
  );
}
