import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { percentVisited, type Progress } from '@/lib/doors/progress';
import { formatCount } from '@/lib/format/words';

/** The campaign's work from the left, and the do-not-calls from the right, so that a finished street is full. */
export function VisitedBar({ progress }: { progress: Progress }): ReactNode {
  const { answered, notAtHome, unvisited, doNotCall } = progress;
  return (
    <ProgressBar
      label="Visited"
      percent={percentVisited(progress)}
      parts={[
        { tone: 'success', count: answered },
        { tone: 'warning', count: notAtHome },
        { count: unvisited },
        { tone: 'neutral', count: doNotCall },
      ]}
      description={`${formatCount(answered)} answered, ${formatCount(notAtHome)} not at home, ${formatCount(doNotCall)} do not call`}
    />
  );
}
