import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, QueryView, Screen, ScreenContent, SummaryCard } from '@/components/common';
import { ExportFooter } from '@/components/documents';
import { countAllRecords } from '@/db/queries/dataExport';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFarmName } from '@/hooks/useFarm';
import { useFormatters } from '@/hooks/useFormatters';
import { buildDataArchive } from '@/reports/dataArchive';

const NOTES = [
  { name: 'files', icon: 'table-large', tone: 'primary' },
  { name: 'units', icon: 'scale', tone: 'accent' },
  { name: 'deleted', icon: 'history', tone: 'info' },
  { name: 'photos', icon: 'image-off-outline', tone: 'warning' },
] as const;

export function DataExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const farmName = useFarmName();
  const countQuery = useDatabaseQuery(countAllRecords);
  return (
    <Screen title={t('dataExport.title')}>
      <QueryView query={countQuery}>
        {(recordCount) => (
          <>
            <ScreenContent>
              <SummaryCard
                label={t('dataExport.recordCount')}
                value={formatNumber(recordCount)}
                caption={farmName}
              />
              <Card>
                {NOTES.map(({ name, ...appearance }) => (
                  <ListRow
                    key={name}
                    {...appearance}
                    variant="plain"
                    title={t(`dataExport.notes.${name}.title`)}
                    subtitle={t(`dataExport.notes.${name}.message`)}
                  />
                ))}
              </Card>
            </ScreenContent>
            <ExportFooter
              asksLanguage={false}
              actions={[
                {
                  label: t('dataExport.action'),
                  icon: 'share-variant',
                  buildDocument: buildDataArchive,
                },
              ]}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
