import { useEffect, useMemo, useRef, useState } from 'react';
import Card from '../../components/Card';
import Choices from '../../components/Choices';
import Text from '../../components/Text';
import Toggle from '../../components/Toggle';
import { composeReport, reportText } from '../../rules/sharing/report';
import { PIXELS_PER_UNIT, REPORT_WIDTH } from '../../rules/sharing/reportLayout';
import { formatBytes } from '../../rules/space';
import { plural } from '../../rules/wording';
import { findProfile } from '../../state/profiles';
import { csvBytes } from '../../state/shareSubjects';
import { useActions, useSelect, useStores } from '../../state/storesContext';
import { useUnits } from '../hooks/selections';
import ReportImage from './ReportImage';
import ShareButtons from './ShareButtons';

const FORMATS = [
  { key: 'csv', label: 'With CSV' },
  { key: 'image', label: 'With image' },
  { key: 'text', label: 'Text only' },
];
const ROWS = [
  { key: 'samples', label: 'Each sample' },
  { key: 'sessions', label: 'Each session' },
];

function describeFile(subject, attachment, options) {
  if (attachment === 'image') return `With an image ${REPORT_WIDTH * PIXELS_PER_UNIT} pixels wide: under 1 MB.`;
  const { sampleCount, count } = subject.totals;
  const [rows, each] = attachment === 'samples' ? [sampleCount, 'sample'] : [count, 'session'];
  const size = formatBytes(csvBytes(subject, attachment, options));
  return `With a CSV file of ${plural(rows, 'row')}, one for each ${each}: about ${size}.`;
}

/** The choices, the button and the preview, for a subject of the share store. */
export default function ShareForm({ subject }) {
  const { session, totals, filter } = subject;
  const { demo } = useStores().config;
  const { cancel } = useActions('share');
  const name = useSelect('profiles', (state) => findProfile(state, subject.profileId)?.name);
  const units = useUnits();
  const image = useRef(null);
  const [format, setFormat] = useState('csv');
  const [rows, setRows] = useState('samples');
  const [ticked, setTicked] = useState({ withName: false, withTags: false, withNote: false });
  useEffect(() => cancel, [cancel]);

  const attachment = { csv: rows, image: 'image', text: null }[format];
  const report = useMemo(
    () => composeReport(subject, { ...ticked, units, demo, name: ticked.withName && name }),
    [subject, ticked, units, demo, name],
  );
  const text = reportText(report);
  const namesEach = Boolean(session) || attachment === 'sessions';
  const tick = (key, label) => (
    <Toggle label={label} value={ticked[key]} onChange={(on) => setTicked({ ...ticked, [key]: on })} />
  );

  return (
    <>
      <Card>
        <Choices label="What to share" options={FORMATS} value={format} onChange={setFormat} />
        {!session && format === 'csv' && (
          <>
            <Text variant="label" tone="label">
              One row for
            </Text>
            <Choices label="One row for" options={ROWS} value={rows} onChange={setRows} />
          </>
        )}
        {tick('withName', 'Include name')}
        {Boolean(filter?.tag || (namesEach && totals.hasTags)) && tick('withTags', 'Include tags')}
        {Boolean(namesEach && totals.hasNotes) && tick('withNote', session ? 'Include note' : 'Include notes')}
        {attachment && (
          <Text testID="share-file" variant="label" tone="label">
            {describeFile(subject, attachment, ticked)}
          </Text>
        )}
      </Card>
      <ShareButtons
        request={{ subject, text, attachment, options: ticked, captureImage: () => image.current.capture() }}
      />
      <Card title="Preview">
        {format === 'image' && <ReportImage ref={image} report={report} units={units} />}
        <Text testID="share-text" variant="label" selectable>
          {text.message}
        </Text>
      </Card>
    </>
  );
}
