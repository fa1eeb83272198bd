import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { useNetworkState } from 'expo-network';
import { AccessibilityInfo, Linking, Platform, useWindowDimensions } from 'react-native';

import type { Services } from '@/lib/services/services';

import { deviceCipher } from './cipher';
import { readClockSettings } from './clock';
import { deviceFiles } from './files';
import { GoogleMapCanvas } from './GoogleMapCanvas';
import { deviceLocation, deviceLookup } from './location';
import { checkDeviceOwner, deviceSecrets, hideInDeviceSwitcher } from './locks';
import { NativeDateInput } from './NativeDateInput';
import { createDeviceReminders } from './reminders';
import { deviceSafetyCopy } from './safetyCopy';

function useIsOnline(): boolean {
  const { isConnected, isInternetReachable } = useNetworkState();
  return isConnected !== false && isInternetReachable !== false;
}

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** Tablets have no vibration motor, and that must not get in the way of a save. */
function feel(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export function createDeviceServices(): Services {
  const isAndroid = Platform.OS === 'android';
  const mapKey = isAndroid ? process.env.EXPO_PUBLIC_MAPS_KEY_ANDROID : process.env.EXPO_PUBLIC_MAPS_KEY_IOS;
  return {
    store: AsyncStorage,
    safetyCopy: isAndroid ? deviceSafetyCopy : undefined,
    secrets: deviceSecrets,
    cipher: deviceCipher,
    checkOwner: checkDeviceOwner,
    hideInSwitcher: hideInDeviceSwitcher,
    newId: randomUUID,
    files: deviceFiles,
    reminders: createDeviceReminders(),
    location: deviceLocation,
    lookup: deviceLookup,
    openLink: (url) => Linking.openURL(url),
    haptics: {
      tick: () => feel(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
      alarm: () => feel(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
    },
    announce: (message) => AccessibilityInfo.announceForAccessibility(message),
    readClockSettings,
    useIsOnline,
    useFontScale,
    // Mounting Google's map without a key crashes the app.
    MapCanvas: mapKey ? GoogleMapCanvas : undefined,
    DateInput: NativeDateInput,
  };
}
