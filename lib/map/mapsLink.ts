import type { Coordinates } from '@/lib/records/types';

/** About ten centimetres. */
const PIN_DIGITS = 6;

/** Opens the phone's own maps app at one pin or address. The link holds nothing else, and names no website. */
export function mapsLink(where: Coordinates | string, system: string): string {
  const query =
    typeof where === 'string'
      ? encodeURIComponent(where)
      : `${where.lat.toFixed(PIN_DIGITS)},${where.lng.toFixed(PIN_DIGITS)}`;
  return system === 'ios' ? `maps://?q=${query}` : `geo:0,0?q=${query}`;
}
