import { useSave } from '@/hooks/records/useSave';
import { moveStreet } from '@/lib/actions/streets';
import { setStreetOrder } from '@/lib/actions/territories';
import type { StreetOrder } from '@/lib/records/types';

const SAVING = { subject: 'Street order' };

interface StreetOrdering {
  setOrder: (order: StreetOrder) => Promise<unknown>;
  move: (streetId: string, places: number) => Promise<unknown>;
}

export function useStreetOrder(territoryId: string): StreetOrdering {
  const save = useSave();
  return {
    setOrder: (order) => save(setStreetOrder(territoryId, order), SAVING),
    move: (streetId, places) => save(moveStreet(streetId, places), SAVING),
  };
}
