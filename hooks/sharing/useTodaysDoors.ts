import { useToday } from '@/hooks/clock/useClock';
import { useRecords } from '@/hooks/records/useRecords';
import { useRepository } from '@/hooks/records/useRepository';
import { dayPart } from '@/lib/exchange/export/parts';
import { tell } from '@/lib/stores/overlay.store';

import { useShare } from './useShare';

/** What a partner who has Doorbook sends back to the territory's holder. */
export function useTodaysDoors(territoryId: string): { count: number; send: () => Promise<unknown> } {
  const repository = useRepository();
  const { shareFile } = useShare();
  const today = useToday();
  const count = useRecords((records) => {
    const visits = records.get('territories', territoryId)
      ? dayPart(records, territoryId, today).list('visits')
      : [];
    return new Set(visits.map(({ houseId }) => houseId)).size;
  });

  const send = (): Promise<unknown> =>
    count === 0
      ? tell(
          'Nothing to send yet',
          'You have logged no doors in this territory today. For earlier days, use Export and choose JSON.',
        )
      : shareFile(dayPart(repository.records, territoryId, today), 'json', {
          territoryId,
          contents: 'no_notes',
          purpose: 'doors',
        });
  return { count, send };
}
