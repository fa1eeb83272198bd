import { useMemo, useState } from 'react';

import { useRecords } from '@/hooks/records/useRecords';
import { useRepository } from '@/hooks/records/useRepository';
import { useTerritory } from '@/hooks/territories/useTerritories';
import { rowsOf, type Building } from '@/lib/doors/buildings';
import { recalledWalk } from '@/lib/doors/walkMemory';
import { orderedHouses } from '@/lib/places/order';
import { isPlaceholderStreet } from '@/lib/places/otherCalls';
import type { House, Street, Territory } from '@/lib/records/types';

import { useWalk, type DoorsInOrder } from './useWalk';
import { useWalkMemory } from './useWalkMemory';

export interface StreetWalk extends DoorsInOrder {
  territory: Territory | undefined;
  rows: readonly (House | Building)[];
  hasHouses: boolean;
  hasAddresses: boolean;
  addsAsIWalk: boolean;
  setAddsAsIWalk: (isOn: boolean) => void;
}

export function useStreetWalk(street: Street, resumeAtId?: string): StreetWalk {
  const { id, territoryId } = street;
  const scope = { id, streetId: id };
  const { records } = useRepository();
  const territory = useTerritory(territoryId);
  const houses = useRecords(() => orderedHouses(records, id));
  const walk = useWalk(scope, houses, resumeAtId);
  const memory = useWalkMemory(scope);
  const [addsAsIWalk, setAdds] = useState(() => recalledWalk(records, scope).addsAsIWalk ?? false);
  const rows = useMemo(() => rowsOf(houses, walk.shown), [houses, walk.shown]);

  const setAddsAsIWalk = (isOn: boolean): void => {
    if (isOn === addsAsIWalk) return;
    setAdds(isOn);
    memory.keep({ addsAsIWalk: isOn });
  };
  return {
    ...walk,
    territory,
    rows,
    hasHouses: houses.length > 0,
    hasAddresses: !isPlaceholderStreet(street, territory),
    addsAsIWalk,
    setAddsAsIWalk,
  };
}
