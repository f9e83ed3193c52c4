import { TRACE_GROUPS, type Trace } from '@/db/queries/traces';
import { sumBy } from '@/domain/collections';
import type { Translate } from '@/i18n';
import { formatTunnelName, joinParts } from '@/i18n/formatters';

import type { Locale } from './context';
import { formatCropVariety } from './registers/applicationColumns';

export interface TraceStep {
  name: 'seed' | 'tunnel' | 'applications' | 'picking' | 'buyer';
  title: string;
  detail: string;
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
  return [
    {
      name: 'seed',
      title: batch?.seedLot ?? t('applications.notRecorded'),
      detail: joinParts(
        formatCropVariety({ cropName: crop?.name ?? null, variety: batch?.variety ?? null }),
        batch?.sowDate && t('traceability.sownOn', { date: formatFullDate(batch.sowDate) }),
      ),
    },
    {
      name: 'tunnel',
      title:
        plantings.map(({ tunnel }) => formatTunnelName(tunnel)).join(', ') ||
        t('applications.notRecorded'),
      detail: joinParts(
        batch?.name,
        plantedOn && t('traceability.plantedOn', { date: formatFullDate(plantedOn) }),
      ),
    },
    {
      name: 'applications',
      title: t('traceability.applicationCount', {
        count: sumBy(TRACE_GROUPS, (group) => applicationIds[group].length),
      }),
      detail: joinParts(
        ...TRACE_GROUPS.map((group) =>
          t(`traceability.groups.${group}`, { total: applicationIds[group].length }),
        ),
      ),
    },
    {
      name: 'picking',
      title: picking.pickedAt ? formatFullInstant(picking.pickedAt) : formatFullDate(picking.date),
      detail: joinParts(
        ...picking.lines.map(
          (line) => `${t(`common.grades.${line.grade}`)} ${formatKilograms(line.marketableGrams)}`,
        ),
      ),
    },
    {
      name: 'buyer',
      title: formatBuyerName(t, picking.buyerId, buyer?.name),
      detail: buyer?.contact ?? '',
    },
  ];
}
