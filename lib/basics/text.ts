const PLAIN_NUMBER = /^[1-9]\d{0,8}$/;
const NOT_PLAIN = /\W/;

/** Ascending: the zero of Arabic, Persian, N'Ko, India's scripts, Thai, Lao, Tibetan, Burmese, Khmer and full width. */
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0, 0xff10,
];
const OTHER_DIGIT = new RegExp(
  `[${ZEROS.map((zero) => `${String.fromCharCode(zero)}-${String.fromCharCode(zero + 9)}`).join('')}]`,
  'g',
);

/** Counts an emoji as one character, as a person would. */
export function characterCount(text: string): number {
  return text.length - (text.match(/[\ud800-\udbff][\udc00-\udfff]/g)?.length ?? 0);
}

function comparable(part = ''): string {
  // Most house numbers need no more than this.
  if (!NOT_PLAIN.test(part)) return part.toUpperCase();
  return part
    .trim()
    .replace(/\s+/g, ' ')
    .normalize('NFC')
    .toUpperCase()
    .replace(/[’‘ʼ`´]/g, "'")
    .replace(/[‐-―−]/g, '-');
}

/** Equal for names that differ only in case, spacing, the kind of apostrophe or dash, or an accent's encoding. */
export function nameKey(...parts: (string | undefined)[]): string {
  return parts.map(comparable).join('\u0000');
}

/** With the digits of every script that a phone's keypad types, such as ١٢ and １２, as 0 to 9. */
export function plainDigits(text: string): string {
  return text.replace(OTHER_DIGIT, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - (ZEROS.find((zero) => code < zero + 10) ?? code));
  });
}

/** Lower case, without accents, and with plain digits. */
export function folded(text: string): string {
  return plainDigits(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** A key whose plain string order is natural order. `localeCompare` is too slow on Hermes. */
export function naturalKey(text: string): string {
  if (PLAIN_NUMBER.test(text)) return `0${text.length}${text}`;
  // A space keeps the ½ of "12½" from joining the 12 when it is spelled out.
  return folded(text.trim().replace(/[¼-¾]/g, ' $&')).replace(
    /0*(\d+)/g,
    (_run, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
}

export function compareStrings(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export function sortedBy<T>(items: readonly T[], keyOf: (item: T) => string): T[] {
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => compareStrings(a.key, b.key))
    .map(({ item }) => item);
}

export function trimmedOrAbsent(text: string | undefined): string | undefined {
  return text?.trim() || undefined;
}
