import { StyleSheet, View } from 'react-native';
import AlarmBanner from '../../components/AlarmBanner';
import Banner from '../../components/Banner';
import Text from '../../components/Text';
import { formatDateAndTime } from '../../rules/text/time';
import { SPACE } from '../../theme/spacing';
import { useUnits } from '../hooks/selections';
import { useAlarms, useSignalHint } from './current';
import { useIsRoomy, useLiveSizes } from './useLiveSizes';

const SignalHint = (props) => <Banner icon="finger-print" variant="bar" tone="onNotice" fill="notice" {...props} />;

function Guidance({ title, text }) {
  const variant = useIsRoomy() ? 'bar' : 'barCaption';
  return (
    <Banner icon="hourglass-outline" variant={variant} tone="accent" fill="solidCard">
      <Text variant="bar" bold>{`${title}\n`}</Text>
      <Text variant={variant}>{text}</Text>
    </Banner>
  );
}

/**
 * The top of a screen that follows the sensor: its `title`, over the date and time of a session that is `dated`. Its
 * height is fixed, and a banner takes their place, so nothing below it moves. That is an alarm, or else advice on a
 * missing signal (not with `alarmsOnly`), or else the `guidance`.
 */
export default function BannerSlot({ title, dated, isUnderHeader, alarmsOnly, guidance }) {
  const alarms = useAlarms();
  const hint = useSignalHint();
  const units = useUnits();
  const roomy = useIsRoomy();
  const height = useLiveSizes().bannerHeight;
  const level = isUnderHeader ? 2 : 1;
  const banner =
    (alarms.length > 0 && <AlarmBanner alarms={alarms} units={units} height={height} />) ||
    (hint && !alarmsOnly && <SignalHint>{hint}</SignalHint>) ||
    (guidance && <Guidance {...guidance} />);

  return (
    <View style={[styles.slot, { height }]}>
      {/* VoiceOver skips what has no opacity, so under a banner the heading is an empty view. */}
      {title && banner && <View accessible role="heading" aria-level={level} aria-label={title} style={{ height }} />}
      {title && !banner && (
        <Text variant={isUnderHeader ? 'section' : 'title'} tone="onPage" heading={level} center={isUnderHeader}>
          {title}
        </Text>
      )}
      {dated && !banner && (
        <Text testID="result-when" variant={roomy ? 'body' : 'bar'} tone="onPage" center={isUnderHeader}>
          {formatDateAndTime(dated.startedAt, dated.utcOffset)}
        </Text>
      )}
      {banner}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { justifyContent: 'center', marginHorizontal: SPACE.gutter, marginVertical: 6 },
});
