import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';
import { noteTap, useOverlayStore } from '@/lib/stores/overlay.store';

/** Notes where each touch begins, without taking it. */
export function watchTap({ nativeEvent }: GestureResponderEvent): false {
  noteTap(nativeEvent);
  return false;
}

/** Covers only the spot just tapped, so a quick, deliberate tap elsewhere still counts. */
export function TapShield(): ReactNode {
  const at = useOverlayStore(({ shieldAt }) => shieldAt);
  if (!at) return null;
  return (
    <View
      testID="tap-shield"
      collapsable={false}
      style={[styles.shield, { left: at.pageX, top: at.pageY }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: TOUCH_TARGET * 2, height: TOUCH_TARGET * 2, margin: -TOUCH_TARGET },
});
