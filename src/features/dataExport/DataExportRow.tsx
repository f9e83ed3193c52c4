import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function DataExportRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="folder-zip"
      tone="info"
      title={t('dataExport.title')}
      subtitle={t('dataExport.subtitle')}
      onPress={() => navigation.navigate('DataExport')}
    />
  );
}
