import { getAnalytics, type AnalyticsFilter } from '@/db/queries/analytics';
import { findRecord } from '@/db/queries/records';
import { useDocumentExport, type ExportState } from '@/hooks/useDocumentExport';
import { formatTunnelName } from '@/i18n/formatters';
import { buildAnalyticsSummary } from '@/reports/analyticsSummary';
import type { ExportContext, ExportedDocument } from '@/reports/context';
import type { Language } from '@/types/records';

interface SummarySharing {
  state: ExportState;
  /** Opens the share sheet with a PDF. */
  shareSummary: (language: Language) => void;
}

async function buildSummaryPdf(
  context: ExportContext,
  filter: AnalyticsFilter,
): Promise<ExportedDocument> {
  const { t, database } = context;
  const { range, tunnelId } = filter;
  const analytics = await database.read((db) => getAnalytics(db, filter));
  const tunnel = await database.read((db) => findRecord(db, 'tunnel', tunnelId));
  const tunnelName = tunnel ? formatTunnelName(tunnel) : t('common.allTunnels');
  return {
    type: 'pdf',
    fileName: `farm-summary-${range.endDate}.pdf`,
    report: buildAnalyticsSummary(analytics, { ...context, range, tunnelName }),
  };
}

export function useShareSummary(filter: AnalyticsFilter): SummarySharing {
  const { state, startExport } = useDocumentExport();
  return {
    state,
    shareSummary: (language) =>
      startExport((context) => buildSummaryPdf(context, filter), language),
  };
}
