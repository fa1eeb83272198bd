const FIRST_TEN_LINES = /^(?:[^\n]*\n?){0,10}/;
const MAX_LENGTH = 400;
const HALF_AN_EMOJI = /[\ud800-\udbff]$/;

/** The start of a long text, with an ellipsis. A short text comes back as it is. */
export function shortened(text: string): string {
  const start = FIRST_TEN_LINES.exec(text.slice(0, MAX_LENGTH))?.[0] ?? '';
  return start === text ? text : `${start.replace(HALF_AN_EMOJI, '').trimEnd()}…`;
}
