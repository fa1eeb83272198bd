import { plain } from '../words/plain';
import { startsLikeStreet } from '../words/streets';
import { settleTokens } from './settleTokens';
import { sideNamed, tokensOf, type Item, type Token } from './tokens';
import type { Label } from './vocabulary';

/** A door's text is empty where only units were given: "flat 3". */
export interface DoorItem extends Item {
  units?: readonly Item[];
}

/** What stands between a part and the one before. */
type Joint = 'space' | 'comma' | 'dash' | 'colon' | 'stop' | 'open' | 'close';

export type Part = { text: string; joint: Joint } & (
  | { kind: 'name' | 'aside' }
  | { kind: 'doors'; items: DoorItem[] }
  /** `isAfter` in "7 DNC", and not in "DNC 7". */
  | { kind: 'label'; label: Label; isAfter?: boolean }
);

const NUMBER_WORDS =
  'numbers?|numeros?|nos?|nr|n°|n(?<=^(?:via|corso|piazza|rua).{0,60})|hausnummern?|civic[oi]|#|houses|doors?|casas?|odds?|evens?|from';
/** They lead up to a number, as in "dal 1 al 9" and "au 3", but a street may start with one: "Del Monte Ave". */
const SMALL_WORDS = 'del?|dal|d[ou]|von|bei|en|[aei]l|les?|aux?|(?<! )(?:l?a|o)s?(?= (?:casa|n))';
/** In "14 da Rua Azul" and "5 de la rue Foch". */
const OF_THE = /^(?:(?:de|en) la|d[aeiou]|del) /;
const LEADING_FILLER = new RegExp(
  `^(?:(?:please|at|on|in(?! de)|en|na|is|are|was|were|also|both|odds?|evens?|from)\\.?(?: |$)|(?:house )?(?:house|${NUMBER_WORDS})\\.?$)+`,
);
const TRAILING_FILLER: Partial<Record<Part['kind'], RegExp>> = {
  doors: new RegExp(`(?:(?:^| )(?:${NUMBER_WORDS}|${SMALL_WORDS})\\.?){1,3}$`),
  label: /(?:(?:^| )(?:please|is|are|were|an?|now|both|all|the)){1,4}$/,
};
const NOTHING = /^(?:none|nil|nobody|n\/a|nothing|ninguno|ninguna|nenhum|aucun|keine|nessuno)\.?$/;
const DENIAL = /(?:^| )(?:no|not|longer|isn't|aren't|remove|clear|cancel|former|sin|sem)(?: an?| the| new)?$/;

export function doorItemsIn(parts: readonly Part[]): DoorItem[] {
  return parts.flatMap((part) => (part.kind === 'doors' ? part.items : []));
}

/** Neighbouring words become one name, and doors with only commas between become one list. */
function joinTokens(line: string, tokens: readonly Token[]): Part[] {
  const parts: Part[] = [];
  let joint: Joint = 'space';
  let start = 0;
  let isUnitFirst = false;
  let lastDoor: DoorItem | undefined;
  for (const token of tokens) {
    const last = parts.at(-1);
    const text = line.slice(token.start, token.end).trim();
    const extend = (part: Part): string => (part.text = line.slice(start, token.end).trim());
    const begin = (part: Part): void => {
      parts.push(part);
      start = token.start;
      isUnitFirst = token.kind === 'units';
    };
    const addDoor = (item: DoorItem): void => {
      lastDoor = item;
      if (last?.kind !== 'doors' || joint === 'open')
        return begin({ kind: 'doors', items: [item], text, joint });
      last.items.push(item);
      extend(last);
    };

    switch (token.kind) {
      case 'word':
      case 'aside': {
        const isLastSide = token === tokens.at(-1) && sideNamed(text) !== undefined;
        const kind = token.kind === 'word' && !isLastSide ? 'name' : 'aside';
        if (last?.kind === kind && joint === 'space') extend(last);
        else begin({ kind, text, joint });
        break;
      }
      case 'label':
        lastDoor = undefined;
        begin({ kind: 'label', label: token.label, text, joint });
        break;
      case 'door':
        if (lastDoor?.text === '' && last?.kind === 'doors' && isUnitFirst)
          Object.assign(lastDoor, token.item);
        else addDoor({ ...token.item });
        break;
      case 'units':
        if (lastDoor && !lastDoor.units) lastDoor.units = token.items;
        else addDoor({ text: '', units: token.items });
        break;
      default:
        if (joint !== 'close' && joint !== 'stop') joint = token.kind;
        continue;
    }
    joint = 'space';
  }
  return parts;
}

