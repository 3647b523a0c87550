import Chip from '../../components/Chip';
import { dateInWords } from '../../rules/dateWords';
import { KIND_NAMES } from '../../rules/sessionFilter';
import { useActions, useStores } from '../../state/storesContext';
import FilterBar from '../tags/FilterBar';

function Narrowing({ text, onClear }) {
  return <Chip on text={text} endIcon="close" aria-label={`${text}. Clear this filter`} onPress={onClear} />;
}

/** Kind and tag are chosen here. One day, or the sessions not sent, come by a link and can only be cleared. */
export default function HistoryFilters({ tags, filter, onChange }) {
  const { regionFeaturesDisabled } = useStores().config;
  const { storeName } = useActions('healthSync');
  const kinds = Object.keys(KIND_NAMES).filter((kind) => !(regionFeaturesDisabled && kind === 'recovery'));
  return (
    <FilterBar kinds={kinds} tags={tags} filter={filter} onChange={onChange}>
      {filter.from && (
        <Narrowing text={dateInWords(filter.from)} onClear={() => onChange({ ...filter, from: null, to: null })} />
      )}
      {filter.unsent && (
        <Narrowing text={`Not fully sent to ${storeName}`} onClear={() => onChange({ ...filter, unsent: false })} />
      )}
    </FilterBar>
  );
}
