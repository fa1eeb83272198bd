import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { readable } from '@/components/layout/readable';
import { SPACE, TOUCH_TARGET, TYPE } from '@/constants/theme';
import { useServices } from '@/hooks/phone/useServices';
import { useLook } from '@/lib/theme/useLook';

import { MoveBar } from './MoveBar';
import { OrderRow } from './OrderRow';

const GAP = SPACE.sm;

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
  const { announce, haptics } = useServices();
  const rowHeight = Math.max(TOUCH_TARGET, TYPE.body.lineHeight * useLook().fontScale * 2) + SPACE.sm;
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const frame = useRef({ height: 0, rowsTop: 0 });
  const [chosenId, setChosenId] = useState<string>();
  const chosen = items.find(({ id }) => id === chosenId);

  const move = (item: Named | undefined, places: number): void => {
    const to = items.findIndex(({ id }) => id === item?.id) + places;
    if (!item || !items[to] || places === 0) return;
    onMove(item.id, places);
    announce(`${item.name} is now ${to + 1} of ${items.length}`);
  };

  const step = (item: Named, places: number): void => {
    move(item, places);
    const middle = frame.current.rowsTop + (items.indexOf(item) + places + 0.5) * (rowHeight + GAP);
    scroller.current?.scrollTo({ y: Math.max(0, middle - frame.current.height / 2) });
  };

  return (
    <>
      <Animated.ScrollView
        ref={scroller}
        contentContainerStyle={[readable, styles.content]}
        onLayout={({ nativeEvent }) => {
          frame.current.height = nativeEvent.layout.height;
        }}
      >
        {header}
        <View
          role="radiogroup"
          aria-label="Row to move"
          onLayout={({ nativeEvent }) => {
            frame.current.rowsTop = nativeEvent.layout.y;
          }}
        >
          <Sortable.Grid
            customHandle
            data={[...items]}
            rowGap={GAP}
            overDrag="vertical"
            activeItemScale={1.02}
            inactiveItemOpacity={1}
            dragActivationDelay={0}
            scrollableRef={scroller}
            onDragStart={() => haptics.tick()}
            onDragEnd={({ fromIndex, toIndex }) => move(items[fromIndex], toIndex - fromIndex)}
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
        </View>
      </Animated.ScrollView>
      <MoveBar
        name={chosen?.name}
        canMove={(places) => !!chosen && items[items.indexOf(chosen) + places] !== undefined}
        onStep={(places) => chosen && step(chosen, places)}
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md, paddingVertical: SPACE.lg } });
