import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportFooter, type ExportAction } from '@/components/documents';
import type { LabelSheet } from '@/db/queries/labels';
import { buildLabelReport } from '@/reports/labelSheet';

export function PrintFooter({ sheet }: { sheet: LabelSheet }): ReactNode {
  const { t } = useTranslation();
  const { code } = sheet.labels[0] ?? sheet.tunnel;
  const actions: ExportAction[] = [
    {
      label: t('labels.share'),
      icon: 'share-variant',
      variant: 'secondary',
      buildDocument: async (context) => ({
        type: 'pdf',
        fileName: `labels-${code}.pdf`,
        report: await buildLabelReport(sheet, context),
      }),
    },
    {
      label: t('labels.print'),
      icon: 'printer',
      buildDocument: async (context) => ({
        type: 'print',
        report: await buildLabelReport(sheet, context),
      }),
    },
  ];
  return (
    <ExportFooter actions={actions} asksLanguage={false} failureMessage={t('labels.printFailed')} />
  );
}
