import { useCallback, useMemo, useState } from 'react';

import type { House } from '@/lib/records/types';

export interface Selection {
  /** In the order shown. Never a do-not-call, nor a door that a filter has since hidden. */
  houses: readonly House[];
  ids: ReadonlySet<string>;
  hasAll: boolean;
  /** From the first selected door to the last. */
  span: readonly House[];
  /** Selects them all or, if they all are, none of them. */
  toggle: (houses: readonly House[]) => void;
  toggleAll: () => void;
  end: () => void;
}

export type BeginSelecting = (first?: readonly House[]) => void;

const isCallable = ({ doNotCall }: House): boolean => !doNotCall;

/** The selection is undefined until selecting begins. */
export function useSelection(shown: readonly House[]): [Selection | undefined, BeginSelecting] {
  const [ids, setIds] = useState<ReadonlySet<string>>();

  const toggle = useCallback((houses: readonly House[] = []) => {
    setIds((before) => {
      const after = new Set(before);
      const toggled = houses.filter(isCallable);
      const wereAllOn = toggled.every(({ id }) => after.has(id));
      toggled.forEach(({ id }) => (wereAllOn ? after.delete(id) : after.add(id)));
      return after;
    });
  }, []);

  const selection = useMemo((): Selection | undefined => {
    if (!ids) return undefined;
    const callable = shown.filter(isCallable);
    const marks = callable.map(({ id }) => ids.has(id));
    return {
      ids,
      houses: callable.filter(({ id }) => ids.has(id)),
      hasAll: marks.length > 0 && !marks.includes(false),
      span: callable.slice(marks.indexOf(true), marks.lastIndexOf(true) + 1),
      toggle,
      toggleAll: () => toggle(callable),
      end: () => setIds(undefined),
    };
  }, [ids, shown, toggle]);

  return [selection, toggle];
}
