import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ItemList,
  ListRow,
  QueryScreen,
  Screen,
  ScreenFooter,
  Text,
} from '@/components/common';
import { SyncMark } from '@/components/records';
import { getLoanDetail } from '@/db/queries/loans';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

import { LoanOverview } from './LoanOverview';

export function LoanScreen({ route, navigation }: ScreenProps<'Loan'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeDate } = useFormatters();
  const { loanId } = route.params;
  const detailQuery = useDatabaseQuery(getLoanDetail, loanId, useToday());
  return (
    <QueryScreen title={t('finance.loans.title')} query={detailQuery}>
      {({ loan, repayments }) => (
        <Screen
          title={loan.lender}
          actions={[
            {
              icon: 'pencil-outline',
              label: t('common.edit'),
              onPress: () => navigation.navigate('LoanForm', { loanId }),
            },
          ]}
        >
          <ItemList
            items={repayments}
            getKey={(repayment) => repayment.id}
            header={
              <>
                <LoanOverview loan={loan} />
                <Text role="heading" variant="heading">
                  {t('finance.repayments.title')}
                </Text>
              </>
            }
            empty={<EmptyState isCompact scene="receipt" title={t('finance.repayments.empty')} />}
            renderItem={({ id: repaymentId, date, amountCents }) => (
              <ListRow
                icon="bank-transfer-in"
                title={formatRelativeDate(date)}
                trailing={<SyncMark recordId={repaymentId} />}
                value={formatMoney(amountCents)}
                onPress={() => navigation.navigate('RepaymentForm', { loanId, repaymentId })}
              />
            )}
          />
          <ScreenFooter>
            <Button
              icon="plus"
              label={t('finance.repayments.add')}
              onPress={() =>
                navigation.navigate('RepaymentForm', {
                  loanId,
                  amountCents: loan.nextInstalment?.amountCents,
                })
              }
            />
          </ScreenFooter>
        </Screen>
      )}
    </QueryScreen>
  );
}
