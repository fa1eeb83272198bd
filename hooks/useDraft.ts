import { useRef } from 'react';

import { findDraft, keepDraft, type DraftKey } from '@/lib/actions/drafts';
import type { Draft } from '@/lib/records/types';
import { useScreensStore } from '@/lib/stores/screens.store';

import { useRepository } from './useRepository';

type Values = Draft['values'];

interface DraftHandle {
  read: () => Values;
  keep: (values: Values) => void;
  /** Resolves once every keystroke so far has been dealt with. */
  flushed: () => Promise<void>;
  /** The latest text is held in memory alone. */
  isUnstored: boolean;
}

/** Stores a form's text as it is typed: at once, and then as often as the store can keep up with. */
export function useDraft(key: DraftKey): DraftHandle {
  const repository = useRepository();
  const name = `${key.form} ${key.ownerId}`;
  const isUnstored = useScreensStore(({ unstoredDrafts }) => unstoredDrafts[name] !== undefined);
  const waiting = useRef<Values>(undefined);
  const writing = useRef<Promise<void>>(undefined);

  const writeWaiting = async (): Promise<void> => {
    for (let values = waiting.current; values; values = waiting.current) {
      waiting.current = undefined;
      const [result] = await Promise.allSettled([repository.save(keepDraft(key, values)).stored]);
      const unstored = result.status === 'rejected' ? values : undefined;
      useScreensStore.setState(({ unstoredDrafts }) => ({
        unstoredDrafts: { ...unstoredDrafts, [name]: unstored },
      }));
    }
    writing.current = undefined;
  };

  return {
    read: () =>
      useScreensStore.getState().unstoredDrafts[name] ?? findDraft(repository.records, key)?.values ?? {},
    keep: (values) => {
      waiting.current = values;
      writing.current ??= writeWaiting();
    },
    flushed: async () => writing.current,
    isUnstored,
  };
}
