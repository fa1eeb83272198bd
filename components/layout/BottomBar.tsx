import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { keepToastsAbove } from '@/lib/stores/toast.store';
import { themedStyles } from '@/lib/theme/themedStyles';

interface BottomBarProps {
  /** A toast may cover this bar, instead of floating above it. */
  isToastDock?: boolean;
  children: ReactNode;
}

export function BottomBar({ isToastDock, children }: BottomBarProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused || isToastDock) return undefined;
    return keepToastsAbove(height);
  }, [isFocused, isToastDock, height]);

  return (
    <View
      style={[styles.bar, { paddingBottom }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
