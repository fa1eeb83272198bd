import type { ReactNode } from 'react';

import { BottomBar } from '@/components/layout/BottomBar';
import { readable } from '@/components/layout/readable';
import { useToastRoom } from '@/components/overlays/ToastHost';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useRecords } from '@/hooks/records/useRecords';
import { percentVisited, type Progress } from '@/lib/doors/progress';
import { formatCount } from '@/lib/format/words';
import type { Derivation } from '@/lib/records/records';

/** Progress under a list of doors. It is as tall as a toast, which covers it and so never covers a door. */
export function TotalsBar({ progressOf, id }: { progressOf: Derivation<Progress>; id: string }): ReactNode {
  const progress = useRecords((records) => progressOf(records, id));
  const minHeight = useToastRoom();
  return (
    <BottomBar isToastDock>
      <Column testID="totals" gap="sm" style={[readable, { minHeight, justifyContent: 'center' }]}>
        <Row spread>
          <Text size="small" color="secondary" isChrome>
            {formatCount(progress.visited)} of {formatCount(progress.houses)} visited
          </Text>
          <Text size="small" color="secondary" isChrome>
            {formatCount(progress.toDo)} to do
          </Text>
        </Row>
        <ProgressBar label="Visited" percent={percentVisited(progress)} />
      </Column>
    </BottomBar>
  );
}
