import { useState } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import Chip, { Chips } from '../../components/Chip';
import { KIND_NAMES } from '../../rules/sessionFilter';

/**
 * A chip for the kind of session and one for the tag. Each says what it is set to, and opens its choices below.
 * Its children are more chips.
 */
export default function FilterBar({ kinds, tags, filter, onChange, children }) {
  const [openKey, setOpenKey] = useState(null);
  const parts = [
    { key: 'kind', label: 'Kind', any: 'All kinds', values: kinds, nameOf: (kind) => KIND_NAMES[kind] },
    { key: 'tag', label: 'Tag', any: 'Any tag', values: tags, nameOf: (tag) => tag },
  ].filter(({ values }) => values.length > 0);
  const open = parts.find(({ key }) => key === openKey);
  const textOf = ({ any, nameOf }, value) => (value ? nameOf(value) : any);

  function choose(value) {
    setOpenKey(null);
    onChange({ ...filter, [open.key]: value });
  }

  return (
    <View>
      <Chips>
        {parts.map((part) => (
          <Chip
            key={part.key}
            text={textOf(part, filter[part.key])}
            aria-label={`${part.label}: ${textOf(part, filter[part.key])}`}
            aria-expanded={part === open}
            endIcon={part === open ? 'chevron-up' : 'chevron-down'}
            on={Boolean(filter[part.key])}
            onPress={() => setOpenKey(part === open ? null : part.key)}
          />
        ))}
        {children}
      </Chips>
      {open && (
        <Card style={{ marginVertical: 4, paddingVertical: 8 }}>
          <Chips role="radiogroup" aria-label={open.label}>
            {[null, ...open.values].map((value) => {
              const on = value === (filter[open.key] ?? null);
              const text = textOf(open, value);
              return (
                <Chip
                  key={value ?? ''}
                  role="radio"
                  aria-checked={on}
                  on={on}
                  text={text}
                  onPress={() => choose(value)}
                />
              );
            })}
          </Chips>
        </Card>
      )}
    </View>
  );
}
