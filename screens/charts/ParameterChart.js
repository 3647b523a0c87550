import { View } from 'react-native';
import { Caption } from '../../components/Text';
import ChartHeading from './ChartHeading';
import SessionChart from './SessionChart';
import StretchStepper from './StretchStepper';

/** A parameter's figures, its children, its chart and a `caption`. `places` can bring it into sight. */
export default function ParameterChart({ places, caption, children, ...props }) {
  const { charts, parameter } = props;
  const { store, session } = charts;
  function showExtreme(figure) {
    store.getState().showExtreme(parameter, figure);
    places.reveal(parameter.key);
  }
  return (
    <View ref={places.refFor(parameter.key)} collapsable={false} testID={`series-${parameter.key}`}>
      <ChartHeading parameter={parameter} figures={session.summary[parameter.key]} onExtreme={showExtreme} />
      {children}
      <SessionChart {...props} />
      <StretchStepper charts={charts} parameter={parameter} />
      {Boolean(caption) && <Caption>{caption}</Caption>}
    </View>
  );
}
