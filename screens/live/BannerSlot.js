import { StyleSheet, View } from 'react-native';
import AlarmBanner from '../../components/AlarmBanner';
import Banner from '../../components/Banner';
import Text from '../../components/Text';
import { SPACE } from '../../theme/spacing';
import { useUnits } from '../hooks/selections';
import { useAlarms, useSignalHint } from './current';
import { useIsRoomy, useLiveSizes } from './useLiveSizes';

/**
 * The top of a screen that follows the sensor. Its height is fixed, and a banner takes the place of its `title`, so
 * nothing below it moves: an alarm, or else advice on a missing signal (not with `alarmsOnly`), or else a `notice`.
 */
export default function BannerSlot({ title, isUnderHeader, alarmsOnly, notice }) {
  const alarms = useAlarms();
  const hint = useSignalHint();
  const units = useUnits();
  const height = useLiveSizes().bannerHeight;
  const variant = useIsRoomy() ? 'bar' : 'barCaption';
  const level = isUnderHeader ? 2 : 1;

  function chooseBanner() {
    if (alarms.length > 0) return <AlarmBanner alarms={alarms} units={units} height={height} />;
    if (hint && !alarmsOnly)
      return (
        <Banner icon="finger-print" variant={variant} tone="onNotice" fill="notice">
          {hint}
        </Banner>
      );
    return (
      notice && (
        <Banner icon="hourglass-outline" variant={variant} tone="accent" fill="solidCard">
          <Text variant="bar" bold>{`${notice.title}\n`}</Text>
          <Text variant={variant}>{notice.text}</Text>
        </Banner>
      )
    );
  }
  const banner = chooseBanner();

  // VoiceOver skips what has no opacity, so under a banner the heading is an empty view.
  const heading = banner ? (
    <View accessible role="heading" aria-level={level} aria-label={title} style={StyleSheet.absoluteFill} />
  ) : (
    <Text variant={isUnderHeader ? 'section' : 'title'} tone="onPage" heading={level} center={isUnderHeader}>
      {title}
    </Text>
  );
  return (
    <View style={[styles.slot, { height }]}>
      {title && heading}
      {banner}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { justifyContent: 'center', marginHorizontal: SPACE.gutter, marginVertical: 6 },
});
