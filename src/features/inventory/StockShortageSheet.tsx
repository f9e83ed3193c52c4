import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  Sheet,
  StatRow,
  Text,
  useDeferredAction,
  type Action,
  type SheetStateProps,
} from '@/components/common';
import type { StockShortage } from '@/db/commands/applications';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatQuantity } from '@/i18n/quantityFormat';

interface StockShortageSheetProps extends SheetStateProps {
  shortage: StockShortage;
  hint?: string;
  /** The last button: the way on that leaves the stock as it is. */
  alternative: Action;
  /** Called before the receive form opens. */
  onReceive?: () => void;
}

/** Explains a blocked save. The forms that it opens return to the caller's form. */
export function StockShortageSheet({
  isOpen,
  onClose,
  shortage,
  hint,
  alternative,
  onReceive,
}: StockShortageSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { closeAndRun, onHidden } = useDeferredAction(onClose);
  const { product, lotId, availableBaseUnits, requiredBaseUnits } = shortage;
  const title = t('inventory.shortage.title');

  function openReceiveForm(): void {
    onReceive?.();
    navigation.navigate('ReceiveStock', { productId: product.id });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} onHidden={onHidden} title={title} hasHeader={false}>
      <EmptyState
        isCompact
        scene="stock"
        title={title}
        message={t('inventory.shortage.message', { name: product.name })}
      />
      <StatRow
        stats={[
          {
            label: t('inventory.shortage.required'),
            value: formatQuantity(requiredBaseUnits, product.unit),
          },
          {
            label: t('inventory.shortage.available'),
            value: formatQuantity(availableBaseUnits, product.unit),
            color: 'error',
          },
        ]}
      />
      {Boolean(hint) && (
        <Text variant="caption" color="muted" className="text-center">
          {hint}
        </Text>
      )}
      <Button
        icon="tray-arrow-down"
        label={t('inventory.receive')}
        onPress={() => closeAndRun(openReceiveForm)}
      />
      {lotId !== null && (
        <Button
          variant="secondary"
          icon="scale-balance"
          label={t('inventory.adjustments.recount')}
          onPress={() =>
            closeAndRun(() =>
              navigation.navigate('StockAdjustmentForm', { lotId, type: 'recount' }),
            )
          }
        />
      )}
      <Button
        {...alternative}
        variant="secondary"
        onPress={() => closeAndRun(alternative.onPress)}
      />
    </Sheet>
  );
}
