import type { Coordinates } from '@/lib/records/types';

import type { Permission } from './permission';

export interface LocationService {
  permission(): Promise<Permission>;
  /** Asks for permission if need be. Never rejects or hangs. */
  currentPosition(): Promise<Coordinates | 'denied' | 'unavailable'>;
}

/** Null when nothing is found, the phone is offline or it takes too long. Never rejects. */
export type AddressLookup = (addressText: string) => Promise<Coordinates | null>;
