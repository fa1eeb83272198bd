import { hasText } from '@/lib/records/text';
import type { Mergeable, ReturnVisit, Territory, House, Visit } from '@/lib/records/types';

import { MARKER_LABEL } from '../format';

/** Blanks fields and drops their times with them, so that importing the result erases nothing. */
function blanked<T extends Mergeable>(record: T, blanks: Partial<T>): T {
  if (!record.editedAt) return { ...record, ...blanks };
  const times = Object.entries(record.editedAt).filter(([field]) => !(field in blanks));
  return { ...record, ...blanks, editedAt: times.length > 0 ? Object.fromEntries(times) : undefined };
}

const NO_PIN = { lat: undefined, lng: undefined };
const NO_WISHES = { interests: '', requests: '' };
const NO_VISIT_TEXT = { notes: '', ...NO_WISHES };
const MARKER = { personLabel: MARKER_LABEL, nextVisitAt: undefined, ...NO_WISHES, ...NO_PIN };

/** Each kind of record as it leaves the phone when notes are off. */
export const withoutNotes = {
  territory: (territory: Territory): Territory => blanked(territory, { notes: '' }),
  house: (house: House): House => blanked(house, NO_PIN),
  visit: (visit: Visit): Visit => (hasText(visit) || visit.editedAt ? blanked(visit, NO_VISIT_TEXT) : visit),
  returnVisit: (returnVisit: ReturnVisit): ReturnVisit => blanked(returnVisit, MARKER),
};
