import { fullAddress } from '@/lib/places/address';

/** An address for a geocoder, which a unit only confuses. Empty without a street. */
export function lookupAddress(place: Parameters<typeof fullAddress>[0]): string {
  if (place.street.name.trim() === '') return '';
  return fullAddress({ ...place, house: { ...place.house, unit: undefined } }).replace(/^[\s,]+/, '');
}
