import { useFileJob } from '@/hooks/files/useFileJob';
import { useServices } from '@/hooks/phone/useServices';
import { useRepository } from '@/hooks/records/useRepository';
import { useSave } from '@/hooks/records/useSave';
import { noteBackup } from '@/lib/actions/settings';
import { currentInstant } from '@/lib/basics/instants';
import { finishGently } from '@/lib/basics/steps';
import { exportFile } from '@/lib/exchange/export/exportFile';
import { BACKUP } from '@/lib/exchange/export/scope';
import { readBackupLock } from '@/lib/locks/backupLock';
import { lockFile } from '@/lib/locks/lockedFile';
import type { SecretStore } from '@/lib/services/locks';
import { ask } from '@/lib/stores/overlay.store';
import { withProgress } from '@/lib/stores/progress';
import { showToast } from '@/lib/stores/toast.store';

/** Undefined if the lock cannot be read and the user would rather not do without it. */
function lockingChoice(secrets: SecretStore): Promise<{ code?: string } | undefined> {
  return readBackupLock(secrets).then(
    (lock) => (lock?.state === 'on' ? lock : {}),
    () =>
      ask({
        title: 'This backup cannot be locked',
        message:
          'Doorbook could not read the phone’s secure store, where any backup code is kept. Restarting the phone may help.',
        answers: [{ label: 'Back up without a lock', value: {} }],
      }),
  );
}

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
  const { files, secrets, cipher } = useServices();
  const attempt = useFileJob('No backup was made');
  const save = useSave();

  return () =>
    attempt(async () => {
      const choice = await lockingChoice(secrets);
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
