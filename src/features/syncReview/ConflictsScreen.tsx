import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ItemList, QueryView, Screen, ScreenFooter } from '@/components/common';
import { getConflictGroup, type ConflictGroup } from '@/db/queries/recordVersions';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';

import { NothingToReview } from './NothingToReview';
import { useKeepAll } from './useKeepAll';
import { VersionRow } from './VersionRow';

function KeepAllFooter({ group }: { group: ConflictGroup }): ReactNode {
  const action = useKeepAll(group, useAppNavigation().goBack);
  if (!action) return null;
  return (
    <ScreenFooter>
      <Button {...action} />
    </ScreenFooter>
  );
}

export function ConflictsScreen({ route }: ScreenProps<'Conflicts'>): ReactNode {
  const { t } = useTranslation();
  const { limit, loadMore } = usePageLimit();
  const groupQuery = useDatabaseQuery(getConflictGroup, route.params.recordType, limit);
  return (
    <Screen title={t('syncReview.review.title')}>
      <QueryView query={groupQuery}>
        {(group) => (
          <>
            <ItemList
              items={group.versions}
              getKey={(version) => version.id}
              renderItem={(version) => <VersionRow version={version} related={group.related} />}
              empty={<NothingToReview />}
              onEndReached={loadMore}
            />
            <KeepAllFooter group={group} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
