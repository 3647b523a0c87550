import { useMemo } from 'react';
import Card from '../../components/Card';
import { stretchesOf } from '../../rules/limits/stretches';
import ChartsCard from '../charts/ChartsCard';
import RecoveryCurve from '../charts/RecoveryCurve';
import StretchesCard from '../charts/StretchesCard';
import { useAfterPaint } from '../hooks/useAfterPaint';
import EarlierTests from '../recovery/EarlierTests';
import TagPicker from '../tags/TagPicker';
import NoteEditor from './NoteEditor';

/**
 * What follows a session's headline. A night's charts come before its tags and note; any other's come after. Its children
 * close the page.
 */
export default function SessionBody({ session, charts, usual, places, children }) {
  // The first frame ends with the first chart. The rest follows, and gives way to a touch.
  const isComplete = useAfterPaint();
  const stretches = useMemo(
    () => isComplete && charts.track && stretchesOf(charts.track, charts.limits),
    [isComplete, charts],
  );
  const words = (
    <Card key="words" testID="session-words">
      <TagPicker session={session} />
      <NoteEditor session={session} />
    </Card>
  );
  const pictures = [
    <ChartsCard key="charts" charts={charts} stretches={stretches} usual={usual} places={places} />,
    stretches && <StretchesCard key="stretches" charts={charts} stretches={stretches} places={places} />,
  ];

  return (
    <>
      {session.recovery && (
        <Card>
          <RecoveryCurve charts={charts} places={places} />
          <EarlierTests session={session} />
        </Card>
      )}
      {session.kind === 'night' ? [...pictures, isComplete && words] : [words, ...pictures]}
      {isComplete && children}
    </>
  );
}
