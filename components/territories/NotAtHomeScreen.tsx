import type { ReactNode } from 'react';

import { DoorList } from '@/components/doors/DoorList';
import { TotalsBar } from '@/components/doors/TotalsBar';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { openNotAtHomeMessage } from '@/components/sharing/MessageSheets';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useNotAtHomes } from '@/hooks/doors/useNotAtHomes';
import { useSafeWidth } from '@/hooks/layout/useSafeWidth';
import { territoryProgress } from '@/lib/doors/progress';
import type { Territory } from '@/lib/records/types';

export function NotAtHomeScreen({ territory }: { territory: Territory }): ReactNode {
  const items = useNotAtHomes(territory.id);
  const width = useSafeWidth();
  const share = (
    <IconButton glyph="share" label="Share not-at-homes" onPress={() => openNotAtHomeMessage(territory.id)} />
  );

  return (
    <Screen>
      <TopBar title="Not-at-homes" subtitle={territory.name} action={items.length > 0 && share} />
      {items.length > 0 ? (
        <DoorList items={items} width={width} showsTries />
      ) : (
        <Page>
          <EmptyState
            glyph="notAtHome"
            title="No not-at-homes"
            message="Doors where nobody answered in this campaign will be listed here."
          />
        </Page>
      )}
      <TotalsBar progressOf={territoryProgress} id={territory.id} />
    </Screen>
  );
}
