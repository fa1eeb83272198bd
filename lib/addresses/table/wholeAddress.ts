import {
  BARE_UNIT,
  DOOR_ON_FLOOR,
  HOUSE_NUMBER,
  LONGEST_ADDRESS,
  UNIT_WORD,
  WITHOUT_NUMBER,
} from '../words/addressParts';
import { plain } from '../words/plain';
import { endsLikeStreet, looksLikeStreet, needsNumber, SURE_KIND } from '../words/streets';

/** Which side of the street's name the house number is on. */
export type NumberSide = 'before' | 'after';

export interface SplitAddress {
  street: string;
  /** Empty if it has none. */
  number: string;
  unit?: string;
}

const NUMBER = `(?:${HOUSE_NUMBER}|${WITHOUT_NUMBER})`;
const NUMBER_SIGN = '(?:(?:n[o°r]|nro|num)\\.? ?|n\\.°? ?|# ?)';
const UNIT = new RegExp(
  `(?:^|,? |,)${UNIT_WORD}(?:\\.? ?# ?|\\. ?| |(?=\\d))((?:[a-z]{0,2}-?\\d[a-z\\d°-]*|[a-z]{1,2})\\b°?)`,
);
/** "Oak St #2" or "Oak St, 4B". */
const UNIT_AFTER_STREET = /(?:,? ?# ?|, ?(?=\d{1,3}[a-z]?\b))([a-z\d-]+)(?=,|$)/;
/** The rest of "14 - 16", "18 & 20" or "12 B Oak St", but not the street of "12 B St". */
const NUMBER_GOES_ON = `(?: ?[-&] ?\\d+[a-z]?| [a-d](?= (?!${SURE_KIND} )[^ ,]+ [^ ]))?`;
const LEADING = new RegExp(`^${NUMBER_SIGN}?(${NUMBER}${NUMBER_GOES_ON})(?:, ?|\\.? (?:- )?)(?=[^ ])`);
const TRAILING = new RegExp(
  `(?:, ?| |\\.(?=\\d))${NUMBER_SIGN}?(${NUMBER}(?: [a-z](?=,|$))?)(?=$|,| - | \\(| \\d{1,2}\\.?°)`,
  'g',
);
const FLOOR = new RegExp(
  `^(?:,| -)? ?(\\d{1,2}\\.?°(?:, ?${DOOR_ON_FLOOR}\\.?|[^,]{0,12})|\\d{1,2} ?[a-z])(?=,|$)`,
);
const PART_WORD =
  '(?:\\d+(?:st|nd|rd|th)|ground|first|second|top|basement) (?:floor flat|floor|flat|fl)|floor|fl(?= \\d\\d?\\b)|rear|front|upper|lower|upstairs|downstairs|basement|bldg|building|block|bajo|atico|local|puerta|esc|escalera|bloque|torre|casa|fundos|frente|loja|bloco|bl|r/c|bat|batiment|top|stiege|hinterhaus|scala';
/** Taken for a town, it would be dropped, and two households would become one. */
const PART_OF_BUILDING = new RegExp(
  `(?:, ?| - | \\(|(?<=\\d[a-z]?) |(?<= ${SURE_KIND}) (?!upper|lower|top\\b(?! f)))((?:${PART_WORD}|${UNIT_WORD})\\b\\.?(?: (?:\\d{1,4}|${DOOR_ON_FLOOR})\\.?)?\\)?)(?=,| - |$)`,
);
/** Where "Hauptstr. 5 50667 Köln" and "12 Oak St 4B" lack one. */
const MISSING_COMMA = new RegExp(`\\b (?=\\d{5} [^\\d,-]+$)| (?=${BARE_UNIT})`, 'i');
const POST_BOX =
  /^(?:p\.? ?o\.? ?box|post office box|apartado|caixa postal|boite postale|postfach|casella postale)\b/i;

export function isPostBox(address: string): boolean {
  return /^(?:p\.? ?o|apa|cai|cas|bo[iî])/i.test(address) && POST_BOX.test(plain(address));
}

/** What the pattern's group, which ends the match, found in the plain text, as the user wrote it. */
function groupIn(text: string, match: RegExpExecArray): string {
  const end = match.index + match[0].length;
  return text.slice(end - (match[1] ?? '').length, end);
}

function takeUnit(address: string, pattern: RegExp): { rest: string; unit: string } | undefined {
  const match = pattern.exec(plain(address));
  if (!match) return undefined;
  const rest = address.slice(0, match.index) + address.slice(match.index + match[0].length);
  return { rest: rest.replace(/^[, /]+/, ''), unit: groupIn(address, match) };
}

function withoutUnit(address: string): { rest: string; unit?: string } {
  const rest = address.replace(MISSING_COMMA, ', ');
  return takeUnit(rest, UNIT) ?? { rest };
}

/** Without the town and postcode. */
function firstPart(text: string): string {
  return (text.split(/,| [-–] | \(/)[0] ?? '').trim();
}

function numberBefore(address: string): SplitAddress | undefined {
  const match = LEADING.exec(plain(address));
  if (!match) return undefined;
  const [whole, number = ''] = match;
  const start = whole.lastIndexOf(number);
  const rest = address.slice(whole.length);
  const after = takeUnit(rest, UNIT_AFTER_STREET);
  const street = firstPart(after?.rest ?? rest);
  return street
    ? {
        street,
        number: address.slice(start, start + number.length).replace(/ ?([-–]) ?/, '$1'),
        unit: after?.unit,
      }
    : undefined;
}

function numberAfter(address: string): SplitAddress | undefined {
  const text = plain(address);
  for (const match of text.matchAll(TRAILING)) {
    const street = address.slice(0, match.index + (match[0].startsWith('.') ? 1 : 0));
    if (street.includes(',')) return undefined;
    if (street === '' || (!match[0].startsWith(',') && needsNumber(street))) continue;
    const rest = address.slice(match.index + match[0].length);
    const floor = FLOOR.exec(plain(rest));
    return { street, number: groupIn(address, match), unit: floor ? groupIn(rest, floor) : undefined };
  }
  return undefined;
}

/** "Rose Cottage, Mill Lane" or "Oak House, 12 Mill Lane". Anything else is a street with no number. */
function namedHouse(address: string): SplitAddress {
  const [first = '', second = ''] = address.split(',').map((part) => part.trim());
  if (looksLikeStreet(first) && !/^\d/.test(second)) return { street: first, number: '' };
  if (!looksLikeStreet(second)) return { street: first, number: '' };
  const split = numberBefore(second);
  const unit = /\b(?:flat|floor)\b/i.test(first) ? first : undefined;
  return split ? { ...split, unit: split.unit ?? unit } : { street: second, number: first };
}

/** A row written the other way round from its column is taken only where that cannot be mistaken. */
function otherWayRound(address: string, side: NumberSide): SplitAddress | undefined {
  const split = side === 'before' ? numberAfter(address) : numberBefore(address);
  return split && (side === 'before' ? looksLikeStreet : endsLikeStreet)(split.street) ? split : undefined;
}

export function splitAddress(address: string, side: NumberSide): SplitAddress {
  if (address.length > LONGEST_ADDRESS) return { street: address, number: '' };
  const { rest, unit } = withoutUnit(address);
  const numbered = (text: string): SplitAddress | undefined =>
    (side === 'before' ? numberBefore(text) : numberAfter(text)) ?? otherWayRound(text, side);
  const part = takeUnit(rest, PART_OF_BUILDING);
  const withoutPart = part && numbered(part.rest);
  const split = withoutPart ?? numbered(rest) ?? namedHouse(rest);
  const units = [withoutPart && part.unit.replace(')', ''), split.unit, unit];
  return { ...split, unit: units.filter(Boolean).join(' ') || undefined };
}

function sidesOf(address: string): NumberSide[] {
  if (address.length > LONGEST_ADDRESS || isPostBox(address)) return [];
  const { rest } = withoutUnit(address);
  const hasName = (split: SplitAddress | undefined): boolean => /[^\d\s.,:+()/-]/.test(split?.street ?? '');
  return [
    ...(hasName(numberBefore(rest)) ? (['before'] as const) : []),
    ...(hasName(numberAfter(rest)) ? (['after'] as const) : []),
  ];
}

export function isWholeAddress(text: string): boolean {
  return sidesOf(text).length > 0;
}

/** The side that fits more of a column's addresses. */
export function usualSide(addresses: readonly string[]): NumberSide {
  const sides = addresses.flatMap(sidesOf);
  return sides.filter((side) => side === 'after').length * 2 > sides.length ? 'after' : 'before';
}
