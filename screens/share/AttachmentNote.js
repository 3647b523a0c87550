import Notice from '../../components/Notice';
import { Hint } from '../../components/Text';
import Toggle from '../../components/Toggle';
import { MOST_SHEET_ROWS, sampleCountOf } from '../../rules/sharing/samplesCsv';
import { formatBytes } from '../../rules/storage/diskSpace';
import { plural } from '../../rules/text/wording';
import { useActions } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';

const NoteText = (props) => <Hint testID="share-file" {...props} />;

function CsvNote({ attachment, sessions, bytes, csv: { decimalComma } }) {
  const attempt = useAttempt();
  const { save } = useActions('preferences');
  const [rows, each] = attachment === 'samples' ? [sampleCountOf(sessions), 'sample'] : [sessions.length, 'session'];
  return (
    <>
      <Toggle
        label="Decimal commas"
        hint={`Numbers look like ${decimalComma ? '95,1 and semicolons' : '95.1 and commas'} separate the cells.`}
        value={decimalComma}
        onChange={(on) => attempt('Could not change this', () => save('csvDecimalComma', on))}
      />
      <NoteText>{`The text goes with a CSV file of ${plural(rows, 'row')}, one for each ${each}: about ${formatBytes(bytes)}.`}</NoteText>
      {rows >= MOST_SHEET_ROWS && (
        <Notice
          spoken
          text={`A spreadsheet holds ${MOST_SHEET_ROWS} rows, and would cut off the newest. Choose Each session, or fewer days.`}
        />
      )}
    </>
  );
}

/** Says which file goes with a draft's text. */
export default function AttachmentNote({ draft }) {
  if (draft.attachment === 'pdf')
    return <NoteText>{`The text goes with a report, in ${draft.paper.name} size.`}</NoteText>;
  if (draft.attachment === 'image') return <NoteText>The text goes with the image below.</NoteText>;
  return <CsvNote {...draft} />;
}
