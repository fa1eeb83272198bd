import type { Coordinates } from '@/lib/records/types';

import type { Permission } from './permission';

export interface LocationService {
  permission(): Promise<Permission>;
  /** Asks for permission if need be. Never rejects or hangs. */
  currentPosition(): Promise<Coordinates | 'denied' | 'unavailable'>;
  /** Opens the page of the phone's Settings where location is allowed. */
  openSettings(): Promise<void>;
  /** Whether looking up an address needs the permission too. */
  isNeededForLookup: boolean;
}

/** Null when nothing is found, the phone is offline or it takes too long. Never rejects. */
export type AddressLookup = (addressText: string) => Promise<Coordinates | null>;
