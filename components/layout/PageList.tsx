import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Stack';
import { SPACE } from '@/constants/theme';
import { useFirstFew } from '@/hooks/layout/useFirstFew';

import { readable } from './readable';
import { RecycledList } from './RecycledList';

/** Otherwise a row added at the top would be scrolled out of sight. */
const SHOW_NEW_ROWS = { disabled: true };

interface PageListProps<T> {
  items: readonly T[];
  renderItem: (item: T, index: number) => ReactNode;
  /** The items touch, as the rows of one card. */
  isJoined?: boolean;
  header?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
}

export function PageList<T extends { id: string }>({
  items,
  renderItem,
  isJoined,
  header,
  empty,
  footer,
}: PageListProps<T>): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;
  const shown = useFirstFew(items);
  return (
    <RecycledList
      data={shown}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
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
