import type { ExpenseCategory } from '../records';

export type ExpensesRoutes = {
  /** `month` is `YYYY-MM`, and defaults to the current one. */
  Expenses: { month?: string; category?: ExpenseCategory } | undefined;
  ExpenseForm:
    | { expenseId?: string; batchId?: string; tunnelId?: string; category?: ExpenseCategory }
    | undefined;
};

export type ExpensesErrorCode = 'expenses.errors.invalidAmount';
