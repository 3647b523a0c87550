import { sensorOfModel } from '../../rules/sensors/catalogue';

const RADIO_PROBLEMS = { off: 'Turn on Bluetooth', denied: 'Allow Bluetooth', unsupported: 'No Bluetooth' };
const LINK_STATES = {
  connecting: 'Connecting…',
  reconnecting: 'Reconnecting…',
  lost: 'Reconnect',
  idle: 'Connect a sensor',
};
// By the bars on the sensor's own display.
const BATTERY = [
  { level: '0 of 3 bars', icon: 'battery-dead', warning: 'The sensor’s battery is almost empty.' },
  { level: '1 of 3 bars', icon: 'battery-dead', warning: 'The sensor’s battery is low.' },
  { level: '2 of 3 bars', icon: 'battery-half' },
  { level: '3 of 3 bars', icon: 'battery-full' },
];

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

export const describeBattery = (battery) => (battery === null ? null : BATTERY[Math.round(battery * 3)]);
