import { createContext, type ComponentType } from 'react';

import type { ClockSettings } from '@/lib/format/dates';

import type { DateInputProps } from './dateInput';
import type { FileService, SafetyCopy } from './files';
import type { KeyValueStore } from './keyValue';
import type { AddressLookup, LocationService } from './location';
import type { Cipher, OwnerCheck, SecretStore } from './locks';
import type { MapCanvasProps } from './map';
import type { ReminderService } from './reminders';

/** Everything native that the app uses. An entry point hands these in. */
export interface Services {
  store: KeyValueStore;
  safetyCopy?: SafetyCopy;
  secrets: SecretStore;
  cipher: Cipher;
  checkOwner: OwnerCheck;
  /** Keeps the screen out of the phone's app switcher. Returns how to stop. */
  hideInSwitcher: () => () => void;
  newId: () => string;
  files: FileService;
  reminders: ReminderService;
  location: LocationService;
  lookup: AddressLookup;
  /** Hands a link to another of the phone's apps, such as its dialler or maps. Rejects if none takes it. */
  openLink: (url: string) => Promise<void>;
  haptics: { tick(): void; alarm(): void };
  /** Says something through the screen reader, if one is on. */
  announce: (message: string) => void;
  /** Android sends no event when these change, so they are read again each minute and on each return. */
  readClockSettings: () => ClockSettings;
  useIsOnline: () => boolean;
  /** The system's text size, where 1 is normal. */
  useFontScale: () => number;
  /** Absent in a build without a map key. */
  MapCanvas?: ComponentType<MapCanvasProps>;
  DateInput: ComponentType<DateInputProps>;
}

export const ServicesContext = createContext<Services | undefined>(undefined);
