export type FinanceSection = 'cashFlow' | 'budgets' | 'loans' | 'subsidies';

export type FinanceRoutes = {
  Finance: { section?: FinanceSection } | undefined;
  /** `month` is `YYYY-MM`. */
  BudgetForm: { month: string };
  Loan: { loanId: string };
  LoanForm: { loanId?: string } | undefined;
  /** `amountCents` prefills a new repayment. */
  RepaymentForm: { loanId: string; repaymentId?: string; amountCents?: number };
  SubsidyForm: { subsidyId?: string } | undefined;
};

export type FinanceErrorCode = 'finance.errors.repaymentBeforeLoan' | 'finance.errors.zeroTerm';
