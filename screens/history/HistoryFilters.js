import Chip, { Chips } from '../../components/Chip';
import { useChoose } from '../../components/Dialog';
import Picker from '../../components/Picker';
import { KINDS } from '../../rules/sessions/sessionKinds';
import { dateInWords } from '../../rules/text/dateWords';
import { formatMonthAndYear } from '../../rules/text/time';
import { useActions, useStores } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';
import TagFilter from '../tags/TagFilter';
import MonthGrid from './MonthGrid';

const ALL_KINDS = { key: null, label: 'All kinds', icon: 'apps-outline' };

/** The list starts at the chosen month, and goes on into the months before it. */
function MonthChip({ chosen, onChoose }) {
  const choose = useChoose();
  const attempt = useAttempt();
  const { readMonths } = useActions('history');

  async function ask() {
    const months = await readMonths();
    const month = await choose({
      title: 'Go to a month',
      text: months.length === 0 && 'No month has a session that matches.',
      options: chosen && [{ key: null, label: 'Back to the newest', icon: 'arrow-up' }],
      body: (answer) => <MonthGrid months={months} chosen={chosen} onChoose={answer} />,
    });
    if (month !== false) onChoose(month);
  }

  const value = chosen && `Up to ${formatMonthAndYear(Date.parse(chosen))}`;
  return (
    <Chip
      text={value ?? 'Month'}
      aria-label={`Month: ${value ?? 'Newest'}`}
      endIcon="chevron-down"
      on={Boolean(chosen)}
      onPress={() => attempt('Could not read the months', ask)}
    />
  );
}

function Narrowing({ text, onClear }) {
  return <Chip on text={text} endIcon="close" aria-label={`${text}. Clear this filter`} onPress={onClear} />;
}

/** Kind, tag and month are chosen here. One day, or the sessions not sent, come by a link and can only be cleared. */
export default function HistoryFilters({ tags, filter, onChange }) {
  const { regionFeaturesDisabled } = useStores().config;
  const { storeName } = useActions('healthSync');
  const kinds = Object.entries(KINDS)
    .filter(([key]) => !(regionFeaturesDisabled && key === 'recovery'))
    .map(([key, { plural, icon }]) => ({ key, label: plural, icon }));
  const { kind = null, tag, month, from, unsent } = filter;
  return (
    <Chips>
      <Picker
        title="Kind"
        text={KINDS[kind]?.plural ?? 'Kind'}
        on={Boolean(kind)}
        options={[ALL_KINDS, ...kinds]}
        chosen={kind}
        onChoose={(key) => onChange({ kind: key })}
      />
      <TagFilter tags={tags} chosen={tag} onChoose={(name) => onChange({ tag: name })} />
      {from ? (
        <Narrowing text={dateInWords(from)} onClear={() => onChange({ from: null, to: null })} />
      ) : (
        <MonthChip chosen={month} onChoose={(last) => onChange({ month: last })} />
      )}
      {unsent && <Narrowing text={`Not fully sent to ${storeName}`} onClear={() => onChange({ unsent: false })} />}
    </Chips>
  );
}
