import { useEffect } from 'react';
import { announce } from './announce';

/** Has a screen reader say `text` when it appears or changes. On a phone, `role="alert"` says nothing. */
export function useSpoken(text) {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
