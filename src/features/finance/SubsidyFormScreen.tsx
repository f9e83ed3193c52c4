import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/common';
import {
  FormDateField,
  FormMoneyField,
  FormScreen,
  FormTextField,
  RecordLoader,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { deleteSubsidy, saveSubsidy } from '@/db/commands/subsidies';
import type { Subsidy } from '@/db/schema';
import { toInputText } from '@/domain/numbers';
import { CENTS_PER_UNIT } from '@/domain/units';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';

function SubsidyForm({ subsidy }: { subsidy: Subsidy | null }): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const today = useToday();
  const form = useValidatedForm(
    {
      source: subsidy?.source ?? '',
      amountCents: toInputText(subsidy?.amountCents, CENTS_PER_UNIT),
      date: subsidy?.date ?? today,
    },
    (rules) => ({
      source: rules.requiredText(),
      amountCents: rules.requiredNumber({ scale: CENTS_PER_UNIT }),
      date: rules.logDate(),
    }),
  );
  const submission = useSubmission(form, {
    save: (fields) =>
      database.write((transaction) => saveSubsidy(transaction, fields, subsidy?.id)),
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(subsidy ? 'finance.subsidies.edit' : 'finance.subsidies.add')}
      submission={submission}
      deletion={
        subsidy && {
          name: t('finance.subsidies.thisSubsidy'),
          command: (transaction) => deleteSubsidy(transaction, subsidy.id),
        }
      }
    >
      <FormTextField control={control} name="source" label={t('finance.subsidies.source')} />
      <FieldRow>
        <FormMoneyField control={control} name="amountCents" label={t('common.amount')} />
        <FormDateField control={control} name="date" label={t('common.date')} />
      </FieldRow>
    </FormScreen>
  );
}

export function SubsidyFormScreen({ route }: ScreenProps<'SubsidyForm'>): ReactNode {
  return (
    <RecordLoader type="subsidy" id={route.params?.subsidyId}>
      {(subsidy) => <SubsidyForm subsidy={subsidy} />}
    </RecordLoader>
  );
}
