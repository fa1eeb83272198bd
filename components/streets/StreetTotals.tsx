import type { ReactNode } from 'react';

import { ToastDock } from '@/components/doors/ToastDock';
import { VisitedBar } from '@/components/progress/VisitedBar';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useStreetProgress } from '@/hooks/doors/useStreets';
import { isFinished } from '@/lib/doors/progress';
import { leftToDo, shareVisited } from '@/lib/format/doorWords';
import { countedRecords } from '@/lib/format/words';

const FINISHED = { weight: 'semibold', tone: 'success' } as const;

export function StreetTotals({
  streetId,
  showsProgress,
}: {
  streetId: string;
  showsProgress: boolean;
}): ReactNode {
  const progress = useStreetProgress(streetId);
  if (!showsProgress) {
    return (
      <ToastDock>
        <Text size="small" color="secondary" isChrome>
          {countedRecords(progress.houses, 'houses')}
        </Text>
      </ToastDock>
    );
  }
  return (
    <ToastDock>
      <Row spread>
        <Text size="small" color="secondary" isChrome>
          {shareVisited(progress)}
        </Text>
        <Text size="small" color="secondary" isChrome {...(isFinished(progress) && FINISHED)}>
          {leftToDo(progress)}
        </Text>
      </Row>
      <VisitedBar progress={progress} />
    </ToastDock>
  );
}
