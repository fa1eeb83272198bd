import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import type { ReturnVisitList } from '@/hooks/returnVisits/useReturnVisitList';
import { formatTime } from '@/lib/format/dates';
import type { Segment } from '@/lib/returnVisits/lists';
import { showSegment, showWholeSegment } from '@/lib/stores/returnVisits.store';

const EMPTY: Record<Segment, Pick<EmptyStateProps, 'title' | 'message'>> = {
  due: { title: 'Nobody is due', message: 'A return visit shows here when its time comes.' },
  upcoming: { title: 'Nothing planned', message: 'Add a return visit from a house, or with the + above.' },
  closed: { title: 'None closed', message: 'A closed return visit keeps its history, and can be reopened.' },
};

function nextStep({ segment, onlyStudies, territory, today }: ReturnVisitList): Partial<EmptyStateProps> {
  const firstAt = today[0]?.nextVisitAt;
  if (segment === 'due' && firstAt) {
    const calls = today.length === 1 ? 'a call later today,' : `${today.length} calls later today, the first`;
    return {
      message: `You have ${calls} at ${formatTime(firstAt)}.`,
      actions: [{ label: 'See today’s calls', onPress: () => showSegment('upcoming') }],
    };
  }
  if (!onlyStudies && !territory) return {};
  return {
    message: `This list shows only ${onlyStudies ? 'studies' : 'people'}${territory ? ` in ${territory.name}` : ''}.`,
    actions: [{ label: 'Show everyone', onPress: () => showWholeSegment(segment) }],
  };
}

export function NobodyListed({ list }: { list: ReturnVisitList }): ReactNode {
  return <EmptyState glyph="returnVisits" {...EMPTY[list.segment]} {...nextStep(list)} />;
}
