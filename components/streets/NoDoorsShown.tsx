import type { ReactNode } from 'react';

import { Page } from '@/components/layout/Page';
import { EmptyState } from '@/components/ui/EmptyState';
import type { DoorsInOrder } from '@/hooks/doors/useWalk';

export function NoDoorsShown({ walk }: { walk: DoorsInOrder }): ReactNode {
  return (
    <Page>
      <EmptyState
        glyph="check"
        title="No doors to show"
        message="No door here fits the filter."
        actions={[{ label: 'Show every door', onPress: () => walk.choose({ filter: 'all', side: 'both' }) }]}
      />
    </Page>
  );
}
