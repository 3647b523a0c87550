import { useState } from 'react';

/** The last `data` that a query gave, or null before the first. It keeps a screen filled while the next is read. */
export function useLatest(data) {
  const [latest, setLatest] = useState(null);
  if (data && data !== latest) setLatest(data);
  return latest;
}
