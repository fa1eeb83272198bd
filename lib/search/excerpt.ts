import { indexOfWord, isPlain, searchable, type Query } from './words';

const BEFORE = 30;
const AFTER = 60;
/** How far a cut may move to fall between two words. */
const LONGEST_WORD = 15;

/** A text cut where its matches start and end: plain, match, plain and so on. */
export type Marked = readonly string[];

function isInsideEmoji(text: string, index: number): boolean {
  return /[\udc00-\udfff]/.test(text[index] ?? '');
}

/** Where in `text` a place in its searchable form lies. Dropping accents and spelling out ß both move it. */
function originalIndex(text: string, searchableIndex: number): number {
  if (isPlain(text.slice(0, searchableIndex + 1))) return searchableIndex;
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (searchable(text.slice(0, middle)).length <= searchableIndex) low = middle;
    else high = middle - 1;
  }
  return isInsideEmoji(text, low) ? low - 1 : low;
}

/** Marks where each word is first found, at the start of a word if it is anywhere. */
export function marked(text: string, words: Query['words']): Marked {
  const plain = searchable(text);
  const spans = words
    .map((word) => ({ at: bestIndex(plain, word), length: word.length }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at);
  const pieces: string[] = [];
  let done = 0;
  for (const { at, length } of spans) {
    const start = Math.max(done, originalIndex(text, at));
    const end = Math.max(start, originalIndex(text, at + length));
    pieces.push(text.slice(done, start), text.slice(start, end));
    done = end;
  }
  return [...pieces, text.slice(done)];
}

function bestIndex(plain: string, word: string): number {
  const first = indexOfWord(plain, word);
  let at = first;
  while (at > 0 && !/\s/.test(plain.charAt(at - 1))) at = indexOfWord(plain, word, at + 1);
  return at < 0 ? first : at;
}

/** The words around `word` on one line, or the start of a text that lacks it. */
export function wordsAround(text: string, word: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const at = originalIndex(line, Math.max(0, bestIndex(searchable(line), word)));

  let start = Math.max(0, at - BEFORE);
  const wordStart = line.lastIndexOf(' ', start) + 1;
  if (start - wordStart <= LONGEST_WORD) start = wordStart;
  else if (isInsideEmoji(line, start)) start--;

  let end = at + word.length + AFTER;
  const wordEnd = `${line} `.indexOf(' ', Math.min(end, line.length));
  if (wordEnd - end <= LONGEST_WORD) end = wordEnd;
  else if (isInsideEmoji(line, end)) end++;

  return `${start > 0 ? '…' : ''}${line.slice(start, end)}${end < line.length ? '…' : ''}`;
}
