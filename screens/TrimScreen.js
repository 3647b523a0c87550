import { useState } from 'react';
import { Pending } from '../components/Message';
import Page from '../components/Page';
import { explain } from '../rules/errors';
import { recordingOf } from '../rules/sessions/trim';
import { useStores } from '../state/storesContext';
import { useSessionCharts } from './charts/useSessionCharts';
import { useQuery } from './hooks/useQuery';
import TrimEditor from './trim/TrimEditor';

function Recording({ session, ...props }) {
  const charts = useSessionCharts(recordingOf(session), { whole: true });
  if (!charts.store) return <Pending what="the charts" error={charts.error} retry={charts.retry} />;
  return <TrimEditor session={session} charts={charts} {...props} />;
}

export default function TrimScreen({ navigation, route }) {
  const { id, second } = route.params;
  const { sessions, commands } = useStores();
  const query = useQuery(id, () => sessions.readSession(id), { fixed: true });
  const [problem, setProblem] = useState(null);

  async function keep(part) {
    try {
      await commands.trimSession(id, part);
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setProblem(`Nothing was changed. ${explain(error)}`);
    }
  }

  return (
    <Page>
      {query.data ? (
        <Recording session={query.data} second={second} problem={problem} onKeep={keep} />
      ) : (
        <Pending what="this session" {...query} />
      )}
    </Page>
  );
}
