import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, useFormDatabase, useSubmission, useValidatedForm } from '@/components/forms';
import {
  saveTank,
  StockShortageError,
  type StockShortage,
  type TankInput,
} from '@/db/commands/applications';
import { listProductStocks } from '@/db/queries/stock';
import type { Application } from '@/db/schema';
import { combineDateAndTime } from '@/domain/dates';
import { StockShortageSheet } from '@/features/inventory';
import { useNow } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatters } from '@/hooks/useFormatters';
import type { ProductType, Target } from '@/types/records';

import { TankDetailFields } from './TankDetailFields';
import { TankLines } from './TankLines';
import { describeReopening, describeStockLeft, previewLine, type LinePreview } from './tankPreview';
import { buildTankRules } from './tankRules';
import { toTankValues, type TankOutput } from './tankValues';
import { useCurrentTimeDefault } from './useCurrentTimeDefault';
import { useTankPrefill } from './useTankPrefill';

export interface ApplicationFormProps {
  /** The tank to correct. Empty for a new one. */
  savedApplications: Application[];
  target?: Target;
  productType?: ProductType;
}

/** Each line takes its lot from `previews`, so that the saved lot is the one on the screen. */
function toTankInput(
  { target, date, time, lines, ...fields }: TankOutput,
  previews: LinePreview[],
): TankInput {
  return {
    ...fields,
    ...target,
    appliedAt: combineDateAndTime(date, time),
    lines: lines.map(({ prefilledIntervals, needsTypedIntervals, ...line }, index) => ({
      ...line,
      lotId: previews[index]?.lotId,
    })),
  };
}

export function ApplicationForm({
  savedApplications,
  target,
  productType,
}: ApplicationFormProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const database = useFormDatabase();
  const shortageSheet = useDisclosure();
  const [shortage, setShortage] = useState<StockShortage>();
  const { data: products = [] } = useDatabaseQuery(listProductStocks);
  const form = useValidatedForm(toTankValues(savedApplications, useNow(), target), (rules) =>
    buildTankRules(t, rules, products),
  );
  const [lines, date, time] = useWatch({ control: form.control, name: ['lines', 'date', 'time'] });
  const previews = lines.map((line) => previewLine(t, line, products, date));
  const appliedAt = combineDateAndTime(date, time);
  const tankId = savedApplications[0]?.tankId;
  const shortageIndex = lines.findIndex((line) => line.productId === shortage?.product.id);
  const hasOtherLots = (previews[shortageIndex]?.product?.lots.length ?? 0) > 1;
  const stockTexts = previews.map((line) =>
    describeStockLeft(t, line, previews, savedApplications),
  );
  // A mix shows its stock under each dose instead, so that the footer stays short.
  const isMix = lines.length > 1;
  const summaryLines = [
    ...(isMix ? [] : stockTexts),
    ...describeReopening(t, formatters, previews, appliedAt),
  ];
  const prefill = useTankPrefill(form);
  useCurrentTimeDefault(form, tankId === undefined);

  const submission = useSubmission(form, {
    save: (output) =>
      database.write((transaction) =>
        saveTank(transaction, { ...toTankInput(output, previews), tankId }),
      ),
    errorFields: { 'common.errors.futureDate': 'time' },
    onError(error) {
      if (!(error instanceof StockShortageError)) return false;
      setShortage(error.shortage);
      shortageSheet.onOpen();
      return true;
    },
  });

  return (
    <FormScreen
      title={t(tankId ? 'applications.edit' : 'applications.log')}
      saveLabel={t('applications.save')}
      submission={{ ...submission, isSaving: submission.isSaving || prefill.isPending }}
      summary={summaryLines.filter(Boolean).join('\n')}
    >
      <TankLines
        form={form}
        prefill={prefill}
        previews={previews}
        doseHints={isMix ? stockTexts : []}
        preferredType={productType}
      />
      <TankDetailFields form={form} submission={submission} appliedAt={appliedAt} tankId={tankId} />
      {shortage && (
        <StockShortageSheet
          {...shortageSheet}
          shortage={shortage}
          hint={hasOtherLots ? t('applications.twoLotsHint') : undefined}
          onReceive={() => form.setValue(`lines.${shortageIndex}.lotId`, null)}
          alternative={{
            label: t('applications.changeDose'),
            onPress: () => form.setFocus(`lines.${shortageIndex}.actualDoseBaseUnits`),
          }}
        />
      )}
    </FormScreen>
  );
}
