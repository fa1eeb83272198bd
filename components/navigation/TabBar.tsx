import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/layout/BottomBar';
import { readable } from '@/components/layout/readable';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';

export const TABS: readonly { name: string; label: string; glyph: Glyph }[] = [
  { name: 'index', label: 'Territories', glyph: 'territories' },
  { name: 'return-visits', label: 'Return Visits', glyph: 'returnVisits' },
  { name: 'map', label: 'Map', glyph: 'map' },
  { name: 'settings', label: 'Settings', glyph: 'settings' },
];

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const current = state.routes[state.index]?.name;
  return (
    <BottomBar>
      <View role="tablist" style={[readable, styles.tabs]}>
        {TABS.map(({ name, label, glyph }) => {
          const color = name === current ? 'brand' : 'quiet';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === current}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon glyph={glyph} size={22} color={color} />
              <Text size="caption" weight="semibold" color={color} isChrome>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: 0 },
  tab: { flexGrow: 1, minWidth: 54, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
});
