import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Reports the first of the items that were added or restored, as soon as their screen is in view. */
export function useOnAdded<T extends { id: string }>(items: readonly T[], onAdded: (first: T) => void): void {
  const isFocused = useIsFocused();
  const seen = useRef(items);
  const report = useEffectEvent(onAdded);

  useEffect(() => {
    if (!isFocused || seen.current === items) return;
    const known = new Set(seen.current.map(({ id }) => id));
    seen.current = items;
    const first = items.find(({ id }) => !known.has(id));
    if (first) report(first);
  }, [items, isFocused]);
}
