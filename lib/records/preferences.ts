import type { Instant } from '@/lib/basics/instants';

import type { FIELDS } from './fields/table';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export interface WalkingOrder {
  filter: 'all' | 'to_do' | 'not_at_home';
  side: 'both' | 'odd' | 'even';
  reversed: boolean;
}

export interface Settings {
  id: 'settings';
  defaultLeadMin: (typeof FIELDS.returnVisits.reminderLeadMin.of)[number];
  theme: ThemeChoice;
  publisherName?: string;
  lastExportAt?: Instant;
  lastBackupAt?: Instant;
  /** When the records first changed after the last backup file was made. */
  changedSince?: Instant;
  lastWalk?: { streetId: string; order: WalkingOrder };
}
