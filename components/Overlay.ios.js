import { StyleSheet, View } from 'react-native';
import { useSpoken } from './useSpoken';

/**
 * Not a Modal, since iOS presents one thing at a time. It would drop a picker or a share sheet that is opened while the
 * Modal closes, and the Modal itself while one of those is up.
 */
export default function Overlay({ label, onClose, children }) {
  useSpoken(label);
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
