import { useEffect, useState } from 'react';

const SCREENFUL = 20;

/** The first items on the first render, and all of them just after, so that a long list opens like a short one. */
export function useFirstFew<T>(items: readonly T[]): readonly T[] {
  const [hasOpened, setHasOpened] = useState(items.length <= SCREENFUL);
  // Not a deferred value: FlashList keeps the data of a render that a tap interrupts, then asks for rows it lacks.
  useEffect(() => {
    const timer = setTimeout(() => setHasOpened(true));
    return () => clearTimeout(timer);
  }, []);
  return hasOpened ? items : items.slice(0, SCREENFUL);
}
