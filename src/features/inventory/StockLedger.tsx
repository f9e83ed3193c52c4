import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ItemList, ListRow, QueryView, Text, type IconName } from '@/components/common';
import { SyncMark } from '@/components/records';
import { listStockMovements, type StockMovement } from '@/db/queries/stockLedger';
import type { Product } from '@/db/schema';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { usePageLimit } from '@/hooks/usePageLimit';
import { joinParts } from '@/i18n/formatters';
import { formatQuantity } from '@/i18n/quantityFormat';
import type { Tone } from '@/theme/colors';

const MOVEMENT_APPEARANCE: Record<StockMovement['type'], { icon: IconName; tone: Tone }> = {
  receipt: { icon: 'tray-arrow-down', tone: 'primary' },
  application: { icon: 'spray', tone: 'info' },
  recount: { icon: 'scale-balance', tone: 'accent' },
  writeOff: { icon: 'package-variant-remove', tone: 'warning' },
};

interface StockLedgerProps extends PropsWithChildren {
  product: Product;
  /** Defaults to all of the product's lots. */
  lotId?: string;
}

/** A screen's scrolling body: `children`, then every movement. */
export function StockLedger({ product, lotId, children }: StockLedgerProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const navigation = useAppNavigation();
  const { limit, loadMore } = usePageLimit();
  const movementsQuery = useDatabaseQuery(
    listStockMovements,
    { productId: product.id, lotId },
    limit,
  );
  const movements = movementsQuery.data ?? [];

  function openMovement({ type, id, lotId: movedLotId }: StockMovement): void {
    if (type === 'application') navigation.navigate('Application', { applicationId: id });
    else if (type === 'receipt')
      navigation.navigate(lotId ? 'ReceiveStock' : 'StockLot', { lotId: id });
    else navigation.navigate('StockAdjustmentForm', { lotId: movedLotId, type, adjustmentId: id });
  }

  return (
    <ItemList
      items={movements}
      getKey={(movement) => movement.id}
      onEndReached={loadMore}
      header={
        <>
          {children}
          {movements.length > 0 && (
            <Text role="heading" variant="heading" className="pt-2">
              {t('inventory.ledger')}
            </Text>
          )}
        </>
      }
      empty={
        <QueryView query={movementsQuery}>
          {() => (
            <EmptyState
              isCompact
              scene="stock"
              title={t('inventory.noStock.title')}
              message={t('inventory.noStock.message')}
            />
          )}
        </QueryView>
      }
      renderItem={(movement) => (
        <ListRow
          {...MOVEMENT_APPEARANCE[movement.type]}
          variant="plain"
          title={t(`inventory.movements.${movement.type}`)}
          subtitle={joinParts(
            formatRelativeDate(movement.date),
            movement.description,
            !lotId && movement.lotNumber,
          )}
          trailing={<SyncMark recordId={movement.id} />}
          value={
            (movement.deltaBaseUnits > 0 ? '+' : '') +
            formatQuantity(movement.deltaBaseUnits, product.unit)
          }
          valueColor={movement.deltaBaseUnits > 0 ? 'primary' : 'text'}
          onPress={() => openMovement(movement)}
        />
      )}
    />
  );
}
