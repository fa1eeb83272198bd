import { NOTE, type FieldTable, type TextRule } from './field';

const HOLDING_DATE = { kind: 'instant', reach: 'shared', optional: true, emptyOnPurpose: true } as const;

export const TERRITORY_FIELDS = {
  name: { kind: 'text', label: 'Name', max: 60, required: true, reach: 'shared' },
  number: { kind: 'text', label: 'Number', max: 20, reach: 'shared', optional: true },
  town: { kind: 'text', label: 'Town', max: 80, reach: 'shared', optional: true },
  notes: { ...NOTE, label: 'Notes' },
  archived: { kind: 'flag', label: 'Archived', reach: 'shared' },
  streetOrder: {
    kind: 'choice',
    of: ['manual', 'alphabetical'],
    label: 'Street order',
    reach: 'shared',
    fallback: 'manual',
  },
  campaignStartedAt: { kind: 'instant', label: 'New campaign', reach: 'shared' },
  receivedAt: { ...HOLDING_DATE, label: 'Received' },
  dueBackAt: { ...HOLDING_DATE, label: 'Due back' },
  returnedAt: { ...HOLDING_DATE, label: 'Returned' },
} as const satisfies FieldTable;

/** Whoever holds the territories. It is one of the settings. */
export const PUBLISHER_NAME: TextRule = { label: 'Publisher name', max: 80 };
