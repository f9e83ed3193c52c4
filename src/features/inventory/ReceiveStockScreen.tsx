import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common';
import { getLotDetail, listProductStocks } from '@/db/queries/stock';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { LotForm } from './LotForm';

function NewLotScreen({ productId }: { productId?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('inventory.receive')} query={useDatabaseQuery(listProductStocks)}>
      {(products) => <LotForm products={products} initialProductId={productId} />}
    </QueryScreen>
  );
}

function EditLotScreen({ lotId }: { lotId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('inventory.editLot')} query={useDatabaseQuery(getLotDetail, lotId)}>
      {(detail) => (
        <LotForm products={[detail.product]} initialProductId={detail.product.id} detail={detail} />
      )}
    </QueryScreen>
  );
}

export function ReceiveStockScreen({ route }: ScreenProps<'ReceiveStock'>): ReactNode {
  const { lotId, productId } = route.params ?? {};
  return lotId ? <EditLotScreen lotId={lotId} /> : <NewLotScreen productId={productId} />;
}
