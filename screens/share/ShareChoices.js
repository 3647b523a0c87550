import { StyleSheet, View } from 'react-native';
import Chip, { Chips } from '../../components/Chip';
import Choices from '../../components/Choices';
import { Hint } from '../../components/Text';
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

const Labelled = ({ label, children }) => (
  <View style={styles.labelled}>
    <Hint>{label}</Hint>
    {children}
  </View>
);

/** Each of the `ticks` is a Chip's props. */
const Ticks = ({ label, ticks }) => (
  <Labelled label={label}>
    <Chips>
      {ticks.map(({ on, ...rest }) => (
        <Chip
          key={rest.text}
          role="switch"
          aria-checked={on}
          on={on}
          icon={on ? 'checkbox' : 'square-outline'}
          {...rest}
        />
      ))}
    </Chips>
  </Labelled>
);

/** What goes, and in which form. A choice that would change nothing is not shown. */
export default function ShareChoices({ subject: { session, ranges }, offered, choices, onChange }) {
  const set = (name) => (value) => onChange({ ...choices, [name]: value });
  const { format, rows, kinds } = choices;

  /** The last kind cannot be unticked, since nothing would be left. */
  function kindTick({ kind }) {
    const [text, on] = [KINDS[kind].plural, kinds.includes(kind)];
    const next = on ? kinds.filter((other) => other !== kind) : [...kinds, kind];
    return { text, 'aria-label': text, on, onPress: () => next.length > 0 && set('kinds')(next) };
  }

  function includeTick(name) {
    const text = { withName: 'Name', withTags: 'Tags', withNote: session ? 'Note' : 'Notes' }[name];
    const on = choices[name];
    return { text, 'aria-label': `Include ${text.toLowerCase()}`, on, onPress: () => set(name)(!on) };
  }

  return (
    <>
      <Choices strip label="Share as" options={FORMATS} value={format} onChange={set('format')} />
      {!session && format === 'csv' && (
        <Labelled label="One row for">
          <Choices label="One row for" options={ROWS} value={rows} onChange={set('rows')} />
        </Labelled>
      )}
      {ranges?.length > 1 && format !== 'image' && <Ticks label="Kinds" ticks={ranges.map(kindTick)} />}
      <Ticks label="Include" ticks={offered.map(includeTick)} />
    </>
  );
}

const styles = StyleSheet.create({
  labelled: { gap: 2 },
});
