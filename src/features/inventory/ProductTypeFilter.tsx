import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/common';
import { PRODUCT_TYPES } from '@/domain/stock';
import type { ProductType } from '@/types/records';

interface ProductTypeFilterProps {
  /** Null means all types. */
  value: ProductType | null;
  onChange: (type: ProductType | null) => void;
}

export function ProductTypeFilter({ value, onChange }: ProductTypeFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup<ProductType | 'all'>
      isScrollable
      label={t('common.type')}
      options={[
        { value: 'all', label: t('common.all') },
        ...PRODUCT_TYPES.map((type) => ({ value: type, label: t(`inventory.types.${type}`) })),
      ]}
      value={value ?? 'all'}
      onChange={(type) => onChange(type === 'all' ? null : type)}
    />
  );
}
