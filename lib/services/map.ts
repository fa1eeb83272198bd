import type { ComponentType } from 'react';

import type { Camera, Size } from '@/lib/map/camera';
import type { Coordinates } from '@/lib/records/types';

export interface MapPin extends Coordinates {
  id: string;
  /** Names the pin to screen readers. */
  label: string;
  color: string;
  /** A count, or a place in the day's order. */
  text?: string;
  /** `position` is where the user is, and cannot be pressed. */
  variant?: 'chosen' | 'position';
}

/** `unready` is a map that has not started in good time, and so draws no pins either. */
export type MapTrouble = 'no_tiles' | 'unready';

export interface MapCanvasProps {
  pins: readonly MapPin[];
  /** Draws a pin, centred on its place. */
  PinFace: ComponentType<{ pin: MapPin }>;
  /** A dotted line through these places. */
  route?: { places: readonly Coordinates[]; color: string };
  /** Where to look. The map follows it as it changes. */
  camera: Camera;
  size: Size;
  /** Read once: Android takes the style only as the map is made. */
  dark: boolean;
  /** The user has finished panning or zooming. */
  onMove: (camera: Camera) => void;
  onPressPin?: (id: string) => void;
  onPressMap?: (place: Coordinates) => void;
  onTrouble: (trouble: MapTrouble | undefined) => void;
}
