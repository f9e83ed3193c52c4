import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';

/** Shown when a safety query fails, because no banner would read as no restriction. */
export function CheckFailedBanner({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      icon="alert-outline"
      tone="error"
      title={t('safety.checkFailed')}
      message={t('common.retry')}
      onPress={onRetry}
    />
  );
}
