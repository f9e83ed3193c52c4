import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findLastIntervals, findLastUse } from '@/db/queries/applicationDefaults';
import { findRecord } from '@/db/queries/records';
import { combineDateAndTime } from '@/domain/dates';
import { toInputText } from '@/domain/numbers';
import type { Intervals } from '@/domain/safety';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useDatabase } from '@/hooks/useFarm';
import { useFeedback } from '@/hooks/useFeedback';
import type { Target } from '@/types/records';

import type { LineValues, TankForm } from './tankValues';

const INTERVAL_FIELDS = ['reiHours', 'phiDays'] as const;
const DOSE_FIELDS = ['plannedDoseBaseUnits', 'actualDoseBaseUnits'] as const;

export interface TankPrefill {
  /** While true, the unit and intervals may still be those of the previous choice. */
  isPending: boolean;
  onProductChanged: (index: number, hadProduct: boolean) => void;
  onTargetPicked: (target: Target) => void;
}

/** An interval of a saved application counts as typed. */
function isTyped(line: LineValues, name: keyof Intervals): boolean {
  return line[name] !== '' && line[name] !== toInputText(line.prefilledIntervals?.[name]);
}

/** Replaces blank and prefilled intervals, and keeps typed ones. */
function setIntervals(form: TankForm, index: number, intervals: Intervals | null): void {
  const line = form.getValues(`lines.${index}`);
  for (const name of INTERVAL_FIELDS.filter((field) => !isTyped(line, field))) {
    form.setValue(`lines.${index}.${name}`, toInputText(intervals?.[name]));
    form.clearErrors(`lines.${index}.${name}`);
  }
  form.setValue(`lines.${index}.prefilledIntervals`, intervals);
}

function clearIntervals(form: TankForm, index: number, needsTypedIntervals: boolean): void {
  INTERVAL_FIELDS.forEach((name) => form.setValue(`lines.${index}.${name}`, ''));
  form.setValue(`lines.${index}.prefilledIntervals`, null);
  form.setValue(`lines.${index}.needsTypedIntervals`, needsTypedIntervals);
}

/**
 * Fills a line's unit and intervals, and the method, from the product's last use. An interval
 * belongs to one product on one crop, so none survives a change of the product or the target.
 */
export function useTankPrefill(form: TankForm): TankPrefill {
  const { t } = useTranslation();
  const database = useDatabase();
  const feedback = useFeedback();
  const handleError = useErrorHandler();
  const [pendingCount, setPendingCount] = useState(0);
  const targetIdRef = useRef(form.getValues('target')?.targetId);

  function trackPrefill(prefill: Promise<void>): void {
    setPendingCount((count) => count + 1);
    void prefill
      .catch((error: unknown) => feedback.showAlert(handleError(error)))
      .finally(() => setPendingCount((count) => count - 1));
  }

  async function prefillIntervals(productId: string | null): Promise<void> {
    const { target, date, time } = form.getValues();
    if (!productId || !target) return;
    const scope = { ...target, appliedAt: combineDateAndTime(date, time) };
    const intervals = await database.read((db) => findLastIntervals(db, productId, scope));
    form.getValues('lines').forEach((line, index) => {
      if (line.productId === productId && !line.needsTypedIntervals)
        setIntervals(form, index, intervals);
    });
  }

  function prefillAllIntervals(): void {
    form.getValues('lines').forEach((line) => trackPrefill(prefillIntervals(line.productId)));
  }

  async function prefillLine(index: number, hadProduct: boolean): Promise<void> {
    const { productId, applicationId, unit: previousUnit } = form.getValues(`lines.${index}`);
    form.setValue(`lines.${index}.lotId`, null);
    if (hadProduct) clearIntervals(form, index, false);
    const product = await database.read((db) => findRecord(db, 'product', productId));
    if (!product) return;

    const lastUse = await database.read((db) => findLastUse(db, product.id));
    const unit = lastUse?.unit ?? product.unit;
    form.setValue(`lines.${index}.unit`, unit);
    if (hadProduct && unit !== previousUnit)
      DOSE_FIELDS.forEach((name) => form.setValue(`lines.${index}.${name}`, ''));
    const canPrefillMethod =
      index === 0 && applicationId === null && !form.getFieldState('method').isDirty;
    if (lastUse && canPrefillMethod) form.resetField('method', { defaultValue: lastUse.method });
    await prefillIntervals(productId);
  }

  /** A typed interval is asked for again, because a prefill or a blank could shorten it. */
  function discardIntervals(line: LineValues, index: number): void {
    const needsTypedIntervals =
      line.needsTypedIntervals ||
      INTERVAL_FIELDS.some((name) => isTyped(line, name) && line[name] !== '0');
    clearIntervals(form, index, needsTypedIntervals);
    if (!needsTypedIntervals) return;
    const message = t('applications.errors.intervalRequired');
    INTERVAL_FIELDS.forEach((name) => form.setError(`lines.${index}.${name}`, { message }));
  }

  // On another date, the target tunnel may have held another crop.
  const onDateChanged = useEffectEvent(prefillAllIntervals);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name }) {
          if (name === 'date') onDateChanged();
        },
      }),
    [form],
  );

  return {
    isPending: pendingCount > 0,
    onProductChanged: (index, hadProduct) => trackPrefill(prefillLine(index, hadProduct)),
    onTargetPicked({ targetId }) {
      if (targetId === targetIdRef.current) return;
      if (targetIdRef.current) form.getValues('lines').forEach(discardIntervals);
      targetIdRef.current = targetId;
      prefillAllIntervals();
    },
  };
}
