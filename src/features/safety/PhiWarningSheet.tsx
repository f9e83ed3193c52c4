import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Sheet,
  Text,
  TextButton,
  useDeferredAction,
  type SheetStateProps,
} from '@/components/common';
import { FormTextField, useValidatedForm } from '@/components/forms';
import type { SafetyWindow } from '@/db/queries/safetyWindows';
import { hasTimeOutsideWindows } from '@/domain/safety';
import type { CalendarDate } from '@/types/records';

import { WindowDetails } from './WindowDetails';

export interface PhiWarningSheetProps extends SheetStateProps {
  windows: readonly SafetyWindow[];
  /** The harvest's date. */
  date: CalendarDate;
  /** A harvest that is already saved. Without it, the sheet warns before saving. */
  savedHarvest?: { summary: string; onEdit: () => void };
  /** Called once the sheet is hidden. */
  onOverride: (reason: string) => void;
}

export function PhiWarningSheet({
  isOpen,
  onClose,
  windows,
  date,
  savedHarvest,
  onOverride,
}: PhiWarningSheetProps): ReactNode {
  const { t } = useTranslation();
  const { closeAndRun, onHidden } = useDeferredAction(onClose);
  const form = useValidatedForm({ reason: '' }, (rules) => ({ reason: rules.requiredNote() }));
  const submitReason = form.handleSubmit(({ reason }) => closeAndRun(() => onOverride(reason)));
  const title = t(savedHarvest ? 'safety.violation.title' : 'safety.warning.title');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} onHidden={onHidden} title={title} hasHeader={false}>
      <WindowDetails type="phi" title={title} subtitle={savedHarvest?.summary} windows={windows} />
      {hasTimeOutsideWindows(date, windows) && (
        <Text variant="caption" color="muted" className="px-1">
          {t('safety.warning.timeHint')}
        </Text>
      )}
      <FormTextField
        control={form.control}
        name="reason"
        label={t('safety.warning.reason')}
        hint={t('safety.warning.reasonHint')}
      />
      {savedHarvest ? (
        <>
          <Button label={t('safety.warning.override')} onPress={submitReason} />
          <Button
            variant="secondary"
            icon="pencil-outline"
            label={t('harvests.edit')}
            onPress={() => closeAndRun(savedHarvest.onEdit)}
          />
          <TextButton
            label={t('common.close')}
            className="-my-1 justify-center"
            onPress={onClose}
          />
        </>
      ) : (
        <>
          <Button label={t('safety.warning.cancel')} onPress={onClose} />
          <Button variant="secondary" label={t('safety.warning.override')} onPress={submitReason} />
        </>
      )}
    </Sheet>
  );
}
