import { useState } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { Backdrop } from '../components/Page';
import { useSelect } from '../state/storesContext';
import DimmedScreen from './live/DimmedScreen';
import Readings from './live/Readings';
import RecordDock from './live/RecordDock';
import { savedOutcome } from './live/recordingState';
import Result from './live/Result';
import { useKeyboardShown } from './live/useKeyboardShown';

// On Android the screen shrinks above the keyboard, and the dock makes way. On iOS the scroll view measures, once, how
// much of it the keyboard covers. If the dock went then, the view would grow and its end would slide under the keyboard.
const AVOIDS_KEYBOARD = Platform.OS === 'android';

export default function LiveScreen() {
  const saved = useSelect('recorder', savedOutcome);
  const isSqueezed = useKeyboardShown() && AVOIDS_KEYBOARD;
  const [dimmed, setDimmed] = useState(false);

  if (dimmed) return <DimmedScreen onEnd={() => setDimmed(false)} />;
  return (
    <Backdrop belowStatusBar>
      <KeyboardAvoidingView style={styles.fill} behavior="padding" enabled={AVOIDS_KEYBOARD}>
        {saved ? <Result key={saved.sessionId} outcome={saved} /> : <Readings />}
        {!(saved && isSqueezed) && <RecordDock onDim={() => setDimmed(true)} />}
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
