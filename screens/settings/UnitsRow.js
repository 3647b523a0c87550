import { useChoose } from '../../components/Dialog';
import ListRow from '../../components/ListRow';
import { useActions } from '../../state/storesContext';
import { useUnits } from '../hooks/selections';
import { useAttempt } from '../hooks/useAttempt';

const UNITS = [
  { key: 'named', label: 'bpm and br/min' },
  { key: 'perMinute', label: '/min' },
];

export default function UnitsRow() {
  const choose = useChoose();
  const attempt = useAttempt();
  const { save } = useActions('preferences');
  const chosen = useUnits();

  async function ask() {
    const units = await choose({ title: 'Units for pulse and breathing', options: UNITS, chosen });
    if (units) await attempt('Could not save', () => save('units', units));
  }

  const { label } = UNITS.find(({ key }) => key === chosen) ?? {};
  return <ListRow icon="speedometer-outline" title="Units" value={label} onPress={ask} />;
}
