import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** While `guarded`, going back waits for `mayLeave`. Returns a function that goes back without asking. */
export function useLeaveGuard(guarded, mayLeave) {
  const navigation = useNavigation();
  const allowed = useRef(false);
  // A dialog that a prevented back swipe opens can freeze iOS.
  useEffect(() => {
    if (!guarded) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, guarded]);
  usePreventRemove(guarded, async ({ data }) => {
    if (allowed.current || (await mayLeave())) navigation.dispatch(data.action);
  });
  return () => {
    allowed.current = true;
    navigation.goBack();
  };
}
