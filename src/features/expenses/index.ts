import type { Feature } from '@/components/extensions';

import { ExpenseFormScreen } from './ExpenseFormScreen';
import { ExpensesScreen } from './ExpensesScreen';
import { ExpensesTile } from './ExpensesTile';

export { CATEGORY_APPEARANCE } from './categoryAppearance';
export { CostLinkFields } from './CostLinkFields';
export { CostRow } from './CostRow';
export { MonthStepper, type MonthStepperProps } from './MonthStepper';

export const expensesFeature: Feature = {
  ownerScreens: { Expenses: ExpensesScreen, ExpenseForm: ExpenseFormScreen },
  quickLogs: [
    {
      order: 60,
      labelKey: 'expenses.expense',
      icon: 'receipt-text',
      tone: 'accent',
      isOwnerOnly: true,
      open: (navigation) => navigation.navigate('ExpenseForm'),
    },
  ],
  slots: { moneyTiles: [{ order: 30, Component: ExpensesTile }] },
};
