import { useState, type ReactNode } from 'react';

import { FilterBar } from '@/components/doors/FilterBar';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChoiceField } from '@/components/ui/Choices';
import { SIDE_LABELS } from '@/lib/format/words';
import type { WalkingOrder } from '@/lib/records/walk';
import { closeSheet, openSheet } from '@/lib/stores/overlay.store';

const FILTERS: Record<WalkingOrder['filter'], string> = {
  all: 'All',
  to_do: 'To do',
  not_at_home: 'Not at home',
};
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
        options={SIDE_LABELS}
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

/** A building has no sides, so there the arrow turns the order round at once. */
export function WalkControls({
  order,
  onChoose,
  hasSides,
}: WalkControlsProps & { hasSides?: boolean }): ReactNode {
  const { filter, side, reversed } = order;
  const direction = reversed ? 'reversed' : 'forward';
  const arrow = hasSides
    ? {
        label: side === 'both' ? 'Both' : SIDE_LABELS[side],
        'aria-label': `Walking order: ${SIDE_LABELS[side]}, ${direction}`,
        onPress: () =>
          openSheet({ title: 'Walking order', content: <OrderChoices order={order} onChoose={onChoose} /> }),
      }
    : {
        label: '',
        'aria-label': `Walking order: ${direction}`,
        onPress: () => onChoose({ reversed: !reversed }),
      };

  return (
    <FilterBar options={FILTERS} value={filter} onChoose={(chosen) => onChoose({ filter: chosen })}>
      <Chip
        isChrome
        glyph={reversed ? 'arrowUp' : 'arrowDown'}
        isOn={side !== 'both' || reversed}
        {...arrow}
      />
    </FilterBar>
  );
}
