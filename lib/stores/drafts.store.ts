import type { Draft } from '@/lib/records/types';

import { createErasableStore } from './erasableStore';

/** Drafts that the phone refused to store, so that leaving the form still loses nothing. */
export const useUnstoredDrafts = createErasableStore<{ drafts: readonly Draft[] }>({ drafts: [] });

export function forgetUnstoredDrafts(isUnwanted: (draft: Draft) => boolean): void {
  const { drafts } = useUnstoredDrafts.getState();
  if (drafts.some(isUnwanted))
    useUnstoredDrafts.setState({ drafts: drafts.filter((draft) => !isUnwanted(draft)) });
}

export function holdUnstoredDraft(draft: Draft): void {
  useUnstoredDrafts.setState(({ drafts }) => ({
    drafts: [...drafts.filter(({ id }) => id !== draft.id), draft],
  }));
}
