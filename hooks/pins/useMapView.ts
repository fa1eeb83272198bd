import { useMemo, useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';

import { cameraAround, keepingInView, zoomedBy, type Camera, type Size } from '@/lib/map/camera';
import type { Coordinates } from '@/lib/records/types';

export interface MapView {
  camera: Camera;
  size: Size;
  /** It no longer follows the places that it was given. */
  hasMoved: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
  moveTo: (camera: Camera) => void;
  zoomBy: (steps: number) => void;
  /** Holds the map still, except to keep this place in view as the map shrinks or zooms. */
  holdOn: (place: Coordinates) => void;
  showAll: () => void;
}

/** Where a map looks: at all of `places`, until it is moved. It outlives the map itself, which comes and goes. */
export function useMapView(places: readonly Coordinates[]): MapView {
  const [size, setSize] = useState<Size>(() => Dimensions.get('window'));
  const [moved, setMoved] = useState<{ camera: Camera; held?: Coordinates }>();
  const framing = useMemo(() => cameraAround(places, size), [places, size]);
  const own = useMemo(
    () => (moved?.held ? keepingInView(moved.camera, moved.held, size) : moved?.camera),
    [moved, size],
  );
  const camera = own ?? framing;

  return {
    camera,
    size,
    hasMoved: moved !== undefined,
    onLayout: ({
      nativeEvent: {
        layout: { width, height },
      },
    }) => {
      // A hidden screen has no size.
      if (width > 0 && (width !== size.width || height !== size.height)) setSize({ width, height });
    },
    moveTo: (next) => setMoved({ camera: next }),
    zoomBy: (steps) => setMoved({ ...moved, camera: zoomedBy({ ...camera, ...moved?.held }, steps) }),
    holdOn: ({ lat, lng }) => setMoved({ camera, held: { lat, lng } }),
    showAll: () => setMoved(undefined),
  };
}
