import { useEffect, useState } from 'react';

import { goBack } from '@/hooks/navigation/go';
import { useServices } from '@/hooks/phone/useServices';
import { useRepository } from '@/hooks/records/useRepository';
import { confirmedCode } from '@/lib/locks/backupLock';
import { fitsLock } from '@/lib/locks/lockedFile';
import type { CodeRequest } from '@/lib/stores/backup.store';

import { useBackupLock } from './useBackupLock';
import { useCodeEntry, type CodeEntry } from './useCodeEntry';

interface CodeRequestState {
  entry: CodeEntry;
  /** Whether the code becomes this phone's own. Absent if it has one already. */
  adoption?: { isOn: boolean; onChange: (isOn: boolean) => void };
}

export function useCodeRequest(request: CodeRequest): CodeRequestState {
  const { cipher } = useServices();
  const { records } = useRepository();
  const { lock, lockWith } = useBackupLock();
  // On an empty phone a backup is the user's own, and their next one should be locked like the last.
  const [adopts, setAdopts] = useState(() => records.list('territories').length === 0);
  const hasOwnCode = confirmedCode(lock) !== undefined;
  useEffect(() => () => request.answer(), [request]);

  const entry = useCodeEntry({
    isRight: (code) => fitsLock(request.file, code, cipher),
    ifWrong: 'That code is wrong, or the file is damaged. Check it against your copy.',
    async onRight(code) {
      if (adopts && !hasOwnCode) await lockWith(code);
      goBack();
      request.answer(code);
    },
  });
  return { entry, adoption: hasOwnCode ? undefined : { isOn: adopts, onChange: setAdopts } };
}
