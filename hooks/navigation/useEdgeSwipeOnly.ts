import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** From iOS 26, a drag to the right anywhere goes back, even on a map. On this screen it must start at the edge. */
export function useEdgeSwipeOnly(): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
}
