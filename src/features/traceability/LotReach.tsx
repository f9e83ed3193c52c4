import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Section, SummaryCard } from '@/components/common';
import type { LotTrace } from '@/db/queries/lotTraces';
import { sumBy } from '@/domain/collections';
import { formatLotName } from '@/features/inventory';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';
import { formatBuyerName } from '@/reports/traceSteps';

/** The weight that a lot reached, and who bought it. */
export function LotReach({ lot, product, buyers }: LotTrace): ReactNode {
  const { t } = useTranslation();
  const { formatKilograms, formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  return (
    <>
      <SummaryCard
        label={joinParts(product?.name, formatLotName(t, lot))}
        value={formatKilograms(sumBy(buyers, (buyer) => buyer.marketableGrams))}
        caption={t('traceability.lot.caption')}
        figures={[
          {
            label: t('harvests.title'),
            value: formatNumber(sumBy(buyers, (buyer) => buyer.pickingCount)),
          },
          {
            label: t('traceability.lot.buyers'),
            value: formatNumber(buyers.filter((buyer) => buyer.buyerId).length),
          },
        ]}
      />
      {buyers.length > 0 && (
        <Section title={t('traceability.lot.buyers')}>
          {buyers.map(({ buyerId, buyerName, contact, pickingCount, marketableGrams }) => (
            <ListRow
              key={buyerId}
              icon="storefront"
              tone={buyerId ? 'accent' : 'neutral'}
              title={formatBuyerName(t, buyerId, buyerName)}
              subtitle={joinParts(
                t('traceability.lot.pickingCount', { count: pickingCount }),
                contact,
              )}
              value={formatKilograms(marketableGrams)}
              onPress={buyerId ? () => navigation.navigate('Buyer', { buyerId }) : undefined}
            />
          ))}
        </Section>
      )}
    </>
  );
}
