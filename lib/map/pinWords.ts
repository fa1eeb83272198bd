import type { Coordinates } from '@/lib/records/types';

export const PIN_FAILURES = {
  not_found: 'Address not found or offline',
  unavailable: 'Your exact location could not be found',
  denied: 'Location is off for Doorbook',
};

export type PinFailure = keyof typeof PIN_FAILURES;
export type PinResult = Coordinates | PinFailure;

/** A pin, with words for where it came from, such as "where you are". */
export interface NamedPin extends Coordinates {
  where: string;
}

/** Says where a pin is, by the first of the known places that it lies on. */
export function describePin(pin: Coordinates | undefined, known: readonly (NamedPin | undefined)[]): string {
  if (!pin) return 'No pin yet';
  return `Pinned ${known.find((place) => place?.lat === pin.lat && place.lng === pin.lng)?.where ?? 'on the map'}`;
}
