import { fullAddress } from '@/lib/places/address';
import { isPlaceholder } from '@/lib/places/otherCalls';

/** An address for a geocoder, which a unit only confuses. Empty for someone with no address. */
export function lookupAddress(place: Parameters<typeof fullAddress>[0]): string {
  if (place.street.name.trim() === '' || isPlaceholder(place.house)) return '';
  return fullAddress({ ...place, house: { ...place.house, unit: undefined } }).replace(/^[\s,]+/, '');
}
