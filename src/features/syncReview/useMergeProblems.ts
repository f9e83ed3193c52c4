import { useQueries, useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ChangeEvent } from '@/db/database';
import { MERGE_PROBLEM_QUERIES, type MergeProblem } from '@/db/queries/mergeProblems';
import { countConflicts } from '@/db/queries/recordVersions';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDatabase } from '@/hooks/useFarm';
import { useAppStore } from '@/hooks/useStore';

import { waitForSync } from './waitForSync';

const QUERY_KEY = ['mergeProblems'];

interface ProblemEntry {
  problems: MergeProblem[];
  readTables: string[];
}

/** These queries scan whole tables, so `MergeProblemWatcher` decides when they run again. */
export function useMergeProblems(isEnabled = true): {
  problems: MergeProblem[];
  isPending: boolean;
} {
  const database = useDatabase();
  const results = useQueries({
    queries: MERGE_PROBLEM_QUERIES.map((query, index) => ({
      queryKey: [...QUERY_KEY, index],
      enabled: isEnabled,
      async queryFn(): Promise<ProblemEntry> {
        const readTables = new Set<string>();
        return { problems: await database.read(query, readTables), readTables: [...readTables] };
      },
    })),
  });
  return {
    problems: results.flatMap((result) => result.data?.problems ?? []),
    isPending: results.some((result) => result.isPending),
  };
}

/** Counts the conflicts and merge problems that wait for review. */
export function useReviewCount(canScan = true): number {
  const { data: conflictCount = 0 } = useDatabaseQuery(countConflicts);
  return conflictCount + useMergeProblems(canScan).problems.length;
}

/** A pull or a restored version can cause a problem. Any other write can only fix one. */
function isOutdated({ state }: Query, { changedTables, hasLocalEdits }: ChangeEvent): boolean {
  const entry = state.data as ProblemEntry | undefined;
  if (!entry) return state.status === 'error';
  const canCauseProblem = !hasLocalEdits || changedTables.has('record_versions');
  return (
    (canCauseProblem || entry.problems.length > 0) &&
    entry.readTables.some((table) => changedTables.has(table))
  );
}

export function MergeProblemWatcher(): null {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const store = useAppStore();

  useEffect(() => {
    async function refreshProblems(event: ChangeEvent): Promise<void> {
      await queryClient.invalidateQueries({
        queryKey: QUERY_KEY,
        predicate: (query) => isOutdated(query, event),
        refetchType: 'none',
      });
      // The pages of a pull share one scan, after the last of them.
      if (!event.hasLocalEdits) await waitForSync(store);
      await queryClient.refetchQueries(
        { queryKey: QUERY_KEY, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }
    return database.subscribe((event) => void refreshProblems(event));
  }, [database, queryClient, store]);

  return null;
}
