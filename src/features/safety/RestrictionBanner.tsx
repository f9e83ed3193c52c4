import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Sheet, useDeferredAction } from '@/components/common';
import type { Restriction } from '@/db/queries/safetyRestrictions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsWorkerMode } from '@/hooks/useStore';

import { INTERVAL_APPEARANCE } from './appearance';
import { formatIntervalEnd } from './formatIntervalEnd';
import { PrintSignButton } from './PrintSignButton';
import { WindowDetails } from './WindowDetails';

export function RestrictionBanner({ restriction }: { restriction: Restriction }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useAppNavigation();
  const isWorkerMode = useIsWorkerMode();
  const sheet = useDisclosure();
  const { closeAndRun, onHidden } = useDeferredAction(sheet.onClose);
  const { type, name, endsAt, windows } = restriction;
  const title = `${t(`safety.${type}.title`)}: ${name ?? t('safety.notSynced')}`;
  const openApplication = (applicationId: string): void =>
    closeAndRun(() => navigation.navigate('Application', { applicationId }));

  return (
    <View>
      <Banner
        {...INTERVAL_APPEARANCE[type]}
        title={title}
        message={t('safety.until', { time: formatIntervalEnd(formatters, endsAt) })}
        onPress={sheet.onOpen}
      />
      <Sheet {...sheet} title={title} hasHeader={false} onHidden={onHidden}>
        <WindowDetails
          type={type}
          title={title}
          windows={windows}
          onOpenApplication={isWorkerMode ? undefined : openApplication}
        />
        <PrintSignButton restriction={restriction} />
        <Button variant="secondary" label={t('common.close')} onPress={sheet.onClose} />
      </Sheet>
    </View>
  );
}
