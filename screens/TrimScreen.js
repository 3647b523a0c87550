import { useState } from 'react';
import { Pending } from '../components/Message';
import Page from '../components/Page';
import { explain } from '../rules/errors';
import { useStores } from '../state/storesContext';
import { useSessionCharts } from './charts/useSessionCharts';
import TrimEditor from './trim/TrimEditor';

export default function TrimScreen({ navigation, route }) {
  const { id, second } = route.params;
  const { commands } = useStores();
  const { session, charts, error, retry } = useSessionCharts(id, { whole: true });
  const [problem, setProblem] = useState(null);

  async function keep(part) {
    try {
      await commands.trimSession(id, part);
      if (navigation.isFocused()) navigation.goBack();
    } catch (failure) {
      setProblem(`Nothing was changed. ${explain(failure)}`);
    }
  }

  return (
    <Page>
      {charts?.store ? (
        <TrimEditor session={session} charts={charts} second={second} problem={problem} onKeep={keep} />
      ) : (
        <Pending what="this session" error={error ?? charts?.error} retry={retry} />
      )}
    </Page>
  );
}
