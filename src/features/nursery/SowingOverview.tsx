import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RankedBar } from '@/components/charts';
import { Card, SummaryCard } from '@/components/common';
import { CropHeading } from '@/components/records';
import type { Sowing } from '@/db/queries/nursery';
import {
  calculateGerminationRate,
  countRemainingSeedlings,
  getReadyDate,
  isReadyToTransplant,
} from '@/domain/nursery';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

export function SowingHeading({ sowing }: { sowing: Sowing }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <CropHeading
      recordId={sowing.id}
      illustration={sowing.crop?.illustration}
      title={sowing.crop?.name ?? t('nursery.sowing.title')}
      subtitle={joinParts(
        sowing.bed?.name,
        t('nursery.sowing.sownOn', { date: formatDate(sowing.sownDate) }),
      )}
    />
  );
}

export function SowingOverview({ sowing }: { sowing: Sowing }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatPercent } = useFormatters();
  const remainingCount = countRemainingSeedlings(sowing);
  const germinationRate = calculateGerminationRate(sowing);
  const readyDate = remainingCount > 0 ? getReadyDate(sowing) : null;
  const readyKey = isReadyToTransplant(sowing, useToday()) ? 'readySince' : 'readyAbout';

  return (
    <>
      <SowingHeading sowing={sowing} />
      <SummaryCard
        label={t('nursery.sowing.remaining')}
        value={formatNumber(remainingCount)}
        caption={
          readyDate ? t(`nursery.sowing.${readyKey}`, { date: formatDate(readyDate) }) : undefined
        }
        figures={[
          { label: t('nursery.sown'), value: formatNumber(sowing.sownCount) },
          { label: t('nursery.lost'), value: formatNumber(sowing.lostCount) },
          { label: t('nursery.transplanted'), value: formatNumber(sowing.transplantedCount) },
        ]}
      />
      <Card className="px-3.5 py-2">
        <RankedBar
          label={t('nursery.germinationRate')}
          value={germinationRate}
          valueText={formatPercent(germinationRate)}
          maxValue={1}
        />
      </Card>
    </>
  );
}
