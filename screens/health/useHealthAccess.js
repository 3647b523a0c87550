import { useEffect } from 'react';
import { useActions, useSelect } from '../../state/storesContext';
import { useInView } from '../hooks/useInView';

/** The health store's permissions, read again each time that the screen or the app comes back. Null until known. */
export function useHealthAccess() {
  const inView = useInView();
  const { readAccess } = useActions('healthSync');
  useEffect(() => {
    if (inView) readAccess();
  }, [inView, readAccess]);
  return useSelect('healthSync', (state) => state.access);
}
