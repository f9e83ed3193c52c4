import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { countExcessSeedlings, type BedOccupancy } from '@/domain/nursery';

/** Renders nothing while `seedlingCount` is within `capacity`. */
export function CapacityWarning({ capacity, seedlingCount }: BedOccupancy): ReactNode {
  const { t } = useTranslation();
  const excessCount = countExcessSeedlings({ capacity, seedlingCount });
  if (excessCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="alert"
      title={t('nursery.bed.overCapacity', { excessCount })}
      message={t('nursery.bed.occupancy', { seedlingCount, capacity })}
    />
  );
}
