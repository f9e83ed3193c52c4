import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { ExportStatus } from '@/components/documents';
import type { Restriction } from '@/db/queries/safetyRestrictions';
import { useDocumentExport } from '@/hooks/useDocumentExport';
import type { DocumentBuilder } from '@/reports/context';
import { buildDoorSign } from '@/reports/doorSign';

export function PrintSignButton({ restriction }: { restriction: Restriction }): ReactNode {
  const { t } = useTranslation();
  const { state, startExport } = useDocumentExport();
  const buildSign: DocumentBuilder = async (context) => ({
    type: 'print',
    report: buildDoorSign(restriction, context),
  });
  return (
    <>
      <ExportStatus state={state} failureMessage={t('safety.printFailed')} />
      <Button
        icon="printer-outline"
        label={t('safety.printSign')}
        isBusy={state.status === 'running'}
        onPress={() => startExport(buildSign)}
      />
    </>
  );
}
