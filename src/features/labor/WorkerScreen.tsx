import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  ItemList,
  QueryScreen,
  Screen,
  ScreenFooter,
  SummaryCard,
} from '@/components/common';
import { getWorkerDetail, type WorkerDetail } from '@/db/queries/workers';
import { HALF_DAYS_PER_DAY } from '@/domain/wages';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { usePageLimit } from '@/hooks/usePageLimit';
import { joinParts } from '@/i18n/formatters';

import { WorkerPaymentRow } from './WorkerPaymentRow';

function BalanceCard({ worker, totals }: Pick<WorkerDetail, 'worker' | 'totals'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  return (
    <SummaryCard
      label={t(totals.balanceCents < 0 ? 'labor.advanceToRecover' : 'labor.wagesOwed')}
      value={formatMoney(Math.abs(totals.balanceCents))}
      caption={joinParts(
        t('labor.ratePerDay', { amount: formatMoney(worker.dailyRateCents) }),
        worker.contact,
      )}
      figures={[
        {
          label: t('labor.daysWorked'),
          value: formatNumber(totals.halfDayCount / HALF_DAYS_PER_DAY),
        },
        { label: t('labor.earned'), value: formatMoney(totals.earnedCents) },
        { label: t('labor.paid'), value: formatMoney(totals.paidCents) },
      ]}
    />
  );
}

export function WorkerScreen({ route, navigation }: ScreenProps<'Worker'>): ReactNode {
  const { t } = useTranslation();
  const { workerId } = route.params;
  const { limit, loadMore } = usePageLimit();
  const detailQuery = useDatabaseQuery(getWorkerDetail, workerId, limit);
  return (
    <QueryScreen title={t('labor.title')} query={detailQuery}>
      {({ worker, totals, payments }) => (
        <Screen
          title={worker.name}
          actions={[
            {
              icon: 'pencil-outline',
              label: t('common.edit'),
              onPress: () => navigation.navigate('WorkerForm', { workerId }),
            },
          ]}
        >
          <ItemList
            items={payments}
            getKey={(payment) => payment.id}
            onEndReached={loadMore}
            header={<BalanceCard worker={worker} totals={totals} />}
            empty={
              <EmptyState
                scene="money"
                title={t('labor.noPayments.title')}
                message={t('labor.noPayments.message')}
              />
            }
            renderItem={(payment) => <WorkerPaymentRow payment={payment} />}
          />
          <ScreenFooter>
            <View className="flex-row flex-wrap gap-2">
              <Button
                variant="secondary"
                className="grow"
                label={t('labor.giveAdvance')}
                onPress={() =>
                  navigation.navigate('WorkerPaymentForm', { workerId, type: 'advance' })
                }
              />
              <Button
                className="grow"
                label={t('labor.payWage')}
                onPress={() => navigation.navigate('WorkerPaymentForm', { workerId, type: 'wage' })}
              />
            </View>
          </ScreenFooter>
        </Screen>
      )}
    </QueryScreen>
  );
}
