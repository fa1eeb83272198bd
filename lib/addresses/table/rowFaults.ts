import { lengthFault } from '../lengthFault';
import { conversionFault } from './convertedNumbers';
import { isPostBox, type SplitAddress } from './wholeAddress';

const SEVERAL = /\d ?[,;] ?\d+[a-z]? ?[,;&] ?\d|\d ?[-–] ?\d+ \(?(?:odd|even)/i;

/** Why a row's address cannot be a door, if it cannot. */
export function addressFault(address: SplitAddress): string | undefined {
  const { street, number, unit = '' } = address;
  if (street === '') return 'No street';
  if (isPostBox(street)) return 'A PO box has no door';
  if (!/\W/.test(number + unit)) return lengthFault(address);
  if (SEVERAL.test(number)) return 'Several numbers in one cell';
  return conversionFault(number) ?? conversionFault(unit) ?? lengthFault(address);
}
