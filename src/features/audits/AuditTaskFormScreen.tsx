import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, QueryScreen } from '@/components/common';
import {
  FormDateField,
  FormScreen,
  FormTextField,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { FormTargetPicker } from '@/components/records';
import { createCorrectiveTask } from '@/db/commands/audits';
import { getChecklistItem, type ChecklistItem } from '@/db/queries/audits';
import { addDays } from '@/domain/dates';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { joinParts } from '@/i18n/formatters';
import { formatQuestion } from '@/reports/auditLabels';
import type { Target } from '@/types/records';

import { ANSWER_APPEARANCE } from './appearance';

const DEFAULT_DUE_DAY_COUNT = 7;

function AuditTaskForm({ item }: { item: ChecklistItem }): ReactNode {
  const { t } = useTranslation();
  const database = useFormDatabase();
  const question = formatQuestion(t, item);
  const form = useValidatedForm(
    { title: '', target: null, dueDate: addDays(useToday(), DEFAULT_DUE_DAY_COUNT) },
    (rules) => ({
      title: rules.requiredText(),
      target: rules.requiredChoice<Target>(),
      dueDate: rules.requiredChoice(),
    }),
  );
  const note = joinParts(t('audits.selfCheck'), question);
  const submission = useSubmission(form, {
    save: (input) =>
      database.write((transaction) => createCorrectiveTask(transaction, item, { ...input, note })),
  });
  const { control } = form;
  return (
    <FormScreen title={t('tasks.add')} submission={submission}>
      <Banner {...ANSWER_APPEARANCE.no} title={question} message={item.note ?? undefined} />
      <FormTextField control={control} name="title" label={t('audits.taskTitle')} />
      <FormTargetPicker
        control={control}
        name="target"
        label={t('audits.taskTarget')}
        hint={t('audits.taskTargetHint')}
        batchStatuses={['planning', 'active']}
      />
      <FormDateField
        control={control}
        name="dueDate"
        label={t('tasks.form.dueDate')}
        allowsFuture
      />
    </FormScreen>
  );
}

export function AuditTaskFormScreen({
  route: { params },
}: ScreenProps<'AuditTaskForm'>): ReactNode {
  const { t } = useTranslation();
  const itemQuery = useDatabaseQuery(getChecklistItem, params.auditId, params.itemId);
  return (
    <QueryScreen title={t('tasks.add')} query={itemQuery}>
      {(item) => <AuditTaskForm item={item} />}
    </QueryScreen>
  );
}
