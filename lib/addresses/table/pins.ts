import { FIELDS } from '@/lib/records/fields/table';
import type { Coordinates } from '@/lib/records/types';

import { tidy } from '../words/plain';

const DEGREES = /^[+-]?\d{1,3}(?:[.,]\d+)?(?:e[+-]?\d+)?$/i;
const PAIR = /^\(?([+-]?\d{1,3}[.,]\d+)(?: ?[,;] ?| )([+-]?\d{1,3}[.,]\d+)\)?$/;

function degrees(text: string): number {
  const signed = DEGREES.test(text) ? text : tidy(text).replace('−', '-');
  return DEGREES.test(signed) ? Number(signed.replace(',', '.')) : NaN;
}

/** Programs write 0,0 for a house that they could not place. */
export function readPin(latText: string, lngText: string): Coordinates | 'none' | 'unreadable' {
  if (latText === '' && lngText === '') return 'none';
  const lat = degrees(latText);
  const lng = degrees(lngText);
  if (lat === 0 && lng === 0) return 'none';
  const isOnEarth = Math.abs(lat) <= FIELDS.houses.lat.max && Math.abs(lng) <= FIELDS.houses.lng.max;
  return isOnEarth ? { lat, lng } : 'unreadable';
}

/** The halves of "50.9375, 6.9603". */
export function splitPin(text: string): [lat: string, lng: string] {
  const [, lat = text, lng = ''] = PAIR.exec(text) ?? [];
  return [lat, lng];
}
