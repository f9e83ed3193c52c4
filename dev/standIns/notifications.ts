import type { NotificationService } from '@/services/notifications';

import { createPermissionStandIn } from './permissions';

/** Shows nothing. The pending reminders are in `localStorage.reminders`. */
export const notifications: NotificationService = {
  ...createPermissionStandIn('notifications'),
  configureChannel: async () => undefined,
  replaceReminders: async (reminders) =>
    localStorage.setItem('reminders', JSON.stringify(reminders)),
  subscribeToTaps: () => () => undefined,
};
