import type { ApplicationLine } from '@/db/queries/applicationLines';
import type { FertilizerLine } from '@/db/queries/fertilizerLines';
import { ML_PER_LITRE } from '@/domain/units';
import { joinParts } from '@/i18n/formatters';

import type { Locale } from '../context';
import { createApplicationColumns, getApplicationRemark } from './applicationColumns';
import {
  createDateColumn,
  createNumberColumn,
  createTextColumn,
  type RegisterColumn,
  type RegisterDefinition,
} from './columns';
import { definePesticideRegister } from './pesticide';

/** Returns an application's column that is blank on the line of an irrigation log. */
function adaptColumn({
  getValue,
  getText,
  ...column
}: RegisterColumn<ApplicationLine>): RegisterColumn<FertilizerLine> {
  return {
    ...column,
    getValue: ({ application }) => (application ? getValue(application) : null),
    getText: getText && (({ application }) => (application ? getText(application) : null)),
  };
}

/** An irrigation's water is on its own line, so the lines of its products do not repeat it. */
export function defineFertilizerRegister(locale: Locale): RegisterDefinition<FertilizerLine> {
  const { t, formatters } = locale;
  const column = createApplicationColumns(locale);
  const { summarizeLine: summarizeApplication } = definePesticideRegister(locale);
  return {
    stacks: [
      {
        widthPercent: 15,
        columns: [
          createDateColumn(locale, t('common.date'), (line) => line.date),
          createTextColumn(t('common.tunnel'), (line) => line.tunnelCodes),
        ],
      },
      { widthPercent: 26, columns: [column.product, column.crop, column.lot].map(adaptColumn) },
      {
        widthPercent: 21,
        columns: [column.dose, column.unit, column.method, column.operator].map(adaptColumn),
      },
      {
        widthPercent: 25,
        columns: [
          createNumberColumn(
            t('registers.irrigation'),
            ({ irrigation }) => irrigation && irrigation.volumeMl / ML_PER_LITRE,
            { unit: 'L' },
          ),
          createNumberColumn(t('registers.columns.duration'), (line) => line.irrigation?.minutes, {
            unit: 'min',
          }),
          createTextColumn(t('registers.columns.recipe'), (line) => line.irrigation?.recipeName),
        ],
      },
      {
        widthPercent: 13,
        columns: [
          createNumberColumn('EC', (line) => line.irrigation?.measuredEc, { unit: 'dS/m' }),
          createNumberColumn('pH', (line) => line.irrigation?.measuredPh),
        ],
      },
    ],
    getRemark: ({ application }) => (application ? getApplicationRemark(t, application) : ''),
    isDeleted: ({ application }) => application?.deleted ?? false,
    summarizeLine({ application, irrigation, date, tunnelCodes }) {
      if (application) return summarizeApplication(application);
      return {
        title: t('registers.irrigation'),
        details: [
          formatters.formatRelativeDate(date),
          joinParts(tunnelCodes, irrigation?.recipeName),
        ],
        value: formatters.formatLitres(irrigation?.volumeMl ?? 0),
      };
    },
  };
}
