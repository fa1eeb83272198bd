import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLook } from '@/lib/theme/useLook';

/** The page's ground, clear of a notch at either side. Headers and bars see to the top and bottom. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { left, right } = useSafeAreaInsets();
  const backgroundColor = useLook().colors.background;
  return <View style={{ flex: 1, paddingLeft: left, paddingRight: right, backgroundColor }}>{children}</View>;
}
