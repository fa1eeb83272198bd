import type { ImportPlan } from '@/lib/exchange/import/planImport';
import type { Receipt } from '@/lib/storage/repository';

import { createErasableStore } from './erasableStore';

interface ImportState {
  /** The import that is waiting for the user's answers. */
  pending?: ImportPlan;
  /** The last import, until the next change. */
  undoable?: Receipt;
}

export const useImportStore = createErasableStore<ImportState>({});

export function offerImport(pending: ImportPlan): void {
  useImportStore.setState({ pending });
}

export function dropImport(): void {
  useImportStore.setState({ pending: undefined });
}

export function holdUndoableImport(undoable: Receipt): void {
  useImportStore.setState({ undoable });
}

/** Leaves alone a later import, which may be the very change that ends this one's Undo. */
export function endUndoOf(receipt: Receipt): void {
  useImportStore.setState((state) => (state.undoable === receipt ? { undoable: undefined } : state));
}
