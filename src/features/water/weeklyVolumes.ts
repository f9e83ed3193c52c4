import type { TunnelName, WeeklyVolume } from '@/db/queries/irrigation';
import { groupBy, sumBy } from '@/domain/collections';
import type { CalendarDate } from '@/types/records';

export interface TunnelVolumes {
  tunnelId: string;
  tunnel: TunnelName | null;
  volumes: WeeklyVolume[];
}

export function sumWeekVolume(
  volumes: readonly WeeklyVolume[],
  weekStart: CalendarDate,
  field: 'volumeMl' | 'fertigatedMl' = 'volumeMl',
): number {
  return sumBy(volumes, (volume) => (volume.weekStart === weekStart ? volume[field] : 0));
}

export function groupByTunnel(volumes: readonly WeeklyVolume[]): TunnelVolumes[] {
  return [...groupBy(volumes, (volume) => volume.tunnelId)].map(([tunnelId, tunnelVolumes]) => ({
    tunnelId,
    tunnel: tunnelVolumes[0].tunnel,
    volumes: tunnelVolumes,
  }));
}
