import { useSave } from '@/hooks/records/useSave';
import { useImportStore } from '@/lib/stores/import.store';
import { showToast } from '@/lib/stores/toast.store';

export function useUndoImport(): () => Promise<void> {
  const save = useSave();
  return async () => {
    const { undoable } = useImportStore.getState();
    if (undoable && (await save(undoable.undo, { subject: 'Undoing the import' })))
      showToast('Import undone');
  };
}
