import { NOTE, type FieldTable } from './field';

export const STREET_FIELDS = {
  territoryId: { kind: 'parent', label: 'Territory', reach: 'shared' },
  name: { kind: 'text', label: 'Street name', max: 80, required: true, reach: 'shared' },
  sortIndex: { kind: 'number', label: 'Place in the order', reach: 'shared' },
  notes: { ...NOTE, label: 'Street note', optional: true },
} as const satisfies FieldTable;
