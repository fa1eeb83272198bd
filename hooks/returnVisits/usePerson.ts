import { useFlagQuestions } from '@/hooks/places/useFlagQuestions';
import { useRecords } from '@/hooks/records/useRecords';
import { useSave } from '@/hooks/records/useSave';
import { closeReturnVisit, reopenReturnVisit } from '@/lib/actions/returnVisits';
import { placeOf, streetAddress, type Place } from '@/lib/places/address';
import { callsOn } from '@/lib/places/order';
import type { ReturnVisit, Visit } from '@/lib/records/types';
import { newestWishes } from '@/lib/returnVisits/wishes';

interface Person {
  place: Place;
  /** Newest first. */
  calls: Visit[];
  wishes: ReturnType<typeof newestWishes>;
  close: () => unknown;
  reopen: () => unknown;
}

export function usePerson(person: ReturnVisit): Person {
  const place = useRecords((records) => placeOf(records, person.houseId));
  const { mayProceed } = useFlagQuestions();
  const save = useSave();
  const subject = `Return visit at ${streetAddress(place)}`;
  return {
    place,
    calls: useRecords((records) => callsOn(records, person)),
    wishes: useRecords((records) => newestWishes(records, person)),
    close: () => save(closeReturnVisit(person.id), { subject, done: 'Return visit closed' }),
    reopen: async () =>
      (await mayProceed(person.houseId, 'Reopen anyway')) &&
      save(reopenReturnVisit(person.id), { subject, done: 'Return visit reopened' }),
  };
}
