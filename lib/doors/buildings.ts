import { cachedByIdentity } from '@/lib/basics/cachedByIdentity';
import { groupBy } from '@/lib/basics/groupBy';
import { nameKey } from '@/lib/basics/text';
import { orderedHouses } from '@/lib/places/order';
import { cachedById, type Records } from '@/lib/records/records';
import type { House } from '@/lib/records/types';

import { progressOfHouses, type Progress } from './progress';

/** With fewer, each flat keeps a row of its own. */
const UNITS_FOR_A_GRID = 8;

/** The houses of a street that share a number. Nothing about it is stored. */
export interface Building {
  /** That of its first door. */
  id: string;
  streetId: string;
  number: string;
  houses: readonly House[];
}

const byNumber = cachedByIdentity((street: readonly House[]) => {
  const buildings = new Map<string, Building>();
  for (const [key, houses] of groupBy(street, ({ number }) => nameKey(number))) {
    const { id, streetId, number } = houses[0] as House;
    buildings.set(key, { id, streetId, number, houses });
  }
  return buildings;
});

const fillsAGrid = (houses: readonly House[]): boolean =>
  houses.filter(({ unit }) => unit !== undefined).length >= UNITS_FOR_A_GRID;

const gridsByDoor = cachedByIdentity((street: readonly House[]) => {
  const grids = new Map<string, Building>();
  if (!fillsAGrid(street)) return grids;
  for (const building of byNumber(street).values()) {
    if (fillsAGrid(building.houses)) building.houses.forEach(({ id }) => grids.set(id, building));
  }
  return grids;
});

/** Of any size. */
export function buildingNumbered(records: Records, streetId: string, number: string): Building | undefined {
  return byNumber(orderedHouses(records, streetId)).get(nameKey(number));
}

/** The building whose grid holds this door, unless the door has a row of its own. */
export function gridOf(
  records: Records,
  { id, streetId }: Pick<House, 'id' | 'streetId'>,
): Building | undefined {
  return gridsByDoor(orderedHouses(records, streetId)).get(id);
}

/** The rows for the doors shown of a street. A large building is one row, which holds its shown doors. */
export function rowsOf(street: readonly House[], shown: readonly House[]): (House | Building)[] {
  const grids = gridsByDoor(street);
  const groups = groupBy(shown, (house) => grids.get(house.id) ?? house);
  return [...groups].map(([row, houses]) => (isBuilding(row) ? { ...row, houses } : row));
}

export function isBuilding(row: object): row is Building {
  return 'houses' in row;
}

const gridProgressOn = cachedById((records, streetId) => {
  const buildings = [...byNumber(orderedHouses(records, streetId)).values()];
  return new Map(
    buildings
      .filter(({ houses }) => houses.length >= UNITS_FOR_A_GRID)
      .map(({ id, houses }) => [id, progressOfHouses(records, houses)]),
  );
});

/** Of all its doors, shown or not. */
export function buildingProgress(records: Records, { id, streetId, number }: Building): Progress {
  return (
    gridProgressOn(records, streetId).get(id) ??
    progressOfHouses(records, buildingNumbered(records, streetId, number)?.houses ?? [])
  );
}
