import { Modal } from 'react-native';

/** Lies over the whole app, and keeps touches, the keyboard and a screen reader to itself. */
export default function Overlay({ label, onClose, children }) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
