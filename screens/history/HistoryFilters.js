import Chip, { Chips } from '../../components/Chip';
import { useChoose } from '../../components/Dialog';
import { KINDS } from '../../rules/sessions/sessionKinds';
import { dateInWords } from '../../rules/text/dateWords';
import { formatMonthAndYear } from '../../rules/text/time';
import { useActions, useStores } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';
import MonthGrid from './MonthGrid';

// A tag's name is never empty, so this is no tag's key.
const ANY = ' ';

/** It shows its `label` until it has a `value`. */
function FilterChip({ label, any, value, onPress }) {
  return (
    <Chip
      text={value ?? label}
      aria-label={`${label}: ${value ?? any}`}
      endIcon="chevron-down"
      on={Boolean(value)}
      onPress={onPress}
    />
  );
}

function ListChip({ label, any, icon, options, chosen, onChange }) {
  const choose = useChoose();

  async function ask() {
    const key = await choose({
      title: label,
      options: [{ key: ANY, label: any, icon }, ...options],
      chosen: chosen ?? ANY,
    });
    if (key) onChange(key === ANY ? null : key);
  }

  return <FilterChip label={label} any={any} value={options.find(({ key }) => key === chosen)?.label} onPress={ask} />;
}

/** The list starts at the chosen month, and goes on into the months before it. */
function MonthChip({ chosen, onChange }) {
  const choose = useChoose();
  const attempt = useAttempt();
  const { readMonths } = useActions('history');

  async function ask() {
    const months = await readMonths();
    const month = await choose({
      title: 'Go to a month',
      text: months.length === 0 && 'No month has a session that matches.',
      options: chosen && [{ key: ANY, label: 'Back to the newest', icon: 'arrow-up' }],
      body: (answer) => <MonthGrid months={months} chosen={chosen} onChoose={answer} />,
    });
    if (month) onChange(month === ANY ? null : month);
  }

  const value = chosen ? `Up to ${formatMonthAndYear(Date.parse(chosen))}` : undefined;
  return (
    <FilterChip label="Month" any="Newest" value={value} onPress={() => attempt('Could not read the months', ask)} />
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
  const part = (name) => ({ chosen: filter[name], onChange: (value) => onChange({ ...filter, [name]: value }) });
  return (
    <Chips>
      <ListChip label="Kind" any="All kinds" icon="apps-outline" options={kinds} {...part('kind')} />
      <ListChip label="Tag" any="Any tag" options={tags.map((tag) => ({ key: tag, label: tag }))} {...part('tag')} />
      {filter.from ? (
        <Narrowing text={dateInWords(filter.from)} onClear={() => onChange({ ...filter, from: null, to: null })} />
      ) : (
        <MonthChip {...part('month')} />
      )}
      {filter.unsent && (
        <Narrowing text={`Not fully sent to ${storeName}`} onClear={() => onChange({ ...filter, unsent: false })} />
      )}
    </Chips>
  );
}
