import { FIELDS } from '@/lib/records/fields/table';
import { textProblem } from '@/lib/records/limits';

import { isListedDate } from './listedDates';
import { isPostBox, type SplitAddress } from './wholeAddress';

const SEVERAL = /\d ?[,;] ?\d+[a-z]? ?[,;&] ?\d|\d ?[-–] ?\d+ \(?(?:odd|even)/i;

export const BECAME_DATE = 'The spreadsheet turned the number into a date';

/** What "3/12" has become by the time that a spreadsheet saves it as text: "12-Mar", "Mar-12", "03/12/2026". */
function isSavedAsDate(number: string): boolean {
  if (/\b(19|20)\d\d\b/.test(number)) return isListedDate(number);
  const [, before, after] = /^(?:([^\d\s]{3})-\d\d|\d\d?(?:-|\. )([^\d\s]{3,5}))$/.exec(number) ?? [];
  return isListedDate(`${before ?? after ?? ''} 2000`);
}

export function lengthFault({ street, number, unit = '' }: SplitAddress): string | undefined {
  const parts = [
    [FIELDS.streets.name, street],
    [FIELDS.houses.number, number],
    [FIELDS.houses.unit, unit],
  ] as const;
  const [rule] = parts.find(([rule, text]) => text.length > rule.max && textProblem(rule, text)) ?? [];
  return rule && `${rule.label} is over ${rule.max} characters`;
}

/** Why a row's address cannot be a door, if it cannot. */
export function addressFault(address: SplitAddress): string | undefined {
  const { street, number } = address;
  if (street === '') return 'No street';
  if (isPostBox(street)) return 'A PO box has no door';
  if (/\W/.test(number)) {
    if (isSavedAsDate(number)) return BECAME_DATE;
    if (SEVERAL.test(number)) return 'Several numbers in one cell';
  }
  return lengthFault(address);
}
