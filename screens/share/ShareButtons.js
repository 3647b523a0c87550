import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Progress from '../../components/Progress';
import { formatDateAndTime } from '../../rules/text/time';
import { plural } from '../../rules/text/wording';
import { useActions, useSelect } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';

function Damaged() {
  const sessions = useSelect('share', (state) => state.damaged);
  if (sessions.length === 0) return null;
  const dates = sessions.map(({ startedAt, utcOffset }) => formatDateAndTime(startedAt, utcOffset));
  const which = `${plural(dates.length, 'session')}: ${dates.join('; ')}`;
  return <Notice spoken text={`The file has gaps where samples are damaged, in ${which}.`} />;
}

const IN_BROWSER = {
  pdf: { title: 'Print or save as PDF', icon: 'print-outline' },
  file: { title: 'Download file', icon: 'download-outline' },
};

/** A phone has one Share. A browser downloads or prints the file, and copies the text. */
export default function ShareButtons({ draft }) {
  const attempt = useAttempt();
  const { tell } = useActions('notices');
  const { canShare, share, cancel } = useActions('share');
  const percent = useSelect('share', (state) => state.percent);
  const send = () => attempt('Could not share', () => share(draft));

  async function copy() {
    if (await attempt('Could not copy', () => share({ ...draft, attachment: null }))) tell('Text copied');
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
      <Damaged />
      {canShare && <Button title="Share" icon="share-outline" onPress={send} />}
      {!canShare && draft.attachment && (
        <Button {...(IN_BROWSER[draft.attachment] ?? IN_BROWSER.file)} onPress={send} />
      )}
      {!canShare && <Button kind="quiet" title="Copy text" icon="copy-outline" onPress={copy} />}
    </>
  );
}
