import type { Instant } from '@/lib/basics/instants';
import { markOf } from '@/lib/drafts/looseNotes';
import { formatDate } from '@/lib/format/dates';
import { counted } from '@/lib/format/words';
import { numberLabel, placeOf, streetAddress, territoryTitle } from '@/lib/places/address';
import { orderedStreets } from '@/lib/places/order';
import { mustGet, type Records } from '@/lib/records/records';
import { TREE_COLLECTIONS } from '@/lib/records/tree';
import type { Draft, House, Territory } from '@/lib/records/types';

import { marked, wordsAround, type Marked } from './excerpt';
import type { Hit } from './hits';
import { streetText } from './streetIndex';
import { labelledTexts, nameText, typedIn, withBareDigits, type LabelledText } from './texts';
import { hasWord, matches, searchable, type Query } from './words';

const MOST_EXCERPTS = 3;

type RecordHit = Exclude<Hit, { collection: 'drafts' }>;

interface Heading {
  title: string;
  details: (string | undefined)[];
  state?: 'Archived' | 'Closed' | 'Do not call';
}

export interface HitWords extends Pick<Heading, 'state'> {
  title: Marked;
  detail: Marked;
  excerpts: { label: string; text: Marked }[];
}

/** The record that a draft edits or adds to, if any. */
function ownerOf(records: Records, { ownerId }: Draft): RecordHit | undefined {
  const collection = TREE_COLLECTIONS.find((each) => records.get(each, ownerId));
  return collection && ({ collection, record: mustGet(records, collection, ownerId) } as RecordHit);
}

function stateOf({ archived }: Pick<Territory, 'archived'>, house?: House): Heading['state'] {
  if (house?.doNotCall) return 'Do not call';
  return archived ? 'Archived' : undefined;
}

function headingOf(
  records: Records,
  { collection, record }: Hit,
  words: Query['words'],
  now: Instant,
): Heading {
  switch (collection) {
    case 'territories': {
      const streets = orderedStreets(records, record.id);
      const isByName = matches(words, nameText(collection, record));
      const street = isByName ? undefined : streets.find((each) => matches(words, streetText(each)));
      const holds = street ? `Has ${street.name}` : counted(streets.length, 'street');
      return {
        title: record.name,
        details: [numberLabel(record), record.town, holds],
        state: stateOf(record),
      };
    }
    case 'streets': {
      const territory = mustGet(records, 'territories', record.territoryId);
      return { title: record.name, details: [territoryTitle(territory)], state: stateOf(territory) };
    }
    case 'houses': {
      const place = placeOf(records, record.id);
      return {
        title: streetAddress(place),
        details: [place.territory.name],
        state: stateOf(place.territory, place.house),
      };
    }
    case 'returnVisits': {
      const place = placeOf(records, record.houseId);
      const state = record.state === 'closed' ? 'Closed' : stateOf({ archived: false }, place.house);
      return { title: record.personLabel, details: [streetAddress(place), place.territory.name], state };
    }
    case 'visits': {
      const person = records.get('returnVisits', record.returnVisitId ?? '');
      const about: Hit = person
        ? { collection: 'returnVisits', record: person }
        : { collection: 'houses', record: mustGet(records, 'houses', record.houseId) };
      const heading = headingOf(records, about, words, now);
      return { ...heading, details: [heading.details[0], formatDate(record.at, now)] };
    }
    case 'drafts': {
      const owner = ownerOf(records, record);
      const heading = owner ? headingOf(records, owner, [], now) : { title: 'Not saved yet', details: [] };
      return { ...heading, details: [heading.details[0], formatDate(record.savedAt, now)] };
    }
  }
}

function textsOf({ collection, record }: Hit, notesOnly: boolean): LabelledText[] {
  if (collection !== 'drafts') return labelledTexts(collection, record, { notesOnly });
  return typedIn(record).map((text) => ({
    label: markOf(record),
    text,
  }));
}

/** A result's words: what was found, where it is, and enough of its text to show every match. */
export function describeHit(
  records: Records,
  { hit, words }: { hit: Hit; words: Query['words'] },
  { isNote, now }: { isNote: boolean; now: Instant },
): HitWords {
  const { title, details, state } = headingOf(records, hit, words, now);
  const detail = details.filter(Boolean).join(' · ');
  const texts = textsOf(hit, isNote);
  const excerpts: HitWords['excerpts'] = [];
  let shown = isNote ? '' : searchable(`${title}\n${detail}`);
  for (const word of words) {
    if (hasWord(shown, word) || excerpts.length === MOST_EXCERPTS) continue;
    const source = texts.find(({ text }) => hasWord(searchable(withBareDigits(text)), word));
    if (!source) continue;
    const text = wordsAround(source.text, word);
    excerpts.push({ label: source.label, text: marked(text, words) });
    shown += `\n${searchable(withBareDigits(text))}`;
  }
  return { title: marked(title, words), detail: marked(detail, words), state, excerpts };
}
