import type { Asker } from './questions';
import { BARE_UNIT, BRITISH_POSTCODE, HOUSE_NUMBER, LONGEST_ADDRESS, UNIT_WORD } from './words/addressParts';
import { plain, quoted } from './words/plain';
import { endsLikeStreet, startsLikeStreet, SURE_KIND } from './words/streets';

// With no comma before it, a town would stay in its street's name: "12 Oak St Springfield IL 62704".

/** "Ct" and "NE" may end a street instead, and "NH" may be a not-at-home. */
const US_STATE = `a[klrz]|c[ao]|d[ce]|fl|ga|hi|i[adln]|k[sy]|la|m[adeinost]|n[cdjmvy]|o[hkr]|p[ar]|ri|s[cd]|t[nx]|ut|v[at]|w[aivy]|ct(?<=(?:,| ${SURE_KIND} .+) ct)|ne(?<! ${SURE_KIND} ne)|nh(?= 03)`;
/** Of the United States, Australia and Canada. */
const STATE_AND_CODE = `(?:(?:${US_STATE})\\.?,? \\d{5}(?:-\\d{4})?|(?:act|nsw|nt|qld|sa|tas|vic|wa) \\d{4}|[a-z]{2},? [a-z]\\d[a-z] ?\\d[a-z]\\d)(?![\\w-]|,? \\d)`;
const ZIP_ALONE = `\\d{5}(?<=^\\d.* ${SURE_KIND},? .+)(?:-\\d{4})?$`;
const POSTCODE = new RegExp(`,? (?:${STATE_AND_CODE}(?:,? usa?\\b)?|${ZIP_ALONE}|${BRITISH_POSTCODE}$)`);
/** After a house of five digits, five more may well be the next house. */
const HAS_ZIP = new RegExp(` (?:${STATE_AND_CODE}|${ZIP_ALONE}(?<!^\\d{5}.+))`, 'i');
const SHORT_NUMBER_FIRST = /^\d{1,4}\D/;
const TOWN_AND_STATE = /^[^\d:]+ [A-Z]{2,3} [\d-]+$/;

const NUMBERED_PART = `(?:#|\\b(?:${UNIT_WORD}|bldg|fl|highway|hwy|route|rte|(?:county|state) r(?:oa)?d)\\.?)(?: ?[a-z]?\\d[^ ]*| [a-z])`;
const NAMED_PART = ' (?:floor|rear|basement|upstairs|downstairs)(?: flat)?| flat$';
const NUMBER_AND_STREET = `^\\D*\\d[^ ]* [^a-z]*(?!${UNIT_WORD}\\b)(?=[a-z]).*`;
/** Up to a comma or a unit behind the street, after which only the town is left. */
const UP_TO_TOWN = new RegExp(
  `${NUMBER_AND_STREET}(?:[,()] ?| - |(?:${NUMBERED_PART}|${BARE_UNIT}|${NAMED_PART})(?: |$))(?=\\D*$)`,
);
const UP_TO_STREET = new RegExp(`^.*(?:, ?|(?:^|[ #])${HOUSE_NUMBER} )`);
const SURE_ENDING = new RegExp(` ${SURE_KIND}(?: [ns]?[nsew]\\.?)?$`, 'i');
const STREET_SUFFIX = /^(?:upper|lower|middle|front|ext|extension|cottages|flats|[a-z])\.?$/i;
const LONGEST_TOWN = 3;

export interface TownTaken {
  /** Without the postcode too. */
  rest: string;
  town: string;
}

/** As in "rue St Denis" and "Port St Lucie", but not "C St". */
function mayBeSaint(words: readonly string[], index: number): boolean {
  return /^\S{2,} st\.? /i.test(words.slice(index - 1).join(' '));
}

/** After how many of these words the street's name may end. */
function streetLengths(words: readonly string[], hasPostcode: boolean): number[] {
  const start = (length: number): string => words.slice(0, length).join(' ');
  const isKindFirst = startsLikeStreet(start(2)) && (!SURE_ENDING.test(start(2)) || mayBeSaint(words, 1));
  const lengths = words.map((_word, index) => index + 1).slice(isKindFirst ? 1 : 0);
  const ends = isKindFirst ? [] : lengths.filter((length) => endsLikeStreet(start(length)));
  const sure = ends
    .filter((length) => SURE_ENDING.test(start(length)))
    .findLast((length, index) => index === 0 || !mayBeSaint(words, length - 1));
  if (sure === undefined) {
    if (!hasPostcode) return [];
    return ends.length > 0 ? ends.filter((end) => !ends.includes(end + 1)) : lengths.slice(-LONGEST_TOWN - 1);
  }
  // "Main St West Hartford" may be in Hartford.
  const mayGoOn =
    (ends.includes(sure + 1) && !mayBeSaint(words, sure)) || STREET_SUFFIX.test(words[sure] ?? '');
  if (!mayGoOn) return [sure];
  return sure + 1 < words.length ? [sure, sure + 1] : [];
}

function askForTown(towns: readonly string[], address: string, asker: Asker): string {
  const [first = ''] = towns;
  // With one key, an answer can be given for all such towns at once.
  const options: Record<string, string> =
    towns.length === 1 ? { town: first } : Object.fromEntries(towns.map((town) => [`in ${town}`, town]));
  const answer = asker.ask({
    id: `town ${plain(first)}`,
    topic: 'town',
    title: `Which is the town in ${quoted(address)}?`,
    options: { ...options, none: 'It has no town' },
  });
  return options[answer ?? ''] ?? '';
}

/** Where the street could end in several places, the user is asked. */
export function takeTown(address: string, asker: Asker): TownTaken {
  if (address.length > LONGEST_ADDRESS) return { rest: address, town: '' };
  const text = plain(address);
  const { 0: postcode = '', index: end = text.length } = POSTCODE.exec(text) ?? {};
  const head = text.slice(0, end);
  const finished = UP_TO_TOWN.exec(head)?.[0];
  const before = finished ?? UP_TO_STREET.exec(head)?.[0] ?? '';
  if (!before && !HAS_ZIP.test(text)) return { rest: address, town: '' };

  const name = address.slice(before.length, end);
  let town = postcode && !SURE_ENDING.test(name) ? name : '';
  if (!finished) {
    const words = name.split(' ');
    const lengths = streetLengths(words, postcode !== '' && before !== '');
    const towns = lengths.map((length) => words.slice(length).join(' ')).filter((tail) => /^\D+$/.test(tail));
    const isClear = towns.length === 0 || (postcode !== '' && lengths.length === 1);
    town = isClear ? (towns[0] ?? '') : askForTown(towns, address, asker);
  }
  const street = address.slice(0, end - town.length).replace(/[ ,-]{1,3}$/, '');
  return { rest: street + address.slice(end + postcode.length), town };
}

/** In a message, only a ZIP code tells a town from talk. Left in, it would be taken for a door. */
export function takeTownFromLine(line: string, asker: Asker): TownTaken | undefined {
  if (line.length > LONGEST_ADDRESS || !HAS_ZIP.test(line)) return undefined;
  const taken = takeTown(line, asker);
  if (taken.town || SHORT_NUMBER_FIRST.test(line)) return taken;
  return TOWN_AND_STATE.test(line) ? { rest: '', town: line } : undefined;
}
