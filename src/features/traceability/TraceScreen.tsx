import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ItemList,
  QueryView,
  Screen,
  Section,
  SegmentedControl,
  SummaryCard,
} from '@/components/common';
import { ExportFooter } from '@/components/documents';
import { CropPicture } from '@/components/drawings';
import {
  getTrace,
  listTraceApplications,
  TRACE_GROUPS,
  type Trace,
  type TraceGroup,
} from '@/db/queries/traces';
import { sumHarvestLines } from '@/domain/harvests';
import { PhiViolationNotice } from '@/features/safety';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { usePageLimit } from '@/hooks/usePageLimit';
import { joinParts } from '@/i18n/formatters';
import { buildTracePdf } from '@/reports/traceReport';

import { TraceApplicationRow } from './TraceApplicationRow';
import { TraceChain } from './TraceChain';

function TraceDetail({ trace }: { trace: Trace }): ReactNode {
  const { t } = useTranslation();
  const { formatKilograms } = useFormatters();
  const [group, setGroup] = useState<TraceGroup>('pesticide');
  const { limit, loadMore } = usePageLimit();
  const { picking, crop, applicationIds } = trace;
  const linesQuery = useDatabaseQuery(listTraceApplications, applicationIds[group].slice(0, limit));

  const header = (
    <>
      <SummaryCard
        label={t('traceability.code')}
        value={picking.traceCode}
        caption={joinParts(
          crop?.name,
          formatKilograms(sumHarvestLines(picking.lines).marketableGrams),
        )}
        trailing={<CropPicture illustration={crop?.illustration} size={64} />}
      />
      <PhiViolationNotice pickingId={picking.pickingId} />
      <TraceChain trace={trace} />
      <Section title={t('traceability.steps.applications')}>
        <SegmentedControl
          label={t('common.type')}
          options={TRACE_GROUPS.map((value) => ({
            value,
            label: t(`traceability.groups.${value}`, { total: applicationIds[value].length }),
          }))}
          value={group}
          onChange={setGroup}
        />
      </Section>
    </>
  );
  return (
    <QueryView query={linesQuery}>
      {(lines) => (
        <ItemList
          items={lines}
          header={header}
          getKey={(line) => line.id}
          renderItem={(line) => <TraceApplicationRow line={line} pickingDate={picking.date} />}
          empty={<EmptyState isCompact scene="spray" title={t('traceability.noApplications')} />}
          onEndReached={loadMore}
        />
      )}
    </QueryView>
  );
}

export function TraceScreen({ route }: ScreenProps<'Trace'>): ReactNode {
  const { t } = useTranslation();
  const { pickingId } = route.params;
  const traceQuery = useDatabaseQuery(getTrace, pickingId);
  return (
    <Screen title={t('traceability.title')}>
      <QueryView query={traceQuery}>{(trace) => <TraceDetail trace={trace} />}</QueryView>
      {traceQuery.isSuccess && (
        <ExportFooter
          actions={[
            {
              label: t('dataExport.document.pdf'),
              icon: 'share-variant',
              buildDocument: (context) => buildTracePdf(context, pickingId),
            },
          ]}
        />
      )}
    </Screen>
  );
}
