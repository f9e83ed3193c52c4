import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '@/components/common';
import { countRegisterLines } from '@/db/queries/registers';
import { getPresetRange } from '@/domain/dateRanges';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function RegistersTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const filter = { range: getPresetRange('thisMonth', useToday()), tunnelId: null };
  const { data: lineCount } = useDatabaseQuery(countRegisterLines, 'pesticide', filter);
  return (
    <Tile
      icon="book-open-variant"
      iconColor="tileBlue"
      title={t('registers.title')}
      figure={
        lineCount === undefined ? undefined : t('registers.spraysThisMonth', { count: lineCount })
      }
      onPress={() => navigation.navigate('Registers')}
    />
  );
}
