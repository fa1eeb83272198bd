import { NOTE, PIN, WISHES, type FieldTable } from './field';

const SCHEDULE = { reach: 'private', optional: true, emptyOnPurpose: true } as const;

export const RETURN_VISIT_FIELDS = {
  houseId: { kind: 'parent', label: 'Address', reach: 'shared' },
  personLabel: {
    kind: 'text',
    label: 'Person label',
    max: 80,
    required: true,
    reach: 'private',
    fallback: 'Return visit',
  },
  ...WISHES,
  nextTopic: { ...NOTE, label: 'Next time', optional: true },
  phone: { kind: 'text', label: 'Phone number', max: 40, reach: 'personal', optional: true },
  isStudy: { kind: 'flag', label: 'Study', reach: 'private', optional: true },
  nextVisitAt: { ...SCHEDULE, kind: 'instant', label: 'Next visit' },
  /** The date that a call cleared, until the user has said when the next visit is. */
  clearedVisitAt: { ...SCHEDULE, kind: 'instant', label: 'Date to keep', mergesWith: 'nextVisitAt' },
  repeatWeeks: { ...SCHEDULE, kind: 'choice', of: [1, 2, 4], label: 'Repeat' },
  /** The turn of the repeat that the next visit stands for. It stays put when that one visit is moved. */
  repeatTurnAt: { ...SCHEDULE, kind: 'instant', label: 'Repeats from', mergesWith: 'nextVisitAt' },
  reminderOn: { kind: 'flag', label: 'Reminder', reach: 'shared', fallback: true },
  reminderLeadMin: { kind: 'choice', of: [0, 60, 1440], label: 'Lead time', reach: 'shared' },
  notificationId: { kind: 'link', label: 'Notification', reach: 'phone', optional: true },
  ...PIN,
  state: { kind: 'choice', of: ['active', 'closed'], label: 'State', reach: 'shared' },
  closedAt: {
    kind: 'instant',
    label: 'Closed',
    reach: 'shared',
    optional: true,
    mergesWith: 'state',
    emptyOnPurpose: true,
  },
} as const satisfies FieldTable;
