import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { ExportFooter, type ExportAction } from '@/components/documents';
import { finalizeAudit } from '@/db/commands/audits';
import type { Checklist } from '@/db/queries/audits';
import { needsNote } from '@/domain/audits';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommand } from '@/hooks/useCommand';
import { useFarmSession } from '@/hooks/useFarm';
import { useServices } from '@/hooks/useServices';
import { buildAuditPdf } from '@/reports/auditReport';

/** Opens the first unanswered question, or finalizes when there is none. */
function NextStepButton({ audit, items }: Checklist): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runCommand = useCommand();
  const unansweredItem = items.find((item) => item.answer === null);
  if (unansweredItem) {
    const { auditId, section } = unansweredItem;
    return (
      <Button
        className="max-w-full grow"
        label={t('common.continue')}
        onPress={() => navigation.navigate('AuditSection', { auditId, section })}
      />
    );
  }

  const confirmation = {
    title: t('audits.finalize.title'),
    message: t('audits.finalize.message'),
    confirmLabel: t('audits.finalize.confirm'),
  };
  const requestFinalization = (): Promise<void> =>
    runCommand((transaction) => finalizeAudit(transaction, audit.id), {
      // The command refuses a No without a note, so a question first would mislead.
      confirmation: items.some(needsNote) ? undefined : confirmation,
      message: t('audits.finalize.done'),
    });
  return (
    <Button
      className="max-w-full grow"
      icon="lock"
      label={t('audits.finalize.action')}
      onPress={requestFinalization}
    />
  );
}

export function AuditFooter(checklist: Checklist): ReactNode {
  const { t } = useTranslation();
  const { photoStore } = useFarmSession();
  const { images } = useServices();
  const { id, status } = checklist.audit;
  const pdfAction: ExportAction = {
    label: t('dataExport.document.pdf'),
    icon: 'share-variant',
    variant: status === 'draft' ? 'secondary' : 'primary',
    buildDocument: (context) => buildAuditPdf(context, { photoStore, images }, id),
  };
  return (
    <ExportFooter actions={[pdfAction]}>
      {status === 'draft' && <NextStepButton {...checklist} />}
    </ExportFooter>
  );
}
