import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { useToday } from '@/hooks/clock/useClock';
import type { ReturnVisitList } from '@/hooks/returnVisits/useReturnVisitList';
import type { Instant } from '@/lib/basics/instants';
import { formatDateTime, formatTime } from '@/lib/format/dates';
import type { Segment } from '@/lib/returnVisits/lists';
import { showSegment, showWholeSegment } from '@/lib/stores/returnVisits.store';

const HOW_TO_ADD = 'Add a return visit from a house, or with the + above.';
const EMPTY: Record<Segment, Pick<EmptyStateProps, 'title' | 'message'>> = {
  due: { title: 'Nobody is due', message: HOW_TO_ADD },
  upcoming: { title: 'Nothing planned', message: HOW_TO_ADD },
  closed: { title: 'None closed', message: 'A closed return visit keeps its history, and can be reopened.' },
};

const showUpcoming = (): void => showSegment('upcoming');

function nextStep(list: ReturnVisitList, day: Instant): Partial<EmptyStateProps> {
  const { segment, onlyStudies, territory, counts, today, nextAt } = list;
  const firstAt = today[0]?.nextVisitAt;
  if (segment === 'due' && firstAt) {
    const calls = today.length === 1 ? 'a call later today,' : `${today.length} calls later today, the first`;
    return {
      message: `You have ${calls} at ${formatTime(firstAt)}.`,
      actions: [{ label: 'See today’s calls', onPress: showUpcoming }],
    };
  }
  if (onlyStudies || territory) {
    return {
      message: `This list shows only ${onlyStudies ? 'studies' : 'people'}${territory ? ` in ${territory.name}` : ''}.`,
      actions: [{ label: 'Show everyone', onPress: () => showWholeSegment(segment) }],
    };
  }
  if (segment !== 'due' || counts.upcoming === 0) return {};
  return {
    message: nextAt ? `Next: ${formatDateTime(nextAt, day)}` : 'Nobody has a date yet.',
    actions: [{ label: 'See upcoming', onPress: showUpcoming }],
  };
}

export function NobodyListed({ list }: { list: ReturnVisitList }): ReactNode {
  return <EmptyState glyph="returnVisits" {...EMPTY[list.segment]} {...nextStep(list, useToday())} />;
}
