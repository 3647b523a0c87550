import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { sessionChart, trendChart } from '../rules/charts/chartData';
import { layOutChart } from '../rules/charts/layout';
import { useColors } from '../theme/useColors';
import ChartDrawing from './charts/ChartDrawing';
import { useChartSize } from './charts/useChartSize';

export { hasLine } from '../rules/charts/thinning';

function StillChart({ chart, measure, limit, svgRef, testID }) {
  const colors = useColors();
  const layout = layOutChart({ chart, measure, limit, ...useChartSize(170) });
  return (
    <View accessible role="img" aria-label={`Chart of ${measure.name}`} testID={testID}>
      <Svg ref={svgRef} width={layout.width} height={layout.height}>
        <Rect width={layout.width} height={layout.height} fill={colors.solidCard} />
        <ChartDrawing layout={layout} colors={colors} />
      </Svg>
    </View>
  );
}

export const SessionChart = ({ session, overview, parameter, ...props }) => (
  <StillChart
    testID={`chart-${parameter.key}`}
    measure={parameter}
    chart={sessionChart(session, overview, parameter.key)}
    {...props}
  />
);

export const TrendChart = ({ trend, ...props }) => (
  <StillChart testID="trend-chart" chart={trendChart(trend)} {...props} />
);
