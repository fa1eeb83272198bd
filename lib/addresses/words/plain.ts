import { folded } from '@/lib/basics/text';

const NEEDS_TIDYING = /[^ -~]| {2}|^ | $/;
const INVISIBLE =
  /[\0-\x08\x0e-\x1f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufe0f\ufeff\u20e3]/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const NOT_ASCII = /[^ -~]/g;
const LONGEST_QUOTE = 60;

/** One line as it looks: without invisible marks, odd spaces or full-width digits. */
export function tidy(text: string): string {
  if (!NEEDS_TIDYING.test(text)) return text;
  return text
    .replace(INVISIBLE, '')
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

function plainCharacter(character: string): string {
  if ('‐‑‒–—−'.includes(character)) return '-';
  if ('’‘´'.includes(character)) return "'";
  if ('“”„«»'.includes(character)) return '"';
  if ('ºª'.includes(character)) return '°';
  const bare = folded(character);
  return bare.length === 1 ? bare : character;
}

/** Lower case, with no accents and one kind of dash and quote. Every character keeps its place. */
export function plain(text: string): string {
  return text.replace(NOT_ASCII, plainCharacter).replace(/[A-Z]+/g, (capitals) => capitals.toLowerCase());
}

/** Equal for "Do not call", "DoNotCall" and "do_not_call". */
export function squashed(text: string): string {
  return plain(tidy(text))
    .replace(/ß/g, 'ss')
    .replace(/[\s_\-./:;,'"()[\]?¿!*°]/g, '');
}

export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** At most `length` characters, of which the last is an ellipsis if any are lost. */
export function clipped(text: string, length: number): string {
  const characters = [...text.slice(0, length * 2 + 1)];
  return characters.length > length ? `${characters.slice(0, length - 1).join('')}…` : text;
}

/** The user's own words, inside a sentence of ours. */
export function quoted(text: string): string {
  return `“${clipped(text, LONGEST_QUOTE)}”`;
}
