import * as v from 'valibot';

import { FileError } from '../format';

const MAX_QUOTED_LENGTH = 40;
const STOP_AT_FIRST = { abortEarly: true };

/** Enough of a value from the file to find it by. */
export function excerpt(value: unknown): string {
  if (typeof value === 'object' || value === undefined) return '';
  const text = String(value);
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

export const NOT_A_RECORD = 'an entry is not a record';

export function describeFault(field: string, value?: unknown, problem?: string): string {
  const quoted = excerpt(value) && ` '${excerpt(value)}'`;
  if (value === undefined || value === null) return `${field} is missing`;
  return problem ? `${field}${quoted} ${problem}` : `unknown ${field}${quoted}`;
}

function describeIssue({ path, type, input, message }: v.BaseIssue<unknown>): string {
  const field = path?.map(({ key }) => String(key)).join('.');
  return field ? describeFault(field, input, type === 'picklist' ? undefined : message) : NOT_A_RECORD;
}

export function refuse(place: string, cause: string): never {
  throw new FileError(`${place}: ${cause}`);
}

/** The value as its schema reads it. Otherwise refuses the file, naming the place and the cause. */
export function checkRecord<T>(schema: v.GenericSchema<unknown, T>, value: unknown, place: string): T {
  const result = v.safeParse(schema, value, STOP_AT_FIRST);
  return result.success ? result.output : refuse(place, describeIssue(result.issues[0]));
}
