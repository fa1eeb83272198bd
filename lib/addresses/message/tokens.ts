import {
  BARE_UNIT,
  BRITISH_POSTCODE,
  FLOOR_AND_DOOR,
  HOUSE_NUMBER,
  UNIT_WORD,
  WITHOUT_NUMBER,
} from '../words/addressParts';
import { plain } from '../words/plain';
import { LABEL_PATTERNS, TERRITORY_NUMBER, type Label } from './vocabulary';

export type Side = 'odd' | 'even' | 'all';

export interface Range {
  from: number;
  to: number;
  side?: Side;
  /** Written "7-15", as one house may be, and not "7 to 15". */
  mayBeOneHouse: boolean;
}

/** One entry in a list of doors or units. */
export interface Item {
  text: string;
  range?: Range;
  isQuoted?: boolean;
}

type Meaning =
  | { kind: 'word' | 'comma' | 'dash' | 'colon' | 'stop' | 'open' | 'close' }
  /** A time, a date, a count or a phone number, whose digits are no door. */
  | { kind: 'aside' }
  | { kind: 'label'; label: Label }
  | { kind: 'door'; item: Item }
  | { kind: 'units'; items: Item[] };

export type Token = Meaning & { start: number; end: number };

const SIDE_WORDS: Record<Side, string> = {
  all: 'odds? (?:and|&) evens?|all|both|every|todos|alle|tous|tutti',
  odd: 'odds?|impar(?:es)?|nones|impairs?|ungerade|dispari',
  even: 'evens?|par(?:es|i)?|pairs?|gerade',
};
const SIDE_TESTS = Object.entries(SIDE_WORDS).map(
  ([side, words]) => [side as Side, new RegExp(`^(?:${words})$`)] as const,
);
const SIDE = `(?:(?:only|all|the|lado|cote|lato) )?(${Object.values(SIDE_WORDS).join('|')})(?: (?:numbers?|nos\\.?|sides?|houses))?(?: only)?`;
const SPAN =
  '(?:from |between )?(0|[1-9]\\d{0,8})( ?(?:-{1,2}|\\.{2,3}|…|~) ?| (?:to|thru|through|till|al?|au|ate|ao|hasta|bis|and(?<=between \\d+ and)) )([1-9]\\d{0,8})';
const LETTER = 'a-z\\u00c0-\\u1fff\\u3040-\\ud7a3';
const ENDS = `(?![\\d${LETTER}]|[-/']\\w|°)`;
const QUOTED = '"(?:[^"]|"")+"';
const UNIT = `(?:${QUOTED}|\\d{1,5} to \\d{1,5}|(?:[a-z]{0,2}-?\\d[a-z\\d°-]{0,9}|[a-z](?:-[a-z])?)(?![\\d${LETTER}]))`;
const MONTH =
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec|january|february|march|april|june|july|august|september|october|november|december)';
const ASIDES = [
  '\\(tried [^)]*\\)',
  'https?://[^ ]+',
  TERRITORY_NUMBER,
  '\\d{1,2}(?:[:.]\\d\\d)? ?[ap]m(?! [a-z]+(?:weg|platz))',
  '\\d{1,2}[:h]\\d\\d',
  '\\d{1,2}([/.])\\d{1,2}\\2(?:\\d{4}|\\d\\d)',
  '\\d{4}-\\d\\d-\\d\\d',
  '(?<=\\(|[a-z], )(?:19|20)\\d\\d(?=\\))',
  '(?:since|desde|depuis|seit) \\d{4}',
  '\\d\\d?/20[0-3]\\d(?! [a-z])',
  `(?:\\d{1,2} )?${MONTH} \\d{4}`,
  `\\d{1,2} ${MONTH}(?! [a-z])`,
  '(?:\\+\\d|0\\d{3})[\\d -]{6,14}\\d',
  '\\(?\\d{3}\\)?[ -]\\d{3}-\\d{4}',
  `${BRITISH_POSTCODE}(?! [a-z])`,
  '\\d+ (?:doors|houses|homes|streets|people|times|hours?|minutes|weeks?|months?|years?|magazines?|tracts?|casas|calles)',
  '\\d+00 block(?: of)?',
  '[x×] ?\\d',
];

