import type { ReactNode } from 'react';

import { BarWord } from '@/components/layout/BarWord';
import { TopBar } from '@/components/layout/TopBar';
import { MenuButton } from '@/components/overlays/Menu';
import { WalkControls } from '@/components/streets/WalkControls';
import { useBuildingProgress } from '@/hooks/doors/useBuilding';
import type { Selection } from '@/hooks/doors/useSelection';
import type { DoorsInOrder } from '@/hooks/doors/useWalk';
import { useTextScale } from '@/hooks/layout/useTextScale';
import { goBack, goTo } from '@/hooks/navigation/go';
import { useDeletePlace } from '@/hooks/places/useDeletePlace';
import type { Building } from '@/lib/doors/buildings';
import { doorsAndLeft } from '@/lib/format/doorWords';
import { counted } from '@/lib/format/words';
import { streetAddress } from '@/lib/places/address';
import type { Street } from '@/lib/records/types';

interface BuildingTopBarProps {
  street: Street;
  building: Building;
  walk: DoorsInOrder;
  selection: Selection | undefined;
  onSelect: () => void;
}

/** Apart, so that a tap redraws nothing else of the bar. */
function Counts({ building }: { building: Building }): ReactNode {
  return doorsAndLeft(useBuildingProgress(building));
}

export function BuildingTopBar({
  street,
  building,
  walk,
  selection,
  onSelect,
}: BuildingTopBarProps): ReactNode {
  const { number, houses } = building;
  const address = streetAddress({ house: building, street });
  const isNamed = !/^\d/.test(number);
  const hasRoomForStreet = useTextScale() <= 1 && !selection;
  const deletePlace = useDeletePlace();
  const remove = (): Promise<void> =>
    deletePlace(
      'houses',
      houses.map(({ id }) => id),
      `the ${counted(houses.length, 'door')} of ${address}`,
      goBack,
    );

  const menu = (
    <MenuButton
      label="Building options"
      title={address}
      items={[
        { glyph: 'select', label: 'Select', onPress: onSelect },
        {
          glyph: 'edit',
          label: 'Rename building',
          onPress: () => goTo('/street/[id]/rename-building', { id: street.id, number }),
        },
        { glyph: 'delete', tone: 'danger', label: 'Delete building', onPress: remove },
      ]}
    />
  );
  return (
    <TopBar
      title={isNamed ? number : address}
      subtitle={
        <>
          {isNamed && hasRoomForStreet && `${street.name} · `}
          <Counts building={building} />
        </>
      }
      action={selection ? <BarWord label="Cancel" onPress={selection.end} /> : menu}
    >
      <WalkControls order={walk.order} onChoose={walk.choose} />
    </TopBar>
  );
}
