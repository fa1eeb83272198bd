import { useRef, useState } from 'react';

import type { DraftKey } from '@/lib/actions/drafts';

import { useDraft, type DraftHandle, type Typed } from './useDraft';

export interface FormOptions<Values> extends DraftKey {
  /** The record as it is now. Fields that the user has not touched follow it. */
  initial: Values;
  /** Dates, pins and switches. Unlike text, a draft's gives way if the record's has changed since. */
  picked?: readonly (keyof Values)[];
  /** Picks that are not worth a draft by themselves. They go into one only beside something else. */
  incidental?: readonly (keyof Values)[];
  /** Fields whose starting value differs each time the form opens, so a draft always holds them. */
  remembered?: readonly (keyof Values)[];
  /** For a form whose fields were named otherwise in an earlier release. */
  upgradeDraft?: (values: Typed['values']) => Typed['values'];
}

export interface RestoredDraft {
  /** Saved text that has changed since the draft was typed, and that saving the draft would replace. */
  newerText: string[];
}

interface FormValues<Values> {
  values: Values;
  hasTyped: boolean;
  restored: RestoredDraft | undefined;
  draft: DraftHandle;
  change: (change: Partial<Values>, options: { keepsDraft: boolean }) => void;
  /** Drops every edit. Returns how to bring them back. */
  reset: () => () => void;
}

/** What is in a form's fields: the record, with the user's edits laid over it and kept as a draft. */
export function useFormValues<Values extends Record<keyof Values, string>>(
  options: FormOptions<Values>,
): FormValues<Values> {
  type Name = keyof Values & string;
  const { initial, picked = [], incidental = [], remembered = [] } = options;
  const draft = useDraft(options);
  const isWorthKeeping = (name: Name): boolean => !incidental.includes(name);
  const isTyped = (name: Name): boolean => isWorthKeeping(name) && !picked.includes(name);
  const only = (names: readonly (keyof Values)[], from: Values): Record<string, string> =>
    Object.fromEntries(names.map((name) => [name, from[name]]));

  const [atStart] = useState(() => {
    const { values: kept = {}, base } = draft.read() ?? {};
    const values = options.upgradeDraft?.(kept) ?? kept;
    const names = (Object.keys(values) as Name[]).filter((name) => name in initial);
    const outdated = names.filter((name) => base?.[name] !== undefined && base[name] !== initial[name]);
    const usable = names.filter((name) => isTyped(name) || !outdated.includes(name));
    const newerText = outdated
      .filter(isTyped)
      .map((name) => initial[name])
      .filter(Boolean);
    return {
      edits: only(usable, values as Values) as Partial<Values>,
      restored: usable.length > 0 ? { newerText } : undefined,
    };
  });
  const [edits, setEdits] = useState(atStart.edits);
  const [restored, setRestored] = useState<RestoredDraft | undefined>(atStart.restored);
  const latest = useRef(edits);
  const changedIn = (some: Partial<Values>): Name[] =>
    (Object.keys(some) as Name[]).filter((name) => some[name] !== initial[name]);

  const replaceEdits = (next: Partial<Values>, keepsDraft: boolean): void => {
    latest.current = next;
    setEdits(next);
    const names = changedIn(next).some(isWorthKeeping) ? [...changedIn(next), ...remembered] : [];
    if (keepsDraft)
      draft.keep({
        values: only(names, { ...initial, ...next }),
        base: only(
          names.filter((name) => !remembered.includes(name)),
          initial,
        ),
      });
  };

  return {
    values: { ...initial, ...edits },
    hasTyped: changedIn(edits).some(isTyped),
    restored,
    draft,
    change: (change, { keepsDraft }) => replaceEdits({ ...latest.current, ...change }, keepsDraft),
    reset: () => {
      const dropped = latest.current;
      replaceEdits({}, true);
      setRestored(undefined);
      return () => {
        replaceEdits(dropped, true);
        setRestored(restored);
      };
    },
  };
}
