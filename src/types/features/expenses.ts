export type ExpensesRoutes = {
  Expenses: undefined;
  ExpenseForm: { expenseId?: string; batchId?: string; tunnelId?: string } | undefined;
};

export type ExpensesErrorCode = 'expenses.errors.invalidAmount';
