import { useEffect } from 'react';
import Button from '../components/Button';
import Card from '../components/Card';
import { FieldError } from '../components/Field';
import Message from '../components/Message';
import Page from '../components/Page';
import Progress from '../components/Progress';
import Text from '../components/Text';
import { findProfile } from '../state/profiles/profiles';
import { useSelect } from '../state/storesContext';
import DateQuestion from './importing/DateQuestion';
import ImportOutcome from './importing/ImportOutcome';
import ImportPreview from './importing/ImportPreview';

const WORK = { reading: 'Reading the files', adding: 'Importing', undoing: 'Undoing the import' };

const Start = ({ problem, pick }) => (
  <Message
    icon="download-outline"
    title="Bring your history"
    text="Export CSV files from your oximeter’s app, then choose as many as you like. You see what they hold before anything is added."
  >
    <Button title="Choose files" icon="folder-open-outline" onPress={pick} />
    <FieldError message={problem} />
    <Text variant="label" tone="label" center>
      Reads files from ViHealth, O2 Insight, Masimo, Contec, EMAY and this app.
    </Text>
  </Message>
);

export default function ImportScreen({ navigation }) {
  const importing = useSelect('importing', (state) => state);
  const { step, percent, profileId, cancel, show } = importing;
  const name = useSelect('profiles', (state) => findProfile(state, profileId)?.name);
  useEffect(show, [show]);
  return (
    <Page>
      {(step === 'idle' || step === 'picking') && <Start {...importing} />}
      {step in WORK && (
        <Card>
          <Progress label={WORK[step]} percent={percent} onCancel={cancel} />
        </Card>
      )}
      {step === 'asking' && <DateQuestion {...importing} />}
      {step === 'preview' && <ImportPreview {...importing} name={name} />}
      {step === 'done' && <ImportOutcome {...importing} name={name} onDone={navigation.goBack} />}
    </Page>
  );
}
