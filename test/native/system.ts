import { EventEmitter } from 'node:events';
import type { AppStateStatus, ColorSchemeName } from 'react-native';

import { MemoryStore } from '@/test/support/MemoryStore';

// The phone's own state and settings, and the modules that report them.

const fresh = () => ({
  store: new MemoryStore(),
  /** Android 13. From level 34, the first reminder brings a question of its own. */
  androidLevel: 33,
  appState: 'active' as AppStateStatus,
  launchLink: null as string | null,
  /** Links and settings pages that the app has handed to the phone. */
  opened: [] as string[],
  theme: 'light' as ColorSchemeName,
  themeOfApp: 'unspecified' as ColorSchemeName,
  uses24hourClock: true,
  timeZone: 'UTC',
});

export const system = fresh();
export const resetSystem = () => Object.assign(system, fresh());
export const systemEvents = new EventEmitter().setMaxListeners(0);

function addEventListener(name: string, listener: () => void) {
  systemEvents.on(name, listener);
  return { remove: () => void systemEvents.off(name, listener) };
}

const open = async (target: string) => void system.opened.push(target);

export const asyncStorage = {
  __esModule: true,
  get default() {
    return system.store;
  },
};

export const appState = {
  addEventListener,
  get currentState() {
    return system.appState;
  },
};

export const linking = {
  addEventListener,
  getInitialURL: async () => system.launchLink,
  getLinkingURL: () => system.launchLink,
  openURL: open,
  sendIntent: open,
  openSettings: () => open('app settings'),
};

export const appearance = {
  getColorScheme: () => (system.themeOfApp === 'unspecified' ? system.theme : system.themeOfApp),
  addChangeListener: (listener: () => void) => addEventListener('appearance', listener),
  setColorScheme(theme: ColorSchemeName) {
    system.themeOfApp = theme;
    systemEvents.emit('appearance', { colorScheme: appearance.getColorScheme() });
  },
};

/** Android sends no event for either setting, so there is none here. */
export const localization = {
  getCalendars: () => [{ uses24hourClock: system.uses24hourClock, timeZone: system.timeZone }],
};

/** The native half of expo-navigation-bar. Its style names the buttons, so `light` is a dark bar. */
export const navigationBar = {
  isDark: false,
  setStyle: async (style: string) => void (navigationBar.isDark = style === 'light'),
  setHidden: async () => undefined,
};
