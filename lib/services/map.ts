import type { Coordinates } from '@/lib/records/types';

export interface MapPin extends Coordinates {
  id: string;
  /** Names the pin when it is tapped, and to screen readers. */
  label: string;
  color: string;
}

export interface MapCanvasProps {
  pins: readonly MapPin[];
  /** The places to have in view at first. */
  frame: readonly Coordinates[];
  /** Draw the pins over a blank background. */
  blank: boolean;
  dark: boolean;
  onPressPin?: (id: string) => void;
  onPressMap: (place: Coordinates) => void;
  /** Whether tiles are arriving, where the map can tell. */
  onTiles: (arrived: boolean) => void;
}
