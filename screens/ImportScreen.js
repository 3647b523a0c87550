import { useEffect } from 'react';
import Button from '../components/Button';
import Card from '../components/Card';
import { FieldError } from '../components/Field';
import Message from '../components/Message';
import Page from '../components/Page';
import Progress from '../components/Progress';
import { Hint } from '../components/Text';
import { plural } from '../rules/text/wording';
import { findProfile } from '../state/profiles/profiles';
import { useSelect } from '../state/storesContext';
import { useQuery } from './hooks/useQuery';
import DateQuestion from './importing/DateQuestion';
import ImportCard from './importing/ImportCard';
import ImportOutcome from './importing/ImportOutcome';
import ImportPreview from './importing/ImportPreview';
import LastImportButtons from './importing/LastImportButtons';

const WORK = { reading: 'Reading the files', adding: 'Importing', undoing: 'Undoing the import' };

const Start = ({ problem, pick }) => (
  <Message
    icon="download-outline"
    title="Bring your history"
    text="Export CSV files from your oximeter’s app, then choose as many as you like. You see what they hold before anything is added."
  >
    <Button title="Choose files" icon="folder-open-outline" onPress={pick} />
    <FieldError message={problem} />
    <Hint center>Reads files from ViHealth, O2 Insight, Masimo, Contec, EMAY and this app.</Hint>
  </Message>
);

export default function ImportScreen({ navigation }) {
  const importing = useSelect('importing');
  const { step, percent, profileId, cancel, show, readLast } = importing;
  const { id, name } = useSelect('profiles', (state) => findProfile(state, profileId ?? state.activeId)) ?? {};
  const isAtStart = step === 'idle' || step === 'picking';
  const offersUndo = isAtStart || step === 'done';
  const { data: last = [], error } = useQuery(`${id} ${offersUndo}`, async () => (offersUndo ? readLast(id) : []));
  const shown = { ...importing, name, last, problem: importing.problem ?? error };
  useEffect(show, [show]);
  return (
    <Page>
      {isAtStart && <Start {...shown} />}
      {isAtStart && last.length > 0 && (
        <ImportCard title={`Last import: ${plural(last.length, 'session')}`} sessions={last}>
          <LastImportButtons sessions={last} />
        </ImportCard>
      )}
      {step in WORK && (
        <Card>
          <Progress label={WORK[step]} percent={percent} onCancel={cancel} />
        </Card>
      )}
      {step === 'asking' && <DateQuestion {...shown} />}
      {step === 'preview' && <ImportPreview {...shown} />}
      {step === 'done' && <ImportOutcome {...shown} onDone={navigation.goBack} />}
    </Page>
  );
}
