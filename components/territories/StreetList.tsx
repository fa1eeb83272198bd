import type { ReactNode } from 'react';

import { PageList } from '@/components/layout/PageList';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { goTo } from '@/hooks/navigation/go';
import type { Street, Territory } from '@/lib/records/types';

import { StreetCard } from './StreetCard';
import { TerritoryMenu } from './TerritoryMenu';
import { TerritoryOverview } from './TerritoryOverview';

interface StreetListProps {
  territory: Territory;
  streets: readonly Street[];
  chosenId: string | undefined;
  onChoose: (streetId: string) => void;
}

export function StreetList({ territory, streets, chosenId, onChoose }: StreetListProps): ReactNode {
  const adding = { label: 'Add street', onPress: () => goTo('/street/new', { territoryId: territory.id }) };
  return (
    <>
      <TopBar
        title={territory.name}
        subtitle={territory.number && `No. ${territory.number}`}
        action={<TerritoryMenu territory={territory} />}
      />
      <PageList
        items={streets}
        renderItem={(street) => (
          <StreetCard street={street} isChosen={street.id === chosenId} onChoose={onChoose} />
        )}
        header={
          <>
            <TerritoryOverview territory={territory} />
            {streets.length > 0 && <SectionTitle>Streets</SectionTitle>}
          </>
        }
        empty={
          <EmptyState
            glyph="street"
            title="No streets yet"
            message="Add each street, road or block that you will work."
            actions={[adding]}
          />
        }
        footer={streets.length > 0 && <Button variant="outlined" glyph="add" {...adding} />}
      />
    </>
  );
}
