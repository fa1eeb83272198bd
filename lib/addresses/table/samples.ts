import { most } from './columns';

// What a column's first values say of it.

/** A column of marks has few different values. */
const MOST_MARKS = 3;
const LONGEST_MARK = 3;

/** 1, 2, 3 and so on. Beside whole addresses, any whole numbers that never repeat are taken for a count. */
export function countsRows(sample: readonly string[], isAnyOrder: boolean): boolean {
  if (!isAnyOrder) return sample.every((value, index) => Number(value) === index + 1);
  return most(sample, (value) => Number.isInteger(Number(value))) && new Set(sample).size === sample.length;
}

export function isName(value: string): boolean {
  return value.length > LONGEST_MARK && !/\d| .$/.test(value);
}

/** A street's name comes again and again, as a householder's does not. */
export function repeatsNames(sample: readonly string[]): boolean {
  return most(sample, isName) && new Set(sample).size * 3 <= sample.length * 2;
}

export function areShortMarks(sample: readonly string[]): boolean {
  const isMark = (value: string): boolean => value.length <= LONGEST_MARK && !/\d/.test(value);
  return most(sample, isMark) && new Set(sample).size <= MOST_MARKS;
}
