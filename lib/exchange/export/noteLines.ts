import type { Instant } from '@/lib/basics/instants';
import { newestFirst } from '@/lib/places/order';
import { perTable } from '@/lib/records/fields/table';
import { hasNotes } from '@/lib/records/privacy';
import type { Records } from '@/lib/records/records';
import { fieldsOf, type TreeCollection, type TreeRecord } from '@/lib/records/tree';
import type { House, Visit } from '@/lib/records/types';

/** What needs no label in front of it. */
const MAIN_TEXT: Partial<Record<TreeCollection, string>> = {
  territories: 'notes',
  returnVisits: 'personLabel',
  visits: 'notes',
};

const PRIVATE_TEXTS = perTable((table) =>
  Object.entries(table)
    .map(([name, field]) => ({ name, ...field }))
    .filter(({ kind, reach }) => kind === 'text' && (reach === 'private' || reach === 'personal')),
);

/** A record's private text, such as "Works shifts" and "Interests: Family life". Only `personal` adds a phone number. */
export function privateTexts(
  collection: TreeCollection,
  record: TreeRecord,
  furthest: 'private' | 'personal' = 'private',
): string[] {
  const texts: string[] = [];
  for (const { name, label, reach } of PRIVATE_TEXTS[collection]) {
    const text = fieldsOf(record)[name] as string | undefined;
    if (!text || (reach === 'personal' && furthest !== reach)) continue;
    texts.push(name === MAIN_TEXT[collection] ? text : `${label}: ${text}`);
  }
  return texts;
}

export function visitText(visit: Visit): string {
  return privateTexts('visits', visit).join(' | ');
}

/** The house's own note, a line for each visit with text, newest first, and then one for each return visit. */
export function noteLines(records: Records, house: House, showTime: (instant: Instant) => string): string[] {
  const visits = records
    .childrenOf('visits', house.id)
    .filter(hasNotes)
    .sort(newestFirst)
    // After a colon, a spreadsheet would read the note "007" as the time's seconds.
    .map((visit) => `${showTime(visit.at)} | ${visitText(visit)}`);
  const people = records.childrenOf('returnVisits', house.id).map((person) => {
    const next = person.nextVisitAt ? `, next ${showTime(person.nextVisitAt)}` : '';
    const heading = `Return visit${person.state === 'closed' ? ', closed' : next}`;
    return [heading, ...privateTexts('returnVisits', person)].join(' | ');
  });
  return privateTexts('houses', house).concat(visits, people);
}
