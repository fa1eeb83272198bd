import { unparse } from 'papaparse';

import { folded } from '@/lib/basics/text';

// Users' text as CSV cells that a spreadsheet will neither run nor reinterpret.

const FORMULA = /^\s*[=+\-@＝＋－＠]/;
/** Shown as typed. From twelve digits on, Excel switches to an exponent. */
const PLAIN_NUMBER = /^(0|[1-9]\d{0,10})$/;
const MONTH =
  'jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?';
/** Words that are part of a number, date or time: "May 5", "9 am", "1 a", "12E3". */
const VALUE_WORDS = new RegExp(`(${MONTH}|[ap]m| [ap]$)(?![a-z])|\\d[et](?=[+-]?\\d)`, 'g');
const ONLY_VALUE_CHARACTERS = /^[\d\s.,:/%$€£¥()+\-\u2044年月日]*$/;

function readsAsValue(text: string): boolean {
  const plain = folded(text).trim();
  if (plain === 'true' || plain === 'false') return true;
  return /\d/.test(plain) && ONLY_VALUE_CHARACTERS.test(plain.replace(VALUE_WORDS, ''));
}

const ALWAYS_QUOTED = { quotes: true };

export function textCell(text: string): string {
  return text && unparse([[FORMULA.test(text) ? `'${text}` : text]]);
}

/** For a name, number or unit, which may also look like a date or another number. */
export function nameCell(text: string): string {
  if (text === '' || PLAIN_NUMBER.test(text)) return text;
  return !FORMULA.test(text) && readsAsValue(text) ? unparse([[`\t${text}`]], ALWAYS_QUOTED) : textCell(text);
}
