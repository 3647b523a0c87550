import { useState } from 'react';
import { useStore } from 'zustand';
import Button, { ButtonRow } from '../../components/Button';
import Card from '../../components/Card';
import Choices from '../../components/Choices';
import { FieldError } from '../../components/Field';
import RepeatButton from '../../components/RepeatButton';
import Row, { Fill } from '../../components/Row';
import Text, { Caption } from '../../components/Text';
import { formatMoment } from '../../rules/charts/ticks';
import { isSameView, spanOf } from '../../rules/charts/view';
import { PARAMETER } from '../../rules/parameters';
import { figuresOf } from '../../rules/samples/track';
import { describeDamage } from '../../rules/sessions/sessionWords';
import { keepablePart, partOf, trimProblem } from '../../rules/sessions/trim';
import { formatDuration } from '../../rules/text/time';
import { createTrimEnds } from '../../state/sessions/trimEnds';
import TrimCharts from './TrimCharts';

const SIDES = [
  { key: 'start', label: 'Start' },
  { key: 'end', label: 'End' },
];

/** How long the session would be, and its lowest SpO2, which a few bad seconds change most. */
function describeTrim(session, track, part) {
  const lowest = figuresOf(track, PARAMETER.spo2, 'good', part.from, part.to)?.min;
  const before = session.summary.spo2?.min;
  const length =
    spanOf(part) === track.seconds
      ? `Keeps all ${formatDuration(track.seconds)}.`
      : `Cuts ${formatDuration(track.seconds - spanOf(part))} and keeps ${formatDuration(spanOf(part))}.`;
  if (lowest === undefined) return length;
  return `${length} Lowest SpO2: ${lowest}%${before !== undefined && before !== lowest ? `, instead of ${before}%` : ''}.`;
}

/** Chooses the part of a recording that `session` keeps. `onKeep` takes that part, or null to undo the trim. */
export default function TrimEditor({ session, charts, second, problem, onKeep }) {
  const { store: view, track } = charts;
  const [trim] = useState(() => createTrimEnds({ view, seconds: track.seconds, kept: partOf(session), second }));
  const { side, choose, nudge, ...ends } = useStore(trim);
  const part = keepablePart(track, { from: ends.start, to: ends.end + 1 });
  const refusal = ends.start > ends.end ? 'The start must come before the end.' : trimProblem(track, part);

  return (
    <>
      <Card>
        <Choices strip label="End to move" options={SIDES} value={side} onChange={choose} />
        <TrimCharts charts={charts} trim={trim} />
        <Row>
          <RepeatButton label="A second earlier" icon="chevron-back" onStep={() => nudge(-1)} />
          <Fill>
            <Text testID="trim-moment" variant="bar" bold digits center>
              {formatMoment(charts.session, ends[side])}
            </Text>
            <Text variant="barCaption" tone="label" center>
              {`Touch a chart to set the ${side}`}
            </Text>
          </Fill>
          <RepeatButton label="A second later" icon="chevron-forward" onStep={() => nudge(1)} />
        </Row>
      </Card>
      <Card>
        {!refusal && <Text testID="trim-outcome">{describeTrim(session, track, part)}</Text>}
        <FieldError message={refusal ?? problem ?? describeDamage(charts.session, track)} />
        <ButtonRow>
          {session.isTrimmed && <Button kind="quiet" title="Undo trim" onPress={() => onKeep(null)} />}
          <Button
            title="Save trim"
            disabled={Boolean(refusal) || isSameView(part, partOf(session))}
            onPress={() => onKeep(part)}
          />
        </ButtonRow>
        <Caption>What you cut is only hidden. You can undo a trim here at any time.</Caption>
      </Card>
    </>
  );
}
