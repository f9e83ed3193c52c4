import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ErrorText, ScreenFooter } from '@/components/common';
import type { LabelSheet } from '@/db/queries/labels';
import { useFarmName } from '@/hooks/useFarm';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { renderWithFonts } from '@/reports/fonts';
import { buildLabelReport } from '@/reports/labelSheet';

const OUTPUTS = [
  { name: 'share', icon: 'share-variant', variant: 'secondary' },
  { name: 'print', icon: 'printer', variant: 'primary' },
] as const;

export function PrintFooter({ sheet }: { sheet: LabelSheet }): ReactNode {
  const { t } = useTranslation();
  const { crashReporter, documents, fonts } = useServices();
  const farmName = useFarmName();
  const [language] = useLanguage();
  const output = useMutation({
    async mutationFn(outputName: 'share' | 'print') {
      const report = await buildLabelReport(sheet, { farmName, language });
      const html = await renderWithFonts(report, fonts);
      const { code } = sheet.labels[0] ?? sheet.tunnel;
      if (outputName === 'print') await documents.printHtml(html);
      else await documents.sharePdf(html, `labels-${code}.pdf`);
    },
    onError: (error) => crashReporter.reportError(error),
  });

  return (
    <ScreenFooter>
      {output.isError && <ErrorText message={t('labels.printFailed')} />}
      <View className="flex-row flex-wrap gap-2">
        {OUTPUTS.map(({ name, ...appearance }) => (
          <Button
            key={name}
            {...appearance}
            className="grow"
            label={t(`labels.${name}`)}
            isBusy={output.isPending && output.variables === name}
            isDisabled={output.isPending && output.variables !== name}
            onPress={() => output.mutate(name)}
          />
        ))}
      </View>
    </ScreenFooter>
  );
}
