import type { Draft } from '@/lib/records/types';

import { createErasableStore } from './erasableStore';

export type Typed = Pick<Draft, 'values' | 'base'>;

/** Drafts that the phone refused to store, so that leaving the form still loses nothing. */
export const useUnstoredDrafts = createErasableStore<Readonly<Record<string, Typed | undefined>>>({});

export function holdUnstoredDraft(name: string, typed: Typed | undefined): void {
  useUnstoredDrafts.setState({ [name]: typed });
}
