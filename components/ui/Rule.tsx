import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/lib/theme/themedStyles';

export function Rule(): ReactNode {
  return <View style={useStyles().rule} />;
}

const useStyles = themedStyles((colors) => ({ rule: { height: 1, backgroundColor: colors.border } }));
