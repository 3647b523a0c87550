const RADIO_PROBLEMS = { off: 'Turn on Bluetooth', denied: 'Allow Bluetooth', unsupported: 'No Bluetooth' };
const LINK_STATES = {
  connecting: 'Connecting…',
  reconnecting: 'Reconnecting…',
  lost: 'Reconnect',
  idle: 'Connect a sensor',
};
const BATTERY_BARS = 3;

/** What keeps the phone from reaching any sensor, or undefined. */
export const radioProblem = ({ radio }) => RADIO_PROBLEMS[radio];

export function describeLink(status) {
  if (status.link === 'connected') return `Connected: ${status.sensor.name}`;
  return (status.link !== 'idle' && radioProblem(status)) || LINK_STATES[status.link];
}

export const batteryBars = (battery) => Math.round(battery * BATTERY_BARS);

export const describeBattery = (battery) => `${batteryBars(battery)} of ${BATTERY_BARS} bars`;

export function batteryWarning({ battery }) {
  if (battery === null) return undefined;
  return ['The sensor’s battery is almost empty.', 'The sensor’s battery is low.'][batteryBars(battery)];
}

export const spotCheckWarning = ({ spotCheck }) =>
  spotCheck
    ? 'The sensor is in spot-check mode, so it soon stops measuring. Choose Continuous in its menu.'
    : undefined;
