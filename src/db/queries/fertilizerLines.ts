import { eq, getTableColumns } from 'drizzle-orm';

import { toCalendarDate } from '@/domain/dates';
import type { CalendarDate } from '@/types/records';

import { fertigationRecipes, irrigationLogs, tunnels, type IrrigationLog } from '../schema';
import { isInList } from '../sql';
import type { Db } from '../types';
import { listApplicationLines, type ApplicationLine } from './applicationLines';

/** Has either `application` or `irrigation`. */
export interface FertilizerLine {
  id: string;
  date: CalendarDate;
  tunnelCodes: string | null;
  application?: ApplicationLine;
  irrigation?: IrrigationLog & { recipeName: string | null };
}

/** `ids` may name applications and irrigation logs. */
export async function listFertilizerLines(
  db: Db,
  ids: readonly string[],
): Promise<FertilizerLine[]> {
  const irrigationLines = await db
    .select({
      ...getTableColumns(irrigationLogs),
      tunnelCodes: tunnels.code,
      recipeName: fertigationRecipes.name,
    })
    .from(irrigationLogs)
    .leftJoin(tunnels, eq(tunnels.id, irrigationLogs.tunnelId))
    .leftJoin(fertigationRecipes, eq(fertigationRecipes.id, irrigationLogs.recipeId))
    .where(isInList(irrigationLogs.id, ids));
  return [
    ...irrigationLines.map((irrigation) => {
      const { id, date, tunnelCodes } = irrigation;
      return { id, date, tunnelCodes, irrigation };
    }),
    ...(await listApplicationLines(db, ids)).map((application) => {
      const { id, appliedAt, tunnelCodes } = application;
      return { id, date: toCalendarDate(appliedAt), tunnelCodes, application };
    }),
  ];
}
