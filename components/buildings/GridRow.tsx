import { createContext, memo, useContext, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { House } from '@/lib/records/types';

import { GridCell } from './GridCell';

export interface Marking extends Pick<ComponentProps<typeof GridCell>, 'onChoose' | 'onSelect'> {
  chosenId: string | undefined;
  selectedIds: ReadonlySet<string> | undefined;
}

interface GridRowProps {
  doors: readonly House[];
  cellWidth: number;
  columns: number;
}

/** Reaches the rows without passing through the list, which would measure them all again on each tap. */
export const MarkingContext = createContext<Marking | undefined>(undefined);

const Cells = memo(function Cells({
  doors,
  cellWidth,
  columns,
  chosenId,
  selectedIds,
  ...handlers
}: GridRowProps & Marking): ReactNode {
  return (
    <View style={[styles.row, { width: cellWidth * columns }]}>
      {doors.map((house, column) => (
        <GridCell
          key={column}
          house={house}
          width={cellWidth}
          isMarked={selectedIds ? selectedIds.has(house.id) : house.id === chosenId}
          isSelecting={selectedIds !== undefined}
          {...handlers}
        />
      ))}
    </View>
  );
});

/** Draws its cells again only when the chosen door enters, leaves or moves within it. */
export function GridRow(row: GridRowProps): ReactNode {
  const marking = useContext(MarkingContext);
  const chosen = row.doors.find(({ id }) => id === marking?.chosenId);
  return marking && <Cells {...row} {...marking} chosenId={chosen?.id} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignSelf: 'center' } });
