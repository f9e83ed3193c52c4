import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, useDeferredAction, type SheetStateProps } from '@/components/common';
import { FormTextField, useValidatedForm } from '@/components/forms';
import type { SafetyWindow } from '@/db/queries/safetyWindows';

import { WindowDetails } from './WindowDetails';

export interface PhiWarningSheetProps extends SheetStateProps {
  windows: readonly SafetyWindow[];
  /** Describes a harvest that is already saved. Without it, the sheet warns before saving. */
  savedHarvestSummary?: string;
  /** Called once the sheet is hidden. */
  onOverride: (reason: string) => void;
}

export function PhiWarningSheet({
  isOpen,
  onClose,
  windows,
  savedHarvestSummary,
  onOverride,
}: PhiWarningSheetProps): ReactNode {
  const { t } = useTranslation();
  const { closeAndRun, onHidden } = useDeferredAction(onClose);
  const form = useValidatedForm({ reason: '' }, (rules) => ({ reason: rules.requiredNote() }));
  const submitReason = form.handleSubmit(({ reason }) => closeAndRun(() => onOverride(reason)));
  const title = t(savedHarvestSummary ? 'safety.violation.title' : 'safety.warning.title');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} onHidden={onHidden} title={title} hasHeader={false}>
      <WindowDetails type="phi" title={title} subtitle={savedHarvestSummary} windows={windows} />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('safety.warning.reason')}
        hint={t('safety.warning.reasonHint')}
      />
      <Button
        label={t(savedHarvestSummary ? 'common.close' : 'safety.warning.cancel')}
        onPress={onClose}
      />
      <Button variant="secondary" label={t('safety.warning.override')} onPress={submitReason} />
    </Sheet>
  );
}
