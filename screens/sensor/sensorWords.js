import { sensorOfModel } from '../../rules/sensors/catalogue';

const RADIO_PROBLEMS = { off: 'Turn on Bluetooth', denied: 'Allow Bluetooth', unsupported: 'No Bluetooth' };
const LINK_STATES = {
  connecting: 'Connecting…',
  reconnecting: 'Reconnecting…',
  lost: 'Reconnect',
  idle: 'Connect a sensor',
};
export const BATTERY_BARS = 3;

/** What keeps the phone from reaching any sensor, or undefined. */
export const radioProblem = ({ radio }) => RADIO_PROBLEMS[radio];

export function describeLink(status) {
  const { link, sensor, silent } = status;
  if (link === 'idle') return LINK_STATES.idle;
  if (link === 'connected') return silent ? 'No data from the sensor' : `Connected: ${sensor.name}`;
  // For such a sensor a disconnect is the usual end of use.
  const resting = link === 'reconnecting' && sensorOfModel(sensor.model).turnsItselfOff;
  return radioProblem(status) ?? (resting ? 'Waiting for the sensor…' : LINK_STATES[link]);
}

/** For where the sensor is named already. */
export function linkInBrief({ link, silent }) {
  if (link !== 'connected') return 'Not connected';
  return silent ? 'No data' : 'Connected';
}

export function describeStrength(rssi) {
  if (rssi === null) return 'Signal unknown';
  return `${rssi > -65 ? 'Strong' : rssi > -80 ? 'Fair' : 'Weak'} signal (${rssi} dBm)`;
}

export const batteryBars = (battery) => Math.round(battery * BATTERY_BARS);

export const describeBattery = (battery) => `${batteryBars(battery)} of ${BATTERY_BARS} bars`;

export function batteryWarning({ battery }) {
  if (battery === null) return undefined;
  return ['The sensor’s battery is almost empty.', 'The sensor’s battery is low.'][batteryBars(battery)];
}

export const spotCheckWarning = ({ spotCheck }) =>
  spotCheck ? 'The sensor is in spot-check mode. To keep it measuring, choose Continuous in its menu.' : undefined;
