import { useSelect, useStores } from '../../state/storesContext';

// Nothing is drawn unless the app is in front, and yet it can be seen then: under a system sheet, or in the app
// switcher. So that no old value stands there as if it were current, these give nothing until it is in front again.

const NO_ALARMS = [];

/** `useSelect` asks again whenever the app's state changes. */
function useSelectInFront(name, select) {
  const { appState } = useStores();
  return useSelect(name, (state) => select(appState.getState().inFront ? state : null));
}

/** What `select` picks from the current reading, which may be null. */
export const useReading = (select) => useSelectInFront('live', (live) => select(live?.reading ?? null));

/** What `select` picks from the alarms that are on. */
export const useAlarms = (select = (alarms) => alarms) =>
  useSelectInFront('alarms', (state) => select(state?.alarms ?? NO_ALARMS));

/** What to do when the sensor is connected and there are no values to show, or null. */
export function useSignalHint() {
  const signalOk = useReading((reading) => reading?.signalOk);
  return useSelectInFront('sensor', (sensor) => {
    if (sensor?.link !== 'connected' || signalOk) return null;
    if (sensor.spotCheck) return 'No reading in spot-check mode. Choose Continuous in the sensor’s menu.';
    return `${signalOk === false ? 'Poor signal.' : 'No reading.'} Put your finger all the way in and keep still.`;
  });
}
