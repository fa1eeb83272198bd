import { useFileJob } from '@/hooks/files/useFileJob';
import { useServices } from '@/hooks/phone/useServices';
import { useRepository } from '@/hooks/records/useRepository';
import { useSave } from '@/hooks/records/useSave';
import { noteBackup } from '@/lib/actions/settings';
import { currentInstant } from '@/lib/basics/instants';
import { finishGently } from '@/lib/basics/steps';
import { exportFile } from '@/lib/exchange/export/exportFile';
import { BACKUP } from '@/lib/exchange/export/scope';
import { lockFile } from '@/lib/locks/lockedFile';
import { ask } from '@/lib/stores/overlay.store';
import { withProgress } from '@/lib/stores/progress';
import { showToast } from '@/lib/stores/toast.store';

import { useLockingChoice } from './useLockingChoice';

/** The phone does not tell a finished share from a cancelled one. */
function askIfSaved({ isLocked }: { isLocked: boolean }): Promise<true | undefined> {
  const access = isLocked ? 'It opens only with your backup code.' : 'Anyone who has it can read your notes.';
  return ask({
    title: 'Was the backup saved?',
    message: `It counts only once the file has arrived somewhere off this phone. ${access}`,
    answers: [{ label: 'Yes, it is saved', value: true }],
    dismissLabel: 'No',
  });
}

/** Shares a backup, locked if backups are, and counts it if the user says that it arrived. */
export function useBackUp(): () => Promise<unknown> {
  const repository = useRepository();
  const { files, cipher } = useServices();
  const chooseLocking = useLockingChoice();
  const attempt = useFileJob('No backup was made');
  const save = useSave();

  return () =>
    attempt(async () => {
      const choice = await chooseLocking();
      if (!choice) return;
      const { code } = choice;
      await repository.settled();
      const now = currentInstant();
      const file = await withProgress('Making the file', async (report) => {
        const plain = await finishGently(exportFile(repository.records, 'json', { ...BACKUP, now }), report);
        return code ? lockFile(plain, code, cipher) : plain;
      });
      await files.shareFile(file);

      if (!(await askIfSaved({ isLocked: code !== undefined }))) showToast('Not counted as a backup');
      else if (await save(noteBackup(now), { subject: 'The date of this backup' })) showToast('Backed up');
    });
}
