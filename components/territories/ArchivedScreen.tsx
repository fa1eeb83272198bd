import type { ReactNode } from 'react';

import { PageList } from '@/components/layout/PageList';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { useArchivedTerritories } from '@/hooks/territories/useTerritories';

import { TerritoryCard } from './TerritoryCard';

export function ArchivedScreen(): ReactNode {
  const archived = useArchivedTerritories();
  return (
    <Screen>
      <TopBar title="Archived" />
      <PageList
        items={archived}
        renderItem={(territory) => <TerritoryCard territory={territory} />}
        empty={
          <EmptyState
            glyph="archive"
            title="Nothing is archived"
            message="Archive a territory from its menu when you hand it back. Its history is kept."
          />
        }
      />
    </Screen>
  );
}
