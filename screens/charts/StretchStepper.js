import { useStore } from 'zustand';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { useSpoken } from '../../components/useSpoken';
import { useUnits } from '../hooks/selections';
import { describeStretch } from './chartWords';
import { ChartButton } from './ZoomBar';

/** Steps from the picked stretch to the others, so that the user need not scroll back to their list. */
export default function StretchStepper({ charts: { store, session }, parameter }) {
  const units = useUnits();
  const picked = useStore(store, ({ picked }) => (picked?.key === parameter.key ? picked : null));
  const { stretches, place } = picked ?? {};
  const words = picked && describeStretch(session, parameter, stretches[place], units);
  const title = picked && `Stretch ${place + 1} of ${stretches.length}`;
  useSpoken(picked && `${title}: ${words.when}, ${words.what}`);
  if (!picked) return null;

  const to = (other) => ({
    disabled: !stretches[other],
    onPress: () => store.getState().showStretch({ ...picked, place: other }),
  });
  return (
    <Row testID="stretch-stepper">
      <ChartButton label="Previous stretch" icon="chevron-back" {...to(place - 1)} />
      <Fill>
        <Text variant="barCaption" bold center>
          {title}
        </Text>
        <Text variant="barCaption" center>
          {words.what}
        </Text>
      </Fill>
      <ChartButton label="Next stretch" icon="chevron-forward" {...to(place + 1)} />
    </Row>
  );
}
