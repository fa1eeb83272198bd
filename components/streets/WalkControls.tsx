import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { readable } from '@/components/layout/readable';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChoiceField, Choices } from '@/components/ui/Choices';
import { SPACE } from '@/constants/theme';
import type { WalkingOrder } from '@/lib/records/preferences';
import { closeSheet, openSheet } from '@/lib/stores/overlay.store';

const FILTERS: Record<WalkingOrder['filter'], string> = {
  all: 'All',
  to_do: 'To do',
  not_at_home: 'Not at home',
};
const SIDES: Record<WalkingOrder['side'], string> = { both: 'Both sides', odd: 'Odd', even: 'Even' };
const DIRECTIONS = { forward: 'Forward', reversed: 'Reversed' };

interface WalkControlsProps {
  order: WalkingOrder;
  onChoose: (change: Partial<WalkingOrder>) => void;
}

function OrderChoices({ order: opening, onChoose }: WalkControlsProps): ReactNode {
  const [order, setOrder] = useState(opening);
  const choose = (change: Partial<WalkingOrder>): void => {
    setOrder({ ...order, ...change });
    onChoose({ ...order, ...change });
  };
  return (
    <>
      <ChoiceField
        grow
        label="Side"
        options={SIDES}
        value={order.side}
        onChange={(side) => choose({ side })}
      />
      <ChoiceField
        grow
        label="Direction"
        options={DIRECTIONS}
        value={order.reversed ? 'reversed' : 'forward'}
        onChange={(direction) => choose({ reversed: direction === 'reversed' })}
      />
      <Button label="Done" onPress={closeSheet} />
    </>
  );
}

export function WalkControls({ order, onChoose }: WalkControlsProps): ReactNode {
  const { filter, side, reversed } = order;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[readable, styles.scroller]}
      contentContainerStyle={styles.controls}
    >
      <View>
        <Choices
          isChrome
          label="Show"
          options={FILTERS}
          value={filter}
          onChange={(chosen) => onChoose({ filter: chosen })}
        />
      </View>
      <Chip
        isChrome
        glyph="order"
        label={side === 'both' ? 'Both' : SIDES[side]}
        aria-label={`Walking order: ${SIDES[side]}, ${reversed ? 'reversed' : 'forward'}`}
        isOn={side !== 'both' || reversed}
        onPress={() =>
          openSheet({ title: 'Walking order', content: <OrderChoices order={order} onChoose={onChoose} /> })
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { paddingHorizontal: 0 },
  controls: { flexGrow: 1, justifyContent: 'space-between', gap: SPACE.xs, paddingHorizontal: SPACE.sm },
});
