import { usePanelIsOpen, useSwitches } from '@/dev/switches';
import type { AddressLookup, LocationService } from '@/lib/services/location';
import { fixedLookup } from '@/test/support/fixedLookup';

const HERE = { lat: 51.5025, lng: -0.098 };
const SLOW_LOOKUP_MS = 5000;

export const fixedLocation: LocationService = {
  permission: async () => (useSwitches.getState().denyLocation ? 'denied' : 'granted'),
  currentPosition: async () => (useSwitches.getState().denyLocation ? 'denied' : HERE),
  openSettings: async () => usePanelIsOpen.setState(true),
  isNeededForLookup: false,
};

export const switchedLookup: AddressLookup = async (addressText) => {
  const { offline, slowLookup } = useSwitches.getState();
  if (slowLookup) await new Promise((resolve) => setTimeout(resolve, SLOW_LOOKUP_MS));
  return offline || !navigator.onLine ? null : fixedLookup(addressText);
};
