import { plain } from '../words/plain';
import { looksLikeStreet, MOST_STREET_WORDS, needsNumber } from '../words/streets';
import type { Token } from './tokens';

// What a token is can depend on its neighbours: the 9 of "Route 9" is a word, and the "and" of "2 and 4" a comma.

const JOINS = /^(?:and|&|\+|et|und|or|plus|then)$/;

function wordsBefore(line: string, tokens: readonly Token[], index: number): { text: string; first: number } {
  let first = index;
  while (index - first < MOST_STREET_WORDS && tokens[first - 1]?.kind === 'word') first -= 1;
  return { first, text: first < index ? line.slice(tokens[first]?.start, tokens[index - 1]?.end) : '' };
}

function isPartOfName(
  line: string,
  tokens: readonly Token[],
  index: number,
  isKnown: (name: string) => boolean,
): boolean {
  const kindAt = (at: number): Token['kind'] | undefined => tokens[at]?.kind;
  const { text, first } = wordsBefore(line, tokens, index);
  let next = index + 1;
  while (next - index < MOST_STREET_WORDS && kindAt(next) === 'word') next += 1;
  if (text === '' && next === index + 1) return false;

  const isBeforeList = kindAt(next) === 'colon' && kindAt(next + 1) === 'door';
  // "40 Pond Rd: 1, 2", but not the 5 of "Oak Rd: 3, 5 Ash Close: 2".
  if (text === '') return index === 0 && isBeforeList;
  const upTo = (last: number): string => line.slice(tokens[first]?.start, tokens[last]?.end);
  if (needsNumber(text) || isKnown(upTo(index)) || isKnown(upTo(next - 1))) return true;
  if (isBeforeList) return next === index + 1 || !looksLikeStreet(text);
  // "900 Old Highway 41" already has its house number.
  return kindAt(first - 1) === 'door' && next === index + 1 && /\b(highway|hwy|route|rte)$/i.test(text);
}

/** Brackets that hold words or a date, and no label, are a remark, whose numbers are no doors: "(2 dogs)". */
function withRemarksAside(tokens: readonly Token[]): Token[] {
  const kept: Token[] = [];
  let open = -1;
  for (const token of tokens) {
    if (token.kind === 'open') open = kept.length;
    kept.push(token);
    if (token.kind !== 'close' || open < 0) continue;
    const kinds = new Set(kept.slice(open).map(({ kind }) => kind));
    if ((kinds.has('word') || kinds.has('aside')) && !kinds.has('label')) {
      kept.splice(open, Infinity, { kind: 'aside', start: kept[open]?.start ?? 0, end: token.end });
    }
    open = -1;
  }
  return kept;
}

export function settleTokens(
  line: string,
  found: readonly Token[],
  isKnown: (name: string) => boolean,
): Token[] {
  const tokens = withRemarksAside(found);
  tokens.forEach((token, index) => {
    const { start, end } = token;
    const [before, after] = [tokens[index - 1], tokens[index + 1]];
    if (token.kind === 'door') {
      const isName = token.item.isQuoted
        ? index === 0 && after?.kind === 'colon' && tokens[index + 2]?.kind !== 'label'
        : !token.item.range && isPartOfName(line, tokens, index, isKnown);
      if (isName) tokens[index] = { kind: 'word', start, end };
      // The dot of "17. Juni".
      if (isName && after?.kind === 'stop' && tokens[index + 2]?.kind === 'word')
        tokens[index + 1] = { ...after, kind: 'word' };
    } else if (token.kind === 'word') {
      const word = plain(line.slice(start, end)).trim();
      const doors = [before, after].filter(
        (beside) => beside?.kind === 'door' || beside?.kind === 'units',
      ).length;
      const joins = JOINS.test(word)
        ? doors > 0
        : (word === 'e' && doors === 2) ||
          (word === 'y' && before?.kind === 'door') ||
          (/^(?:at|in|of)$/.test(word) && before?.kind === 'units' && doors === 2);
      if (joins) tokens[index] = { kind: 'comma', start, end };
      // "14 Maple St #2" has its house number already, so this one is a unit.
      const { first } = wordsBefore(line, tokens, index);
      if (word === '#' && after?.kind === 'door' && first < index && tokens[first - 1]?.kind === 'door') {
        tokens.splice(index, 2, { kind: 'units', items: [{ text: after.item.text }], start, end: after.end });
      }
    }
  });
  return tokens;
}
