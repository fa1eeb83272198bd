import type { ReactNode } from 'react';

import { BottomBar } from '@/components/layout/BottomBar';
import { readable } from '@/components/layout/readable';
import { Column } from '@/components/ui/Stack';
import { useToastRoom } from '@/hooks/layout/useToastRoom';

/** The totals under a list of doors. It is as tall as a toast, which covers it and so never covers a door. */
export function ToastDock({ children }: { children: ReactNode }): ReactNode {
  const minHeight = useToastRoom();
  return (
    <BottomBar isToastDock>
      <Column testID="totals" gap="sm" style={[readable, { minHeight, justifyContent: 'center' }]}>
        {children}
      </Column>
    </BottomBar>
  );
}
