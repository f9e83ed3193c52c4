import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorText } from '@/components/common';
import type { Restriction } from '@/db/queries/safetyRestrictions';
import { useFarmName } from '@/hooks/useFarm';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { buildDoorSign } from '@/reports/doorSign';
import { renderWithFonts } from '@/reports/fonts';

export function PrintSignButton({ restriction }: { restriction: Restriction }): ReactNode {
  const { t } = useTranslation();
  const { crashReporter, documents, fonts } = useServices();
  const farmName = useFarmName();
  const [language] = useLanguage();
  const printing = useMutation({
    async mutationFn() {
      const sign = buildDoorSign(restriction, { farmName, language });
      await documents.printHtml(await renderWithFonts(sign, fonts));
    },
    onError: (error) => crashReporter.reportError(error),
  });
  return (
    <>
      {printing.isError && <ErrorText message={t('safety.printFailed')} />}
      <Button
        icon="printer-outline"
        label={t('safety.printSign')}
        isBusy={printing.isPending}
        onPress={printing.mutate}
      />
    </>
  );
}
