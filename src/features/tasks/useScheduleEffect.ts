import { getTableName } from 'drizzle-orm';
import { useEffect } from 'react';

import { batches, plants, taskRules, tasks, tunnels } from '@/db/schema';
import { useToday } from '@/hooks/useClock';
import { useDatabase } from '@/hooks/useFarm';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';

const DEBOUNCE_MS = 500;
const SCHEDULE_TABLES = [tasks, taskRules, plants, batches, tunnels].map(getTableName);

/**
 * Runs the memoized `job` whenever the task schedule may have changed: at launch, at midnight,
 * and after an edit or a pull. It waits for the last page of a pull.
 */
export function useScheduleEffect(job: () => Promise<void>): void {
  const database = useDatabase();
  const { crashReporter } = useServices();
  const today = useToday();
  const isPulling = useAppSelector((state) => state.syncStatus.pulledCount > 0);

  useEffect(() => {
    if (isPulling) return;
    const runJob = (): void => void job().catch(crashReporter.reportError);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = database.subscribe(({ changedTables }) => {
      if (!SCHEDULE_TABLES.some((table) => changedTables.has(table))) return;
      clearTimeout(timer);
      timer = setTimeout(runJob, DEBOUNCE_MS);
    });
    runJob();
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [crashReporter, database, isPulling, job, today]);
}
