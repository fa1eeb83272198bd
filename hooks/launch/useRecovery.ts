import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/phone/useServices';
import { withSafetyCopy } from '@/lib/backup/safetyCopy';
import { toInstant, type Instant } from '@/lib/basics/instants';
import { FileError } from '@/lib/exchange/format';
import type { Recovery } from '@/lib/launch/openRepository';
import type { Records } from '@/lib/records/records';
import type { Repository } from '@/lib/storage/repository';
import { confirm, tell } from '@/lib/stores/overlay.store';
import { reportAndDraw, withProgress, type ReportProgress } from '@/lib/stores/progress';

interface RecoveryChoices {
  /** Undefined if there is no safety copy. */
  safetyCopyAt: Instant | undefined;
  restoreSafetyCopy: () => Promise<void>;
  /** Not while a safety copy may be sound, since carrying on would overwrite it. */
  mayKeepReadable: boolean;
  keepReadable: () => Promise<void>;
}

export function useRecovery(
  recovery: Recovery,
  onRecovered: (repository: Repository) => void,
): RecoveryChoices {
  const { safetyCopy, newId } = useServices();
  const [safetyCopyAt, setSafetyCopyAt] = useState<Instant>();
  const [isCopyDamaged, setIsCopyDamaged] = useState(false);
  const isBusy = useRef(false);

  useEffect(() => {
    safetyCopy
      ?.writtenAt()
      .then((time) => setSafetyCopyAt(time === undefined ? undefined : toInstant(time)))
      .catch(() => undefined);
  }, [safetyCopy, recovery]);

  const carryOnWith = async (gather: (report: ReportProgress) => Promise<Records>): Promise<void> => {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      await withProgress('Restoring the records', async (report) => {
        await reportAndDraw(report, 0);
        onRecovered(await recovery.keep(await gather(report)));
      });
    } catch (error) {
      isBusy.current = false;
      if (error instanceof FileError) setIsCopyDamaged(true);
      await tell(
        'That did not work',
        'Nothing was removed. Check that the phone has free space, and try again.',
      );
    }
  };

  return {
    safetyCopyAt,
    mayKeepReadable: safetyCopyAt === undefined || isCopyDamaged,
    async restoreSafetyCopy() {
      if (safetyCopy)
        await carryOnWith((report) => withSafetyCopy(recovery.readable, safetyCopy, newId, report));
    },
    async keepReadable() {
      const agreed = await confirm({
        title: 'Carry on with what was read?',
        message: 'Whatever could not be read will be missing. Importing a backup afterwards fills it in.',
        label: 'Keep and carry on',
      });
      if (agreed) await carryOnWith(async () => recovery.readable);
    },
  };
}
