import { copyPreviousBudgets, saveBudgets } from '@/db/commands/budgets';
import { saveExpense } from '@/db/commands/expenses';
import { saveLoan, saveRepayment } from '@/db/commands/loans';
import { saveSubsidy } from '@/db/commands/subsidies';
import { saveWorker, saveWorkerPayment } from '@/db/commands/workers';
import { getLoanDetail } from '@/db/queries/loans';
import type { RecordFields, Transaction } from '@/db/types';
import { shiftMonth } from '@/domain/calendarMonths';
import { createRange } from '@/domain/collections';
import { toCalendarMonth } from '@/domain/dates';
import { calculateEarnedCents } from '@/domain/wages';

import type { DemoBatch, DemoFarm } from './farm';

type DemoExpense = Omit<RecordFields<'expense'>, 'date'> & { daysAgo: number };

/** Each part-time worker tends one tunnel. `unpaidCents` is missing from the latest wage. */
const WORKERS = [
  {
    name: 'Kamala Herath',
    dailyRateCents: 2000_00,
    tunnelCode: 'T3',
    dayCount: 10,
    unpaidCents: 0,
  },
  { name: 'Selvi Rajan', dailyRateCents: 1900_00, tunnelCode: 'T1', dayCount: 7, unpaidCents: 0 },
  {
    name: 'Nimal Bandara',
    dailyRateCents: 2200_00,
    tunnelCode: 'T2',
    dayCount: 5,
    unpaidCents: 2500_00,
  },
  { name: 'Murugan Velu', dailyRateCents: 2100_00, tunnelCode: 'T4', dayCount: 6, unpaidCents: 0 },
];
const ADVANCE_CENTS = 5000_00;

/** A year of monthly days, as days ago. */
const PAYDAYS = createRange(0, 13).map((index) => 4 + index * 30);

function isGrowing(batch: DemoBatch, daysAgo: number): boolean {
  return daysAgo <= batch.plantedDaysAgo && daysAgo >= (batch.endedDaysAgo ?? 0);
}

function listBatchExpenses(demo: DemoFarm, batch: DemoBatch): DemoExpense[] {
  const { batchId, tunnelId, bagCount, plantedDaysAgo } = batch;
  const seedCents = bagCount * (batch.cropKey === 'bellPepper' ? 48_00 : 26_00);
  const isFirstCrop = batch.endedDaysAgo !== undefined;
  const firstPickingDaysAgo = plantedDaysAgo - Math.max(...batch.stageDays);
  const deliveries = createRange(0, 28)
    .map((index) => 1 + index * 14)
    .filter((daysAgo) => isGrowing(batch, daysAgo) && daysAgo < firstPickingDaysAgo)
    .map((daysAgo): DemoExpense => {
      const amountCents = bagCount * demo.pickInteger(8, 12) * 50;
      return { category: 'transportation', note: 'Lorry hire', amountCents, daysAgo, batchId };
    });
  const powerBills = PAYDAYS.map((payday) => payday + 3)
    .filter((daysAgo) => isGrowing(batch, daysAgo))
    .map((daysAgo): DemoExpense => {
      const amountCents = demo.pickInteger(90, 170) * 10_00;
      return { category: 'utilities', note: 'Pump electricity', amountCents, daysAgo, tunnelId };
    });
  return [
    {
      category: 'seeds',
      note: batch.variety,
      amountCents: seedCents,
      daysAgo: plantedDaysAgo + 32,
      batchId,
    },
    {
      category: 'infrastructure',
      note: isFirstCrop ? 'Grow bags and coir' : 'Fresh coir',
      amountCents: bagCount * (isFirstCrop ? 120_00 : 55_00),
      daysAgo: plantedDaysAgo + 5,
      batchId,
    },
    ...deliveries,
    ...powerBills,
  ];
}

