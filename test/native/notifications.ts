import { Platform } from 'react-native';

// expo-notifications, with iOS's limit and Android's rules about channels and permission.

const IOS_LIMIT = 64;

interface Request {
  identifier: string;
  content: { title: string; body: string; data: object };
  trigger: { date: Date };
}

const fresh = () => ({
  /** What the user will say when asked. */
  answer: 'granted',
  status: 'undetermined',
  timesAsked: 0,
  hasChannel: false,
  /** The user has switched our channel off in Android's settings. */
  isChannelOff: false,
  hasHandler: false,
  pending: [] as Request[],
  launchResponse: null as object | null,
  listener: undefined as ((response: object) => void) | undefined,
  /** Runs before each schedule call, to make it slow, hang or throw. */
  beforeSchedule: async (): Promise<unknown> => undefined,
});

export const centre = fresh();
export const resetCentre = () => Object.assign(centre, fresh());

/** What the library reports when a reminder is tapped. */
export const tapOn = (request: Pick<Request, 'content'>) => ({ notification: { request } });

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const setNotificationHandler = () => (centre.hasHandler = true);
export const setNotificationChannelAsync = async () => (centre.hasChannel = true);
export const getAllScheduledNotificationsAsync = async () =>
  centre.pending.map((request) => ({ ...request, trigger: { type: 'timeInterval' } }));
export const getLastNotificationResponse = () => centre.launchResponse;
export const clearLastNotificationResponse = () => (centre.launchResponse = null);

export async function getNotificationChannelAsync() {
  return centre.hasChannel ? { importance: AndroidImportance[centre.isChannelOff ? 'NONE' : 'HIGH'] } : null;
}

export async function getPermissionsAsync() {
  const canAskAgain =
    centre.status === 'undetermined' || (Platform.OS === 'android' && centre.timesAsked < 2);
  return {
    status: Platform.OS === 'android' && centre.status !== 'granted' ? 'denied' : centre.status,
    canAskAgain,
  };
}

export async function requestPermissionsAsync() {
  if (Platform.OS === 'ios' || centre.hasChannel)
    Object.assign(centre, { status: centre.answer, timesAsked: centre.timesAsked + 1 });
  return getPermissionsAsync();
}

export async function cancelScheduledNotificationAsync(id: string) {
  centre.pending = centre.pending.filter(({ identifier }) => identifier !== id);
}

export async function scheduleNotificationAsync(request: Request) {
  await centre.beforeSchedule();
  const others = centre.pending.filter(({ identifier }) => identifier !== request.identifier);
  centre.pending = [...others, request].sort((a, b) => +a.trigger.date - +b.trigger.date).slice(0, IOS_LIMIT);
}

export function addNotificationResponseReceivedListener(listener: (response: object) => void) {
  centre.listener = listener;
  return { remove: () => (centre.listener = undefined) };
}
