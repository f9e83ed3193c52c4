import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sumBy } from '@/domain/collections';
import { listPresentStages, type StageCounts } from '@/domain/plants';
import { useFormatters } from '@/hooks/useFormatters';
import { STAGE_COLORS } from '@/theme/colors';

import { Legend, SegmentedBar } from '../common';

interface StageBarProps {
  stageCounts: StageCounts;
  /** The part of the bar that the stages divide among them, from 0 to 1. */
  filledRatio?: number;
}

export function StageBar({ stageCounts, filledRatio = 1 }: StageBarProps): ReactNode {
  const plantCount = sumBy(Object.values(stageCounts), (count) => count);
  const segments = listPresentStages(stageCounts).map((stage) => ({
    value: ((stageCounts[stage] ?? 0) / plantCount) * filledRatio,
    color: STAGE_COLORS[stage],
  }));
  return <SegmentedBar segments={segments} total={1} />;
}

/** Names the colours of `StageBar`. */
export function StageLegend({ stageCounts }: { stageCounts: StageCounts }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const entries = listPresentStages(stageCounts).map((stage) => ({
    label: `${t(`common.stages.${stage}`)} ${formatNumber(stageCounts[stage] ?? 0)}`,
    color: STAGE_COLORS[stage],
  }));
  return <Legend entries={entries} />;
}
