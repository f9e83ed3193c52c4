import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ItemList,
  QueryScreen,
  QueryView,
  Screen,
  ScreenFooter,
  Text,
} from '@/components/common';
import { PhotoGallery } from '@/components/records';
import { getIssueReport, listAffectedPlants, type IssueReport } from '@/db/queries/healthIssues';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePageLimit } from '@/hooks/usePageLimit';

import { AffectedPlantRow } from './AffectedPlantRow';
import { IssueReportCard } from './IssueReportCard';
import { useIssueResolution } from './useIssueResolution';

function ResolutionFooter({ report }: { report: IssueReport }): ReactNode {
  const { t } = useTranslation();
  const setResolved = useIssueResolution();
  const { reportId, openCount, livingPlantCount } = report;
  if (livingPlantCount === 0) return null;
  return (
    <ScreenFooter>
      {openCount > 0 ? (
        <Button
          icon="check"
          label={t(openCount === 1 ? 'healthIssues.resolve' : 'healthIssues.resolveAll')}
          onPress={() => setResolved({ reportId }, true)}
        />
      ) : (
        <Button
          variant="secondary"
          icon="restore"
          label={t('healthIssues.reopen')}
          onPress={() => setResolved({ reportId }, false)}
        />
      )}
    </ScreenFooter>
  );
}

export function HealthIssueScreen({ route, navigation }: ScreenProps<'HealthIssue'>): ReactNode {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const { limit, loadMore } = usePageLimit();
  const reportQuery = useDatabaseQuery(getIssueReport, reportId);
  const plantsQuery = useDatabaseQuery(listAffectedPlants, reportId, limit);
  return (
    <QueryScreen title={t('healthIssues.issue')} query={reportQuery}>
      {(report) => (
        <Screen
          title={t('healthIssues.issue')}
          actions={[
            !report.isReadOnly && {
              icon: 'pencil-outline',
              label: t('common.edit'),
              onPress: () => navigation.navigate('HealthIssueForm', { reportId }),
            },
          ]}
        >
          <QueryView query={plantsQuery}>
            {(plants) => (
              <ItemList
                items={plants}
                getKey={(plant) => plant.id}
                onEndReached={loadMore}
                renderItem={(plant) => <AffectedPlantRow report={report} plant={plant} />}
                header={
                  <>
                    <IssueReportCard report={report} />
                    <PhotoGallery
                      ownerType="healthIssue"
                      ownerId={reportId}
                      isReadOnly={report.isReadOnly}
                    />
                    <Text role="heading" variant="heading" className="pt-2">
                      {t('healthIssues.affectedPlants')}
                    </Text>
                  </>
                }
              />
            )}
          </QueryView>
          <ResolutionFooter report={report} />
        </Screen>
      )}
    </QueryScreen>
  );
}
