import Message, { Pending } from '../components/Message';
import Page from '../components/Page';
import { useActions, useSelect } from '../state/storesContext';
import { useQuery } from './hooks/useQuery';
import ShareForm from './share/ShareForm';

function whyEmpty({ rangeKey, filter }) {
  if (filter.kind || filter.tag) return 'No session in this range matches the filter. Go back and change it.';
  if (rangeKey === 'all') return 'There are no sessions yet. Record one on Live.';
  return 'This range has no sessions. Go back and pick a longer one.';
}

/** For the session `params.sessionId`, or for the range that Trends showed. */
export default function ShareScreen({ route: { params } }) {
  const { readSessionSubject, readRangeSubject } = useActions('share');
  const profileId = useSelect('profiles', (state) => state.activeId);
  const read = () => (params.sessionId ? readSessionSubject(params.sessionId) : readRangeSubject(profileId, params));
  const query = useQuery(JSON.stringify(params), read, { fixed: true });
  const subject = query.data;

  return (
    <Page>
      {!subject && <Pending what={params.sessionId ? 'this session' : 'this range'} {...query} />}
      {subject?.totals.count === 0 && (
        <Message icon="share-outline" title="Nothing to share" text={whyEmpty(subject)} />
      )}
      {subject?.totals.count > 0 && <ShareForm subject={subject} />}
    </Page>
  );
}
