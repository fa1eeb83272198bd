import { useEffect, useState } from 'react';

/** False for the first render only, so that what is slow to draw does not hold up the rest of a screen. */
export function useHasOpened({ isQuick = false } = {}): boolean {
  const [hasOpened, setHasOpened] = useState(isQuick);
  // Not a deferred value: FlashList keeps the data of a render that a tap interrupts, then asks for rows it lacks.
  useEffect(() => {
    const timer = setTimeout(() => setHasOpened(true));
    return () => clearTimeout(timer);
  }, []);
  return hasOpened;
}
