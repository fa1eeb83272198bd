import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { bringIntoView } from '@/components/layout/bringIntoView';
import { RecycledList, type RecycledListRef } from '@/components/layout/RecycledList';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { useRelay } from '@/hooks/layout/useRelay';
import { useTextScale } from '@/hooks/layout/useTextScale';
import { useToastRoom } from '@/hooks/layout/useToastRoom';
import { layOutGrid } from '@/lib/doors/grid';
import { unitLabel } from '@/lib/format/doorWords';
import type { House } from '@/lib/records/types';
import { themedStyles } from '@/lib/theme/themedStyles';

import { GridRow, type Marking } from './GridRow';

// In points at normal text size.
const CHARACTER_WIDTH = 11;
const CELL_MARGINS = 6;
const ROOMY_CELL = 96;
/** A longer unit takes a second line. */
const LONGEST_LINE = 12;
/** The rows that stay in view above the chosen door when the grid opens. */
const ROWS_ABOVE = 2;
/** Less than a list's usual, since each row here is several doors and every tap has them all look at the records. */
const DRAW_DISTANCE = 120;

interface DoorGridProps extends Marking {
  all: readonly House[];
  shown: readonly House[];
  width: number;
}

export function DoorGrid({ all, shown, width, ...marking }: DoorGridProps): ReactNode {
  const styles = useStyles();
  const scale = useTextScale();
  const toastRoom = useToastRoom();
  const list = useRef<RecycledListRef<readonly House[]>>(null);

  const { rows, columns, cellWidth } = useMemo(() => {
    const room = width - SPACE.sm * 2;
    const longest = all.reduce((most, house) => Math.max(most, unitLabel(house).length), 0);
    const needed = Math.max(
      TOUCH_TARGET,
      Math.min(longest, LONGEST_LINE) * CHARACTER_WIDTH * scale + CELL_MARGINS,
    );
    const grid = layOutGrid(all, shown, Math.max(1, Math.floor(room / needed)));
    return { ...grid, cellWidth: Math.min(room / grid.columns, Math.max(needed, ROOMY_CELL * scale)) };
  }, [all, shown, width, scale]);

  const chosenRow = rows.findIndex((doors) => doors.some(({ id }) => id === marking.chosenId));
  const [openingRow] = useState(chosenRow);
  const shownRow = useRef(openingRow);
  useEffect(() => {
    if (shownRow.current !== chosenRow) bringIntoView(list.current, chosenRow, toastRoom);
    shownRow.current = chosenRow;
  }, [chosenRow, toastRoom]);

  // Drawing the list again would measure all its rows on each tap.
  const relay = useRelay(marking);
  const grid = useMemo(
    () => (
      <RecycledList
        ref={list}
        data={rows}
        drawDistance={DRAW_DISTANCE}
        initialScrollIndex={openingRow > ROWS_ABOVE ? openingRow - ROWS_ABOVE : undefined}
        renderItem={({ item }) => (
          <GridRow doors={item} cellWidth={cellWidth} columns={columns} marking={relay} />
        )}
        contentContainerStyle={{ paddingTop: SPACE.sm, paddingBottom: toastRoom }}
      />
    ),
    [rows, columns, cellWidth, openingRow, toastRoom, relay],
  );
  return (
    <View role={marking.selectedIds ? 'group' : 'radiogroup'} aria-label="Doors" style={styles.grid}>
      {grid}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flex: 1, backgroundColor: colors.surface },
}));
