import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Card,
  EmptyState,
  ItemList,
  QueryView,
  Screen,
  Text,
  type IconButtonProps,
} from '@/components/common';
import { SyncMark } from '@/components/records';
import { listAudits, type AuditSummary } from '@/db/queries/audits';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { usePageLimit } from '@/hooks/usePageLimit';
import { describeScore } from '@/reports/auditLabels';

import { AnswerBar } from './AnswerBar';
import { STATUS_APPEARANCE } from './appearance';

function AuditCard({ audit }: { audit: AuditSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('Audit', { auditId: audit.id })}>
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="shrink grow basis-32">
          <Text variant="heading">{formatFullDate(audit.date)}</Text>
          {audit.auditor !== null && (
            <Text variant="caption" color="muted">
              {audit.auditor}
            </Text>
          )}
        </View>
        <SyncMark recordId={audit.id} />
        <Badge {...STATUS_APPEARANCE[audit.status]} label={t(`audits.statuses.${audit.status}`)} />
      </View>
      <Text>{describeScore(t, audit.score)}</Text>
      <AnswerBar score={audit.score} />
    </Card>
  );
}

export function AuditsScreen({ navigation }: ScreenProps<'Audits'>): ReactNode {
  const { t } = useTranslation();
  const { limit, loadMore } = usePageLimit();
  const auditsQuery = useDatabaseQuery(listAudits, limit);
  const addAction: IconButtonProps = {
    icon: 'plus',
    label: t('audits.add'),
    onPress: () => navigation.navigate('AuditForm'),
  };
  return (
    <Screen title={t('audits.title')} actions={[addAction]}>
      <QueryView query={auditsQuery}>
        {(audits) => (
          <ItemList
            items={audits}
            getKey={(audit) => audit.id}
            renderItem={(audit) => <AuditCard audit={audit} />}
            empty={
              <EmptyState
                scene="audit"
                title={t('audits.empty.title')}
                message={t('audits.empty.message')}
                action={addAction}
              />
            }
            onEndReached={loadMore}
          />
        )}
      </QueryView>
    </Screen>
  );
}
