import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { percentVisited, type Progress } from '@/lib/doors/progress';
import { formatCount } from '@/lib/format/words';

/** The share of houses visited in the campaign, divided by how each stands now. */
export function VisitedBar({ progress }: { progress: Progress }): ReactNode {
  const { visited, notAtHome, visitedDoNotCall } = progress;
  const parts = [
    { tone: 'success', words: 'answered', count: visited - notAtHome - visitedDoNotCall },
    { tone: 'warning', words: 'not at home', count: notAtHome },
    { tone: 'danger', words: 'do not call', count: visitedDoNotCall },
  ] as const;
  return (
    <ProgressBar
      label="Visited"
      percent={percentVisited(progress)}
      parts={parts}
      description={parts.map(({ count, words }) => `${formatCount(count)} ${words}`).join(', ')}
    />
  );
}
