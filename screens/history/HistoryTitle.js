import { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Input } from '../../components/Field';
import PageTitle from '../../components/PageTitle';
import Row from '../../components/Row';
import { SEARCH_PAUSE_MS } from '../../rules/sessions/search';
import DemoButton from '../demo/DemoButton';
import { useEffectInView } from '../hooks/useEffectInView';

const LONGEST_SEARCH = 100;

/** It keeps what is typed to itself until there is a pause. */
function SearchField({ onSearch }) {
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text), SEARCH_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  useEffectInView(() => {
    if (Platform.OS !== 'android') return undefined;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      onSearch(null);
      return true;
    }).remove;
  });

  return (
    <Row>
      <View accessible role="heading" aria-level={1} aria-label="History" style={styles.spokenOnly} />
      <Input
        label="Search notes and tags"
        placeholder="Notes and tags"
        value={text}
        onChangeText={setText}
        maxLength={LONGEST_SEARCH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.field}
      />
      <IconButton icon="close" label="Close the search" tone="onPage" size={24} onPress={() => onSearch(null)} />
    </Row>
  );
}

/** The title, or in its place the search field. `onSearch` gets the text to search for, or null to close the field. */
export default function HistoryTitle({ isSearching, onSearch, canSearch }) {
  if (isSearching) return <SearchField onSearch={onSearch} />;
  return (
    <PageTitle title="History">
      <Row style={styles.buttons}>
        {canSearch && <IconButton icon="search" label="Search" tone="onPage" size={24} onPress={() => onSearch('')} />}
        <DemoButton />
      </Row>
    </PageTitle>
  );
}

const styles = StyleSheet.create({
  buttons: { minHeight: 44 },
  field: { flex: 1, minWidth: 0, minHeight: 44, paddingVertical: 4 },
  // VoiceOver would skip a text whose opacity is 0.
  spokenOnly: { position: 'absolute', width: 1, height: 1 },
});
