import { useNavigation } from '@react-navigation/native';
import Button, { ButtonRow } from '../../components/Button';
import { useConfirm } from '../../components/Dialog';
import Text from '../../components/Text';
import { groupBy } from '../../rules/groupBy';
import { mayBeInStore } from '../../rules/health/healthSync';
import { useActions } from '../../state/storesContext';
import { useDeleteDamagedFiles } from '../backup/useDeleteDamagedFiles';
import { useActiveProfile } from '../hooks/selections';
import { describeDates, undoWarning } from './importWords';

/** The commonest kind among `sessions`, from its first date to its last. */
function trendOf(sessions) {
  const [[kind, ofKind]] = [...groupBy(sessions, (one) => one.kind)].sort((a, b) => b[1].length - a[1].length);
  const dates = ofKind.map(({ localDate }) => localDate).sort();
  return { kind, from: dates[0], to: dates.at(-1) };
}

/** The dates of the last import's `sessions`, and what can be done with them. It belongs in a card. */
export default function LastImport({ sessions }) {
  const isActive = useActiveProfile().id === sessions[0].profileId;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { undo } = useActions('importing');
  const { storeName } = useActions('healthSync');
  const askAboutDamagedFiles = useDeleteDamagedFiles();

  async function askToUndo() {
    const answer = await confirm({
      title: 'Undo this import?',
      text: undoWarning(sessions),
      option: sessions.some(mayBeInStore) && {
        label: `Remove from ${storeName} too`,
        hint: 'Otherwise anything already sent stays there.',
      },
      yes: 'Delete',
    });
    if (answer && (await undo(sessions, { fromHealthStore: answer.ticked }))) askAboutDamagedFiles('import');
  }

  const showTrend = () => navigation.popTo('Tabs', { screen: 'Trends', params: { show: trendOf(sessions) } });
  return (
    <>
      <Text>{describeDates(sessions)}</Text>
      <ButtonRow>
        <Button kind="quietDanger" title="Undo" onPress={askToUndo} />
        {isActive && <Button kind="quiet" title="See in Trends" onPress={showTrend} />}
      </ButtonRow>
    </>
  );
}
