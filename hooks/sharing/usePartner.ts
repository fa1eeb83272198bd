import { useState } from 'react';

import { useStreetsOf } from '@/hooks/doors/useStreets';
import { useRecords } from '@/hooks/records/useRecords';
import { useRepository } from '@/hooks/records/useRepository';
import { streetProgress } from '@/lib/doors/progress';
import { partnerMessage } from '@/lib/exchange/export/messages';
import { describePart, partnerDoors, partnerPart, type PartnerChoice } from '@/lib/exchange/export/parts';
import type { Street } from '@/lib/records/types';
import { tell } from '@/lib/stores/overlay.store';

import { useShare } from './useShare';

export interface PartnerOptions extends PartnerChoice {
  sendAs: 'message' | 'file';
}

interface Partner {
  streets: readonly Street[];
  options: PartnerOptions;
  choose: (change: Partial<PartnerOptions>) => void;
  /** Whether "Only doors still to do" would leave any out of the chosen streets. */
  hasDoneDoors: boolean;
  /** The message, or what the file holds. Undefined while no door is chosen. */
  preview: string | undefined;
  share: () => Promise<unknown>;
}

export function usePartner(territoryId: string): Partner {
  const repository = useRepository();
  const { shareFile, shareText } = useShare();
  const streets = useStreetsOf(territoryId);
  const [options, setOptions] = useState<PartnerOptions>({
    territoryId,
    streetIds: streets.length === 1 ? streets.map(({ id }) => id) : [],
    side: 'both',
    onlyToDo: false,
    sendAs: 'message',
  });
  const hasDoneDoors = useRecords((records) =>
    options.streetIds
      .map((id) => streetProgress(records, id))
      .some(({ houses, doNotCall, toDo }) => toDo < houses - doNotCall),
  );
  const preview = useRecords((records) => {
    if (partnerDoors(records, options).length === 0) return undefined;
    return options.sendAs === 'message'
      ? partnerMessage(records, options)
      : describePart(partnerPart(records, options));
  });

  const share = (): Promise<unknown> => {
    if (preview === undefined)
      return tell('Choose their doors', 'Tap each street that your partner will work.');
    return options.sendAs === 'message'
      ? shareText(preview)
      : shareFile(partnerPart(repository.records, options), 'json', {
          territoryId,
          contents: 'no_notes',
          purpose: 'partner',
        });
  };

  return {
    streets,
    options,
    choose: (change) => setOptions({ ...options, ...change }),
    hasDoneDoors,
    preview,
    share,
  };
}
