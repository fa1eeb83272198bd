import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { bringIntoView } from '@/components/layout/bringIntoView';
import { readable } from '@/components/layout/readable';
import { RecycledList, type RecycledListRef } from '@/components/layout/RecycledList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACE } from '@/constants/theme';
import type { BeginSelecting } from '@/hooks/doors/useSelection';
import type { DoorsInOrder } from '@/hooks/doors/useWalk';
import { useTextScale } from '@/hooks/layout/useTextScale';
import { useToastRoom } from '@/hooks/layout/useToastRoom';
import { isBuilding, type Building } from '@/lib/doors/buildings';
import type { House, Street } from '@/lib/records/types';
import { themedStyles } from '@/lib/theme/themedStyles';

import { BuildingRow } from './BuildingRow';
import { DoorRow } from './DoorRow';
import { rowShape } from './rowShape';

/** A street among the doors becomes a heading. */
type Item = House | Building | Street;

interface DoorListProps {
  items: readonly Item[];
  width: number;
  /** Keeps the list's place, and says where it starts. */
  walk: Partial<Pick<DoorsInOrder, 'startAtId' | 'revealed' | 'notePlace'>>;
  selectedIds: ReadonlySet<string> | undefined;
  onSelect: BeginSelecting;
  showsTries?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
}

const isStreet = (item: Item): item is Street => 'territoryId' in item;

function doorsOf(item: Item | undefined): readonly House[] {
  if (!item || isStreet(item)) return [];
  return isBuilding(item) ? item.houses : [item];
}

export function DoorList({
  items,
  width,
  walk: { startAtId, revealed, notePlace },
  selectedIds,
  onSelect,
  showsTries,
  header,
  footer,
}: DoorListProps): ReactNode {
  const styles = useStyles();
  const list = useRef<RecycledListRef<Item>>(null);
  const shape = rowShape(width, useTextScale());
  const toastRoom = useToastRoom();
  const indexOf = (houseId: string | undefined): number =>
    houseId === undefined ? -1 : items.findIndex((item) => doorsOf(item).some(({ id }) => id === houseId));
  const [startIndex] = useState(() => indexOf(startAtId));

  const reveal = useEffectEvent((houseId: string) =>
    bringIntoView(list.current, indexOf(houseId), toastRoom),
  );
  useEffect(() => revealed && reveal(revealed.houseId), [revealed]);

  const draw = (item: Item): ReactElement => {
    if (isStreet(item)) {
      return (
        <View style={styles.heading}>
          <View style={readable}>
            <SectionTitle>{item.name}</SectionTitle>
          </View>
        </View>
      );
    }
    const callable = doorsOf(item).filter(({ doNotCall }) => !doNotCall);
    const isSelected = selectedIds && callable.length > 0 && callable.every(({ id }) => selectedIds.has(id));
    const row = { shape, isSelected, onSelect };
    return isBuilding(item) ? (
      <BuildingRow building={item} {...row} />
    ) : (
      <DoorRow house={item} showsTries={showsTries} {...row} />
    );
  };

  return (
    <View style={styles.list}>
      <RecycledList
        ref={list}
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={(item) => (isStreet(item) ? 'street' : isBuilding(item) ? 'building' : 'house')}
        initialScrollIndex={startIndex > 0 ? startIndex : undefined}
        contentContainerStyle={{ paddingBottom: toastRoom }}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => {
          const top = nativeEvent.contentOffset.y > 0 ? list.current?.getFirstVisibleIndex() : undefined;
          notePlace?.(doorsOf(items[top ?? -1])[0]?.id);
        }}
        renderItem={({ item }) => draw(item)}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { flex: 1, backgroundColor: colors.surface },
  heading: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm, backgroundColor: colors.sunken },
}));
