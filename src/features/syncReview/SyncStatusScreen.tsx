import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ItemList,
  ListRow,
  QueryView,
  Screen,
  ScreenFooter,
  Section,
} from '@/components/common';
import { clearSyncErrors } from '@/db/commands/syncErrors';
import { getSyncErrorPage } from '@/db/queries/syncErrors';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';
import { useAppSelector } from '@/hooks/useStore';

import { SyncStateBanners } from './SyncBanners';
import { SyncErrorCard } from './SyncErrorCard';
import { SyncSummaryCard } from './SyncSummaryCard';
import { useReviewCount } from './useMergeProblems';
import { useSyncAction } from './useSyncAction';

function ReviewRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useReviewCount();
  return (
    <ListRow
      icon="call-split"
      tone={count > 0 ? 'warning' : 'neutral'}
      title={t('syncReview.review.title')}
      subtitle={
        count > 0 ? t('syncReview.review.waiting', { count }) : t('syncReview.review.nothing')
      }
      onPress={() => navigation.navigate('Review')}
    />
  );
}

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const syncAction = useSyncAction();
  const { isOnline, phase } = useAppSelector((state) => state.syncStatus);
  const { limit, loadMore } = usePageLimit();
  const errorsQuery = useDatabaseQuery(getSyncErrorPage, limit);

  function retryErrors(id?: string): void {
    void runCommand((transaction) => clearSyncErrors(transaction, id), {
      onSuccess: syncAction.onPress,
    });
  }
  const retryAllAction = { label: t('syncReview.status.retryAll'), onPress: () => retryErrors() };

  return (
    <Screen title={t('syncReview.status.title')}>
      <QueryView query={errorsQuery}>
        {({ errors, related }) => (
          <>
            <ItemList
              items={errors}
              getKey={({ id, isUpload }) => `${id}:${isUpload}`}
              renderItem={(error) => (
                <SyncErrorCard
                  error={error}
                  related={related}
                  onRetry={() => retryErrors(error.id)}
                />
              )}
              onEndReached={loadMore}
              header={
                <>
                  <SyncSummaryCard />
                  <SyncStateBanners />
                  <ReviewRow />
                  {errors.length > 0 && (
                    <Section
                      title={t('common.syncMarks.error')}
                      action={errors.length > 1 && retryAllAction}
                    />
                  )}
                </>
              }
              empty={
                <EmptyState
                  isCompact
                  scene={isOnline ? 'synced' : 'offline'}
                  title={t('syncReview.status.localFirst')}
                  message={t('syncReview.status.automatic')}
                />
              }
            />
            <ScreenFooter>
              <Button {...syncAction} isBusy={phase === 'syncing'} />
            </ScreenFooter>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
