import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Permission } from '@/lib/services/permission';
import { REMINDER_TEXT, type ReminderService } from '@/lib/services/reminders';
import { withTimeLimit } from '@/lib/services/timeLimit';

const CHANNEL_ID = 'return-visits';
const CALL_LIMIT_MS = 10_000;
const FIRST_ANDROID_WITH_EXACT_ALARM_SETTING = 31;
const FIRST_ANDROID_TO_DENY_EXACT_ALARMS = 34;

const promptly = <T>(call: Promise<T>): Promise<T> => withTimeLimit(CALL_LIMIT_MS, call);

const isAndroidFrom = (version: number): boolean => Platform.OS === 'android' && Platform.Version >= version;

/** Android's permission covers the app, and its user can still switch off one kind of notification. */
async function isChannelOff(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await promptly(Notifications.getNotificationChannelAsync(CHANNEL_ID));
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export function createDeviceReminders(): ReminderService {
  // Without a handler, nothing shows while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let channelMade: Promise<unknown> | undefined;
  const makeChannel = async (): Promise<void> => {
    if (Platform.OS !== 'android') return;
    const channel = { name: 'Return visit reminders', importance: Notifications.AndroidImportance.HIGH };
    channelMade ??= promptly(Notifications.setNotificationChannelAsync(CHANNEL_ID, channel)).catch(
      (error: unknown) => {
        channelMade = undefined;
        throw error;
      },
    );
    await channelMade;
  };

  // Android reports "denied" before it has ever asked, and would let the app ask twice in a row.
  let hasAsked = false;
  const toPermission = async ({
    status,
    canAskAgain,
  }: Notifications.NotificationPermissionsStatus): Promise<Permission> => {
    // Not `granted`, which Android leaves true when the app's notifications are switched off.
    if (status === 'granted') return (await isChannelOff()) ? 'denied' : 'granted';
    return canAskAgain && !hasAsked ? 'unasked' : 'denied';
  };

  return {
    permission: async () => toPermission(await promptly(Notifications.getPermissionsAsync())),

    async requestPermission() {
      // Android shows its question only once a channel exists.
      await makeChannel();
      hasAsked = true;
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    openSystemSettings: () => Linking.openSettings(),

    openExactAlarmSettings: isAndroidFrom(FIRST_ANDROID_WITH_EXACT_ALARM_SETTING)
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,
    isLateByDefault: isAndroidFrom(FIRST_ANDROID_TO_DENY_EXACT_ALARMS),

    async scheduled() {
      const requests = await promptly(Notifications.getAllScheduledNotificationsAsync());
      // The time is read from the data, since iOS hands a date trigger back as an interval.
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        returnVisitId: String(content.data?.returnVisitId),
        at: String(content.data?.at),
      }));
    },

    async schedule({ id, returnVisitId, at }) {
      await makeChannel();
      await promptly(
        Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { ...REMINDER_TEXT, sound: true, data: { returnVisitId, at } },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: new Date(at),
            channelId: CHANNEL_ID,
          },
        }),
      );
    },

    cancel: (id) => promptly(Notifications.cancelScheduledNotificationAsync(id)),

    onOpened(listener) {
      const report = (response: Notifications.NotificationResponse | null): void => {
        const returnVisitId = response?.notification.request.content.data?.returnVisitId;
        if (typeof returnVisitId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(returnVisitId);
      };
      report(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },
  };
}
