import { StyleSheet, View } from 'react-native';
import Chip, { Chips } from '../../components/Chip';
import { useChoose } from '../../components/Dialog';
import { KINDS } from '../../rules/sessions/sessionKinds';
import { fullNameOf, measuresOf } from '../../rules/trends/measures';
import { useTags } from '../tags/useTags';

const ANY_TAG = { key: null, label: 'Any tag' };

/** A chip that says what is `chosen` among its options, and opens them. */
function Picker({ title, options, chosen, onChoose, ...chip }) {
  const choose = useChoose();
  const { label } = options.find(({ key }) => key === chosen) ?? { label: chosen };
  async function open() {
    const key = await choose({ title, options, chosen });
    if (key !== false) onChoose(key);
  }
  return <Chip text={label} aria-label={`${title}: ${label}`} endIcon="chevron-down" onPress={open} {...chip} />;
}

/** The kind and the measure in view, and the tag that they are narrowed to. */
export default function TrendPickers({ profileId, view, onChoose }) {
  const { kinds, kind, measure, limits, tag, count } = view;
  const { tags } = useTags(profileId);
  const isOffered = (one) => count === 0 || one === measure || view.measures.includes(one);
  const measures = measuresOf(kind, limits).filter(isOffered);

  return (
    <Chips>
      <Picker
        title="Kind"
        icon={KINDS[kind].icon}
        options={kinds.map((key) => ({ key, label: KINDS[key].plural, icon: KINDS[key].icon }))}
        chosen={kind}
        onChoose={(key) => onChoose({ kind: key })}
      />
      {measures.length > 1 && (
        <Picker
          title="Measure"
          text={measure.label}
          options={measures.map((one) => ({ key: one.key, label: fullNameOf(one, limits) }))}
          chosen={measure.key}
          onChoose={(measureKey) => onChoose({ measureKey })}
        />
      )}
      <View style={styles.aside}>
        <Picker
          title="Tag"
          icon="pricetag-outline"
          text={tag ?? 'Tag'}
          endIcon={null}
          on={Boolean(tag)}
          options={[ANY_TAG, ...tags.map((name) => ({ key: name, label: name }))]}
          chosen={tag}
          onChoose={(name) => onChoose({ tag: name })}
        />
      </View>
    </Chips>
  );
}

const styles = StyleSheet.create({
  aside: { marginStart: 'auto', maxWidth: '100%' },
});
