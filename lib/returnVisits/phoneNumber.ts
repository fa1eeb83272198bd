import { plainDigits } from '@/lib/basics/text';

/** Spaces, brackets, dots, slashes, any kind of dash, and the direction marks that Contacts copies with a number. */
const PUNCTUATION = /[\s()./\-\u2010-\u2015\u2212\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
/** As in "+44 (0)20", where the 0 is not dialled. */
const TRUNK_ZERO = /(\+\s*\d+\s*)\(0\)/;
const DIALLABLE = /^\+?\d{3,17}$/;

/** The digits to dial, or nothing if the text is not one phone number. */
export function diallable(phone: string): string | undefined {
  const digits = plainDigits(phone.normalize('NFKC')).replace(TRUNK_ZERO, '$1').replace(PUNCTUATION, '');
  return DIALLABLE.test(digits) ? digits : undefined;
}
