import { NOTE, WISHES, type FieldTable } from './field';

export const VISIT_FIELDS = {
  houseId: { kind: 'parent', label: 'House', reach: 'shared' },
  /** Set when the visit is a call on that person, who may be missing after a failed read. */
  returnVisitId: { kind: 'link', label: 'Person', reach: 'shared', optional: true },
  at: { kind: 'instant', label: 'Date and time', reach: 'shared' },
  outcome: {
    kind: 'choice',
    of: ['conversation', 'literature_left', 'not_at_home', 'not_interested', 'do_not_call'],
    label: 'Outcome',
    reach: 'shared',
  },
  byLetter: { kind: 'flag', label: 'Letter sent', reach: 'shared', optional: true, mergesWith: 'outcome' },
  notes: { ...NOTE, label: 'Conversation notes' },
  ...WISHES,
  scripture: { kind: 'text', label: 'Scripture', max: 80, reach: 'private', optional: true },
  left: { kind: 'text', label: 'Left', max: 80, reach: 'private', optional: true },
} as const satisfies FieldTable;
