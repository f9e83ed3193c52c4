import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Sheet, useDeferredAction } from '@/components/common';
import { FormTextField, useValidatedForm } from '@/components/forms';
import { correctOverrideReason } from '@/db/commands/overrideReasons';
import { useCommand } from '@/hooks/useCommand';
import { useDisclosure } from '@/hooks/useDisclosure';

interface OverrideReasonBannerProps {
  pickingId: string;
  reason: string;
}

/** Shows why a picking was saved inside a PHI, and opens a sheet to correct the wording. */
export function OverrideReasonBanner({
  pickingId,
  reason: previousReason,
}: OverrideReasonBannerProps): ReactNode {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const sheet = useDisclosure();
  const { closeAndRun, onHidden } = useDeferredAction(sheet.onClose);
  const form = useValidatedForm({ reason: previousReason }, (rules) => ({
    reason: rules.requiredNote(),
  }));
  const saveReason = (reason: string): Promise<void> =>
    runCommand(
      (transaction) => correctOverrideReason(transaction, { pickingId, previousReason, reason }),
      { message: t('common.saved') },
    );

  return (
    <View>
      <Banner
        icon="timer-sand"
        tone="warning"
        title={t('safety.violation.title')}
        message={t('safety.violation.reason', { reason: previousReason })}
        onPress={sheet.onOpen}
      />
      <Sheet {...sheet} onHidden={onHidden} title={t('safety.violation.title')}>
        <FormTextField
          control={form.control}
          name="reason"
          label={t('safety.warning.reason')}
          hint={t('safety.warning.reasonHint')}
        />
        <Button
          label={t('common.save')}
          onPress={form.handleSubmit(({ reason }) => closeAndRun(() => saveReason(reason)))}
        />
      </Sheet>
    </View>
  );
}
