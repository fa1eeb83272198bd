import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { OwnerCheck, SecretStore } from '@/lib/services/locks';

/** Kept out of iCloud. Not the stricter `WHEN_PASSCODE_SET`, which iOS deletes together with the passcode. */
const KEYCHAIN = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const deviceSecrets: SecretStore = {
  read: async (name) => (await SecureStore.getItemAsync(name, KEYCHAIN)) ?? undefined,
  write: (name, value) => SecureStore.setItemAsync(name, value, KEYCHAIN),
  remove: (name) => SecureStore.deleteItemAsync(name, KEYCHAIN),
};

export const checkDeviceOwner: OwnerCheck = async (promptMessage) => {
  try {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no_passcode';
    const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return success ? 'recognised' : 'refused';
  } catch {
    return 'refused';
  }
};

const FULL_BLUR = 1;
let timesHidden = 0;

/** Either call fails on Android once the activity has gone, and then there is no window left to hide. */
function attempt(call: Promise<void>): void {
  call.catch(() => undefined);
}

export function hideInDeviceSwitcher(): () => void {
  if (Platform.OS === 'ios') {
    attempt(ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR));
    return () => attempt(ScreenCapture.disableAppSwitcherProtectionAsync());
  }
  // The library skips a key that it has seen, though a recreated activity has a new window to flag.
  const key = `lock-${++timesHidden}`;
  attempt(ScreenCapture.preventScreenCaptureAsync(key));
  return () => attempt(ScreenCapture.allowScreenCaptureAsync(key));
}
