import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, IconCircle, ProgressBar, Text } from '@/components/common';
import { SyncMark } from '@/components/records';
import type { BudgetLine } from '@/db/queries/budgets';
import { calculateBudgetUse } from '@/domain/expenses';
import { CATEGORY_APPEARANCE } from '@/features/expenses';
import { useFormatters } from '@/hooks/useFormatters';

export function BudgetCard({
  line,
  onPress,
}: {
  line: BudgetLine;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const { category, budgetId, budgetCents, spentCents } = line;
  const usedRatio = calculateBudgetUse(spentCents, budgetCents);
  const isOver = spentCents > budgetCents;
  const spent = formatMoney(spentCents);
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 p-3.5">
      <IconCircle {...CATEGORY_APPEARANCE[category]} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="strong" className="shrink grow">
            {t(`expenses.categories.${category}`)}
          </Text>
          {budgetId !== null && <SyncMark recordId={budgetId} />}
          {usedRatio === null ? (
            <Badge label={t('finance.budgets.none')} />
          ) : (
            <Badge
              tone={isOver ? 'error' : 'primary'}
              icon={isOver ? 'alert' : undefined}
              label={formatPercent(usedRatio)}
            />
          )}
        </View>
        {usedRatio !== null && (
          <ProgressBar ratio={usedRatio} color={isOver ? 'error' : 'primary'} />
        )}
        <Text variant="caption" color="muted">
          {usedRatio === null
            ? t('finance.budgets.spentAmount', { spent })
            : t('finance.budgets.spentOf', { spent, budget: formatMoney(budgetCents) })}
        </Text>
      </View>
    </Card>
  );
}
