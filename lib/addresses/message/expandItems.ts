import { FileError } from '@/lib/exchange/format';
import { countedRecords, formatCount, listed } from '@/lib/format/words';
import { MAX_HOUSES_AT_ONCE } from '@/lib/records/limits';
import type { HouseNumber } from '@/lib/records/types';

import type { Asker } from '../questions';
import { quoted } from '../words/plain';
import type { DoorItem } from './parts';
import type { Item, Range, Side } from './tokens';

export interface ListSetting {
  asker: Asker;
  /** Its line's number, for a refusal. */
  at?: number;
  street?: string;
  /** A door that is already known is never a range, however it is written. */
  isKnown: (door: HouseNumber) => boolean;
  /** Asks about "2-5" too, which in a message can only be four houses. */
  asksAlways?: boolean;
  /** Something is said of these doors, so they are likely to be listed already. */
  isLabelled?: boolean;
}

const LETTERS = 26;
/** On a Latin American grid, "Calle 45 #12-15" is one house. */
const GRID_STREET = /^(?:calle|cll?|carrera|cra?|diagonal|transversal|avenida|av)\.? \d+[a-z]?$/i;

function ownSide({ from, to }: Range): Side {
  if (from % 2 !== to % 2) return 'all';
  return from % 2 === 1 ? 'odd' : 'even';
}

function spanOf({ from, to }: Range, side: Side): { first: number; step: number; count: number } {
  const [low, high] = [Math.min(from, to), Math.max(from, to)];
  const step = side === 'all' ? 1 : 2;
  const first = side === 'all' || (low % 2 === 1) === (side === 'odd') ? low : low + 1;
  return { first, step, count: Math.floor((high - first) / step) + 1 };
}

function countOut(text: string, range: Range, side: Side, { at }: ListSetting): string[] {
  const { first, step, count } = spanOf(range, side);
  if (count > MAX_HOUSES_AT_ONCE) {
    throw new FileError(
      `${at ? `Line ${at}: ` : ''}${quoted(text)} makes ${countedRecords(count, 'houses')}. A range can add at most ${MAX_HOUSES_AT_ONCE}.`,
    );
  }
  return Array.from({ length: count }, (_, index) => String(first + index * step));
}

/** What the rest of a list says about its ranges. */
interface Hints {
  /** It has a house such as "127B-15", so "12-15" may be one too. */
  hasHyphenedHouses: boolean;
  /** "1-9, 2-10" is the two sides of a street. */
  hasBothSides: boolean;
}

function hintsIn(items: readonly Item[]): Hints {
  const ranges = items.flatMap(({ range }) => (range && range.from < range.to ? range : []));
  const [odd, even] = (['odd', 'even'] as const).map((side) =>
    ranges.find((range) => ownSide(range) === side),
  );
  const isHyphened = ({ text, range, isQuoted }: Item): boolean =>
    range ? range.mayBeOneHouse && range.from >= range.to : !isQuoted && /\d[a-z]?-\d/i.test(text);
  const starts = ranges.filter(({ mayBeOneHouse }) => mayBeOneHouse).map(({ from }) => from);
  return {
    hasHyphenedHouses: items.some(isHyphened) || new Set(starts).size < starts.length,
    hasBothSides: odd !== undefined && even !== undefined && odd.from < even.to && even.from < odd.to,
  };
}

function askAbout(text: string, range: Range, { asker, street }: ListSetting): Side | 'one' | undefined {
  const side = ownSide(range);
  const [few = 0, many = 0] = [side, 'all' as const].map((of) => spanOf(range, of).count);
  const answer = asker.ask({
    id: `range ${street ?? ''} ${text}`,
    topic: 'range',
    title: street ? `${street} ${text}` : text,
    detail:
      side === 'all'
        ? undefined
        : `${countedRecords(few, 'houses')} on one side, or all ${formatCount(many)}?`,
    options: {
      ...(side !== 'all' && { side: `One side (${formatCount(few)})` }),
      all: `Every number (${formatCount(many)})`,
      ...(range.mayBeOneHouse && { one: 'One house' }),
    },
  });
  return answer === 'side' ? side : answer;
}

/** "A-D" after "flats", or "2a-2d". */
function lettersOf(text: string): string[] {
  const [, number = '', from = '', to = ''] = /^(\d*)([a-z])[-–]\1([a-z])$/i.exec(text) ?? [];
  const first = from.charCodeAt(0);
  const length = to.charCodeAt(0) - first + 1;
  if (!(length > 0 && length <= LETTERS)) return [text];
  return Array.from({ length }, (_, index) => number + String.fromCharCode(first + index));
}

/** The doors that one entry may stand for: "2a-2d", "1/3/5", or "8/10" where both are listed. */
function doorsJoinedIn(text: string, { isKnown, isLabelled }: ListSetting): string[] {
  const parts = text.split(/[-/]/);
  const countsUp = parts.length > 2 && parts.every((part, at) => Number(part) > Number(parts[at - 1] ?? 0));
  return countsUp || (isLabelled && parts.every((number) => isKnown({ number }))) ? parts : lettersOf(text);
}

function askAboutJoined(text: string, setting: ListSetting): string[] {
  const { asker, street, isKnown } = setting;
  const parts = doorsJoinedIn(text, setting);
  if (parts.length === 1 || isKnown({ number: text })) return [text];
  const title = `${street ?? ''} ${text}`;
  const options = { each: listed(parts), one: 'One house' };
  const answer = asker.ask({ id: `joined ${title}`, topic: 'range', title, options });
  return answer ? { each: parts, one: [text] }[answer] : [];
}

function numbersOf({ text, range, isQuoted }: Item, hints: Hints, setting: ListSetting): string[] {
  if (!range) return isQuoted ? [text] : askAboutJoined(text, setting);
  const named = setting.street ? `${setting.street} ${text}` : text;
  if (range.side) return countOut(named, range, range.side, setting);
  if (range.mayBeOneHouse && (range.from >= range.to || setting.isKnown({ number: text }))) return [text];

  const side = ownSide(range);
  const isInDoubt =
    range.mayBeOneHouse &&
    (hints.hasHyphenedHouses || setting.asksAlways || GRID_STREET.test(setting.street ?? ''));
  const isPlain = side === 'all' || hints.hasBothSides || spanOf(range, side).count > MAX_HOUSES_AT_ONCE;
  const meant = isPlain && !isInDoubt ? side : askAbout(text, range, setting);
  if (meant === undefined) return [];
  return meant === 'one' ? [text] : countOut(named, range, meant, setting);
}

/** Each door of a list. A range that is still to be asked about gives none yet. Throws a `FileError`. */
export function* expandItems(items: readonly DoorItem[], setting: ListSetting): Generator<HouseNumber> {
  const hints = hintsIn(items);
  for (const item of items) {
    const isOneBuilding = item.units && item.range?.mayBeOneHouse;
    for (const number of isOneBuilding ? [item.text] : numbersOf(item, hints, setting)) {
      if (!item.units) yield { number };
      for (const each of item.units ?? []) {
        const units = each.range || each.isQuoted ? numbersOf(each, hints, setting) : lettersOf(each.text);
        for (const unit of units) yield { number, unit };
      }
    }
  }
}
