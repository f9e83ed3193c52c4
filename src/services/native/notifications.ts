import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';

import type { NotificationService, Reminder } from '../notifications';
import { toPermissionState } from './permissions';

const CHANNEL_ID = 'task-reminders';

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { at, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(at),
        channelId: CHANNEL_ID,
      },
    });
  }
}

export function createNotificationService(): NotificationService {
  const mutex = new Mutex();
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const state = toPermissionState(await Notifications.getPermissionsAsync());
      // Android 13 reports `denied` before it has ever asked.
      return state === 'denied' ? 'undetermined' : state;
    },
    requestPermission: async () => toPermissionState(await Notifications.requestPermissionsAsync()),
    async configureChannel(name) {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    },
    replaceReminders: (reminders) => mutex.runExclusive(() => replaceReminders(reminders)),
    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
