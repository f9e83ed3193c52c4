import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function ScanButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="qrcode-scan"
      label={t('labels.scan.title')}
      onPress={() => navigation.navigate('Scan')}
    />
  );
}
