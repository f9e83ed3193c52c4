import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportFooter, type ExportAction } from '@/components/documents';
import type { RegisterFilter } from '@/domain/registers';
import { buildRegisterCsv, buildRegisterPdf } from '@/reports/registers';
import type { RegisterType } from '@/types/features/registers';

interface RegisterFooterProps {
  type: RegisterType;
  filter: RegisterFilter;
  offersPdf: boolean;
}

export function RegisterFooter({ type, filter, offersPdf }: RegisterFooterProps): ReactNode {
  const { t } = useTranslation();
  const csvAction: ExportAction = {
    label: t('dataExport.document.csv'),
    icon: 'table-large',
    variant: 'secondary',
    buildDocument: (context) => buildRegisterCsv(context, type, filter),
  };
  const pdfAction: ExportAction = {
    label: t('dataExport.document.pdf'),
    icon: 'share-variant',
    buildDocument: (context) => buildRegisterPdf(context, type, filter),
  };
  return <ExportFooter actions={offersPdf ? [csvAction, pdfAction] : [csvAction]} />;
}
