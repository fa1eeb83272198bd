import type { Glyph } from '@/components/ui/Icon';
import type { Instant } from '@/lib/basics/instants';
import { formatDateTime } from '@/lib/format/dates';
import { REPEAT_LABELS } from '@/lib/format/people';
import type { ReturnVisit } from '@/lib/records/types';
import type { OwnDates } from '@/lib/returnVisits/nextDate';

import type { DateTileProps } from './DateTile';

/** A tile for each of these dates, likeliest first. */
export function ownDateTiles(
  { repeatWeeks = 1 }: ReturnVisit,
  { turn, keep, skip }: OwnDates,
  now: Instant,
  onChoose: (date: Instant) => void,
): DateTileProps[] {
  const tile = (glyph: Glyph, label: string, date: Instant | undefined): DateTileProps[] =>
    date ? [{ glyph, label, detail: formatDateTime(date, now), onPress: () => onChoose(date) }] : [];
  return [
    ...tile('repeat', REPEAT_LABELS[repeatWeeks], turn),
    ...tile('check', 'Keep', keep),
    ...tile('skip', 'Skip once', skip),
  ];
}
