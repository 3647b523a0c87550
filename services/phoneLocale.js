import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { setUses24HourClock } from '../rules/text/time';

/** The switch is in the phone's settings, so it can only have changed when the app comes back. */
export function follow24HourSwitch() {
  const read = () => setUses24HourClock(getCalendars()[0].uses24hourClock);
  read();
  AppState.addEventListener('change', (state) => state === 'active' && read());
}
