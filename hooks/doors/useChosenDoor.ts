import { useCallback, useEffect, useState } from 'react';

import { useOnAdded } from '@/hooks/layout/useOnAdded';
import { useRepository } from '@/hooks/records/useRepository';
import { cursorAt, followVisits, nextToDo } from '@/lib/doors/cursor';
import type { House } from '@/lib/records/types';

import type { DoorsInOrder } from './useWalk';

/** The door of a grid that its bar logs. `lastLoggedId` is the door to carry on after. */
export function useChosenDoor(
  { shown, startAtId, notePlace }: DoorsInOrder,
  lastLoggedId?: string,
): [House | undefined, (house: House) => void] {
  const repository = useRepository();
  const { records } = repository;
  const [cursor, setCursor] = useState(() =>
    cursorAt(records, (lastLoggedId && nextToDo(records, shown, lastLoggedId)?.id) ?? startAtId ?? ''),
  );
  const chosen = shown.find(({ id }) => id === cursor.houseId) ?? nextToDo(records, shown) ?? shown[0];
  if (chosen && chosen.id !== cursor.houseId) setCursor(cursorAt(records, chosen.id));

  useEffect(
    () => repository.subscribe(() => setCursor((before) => followVisits(records, shown, before))),
    [repository, records, shown],
  );
  useEffect(() => notePlace(cursor.houseId), [notePlace, cursor.houseId]);

  // It keeps the way back, so that Undo still returns to the door that it changes.
  const choose = useCallback(
    ({ id }: House) => setCursor(({ from }) => cursorAt(records, id, from)),
    [records],
  );
  useOnAdded(shown, choose);
  return [chosen, choose];
}
