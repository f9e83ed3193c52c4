import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/hooks/useErrorHandler';

import { ErrorState } from './EmptyState';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

export interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton, an error with Retry, or the query's data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isPending) return <Skeleton />;
  if (query.isError)
    return (
      <ErrorState message={describeError(t, query.error)} onRetry={() => void query.refetch()} />
    );
  return children(query.data);
}

/** Like `QueryView`, for `children` that render a whole screen. `title` heads the other states. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryViewProps<Data> & { title: string }): ReactNode {
  if (query.isSuccess) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
