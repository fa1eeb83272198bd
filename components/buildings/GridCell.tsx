import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { STATUS_TONES } from '@/components/doors/statusTones';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TYPE } from '@/constants/theme';
import { useNoteMark, useSummary } from '@/hooks/doors/useDoor';
import type { BeginSelecting } from '@/hooks/doors/useSelection';
import { useTextScale } from '@/hooks/layout/useTextScale';
import { unitLabel } from '@/lib/format/doorWords';
import { statusLabel } from '@/lib/format/words';
import type { House, HouseStatus } from '@/lib/records/types';
import { themedStyles } from '@/lib/theme/themedStyles';
import { useLook } from '@/lib/theme/useLook';

/** So that no status is told by its colour alone. */
const STATUS_GLYPHS: Partial<Record<HouseStatus, Glyph>> = {
  contacted: 'check',
  return_visit: 'person',
  do_not_call: 'doNotCall',
};

interface GridCellProps {
  house: House;
  width: number;
  /** It is the chosen door or, while selecting, one of those selected. */
  isMarked: boolean;
  isSelecting: boolean;
  onChoose: (house: House) => void;
  onSelect: BeginSelecting;
}

export const GridCell = memo(function GridCell({
  house,
  width,
  isMarked,
  isSelecting,
  onChoose,
  onSelect,
}: GridCellProps): ReactNode {
  const styles = useStyles();
  const { colors } = useLook();
  const markHeight = TYPE.caption.lineHeight * useTextScale();
  const summary = useSummary(house.id);
  const note = useNoteMark(house);
  if (!summary) return null;

  const { status, notAtHomeCount } = summary;
  const isSelected = isSelecting && isMarked;
  const tone = STATUS_TONES[status];
  const ink = isSelected ? ({ color: 'onBrand' } as const) : { tone };
  const glyph = STATUS_GLYPHS[status];
  const select = (): void => onSelect([house]);
  const behaviour = isSelecting
    ? ({ role: 'checkbox', disabled: house.doNotCall, onPress: select } as const)
    : ({ role: 'radio', onPress: () => onChoose(house), onLongPress: select } as const);

  return (
    <Touchable
      aria-label={`${unitLabel(house)}: ${statusLabel(summary)}`}
      aria-checked={isMarked}
      accessibilityHint={note}
      style={[styles.cell, { width }, isMarked && !isSelecting && styles.chosen]}
      {...behaviour}
    >
      <View
        style={[styles.tile, { backgroundColor: isSelected ? colors.brandFill : colors.tones[tone].fill }]}
      >
        <Text centered weight="bold" {...ink}>
          {unitLabel(house)}
        </Text>
        <View style={{ height: markHeight }}>
          {glyph && <Icon glyph={glyph} size={markHeight - 2} {...ink} />}
          {status === 'not_at_home' && (
            <Text size="caption" weight="semibold" {...ink}>
              ×{notAtHomeCount}
            </Text>
          )}
        </View>
        {note && <View style={styles.note} />}
      </View>
    </Touchable>
  );
});

const RING = 2.5;

const useStyles = themedStyles((colors) => ({
  // The ring's room is also the gap between tiles, so the whole width can be tapped.
  cell: { borderWidth: RING, borderColor: 'transparent', borderRadius: RADIUS.control + RING },
  chosen: { borderColor: colors.brand },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  note: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    width: 6,
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
  },
}));
