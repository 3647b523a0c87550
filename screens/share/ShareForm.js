import { useEffect, useRef, useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Choices from '../../components/Choices';
import Text from '../../components/Text';
import Toggle from '../../components/Toggle';
import { plural } from '../../rules/wording';
import { useActions, useSelect, useStores } from '../../state/storesContext';
import { useUnits } from '../hooks/selections';
import { useAttempt } from '../hooks/useAttempt';

const FORMATS = [
  { key: 'csv', label: 'Text and CSV' },
  { key: 'png', label: 'Text and chart' },
  { key: 'text', label: 'Text only' },
];

function ShareButtons({ hasFile, onShare, onCopy }) {
  const { kind, cancel } = useActions('share');
  const percent = useSelect('share', (state) => state.percent);
  if (percent !== null) {
    return (
      <Card>
        <Text
          role="progressbar"
          aria-label="Preparing the file"
          aria-valuenow={percent}
          digits
        >{`Preparing the file: ${percent}%`}</Text>
        <Button kind="quiet" title="Cancel" onPress={cancel} />
      </Card>
    );
  }
  if (kind === 'sheet') return <Button title="Share" icon="share-outline" onPress={onShare} />;
  return (
    <>
      {hasFile && <Button title="Download file" icon="download-outline" onPress={onShare} />}
      <Button kind="quiet" title="Copy text" icon="copy-outline" onPress={onCopy} />
    </>
  );
}

/**
 * The choices, the preview and the button, for a session or a range. `textFor(options)` gives the text, and
 * `chartFor(measure, props)` the chart of one of `measures`.
 */
export default function ShareForm({ subject, name, note, sampleCount, textFor, measures, firstMeasure, chartFor }) {
  const attempt = useAttempt();
  const { demo } = useStores().config;
  const { share, cancel } = useActions('share');
  const { tell } = useActions('notices');
  const units = useUnits();
  const svg = useRef(null);
  const [format, setFormat] = useState('csv');
  const [measure, setMeasure] = useState(measures.find(({ key }) => key === firstMeasure) ?? measures[0]);
  const [withName, setWithName] = useState(false);
  const [withNote, setWithNote] = useState(false);
  useEffect(() => cancel, [cancel]);

  const text = textFor({ units, demo, name: withName && name, note: withNote && note });
  const attachment = format === 'text' ? null : format;
  const captureChart = () => new Promise((resolve) => svg.current.toDataURL(resolve));
  const formats = FORMATS.filter(({ key }) => key !== 'png' || measure);

  async function copy() {
    if (await attempt('Could not copy', () => share({ subject, text, attachment: null }))) tell('Text copied');
  }

  return (
    <>
      <Card>
        <Choices label="What to share" options={formats} value={format} onChange={setFormat} />
        <Toggle label="Include name" value={withName} onChange={setWithName} />
        {Boolean(note) && <Toggle label="Include note" value={withNote} onChange={setWithNote} />}
      </Card>
      <Card title="Preview">
        <Text testID="share-text" variant="label" selectable>
          {text.message}
        </Text>
        {format === 'csv' && (
          <Text
            variant="label"
            tone="label"
          >{`With a CSV file of ${plural(sampleCount, 'row')}, one for each sample. It holds no name or note.`}</Text>
        )}
        {format === 'png' && (
          <>
            <Choices
              label="Chart"
              options={measures}
              value={measure.key}
              onChange={(key) => setMeasure(measures.find((one) => one.key === key))}
            />
            {chartFor(measure, {
              svgRef: svg,
              captions: [`${measure.name}, ${measure.units[units]}${demo ? ' (demo)' : ''}`],
            })}
          </>
        )}
      </Card>
      <ShareButtons
        hasFile={attachment !== null}
        onShare={() => attempt('Could not share', () => share({ subject, text, attachment, captureChart }))}
        onCopy={copy}
      />
    </>
  );
}
