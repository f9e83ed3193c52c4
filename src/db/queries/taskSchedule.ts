import { and, between, eq, ne, sql, type SQL } from 'drizzle-orm';

import { listDates } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import type { DateRange } from '@/domain/dates';
import { listProjectedDates } from '@/domain/recurrence';
import { TASK_TYPES } from '@/domain/tasks';
import type { CalendarDate, TaskType } from '@/types/records';

import { tasks } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { listPendingDayTasks } from './dayTriggers';
import {
  buildTaskCards,
  isOpenTask,
  listTaskGroups,
  type TaskCard,
  type TaskGroup,
} from './taskCards';
import { isTaskOfTunnel } from './taskTargets';

/** A null field matches every task. */
export interface TaskFilter {
  type: TaskType | null;
  tunnelId: string | null;
}

export const NO_TASK_FILTER: TaskFilter = { type: null, tunnelId: null };

export interface CalendarRequest {
  range: DateRange;
  /** A day of `range`. */
  selectedDate: CalendarDate;
  today: CalendarDate;
  filter: TaskFilter;
  /** Limits the stored tasks of the agenda. */
  limit: number;
}

export interface CalendarPage {
  typesByDate: Partial<Record<CalendarDate, TaskType[]>>;
  /** The tasks of the selected day. */
  agenda: TaskCard[];
}

type DayMark = Pick<TaskGroup, 'dueDate' | 'type'>;

function isDueIn({ startDate, endDate }: DateRange): SQL {
  return between(tasks.dueDate, startDate, endDate);
}

function applyFilter({ type, tunnelId }: TaskFilter, ...conditions: SQL[]): SQL | undefined {
  const condition = and(...conditions, type === null ? undefined : eq(tasks.type, type));
  return tunnelId === null ? condition : isTaskOfTunnel(tunnelId, condition);
}

/** Lists the tasks that repeats and days-after-planting rules will create in `range`. */
async function listProjectedGroups(
  db: Db,
  range: DateRange,
  today: CalendarDate,
  filter: TaskFilter,
): Promise<TaskGroup[]> {
  if (range.endDate <= today) return [];
  const series = await listTaskGroups(
    db,
    applyFilter(filter, isOpenTask, ne(tasks.repeat, 'none')),
  );
  const triggered = (await listPendingDayTasks(db))
    .filter(({ tunnelIds }) => filter.tunnelId === null || tunnelIds.includes(filter.tunnelId))
    .filter(({ task }) => filter.type === null || task.type === filter.type)
    .map(({ task }): TaskGroup => ({ ...task, taskCount: 1, projectedFrom: 'rule' }));
  const repeats = [...series, ...triggered].flatMap((group) =>
    listProjectedDates(group, today, range).map((dueDate): TaskGroup => ({
      projectedFrom: 'series',
      ...group,
      dueDate,
    })),
  );
  return [...triggered, ...repeats].filter(
    ({ dueDate }) => dueDate >= range.startDate && dueDate <= range.endDate,
  );
}

/** Probes the index once per day and type, so the cost does not depend on the number of tasks. */
function listFarmMarks(db: Db, range: DateRange, types: readonly TaskType[]): Promise<DayMark[]> {
  const dueDate = sql<CalendarDate>`dates.value`;
  const type = sql<TaskType>`types.value`;
  const isMatch = and(eq(tasks.dueDate, dueDate), eq(tasks.type, type), isNotDeleted(tasks));
  return db
    .select({ dueDate, type })
    .from(
      sql`json_each(${JSON.stringify(listDates(range))}) as dates,
        json_each(${JSON.stringify(types)}) as types`,
    )
    .where(sql`exists (select 1 from ${tasks} where ${isMatch})`);
}

function listStoredMarks(db: Db, range: DateRange, filter: TaskFilter): Promise<DayMark[]> {
  if (filter.tunnelId === null)
    return listFarmMarks(db, range, filter.type === null ? TASK_TYPES : [filter.type]);
  return db
    .selectDistinct({ dueDate: tasks.dueDate, type: tasks.type })
    .from(tasks)
    .where(applyFilter(filter, isDueIn(range), isNotDeleted(tasks)));
}

export async function getCalendarPage(db: Db, request: CalendarRequest): Promise<CalendarPage> {
  const { range, selectedDate, today, filter, limit } = request;
  const projected = await listProjectedGroups(db, range, today, filter);
  const marks = [...(await listStoredMarks(db, range, filter)), ...projected];
  const typeEntries = [...groupBy(marks, (mark) => mark.dueDate)].map(([date, dayMarks]) => [
    date,
    TASK_TYPES.filter((type) => dayMarks.some((mark) => mark.type === type)),
  ]);
  const isSelected = applyFilter(filter, eq(tasks.dueDate, selectedDate));
  return {
    typesByDate: Object.fromEntries(typeEntries),
    agenda: await buildTaskCards(db, [
      ...(await listTaskGroups(db, isSelected, limit)),
      ...projected.filter((group) => group.dueDate === selectedDate),
    ]),
  };
}

/** Lists the open and the projected tasks of `range`. */
export async function listUpcomingGroups(
  db: Db,
  range: DateRange,
  today: CalendarDate,
): Promise<TaskGroup[]> {
  return [
    ...(await listTaskGroups(db, and(isOpenTask, isDueIn(range)))),
    ...(await listProjectedGroups(db, range, today, NO_TASK_FILTER)),
  ];
}
