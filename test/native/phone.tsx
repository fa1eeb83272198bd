import { render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import {
  AppRegistry,
  BackHandler,
  DeviceEventEmitter,
  Dimensions,
  Platform,
  StyleSheet,
  View,
  type AppStateStatus,
  type MeasureLayoutOnSuccessCallback,
} from 'react-native';

import { storeRecords } from '@/dev/samples/storeRecords';
import type { RecordLists } from '@/lib/records/types';
import { nextId, openReady } from '@/test/support/repository';

import { disk } from './fileSystem';
import { resetSecurity } from './locks';
import { resetNativeMap } from './maps';
import { resetCentre } from './notifications';
import { resetSystem, system, systemEvents } from './system';
import { settle } from './user';

// What a phone does to the app. A test file that imports this gets a new phone for each test.

/** A Thursday morning. The clock moves only as the user acts or waits. */
export const NOW = '2027-01-07T10:00:00.000Z';
export const isAndroid = Platform.OS === 'android';

const ROW_HEIGHT = 80;

let App: ComponentType;

async function mount() {
  render(<App />);
  await settle();
}

/** Runs index.tsx with fresh modules, over whatever the phone holds, these records and the link that opened it. */
export async function launch(records?: Partial<RecordLists>, link: string | null = null) {
  if (records) await storeRecords(system.store, records, nextId);
  Object.assign(system, { launchLink: link, appState: 'active', themeOfApp: 'unspecified' });
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual<() => void>('@/index')();
  App = register.mock.lastCall![1]();
  await mount();
}

/** Ends the process without warning: nothing that it does from here on reaches the store. */
export function kill() {
  system.store = system.store.afterRestart();
  if (!screen.isDetached) screen.unmount();
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  systemEvents.removeAllListeners();
}

export async function relaunch(link?: string) {
  kill();
  await launch(undefined, link);
}

/** As when Android recreates the activity: React starts again, and the modules live on. */
export async function remount() {
  screen.unmount();
  await mount();
}

/** What a launch would read now. */
export async function stored() {
  return (await openReady(system.store.afterRestart())).records;
}

export function moveAppTo(state: AppStateStatus) {
  system.appState = state;
  return settle(() => systemEvents.emit('change', state));
}

/** Goes to another app, does something there, and comes back. */
export async function whileAway(meanwhile?: () => unknown) {
  if (!isAndroid) await moveAppTo('inactive');
  await moveAppTo('background');
  await meanwhile?.();
  await moveAppTo('active');
}

export function openLink(url: string) {
  return settle(() => systemEvents.emit('url', { url }));
}

/** Android's Back. Says whether it left the app. */
export async function pressBack() {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockClear().mockReturnValue();
  await settle(() => DeviceEventEmitter.emit('hardwareBackPress'));
  return exit.mock.calls.length > 0;
}

export function setWindow(width: number, height: number, fontScale = 1) {
  const size = { width, height, scale: 2, fontScale };
  return settle(() => Dimensions.set({ window: size, screen: size }));
}

/** Writes to the store and to files fail, or work again. */
export function setStorageFull(isFull: boolean) {
  disk.isFull = isFull;
  system.store.faultAt = ({ operation }) => (isFull && operation === 'set' ? 'fail' : undefined);
}

/** Jest lays nothing out, and a list whose rows have no height would draw them all. */
function measureRoughly(this: View, _from: unknown, report: MeasureLayoutOnSuccessCallback) {
  const { width, height } = Dimensions.get('window');
  report(0, 0, width, StyleSheet.flatten(this.props.style)?.flex ? height : ROW_HEIGHT);
}

async function takeNewPhone() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] });
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockImplementation(() => (isAndroid ? system.androidLevel : '26.0'));
  jest.mocked(View.prototype.measureLayout).mockImplementation(measureRoughly);
  for (const reset of [resetSystem, resetCentre, resetSecurity, resetNativeMap]) reset();
  disk.files.clear();
  setStorageFull(false);
  await setWindow(390, 844);
  jest.setSystemTime(new Date(NOW));
}

// The first launch compiles the libraries, which must not count against a test's time.
beforeAll(async () => {
  await takeNewPhone();
  await launch();
  kill();
}, 600_000);
beforeEach(takeNewPhone);
afterEach(kill);
