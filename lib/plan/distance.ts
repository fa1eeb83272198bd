import { formatCount } from '@/lib/format/words';
import type { Coordinates } from '@/lib/records/types';

const EARTH_RADIUS_METRES = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** Along the great circle, by the haversine formula. */
export function metresBetween(a: Coordinates, b: Coordinates): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const halfChord = Math.sqrt(north ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east ** 2);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, halfChord));
}

/** "250 m", "2.2 km" or "14 km". */
export function formatDistance(metres: number): string {
  const toTens = Math.round(metres / 10) * 10;
  if (toTens < 1000) return `${toTens} m`;
  return `${metres < 9950 ? (metres / 1000).toFixed(1) : formatCount(Math.round(metres / 1000))} km`;
}
