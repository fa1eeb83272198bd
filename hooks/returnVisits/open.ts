import { goTo } from '@/hooks/navigation/go';
import type { Instant } from '@/lib/basics/instants';
import { localDay } from '@/lib/format/localTime';
import type { Segment } from '@/lib/returnVisits/lists';
import { showWholeSegment } from '@/lib/stores/returnVisits.store';

export function openPerson(id: string): void {
  goTo('/return-visit/[id]', { id });
}

export function openList(segment: Segment): void {
  showWholeSegment(segment);
  goTo('/return-visits');
}

export function openPlan(time: Instant): void {
  goTo('/plan', { day: localDay(time) });
}
