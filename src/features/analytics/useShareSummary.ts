import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getAnalytics, type AnalyticsFilter } from '@/db/queries/analytics';
import { useDatabase, useFarmName } from '@/hooks/useFarm';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useLanguage';
import { useRecord } from '@/hooks/useRecord';
import { useServices } from '@/hooks/useServices';
import { formatTunnelName } from '@/i18n/formatters';
import { buildAnalyticsSummary } from '@/reports/analyticsSummary';
import { renderWithFonts } from '@/reports/fonts';

interface SummarySharing {
  isSharing: boolean;
  /** Opens the share sheet with a PDF. A second call meanwhile is ignored. */
  shareSummary: () => void;
}

export function useShareSummary(filter: AnalyticsFilter): SummarySharing {
  const { t } = useTranslation();
  const { crashReporter, documents, fonts } = useServices();
  const database = useDatabase();
  const feedback = useFeedback();
  const formatters = useFormatters();
  const farmName = useFarmName();
  const [language] = useLanguage();
  const { range, tunnelId } = filter;
  const tunnel = useRecord('tunnel', tunnelId);
  const tunnelName = tunnel ? formatTunnelName(tunnel) : t('common.allTunnels');

  const { isPending, mutate } = useMutation({
    networkMode: 'always',
    async mutationFn() {
      const analytics = await database.read((db) => getAnalytics(db, filter));
      const report = buildAnalyticsSummary(analytics, {
        t,
        formatters,
        language,
        farmName,
        range,
        tunnelName,
      });
      const fileName = `farm-summary-${range.endDate}.pdf`;
      await documents.sharePdf(await renderWithFonts(report, fonts), fileName);
    },
    onError(error) {
      crashReporter.reportError(error);
      feedback.showAlert(t('analytics.shareFailed'));
    },
  });
  return {
    isSharing: isPending,
    shareSummary() {
      if (!isPending) mutate();
    },
  };
}
