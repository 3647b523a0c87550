import { sensorOfModel } from '../../rules/sensors/catalogue';

const RADIO_CAUSES = { off: 'bluetoothOff', denied: 'bluetoothDenied' };

/**
 * Why a recording waits, now that the source's status is no longer what it was `before`. Null if this change is no
 * news. The phone's Bluetooth comes first, since the link is often lost a moment before the phone says why.
 */
export function causeOfInterruption({ radio, link, silent, sensor }, before) {
  if (RADIO_CAUSES[radio]) return RADIO_CAUSES[radio];
  if (radio !== before.radio) return link === 'connected' ? null : 'disconnected';
  if ((link === 'connected') === (before.link === 'connected')) return null;
  if (silent) return 'silent';
  if (link === 'connected') return null;
  return sensorOfModel(sensor.model).turnsItselfOff ? 'turnedOff' : 'disconnected';
}
