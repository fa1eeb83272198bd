import type { Instant } from '@/lib/basics/instants';
import { newestFirst } from '@/lib/places/order';
import { hasNotes } from '@/lib/records/privacy';
import type { Records } from '@/lib/records/records';
import type { ReturnVisit, Visit } from '@/lib/records/types';

/** "Works shifts | Interests: Family life | Requests: Large print". */
export function withWishes(text: string, { interests, requests }: Visit | ReturnVisit): string {
  if (interests === '' && requests === '') return text;
  return [text, interests && `Interests: ${interests}`, requests && `Requests: ${requests}`]
    .filter(Boolean)
    .join(' | ');
}

/** A line for each visit with text, newest first, and then one for each return visit. */
export function noteLines(
  records: Records,
  houseId: string,
  showTime: (instant: Instant) => string,
): string[] {
  const lines = records
    .childrenOf('visits', houseId)
    .filter(hasNotes)
    .sort(newestFirst)
    // After a colon, a spreadsheet would read the note "007" as the time's seconds.
    .map((visit) => `${showTime(visit.at)} | ${withWishes(visit.notes, visit)}`);
  records.childrenOf('returnVisits', houseId).forEach((person) => {
    const next = person.nextVisitAt ? `, next ${showTime(person.nextVisitAt)}` : '';
    lines.push(
      `Return visit${person.state === 'closed' ? ', closed' : next} | ${withWishes(person.personLabel, person)}`,
    );
  });
  return lines;
}
