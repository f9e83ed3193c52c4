import { useCallback } from 'react';

import { catchUpTasks } from '@/db/commands/taskCatchUp';
import { useDatabase } from '@/hooks/useFarm';

import { useScheduleEffect } from './useScheduleEffect';

export function TaskCatchUp(): null {
  const database = useDatabase();
  useScheduleEffect(useCallback(() => database.write(catchUpTasks), [database]));
  return null;
}
