import { nameKey } from '@/lib/basics/text';
import { houseKey, looseHouseKey, streetKey } from '@/lib/places/identity';
import type { HouseNumber } from '@/lib/records/types';

import { hintsAtRefusal } from '../words/refusals';
import { remembering } from '../words/remembering';
import { looksLikeStreet, looseStreetKey, MOST_STREET_WORDS } from '../words/streets';
import { isLeadIn, isLikelyTalk, isTalk } from './vocabulary';

export interface KnownStreet {
  name: string;
  doors: readonly HouseNumber[];
}

/** `rest` is what stood around the street's name. */
export type Recognised = { kind: 'street'; street: string; rest?: string } | { kind: 'doubtful' | 'talk' };

const LONGEST_DOUBTFUL_NAME = 5;
const LONGEST_SENTENCE = 40;
const MOST_STREETS_OFFERED = 60;

/** The streets and doors of the territory being added to, and those that the message has named so far. */
export class KnownPlaces {
  /** As many as a question can offer. */
  readonly firstStreets: string[] = [];
  private readonly keyOf = remembering(looseStreetKey);
  private readonly names = new Map<string, string>();
  private readonly stored = new Map<string, { name: string; doors: Set<string> }>();
  private readonly shortNames = new Map<string, string | undefined>();
  private readonly houseNames = new Set<string>();
  private readonly buildings = new Set<string>();
  /** By street and "101" or "30/101". Undefined where two buildings have that unit. */
  private readonly flats = new Map<string, HouseNumber | undefined>();

  constructor(streets: readonly KnownStreet[]) {
    for (const { name, doors } of streets) {
      this.learnStreet(name);
      this.stored.set(streetKey({ name }), { name, doors: new Set(doors.map(looseHouseKey)) });
      for (const door of doors) {
        this.learnHouse(door.number);
        this.learnFlat(name, door);
      }
    }
  }

  readonly isStreet = (name: string): boolean => this.names.has(this.keyOf(name));

  isHouse(number: string): boolean {
    return this.houseNames.has(houseKey({ number }));
  }

  isStored(street: string, door: HouseNumber): boolean {
    return this.stored.get(streetKey({ name: street }))?.doors.has(looseHouseKey(door)) ?? false;
  }

  learnHouse(number: string): void {
    if (!/^\d+$/.test(number)) this.houseNames.add(houseKey({ number }));
  }

  isBuilding(street: string, { number, unit }: HouseNumber): boolean {
    return !unit && this.buildings.has(nameKey(street, number));
  }

  learnFlat(street: string, { number, unit }: HouseNumber): void {
    if (unit) this.buildings.add(nameKey(street, number));
    for (const short of unit ? [unit, `${number}/${unit}`, `${unit}/${number}`] : []) {
      const key = nameKey(street, short);
      const first = this.flats.get(key);
      const isShared = this.flats.has(key) && (!first || houseKey(first) !== houseKey({ number, unit }));
      this.flats.set(key, isShared ? undefined : { number, unit });
    }
  }

  flatCalled(street: string, short: string): HouseNumber | undefined {
    return this.flats.get(nameKey(street, short));
  }

  /** Gives the name that the street goes by, which is its first spelling. */
  learnStreet(name: string): string {
    const key = this.keyOf(name);
    const known = this.stored.get(streetKey({ name }))?.name ?? this.names.get(key);
    if (known !== undefined) return known;
    if (this.names.set(key, name).size <= MOST_STREETS_OFFERED) this.firstStreets.push(name);
    for (const short of new Set([key.replace(/ [^ ]+$/, ''), key.replace(/^[^ ]+ /, '')])) {
      this.shortNames.set(short, this.shortNames.has(short) ? undefined : name);
    }
    return name;
  }

  /** `mayBeShort` lets "Oak" stand for Oak Road, if no other street fits. */
  recognise(text: string, mayBeShort: boolean): Recognised {
    if (this.isStreet(text)) return { kind: 'street', street: text };
    const short = mayBeShort ? this.shortNames.get(this.keyOf(text)) : undefined;
    if (short) return { kind: 'street', street: short };

    const words = text.split(' ');
    if (words.length > LONGEST_SENTENCE || hintsAtRefusal(text)) return { kind: 'talk' };
    for (let start = 0; start < words.length; start += 1) {
      if (isLeadIn(words[start])) continue;
      const talk = words.slice(start).findIndex(isTalk);
      const length = talk < 0 ? words.length - start : talk;
      for (let end = start + Math.min(length, MOST_STREET_WORDS); end > start; end -= 1) {
        const street = words.slice(start, end).join(' ');
        if (!this.isStreet(street) && !looksLikeStreet(street)) continue;
        return { kind: 'street', street, rest: [...words.slice(0, start), ...words.slice(end)].join(' ') };
      }
      start += length;
    }
    const isName =
      words.length <= LONGEST_DOUBTFUL_NAME && !words.some(isLikelyTalk) && /[^\d\s&+#.]/.test(text);
    return { kind: isName ? 'doubtful' : 'talk' };
  }
}
