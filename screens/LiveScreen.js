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

export default function LiveScreen() {
  const saved = useSelect('recorder', savedOutcome);
  const isTyping = useKeyboardShown();
  const [dimmed, setDimmed] = useState(false);

  if (dimmed) return <DimmedScreen onEnd={() => setDimmed(false)} />;
  return (
    <Backdrop belowStatusBar>
      <KeyboardAvoidingView style={styles.fill} behavior="padding" enabled={Platform.OS === 'android'}>
        {saved ? <Result key={saved.sessionId} outcome={saved} /> : <Readings />}
        {!(saved && isTyping) && <RecordDock onDim={() => setDimmed(true)} />}
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
