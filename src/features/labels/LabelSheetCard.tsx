import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common';
import type { LabelSheet } from '@/db/queries/labels';
import { countLabelPages } from '@/domain/labels';

import { LabelPreview } from './LabelPreview';

/** Shows the first label of a print, and how much paper the print takes. */
export function LabelSheetCard({ sheet: { type, labels } }: { sheet: LabelSheet }): ReactNode {
  const { t } = useTranslation();
  const [firstLabel] = labels;
  const lastLabel = labels.at(-1);
  if (!firstLabel || !lastLabel) return null;
  return (
    <View className="gap-3 rounded-[20px] bg-primaryContainer p-4">
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="shrink grow basis-28">
          <Text variant="figure">{t('labels.labelCount', { count: labels.length })}</Text>
          <Text variant="label" color="primary">
            {t('labels.pageCount', { count: countLabelPages(type, labels.length) })}
          </Text>
        </View>
        <LabelPreview type={type} id={firstLabel.id} code={firstLabel.code} size={96} />
      </View>
      <View>
        {labels.length > 1 && (
          <Text variant="label">
            {t('labels.range', { first: firstLabel.code, last: lastLabel.code })}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {t(`labels.hints.${type}`)}
        </Text>
      </View>
    </View>
  );
}
