import { FIELDS } from '@/lib/records/fields/table';
import { textProblem } from '@/lib/records/limits';
import type { HouseNumber } from '@/lib/records/types';

export function lengthFault({
  street,
  number,
  unit = '',
}: HouseNumber & { street: string }): string | undefined {
  const parts = [
    [FIELDS.streets.name, street],
    [FIELDS.houses.number, number],
    [FIELDS.houses.unit, unit],
  ] as const;
  const [rule] = parts.find(([rule, text]) => text.length > rule.max && textProblem(rule, text)) ?? [];
  return rule && `${rule.label} is over ${rule.max} characters`;
}
