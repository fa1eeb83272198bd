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

function describeIssue({ path, type, input, message }: v.BaseIssue<unknown>): string {
  if (!path) return 'an entry is not a record';
  const field = path.map(({ key }) => String(key)).join('.');
  const quoted = excerpt(input) && ` '${excerpt(input)}'`;
  if (input === undefined || input === null) return `${field} is missing`;
  return type === 'picklist' ? `unknown ${field}${quoted}` : `${field}${quoted} ${message}`;
}

export function refuse(place: string, cause: string): never {
  throw new FileError(`${place}: ${cause}`);
}

/** The value as its schema reads it. Otherwise refuses the file, naming the place and the cause. */
export function checkRecord<T>(schema: v.GenericSchema<unknown, T>, value: unknown, place: string): T {
  const result = v.safeParse(schema, value, STOP_AT_FIRST);
  return result.success ? result.output : refuse(place, describeIssue(result.issues[0]));
}
