import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Reports the first of the items that were added or restored, as soon as their screen is in view.
 * Those that come with a change of `filter` are not new.
 */
export function useOnAdded<T extends { id: string }>(
  items: readonly T[],
  onAdded: (first: T) => void,
  filter?: string,
): void {
  const screen = useNavigation();
  const seen = useRef({ items, filter });
  const report = useEffectEvent(onAdded);

  useEffect(() => {
    const compare = (): void => {
      const before = seen.current;
      seen.current = { items, filter };
      if (before.items === items || before.filter !== filter) return;
      const known = new Set(before.items.map(({ id }) => id));
      const first = items.find(({ id }) => !known.has(id));
      if (first) report(first);
    };
    if (screen.isFocused()) compare();
    return screen.addListener('focus', compare);
  }, [items, filter, screen]);
}
