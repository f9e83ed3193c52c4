import type { Instant } from '@/types/records';

import type { PermissionService } from './permissions';

export interface Reminder {
  at: Instant;
  title: string;
  body: string;
}

export interface NotificationService extends PermissionService {
  /** Creates or renames the Android channel. Android 13 asks for permission only after this. */
  configureChannel(name: string): Promise<void>;
  /** Cancels every pending reminder, then schedules `reminders`. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Calls `listener` when a reminder is tapped. Returns the unsubscribe function. */
  subscribeToTaps(listener: () => void): () => void;
}
