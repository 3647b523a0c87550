import { useLocales } from 'expo-localization';
import { useEffect, useMemo, useRef, useState } from 'react';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { draftOf, firstChoices } from '../../rules/sharing/draft';
import { reportPage } from '../../rules/sharing/reportPage';
import { findProfile } from '../../state/profiles/profiles';
import { useActions, useSelect, useStores } from '../../state/storesContext';
import { PRINT } from '../../theme/palettes';
import { useUnits } from '../hooks/selections';
import AttachmentNote from './AttachmentNote';
import PagePreview from './PagePreview';
import ReportImage from './ReportImage';
import ShareButtons from './ShareButtons';
import ShareChoices from './ShareChoices';

/** The choices, the button and the preview, for a subject of the share store. */
export default function ShareForm({ subject }) {
  const { config } = useStores();
  const { cancel } = useActions('share');
  const name = useSelect('profiles', (state) => findProfile(state, subject.profileId)?.name);
  const units = useUnits();
  const [{ regionCode, decimalSeparator }] = useLocales();
  const decimalComma = useSelect('preferences', (state) => state.csvDecimalComma) ?? decimalSeparator === ',';
  const [choices, setChoices] = useState(() => firstChoices(subject));
  const draft = useMemo(
    () => draftOf(subject, choices, { ...config, name, units, regionCode, decimalComma }),
    [subject, choices, config, name, units, regionCode, decimalComma],
  );
  const html = useMemo(() => draft.attachment === 'pdf' && reportPage(draft, PRINT), [draft]);
  const image = useRef(null);
  // A file that is still being made for other choices is no longer what the preview shows.
  useEffect(() => cancel, [cancel, draft]);

  return (
    <>
      <Card>
        <ShareChoices subject={subject} offered={draft.offered} choices={choices} onChange={setChoices} />
        {draft.attachment && <AttachmentNote draft={draft} />}
      </Card>
      <ShareButtons draft={{ ...draft, html, captureImage: () => image.current.capture() }} />
      <Card title="Preview">
        {html && <PagePreview html={html} />}
        {draft.attachment === 'image' && <ReportImage ref={image} report={draft.report} />}
        <Text testID="share-text" variant="label" selectable>
          {draft.text.message}
        </Text>
      </Card>
    </>
  );
}
