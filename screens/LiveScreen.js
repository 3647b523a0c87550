import { useState } from 'react';
import { Backdrop } from '../components/Page';
import { useSelect } from '../state/storesContext';
import DimmedScreen from './live/DimmedScreen';
import Readings from './live/Readings';
import RecordDock from './live/RecordDock';
import { savedOutcome } from './live/recordingState';
import Result from './live/Result';

export default function LiveScreen() {
  const saved = useSelect('recorder', savedOutcome);
  const [dimmed, setDimmed] = useState(false);

  if (dimmed) return <DimmedScreen onEnd={() => setDimmed(false)} />;
  return (
    <Backdrop belowStatusBar>
      {saved ? <Result key={saved.sessionId} outcome={saved} /> : <Readings />}
      <RecordDock onDim={() => setDimmed(true)} />
    </Backdrop>
  );
}
