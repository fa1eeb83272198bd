import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE, TYPE } from '@/constants/theme';
import { useDoor, type Door } from '@/hooks/doors/useDoor';
import type { BeginSelecting } from '@/hooks/doors/useSelection';
import { useTextScale } from '@/hooks/layout/useTextScale';
import { goTo } from '@/hooks/navigation/go';
import { isToDo } from '@/lib/doors/status';
import { statusLabel } from '@/lib/format/words';
import { houseLabel } from '@/lib/places/address';
import type { House } from '@/lib/records/types';

import { HouseButtons } from './HouseButtons';
import { fitsOnTile, NumberTile } from './NumberTile';
import { RowFrame } from './RowFrame';
import type { RowShape } from './rowShape';
import { StatusChip } from './StatusChip';
import { STATUS_TONES } from './statusTones';
import { Tick } from './Tick';
import { TimeMarks } from './TimeMarks';

export interface RowProps {
  shape: RowShape;
  /** Undefined unless doors are being selected. */
  isSelected: boolean | undefined;
  onSelect: BeginSelecting;
}

interface DoorRowProps extends RowProps {
  house: House;
  showsTries?: boolean;
}

/** The chip and two lines. Room for all is always kept, so that no change of status resizes the row. */
const STATUS_LINES = 3;
const STATUS_GAPS = 8;

function Words({ line, mark }: Pick<Door, 'line' | 'mark'>): ReactNode {
  if (!line && !mark) return null;
  const marked = mark && (
    <Text size="caption" weight="semibold" color="brand">
      {mark}
    </Text>
  );
  // Text that could be lost comes first, in case the end is cut off.
  const [first, second] = mark === 'Note' ? [line, marked] : [marked, line];
  return (
    <Text size="caption" color="secondary" numberOfLines={STATUS_LINES - 1}>
      {first}
      {first && second && ' · '}
      {second}
    </Text>
  );
}

export const DoorRow = memo(function DoorRow({
  house,
  shape,
  showsTries,
  isSelected,
  onSelect,
}: DoorRowProps): ReactNode {
  const { id, number, unit, doNotCall } = house;
  const minHeight = TYPE.caption.lineHeight * useTextScale() * STATUS_LINES + STATUS_GAPS;
  const door = useDoor(house, showsTries);
  if (!door) return null;

  const { summary, mark, timesTried } = door;
  // Left to wrap by itself, a narrow row's line would break inside its date.
  const line = shape === 'narrow' && !mark && !timesTried ? door.line.replace(/ · |(:) /, '$1\n') : door.line;
  const label = houseLabel(house);
  const title = fitsOnTile(number) ? unit && `Unit ${unit}` : label;
  const tile = fitsOnTile(number) ? number : (unit ?? number);
  const isSelecting = isSelected !== undefined;
  const select = (): void => onSelect([house]);
  const behaviour = isSelecting
    ? ({ role: 'checkbox', 'aria-checked': isSelected, disabled: doNotCall, onPress: select } as const)
    : { onPress: () => goTo('/house/[id]', { id }), onLongPress: select };

  return (
    <RowFrame testID={`door-${label}`} shape={shape} isWarning={doNotCall}>
      <Touchable
        aria-label={`House ${label}: ${statusLabel(summary)}`}
        accessibilityHint={door.hint}
        style={styles.door}
        {...behaviour}
      >
        <NumberTile number={tile} glyph={unit ? 'flats' : 'house'} tone={STATUS_TONES[summary.status]} />
        <Column fill>
          {title && (
            <Text size="small" weight="semibold" style={styles.title}>
              {title}
            </Text>
          )}
          <View style={[styles.status, !title && styles.alone, { minHeight }]}>
            {!timesTried && <StatusChip summary={summary} />}
            <Words line={line} mark={mark} />
            {timesTried && <TimeMarks tried={timesTried} />}
          </View>
        </Column>
        {isSelecting && !doNotCall && <Tick isOn={isSelected} />}
      </Touchable>
      {!isSelecting && (
        <HouseButtons house={house} door={label} shape={shape} isQuiet={!isToDo(summary.status)} />
      )}
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  door: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  // Balances the spare line beneath.
  title: { paddingTop: SPACE.md },
  status: { alignItems: 'flex-start', gap: 2, paddingTop: 2 },
  alone: { justifyContent: 'center' },
});
