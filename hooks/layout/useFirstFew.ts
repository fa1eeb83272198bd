import { useHasOpened } from './useHasOpened';

const SCREENFUL = 20;

/** The first items on the first render, and all of them just after, so that a long list opens like a short one. */
export function useFirstFew<T>(items: readonly T[], count = SCREENFUL): readonly T[] {
  return useHasOpened({ isQuick: items.length <= count }) ? items : items.slice(0, count);
}
