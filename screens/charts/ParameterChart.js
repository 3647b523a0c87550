import { memo, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import Text from '../../components/Text';
import ChartHeading from './ChartHeading';
import { remarksOn } from './chartWords';
import SessionChart from './SessionChart';
import StretchStepper from './StretchStepper';

/** A parameter's figures and chart, with what there is to say about them. `places` can bring it into sight. */
function ParameterChart({ places, withFigures = true, underAverage, ...props }) {
  const { charts, parameter } = props;
  const { store, session } = charts;
  const remarks = useMemo(() => remarksOn(charts, parameter), [charts, parameter]);
  const showExtreme = useCallback(
    (figure) => {
      store.getState().showExtreme(parameter, figure);
      places?.reveal(parameter.key);
    },
    [store, parameter, places],
  );
  return (
    <View ref={places?.refFor(parameter.key)} collapsable={false} testID={`series-${parameter.key}`}>
      {withFigures && (
        <ChartHeading parameter={parameter} figures={session.summary[parameter.key]} onExtreme={showExtreme} />
      )}
      {underAverage?.(parameter)}
      <SessionChart {...props} />
      <StretchStepper charts={charts} parameter={parameter} />
      {remarks !== '' && (
        <Text variant="caption" tone="label">
          {remarks}
        </Text>
      )}
    </View>
  );
}

export default memo(ParameterChart);
