import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/phone/useServices';
import { useLauncher } from '@/hooks/records/useLauncher';
import { toInstant, type Instant } from '@/lib/basics/instants';
import { finishGently } from '@/lib/basics/steps';
import { contextOf } from '@/lib/changes/changeSet';
import type { Recovery } from '@/lib/launch/openRepository';
import type { Records } from '@/lib/records/records';
import { withSafetyCopy } from '@/lib/recovery/rejoin';
import { confirm, tell } from '@/lib/stores/overlay.store';
import { reportAndDraw, withProgress, type ReportProgress } from '@/lib/stores/progress';
import { hideToast, showToast } from '@/lib/stores/toast.store';

interface RecoveryChoices {
  retry: () => Promise<void>;
  /** Undefined if there is no safety copy. */
  safetyCopyAt: Instant | undefined;
  restoreSafetyCopy: () => Promise<void>;
  /** Not while a safety copy may be sound, since carrying on would overwrite it. */
  mayKeepReadable: boolean;
  keepReadable: () => Promise<void>;
  eraseStore: () => Promise<void>;
}

class UnreadableCopyError extends Error {}

export function useRecovery(shown: Recovery): RecoveryChoices {
  const { safetyCopy, newId } = useServices();
  const launcher = useLauncher();
  const [safetyCopyAt, setSafetyCopyAt] = useState<Instant>();
  const [isCopyUnreadable, setIsCopyUnreadable] = useState(false);

  useEffect(() => {
    safetyCopy
      ?.writtenAt()
      .then((time) => setSafetyCopyAt(time === undefined ? undefined : toInstant(time)))
      .catch(() => undefined);
  }, [safetyCopy, shown]);

  const carryOnWith = async (
    gather: (recovery: Recovery, report: ReportProgress) => Promise<Records>,
  ): Promise<void> => {
    try {
      await withProgress('Restoring the records', async (report) => {
        await reportAndDraw(report, 0);
        await launcher.recover(async (recovery) => recovery.keep(await gather(recovery, report)));
      });
    } catch (error) {
      if (!(error instanceof UnreadableCopyError))
        return tell(
          'That did not work',
          'Nothing was removed. Check that the phone has free space, and try again.',
        );
      setIsCopyUnreadable(true);
      await tell(
        'The safety copy could not be read',
        'Nothing was removed. Try again after restarting the phone, or keep what was read and import a backup.',
      );
    }
  };

  return {
    safetyCopyAt,
    mayKeepReadable: safetyCopyAt === undefined || isCopyUnreadable,
    retry: () =>
      withProgress('Reading the records', async (report) => {
        await reportAndDraw(report, 0);
        if ((await launcher.open())?.state === 'damaged') showToast('The records still cannot all be read');
        else hideToast();
      }),
    restoreSafetyCopy: () =>
      carryOnWith(async (recovery, report) => {
        try {
          const text = (await safetyCopy?.read()) ?? '';
          return await finishGently(withSafetyCopy(recovery, text, contextOf({ newId })), report);
        } catch {
          throw new UnreadableCopyError();
        }
      }),
    async keepReadable() {
      const agreed = await confirm({
        title: 'Carry on with what was read?',
        message: `Whatever could not be read will be missing. Importing a backup afterwards fills it in.${isCopyUnreadable ? ' The unreadable safety copy will be replaced.' : ''}`,
        label: 'Keep and carry on',
      });
      if (agreed) await carryOnWith(async ({ readable }) => readable);
    },
    eraseStore: () => launcher.recover((recovery) => recovery.erase()),
  };
}
