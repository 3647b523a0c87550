import { useStore } from 'zustand';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { useSpoken } from '../../components/useSpoken';
import { useUnits } from '../hooks/selections';
import { describeStretch } from './stretchWords';
import { ChartButton } from './ZoomBar';

/** Under the chart of the stretch that was picked: goes through `stretches` with no way back to their list. */
export default function StretchStepper({ store, session, parameter, stretches }) {
  const units = useUnits();
  const stretch = useStore(store, ({ picked }) => (picked?.key === parameter.key ? picked.stretch : null));
  const place = stretch ? stretches.indexOf(stretch) : -1;
  const words = place >= 0 && describeStretch(session, parameter, stretch, units);
  const title = words && `Stretch ${place + 1} of ${stretches.length}`;
  useSpoken(words && `${title}: ${words.when}, ${words.what}`);
  if (!words) return null;

  const to = (other) => ({ disabled: !other, onPress: () => store.getState().showStretch(parameter.key, other) });
  return (
    <Row testID="stretch-stepper">
      <ChartButton label="Previous stretch" icon="play-skip-back-outline" {...to(stretches[place - 1])} />
      <Fill>
        <Text variant="barCaption" bold center>
          {title}
        </Text>
        <Text variant="barCaption" center>
          {words.what}
        </Text>
      </Fill>
      <ChartButton label="Next stretch" icon="play-skip-forward-outline" {...to(stretches[place + 1])} />
    </Row>
  );
}
