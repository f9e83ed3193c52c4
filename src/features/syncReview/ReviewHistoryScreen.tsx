import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ItemList, QueryView, Screen } from '@/components/common';
import { getReviewHistory } from '@/db/queries/recordVersions';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';

import { VersionRow } from './VersionRow';

export function ReviewHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { limit, loadMore } = usePageLimit();
  const historyQuery = useDatabaseQuery(getReviewHistory, limit);
  return (
    <Screen title={t('syncReview.history.title')}>
      <QueryView query={historyQuery}>
        {({ versions, related }) => (
          <ItemList
            items={versions}
            getKey={(version) => version.id}
            renderItem={(version) => <VersionRow version={version} related={related} />}
            empty={
              <EmptyState
                scene="audit"
                title={t('syncReview.history.emptyTitle')}
                message={t('syncReview.history.emptyMessage')}
              />
            }
            onEndReached={loadMore}
          />
        )}
      </QueryView>
    </Screen>
  );
}
