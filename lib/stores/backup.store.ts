import type { BackupLock } from '@/lib/locks/backupLock';
import type { LockedFile } from '@/lib/locks/lockedFile';

import { createErasableStore } from './erasableStore';

export interface CodeRequest {
  file: LockedFile;
  /** With the code that fits, or with nothing if the user backs out. */
  answer: (code?: string) => void;
}

interface BackupState {
  /** For showing only. Whatever depends on the lock reads the secure store afresh. */
  lock?: BackupLock;
  codeRequest?: CodeRequest;
  hasSafetyCopyFailed?: boolean;
}

export const useBackupStore = createErasableStore<BackupState>({});

export function noteBackupLock(lock: BackupLock | undefined): void {
  useBackupStore.setState({ lock });
}

export function noteSafetyCopy({ hasFailed }: { hasFailed: boolean }): void {
  useBackupStore.setState({ hasSafetyCopyFailed: hasFailed });
}

export function requestCode(file: LockedFile): Promise<string | undefined> {
  useBackupStore.getState().codeRequest?.answer();
  return new Promise((resolve) => {
    const answer = (code?: string): void => {
      useBackupStore.setState((state) =>
        state.codeRequest?.file === file ? { codeRequest: undefined } : state,
      );
      resolve(code);
    };
    useBackupStore.setState({ codeRequest: { file, answer } });
  });
}
