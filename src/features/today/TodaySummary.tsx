import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressRing, SummaryCard } from '@/components/common';
import { Slot } from '@/components/extensions';
import type { TodayOverview } from '@/db/queries/tasks';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';

export function TodaySummary({ overview }: { overview: TodayOverview }): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const today = useToday();
  const { openCount, finishedCount } = overview;
  const totalCount = openCount + finishedCount;
  const idleText = t(finishedCount > 0 ? 'today.allDone' : 'today.nothingDue');
  return (
    <SummaryCard
      label={formatLongDate(today)}
      value={openCount > 0 ? t('today.toGo', { count: openCount }) : idleText}
      trailing={
        totalCount > 0 && (
          <ProgressRing
            isOnGradient
            size={72}
            ratio={finishedCount / totalCount}
            label={`${finishedCount}/${totalCount}`}
          />
        )
      }
    >
      <Slot name="todaySummary" />
    </SummaryCard>
  );
}
