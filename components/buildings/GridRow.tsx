import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { House } from '@/lib/records/types';

import { GridCell } from './GridCell';

export interface Marking extends Pick<ComponentProps<typeof GridCell>, 'onChoose' | 'onSelect'> {
  chosenId: string;
  selectedIds: ReadonlySet<string> | undefined;
}

interface GridRowProps {
  doors: readonly House[];
  cellWidth: number;
  columns: number;
  marking: StoreApi<Marking>;
}

/** It is drawn again only when the chosen door enters, leaves or moves within it. */
export function GridRow({ doors, cellWidth, columns, marking }: GridRowProps): ReactNode {
  const { chosenId, selectedIds, ...handlers } = useStore(
    marking,
    useShallow((all) => ({ ...all, chosenId: doors.find(({ id }) => id === all.chosenId)?.id })),
  );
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
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignSelf: 'center' } });
