import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import ReorderableList, { type ReorderableListDragEndEvent } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { readable } from '@/components/layout/readable';
import { SPACE, TOUCH_TARGET, TYPE } from '@/constants/theme';
import { useServices } from '@/hooks/phone/useServices';
import { useLook } from '@/lib/theme/useLook';

import { OrderRow, ROW_GAP } from './OrderRow';
import { StepBar } from './StepBar';

/** How long a dropped row takes to slide into its place. */
const SETTLE_MS = 150;

interface Named {
  id: string;
  name: string;
}

interface OrderListProps {
  items: readonly Named[];
  /** Down the list by this many places, or up if negative. */
  onMove: (id: string, places: number) => unknown;
  header?: ReactNode;
}

/** Rows to drag into order. The buttons that do the same stay still, so two taps move one row twice. */
export function OrderList({ items, onMove, header }: OrderListProps): ReactNode {
  const { announce } = useServices();
  const rowHeight = Math.max(TOUCH_TARGET, TYPE.body.lineHeight * useLook().fontScale * 2) + SPACE.sm;
  const list = useRef<FlatList<Named>>(null);
  const frame = useRef({ height: 0, rowsTop: 0 });
  const falling = useRef<ReorderableListDragEndEvent>(undefined);
  const [chosenId, setChosenId] = useState<string>();
  const [drops, setDrops] = useState(0);
  const chosen = items.find(({ id }) => id === chosenId);

  const move = ({ from, to }: ReorderableListDragEndEvent): void => {
    const item = items[from];
    if (!item || !items[to]) return;
    onMove(item.id, to - from);
    announce(`${item.name} is now ${to + 1} of ${items.length}`);
  };

  const step = (item: Named, places: number): void => {
    const from = items.indexOf(item);
    move({ from, to: from + places });
    const middle = frame.current.rowsTop + (from + places + 0.5) * (rowHeight + ROW_GAP);
    list.current?.scrollToOffset({ offset: Math.max(0, middle - frame.current.height / 2) });
  };

  const land = (): void => {
    if (falling.current) move(falling.current);
    falling.current = undefined;
    setDrops((count) => count + 1);
  };

  // The list never calls `onReorder` for a row that is let go exactly on its new place.
  const letGo = (places: ReorderableListDragEndEvent): void => {
    falling.current = places;
    setTimeout(() => falling.current === places && land(), SETTLE_MS * 2);
  };

  return (
    <>
      <ReorderableList
        ref={list}
        data={[...items]}
        // Rows keep the offsets of a drag until they are made anew.
        keyExtractor={({ id }) => `${drops} ${id}`}
        animationDuration={SETTLE_MS}
        contentContainerStyle={[readable, styles.content]}
        onLayout={({ nativeEvent }) => {
          frame.current.height = nativeEvent.layout.height;
        }}
        onReorder={land}
        onDragEnd={(places) => {
          'worklet';
          if (places.from !== places.to) scheduleOnRN(letGo, places);
        }}
        ListHeaderComponent={
          <View
            style={styles.header}
            onLayout={({ nativeEvent }) => {
              frame.current.rowsTop = nativeEvent.layout.height;
            }}
          >
            {header}
          </View>
        }
        renderItem={({ item, index }) => (
          <OrderRow
            name={item.name}
            place={index + 1}
            height={rowHeight}
            isChosen={item.id === chosenId}
            onChoose={() => setChosenId(item.id)}
            onStep={(places) => step(item, places)}
          />
        )}
      />
      <StepBar
        name={chosen?.name}
        canMove={(places) => !!chosen && items[items.indexOf(chosen) + places] !== undefined}
        onStep={(places) => chosen && step(chosen, places)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.sm },
  header: { paddingTop: SPACE.lg, paddingBottom: SPACE.md },
});
