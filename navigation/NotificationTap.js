import { useEffect } from 'react';
import { useReturnToSession } from '../screens/recording/useOpenSession';
import { useActions, useSelect } from '../state/storesContext';

/** A tap on the notification leads to Live, or to the test that is running. */
export default function NotificationTap() {
  const { onNotificationTap } = useActions('recorder');
  const returnToSession = useReturnToSession(useSelect('recorder', ({ session }) => session?.type));
  useEffect(() => onNotificationTap(returnToSession), [onNotificationTap, returnToSession]);
  return null;
}
