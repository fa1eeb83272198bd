import { NOTE, PIN, WISHES, type FieldTable } from './field';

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
  nextVisitAt: {
    kind: 'instant',
    label: 'Next visit',
    reach: 'private',
    optional: true,
    emptyOnPurpose: true,
  },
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
