import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { SyncMark } from '@/components/records';
import type { ApplicationLine } from '@/db/queries/applicationLines';
import { countDaysBetween, toCalendarDate } from '@/domain/dates';
import { formatLotName, PRODUCT_APPEARANCE } from '@/features/inventory';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';
import { formatQuantity } from '@/i18n/quantityFormat';
import type { CalendarDate } from '@/types/records';

interface TraceApplicationRowProps {
  line: ApplicationLine;
  pickingDate: CalendarDate;
}

export function TraceApplicationRow({ line, pickingDate }: TraceApplicationRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const date = toCalendarDate(line.appliedAt);
  const dayCount = countDaysBetween(date, pickingDate);
  const details = [
    joinParts(line.activeIngredient, formatLotName(t, line)),
    joinParts(
      formatDate(date),
      dayCount === 0
        ? t('traceability.sameDay')
        : t('traceability.daysBefore', { count: dayCount }),
    ),
    line.phiDays > 0 && t('applications.intervals.phi', { count: line.phiDays }),
  ];
  return (
    <ListRow
      {...PRODUCT_APPEARANCE[line.productType ?? 'other']}
      title={line.productName ?? t('safety.notSynced')}
      subtitle={details.filter(Boolean).join('\n')}
      value={formatQuantity(line.actualDoseBaseUnits, line.unit)}
      trailing={<SyncMark recordId={line.id} />}
      onPress={() => navigation.push('Application', { applicationId: line.id })}
    />
  );
}
