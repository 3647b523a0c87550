import { useSelect } from '../../state/storesContext';
import { useIsConnected } from '../hooks/selections';

// Nothing is drawn unless the app is in front, and yet it can be seen then: under a system sheet, or in the app
// switcher. So that no old value stands there as if it were current, these give nothing until it is in front again.

const NO_ALARMS = [];

const useInFront = () => useSelect('appState', (state) => state.inFront);

/** What `select` picks from the current reading, which may be null. */
export function useReading(select) {
  const inFront = useInFront();
  return useSelect('live', ({ reading }) => select(inFront ? reading : null));
}

/** What `select` picks from the alarms that are on. */
export function useAlarms(select = (alarms) => alarms) {
  const inFront = useInFront();
  return useSelect('alarms', ({ alarms }) => select(inFront ? alarms : NO_ALARMS));
}

/** What to do when the sensor is connected and there are no values to show, or null. */
export function useSignalHint() {
  const inFront = useInFront();
  const connected = useIsConnected();
  const signalOk = useReading((reading) => reading?.signalOk);
  const spotCheck = useSelect('sensor', (state) => state.spotCheck);
  if (!inFront || !connected || signalOk) return null;
  if (spotCheck) return 'No reading in spot-check mode. Choose Continuous in the sensor’s menu.';
  return `${signalOk === false ? 'Poor signal.' : 'No reading.'} Put your finger all the way in and keep still.`;
}
