import type { Coordinates } from '@/lib/records/types';
import type { AddressLookup } from '@/lib/services/location';

const KNOWN_STREETS: Record<string, Coordinates> = {
  'elm street': { lat: 51.501, lng: -0.101 },
  'harbour road': { lat: 51.504, lng: -0.095 },
  'mill road': { lat: 51.498, lng: -0.108 },
};

/** Finds three streets, with each house a little further along, and nothing else. */
export const fixedLookup: AddressLookup = async (addressText) => {
  const street = Object.entries(KNOWN_STREETS).find(([name]) =>
    addressText.toLowerCase().includes(name),
  )?.[1];
  return street
    ? { lat: street.lat, lng: street.lng + ((parseInt(addressText, 10) || 0) % 100) * 0.0002 }
    : null;
};
