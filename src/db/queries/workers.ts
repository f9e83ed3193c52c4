import { and, between, desc, eq, getTableColumns, ne, sql } from 'drizzle-orm';

import type { DateRange } from '@/domain/dates';

import {
  batches,
  tunnels,
  workerPayments,
  workers,
  type Worker,
  type WorkerPayment,
} from '../schema';
import { isNotDeleted, sumOrZero } from '../sql';
import type { Db } from '../types';
import { countRows, findRecord, getRecord } from './records';

export interface WorkerTotals {
  halfDayCount: number;
  earnedCents: number;
  paidCents: number;
  /** Positive when the farm owes the worker, and negative after an advance. */
  balanceCents: number;
}

export type WorkerSummary = Worker & Pick<WorkerTotals, 'balanceCents'>;

export interface LinkedWorkerPayment extends WorkerPayment {
  batchName: string | null;
  tunnelCode: string | null;
}

export interface WorkerDetail {
  worker: Worker;
  totals: WorkerTotals;
  payments: LinkedWorkerPayment[];
}

export interface WorkerPaymentContext {
  /** Null when the worker has not reached this phone. */
  worker: Worker | null;
  payment: WorkerPayment | null;
  /** The worker's balance without `payment`. */
  balanceCents: number;
}

const balanceCents = sumOrZero(sql`${workerPayments.earnedCents} - ${workerPayments.amountCents}`);

export function countWorkers(db: Db): Promise<number> {
  return countRows(db, workers, isNotDeleted(workers));
}

/** Includes the payments to deleted workers. */
export async function getWorkerPaymentCents(
  db: Db,
  { startDate, endDate }: DateRange,
): Promise<number> {
  const [total] = await db
    .select({ amountCents: sumOrZero(workerPayments.amountCents) })
    .from(workerPayments)
    .where(and(between(workerPayments.date, startDate, endDate), isNotDeleted(workerPayments)));
  return total?.amountCents ?? 0;
}

export function listWorkers(db: Db): Promise<WorkerSummary[]> {
  return db
    .select({ ...getTableColumns(workers), balanceCents })
    .from(workers)
    .leftJoin(
      workerPayments,
      and(eq(workerPayments.workerId, workers.id), isNotDeleted(workerPayments)),
    )
    .where(isNotDeleted(workers))
    .groupBy(workers.id)
    .orderBy(sql`${workers.name} collate nocase`);
}

export async function getWorkerTotals(
  db: Db,
  workerId: string,
  excludedPaymentId?: string,
): Promise<WorkerTotals> {
  const [totals] = await db
    .select({
      halfDayCount: sumOrZero(workerPayments.halfDayCount),
      earnedCents: sumOrZero(workerPayments.earnedCents),
      paidCents: sumOrZero(workerPayments.amountCents),
      balanceCents,
    })
    .from(workerPayments)
    .where(
      and(
        eq(workerPayments.workerId, workerId),
        isNotDeleted(workerPayments),
        excludedPaymentId === undefined ? undefined : ne(workerPayments.id, excludedPaymentId),
      ),
    );
  return totals ?? { halfDayCount: 0, earnedCents: 0, paidCents: 0, balanceCents: 0 };
}

export async function getWorkerDetail(
  db: Db,
  workerId: string,
  limit: number,
): Promise<WorkerDetail> {
  return {
    worker: await getRecord(db, 'worker', workerId),
    totals: await getWorkerTotals(db, workerId),
    payments: await db
      .select({
        ...getTableColumns(workerPayments),
        batchName: batches.name,
        tunnelCode: tunnels.code,
      })
      .from(workerPayments)
      .leftJoin(batches, eq(batches.id, workerPayments.batchId))
      .leftJoin(tunnels, eq(tunnels.id, workerPayments.tunnelId))
      .where(and(eq(workerPayments.workerId, workerId), isNotDeleted(workerPayments)))
      .orderBy(desc(workerPayments.date), desc(workerPayments.id))
      .limit(limit),
  };
}

export async function getWorkerPaymentContext(
  db: Db,
  workerId: string,
  paymentId?: string,
): Promise<WorkerPaymentContext> {
  return {
    worker: await findRecord(db, 'worker', workerId),
    payment: await findRecord(db, 'workerPayment', paymentId),
    balanceCents: (await getWorkerTotals(db, workerId, paymentId)).balanceCents,
  };
}
