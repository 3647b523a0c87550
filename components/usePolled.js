import { useEffect, useState } from 'react';

/** What `read` gives, asked again every `ms`. The caller renders only when it changes. */
export function usePolled(read, ms) {
  const [value, setValue] = useState(read);
  useEffect(() => {
    const timer = setInterval(() => setValue(read()), ms);
    return () => clearInterval(timer);
  }, [read, ms]);
  return value;
}
