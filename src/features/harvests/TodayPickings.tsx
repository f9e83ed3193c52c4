import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/common';
import { listPickings } from '@/db/queries/harvests';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { PickingRow } from './PickingRow';

const MAX_PICKING_COUNT = 10;

/** Links to today's latest pickings. In worker mode it is the only way to correct one. */
export function TodayPickings(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const range = { startDate: today, endDate: today };
  const { data: pickings = [] } = useDatabaseQuery(listPickings, { range }, MAX_PICKING_COUNT);
  if (pickings.length === 0) return null;
  return (
    <Section title={t('harvests.pickedToday')}>
      {pickings.map((picking) => (
        <PickingRow key={picking.pickingId} picking={picking} destination="HarvestForm" />
      ))}
    </Section>
  );
}
