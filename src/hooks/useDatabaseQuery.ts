import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type Query,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Db } from '@/db/types';

import { useDatabase } from './useFarm';

interface QueryEntry<Result> {
  result: Result;
  readTables: string[];
}

/** Function names do not survive minification, so each query function gets a number. */
const queryIds = new Map<object, number>();

function getQueryId(query: object): number {
  const id = queryIds.get(query) ?? queryIds.size;
  queryIds.set(query, id);
  return id;
}

function selectResult<Result>(entry: QueryEntry<Result>): Result {
  return entry.result;
}

/**
 * Runs `query`, and runs it again when a table that it read changes. A hidden screen waits until
 * it is shown. `query` must be a module-level function, and `args` must be JSON values.
 */
export function useDatabaseQuery<Args extends unknown[], Result>(
  query: (db: Db, ...args: Args) => Promise<Result>,
  ...args: Args
): UseQueryResult<Result> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['database', getQueryId(query), ...args],
    async queryFn(): Promise<QueryEntry<Result>> {
      const readTables = new Set<string>();
      const result = await database.read((db) => query(db, ...args), readTables);
      return { result, readTables: [...readTables] };
    },
    select: selectResult<Result>,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

export function refreshChangedQueries(
  queryClient: QueryClient,
  changedTables: ReadonlySet<string>,
): void {
  const predicate = ({ state }: Query): boolean => {
    const entry = state.data as QueryEntry<unknown> | undefined;
    return (
      state.status === 'error' ||
      Boolean(entry?.readTables.some((table) => changedTables.has(table)))
    );
  };
  // Unused results are removed, not marked stale, so that a form never starts from old values.
  queryClient.removeQueries({ queryKey: ['database'], predicate, type: 'inactive' });
  void queryClient.invalidateQueries({ queryKey: ['database'], predicate });
}
