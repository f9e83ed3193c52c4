import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetStateProps } from '@/components/common';
import { useFormDatabase, useSubmission, type Submission } from '@/components/forms';
import { savePicking } from '@/db/commands/harvests';
import { PhiViolationError } from '@/db/commands/phiOverrides';
import { getPicking } from '@/db/queries/harvests';
import type { SafetyWindow } from '@/db/queries/safetyWindows';
import { combineDateAndTime } from '@/domain/dates';
import { useDisclosure } from '@/hooks/useDisclosure';

import { toHarvestLine, type HarvestForm } from './harvestFormValues';

interface HarvestSubmission {
  submission: Submission;
  /** The props of `PhiWarningSheet`. */
  phiWarning: SheetStateProps & { windows: SafetyWindow[]; onOverride: (reason: string) => void };
}

/** Saves the form. A refusal inside a PHI opens the warning, whose reason submits it again. */
export function useHarvestSubmission(
  form: HarvestForm,
  pickingId: string | undefined,
): HarvestSubmission {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const warningSheet = useDisclosure();
  const [windows, setWindows] = useState<SafetyWindow[]>([]);
  const overrideReasonRef = useRef<string>(undefined);

  const submission = useSubmission(form, {
    save({ time, lines, ...fields }) {
      const input = {
        ...fields,
        pickedAt: time === null ? null : combineDateAndTime(fields.date, time),
        lines: lines.map(toHarvestLine),
        overrideReason: overrideReasonRef.current,
      };
      return database.write(async (transaction) =>
        getPicking(transaction.db, await savePicking(transaction, input, pickingId)),
      );
    },
    message: ({ traceCode }) => t('harvests.saved', { code: traceCode }),
    errorFields: { 'harvests.errors.futureTime': 'time' },
    onError(error) {
      if (!(error instanceof PhiViolationError)) return false;
      setWindows(error.windows);
      warningSheet.onOpen();
      return true;
    },
  });

  async function submitWithReason(reason: string): Promise<void> {
    overrideReasonRef.current = reason;
    await submission.submit();
    overrideReasonRef.current = undefined;
  }

  return { submission, phiWarning: { ...warningSheet, windows, onOverride: submitWithReason } };
}
