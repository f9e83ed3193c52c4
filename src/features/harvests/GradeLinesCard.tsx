import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ListRow } from '@/components/common';
import { SyncMark } from '@/components/records';
import type { Harvest } from '@/db/schema';
import { sumHarvestLines } from '@/domain/harvests';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

import { GRADE_APPEARANCES, GradeMix } from './GradeMix';
import { useRevenueText } from './useRevenueText';

function GradeLineRow({ line }: { line: Harvest }): ReactNode {
  const { t } = useTranslation();
  const { formatKilograms, formatMoney } = useFormatters();
  const weight = formatKilograms(line.marketableGrams);
  return (
    <ListRow
      {...GRADE_APPEARANCES[line.grade]}
      {...useRevenueText(sumHarvestLines([line]))}
      variant="plain"
      title={t(`common.grades.${line.grade}`)}
      subtitle={joinParts(
        line.pricePerKgCents === null ? weight : `${weight} × ${formatMoney(line.pricePerKgCents)}`,
        line.wasteGrams > 0 &&
          t('harvests.wasteWeight', { weight: formatKilograms(line.wasteGrams) }),
      )}
      trailing={<SyncMark recordId={line.id} />}
    />
  );
}

export function GradeLinesCard({ lines }: { lines: readonly Harvest[] }): ReactNode {
  return (
    <Card>
      {lines.length > 1 && <GradeMix grades={lines} />}
      <View>
        {lines.map((line) => (
          <GradeLineRow key={line.id} line={line} />
        ))}
      </View>
    </Card>
  );
}
