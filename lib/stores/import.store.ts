import type { Merge } from '@/lib/exchange/import/mergeFile';

import { createErasableStore } from './erasableStore';

/** The import that is waiting for the user's answer. */
export const useImportStore = createErasableStore<{ pending?: Merge }>({});

export function offerImport(pending: Merge): void {
  useImportStore.setState({ pending });
}

export function dropImport(): void {
  useImportStore.setState({ pending: undefined });
}
