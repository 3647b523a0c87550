import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStores } from '../../state/storesContext';
import { useStableCallback } from './useStableCallback';

/**
 * Runs `effect` each time the screen comes into view, and again when `key` changes there; with `always`, wherever the
 * screen is. Unlike `useInView` it renders nothing, so a screen that is being left takes no time from the next one.
 */
export function useEffectInView(effect, key, { always = false } = {}) {
  const navigation = useNavigation();
  const { appState } = useStores();
  const start = useStableCallback(effect);

  useEffect(() => {
    if (always) return start();
    let running = null;
    function follow() {
      const inView = navigation.isFocused() && appState.getState().inFront;
      if (inView === Boolean(running)) return;
      running?.stop?.();
      running = inView ? { stop: start() } : null;
    }
    follow();
    const stops = [
      navigation.addListener('focus', follow),
      navigation.addListener('blur', follow),
      appState.subscribe(follow),
    ];
    return () => [...stops, running?.stop].forEach((stop) => stop?.());
  }, [navigation, appState, start, key, always]);
}
