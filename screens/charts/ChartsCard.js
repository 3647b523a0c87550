import { Fragment, memo } from 'react';
import { View } from 'react-native';
import Card, { Divider } from '../../components/Card';
import { FieldError } from '../../components/Field';
import { Pending } from '../../components/Message';
import { hasLowConfidence } from '../../rules/charts/thinning';
import { canZoom } from '../../rules/charts/view';
import { PARAMETERS } from '../../rules/parameters';
import { describeDamage } from '../../rules/sessions/sessionWords';
import { SPACE } from '../../theme/spacing';
import { useTextScale } from '../../theme/useTextScale';
import { LEADING } from '../session/Headline';
import Usual from '../session/Usual';
import TrimButton from '../trim/TrimButton';
import ChartGroup from './ChartGroup';
import ChartHeading from './ChartHeading';
import { captionOf } from './chartWords';
import ParameterChart from './ParameterChart';
import ZoomBar from './ZoomBar';

// Its plot is 160 of these.
const NIGHT_SPO2_HEIGHT = 192;
const USUAL_WIDTH = 170;

/** Those that the sensor gave. A recovery test's pulse has its own curve. */
const chartedParameters = (session, track) =>
  PARAMETERS.filter((one) => session.summary[one.key] || (track && hasLowConfidence(track, one))).filter(
    ({ key }) => !(session.kind === 'recovery' && key === 'pr'),
  );

function Charts({ charts, stretches, usual, places }) {
  const { session, track } = charts;
  const parameters = stretches ? chartedParameters(session, track) : chartedParameters(session).slice(0, 1);
  const isNight = session.kind === 'night';
  const usualStyle = { marginTop: 3, maxWidth: USUAL_WIDTH * useTextScale() };
  const trim = <TrimButton charts={charts} />;
  return (
    <Card testID="session-charts" style={{ paddingTop: SPACE.tight }}>
      <FieldError message={describeDamage(session, track)} />
      <ChartGroup charts={charts} gap={SPACE.tight}>
        {parameters.map((parameter, place) => (
          <Fragment key={parameter.key}>
            {place > 0 && <Divider />}
            <ParameterChart
              charts={charts}
              parameter={parameter}
              places={places}
              caption={stretches && captionOf(charts, parameter, stretches[parameter.key])}
              height={isNight && parameter.key === 'spo2' ? NIGHT_SPO2_HEIGHT : undefined}
            >
              {/* Other kinds have the usual SpO2 and pulse in their headline. */}
              {(isNight || !LEADING[parameter.key]) && (
                <View style={usualStyle}>
                  <Usual measureKey={parameter.key} usual={usual} />
                </View>
              )}
            </ParameterChart>
            {stretches && place === 0 && canZoom(session) && <ZoomBar charts={charts}>{trim}</ZoomBar>}
          </Fragment>
        ))}
      </ChartGroup>
      {stretches && !canZoom(session) && trim}
    </Card>
  );
}

/**
 * Each parameter's figures and chart, one under the other and moving together. Until it has the session's `stretches`
 * it shows the first chart alone. The figures do not need the samples, so a failed read leaves them.
 */
function ChartsCard(props) {
  const { session, store, error, retry } = props.charts;
  if (store) return <Charts {...props} />;
  return (
    <>
      <Pending what="the charts" error={error} retry={retry} />
      <Card>
        {chartedParameters(session).map((parameter) => (
          <ChartHeading key={parameter.key} parameter={parameter} figures={session.summary[parameter.key]} />
        ))}
      </Card>
    </>
  );
}

export default memo(ChartsCard);
