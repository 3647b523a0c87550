import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import ChartsCard from '../charts/ChartsCard';
import RecoveryCurve from '../charts/RecoveryCurve';
import StretchesCard from '../charts/StretchesCard';
import { useSessionCharts } from '../charts/useSessionCharts';
import { useAfterPaint } from '../hooks/useAfterPaint';
import EarlierTests from '../recovery/EarlierTests';
import TagPicker from '../tags/TagPicker';
import { LEADING } from './Headline';
import NoteEditor from './NoteEditor';
import Usual from './Usual';

/**
 * What follows a session's headline. A night's charts come before its tags and note; any other's come after. Its children
 * close the page.
 */
export default function SessionBody({ session, usual, places, children }) {
  const charts = useSessionCharts(session);
  // What lies under the charts waits for the first of them, which would push it away. It then stays, as it may hold a
  // half-typed note.
  const [isRead, setRead] = useState(false);
  if (!isRead && (charts.track || charts.error)) setRead(true);
  const isComplete = useAfterPaint(isRead);
  const isNight = session.kind === 'night';
  // Other kinds have the bands of SpO2 and pulse in their headline.
  const underAverage = ({ key }) =>
    (isNight || !LEADING[key]) && (
      <View style={styles.usual}>
        <Usual measureKey={key} usual={usual} isNight={isNight} />
      </View>
    );
  const words = (
    <Card key="words" testID="session-words">
      <TagPicker session={session} />
      <NoteEditor session={session} />
    </Card>
  );
  const pictures = [
    <ChartsCard key="charts" charts={charts} places={places} underAverage={underAverage} />,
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
      {isNight ? [...pictures, isComplete && words] : [words, ...pictures]}
      {isComplete && children}
    </>
  );
}

const styles = StyleSheet.create({
  // As wide as the three figures above it.
  usual: { width: 178, alignSelf: 'flex-end', alignItems: 'center' },
});