/** Takes "at", "is a" and "numbers" off the ends of names. */
function withoutFillers(parts: readonly Part[]): Part[] {
  return parts.flatMap((part, index): Part | [] => {
    if (part.text === '0' && parts[index - 1]?.kind === 'label') return { ...part, kind: 'doors', items: [] };
    if (part.kind !== 'name') return part;
    const words = plain(part.text);
    const start = index > 0 ? LEADING_FILLER.exec(words)?.[0].length : 0;
    const end = TRAILING_FILLER[parts[index + 1]?.kind ?? 'name']?.exec(words)?.index;
    const text = part.text.slice(start, end).trim();
    if (NOTHING.test(words)) return { ...part, kind: 'doors', items: [] };
    const street = text.slice(OF_THE.exec(plain(text))?.[0].length);
    return text === '' ? [] : { ...part, text: street !== text && startsLikeStreet(street) ? street : text };
  });
}

/** "7 is no longer a DNC" and "No DNCs" must mark nothing. */
function withDenialAside(parts: Part[]): Part[] {
  const start = parts.findIndex((part, index) => {
    const next = parts[index + 1];
    return (
      part.kind === 'name' &&
      next?.kind === 'label' &&
      next.joint === 'space' &&
      DENIAL.test(plain(part.text))
    );
  });
  if (start < 0) return parts;
  const denial = parts.slice(start).map(({ text }) => text);
  return [...parts.slice(0, start), { kind: 'aside', joint: 'space', text: denial.join(' ') }];
}

/** In "1-9 Oak Rd (odd)", the side stands apart from the line's only range. */
function withSideJoined(parts: Part[]): Part[] {
  const ranges = doorItemsIn(parts).flatMap(({ range }) => range ?? []);
  const [range] = ranges;
  const word = parts.find(({ text }) => sideNamed(text));
  if (!range || !word || range.side || ranges.length > 1) return parts;
  Object.assign(range, { side: sideNamed(word.text), mayBeOneHouse: false });
  return parts.filter((part) => part !== word);
}

/** A label goes with the doors before it if none follow, or if the whole line is written that way round. */
export function withLabelsAimed(parts: readonly Part[]): Part[] {
  const said = parts.filter(({ kind }) => kind !== 'aside');
  const firstDoors = said.findIndex(({ kind }) => kind === 'doors');
  const lastDoors = said.findLastIndex(({ kind }) => kind === 'doors');
  const isLabel = (part: Part): boolean => part.kind === 'label' && part.label !== 'except';
  const isAllAfter = said.findIndex(isLabel) > firstDoors && said.findLastIndex(isLabel) > lastDoors;
  return said.map((part, index) => {
    if (part.kind !== 'label' || !isLabel(part) || firstDoors < 0 || index < firstDoors) return part;
    const next = said[index + 1];
    if (next?.joint === 'colon' && index < lastDoors) return part;
    const isCutOff =
      next !== undefined && next.joint !== 'space' && next.joint !== 'dash' && next.joint !== 'open';
    return { ...part, isAfter: isAllAfter || isCutOff || index > lastDoors };
  });
}

export function partsOf(line: string, isKnownStreet: (name: string) => boolean): Part[] {
  const tokens = settleTokens(line, tokensOf(line), isKnownStreet);
  return withoutFillers(withSideJoined(withDenialAside(joinTokens(line, tokens))));
}

/** Undefined if the text has anything but doors, such as a word. */
export function onlyDoorsIn(text: string): DoorItem[] | undefined {
  const tokens = settleTokens(text, tokensOf(text), () => false);
  const isDoors =
    tokens[0]?.kind === 'door' && tokens.every(({ kind }) => ['door', 'units', 'comma'].includes(kind));
  const [part] = isDoors ? joinTokens(text, tokens) : [];
  return part?.kind === 'doors' && part.items.every((item) => item.text) ? part.items : undefined;
}
