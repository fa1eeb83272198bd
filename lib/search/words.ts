import { folded } from '@/lib/basics/text';

/** Letters whose mark Unicode does not take apart. */
const PLAIN_LETTERS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
/** Those letters, then apostrophes and the vowel points of Hebrew and Arabic, which are dropped. */
const UNTYPED = /[ßæœøłđıς'’‘ʼ\u05b0-\u05bc\u064b-\u065f]/g;
const NOT_PLAIN = /[^\n -&(-~]/;
const BETWEEN_WORDS = /[\s,.;:!?¿¡"“”«»()#/–—、。-]+/;
const NUMBER_SIGN = /(?:^|\s)(?:(?:no|nr|number)\.?|#)\s*(?=[a-z]?-?\d)/g;
/** Longer runs of digits, as in a phone number, are found inside others too. */
const SHORT_NUMBER = /^\d{1,3}(?!\d)/;

/** ASCII with no apostrophe, where folding changes nothing but case. */
export function isPlain(text: string): boolean {
  return !NOT_PLAIN.test(text);
}

/** Text as it is compared: without case, accents or apostrophes. */
export function searchable(text: string): string {
  if (isPlain(text)) return text.toLowerCase();
  return folded(text).replace(UNTYPED, (letter) => PLAIN_LETTERS[letter] ?? '');
}

export function wordsIn(searchableText: string): string[] {
  return [...new Set(searchableText.split(BETWEEN_WORDS))].filter(Boolean);
}

export interface Query {
  /** All must be found, in any order. */
  words: readonly string[];
  /** It has "No." or the like before a number. That is not among the words. */
  namesNumber: boolean;
}

export function parseQuery(typed: string): Query {
  const text = searchable(typed);
  const unsigned = text.replace(NUMBER_SIGN, ' ');
  return { words: wordsIn(unsigned), namesNumber: unsigned !== text };
}

function isDigitAt(text: string, index: number): boolean {
  const code = text.charCodeAt(index);
  return code >= 48 && code <= 57;
}

/** Like `indexOf`, except that 3 is not found in 13 or 30. */
export function indexOfWord(text: string, word: string, from = 0): number {
  let at = text.indexOf(word, from);
  // Letters sort after digits, which spares most words the pattern.
  if (at < 0 || word > ':' || !SHORT_NUMBER.test(word)) return at;
  const endsInDigit = isDigitAt(word, word.length - 1);
  while (at >= 0 && (isDigitAt(text, at - 1) || (endsInDigit && isDigitAt(text, at + word.length))))
    at = text.indexOf(word, at + 1);
  return at;
}

export function hasWord(text: string, word: string): boolean {
  return indexOfWord(text, word) >= 0;
}

/** Every word is in the record's own text or in what surrounds it, such as its street, and one is in its own. */
export function matches(words: Query['words'], own: string, around = ''): boolean {
  return (
    words.some((word) => hasWord(own, word)) &&
    words.every((word) => hasWord(own, word) || hasWord(around, word))
  );
}

/** How well a word fits a name, best first. */
export const FIT = { whole: 0, start: 1, inside: 2, elsewhere: 3 };

export function fitOf(name: string, word: string): number {
  const isEdge = (index: number): boolean => BETWEEN_WORDS.test(name[index] ?? ' ');
  let best = FIT.elsewhere;
  for (let at = indexOfWord(name, word); at >= 0; at = indexOfWord(name, word, at + 1)) {
    const fromStart = isEdge(at + word.length) ? FIT.whole : FIT.start;
    best = Math.min(best, isEdge(at - 1) ? fromStart : FIT.inside);
  }
  return best;
}
