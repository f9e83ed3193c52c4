import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ExportState } from '@/hooks/useDocumentExport';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/formatters';

import { ErrorText, ProgressBar, Text, TextButton } from '../common';

interface ExportStatusProps {
  state: ExportState;
  /** Replaces the general advice after a failure. */
  failureMessage?: string;
}

/** The progress of a running export, or its failure with Retry. */
export function ExportStatus({ state, failureMessage }: ExportStatusProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  if (state.status === 'idle') return null;
  if (state.status === 'failed') {
    return (
      <View>
        <ErrorText message={failureMessage ?? t('dataExport.document.failed')} />
        <TextButton icon="refresh" label={t('common.retry')} onPress={state.retry} />
      </View>
    );
  }
  const label = t('dataExport.document.preparing');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(state.ratio * 100)}
      className="gap-1.5 pb-1"
    >
      <Text variant="caption" color="muted">
        {joinParts(label, formatPercent(state.ratio))}
      </Text>
      <ProgressBar ratio={state.ratio} />
    </View>
  );
}
