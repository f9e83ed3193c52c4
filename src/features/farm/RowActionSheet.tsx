import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetStateProps } from '@/components/common';
import type { GridRow } from '@/domain/bagGrid';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface RowActionSheetProps extends SheetStateProps {
  tunnelId: string;
  row: GridRow;
}

export function RowActionSheet({ tunnelId, row, ...sheet }: RowActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bagIds = row.bags.map((bag) => bag.id);
  return (
    <ActionSheet
      {...sheet}
      title={t('farm.rows.name', { index: row.index })}
      actions={[
        {
          icon: 'plus',
          label: t('farm.bags.add'),
          onPress: () => navigation.navigate('AddBags', { rowId: row.id }),
        },
        bagIds.length > 0 && {
          icon: 'qrcode',
          label: t('farm.printLabels'),
          onPress: () => navigation.navigate('Labels', { tunnelId, bagIds }),
        },
        {
          icon: 'pencil-outline',
          label: t('farm.rows.edit'),
          description: t('farm.rows.editHint'),
          onPress: () => navigation.navigate('RowForm', { rowId: row.id }),
        },
      ]}
    />
  );
}
