import { isOpenTask } from '@/db/queries/taskCards';
import { tasks, type Task } from '@/db/schema';
import type { Db } from '@/db/types';
import type { CalendarDate } from '@/types/records';

export function listOpenTasks(db: Db): Promise<Task[]> {
  return db.select().from(tasks).where(isOpenTask).orderBy(tasks.dueDate);
}

export async function listOpenDueDates(db: Db): Promise<CalendarDate[]> {
  return (await listOpenTasks(db)).map((task) => task.dueDate);
}
