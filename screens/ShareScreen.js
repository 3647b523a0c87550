import Message, { Pending } from '../components/Message';
import Page from '../components/Page';
import { useActions, useSelect } from '../state/storesContext';
import { useQuery } from './hooks/useQuery';
import ShareForm from './share/ShareForm';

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
      {subject?.sessions.length === 0 && (
        <Message
          icon="share-outline"
          title="Nothing to share"
          text="These dates have no sessions. Go back and pick others."
        />
      )}
      {subject?.sessions.length > 0 && <ShareForm subject={subject} />}
    </Page>
  );
}
