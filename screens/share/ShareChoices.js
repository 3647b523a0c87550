import { StyleSheet, View } from 'react-native';
import Chip, { Chips } from '../../components/Chip';
import Choices from '../../components/Choices';
import Text from '../../components/Text';
import { KINDS } from '../../rules/sessions/sessionKinds';

const FORMATS = [
  { key: 'pdf', label: 'PDF' },
  { key: 'csv', label: 'CSV' },
  { key: 'image', label: 'Image' },
  { key: 'text', label: 'Text' },
];
const ROWS = [
  { key: 'sessions', label: 'Each session' },
  { key: 'samples', label: 'Each sample' },
];

const Tick = ({ on, ...props }) => (
  <Chip role="switch" aria-checked={on} on={on} icon={on ? 'checkbox' : 'square-outline'} {...props} />
);

const Labelled = ({ label, children }) => (
  <View style={styles.labelled}>
    <Text variant="label" tone="label">
      {label}
    </Text>
    {children}
  </View>
);

const Ticks = ({ label, children }) => (
  <Labelled label={label}>
    <Chips>{children}</Chips>
  </Labelled>
);

/** The last kind cannot be unticked, since nothing would be left. */
function Kinds({ ranges, kinds, onChange }) {
  return (
    <Ticks label="Kinds">
      {ranges.map(({ kind }) => {
        const on = kinds.includes(kind);
        const others = kinds.filter((other) => other !== kind);
        return (
          <Tick
            key={kind}
            text={KINDS[kind].plural}
            aria-label={KINDS[kind].plural}
            on={on}
            onPress={() => others.length > 0 && onChange(on ? others : [...others, kind])}
          />
        );
      })}
    </Ticks>
  );
}

/** What goes, and in which form. A choice that would change nothing is not shown. */
export default function ShareChoices({ subject: { session, ranges }, offered, choices, onChange }) {
  const set = (name) => (value) => onChange({ ...choices, [name]: value });
  const { format, rows, kinds } = choices;
  const ticks = { withName: 'Name', withTags: 'Tags', withNote: session ? 'Note' : 'Notes' };
  return (
    <>
      <Choices strip label="Share as" options={FORMATS} value={format} onChange={set('format')} />
      {!session && format === 'csv' && (
        <Labelled label="One row for">
          <Choices label="One row for" options={ROWS} value={rows} onChange={set('rows')} />
        </Labelled>
      )}
      {ranges?.length > 1 && format !== 'image' && <Kinds ranges={ranges} kinds={kinds} onChange={set('kinds')} />}
      <Ticks label="Include">
        {Object.entries(ticks)
          .filter(([tick]) => offered[tick])
          .map(([tick, text]) => (
            <Tick
              key={tick}
              text={text}
              aria-label={`Include ${text.toLowerCase()}`}
              on={choices[tick]}
              onPress={() => set(tick)(!choices[tick])}
            />
          ))}
      </Ticks>
    </>
  );
}

const styles = StyleSheet.create({
  labelled: { gap: 2 },
});
