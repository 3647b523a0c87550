import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Dock from '../../components/Dock';
import { Backdrop } from '../../components/Page';
import { useSelect } from '../../state/storesContext';
import { SPACE } from '../../theme/spacing';
import BannerSlot from '../live/BannerSlot';

/** Each step of a test: its `title` or an alarm at the top, and its `buttons` at the foot, where no alarm moves them. */
export default function RecoveryFrame({ buttons, children, ...top }) {
  const { bottom } = useSafeAreaInsets();
  // An open recording has its own bar below this, which keeps clear of the home bar.
  const inset = useSelect('recorder', ({ session }) => (session?.type === 'spot' ? 0 : bottom));
  return (
    <Backdrop>
      <BannerSlot isUnderHeader {...top} />
      <ScrollView {...(Platform.OS === 'web' && { tabIndex: 0 })} contentContainerStyle={styles.column}>
        {children}
      </ScrollView>
      <Dock style={{ paddingTop: SPACE.tight, paddingBottom: SPACE.tight + inset }}>{buttons}</Dock>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gap, gap: SPACE.tight },
});
