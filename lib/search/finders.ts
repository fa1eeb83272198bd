import { naturalKey } from '@/lib/basics/text';
import type { Draft } from '@/lib/records/types';

import type { TerritoryListing } from './catalogue';
import type { BestHits, Hit } from './hits';
import { dated } from './streetIndex';
import { draftText } from './texts';
import { FIT, fitOf, hasWord, matches, type Query } from './words';

type Finder = (catalogue: readonly TerritoryListing[], query: Query, best: BestHits) => void;

const BY_NUMBER = FIT.whole - 1;
const BY_STREET = FIT.elsewhere + 1;
/** Puts what is archived or closed after its equals. */
const PUT_AWAY = 0.5;

function mayHave({ vocabulary }: TerritoryListing, words: Query['words']): boolean {
  return words.every((word) => vocabulary.includes(word));
}

function fitOfAll(name: string, words: Query['words']): number {
  return Math.max(...words.map((word) => fitOf(name, word)));
}

/** "No. 7", or 7 alone, means the territory with that number, however many names have a 7 in them. */
function isAskedByNumber({ number, name }: TerritoryListing, { words, namesNumber }: Query): boolean {
  const others = words.filter((word) => !number.includes(naturalKey(word)));
  if (number.length === 0 || words.length - others.length < number.length) return false;
  return others.every((word) => namesNumber && hasWord(name, word));
}

const territories: Finder = (catalogue, query, best) => {
  const { words } = query;
  const hasDigit = words.some((word) => /\d/.test(word));
  const rankOf = (listing: TerritoryListing): number => {
    if (hasDigit && isAskedByNumber(listing, query)) return BY_NUMBER;
    if (matches(words, listing.name)) return fitOfAll(listing.name, words);
    const isByStreet =
      best.wouldKeep(BY_STREET) &&
      mayHave(listing, words) &&
      listing.streets.some(({ name }) => matches(words, name));
    return isByStreet ? BY_STREET : Infinity;
  };
  for (const listing of catalogue) {
    const { record } = listing;
    best.add({ collection: 'territories', record }, rankOf(listing) + (record.archived ? PUT_AWAY : 0));
  }
};

const streets: Finder = (catalogue, { words }, best) => {
  for (const territory of catalogue) {
    const penalty = territory.record.archived ? PUT_AWAY : 0;
    if (!best.wouldKeep(FIT.whole + penalty) || !mayHave(territory, words)) continue;
    for (const { record, name } of territory.streets) {
      if (matches(words, name, territory.name))
        best.add({ collection: 'streets', record }, fitOfAll(name, words) + penalty);
    }
  }
};

const addresses: Finder = (catalogue, { words }, best) => {
  for (const territory of catalogue) {
    const penalty = territory.record.archived ? PUT_AWAY : 0;
    if (!best.wouldKeep(FIT.whole + penalty) || !mayHave(territory, words)) continue;
    for (const { index, address } of territory.streets) {
      index.houses.find(words, address, (record, label) => {
        // Its number counts for more than its unit, which is on the next line.
        const [number = ''] = label.split('\n');
        best.add(
          { collection: 'houses', record },
          Math.min(...words.map((word) => fitOf(number, word))) + penalty,
        );
        return best.wouldKeep(FIT.whole + penalty);
      });
    }
  }
};

const people: Finder = (catalogue, { words }, best) => {
  for (const territory of catalogue) {
    if (!best.wouldKeep(FIT.whole) || !mayHave(territory, words)) continue;
    for (const { record, name, notes, address } of territory.people) {
      if (words.every((word) => hasWord(name, word) || hasWord(address, word) || hasWord(notes, word)))
        best.add(
          { collection: 'returnVisits', record },
          fitOfAll(name, words) + (record.state === 'closed' ? PUT_AWAY : 0),
        );
    }
  }
};

/** In the order shown, where their best hits are equally good. */
export const NAME_FINDERS = { territories, streets, addresses, people };

/** Newest first. A person's own details are found with the person. */
export function findNotes(
  catalogue: readonly TerritoryListing[],
  drafts: readonly Draft[],
  { words }: Query,
  best: BestHits,
): void {
  const add = (hit: Hit): void => best.add(hit, dated(hit).rank);
  for (const record of drafts) if (matches(words, draftText(record))) add({ collection: 'drafts', record });
  for (const territory of catalogue) {
    if (matches(words, territory.notes, territory.name))
      add({ collection: 'territories', record: territory.record });
    for (const { record, notes, address, index } of territory.streets) {
      if (notes && matches(words, notes, address)) add({ collection: 'streets', record });
      if (!best.wouldKeep(index.newestRank)) continue;
      index.notes.find(words, address, ({ hit, rank }) => {
        best.add(hit, rank);
        return best.wouldKeep(rank);
      });
    }
  }
}
