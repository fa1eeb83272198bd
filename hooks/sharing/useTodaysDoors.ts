import { useToday } from '@/hooks/clock/useClock';
import { useRecords } from '@/hooks/records/useRecords';
import { useRepository } from '@/hooks/records/useRepository';
import { currentInstant } from '@/lib/basics/instants';
import { dayPart } from '@/lib/exchange/export/parts';
import { tell } from '@/lib/stores/overlay.store';

import { useShare } from './useShare';

export function useTodaysDoorCount(territoryId: string): number {
  const today = useToday();
  return useRecords((records) => {
    const visits = records.get('territories', territoryId)
      ? dayPart(records, territoryId, today).list('visits')
      : [];
    return new Set(visits.map(({ houseId }) => houseId)).size;
  });
}

/** What a partner who has Doorbook sends back to the territory's holder. */
export function useSendTodaysDoors(territoryId: string): () => Promise<unknown> {
  const repository = useRepository();
  const { shareFile } = useShare();

  return () => {
    const part = dayPart(repository.records, territoryId, currentInstant());
    return part.list('visits').length > 0
      ? shareFile(part, 'json', { territoryId, contents: 'no_notes', purpose: 'doors' })
      : tell(
          'Nothing to send yet',
          'You have logged no doors here today. For earlier days, use Export and choose JSON.',
        );
  };
}
