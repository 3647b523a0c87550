import { memo } from 'react';
import { canZoom } from '../../rules/charts/view';
import { VITAL_PARAMETERS } from '../../rules/samples/readings';
import ChartGroup from '../charts/ChartGroup';
import SessionChart from '../charts/SessionChart';
import ZoomBar from '../charts/ZoomBar';
import CutParts from './CutParts';

/** A whole recording's SpO2 and pulse, with what `trim` would cut veiled. */
function TrimCharts({ charts, trim }) {
  const over = (layout) => <CutParts trim={trim} layout={layout} />;
  return (
    <>
      <ChartGroup charts={charts} gap={2} exact>
        {VITAL_PARAMETERS.map((parameter) => (
          <SessionChart key={parameter.key} charts={charts} parameter={parameter} over={over} height={104} />
        ))}
      </ChartGroup>
      {canZoom(charts.session) && <ZoomBar charts={charts} />}
    </>
  );
}

export default memo(TrimCharts);
