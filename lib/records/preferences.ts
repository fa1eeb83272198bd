import type { Instant } from '@/lib/basics/instants';

import type { FIELDS } from './fields/table';
import type { WalkSettings } from './walk';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export interface Settings extends WalkSettings {
  id: 'settings';
  defaultLeadMin: (typeof FIELDS.returnVisits.reminderLeadMin.of)[number];
  theme: ThemeChoice;
  publisherName?: string;
  /** The last visits given a Scripture or Left. Ids alone, so that their text goes when they do. */
  recentVisitIds?: readonly string[];
  /** Android's exact timing has been offered, which happens once. */
  exactTimingOffered?: true;
  lastExportAt?: Instant;
  /** When the last backup that the user said had arrived was made. */
  lastBackupAt?: Instant;
  /** When the records first changed after that backup. */
  changedSince?: Instant;
  /** Android's safety copy holds the records as they are now. */
  isSafetyCopyFresh?: true;
}
