import { useToday } from '@/hooks/clock/useClock';
import { useRecords } from '@/hooks/records/useRecords';
import { describeContact } from '@/lib/format/people';
import { addressOf } from '@/lib/places/address';
import type { ReturnVisit } from '@/lib/records/types';
import { lastContact } from '@/lib/returnVisits/contact';

interface PersonFacts {
  address: string;
  isFlagged: boolean;
  /** When they were last spoken with, in words. */
  contact: string;
}

/** What a row says of someone. A row can outlive its house for a moment. */
export function usePersonFacts(person: ReturnVisit): PersonFacts {
  const today = useToday();
  const { address, isFlagged, ...contact } = useRecords((records) => {
    const house = records.get('houses', person.houseId);
    return {
      address: house ? addressOf(records, house.id) : '',
      isFlagged: house?.doNotCall ?? false,
      ...lastContact(records, person),
    };
  });
  return { address, isFlagged, contact: describeContact(person, contact, today) };
}
