import type { ReactNode } from 'react';

import { SelectBar } from '@/components/doors/SelectBar';
import { Screen } from '@/components/layout/Screen';
import { NoDoorsShown } from '@/components/streets/NoDoorsShown';
import { useChosenDoor } from '@/hooks/doors/useChosenDoor';
import { useSelection, type BeginSelecting, type Selection } from '@/hooks/doors/useSelection';
import { useWalk, type DoorsInOrder } from '@/hooks/doors/useWalk';
import { useSafeWidth } from '@/hooks/layout/useSafeWidth';
import type { Building } from '@/lib/doors/buildings';
import type { Street } from '@/lib/records/types';

import { BuildingTopBar } from './BuildingTopBar';
import { ChosenDoorBar } from './ChosenDoorBar';
import { DoorGrid } from './DoorGrid';

interface DoorsProps {
  building: Building;
  walk: DoorsInOrder;
  lastLoggedId: string | undefined;
  selection: Selection | undefined;
  onSelect: BeginSelecting;
}

function Doors({ building, walk, lastLoggedId, selection, onSelect }: DoorsProps): ReactNode {
  const width = useSafeWidth();
  const [chosen, choose] = useChosenDoor(walk, lastLoggedId);
  if (!chosen) return <NoDoorsShown walk={walk} />;
  return (
    <>
      <DoorGrid
        all={building.houses}
        shown={walk.shown}
        width={width}
        chosenId={chosen.id}
        selectedIds={selection?.ids}
        onChoose={choose}
        onSelect={onSelect}
      />
      {!selection && <ChosenDoorBar house={chosen} width={width} />}
    </>
  );
}

interface BuildingScreenProps {
  street: Street;
  building: Building;
  /** The door last logged, to carry on after. */
  resumeAtId?: string;
}

export function BuildingScreen({ street, building, resumeAtId }: BuildingScreenProps): ReactNode {
  const walk = useWalk(building, building.houses, resumeAtId);
  const [selection, onSelect] = useSelection(walk.shown);
  const shared = { building, walk, selection, onSelect };
  return (
    <Screen>
      <BuildingTopBar street={street} {...shared} />
      <Doors key={walk.layoutKey} lastLoggedId={walk.layoutKey === 0 ? resumeAtId : undefined} {...shared} />
      {selection && <SelectBar selection={selection} />}
    </Screen>
  );
}
