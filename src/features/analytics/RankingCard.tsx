import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChartCard, RankedBar, type RankedBarProps } from '@/components/charts';
import { Text, TextButton } from '@/components/common';

const INITIAL_BAR_COUNT = 8;
const BAR_COUNT_STEP = 25;

export type RankingBar = Omit<RankedBarProps, 'maxValue'>;

interface RankingCardProps extends PropsWithChildren {
  title: string;
  caption?: string;
  bars: readonly RankingBar[];
}

/** Shows `bars` by descending value. A long ranking starts folded. */
export function RankingCard({ title, caption, bars, children }: RankingCardProps): ReactNode {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(INITIAL_BAR_COUNT);
  const shownBars = [...bars].sort((a, b) => b.value - a.value).slice(0, shownCount);
  const maxValue = Math.max(1, ...shownBars.map((bar) => Math.abs(bar.value)));
  return (
    <ChartCard title={title} caption={caption}>
      <View className="gap-1">
        {bars.length === 0 && <Text color="muted">{t('common.noChartData')}</Text>}
        {shownBars.map((bar, index) => (
          <RankedBar key={index} {...bar} maxValue={maxValue} />
        ))}
        {bars.length > shownCount && (
          <TextButton
            icon="chevron-down"
            className="justify-center"
            label={t('analytics.showMore', { hiddenCount: bars.length - shownCount })}
            onPress={() => setShownCount(shownCount + BAR_COUNT_STEP)}
          />
        )}
      </View>
      {children}
    </ChartCard>
  );
}
