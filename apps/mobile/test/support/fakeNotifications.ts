import type {NotificationRequestInput} from 'expo-notifications';

type Request = NotificationRequestInput & {identifier: string; trigger: {date?: number}};

/** A phone's scheduler: `pending` rings by the test's clock, into `rung` and onto the screen. */
export const phone = {
  pending: new Map<string, Request>(),
  shown: new Map<string, Request>(),
  rung: [] as Request[],
  permission: {status: 'granted', granted: true, canAskAgain: true},
  lastTap: null as object | null,
  ringDue() {
    for (const [identifier, request] of phone.pending) {
      if ((request.trigger.date ?? 0) > Date.now()) continue;
      phone.pending.delete(identifier);
      phone.shown.set(identifier, request);
      phone.rung.push(request);
    }
    return phone.rung.map(({content}) => content.body?.split('\n')[0]);
  },
};

export const {AndroidImportance} = jest.requireActual('expo-notifications/src/NotificationChannelManager.types');
export const {SchedulableTriggerInputTypes} = jest.requireActual('expo-notifications/src/Notifications.types');
export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = jest.fn(async () => null);
export const getPermissionsAsync = async () => phone.permission;
export const requestPermissionsAsync = jest.fn(getPermissionsAsync);
export const getAllScheduledNotificationsAsync = async () => [...phone.pending.values()];
export const cancelScheduledNotificationAsync = async (identifier: string) => void phone.pending.delete(identifier);
export const getPresentedNotificationsAsync = async () => [...phone.shown.values()].map(request => ({request}));
export const dismissNotificationAsync = async (identifier: string) => void phone.shown.delete(identifier);
export const getLastNotificationResponse = () => phone.lastTap;
export const clearLastNotificationResponse = () => (phone.lastTap = null);
export const addNotificationResponseReceivedListener = () => ({remove: () => undefined});
export const scheduleNotificationAsync = async (request: Request) => {
  phone.pending.set(request.identifier, request);
  if (!request.trigger.date) phone.ringDue();
};
