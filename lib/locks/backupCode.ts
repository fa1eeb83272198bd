import type { Cipher } from '@/lib/services/locks';

/** Crockford's Base32, which leaves out the letters that handwriting confuses. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** At five bits each, 120 bits. */
const CODE_LENGTH = 24;

export const KEEP_THE_CODE = 'Keep this code off this phone. Without it nobody can open these backups.';

export function newCode({ randomBytes }: Cipher): string {
  // 32 divides 256, so every character is as likely as any other.
  return Array.from(randomBytes(CODE_LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

/** For copying by hand. */
export function groupsOf(code: string, size = 4): string[] {
  return code.match(new RegExp(`.{${size}}`, 'g')) ?? [];
}

/** Forgives case, spacing, dashes of any kind, and O, I or L for the digits that they look like. */
export function codeFrom(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u200b\u2010-\u2015\u2212.,-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Why this can be nobody's code, if so. */
export function codeProblem(code: string): string | undefined {
  if (code === '') return 'Backup code required';
  const stray = [...code].find((character) => !ALPHABET.includes(character));
  if (stray) return `That code is wrong: no code has “${stray}” in it.`;
  if (code.length === CODE_LENGTH) return undefined;
  return `That code is wrong: it should have ${CODE_LENGTH} letters and digits, and has ${code.length}.`;
}