export function unquoted(text: string): string {
  return text
    .slice(1, -1)
    .replace(/["“”]{2}/g, '"')
    .trim();
}

const ONLY_SIDE = new RegExp(`^\\(?${SIDE}[).]?$`, 'i');

export function sideNamed(text: string): Side | undefined {
  const word = ONLY_SIDE.exec(text)?.[1]?.toLowerCase();
  return word ? SIDE_TESTS.find(([, words]) => words.test(word))?.[0] : undefined;
}

function rangeOf(from: string, joint: string, to: string, sideWord = ''): Range {
  const side = sideNamed(sideWord);
  return { from: Number(from), to: Number(to), side, mayBeOneHouse: joint === '-' && !side };
}

const EACH_UNIT = new RegExp(`(?:^|[ ,&])(${UNIT})`, 'g');

function unitItems(list: string): Item[] {
  return [...plain(list).matchAll(EACH_UNIT)].map(({ 0: whole, 1: unit = '', index }) => {
    const text = list.slice(index + whole.length - unit.length, index + whole.length);
    if (unit.startsWith('"')) return { text: unquoted(text), isQuoted: true };
    const [, from, joint = '', to = ''] = /^([1-9]\d*)(-| to )([1-9]\d*)$/.exec(unit) ?? [];
    return { text, range: from === undefined ? undefined : rangeOf(from, joint, to) };
  });
}

type Rule = [pattern: string, meaning: Meaning | ((groups: string[], text: string) => Meaning)];

const RULES: Rule[] = [
  [`(?:${ASIDES.join('|')})(?![\\d${LETTER}])`, { kind: 'aside' }],
  [QUOTED, (_groups, text) => ({ kind: 'door', item: { text: unquoted(text), isQuoted: true } })],
  ...Object.entries(LABEL_PATTERNS).map(([label, pattern]): Rule => [
    `(?:${pattern})(?![${LETTER}])`,
    { kind: 'label', label: label as Label },
  ]),
  [
    `(?:\\(${SIDE}\\)|${SIDE})(?::| -)? ${SPAN}${ENDS}`,
    ([bracketed, side, from = '', joint = '', to = ''], text) => ({
      kind: 'door',
      item: { text, range: rangeOf(from, joint, to, bracketed ?? side) },
    }),
  ],
  [
    `${SPAN}(?: ?\\(${SIDE}\\)|(?: -)? ?${SIDE}(?!:| saints)|, ${SIDE}(?!:? \\w))?${ENDS}`,
    ([from = '', joint = '', to = '', ...sides], text) => ({
      kind: 'door',
      item: { text, range: rangeOf(from, joint, to, sides.find(Boolean)) },
    }),
  ],
  [
    `(?:(?:apartment|apt|unit|flat|apto)s\\.?:? (${UNIT}(?:(?:, ?| & | and )${UNIT}){0,200})|${UNIT_WORD}(?:\\.? ?# ?|\\. ?| |(?=\\d))(${UNIT}))`,
    ([several, one = ''], text) => ({
      kind: 'units',
      items: unitItems(text.slice(-(several ?? one).length)).map(({ range, ...item }) => ({
        ...item,
        range: range && several ? { ...range, side: 'all' } : undefined,
      })),
    }),
  ],
  [
    `(?:${FLOOR_AND_DOOR}|${BARE_UNIT}|fundos)${ENDS}`,
    (_groups, text) => ({ kind: 'units', items: [{ text: text.replace(/([º°ª]) ?(?=.)/, '$1 ') }] }),
  ],
  [`(?:n[o°r]\\.? ?|# ?)(?=\\d)`, { kind: 'word' }],
  [
    `(?:${HOUSE_NUMBER}(?: [a-d](?=$|[,;)]))?|${WITHOUT_NUMBER})(?![\\d${LETTER}°']|[-/]\\d)`,
    (_groups, text) => ({ kind: 'door', item: { text } }),
  ],
  ['[,;|/、،]', { kind: 'comma' }],
  ['-+>?', { kind: 'dash' }],
  ['[:=]', { kind: 'colon' }],
  ['[.!?]+', { kind: 'stop' }],
  ['[([]', { kind: 'open' }],
  ['[)\\]]', { kind: 'close' }],
  [`[&+]|[\\d${LETTER}](?:[\\d${LETTER}'°]|-(?=[${LETTER}]))*(?:\\.|/(?= ?[a-z]))?`, { kind: 'word' }],
  ['[^ \\w]', { kind: 'aside' }],
];
const SCANNERS = RULES.map(([pattern, meaning]) => [new RegExp(pattern, 'y'), meaning] as const);

export function tokensOf(line: string): Token[] {
  const text = plain(line);
  const tokens: Token[] = [];
  for (let start = 0; start < text.length; start += 1) {
    if (text[start] === ' ') continue;
    for (const [scanner, meaning] of SCANNERS) {
      scanner.lastIndex = start;
      const match = scanner.exec(text);
      if (!match) continue;
      const end = scanner.lastIndex;
      tokens.push({
        ...(typeof meaning === 'function' ? meaning(match.slice(1), line.slice(start, end)) : meaning),
        start,
        end,
      });
      start = end - 1;
      break;
    }
  }
  return tokens;
}