async function seedExpenses(transaction: Transaction, demo: DemoFarm): Promise<void> {
  const { T1, T2, T3 } = demo.tunnels;
  const expenses: DemoExpense[] = [
    ...Object.values(demo.batches).flatMap((batch) => listBatchExpenses(demo, batch)),
    {
      category: 'infrastructure',
      note: 'Polythene after the storm',
      amountCents: 52_000_00,
      daysAgo: 190,
      tunnelId: T2.tunnelId,
    },
    {
      category: 'infrastructure',
      note: 'Insect net',
      amountCents: 18_500_00,
      daysAgo: 70,
      tunnelId: T1.tunnelId,
    },
    {
      category: 'infrastructure',
      note: 'Drippers and filter',
      amountCents: 7200_00,
      daysAgo: 0,
      tunnelId: T3.tunnelId,
    },
    {
      category: 'seeds',
      note: 'Scotch bonnet seed',
      amountCents: 5400_00,
      daysAgo: 32,
      batchId: demo.planningBatchId,
    },
    { category: 'other', note: 'Harvest crates', amountCents: 14_400_00, daysAgo: 315 },
    { category: 'other', note: 'Water test', amountCents: 3500_00, daysAgo: 2 },
  ];
  for (const { daysAgo, ...fields } of expenses)
    await saveExpense(transaction, { ...fields, date: demo.getDate(daysAgo) });
}

async function seedLabor(transaction: Transaction, demo: DemoFarm): Promise<void> {
  for (const [index, { tunnelCode, dayCount, unpaidCents, ...worker }] of WORKERS.entries()) {
    const workerId = await saveWorker(transaction, { ...worker, contact: `070 000 010${index}` });
    const batches = Object.values(demo.batches).filter((batch) => batch.tunnelCode === tunnelCode);
    for (const daysAgo of PAYDAYS) {
      const batchId = batches.find((batch) => isGrowing(batch, daysAgo))?.batchId;
      if (batchId === undefined) continue;
      const halfDayCount = dayCount * 2 + demo.pickInteger(-2, 3);
      const earnedCents = calculateEarnedCents(halfDayCount, worker.dailyRateCents);
      await saveWorkerPayment(transaction, {
        workerId,
        batchId,
        halfDayCount,
        type: 'wage',
        date: demo.getDate(daysAgo),
        dailyRateCents: worker.dailyRateCents,
        amountCents: earnedCents - (daysAgo === PAYDAYS[0] ? unpaidCents : 0),
      });
    }
    if (index === 0) {
      const advance = { workerId, date: demo.getDate(1), amountCents: ADVANCE_CENTS };
      await saveWorkerPayment(transaction, { ...advance, type: 'advance' });
    }
  }
}

/** Adds a loan with every instalment paid on its due date. */
async function seedLoan(transaction: Transaction, fields: RecordFields<'loan'>): Promise<void> {
  const { db, today } = transaction;
  const loanId = await saveLoan(transaction, fields);
  let instalment = (await getLoanDetail(db, loanId, today)).loan.nextInstalment;
  while (instalment?.isOverdue) {
    await saveRepayment(transaction, {
      loanId,
      date: instalment.dueDate,
      amountCents: instalment.amountCents,
    });
    instalment = (await getLoanDetail(db, loanId, today)).loan.nextInstalment;
  }
}

async function seedFinance(transaction: Transaction, { getDate }: DemoFarm): Promise<void> {
  await seedLoan(transaction, {
    lender: 'Hill Country Rural Bank',
    principalCents: 600_000_00,
    rateBasisPoints: 1200,
    interestMethod: 'reducing',
    termMonths: 24,
    startDate: getDate(412),
  });
  await seedLoan(transaction, {
    lender: 'Growers’ Society',
    principalCents: 60_000_00,
    rateBasisPoints: 1000,
    interestMethod: 'flat',
    termMonths: 5,
    startDate: getDate(192),
  });
  await saveSubsidy(transaction, {
    source: 'Protected farming grant',
    amountCents: 150_000_00,
    date: getDate(340),
  });
  await saveSubsidy(transaction, {
    source: 'Drip irrigation scheme',
    amountCents: 45_000_00,
    date: getDate(66),
  });

  const month = toCalendarMonth(transaction.today);
  await saveBudgets(transaction, shiftMonth(month, -1), [
    { category: 'seeds', amountCents: 15_000_00 },
    { category: 'inputs', amountCents: 70_000_00 },
    { category: 'labor', amountCents: 75_000_00 },
    { category: 'transportation', amountCents: 12_000_00 },
    { category: 'utilities', amountCents: 7000_00 },
    { category: 'infrastructure', amountCents: 6000_00 },
  ]);
  await copyPreviousBudgets(transaction, month);
}

export function seedMoney(demo: DemoFarm): Promise<void> {
  return demo.writeOn(0, async (transaction) => {
    await seedExpenses(transaction, demo);
    await seedLabor(transaction, demo);
    await seedFinance(transaction, demo);
  });
}
