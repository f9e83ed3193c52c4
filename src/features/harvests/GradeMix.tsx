import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Legend, SegmentedBar } from '@/components/common';
import type { GradeYield } from '@/db/queries/harvests';
import { sumBy } from '@/domain/collections';
import { GRADES } from '@/domain/harvests';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { TONES, type Tone } from '@/theme/colors';
import type { Grade } from '@/types/records';

export const GRADE_APPEARANCES = {
  premium: { icon: 'star', tone: 'primary' },
  gradeA: { icon: 'alpha-a-circle', tone: 'info' },
  gradeB: { icon: 'alpha-b-circle', tone: 'warning' },
  reject: { icon: 'arrow-down-circle', tone: 'neutral' },
} as const satisfies Record<Grade, { icon: string; tone: Tone }>;

/** Shows each grade's share of the yield as a bar with a legend. */
export function GradeMix({ grades }: { grades: readonly GradeYield[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const totalGrams = sumBy(grades, (entry) => entry.marketableGrams);
  if (totalGrams === 0) return null;

  const segments = GRADES.map((grade) => {
    const grams = grades.find((entry) => entry.grade === grade)?.marketableGrams ?? 0;
    return {
      value: grams,
      color: colors[TONES[GRADE_APPEARANCES[grade].tone].foreground],
      label: `${t(`common.grades.${grade}`)} ${formatPercent(grams / totalGrams)}`,
    };
  }).filter((segment) => segment.value > 0);
  return (
    <View className="gap-2">
      <SegmentedBar segments={segments} total={totalGrams} />
      <Legend entries={segments} />
    </View>
  );
}
