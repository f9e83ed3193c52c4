import { and, eq } from 'drizzle-orm';

import { getMonthRange, shiftMonth } from '@/domain/calendarMonths';
import type { CalendarMonth } from '@/domain/dates';
import { EXPENSE_CATEGORIES } from '@/domain/expenses';
import type { ExpenseCategory } from '@/types/records';

import { budgets, type Budget } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';
import { listCategorySpending } from './costs';

export interface BudgetLine {
  category: ExpenseCategory;
  /** Null, with `budgetCents` 0, for a category that has only spending. */
  budgetId: string | null;
  budgetCents: number;
  spentCents: number;
}

export interface BudgetOverview {
  /** The categories with a budget or with spending. */
  lines: BudgetLine[];
  canCopyPreviousMonth: boolean;
}

export function listBudgets(db: Db, month: CalendarMonth): Promise<Budget[]> {
  return db
    .select()
    .from(budgets)
    .where(and(eq(budgets.month, month), isNotDeleted(budgets)));
}

/** Lists the previous month's budgets of the categories that have none in `month`. */
export async function listCopyableBudgets(db: Db, month: CalendarMonth): Promise<Budget[]> {
  const categories = new Set((await listBudgets(db, month)).map(({ category }) => category));
  const previousBudgets = await listBudgets(db, shiftMonth(month, -1));
  return previousBudgets.filter(({ category }) => !categories.has(category));
}

export async function getBudgetOverview(db: Db, month: CalendarMonth): Promise<BudgetOverview> {
  const monthBudgets = await listBudgets(db, month);
  const spending = await listCategorySpending(db, getMonthRange(month));
  const lines = EXPENSE_CATEGORIES.map((category) => {
    const budget = monthBudgets.find((entry) => entry.category === category);
    return {
      category,
      budgetId: budget?.id ?? null,
      budgetCents: budget?.amountCents ?? 0,
      spentCents: spending.find((entry) => entry.category === category)?.amountCents ?? 0,
    };
  });
  return {
    lines: lines.filter(({ budgetCents, spentCents }) => budgetCents > 0 || spentCents > 0),
    canCopyPreviousMonth: (await listCopyableBudgets(db, month)).length > 0,
  };
}
