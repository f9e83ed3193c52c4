import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { getFarmProfile } from '@/db/queries/farm';
import { refreshChangedQueries, useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { isUnexpectedError } from '@/hooks/useErrorHandler';
import { FarmProfileContext, FarmSessionContext } from '@/hooks/useFarm';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector, useAppStore } from '@/hooks/useStore';
import type { CrashReporter } from '@/services/crashReporter';
import type { Account } from '@/store/session';
import { updateSettings } from '@/store/settings';

import { startFarmSession } from './farmSession';
import { useResource } from './useResource';

function createQueryClient(crashReporter: CrashReporter): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        if (isUnexpectedError(error)) crashReporter.reportError(error);
      },
    }),
    // The data is local: it never waits for the network, and only a write makes it stale.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, gcTime: 60_000 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function FarmProfileProvider({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const hasLanguage = useAppSelector((state) => state.settings.language !== null);
  const { data: profile, error } = useDatabaseQuery(getFarmProfile);
  const language = profile?.language;
  useEffect(() => {
    if (language && !hasLanguage) dispatch(updateSettings({ language }));
  }, [dispatch, hasLanguage, language]);

  if (error) throw error;
  return profile && <FarmProfileContext value={profile}>{children}</FarmProfileContext>;
}

/** Keeps the account's database open, and refreshes queries as its tables change. */
export function FarmProvider({
  account,
  children,
}: PropsWithChildren<{ account: Account }>): ReactNode {
  const services = useServices();
  const store = useAppStore();
  const [queryClient] = useState(() => createQueryClient(services.crashReporter));
  const session = useResource(
    async () => {
      const started = await startFarmSession(services, store, account);
      started.database.subscribe(({ changedTables }) =>
        refreshChangedQueries(queryClient, changedTables),
      );
      return started;
    },
    async (started) => {
      await started.close();
      queryClient.clear();
    },
  );

  if (!session) return null;
  return (
    <FarmSessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <FarmProfileProvider>{children}</FarmProfileProvider>
      </QueryClientProvider>
    </FarmSessionContext>
  );
}
