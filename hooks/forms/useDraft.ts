import { useEffect, useRef } from 'react';

import { useRepository } from '@/hooks/records/useRepository';
import { findDraft, keepDraft, type DraftKey } from '@/lib/actions/drafts';
import { tidyOtherCalls } from '@/lib/actions/otherCalls';
import { currentInstant } from '@/lib/basics/instants';
import type { Draft } from '@/lib/records/types';
import { forgetUnstoredDrafts, holdUnstoredDraft, useUnstoredDrafts } from '@/lib/stores/drafts.store';

export type Typed = Pick<Draft, 'values' | 'base'>;

export interface DraftHandle {
  /** Tells this form from every other. */
  name: string;
  read: () => Typed | undefined;
  keep: (typed: Typed) => void;
  /** Resolves once every keystroke so far has been dealt with. */
  flushed: () => Promise<void>;
  /** The latest text is held in memory alone. */
  isUnstored: boolean;
  forgetUnstored: () => void;
}

/** Stores a form's text as it is typed: at once, and then as often as the store can keep up with. */
export function useDraft({ form, ownerId }: DraftKey): DraftHandle {
  const repository = useRepository();
  const key = { form, ownerId };
  const name = `${form} ${ownerId}`;
  const isOwn = ({ id }: Draft): boolean => id === name;
  const unstored = useUnstoredDrafts(({ drafts }) => drafts.find(isOwn));
  const waiting = useRef<Typed>(undefined);
  const writing = useRef<Promise<void>>(undefined);
  const isDropped = useRef(false);

  // A house that held only this draft is spared while the form is open.
  useEffect(
    () => () => {
      if (isDropped.current) repository.save(tidyOtherCalls(ownerId)).stored.catch(() => undefined);
    },
    [repository, ownerId],
  );

  const writeWaiting = async (): Promise<void> => {
    for (let typed = waiting.current; typed; typed = waiting.current) {
      waiting.current = undefined;
      const [result] = await Promise.allSettled([
        repository.save(keepDraft(key, typed.values, typed.base)).stored,
      ]);
      if (result.status === 'fulfilled') forgetUnstoredDrafts(isOwn);
      else holdUnstoredDraft({ ...key, ...typed, id: name, savedAt: currentInstant() });
    }
    writing.current = undefined;
  };

  return {
    name,
    read: () => unstored ?? findDraft(repository.records, key),
    keep: (typed) => {
      waiting.current = typed;
      isDropped.current = Object.keys(typed.values).length === 0;
      writing.current ??= writeWaiting();
    },
    flushed: async () => writing.current,
    isUnstored: Object.keys(unstored?.values ?? {}).length > 0,
    forgetUnstored: () => forgetUnstoredDrafts(isOwn),
  };
}
