import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  EmptyState,
  ItemList,
  ListRow,
  QueryView,
  Screen,
  SummaryCard,
  type IconButtonProps,
} from '@/components/common';
import { SyncMark } from '@/components/records';
import { getWorkerPaymentCents, listWorkers, type WorkerSummary } from '@/db/queries/workers';
import { sumBy } from '@/domain/collections';
import { getPeriodRange } from '@/domain/dates';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

function BalanceBadge({ balanceCents }: { balanceCents: number }): ReactNode {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(Math.abs(balanceCents));
  if (balanceCents === 0) return <Badge icon="check" label={t('labor.settled')} />;
  if (balanceCents > 0) return <Badge tone="warning" label={t('labor.owedBadge', { amount })} />;
  return <Badge tone="info" label={t('labor.advanceBadge', { amount })} />;
}

function LaborSummary({ workers }: { workers: readonly WorkerSummary[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { data: paidCents } = useDatabaseQuery(
    getWorkerPaymentCents,
    getPeriodRange(useToday(), 'month'),
  );
  const owedCents = sumBy(workers, (worker) => Math.max(0, worker.balanceCents));
  const advanceCents = sumBy(workers, (worker) => Math.max(0, -worker.balanceCents));
  return (
    <SummaryCard
      label={t('labor.paidThisMonth')}
      value={paidCents === undefined ? '–' : formatMoney(paidCents)}
      figures={[
        { label: t('labor.wagesOwed'), value: formatMoney(owedCents) },
        { label: t('labor.advanceToRecover'), value: formatMoney(advanceCents) },
      ]}
    />
  );
}

export function WorkersScreen({ navigation }: ScreenProps<'Workers'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const workersQuery = useDatabaseQuery(listWorkers);
  const addAction: IconButtonProps = {
    icon: 'plus',
    label: t('labor.addWorker'),
    onPress: () => navigation.navigate('WorkerForm'),
  };
  return (
    <Screen title={t('labor.title')} actions={[addAction]}>
      <QueryView query={workersQuery}>
        {(workers) => (
          <ItemList
            items={workers}
            getKey={(worker) => worker.id}
            header={workers.length > 0 && <LaborSummary workers={workers} />}
            empty={
              <EmptyState
                scene="worker"
                title={t('labor.empty.title')}
                message={t('labor.empty.message')}
                action={addAction}
              />
            }
            renderItem={(worker) => (
              <ListRow
                icon="account"
                tone="accent"
                title={worker.name}
                subtitle={t('labor.ratePerDay', { amount: formatMoney(worker.dailyRateCents) })}
                trailing={
                  <>
                    <SyncMark recordId={worker.id} />
                    <BalanceBadge balanceCents={worker.balanceCents} />
                  </>
                }
                onPress={() => navigation.navigate('Worker', { workerId: worker.id })}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
