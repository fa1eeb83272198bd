import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/theme';
import { useToastRoom } from '@/hooks/layout/useToastRoom';

import { readable } from './readable';

/** A short scrolling page. Lists that can grow use `PageList`. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + useToastRoom();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[readable, styles.content, { paddingBottom }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md, paddingTop: SPACE.lg } });
