import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen, SegmentedControl, type IconButtonProps } from '@/components/common';
import { toCalendarMonth } from '@/domain/dates';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import type { FinanceSection } from '@/types/features/finance';

import { BudgetList } from './BudgetList';
import { CashFlowView } from './CashFlowView';
import { LoanList } from './LoanList';
import { SubsidyList } from './SubsidyList';

const SECTIONS: readonly FinanceSection[] = ['cashFlow', 'budgets', 'loans', 'subsidies'];

export function FinanceScreen({ route, navigation }: ScreenProps<'Finance'>): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState(route.params?.section ?? 'cashFlow');
  const [month, setMonth] = useState(toCalendarMonth(useToday()));
  const actions: Record<Exclude<FinanceSection, 'cashFlow'>, IconButtonProps> = {
    budgets: {
      icon: 'pencil-outline',
      label: t('finance.budgets.set'),
      onPress: () => navigation.navigate('BudgetForm', { month }),
    },
    loans: {
      icon: 'plus',
      label: t('finance.loans.add'),
      onPress: () => navigation.navigate('LoanForm'),
    },
    subsidies: {
      icon: 'plus',
      label: t('finance.subsidies.add'),
      onPress: () => navigation.navigate('SubsidyForm'),
    },
  };

  return (
    <Screen title={t('finance.title')} actions={[section !== 'cashFlow' && actions[section]]}>
      <View className="px-4 pb-2">
        <SegmentedControl
          label={t('finance.title')}
          options={SECTIONS.map((value) => ({ value, label: t(`finance.${value}.title`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'cashFlow' && <CashFlowView month={month} onChangeMonth={setMonth} />}
      {section === 'budgets' && (
        <BudgetList month={month} onChangeMonth={setMonth} editAction={actions.budgets} />
      )}
      {section === 'loans' && <LoanList addAction={actions.loans} />}
      {section === 'subsidies' && <SubsidyList addAction={actions.subsidies} />}
    </Screen>
  );
}
