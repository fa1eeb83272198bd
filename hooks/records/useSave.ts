import { useMemo } from 'react';

import { useServices } from '@/hooks/phone/useServices';
import type { Action } from '@/lib/changes/changeSet';
import { MissingRecordError } from '@/lib/records/records';
import type { Services } from '@/lib/services/services';
import type { Receipt, Repository } from '@/lib/storage/repository';
import { ignoreSecondTap } from '@/lib/stores/overlay.store';
import { hasProblem, reportProblem, settleProblem } from '@/lib/stores/problems.store';
import { hideToast, showToast, type ToastAction, type ToastContent } from '@/lib/stores/toast.store';

import { useRepository } from './useRepository';

export interface SaveOptions {
  /** Names the change if it fails, as in "Not saved: 3 Elm Street". */
  subject: string;
  /** The same for each try at this change, so that a good retry clears its failure. The subject, unless given. */
  attempt?: string;
  /** A toast to show at once. It has Undo. */
  done?: string | ((receipt: Receipt) => string);
  offer?: (receipt: Receipt) => ToastAction;
  /** An earlier save that this one completes, so that Undo takes back both. */
  follows?: Receipt;
}

/** Resolves once stored, or with undefined after telling the user that it failed. Refused input throws. */
export type Save = (action: Action, options: SaveOptions) => Promise<Receipt | undefined>;

function makeSave(repository: Repository, { haptics, announce }: Services): Save {
  const undo = (subject: string, receipts: (Receipt | undefined)[]): ToastAction => ({
    label: 'Undo',
    onPress: async () => {
      const undoing = receipts.flatMap((receipt) =>
        receipt ? save(receipt.undo, { subject: `Undo (${subject})` }) : [],
      );
      if ((await Promise.all(undoing)).every(Boolean)) announce('Undone');
      // What was deleted exists only in this receipt, so the offer waits until there is room to take it.
      else showToast('That could not be undone yet', [undo(subject, receipts)], { stays: true });
    },
  });

  const save: Save = async (action, { subject, attempt = subject, done, offer, follows }) => {
    let toast: ToastContent | undefined;
    const fail = (cause = ''): undefined => {
      if (toast) hideToast(toast);
      haptics.alarm();
      announce(`Not saved: ${subject}`);
      ignoreSecondTap();
      reportProblem(subject + cause, attempt);
    };

    // A second tap made before the first has failed is a change of its own, and makes up for nothing.
    const isRetry = hasProblem(attempt);
    let receipt: Receipt;
    try {
      receipt = repository.save(action);
    } catch (error) {
      if (error instanceof MissingRecordError) return fail(` (${error.message})`);
      throw error;
    }
    // An Undo is only offered for the latest change.
    hideToast();
    if (done) {
      const message = typeof done === 'string' ? done : done(receipt);
      toast = showToast(message, [...(offer ? [offer(receipt)] : []), undo(subject, [receipt, follows])]);
    }
    try {
      await receipt.stored;
    } catch {
      return fail();
    }
    if (isRetry) settleProblem(attempt);
    return receipt;
  };
  return save;
}

export function useSave(): Save {
  const repository = useRepository();
  const services = useServices();
  return useMemo(() => makeSave(repository, services), [repository, services]);
}
