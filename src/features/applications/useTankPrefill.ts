import { useState } from 'react';

import { findLastIntervals, findLastUse } from '@/db/queries/applicationDefaults';
import { findRecord } from '@/db/queries/records';
import { combineDateAndTime } from '@/domain/dates';
import { toInputText } from '@/domain/numbers';
import type { Intervals } from '@/domain/safety';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useDatabase } from '@/hooks/useFarm';
import { useFeedback } from '@/hooks/useFeedback';

import type { TankForm } from './tankValues';

const INTERVAL_FIELDS = ['reiHours', 'phiDays'] as const;

export interface TankPrefill {
  /** While true, the unit and intervals may still be those of the previous choice. */
  isPending: boolean;
  onProductChanged: (index: number) => void;
  onTargetChanged: () => void;
}

/** Fills a line's unit and intervals, and the method, from the product's last use. */
export function useTankPrefill(form: TankForm): TankPrefill {
  const database = useDatabase();
  const feedback = useFeedback();
  const handleError = useErrorHandler();
  const [pendingCount, setPendingCount] = useState(0);

  function trackPrefill(prefill: Promise<void>): void {
    setPendingCount((count) => count + 1);
    void prefill
      .catch((error: unknown) => feedback.showAlert(handleError(error)))
      .finally(() => setPendingCount((count) => count - 1));
  }

  /** Replaces blank and prefilled intervals, and keeps typed ones. */
  function setIntervals(index: number, intervals: Intervals | null): void {
    const line = form.getValues(`lines.${index}`);
    for (const name of INTERVAL_FIELDS) {
      const isTyped =
        line[name] !== '' && line[name] !== toInputText(line.prefilledIntervals?.[name]);
      if (isTyped) continue;
      form.setValue(`lines.${index}.${name}`, toInputText(intervals?.[name]));
      form.clearErrors(`lines.${index}.${name}`);
    }
    form.setValue(`lines.${index}.prefilledIntervals`, intervals);
  }

  async function prefillIntervals(productId: string | null): Promise<void> {
    const { target, date, time } = form.getValues();
    if (!productId || !target) return;
    const scope = { ...target, appliedAt: combineDateAndTime(date, time) };
    const intervals = await database.read((db) => findLastIntervals(db, productId, scope));
    form.getValues('lines').forEach((line, index) => {
      if (line.productId === productId) setIntervals(index, intervals);
    });
  }

  async function prefillLine(index: number): Promise<void> {
    const { productId, applicationId } = form.getValues(`lines.${index}`);
    form.setValue(`lines.${index}.lotId`, null);
    INTERVAL_FIELDS.forEach((name) => form.setValue(`lines.${index}.${name}`, ''));
    const product = await database.read((db) => findRecord(db, 'product', productId));
    if (!product) return;
    const lastUse = await database.read((db) => findLastUse(db, product.id));
    form.setValue(`lines.${index}.unit`, lastUse?.unit ?? product.unit);
    const canPrefillMethod =
      index === 0 && applicationId === null && !form.getFieldState('method').isDirty;
    if (lastUse && canPrefillMethod) form.resetField('method', { defaultValue: lastUse.method });
    await prefillIntervals(productId);
  }

  return {
    isPending: pendingCount > 0,
    onProductChanged: (index) => trackPrefill(prefillLine(index)),
    onTargetChanged: () =>
      form.getValues('lines').forEach((line) => trackPrefill(prefillIntervals(line.productId))),
  };
}
