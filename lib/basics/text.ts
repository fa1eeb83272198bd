const PLAIN_NUMBER = /^[1-9]\d{0,8}$/;

/** Counts an emoji as one character, as a person would. */
export function characterCount(text: string): number {
  return text.length - (text.match(/[\ud800-\udbff][\udc00-\udfff]/g)?.length ?? 0);
}

/** Equal for names that differ only in case, spacing or how an accent was encoded. */
export function nameKey(...parts: (string | undefined)[]): string {
  return parts
    .map((part = '') => part.trim().replace(/\s+/g, ' ').normalize('NFC').toUpperCase())
    .join('\u0000');
}

/** Lower case, without accents, and with full-width digits as plain ones. */
export function folded(text: string): string {
  return text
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
