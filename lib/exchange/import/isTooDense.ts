// Parsing takes memory for each object and value, so a file of little else could exhaust the phone's.
// The largest file that Doorbook writes stays under both limits.

const MOST_CONTAINERS = 2_000_000;
const MOST_COMMAS = 6_000_000;

function occurrences(text: string, sign: string, limit: number): number {
  if (text.length <= limit) return 0;
  let count = 0;
  for (let at = text.indexOf(sign); at !== -1 && count <= limit; at = text.indexOf(sign, at + 1)) count += 1;
  return count;
}

/** Counts only what lies outside strings, since a note may be full of brackets. */
function hasTooManyValues(text: string): boolean {
  let containers = 0;
  let commas = 0;
  let isInString = false;
  for (let at = 0; at < text.length && containers <= MOST_CONTAINERS && commas <= MOST_COMMAS; at++) {
    const sign = text[at];
    if (sign === '"') isInString = !isInString;
    else if (isInString) at += sign === '\\' ? 1 : 0;
    else if (sign === ',') commas += 1;
    else if (sign === '[' || sign === '{') containers += 1;
  }
  return containers > MOST_CONTAINERS || commas > MOST_COMMAS;
}

export function isTooDense(json: string): boolean {
  const containers = occurrences(json, '[', MOST_CONTAINERS) + occurrences(json, '{', MOST_CONTAINERS);
  const mayBe = containers > MOST_CONTAINERS || occurrences(json, ',', MOST_COMMAS) > MOST_COMMAS;
  return mayBe && hasTooManyValues(json);
}
