import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ItemList,
  QueryView,
  Screen,
  SegmentedControl,
  StatRow,
  type IconButtonProps,
} from '@/components/common';
import { PlantPickerSheet } from '@/components/records';
import { countOpenIssues, listIssueReports, type ReportFilter } from '@/db/queries/healthIssues';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatters } from '@/hooks/useFormatters';
import { usePageLimit } from '@/hooks/usePageLimit';

import { IssueReportRow } from './IssueReportRow';

const FILTERS: readonly ReportFilter[] = ['open', 'closed'];

function OpenIssueStats(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { data: counts } = useDatabaseQuery(countOpenIssues);
  if (!counts || counts.reportCount === 0) return null;
  return (
    <StatRow
      stats={[
        { label: t('healthIssues.openIssues'), value: formatNumber(counts.reportCount) },
        { label: t('healthIssues.affectedPlants'), value: formatNumber(counts.plantCount) },
      ]}
    />
  );
}

export function HealthIssuesScreen({ navigation }: ScreenProps<'HealthIssues'>): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ReportFilter>('open');
  const { limit, loadMore } = usePageLimit();
  const reportsQuery = useDatabaseQuery(listIssueReports, filter, limit);
  const plantPicker = useDisclosure();
  const addAction: IconButtonProps = {
    icon: 'plus',
    label: t('healthIssues.report'),
    onPress: plantPicker.onOpen,
  };

  return (
    <Screen title={t('healthIssues.title')} actions={[addAction]}>
      <QueryView query={reportsQuery}>
        {(reports) => (
          <ItemList
            items={reports}
            getKey={(report) => report.reportId}
            onEndReached={loadMore}
            renderItem={(report) => <IssueReportRow report={report} />}
            header={
              <>
                <SegmentedControl
                  label={t('healthIssues.title')}
                  options={FILTERS.map((value) => ({
                    value,
                    label: t(`healthIssues.filters.${value}`),
                  }))}
                  value={filter}
                  onChange={setFilter}
                />
                {filter === 'open' && <OpenIssueStats />}
              </>
            }
            empty={
              <EmptyState
                scene="plant"
                title={t(`healthIssues.empty.${filter}.title`)}
                message={t(`healthIssues.empty.${filter}.message`)}
                action={addAction}
              />
            }
          />
        )}
      </QueryView>
      <PlantPickerSheet
        {...plantPicker}
        onChange={(plantId) => navigation.navigate('HealthIssueForm', { plantIds: [plantId] })}
      />
    </Screen>
  );
}
