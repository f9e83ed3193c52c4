import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, QueryView, Section, Text } from '@/components/common';
import { getBatchProfit } from '@/db/queries/batchProfits';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { getProfitLabel } from '@/reports/profitLabels';

import { AmountLine } from './AmountLine';

export function BatchProfitSection({ batchId }: { batchId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const profitQuery = useDatabaseQuery(getBatchProfit, batchId);
  const openProfit = (): void => navigation.navigate('BatchProfit', { batchId });
  return (
    <Section
      title={t('more.moneyTiles')}
      action={{ label: t('common.seeAll'), onPress: openProfit }}
    >
      <QueryView query={profitQuery}>
        {(profit) => (
          <Card onPress={openProfit} className="gap-2 p-3.5">
            <AmountLine label={t('analytics.parts.revenue')} amountCents={profit.revenueCents} />
            <AmountLine
              label={t('analytics.parts.linkedCost')}
              amountCents={-profit.linkedCostCents}
            />
            <AmountLine
              label={t('analytics.parts.tunnelShare')}
              amountCents={-profit.tunnelShareCents}
            />
            <AmountLine
              isTotal
              label={getProfitLabel(t, profit.profitCents)}
              amountCents={profit.profitCents}
            />
            {profit.inputsUsedCents > 0 && (
              <Text variant="small" color="muted">
                {t('analytics.inputsUsed', { amount: formatMoney(profit.inputsUsedCents) })}
              </Text>
            )}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
