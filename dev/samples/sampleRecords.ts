import { toInstant, type Instant } from '@/lib/basics/instants';
import { blankTerritory } from '@/lib/records/blanks';
import type { TreeLists } from '@/lib/records/descendants';
import type { TextRule } from '@/lib/records/fields/field';
import { FIELDS } from '@/lib/records/fields/table';
import type { House, Outcome, ReturnVisit, Street, Territory, Visit } from '@/lib/records/types';

import type { SampleShape } from './shapes';

// Invented places and householders. The same shape and time always give the same records.

const TERRITORIES = ['North 4', 'Riverside', 'Old Town', 'Park Estate', 'West End'];
const STREETS = [
  'Elm Street',
  'Harbour Road',
  'Orchard Close',
  'Station Lane',
  'Mill Road',
  'Chapel Row',
  'Beech Avenue',
];
const PEOPLE = [
  'Older man, blue door',
  'Young mother, twins',
  'Student, top floor',
  'Woman with two dogs',
  'Retired teacher',
];
const NOTES = [
  'Works shifts; evenings are best.',
  'Just home from work. Happy to talk again on Saturday.',
  'Friendly, but busy with the children. Took a leaflet and asked what time we usually come round.',
  'Speaks Greek: Καλημέρα went down well.',
];
const TOPICS = [undefined, 'Lesson 11, point 4', 'Why do we grow old?', 'Show the video'];
const INTERESTS = ['Family life', 'Why there is suffering', 'History', ''];
const REQUESTS = ['Large print', 'Call after six', '', ''];
const OUTCOME_MIX: Outcome[] = [
  ...Array<Outcome>(6).fill('not_at_home'),
  'conversation',
  'conversation',
  'literature_left',
  'not_interested',
];

const DAY_MS = 86_400_000;
const CAMPAIGN_DAYS = 40;
const HISTORY_DAYS = 900;

function seededRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function nth(names: readonly string[], index: number): string {
  const round = Math.floor(index / names.length);
  return `${names[index % names.length]}${round > 0 ? ` ${round + 1}` : ''}`;
}

export function sampleRecords(shape: SampleShape, now: number): TreeLists {
  const random = seededRandom(shape.seed ?? 20_270_107);
  const pick = <T>(items: readonly T[]): T => items[Math.floor(random() * items.length)] as T;
  const times = <T>(count: number, make: (index: number) => T): T[] =>
    Array.from({ length: count }, (_, index) => make(index));
  const hex = (): string =>
    Math.floor((1 + random()) * 2 ** 32)
      .toString(16)
      .slice(1);
  const newId = (): string => [hex(), '0000-4000-8000', hex() + hex().slice(4)].join('-');
  const daysAgo = (days: number): Instant => toInstant(now - Math.round(days * DAY_MS));
  const inDaytime = (days: number): Instant =>
    toInstant(new Date(daysAgo(days)).setHours(9, random() * 600, 0, 0));
  const named = (text: string, { max }: TextRule): string =>
    shape.longNames ? text.padEnd(max, ' beyond the Llanfairpwllgwyngyll roundabout').trim() : text;
  const noted = (text: string): string => text.padEnd(shape.noteLength ?? 0, '夕方が良いそうです。');
  const createdAt = daysAgo(HISTORY_DAYS + 1);

  const territories = times(shape.territories, (index): Territory => ({
    ...blankTerritory(newId(), named(nth(TERRITORIES, index), FIELDS.territories.name), createdAt),
    number: named(String(12 + index * 7), FIELDS.territories.number),
    town: 'Eastwick',
    campaignStartedAt: daysAgo(CAMPAIGN_DAYS),
  }));
  const streets = territories.flatMap(({ id: territoryId }, offset) =>
    times(shape.streetsEach, (sortIndex): Street => {
      const name = named(nth(STREETS, offset * shape.streetsEach + sortIndex), FIELDS.streets.name);
      return { id: newId(), territoryId, name, sortIndex, createdAt };
    }),
  );
  const houses = streets.flatMap(({ id: streetId }) =>
    times(shape.housesEach, (index): House => {
      const number = index % 3 === 1 ? named(String(index + 1), FIELDS.houses.number) : String(index + 1);
      const doNotCall = index % 40 === 4;
      return {
        id: newId(),
        streetId,
        number,
        doNotCall,
        doNotCallSince: doNotCall ? daysAgo(660) : undefined,
        createdAt,
      };
    }),
  );
  const returnVisits = times(shape.returnVisits, (index): ReturnVisit => ({
    id: newId(),
    houseId: (index === 0 && houses[2] ? houses[2] : pick(houses)).id,
    personLabel: named(nth(PEOPLE, index), FIELDS.returnVisits.personLabel),
    interests: noted(pick(INTERESTS)),
    requests: noted(pick(REQUESTS)),
    nextTopic: TOPICS[index % TOPICS.length],
    ...(index % 20 === 1 && { isStudy: true, repeatWeeks: 1, phone: '020 7946 0018' }),
    nextVisitAt: index % 5 === 3 ? undefined : inDaytime(index % 4 === 0 ? 1 + random() : -1 - random() * 20),
    reminderOn: true,
    reminderLeadMin: 60,
    ...(index % 6 !== 2 && { lat: 51.49 + random() / 40, lng: -0.11 + random() / 40 }),
    ...(index % 7 === 5 ? { state: 'closed', closedAt: daysAgo(9) } : { state: 'active' }),
    createdAt,
  }));
  let door = 0;
  const visits = times(shape.visits, (index): Visit => {
    const person = returnVisits[index];
    const outcome = person ? 'conversation' : pick(OUTCOME_MIX);
    const said = (texts: string[]): string =>
      noted(outcome === 'conversation' || outcome === 'literature_left' ? pick(texts) : '');
    const at = inDaytime(
      1 + random() * (index < houses.length && random() < 0.7 ? CAMPAIGN_DAYS - 2 : HISTORY_DAYS - 2),
    );
    // Round after round of the streets in order, passing some doors by and trying some twice.
    door += Math.floor(random() * 3);
    const houseId = person?.houseId ?? houses[door % houses.length]?.id ?? '';
    return {
      id: newId(),
      houseId,
      returnVisitId: person?.id,
      at,
      outcome,
      notes: said(NOTES),
      interests: said(INTERESTS),
      requests: said(REQUESTS),
      createdAt: at,
    };
  });
  return { territories, streets, houses, returnVisits, visits };
}
