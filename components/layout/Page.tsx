import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { readable } from './readable';

/** A short scrolling page. Lists that can grow use `PageList`. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[readable, styles.content]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md, paddingVertical: SPACE.lg } });
