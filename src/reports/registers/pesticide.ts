import type { ApplicationLine } from '@/db/queries/applicationLines';
import { joinParts } from '@/i18n/formatters';
import { formatQuantity } from '@/i18n/quantityFormat';

import type { Locale } from '../context';
import { createApplicationColumns, getApplicationRemark } from './applicationColumns';
import type { RegisterDefinition } from './columns';

export function definePesticideRegister(locale: Locale): RegisterDefinition<ApplicationLine> {
  const { t, formatters } = locale;
  const column = createApplicationColumns(locale);
  return {
    stacks: [
      { widthPercent: 15, columns: [column.date, column.time, column.operator] },
      { widthPercent: 21, columns: [column.tunnel, column.crop, column.target] },
      { widthPercent: 19, columns: [column.product, column.ingredient, column.lot] },
      { widthPercent: 15, columns: [column.dose, column.unit, column.method, column.reason] },
      { widthPercent: 16, columns: [column.temperature, column.humidity, column.wind] },
      { widthPercent: 14, columns: [column.phi, column.rei] },
    ],
    getRemark: (line) => getApplicationRemark(t, line),
    isDeleted: (line) => line.deleted,
    summarizeLine: (line) => ({
      title: line.productName ?? t('safety.notSynced'),
      details: [
        formatters.formatInstant(line.appliedAt),
        joinParts(line.targetName, line.operator),
      ],
      value: formatQuantity(line.actualDoseBaseUnits, line.unit),
    }),
  };
}
