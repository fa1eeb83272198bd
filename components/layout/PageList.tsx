import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Stack';
import { SPACE } from '@/constants/theme';
import { useFirstFew } from '@/hooks/layout/useFirstFew';
import { useOnAdded } from '@/hooks/layout/useOnAdded';
import { useToastRoom } from '@/hooks/layout/useToastRoom';

import { bringIntoView } from './bringIntoView';
import { readable } from './readable';
import { RecycledList, type RecycledListRef } from './RecycledList';

/** Otherwise a row added at the top would be scrolled out of sight. */
const SHOW_NEW_ROWS = { disabled: true };

interface PageListProps<T> {
  items: readonly T[];
  renderItem: (item: T, index: number) => ReactNode;
  /** Rows are reused only for items of the same type. */
  getItemType?: (item: T) => string;
  /** The items touch, as the rows of one card. */
  isJoined?: boolean;
  /** Scrolls to an item that has been added or restored. */
  revealsAdded?: boolean;
  /** How many rows the screen waits for, if they are slow to draw. The rest follow at once. */
  firstCount?: number;
  onEndReached?: () => void;
  header?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
}

export function PageList<T extends { id: string }>({
  items,
  renderItem,
  getItemType,
  isJoined,
  revealsAdded,
  firstCount,
  onEndReached,
  header,
  empty,
  footer,
}: PageListProps<T>): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + useToastRoom();
  const shown = useFirstFew(items, firstCount);
  const list = useRef<RecycledListRef<T>>(null);
  useOnAdded(items, (added) => revealsAdded && bringIntoView(list.current, items.indexOf(added)));
  return (
    <RecycledList
      ref={list}
      data={shown}
      keyExtractor={({ id }) => id}
      getItemType={getItemType}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      onEndReached={onEndReached}
      renderItem={({ item, index }) => (
        <View style={[readable, !isJoined && styles.spaced]}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={
        <Column gap="md" style={[readable, styles.top, !!header && styles.spaced]}>
          {header}
        </Column>
      }
      ListFooterComponent={
        <Column gap="md" style={[readable, { paddingBottom }]}>
          {items.length === 0 && empty}
          {footer}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: SPACE.lg },
  spaced: { paddingBottom: SPACE.md },
});
