import type { TunnelName } from '@/db/queries/irrigation';
import type { Translate } from '@/i18n';
import { formatTunnelName, joinParts } from '@/i18n/formatters';
import { formatNumber } from '@/i18n/numberFormat';

/** "EC 2.2 · pH 5.8". The no-break spaces keep each value beside its name. */
export function formatReadings(ec: number | null, ph: number | null): string {
  return joinParts(
    ec !== null && `EC\u00A0${formatNumber(ec, 2)}`,
    ph !== null && `pH\u00A0${formatNumber(ph, 2)}`,
  );
}

export function describeTunnel(t: Translate, tunnel: TunnelName | null | undefined): string {
  return tunnel ? formatTunnelName(tunnel) : t('safety.notSynced');
}
