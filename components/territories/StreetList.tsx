import type { ReactNode } from 'react';

import { PageList } from '@/components/layout/PageList';
import { TopBar } from '@/components/layout/TopBar';
import { openExportSheet } from '@/components/sharing/ExportSheet';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Row } from '@/components/ui/Stack';
import { goTo } from '@/hooks/navigation/go';
import { numberLabel } from '@/lib/places/address';
import { isOtherCalls } from '@/lib/places/otherCalls';
import type { Street, Territory } from '@/lib/records/types';

import { StreetRow } from './StreetRow';
import { TerritoryMenu } from './TerritoryMenu';
import { TerritoryOverview } from './TerritoryOverview';

interface StreetListProps {
  territory: Territory;
  streets: readonly Street[];
  chosenId: string | undefined;
  onChoose: (streetId: string) => void;
}

export function StreetList({ territory, streets, chosenId, onChoose }: StreetListProps): ReactNode {
  const { id: territoryId, town } = territory;
  const hasStreetsToWork = streets.length > 0 && !isOtherCalls(territory);
  const adding: ButtonProps[] = [
    { glyph: 'add', label: 'Add street', onPress: () => goTo('/street/new', { territoryId }) },
    { glyph: 'paste', label: 'Paste addresses', onPress: () => goTo('/paste', { territoryId }) },
  ];
  return (
    <>
      <TopBar
        title={territory.name}
        subtitle={[numberLabel(territory), town].filter(Boolean).join(' · ') || undefined}
        action={<TerritoryMenu territory={territory} />}
      />
      <PageList
        isJoined
        revealsAdded
        items={streets}
        renderItem={(street, index) => (
          <StreetRow
            street={street}
            showsProgress={hasStreetsToWork}
            isFirst={index === 0}
            isLast={index === streets.length - 1}
            isChosen={street.id === chosenId}
            onChoose={onChoose}
          />
        )}
        header={
          <>
            <TerritoryOverview territory={territory} hasStreetsToWork={hasStreetsToWork} />
            {streets.length > 0 && <SectionTitle>Streets</SectionTitle>}
          </>
        }
        empty={
          <EmptyState
            glyph="street"
            title="No streets yet"
            message="Add each street, road or block that you will work."
            actions={adding}
          />
        }
        footer={
          <>
            {streets.length > 0 && (
              <Row wrap>
                {adding.map((button) => (
                  <Button key={button.label} grow variant="quiet" {...button} />
                ))}
              </Row>
            )}
            {!hasStreetsToWork && (
              <Button
                variant="bare"
                glyph="share"
                label="Export"
                onPress={() => openExportSheet(territoryId)}
              />
            )}
          </>
        }
      />
    </>
  );
}
