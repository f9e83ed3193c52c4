import { listUpcomingGroups } from '@/db/queries/taskSchedule';
import type { Db } from '@/db/types';
import { groupBy } from '@/domain/collections';
import { combineDateAndTime, toCalendarDate } from '@/domain/dates';
import { getReminderRange, REMINDER_TIME } from '@/domain/reminders';
import type { TaskTemplate } from '@/domain/tasks';
import { formatTaskTitle } from '@/features/tasks';
import type { Translate } from '@/i18n';
import type { Reminder } from '@/services/notifications';

const MAX_TITLES = 5;

function formatTitles(t: Translate, dayTasks: TaskTemplate[]): string {
  const titles = [...new Set(dayTasks.map((task) => formatTaskTitle(t, task)))];
  return titles.slice(0, MAX_TITLES).join(', ') + (titles.length > MAX_TITLES ? '…' : '');
}

/** Builds one morning digest for each coming day that has tasks, stored or projected. */
export async function buildReminders(db: Db, t: Translate, nowMs: number): Promise<Reminder[]> {
  const groups = await listUpcomingGroups(db, getReminderRange(nowMs), toCalendarDate(nowMs));
  return [...groupBy(groups, (group) => group.dueDate)].map(([date, dayTasks]) => ({
    at: combineDateAndTime(date, REMINDER_TIME),
    title: t('reminders.digestTitle', { count: dayTasks.length }),
    body: formatTitles(t, dayTasks),
  }));
}
