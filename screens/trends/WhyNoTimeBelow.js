import Text from '../../components/Text';
import { useStores } from '../../state/storesContext';

/** For where a night's time below would stand. A build with the region flag has no alarm to speak of. */
export default function WhyNoTimeBelow({ limits, center }) {
  const { regionFeaturesDisabled } = useStores().config;
  if (limits.spo2 || regionFeaturesDisabled) return null;
  return (
    <Text variant="caption" tone="label" center={center}>
      Time below needs the SpO2 alarm, which is off.
    </Text>
  );
}
