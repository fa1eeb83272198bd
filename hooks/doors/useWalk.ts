import { useCallback, useMemo, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useOnAdded } from '@/hooks/layout/useOnAdded';
import { useRecords } from '@/hooks/records/useRecords';
import { useRepository } from '@/hooks/records/useRepository';
import { hiddenByFilter, housesToWalk, isOnSide, nearestShown, passesFilter } from '@/lib/doors/walking';
import { openingWalk, type WalkScope } from '@/lib/doors/walkMemory';
import type { House } from '@/lib/records/types';
import type { WalkingOrder } from '@/lib/records/walk';

import { useWalkMemory } from './useWalkMemory';

interface View {
  order: WalkingOrder;
  hidden: ReadonlySet<string>;
  /** Changes whenever the list must be laid out afresh, from `startAtId`. */
  layoutKey: number;
  startAtId: string | undefined;
  /** A new object each time that a door should be scrolled to. */
  revealed?: { houseId: string };
}

export interface DoorsInOrder extends Omit<View, 'hidden'> {
  shown: readonly House[];
  choose: (change: Partial<WalkingOrder>) => void;
  /** Brings a door into view, even one that the side or the filter left out. */
  reveal: (house: House) => void;
  notePlace: (houseId: string | undefined) => void;
}

/** A street's or building's doors in walking order. A filter applies only when chosen, so no row leaves under the thumb. */
export function useWalk(scope: WalkScope, houses: readonly House[], resumeAtId?: string): DoorsInOrder {
  const { records } = useRepository();
  const memory = useWalkMemory(scope);

  const [view, setView] = useState((): View => {
    const { order, placeId } = openingWalk(records, scope, houses, resumeAtId);
    const hidden = hiddenByFilter(records, houses, order.filter);
    if (resumeAtId) hidden.delete(resumeAtId);
    const startAtId =
      placeId && nearestShown(houses, housesToWalk(houses, order, hidden), order, placeId)?.id;
    return { order, hidden, startAtId, layoutKey: 0 };
  });
  const placeId = useRef(view.startAtId);
  const shown = useMemo(
    () => housesToWalk(houses, view.order, view.hidden),
    [houses, view.order, view.hidden],
  );

  const choose: DoorsInOrder['choose'] = (change) => {
    const order = { ...view.order, ...change };
    // Another side or direction is walked from its start.
    if (order.side !== view.order.side || order.reversed !== view.order.reversed) placeId.current = undefined;
    const hidden = hiddenByFilter(records, houses, order.filter);
    const doors = housesToWalk(houses, order, hidden);
    const startAtId = nearestShown(houses, doors, order, placeId.current)?.id;
    setView((before) =>
      shallow(doors, housesToWalk(houses, before.order, before.hidden))
        ? { ...before, order, hidden }
        : { order, hidden, startAtId, layoutKey: before.layoutKey + 1 },
    );
    memory.keep({ order, placeId: placeId.current });
  };

  const passesAgain = (id: string): boolean =>
    view.hidden.has(id) && !!records.get('houses', id) && passesFilter(records, id, view.order.filter);

  const reveal: DoorsInOrder['reveal'] = (house) => {
    const order: WalkingOrder = isOnSide(house, view.order.side)
      ? view.order
      : { ...view.order, side: 'both' };
    const hidden = new Set([...view.hidden].filter((id) => id !== house.id && !passesAgain(id)));
    setView({ ...view, order, hidden, revealed: { houseId: house.id } });
    if (order !== view.order) memory.keep({ order });
  };

  useOnAdded(houses, reveal);
  // An Undo can give work back to a door that the filter has tidied away.
  useOnAdded(
    useRecords(() => houses.filter(({ id }) => passesAgain(id))),
    reveal,
  );

  const notePlace = useCallback(
    (houseId: string | undefined) => {
      placeId.current = houseId;
      memory.keepSoon({ placeId: houseId });
    },
    [memory],
  );

  return { ...view, shown, choose, reveal, notePlace };
}
