import { useMemo } from 'react';

import { useRepository } from '@/hooks/records/useRepository';
import type { FlagChoices } from '@/lib/actions/doNotCall';
import { counted, FLAG_WARNING, listed } from '@/lib/format/words';
import { addressOf } from '@/lib/places/address';
import type { Records } from '@/lib/records/records';
import type { Outcome } from '@/lib/records/types';
import { activeReturnVisits } from '@/lib/returnVisits/due';
import { ask, confirm } from '@/lib/stores/overlay.store';

const MOST_NAMED = 4;

/** The questions that keep a do-not-call from being set, lost or ignored by accident. Undefined means cancelled. */
interface FlagQuestions {
  beforeSetting: (houseId: string) => Promise<FlagChoices | undefined>;
  /** For several doors, or for one that is not listed yet. */
  beforeSettingAt: (doors: string, houseIds: readonly string[]) => Promise<FlagChoices | undefined>;
  /** For a visit that is logged, re-labelled or deleted. It asks only if the flag is at stake. */
  beforeOutcomeChange: (
    houseId: string,
    from: Outcome | undefined,
    to: Outcome | undefined,
  ) => Promise<FlagChoices | undefined>;
  /** Whether to go on with something at a house. It asks only if the house is flagged, or is about to be. */
  mayProceed: (houseId: string, label: string, alongside?: { setsFlag: boolean }) => Promise<boolean>;
}

function flagQuestions(records: Records): FlagQuestions {
  const isFlagged = (houseId: string): boolean => records.get('houses', houseId)?.doNotCall ?? false;

  const beforeSettingAt: FlagQuestions['beforeSettingAt'] = (doors, houseIds) => {
    const names = houseIds
      .flatMap((id) => activeReturnVisits(records, id))
      .map(({ personLabel }) => `“${personLabel}”`);
    const people = names.length > MOST_NAMED ? counted(names.length, 'person', 'people') : listed(names);
    return ask<FlagChoices>({
      title: `Mark ${doors} as do not call?`,
      message: `${houseIds.length > 1 ? 'Each' : 'It'} stays marked in every campaign until you clear it.${people && ` You also call on ${people} here.`}`,
      answers: people
        ? [
            { label: 'Mark and close return visit', value: { closeReturnVisits: true }, destructive: true },
            { label: 'Mark and keep return visit', value: {} },
          ]
        : [{ label: 'Mark do not call', value: {}, destructive: true }],
    });
  };

  const beforeSetting: FlagQuestions['beforeSetting'] = (houseId) =>
    beforeSettingAt(addressOf(records, houseId), [houseId]);

  return {
    beforeSetting,
    beforeSettingAt,
    async beforeOutcomeChange(houseId, from, to) {
      if (from === to) return {};
      if (to === 'do_not_call') return beforeSetting(houseId);
      if (from !== 'do_not_call' || !isFlagged(houseId)) return {};
      return ask<FlagChoices>({
        title: 'Clear do not call as well?',
        message: `${addressOf(records, houseId)} is marked do not call, and this visit recorded it.`,
        answers: [
          { label: 'Keep do not call', value: {} },
          { label: 'Clear do not call', value: { clearFlag: true }, destructive: true },
        ],
      });
    },
    mayProceed: async (houseId, label, alongside) =>
      !(isFlagged(houseId) || alongside?.setsFlag) ||
      confirm({
        title: FLAG_WARNING,
        message: `Someone at ${addressOf(records, houseId)} asked not to be visited.`,
        label,
      }),
  };
}

export function useFlagQuestions(): FlagQuestions {
  const { records } = useRepository();
  return useMemo(() => flagQuestions(records), [records]);
}
