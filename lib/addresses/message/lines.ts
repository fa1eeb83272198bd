import { checkRowCount } from '../sheet';
import { tidy } from '../words/plain';

export interface Line {
  /** Its number in the message. */
  at: number;
  /** As pasted, for showing. */
  typed: string;
  /** Without what a chat app or a writer's formatting added. */
  text: string;
  followsGap: boolean;
  /** A line of Doorbook's own message, which lists doors and names no street. */
  isDoorsOnly?: boolean;
}

const DAY = '\\d{1,4}[-/.]\\d{1,2}(?:[-/.]\\d{2,4})?';
const TIME = '\\d{1,2}[:.]\\d\\d(?::\\d\\d)?(?: ?[ap]\\.? ?m\\.?)?';
const STAMP = `(?:${DAY},? ${TIME}|${TIME},? ${DAY})`;
/** Copying several chat messages puts the time and sender before each. */
const SENDER = new RegExp(`^(?:\\[${STAMP}\\]|${STAMP} -) [^:]{1,40}: ?`, 'i');
const QUOTING = /^(?:> ?)+/;
const BULLET = /^(?:[•◦▪●○■□☐·‣⁃→]|[-–—*+](?= |\D)) ?/;
const COUNTER = /^(\d{1,2})[.)] (?=\S)/;
const EMPHASIS = /[*`]|\b_+|_+\b/g;

/** "1." starts a numbered list, unlike the house "7." or the street "17. Juni". */
function withoutCounters(lines: Line[]): Line[] {
  let count = 0;
  return lines.map((line) => {
    const number = Number(COUNTER.exec(line.text)?.[1]);
    if (number !== 1 && number !== count + 1) return line;
    count = number;
    return { ...line, text: line.text.replace(COUNTER, '') };
  });
}

export function filledLines(message: string): Line[] {
  const lines: Line[] = [];
  message.split(/\r\n|[\n\r\u2028\u2029]/).forEach((pasted, index) => {
    const typed = tidy(pasted).replace(QUOTING, '').replace(SENDER, '');
    if (typed === '') return;
    const text = tidy(
      typed
        .replace(BULLET, '')
        .replace(EMPHASIS, '')
        .replace(/ ?[-–]$/, ':'),
    );
    checkRowCount(
      lines.push({ at: index + 1, typed, text, followsGap: (lines.at(-1)?.at ?? index) < index }),
    );
  });
  return withoutCounters(lines);
}
