import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Progress from '../../components/Progress';
import { formatDateAndTime } from '../../rules/time';
import { plural } from '../../rules/wording';
import { useActions, useSelect } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';

function LeftOut() {
  const sessions = useSelect('share', (state) => state.leftOut);
  if (sessions.length === 0) return null;
  const dates = sessions.map(({ startedAt, utcOffset }) => formatDateAndTime(startedAt, utcOffset));
  return (
    <Notice spoken text={`The file leaves out ${plural(dates.length, 'damaged session')}: ${dates.join('; ')}.`} />
  );
}

/** A phone has one Share. A browser downloads the file, and copies the text. */
export default function ShareButtons({ request }) {
  const attempt = useAttempt();
  const { tell } = useActions('notices');
  const { kind, share, cancel } = useActions('share');
  const percent = useSelect('share', (state) => state.percent);
  const send = () => attempt('Could not share', () => share(request));

  async function copy() {
    if (await attempt('Could not copy', () => share({ ...request, attachment: null }))) tell('Text copied');
  }

  if (percent !== null) {
    return (
      <Card>
        <Progress label="Preparing the file" percent={percent} onCancel={cancel} />
      </Card>
    );
  }
  return (
    <>
      <LeftOut />
      {kind === 'sheet' && <Button title="Share" icon="share-outline" onPress={send} />}
      {kind !== 'sheet' && request.attachment && (
        <Button title="Download file" icon="download-outline" onPress={send} />
      )}
      {kind !== 'sheet' && <Button kind="quiet" title="Copy text" icon="copy-outline" onPress={copy} />}
    </>
  );
}
