import type { ReactNode } from 'react';

import { ToastDock } from '@/components/doors/ToastDock';
import { VisitedBar } from '@/components/progress/VisitedBar';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useStreetProgress } from '@/hooks/doors/useStreets';
import { isFinished } from '@/lib/doors/progress';
import { leftToDo, shareVisited } from '@/lib/format/doorWords';

const FINISHED = { weight: 'semibold', tone: 'success' } as const;

export function StreetTotals({ streetId }: { streetId: string }): ReactNode {
  const progress = useStreetProgress(streetId);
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
