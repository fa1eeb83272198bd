import { useServices } from '@/hooks/phone/useServices';
import { resetErasableStores } from '@/lib/stores/erasableStore';
import { confirm, tell } from '@/lib/stores/overlay.store';
import { showToast } from '@/lib/stores/toast.store';

/** Asks, erases the store by the means given, and then removes every other copy that the app holds. */
export function useErase(): (what: string, eraseStore: () => Promise<void>) => Promise<void> {
  const { files, safetyCopy } = useServices();

  return async (what, eraseStore) => {
    const agreed = await confirm({
      title: 'Erase all data?',
      message: `This erases ${what}, with all drafts, reminders and settings. Only a backup file can bring them back.`,
      label: 'Erase everything',
      destructive: true,
    });
    if (!agreed) return;
    try {
      await eraseStore();
    } catch {
      return tell('Nothing was erased', 'The phone refused the change. Try again.');
    }
    resetErasableStores();
    showToast('All data erased');
    const removals = await Promise.allSettled([safetyCopy?.remove(), files.removeSharedFiles(Infinity)]);
    if (removals.some(({ status }) => status === 'rejected')) {
      await tell(
        'Some files remain',
        'The records are erased, but not every exported copy. Erase all data once more.',
      );
    }
  };
}
