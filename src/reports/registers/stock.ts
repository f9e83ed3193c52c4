import { STOCK_FIGURES, type StockLine } from '@/db/queries/stockLines';
import { formatQuantity } from '@/i18n/quantityFormat';

import type { Locale } from '../context';
import {
  createDateColumn,
  createQuantityColumn,
  createTextColumn,
  type ColumnStack,
  type RegisterDefinition,
} from './columns';

export function defineStockRegister(locale: Locale): RegisterDefinition<StockLine> {
  const { t, formatters } = locale;
  const figureStacks = STOCK_FIGURES.map((figure): ColumnStack<StockLine> => ({
    widthPercent: 12,
    isNumeric: true,
    columns: [
      createQuantityColumn(t(`registers.stock.${figure}`), (line) => line.baseUnits[figure]),
    ],
  }));
  return {
    stacks: [
      {
        widthPercent: 22,
        columns: [
          createTextColumn(t('inventory.product'), (line) => line.productName),
          createTextColumn(t('inventory.supplier'), (line) => line.supplier),
        ],
      },
      {
        widthPercent: 18,
        columns: [
          createTextColumn(t('inventory.lotNumber'), (line) => line.lotNumber),
          createDateColumn(locale, t('inventory.receivedOn'), (line) => line.receivedOn),
          createDateColumn(locale, t('inventory.expiry'), (line) => line.expiry),
          { header: t('inventory.unit'), getValue: (line) => line.unit },
        ],
      },
      ...figureStacks,
    ],
    summarizeLine: (line) => ({
      title: line.productName,
      details: [
        line.lotNumber,
        t('inventory.receivedOnDate', { date: formatters.formatDate(line.receivedOn) }),
      ],
      value: t('inventory.left', { quantity: formatQuantity(line.baseUnits.closing, line.unit) }),
    }),
  };
}
