import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useUndoImport } from '@/hooks/merging/useUndoImport';
import { useImportStore } from '@/lib/stores/import.store';

export function UndoImportRow(): ReactNode {
  const canUndo = useImportStore(({ undoable }) => undoable !== undefined);
  const undo = useUndoImport();
  return (
    canUndo && <ListRow glyph="undo" label="Undo import" detail="Until your next change" onPress={undo} />
  );
}
