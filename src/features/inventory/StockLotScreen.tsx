import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  FieldRow,
  ListRow,
  QueryScreen,
  Screen,
  SummaryCard,
} from '@/components/common';
import { getLotDetail } from '@/db/queries/stock';
import { getLotAlert, type LotLevel } from '@/domain/stock';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { formatQuantity } from '@/i18n/quantityFormat';

import { ALERT_TONES } from './appearance';
import { formatLotName } from './lotText';
import { StockLedger } from './StockLedger';

function LotAlertBanner({ lot }: { lot: LotLevel }): ReactNode {
  const { t } = useTranslation();
  const alert = getLotAlert(lot, useToday());
  if (!alert) return null;
  return (
    <Banner
      icon="alert-outline"
      tone={ALERT_TONES[alert]}
      title={t(`inventory.alerts.${alert}`)}
      message={t(`inventory.alertMessages.${alert}`)}
    />
  );
}

export function StockLotScreen({ route, navigation }: ScreenProps<'StockLot'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { lotId } = route.params;
  const detailQuery = useDatabaseQuery(getLotDetail, lotId);
  return (
    <QueryScreen title={t('inventory.lot')} query={detailQuery}>
      {({ lot, product, costCents }) => (
        <Screen
          title={formatLotName(t, lot)}
          actions={[
            {
              icon: 'pencil-outline',
              label: t('common.edit'),
              onPress: () => navigation.navigate('ReceiveStock', { lotId }),
            },
          ]}
        >
          <StockLedger product={product} lotId={lotId}>
            <SummaryCard
              label={product.name}
              value={t('inventory.left', {
                quantity: formatQuantity(lot.balanceBaseUnits, product.unit),
              })}
              figures={[
                {
                  label: t('inventory.movements.receipt'),
                  value: formatQuantity(lot.receivedBaseUnits, product.unit),
                },
                {
                  label: t('inventory.expiry'),
                  value: lot.expiry ? formatDate(lot.expiry) : t('common.notSet'),
                },
                {
                  label: t('inventory.cost'),
                  value: costCents === null ? t('common.notSet') : formatMoney(costCents),
                },
              ]}
            />
            <LotAlertBanner lot={lot} />
            <FieldRow>
              <Button
                variant="secondary"
                icon="scale-balance"
                label={t('inventory.adjustments.recount')}
                onPress={() =>
                  navigation.navigate('StockAdjustmentForm', { lotId, type: 'recount' })
                }
              />
              <Button
                variant="secondary"
                icon="package-variant-remove"
                label={t('inventory.adjustments.writeOff')}
                onPress={() =>
                  navigation.navigate('StockAdjustmentForm', { lotId, type: 'writeOff' })
                }
              />
            </FieldRow>
            <ListRow
              icon="source-branch"
              title={t('inventory.trace.title')}
              subtitle={t('inventory.trace.subtitle')}
              onPress={() => navigation.navigate('LotTrace', { lotId })}
            />
          </StockLedger>
        </Screen>
      )}
    </QueryScreen>
  );
}
