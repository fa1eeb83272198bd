import { NOTE, PIN, type FieldTable } from './field';

export const HOUSE_FIELDS = {
  streetId: { kind: 'parent', label: 'Street', reach: 'shared' },
  number: { kind: 'text', label: 'House number', max: 40, required: true, reach: 'shared' },
  unit: {
    kind: 'text',
    label: 'Unit',
    max: 20,
    reach: 'shared',
    optional: true,
    mergesWith: 'number',
    emptyOnPurpose: true,
  },
  doNotCall: { kind: 'flag', label: 'Do not call', reach: 'shared' },
  doNotCallSince: {
    kind: 'instant',
    label: 'Do not call since',
    reach: 'shared',
    optional: true,
    mergesWith: 'doNotCall',
  },
  sortIndex: { kind: 'number', label: 'Place in the order', reach: 'shared', optional: true },
  notes: { ...NOTE, label: 'House note', optional: true },
  ...PIN,
  forgottenAt: { kind: 'instant', label: 'Forgotten', reach: 'personal', optional: true },
} as const satisfies FieldTable;
