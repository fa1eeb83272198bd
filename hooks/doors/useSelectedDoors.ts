import { useServices } from '@/hooks/phone/useServices';
import { useDeletePlace } from '@/hooks/places/useDeletePlace';
import { useFlagQuestions } from '@/hooks/places/useFlagQuestions';
import { useRecords } from '@/hooks/records/useRecords';
import { useSave } from '@/hooks/records/useSave';
import { logAtEach, type SharedVisit } from '@/lib/actions/doors';
import type { Instant } from '@/lib/basics/instants';
import { campaignOf } from '@/lib/doors/walkMemory';
import { whatHappened } from '@/lib/format/doorWords';
import { counted, countedRecords } from '@/lib/format/words';

import type { Selection } from './useSelection';

interface SelectedDoors {
  /** Empty while nothing is selected. */
  campaignStartedAt: Instant;
  log: (visit: SharedVisit) => Promise<void>;
  remove: () => Promise<void>;
}

/** Each is one save with one Undo, and ends the selecting. */
export function useSelectedDoors({ houses, toggle, end }: Selection): SelectedDoors {
  const { haptics } = useServices();
  const save = useSave();
  const deletePlace = useDeletePlace();
  const { beforeSettingAt } = useFlagQuestions();
  const ids = houses.map(({ id }) => id);
  const doors = counted(ids.length, 'door');
  const [first] = houses;
  const campaignStartedAt = useRecords((records) =>
    first && records.get('streets', first.streetId) ? campaignOf(records, first.streetId) : '',
  );

  return {
    campaignStartedAt,
    async log(visit) {
      const choices = visit.outcome === 'do_not_call' ? await beforeSettingAt(doors, ids) : {};
      if (!choices) return;
      const message = `${doors}: ${whatHappened(visit).toLowerCase()}`;
      haptics.tick();
      end();
      // If the save fails they are selected again, ready for another try.
      if (!(await save(logAtEach(ids, visit, choices), { subject: message, done: message }))) toggle(houses);
    },
    remove: () => deletePlace('houses', ids, countedRecords(ids.length, 'houses'), end),
  };
}
