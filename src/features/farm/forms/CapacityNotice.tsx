import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Text } from '@/components/common';
import { calculateRowCapacity } from '@/domain/structure';
import { useFormatters } from '@/hooks/useFormatters';

interface CapacityNoticeProps {
  lengthMm: number | null;
  spacingMm: number | null;
  /** The bags that the row will hold after saving. */
  bagCount: number;
}

/** Says how many bags fit in a row, and warns when `bagCount` is larger. */
export function CapacityNotice({ lengthMm, spacingMm, bagCount }: CapacityNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const capacity = calculateRowCapacity(lengthMm, spacingMm);
  if (lengthMm === null || spacingMm === null || capacity === null) {
    return (
      <Text variant="caption" color="muted" className="px-1">
        {t(lengthMm === null ? 'farm.capacity.needsLength' : 'farm.capacity.needsSpacing')}
      </Text>
    );
  }
  const capacityText = t('farm.capacity.fits', {
    count: capacity,
    length: formatLength(lengthMm, 'long'),
    spacing: formatLength(spacingMm, 'short'),
  });
  if (bagCount <= capacity) return <Banner tone="primary" icon="ruler" title={capacityText} />;
  return (
    <Banner
      tone="warning"
      icon="alert"
      title={t('farm.capacity.exceeded', { count: bagCount - capacity })}
      message={capacityText}
    />
  );
}
