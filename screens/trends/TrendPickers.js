import { Chips } from '../../components/Chip';
import Picker from '../../components/Picker';
import { KINDS } from '../../rules/sessions/sessionKinds';
import { fullNameOf, measuresOf } from '../../rules/trends/measures';
import TagFilter from '../tags/TagFilter';
import { useTags } from '../tags/useTags';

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
      <TagFilter
        icon="pricetag-outline"
        endIcon={null}
        tags={tags}
        chosen={tag}
        onChoose={(name) => onChoose({ tag: name })}
      />
    </Chips>
  );
}
