import * as s from 'superstruct';

import { FileError } from '../format';

const MAX_QUOTED_LENGTH = 40;

/** By the kind of schema. Each ends a sentence that starts with the field's name. */
const PROBLEMS: Readonly<Record<string, string>> = {
  string: 'must be text',
  boolean: 'must be true or false',
  array: 'must be a list',
  object: 'must hold named values',
  record: 'must hold named values',
};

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

function describeFailure({ path, type, value, message }: s.Failure): string {
  const problem = type === 'checked' ? message : PROBLEMS[type];
  return path.length > 0 ? describeFault(path.join('.'), value, problem) : NOT_A_RECORD;
}

export function refuse(place: string, cause: string): never {
  throw new FileError(`${place}: ${cause}`);
}

/** The value as its schema reads it, without unknown fields. Otherwise refuses the file, naming the cause. */
export function checkRecord<T, S>(schema: s.Struct<T, S>, value: unknown, place: string): T {
  const [error, read] = s.validate(value, schema, { coerce: true, mask: true });
  return error ? refuse(place, describeFailure(error.failures()[0] ?? error)) : read;
}
