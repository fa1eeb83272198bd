import { useRef } from 'react';

import { useRepository } from '@/hooks/records/useRepository';
import { findDraft, keepDraft, type DraftKey } from '@/lib/actions/drafts';
import { holdUnstoredDraft, useUnstoredDrafts, type Typed } from '@/lib/stores/drafts.store';

interface DraftHandle {
  read: () => Typed | undefined;
  keep: (typed: Typed) => void;
  /** Resolves once every keystroke so far has been dealt with. */
  flushed: () => Promise<void>;
  /** The latest text is held in memory alone. */
  isUnstored: boolean;
  forgetUnstored: () => void;
}

/** Stores a form's text as it is typed: at once, and then as often as the store can keep up with. */
export function useDraft(key: DraftKey): DraftHandle {
  const repository = useRepository();
  const name = `${key.form} ${key.ownerId}`;
  const unstored = useUnstoredDrafts((drafts) => drafts[name]);
  const waiting = useRef<Typed>(undefined);
  const writing = useRef<Promise<void>>(undefined);

  const writeWaiting = async (): Promise<void> => {
    for (let typed = waiting.current; typed; typed = waiting.current) {
      waiting.current = undefined;
      const [result] = await Promise.allSettled([
        repository.save(keepDraft(key, typed.values, typed.base)).stored,
      ]);
      holdUnstoredDraft(name, result.status === 'rejected' ? typed : undefined);
    }
    writing.current = undefined;
  };

  return {
    read: () => unstored ?? findDraft(repository.records, key),
    keep: (typed) => {
      waiting.current = typed;
      writing.current ??= writeWaiting();
    },
    flushed: async () => writing.current,
    isUnstored: unstored !== undefined,
    forgetUnstored: () => holdUnstoredDraft(name, undefined),
  };
}
