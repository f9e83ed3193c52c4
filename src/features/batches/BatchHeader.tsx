import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ProgressRing, SummaryCard, type BadgeProps } from '@/components/common';
import { CropHeading } from '@/components/records';
import type { BatchSummary } from '@/db/queries/batches';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';
import type { BatchStatus } from '@/types/records';

import { useBatchProgress } from './useBatchProgress';

const STATUS_APPEARANCE: Record<BatchStatus, Omit<BadgeProps, 'label'>> = {
  planning: { tone: 'info', icon: 'calendar-edit' },
  active: { tone: 'primary', icon: 'sprout' },
  completed: { tone: 'neutral', icon: 'flag-checkered' },
};

export function BatchHeader({ batch }: { batch: BatchSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { headline, caption, ratio } = useBatchProgress(batch);
  const ringRatio = ratio ?? (batch.firstPlantedOn && batch.livingCount === 0 ? 1 : 0);
  return (
    <>
      <CropHeading
        recordId={batch.id}
        illustration={batch.crop?.illustration}
        title={batch.name}
        subtitle={joinParts(batch.crop?.name, batch.variety)}
      >
        <Badge
          {...STATUS_APPEARANCE[batch.status]}
          label={t(`common.batchStatuses.${batch.status}`)}
        />
      </CropHeading>
      <SummaryCard
        label={t('batches.progress.title')}
        value={headline}
        caption={caption ?? undefined}
        trailing={
          <ProgressRing isOnGradient size={68} ratio={ringRatio} label={formatPercent(ringRatio)} />
        }
      />
    </>
  );
}
