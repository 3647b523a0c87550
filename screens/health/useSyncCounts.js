import { useActions } from '../../state/storesContext';
import { useActiveProfile } from '../hooks/selections';
import { useQuery } from '../hooks/useQuery';

// Every way in which the health store can differ from the app, the most pressing first.
const COUNTS = [
  { key: 'failed', label: 'Failed', brief: 'failed' },
  { key: 'pending', label: 'Waiting', brief: 'waiting' },
  { key: 'removals', label: 'Still to be removed, from any profile', brief: 'to remove' },
  { key: 'off', label: 'Not sent', brief: 'not sent' },
  { key: 'partly', label: 'Partly sent', brief: 'partly sent' },
  { key: 'outdated', label: 'Changed since they were sent', brief: 'out of date' },
  { key: 'restored', label: 'Sent before the backup', brief: 'may be missing' },
];

/** The query of the active profile's sync figures, with the `counts` to show. With sync off, only removals are due. */
export function useSyncCounts() {
  const { id, healthSync } = useActiveProfile();
  const { readFigures } = useActions('healthSync');
  const query = useQuery(id, () => readFigures(id));
  const due = COUNTS.filter(({ key }) => query.data?.[key] > 0 && (healthSync || key === 'removals'));
  return { ...query, counts: due.map((one) => ({ ...one, count: query.data[one.key] })) };
}
