import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ItemList,
  ListRow,
  QueryView,
  SummaryCard,
  type Action,
} from '@/components/common';
import { SyncMark } from '@/components/records';
import { listSubsidies } from '@/db/queries/subsidies';
import { sumBy } from '@/domain/collections';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

export function SubsidyList({ addAction }: { addAction: Action }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney, formatRelativeDate } = useFormatters();
  const subsidiesQuery = useDatabaseQuery(listSubsidies);
  return (
    <QueryView query={subsidiesQuery}>
      {(subsidies) => (
        <ItemList
          items={subsidies}
          getKey={(subsidy) => subsidy.id}
          header={
            subsidies.length > 0 && (
              <SummaryCard
                label={t('finance.subsidies.received')}
                value={formatMoney(sumBy(subsidies, (subsidy) => subsidy.amountCents))}
                caption={t('finance.subsidies.explanation')}
              />
            )
          }
          empty={
            <EmptyState
              scene="money"
              title={t('finance.subsidies.empty.title')}
              message={t('finance.subsidies.empty.message')}
              action={addAction}
            />
          }
          renderItem={(subsidy) => (
            <ListRow
              icon="hand-coin"
              title={subsidy.source}
              subtitle={formatRelativeDate(subsidy.date)}
              trailing={<SyncMark recordId={subsidy.id} />}
              value={formatMoney(subsidy.amountCents)}
              onPress={() => navigation.navigate('SubsidyForm', { subsidyId: subsidy.id })}
            />
          )}
        />
      )}
    </QueryView>
  );
}
