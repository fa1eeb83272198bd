import { useDeferredValue } from 'react';

const SCREENFUL = 20;

/** The first items on the first render, and all of them just after, so that a long list opens like a short one. */
export function useFirstFew<T>(items: readonly T[]): readonly T[] {
  const hasOpened = useDeferredValue(true, items.length <= SCREENFUL);
  return hasOpened ? items : items.slice(0, SCREENFUL);
}
