import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common';
import {
  FormDateField,
  FormScreen,
  FormTextField,
  RecordLoader,
  useFormDatabase,
  useSubmission,
  useValidatedForm,
} from '@/components/forms';
import { createAudit, deleteAudit, updateAudit } from '@/db/commands/audits';
import type { Audit } from '@/db/schema';
import { AUDIT_QUESTIONS } from '@/domain/auditTemplate';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';

function AuditForm({ audit }: { audit: Audit | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useFormDatabase();
  const today = useToday();
  const form = useValidatedForm(
    { date: audit?.date ?? today, auditor: audit?.auditor ?? '' },
    (rules) => ({
      date: rules.logDate(),
      auditor: rules.optionalText(),
    }),
  );
  const submission = useSubmission(form, {
    save: (input) =>
      database.write((transaction) =>
        audit ? updateAudit(transaction, audit.id, input) : createAudit(transaction, input),
      ),
    message: audit ? undefined : null,
    onSaved: audit ? undefined : (auditId) => navigation.replace('Audit', { auditId }),
  });

  return (
    <FormScreen
      title={t(audit ? 'audits.edit' : 'audits.add')}
      submission={submission}
      saveLabel={audit ? undefined : t('audits.start')}
      deletion={
        audit && {
          name: t('audits.deleteName'),
          consequence: t('audits.deleteConsequence'),
          command: (transaction) => deleteAudit(transaction, audit.id),
          // Closes the audit's own screen too.
          onDeleted: () => navigation.pop(2),
        }
      }
    >
      {!audit && (
        <EmptyState
          isCompact
          scene="audit"
          title={t('audits.introduction', { questionCount: AUDIT_QUESTIONS.length })}
          message={t('audits.disclaimer')}
        />
      )}
      <FormDateField control={form.control} name="date" label={t('common.date')} />
      <FormTextField
        control={form.control}
        name="auditor"
        label={t('audits.auditor')}
        autoCapitalize="words"
      />
    </FormScreen>
  );
}

export function AuditFormScreen({ route }: ScreenProps<'AuditForm'>): ReactNode {
  return (
    <RecordLoader type="audit" id={route.params?.auditId}>
      {(audit) => <AuditForm audit={audit} />}
    </RecordLoader>
  );
}
