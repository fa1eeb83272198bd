import {
  Children,
  createElement,
  isValidElement,
  useEffect,
  useImperativeHandle,
  useState,
  type Ref,
} from 'react';
import { Platform } from 'react-native';
import type { MapViewProps, Region } from 'react-native-maps';

// react-native-maps 1.27, as its source behaves.

export const PROVIDER_GOOGLE = 'google';
export const Marker = 'Marker';
export const Polyline = 'Polyline';

const atFirst = () => ({
  /** Whether a new map gets as far as saying that it is ready. */
  getsReady: true,
  /** The regions that a ready map has been sent to. */
  moves: [] as Region[],
  /** Android overwrites its record of a child when another is put before it, and can then never remove it. */
  strandedChildren: 0,
});

export const nativeMap = atFirst();

export function resetNativeMap() {
  Object.assign(nativeMap, atFirst());
}

export default function MapView({
  ref,
  children,
  onMapReady,
  ...props
}: MapViewProps & { ref?: Ref<unknown> }) {
  const [isReady, setIsReady] = useState(false);
  const [mounted] = useState<unknown[]>([]);
  const becomeReady = () => {
    setIsReady(true);
    onMapReady?.();
  };
  useImperativeHandle(ref, () => ({
    animateToRegion: (region: Region) => isReady && nativeMap.moves.push(region),
  }));

  useEffect(() => {
    // iOS is ready once tiles start to draw, and a map of no type has none.
    const drawsTiles = Platform.OS === 'android' || props.mapType !== 'none';
    if (!isReady && nativeMap.getsReady && drawsTiles) void Promise.resolve().then(becomeReady);
    if (!isReady) return;

    const keys = Children.toArray(children).map((child) => isValidElement(child) && child.key);
    const kept = mounted.filter((key) => keys.includes(key as string));
    nativeMap.strandedChildren += kept.filter((key, index) => keys[index] !== key).length;
    mounted.splice(0, Infinity, ...keys);
  });

  return createElement(
    'MapView',
    { ...props, testID: 'native-map', onMapReady: becomeReady },
    isReady && children,
  );
}
