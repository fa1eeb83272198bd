import type { ReactNode } from 'react';
import { View } from 'react-native';

import { readable } from '@/components/layout/readable';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/lib/theme/themedStyles';

import type { RowShape } from './rowShape';

interface RowFrameProps {
  testID: string;
  shape: RowShape;
  isWarning?: boolean;
  children: ReactNode;
}

/** The margins and the rule that every row of a door list shares. */
export function RowFrame({ testID, shape, isWarning, children }: RowFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.divided, isWarning && styles.warning]}>
      <View style={[readable, styles.content, styles[shape]]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  divided: { borderBottomWidth: 1, borderColor: colors.border },
  warning: { backgroundColor: colors.dangerTint },
  content: { gap: SPACE.xs, paddingVertical: 6 },
  inline: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.md },
  narrow: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  stacked: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.md },
}));
