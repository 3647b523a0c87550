import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { Input } from '../../components/Field';
import PageTitle from '../../components/PageTitle';
import Row from '../../components/Row';
import Text from '../../components/Text';
import DemoButton from '../demo/DemoButton';

const LONGEST_SEARCH = 100;

/** The title, or in its place the search field, which is open while `search` is a text. */
export default function HistoryTitle({ search, onSearch, canSearch }) {
  if (search === null) {
    return (
      <PageTitle title="History">
        <Row style={styles.buttons}>
          {canSearch && (
            <IconButton icon="search" label="Search" tone="onPage" size={24} onPress={() => onSearch('')} />
          )}
          <DemoButton />
        </Row>
      </PageTitle>
    );
  }
  return (
    <Row>
      <Text heading={1} style={styles.spokenOnly}>
        History
      </Text>
      <Input
        label="Search notes and tags"
        placeholder="Notes and tags"
        value={search}
        onChangeText={onSearch}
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

const styles = StyleSheet.create({
  buttons: { minHeight: 44 },
  field: { flex: 1, minWidth: 0, minHeight: 44, paddingVertical: 4 },
  spokenOnly: { position: 'absolute', opacity: 0 },
});
