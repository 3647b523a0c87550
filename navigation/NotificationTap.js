import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStores } from '../state/storesContext';

/** A tap on a recording's notification leads to Live. A running test is on top already, and stays there. */
export default function NotificationTap() {
  const navigation = useNavigation();
  const { recorder } = useStores();

  useEffect(
    () =>
      recorder.getState().onNotificationTap(() => {
        if (recorder.getState().session?.type === 'spot')
          navigation.navigate('Tabs', { screen: 'Live' }, { pop: true });
      }),
    [navigation, recorder],
  );
  return null;
}
