import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useScheduleEffect } from '@/features/tasks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabase } from '@/hooks/useFarm';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';
import { useAppStore } from '@/hooks/useStore';

import { buildReminders } from './buildReminders';

/** Keeps the phone's pending reminders equal to the task schedule, and opens Today on a tap. */
export function ReminderScheduler(): null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useDatabase();
  const store = useAppStore();
  const { clock, crashReporter, notifications } = useServices();
  const isGranted = usePermission('notifications').state === 'granted';
  const scheduledJsonRef = useRef<string>(null);

  useEffect(() => {
    notifications.configureChannel(t('reminders.channelName')).catch(crashReporter.reportError);
  }, [crashReporter, notifications, t]);

  useEffect(
    () =>
      notifications.subscribeToTaps(() =>
        navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }),
      ),
    [navigation, notifications],
  );

  // Android also unmounts the app when it is closed, so only signing out cancels the reminders.
  useEffect(
    () => () => {
      if (store.getState().session.account === null)
        notifications.replaceReminders([]).catch(crashReporter.reportError);
    },
    [crashReporter, notifications, store],
  );

  const scheduleReminders = useCallback(async () => {
    if (!isGranted) return;
    const reminders = await database.read((db) => buildReminders(db, t, clock.now()));
    const remindersJson = JSON.stringify(reminders);
    if (remindersJson === scheduledJsonRef.current) return;
    scheduledJsonRef.current = null;
    await notifications.replaceReminders(reminders);
    scheduledJsonRef.current = remindersJson;
  }, [clock, database, isGranted, notifications, t]);
  useScheduleEffect(scheduleReminders);

  return null;
}
