import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common';
import { useFormDatabase } from '@/components/forms';
import {
  createIssueReport,
  deleteIssueReport,
  updateIssueReport,
} from '@/db/commands/healthIssues';
import { getIssueReport } from '@/db/queries/healthIssues';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDatabase } from '@/hooks/useFarm';
import { useRecord } from '@/hooks/useRecord';
import type { Translate } from '@/i18n';

import { HealthIssueForm } from './HealthIssueForm';
import { getIssueTitle } from './issueAppearance';

function describePlants(t: Translate, count: number, code: string | undefined): string {
  const plants = count === 1 && code ? code : t('common.plantCount', { count });
  return t('healthIssues.form.summary', { plants });
}

function NewReportForm({ plantIds }: { plantIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const firstPlant = useRecord('plant', plantIds[0]);
  return (
    <HealthIssueForm
      title={t('healthIssues.report')}
      summary={describePlants(t, plantIds.length, firstPlant?.code)}
      onSave={(input, health) =>
        database.write((transaction) => createIssueReport(transaction, plantIds, input, health))
      }
    />
  );
}

function EditReportForm({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useFormDatabase();
  const reportQuery = useDatabaseQuery(getIssueReport, reportId);
  return (
    <QueryScreen title={t('healthIssues.edit')} query={reportQuery}>
      {(report) => (
        <HealthIssueForm
          title={t('healthIssues.edit')}
          issue={report}
          summary={describePlants(t, report.plantCount, report.plantCode)}
          onSave={(input) =>
            database.write((transaction) => updateIssueReport(transaction, reportId, input))
          }
          deletion={{
            name: getIssueTitle(t, report),
            consequence: t('healthIssues.deleteConsequence', { count: report.plantCount }),
            command: (transaction) => deleteIssueReport(transaction, reportId),
            // Closes the issue's own screen too.
            onDeleted: () => navigation.pop(2),
          }}
        />
      )}
    </QueryScreen>
  );
}

export function HealthIssueFormScreen({
  route: { params },
}: ScreenProps<'HealthIssueForm'>): ReactNode {
  return 'reportId' in params ? <EditReportForm {...params} /> : <NewReportForm {...params} />;
}
