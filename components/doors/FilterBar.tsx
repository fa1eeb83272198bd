import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { readable } from '@/components/layout/readable';
import { Choices } from '@/components/ui/Choices';
import { SPACE } from '@/constants/theme';

interface FilterBarProps<T extends string> {
  options: Readonly<Record<T, string>>;
  value: T;
  /** Also called for the filter that is already on, which tidies the list. */
  onChoose: (filter: T) => void;
  /** At the far end. */
  children?: ReactNode;
}

export function FilterBar<T extends string>({
  onChoose,
  children,
  ...choices
}: FilterBarProps<T>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[readable, styles.scroller]}
      contentContainerStyle={styles.controls}
    >
      <View>
        <Choices isChrome label="Show" onChange={onChoose} {...choices} />
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { paddingHorizontal: 0 },
  controls: { flexGrow: 1, justifyContent: 'space-between', gap: SPACE.xs, paddingHorizontal: SPACE.sm },
});
