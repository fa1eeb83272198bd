import type { ReactNode } from 'react';

import { DoorList } from '@/components/doors/DoorList';
import { TotalsBar } from '@/components/doors/TotalsBar';
import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { MenuButton } from '@/components/overlays/Menu';
import { openNotAtHomeMessage } from '@/components/sharing/MessageSheets';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { ListRowProps } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { useWalk } from '@/hooks/doors/useWalk';
import { goTo } from '@/hooks/navigation/go';
import { useDeletePlace } from '@/hooks/places/useDeletePlace';
import { useRecords } from '@/hooks/records/useRecords';
import { streetProgress } from '@/lib/doors/progress';
import { WHOLE_STREET } from '@/lib/doors/walking';
import type { Street } from '@/lib/records/types';

import type { AddMethod } from './AddHousesForm';
import { WalkControls } from './WalkControls';

interface StreetPaneProps {
  street: Street;
  width: number;
  /** The house to open at, in the walking order last used. */
  resumeAtId?: string;
  showsBack?: boolean;
  onLeave: () => void;
}

/** A street's doors: a whole screen on a phone, and one side of the territory on a tablet. */
export function StreetPane({
  street,
  width,
  resumeAtId,
  showsBack = true,
  onLeave,
}: StreetPaneProps): ReactNode {
  const { id, name, territoryId } = street;
  const territoryName = useRecords((records) => records.get('territories', territoryId)?.name);
  const { houses, hasHouses, order, choices, choose } = useWalk(id, resumeAtId);
  const remove = useDeletePlace();

  const addBy = (method: AddMethod) => (): void => goTo('/street/[id]/add-houses', { id, method });
  const adding: (ButtonProps & ListRowProps)[] = [
    { glyph: 'add', label: 'Add range', onPress: addBy('range') },
    { glyph: 'list', label: 'Add a list', onPress: addBy('list') },
    { glyph: 'flats', label: 'Add flats', onPress: addBy('flats') },
  ];
  const menu = (
    <MenuButton
      label="Street options"
      title={name}
      items={[
        ...adding,
        { glyph: 'share', label: 'Share not-at-homes', onPress: () => openNotAtHomeMessage(territoryId, id) },
        { glyph: 'edit', label: 'Rename street', onPress: () => goTo('/street/[id]/edit', { id }) },
        {
          glyph: 'delete',
          tone: 'danger',
          label: 'Delete street',
          onPress: () => remove('streets', id, name, onLeave),
        },
      ]}
    />
  );

  return (
    <Column fill>
      <TopBar title={name} subtitle={territoryName} onBack={showsBack ? onLeave : null} action={menu}>
        {hasHouses && <WalkControls order={order} onChoose={choose} />}
      </TopBar>
      {houses.length > 0 ? (
        <DoorList
          key={choices}
          items={houses}
          width={width}
          order={order}
          startAtId={choices === 0 ? resumeAtId : undefined}
          footer={adding.map((button) => (
            <Button key={button.label} variant="quiet" {...button} />
          ))}
        />
      ) : (
        <Page>
          {hasHouses ? (
            <EmptyState
              glyph="check"
              title="No doors to show"
              message="No house on this street fits the filter."
              actions={[{ label: 'Show every door', onPress: () => choose(WHOLE_STREET) }]}
            />
          ) : (
            <EmptyState
              glyph="house"
              title="No houses yet"
              message="Add a run of numbers, type a list, or set up a block of flats."
              actions={adding}
            />
          )}
        </Page>
      )}
      {hasHouses && <TotalsBar progressOf={streetProgress} id={id} />}
    </Column>
  );
}
