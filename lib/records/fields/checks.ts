import { instantProblem, readInstant } from '@/lib/basics/readInstant';
import { asStored, textProblem } from '@/lib/records/limits';

import type { Field, FieldTable, TextRule } from './field';
import { FIELDS, perTable } from './table';

const MAX_ID_LENGTH = 100;

/** How one value from a file or a damaged store is checked. Through a schema library, a large file took twice as long to read. */
export interface Check<T = unknown> {
  /** The value as it is stored, or undefined if it is at fault. */
  read: (value: unknown) => T | undefined;
  /** Ends a sentence that starts with the field's name. Without it, the value is called unknown. */
  problem?: (value: unknown) => string;
  mayLack?: boolean;
  /** Taken if the value is lacking. */
  fallback?: unknown;
}

function keptIf<T>(isSound: (value: unknown) => boolean, problem?: string): Check<T> {
  return {
    read: (value) => (isSound(value) ? (value as T) : undefined),
    problem: problem ? () => problem : undefined,
  };
}

const isId = (value: unknown): value is string =>
  typeof value === 'string' && value.length > 0 && value.length <= MAX_ID_LENGTH;

export const ID: Check<string> = {
  read: (value) => (isId(value) ? value : undefined),
  problem: () => `must be text of 1 to ${MAX_ID_LENGTH} characters`,
};
export const IDS = keptIf((value) => Array.isArray(value) && value.every(isId), 'must be a list of ids');

export const INSTANT: Check<string> = {
  read: (value) => (typeof value === 'string' ? readInstant(value) : undefined),
  problem: (value) => (typeof value === 'string' ? instantProblem(value) : 'must be text'),
};

function textCheck(rule: TextRule): Check {
  return {
    read(value) {
      if (value === '' && !rule.required) return value;
      // Someone editing a file may well write house 12 without quotes.
      const text = typeof value === 'number' && Number.isSafeInteger(value) ? String(value) : value;
      return typeof text === 'string' && !textProblem(rule, text) ? asStored(rule, text) : undefined;
    },
    problem(value) {
      if (typeof value !== 'string') return 'must be text';
      return value.trim() === '' ? 'is empty' : `is longer than ${rule.max.toLocaleString('en')} characters`;
    },
  };
}

function checkOf(field: Field): Check {
  switch (field.kind) {
    case 'text':
      return textCheck(field);
    case 'flag':
      return keptIf((value) => typeof value === 'boolean', 'must be true or false');
    case 'instant':
      return INSTANT;
    case 'choice':
      return keptIf((value) => field.of.includes(value as string));
    case 'number': {
      const { min = -Number.MAX_VALUE, max = Number.MAX_VALUE } = field;
      return {
        read: (value) => (typeof value === 'number' && value >= min && value <= max ? value : undefined),
        problem: (value) => (typeof value === 'number' ? 'is out of range' : 'must be a number'),
      };
    }
    case 'parent':
    case 'link':
      return ID;
  }
}

function timesCheck(table: FieldTable): Check {
  return {
    read(value) {
      if (typeof value !== 'object') return undefined;
      const times = Object.entries(value ?? {})
        .filter(([name, time]) => Object.hasOwn(table, name) && time !== null)
        .map(([name, time]) => [name, INSTANT.read(time)]);
      return times.every(([, time]) => time) ? Object.fromEntries(times) : undefined;
    },
    problem: () => 'must hold a time for each field',
  };
}

/** For each kind of record, a check for each field and for the bookkeeping that travels with it. */
export const CHECKS = perTable((table): [string, Check][] => {
  const bookkeeping = {
    createdAt: INSTANT,
    editedAt: timesCheck(table),
    othersEditedAt: timesCheck(table),
    formerIds: IDS,
    othersIds: IDS,
    fromOthers: keptIf((value) => value === true, 'must be true or absent'),
    keptAt: INSTANT,
    countsFrom: INSTANT,
  };
  return [
    ...Object.entries<Check>(table === FIELDS.territories ? { id: ID, updatedAt: INSTANT } : { id: ID }),
    ...Object.entries(table).map(([name, field]): [string, Check] => {
      const fallback = field.kind === 'text' ? undefined : field.fallback;
      return [name, { ...checkOf(field), fallback, mayLack: field.optional ?? fallback !== undefined }];
    }),
    ...Object.entries(bookkeeping).map(([name, check]): [string, Check] => [
      name,
      { ...check, mayLack: true },
    ]),
  ];
});
