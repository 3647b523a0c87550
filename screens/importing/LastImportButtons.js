import { useNavigation } from '@react-navigation/native';
import Button, { ButtonRow } from '../../components/Button';
import { groupBy } from '../../rules/groupBy';
import { useActions } from '../../state/storesContext';
import { useActiveProfile } from '../hooks/selections';
import { useAskToDelete } from '../session/useDeleteSession';
import { undoWarning } from './importWords';

/** The commonest kind among `sessions`, from its first date to its last. */
function trendsViewOf(sessions) {
  const [[kind, ofKind]] = [...groupBy(sessions, (one) => one.kind)].sort((a, b) => b[1].length - a[1].length);
  const dates = ofKind.map(({ localDate }) => localDate).sort();
  return { kind, from: dates[0], to: dates.at(-1) };
}

export default function LastImportButtons({ sessions }) {
  const navigation = useNavigation();
  const askToDelete = useAskToDelete();
  const { undo } = useActions('importing');
  const isActive = useActiveProfile().id === sessions[0].profileId;
  const question = { what: 'import', title: 'Undo this import?', text: undoWarning(sessions) };
  const askToUndo = () => askToDelete(sessions, question, (options) => undo(sessions, options));
  const showTrend = () => navigation.popTo('Tabs', { screen: 'Trends', params: { show: trendsViewOf(sessions) } });
  return (
    <ButtonRow>
      <Button kind="quietDanger" title="Undo" onPress={askToUndo} />
      {isActive && <Button kind="quiet" title="See in Trends" onPress={showTrend} />}
    </ButtonRow>
  );
}
