import { useFlagQuestions } from '@/hooks/places/useFlagQuestions';
import { useRepository } from '@/hooks/records/useRepository';
import { logVisit } from '@/lib/actions/visits';
import { addressOf } from '@/lib/places/address';
import type { Outcome } from '@/lib/records/types';
import type { Receipt } from '@/lib/storage/repository';

import { useSaveVisit } from './useSaveVisit';

type QuickLog = (
  houseId: string,
  outcome: Outcome,
  call?: { returnVisitId?: string },
) => Promise<Receipt | undefined>;

/** Logs a visit dated now, with no form. Only Do not call asks first. */
export function useQuickLog(): QuickLog {
  const { records } = useRepository();
  const questions = useFlagQuestions();
  const saveVisit = useSaveVisit();

  return async (houseId, outcome, call) => {
    const choices = outcome === 'do_not_call' ? await questions.beforeSetting(houseId) : {};
    if (!choices) return undefined;
    return saveVisit(logVisit(houseId, { outcome, ...call }, choices), addressOf(records, houseId), outcome);
  };
}
