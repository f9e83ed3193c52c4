import { TRACE_GROUPS, type Trace } from '@/db/queries/traces';
import { sumBy } from '@/domain/collections';
import type { Translate } from '@/i18n';
import { formatTunnelName, joinParts } from '@/i18n/formatters';

import type { Locale } from './context';
import { formatCropVariety } from './registers/applicationColumns';

export interface TraceStep {
  name: 'seed' | 'tunnel' | 'applications' | 'picking' | 'buyer';
  title: string;
  /** One line each. A blank entry is left out. */
  details: (string | null | undefined)[];
}

export function formatBuyerName(
  t: Translate,
  buyerId: string | null,
  name?: string | null,
): string {
  return name ?? t(buyerId ? 'safety.notSynced' : 'safety.violation.noBuyer');
}

/** The chain from seed lot to buyer, in the words that the screen and the PDF share. */
export function listTraceSteps({ t, formatters }: Locale, trace: Trace): TraceStep[] {
  const { formatFullDate, formatFullInstant, formatKilograms } = formatters;
  const { picking, batch, crop, plantings, applicationIds, buyer } = trace;
  const [plantedOn] = plantings.flatMap((planting) => planting.plantedOn ?? []).sort();
  const gradeWeights = picking.lines.map(
    (line) => `${t(`common.grades.${line.grade}`)} ${formatKilograms(line.marketableGrams)}`,
  );
  return [
    {
      name: 'seed',
      title: batch?.seedLot ?? t('applications.notRecorded'),
      details: [
        formatCropVariety({ cropName: crop?.name ?? null, variety: batch?.variety ?? null }),
        batch?.sowDate && t('traceability.sownOn', { date: formatFullDate(batch.sowDate) }),
      ],
    },
    {
      name: 'tunnel',
      title:
        plantings.map(({ tunnel }) => formatTunnelName(tunnel)).join(', ') ||
        t('applications.notRecorded'),
      details: [
        batch?.name,
        plantedOn && t('traceability.plantedOn', { date: formatFullDate(plantedOn) }),
      ],
    },
    {
      name: 'applications',
      title: t('traceability.applicationCount', {
        count: sumBy(TRACE_GROUPS, (group) => applicationIds[group].length),
      }),
      details: [],
    },
    {
      name: 'picking',
      title: picking.pickedAt ? formatFullInstant(picking.pickedAt) : formatFullDate(picking.date),
      details: [joinParts(...gradeWeights)],
    },
    {
      name: 'buyer',
      title: formatBuyerName(t, picking.buyerId, buyer?.name),
      details: [buyer?.contact],
    },
  ];
}
