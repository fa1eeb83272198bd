import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TopBar } from '@/components/layout/TopBar';
import { Chip } from '@/components/ui/Chip';
import { Choices } from '@/components/ui/Choices';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { SPACE } from '@/constants/theme';
import { useChromeWidth } from '@/hooks/layout/useChromeWidth';
import { counted } from '@/lib/format/words';
import { formatDistance } from '@/lib/plan/distance';
import type { PlanOrder, Stop } from '@/lib/plan/stops';

const ORDERS: Record<PlanOrder, string> = { time: 'By time', shortest: 'Shortest way' };
const MOVE = { glyph: 'returnVisits', label: 'Move' } as const;
const CANCEL = { glyph: 'close', label: 'Cancel' } as const;
const WIDTH_FOR_THREE_CHIPS = 310;
const WIDTH_WITH_GLYPH = 330;

function summaryOf(stops: readonly Stop[]): string {
  const metres = stops.reduce((sum, stop) => sum + (stop.metres ?? 0), 0);
  return counted(stops.length, 'call') + (metres > 0 ? ` · ${formatDistance(metres)} in straight lines` : '');
}

interface PlanTopBarProps {
  title: string;
  stops: readonly Stop[];
  order: PlanOrder;
  isChoosing: boolean;
  onOrder: (order: PlanOrder) => void;
  onToggleChoosing: () => void;
}

export function PlanTopBar({
  title,
  stops,
  order,
  isChoosing,
  onOrder,
  onToggleChoosing,
}: PlanTopBarProps): ReactNode {
  const width = useChromeWidth();
  const isNarrow = width < WIDTH_FOR_THREE_CHIPS;
  const move = { ...(isChoosing ? CANCEL : MOVE), onPress: onToggleChoosing };
  return (
    <TopBar title={title} subtitle={summaryOf(stops)} action={isNarrow && <IconButton {...move} />}>
      <Row spread style={styles.controls}>
        <Choices isChrome label="Order" options={ORDERS} value={order} onChange={onOrder} />
        {!isNarrow && <Chip isChrome {...move} glyph={width < WIDTH_WITH_GLYPH ? undefined : move.glyph} />}
      </Row>
    </TopBar>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: SPACE.lg } });
