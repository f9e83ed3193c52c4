import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ItemList,
  ListRow,
  ProgressRing,
  QueryView,
  SummaryCard,
  Text,
  type Action,
} from '@/components/common';
import { SyncMark } from '@/components/records';
import { listLoans, type LoanSummary } from '@/db/queries/loans';
import { sumBy } from '@/domain/collections';
import { calculateRepaidRatio } from '@/domain/loans';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

function LoanStatus({ loan }: { loan: LoanSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { balanceCents, nextInstalment } = loan;

  function describeStatus(): string {
    if (balanceCents === 0) return t('finance.loans.repaidInFull');
    if (!nextInstalment) return t('finance.loans.noTerm');
    const date = formatDate(nextInstalment.dueDate);
    return t(nextInstalment.isOverdue ? 'finance.loans.overdueSince' : 'finance.loans.nextDue', {
      date,
    });
  }

  return (
    <Text variant="caption" color={nextInstalment?.isOverdue ? 'error' : 'muted'}>
      {describeStatus()}
    </Text>
  );
}

function LoansSummary({ loans }: { loans: readonly LoanSummary[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <SummaryCard
      label={t('finance.loans.estimatedBalance')}
      value={formatMoney(sumBy(loans, (loan) => loan.balanceCents))}
      figures={[
        {
          label: t('finance.loans.principal'),
          value: formatMoney(sumBy(loans, (loan) => loan.principalCents)),
        },
        {
          label: t('finance.loans.repaid'),
          value: formatMoney(sumBy(loans, (loan) => loan.repaidCents)),
        },
      ]}
    />
  );
}

export function LoanList({ addAction }: { addAction: Action }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney, formatPercent } = useFormatters();
  const loansQuery = useDatabaseQuery(listLoans, useToday());

  function renderLoan(loan: LoanSummary): ReactNode {
    const repaidRatio = calculateRepaidRatio(loan);
    return (
      <ListRow
        leading={<ProgressRing ratio={repaidRatio} label={formatPercent(repaidRatio)} />}
        title={loan.lender}
        subtitle={<LoanStatus loan={loan} />}
        trailing={<SyncMark recordId={loan.id} />}
        value={formatMoney(loan.balanceCents)}
        onPress={() => navigation.navigate('Loan', { loanId: loan.id })}
      />
    );
  }

  return (
    <QueryView query={loansQuery}>
      {(loans) => (
        <ItemList
          items={loans}
          getKey={(loan) => loan.id}
          header={loans.length > 0 && <LoansSummary loans={loans} />}
          empty={
            <EmptyState
              scene="money"
              title={t('finance.loans.empty.title')}
              message={t('finance.loans.empty.message')}
              action={addAction}
            />
          }
          renderItem={renderLoan}
        />
      )}
    </QueryView>
  );
}
