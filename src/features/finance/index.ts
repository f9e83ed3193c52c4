import type { Feature } from '@/components/extensions';

import { BudgetFormScreen } from './BudgetFormScreen';
import { FinanceScreen } from './FinanceScreen';
import { FinanceTile } from './FinanceTile';
import { LoanFormScreen } from './LoanFormScreen';
import { LoanScreen } from './LoanScreen';
import { RepaymentFormScreen } from './RepaymentFormScreen';
import { SubsidyFormScreen } from './SubsidyFormScreen';

export const financeFeature: Feature = {
  ownerScreens: {
    Finance: FinanceScreen,
    BudgetForm: BudgetFormScreen,
    Loan: LoanScreen,
    LoanForm: LoanFormScreen,
    RepaymentForm: RepaymentFormScreen,
    SubsidyForm: SubsidyFormScreen,
  },
  slots: { moneyTiles: [{ order: 50, Component: FinanceTile }] },
};
