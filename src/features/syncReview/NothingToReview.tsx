import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common';

export function NothingToReview(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      scene="synced"
      title={t('syncReview.review.nothing')}
      message={t('syncReview.review.emptyMessage')}
    />
  );
}
