import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState, Sheet, useDeferredAction } from '@/components/common';
import { hasPlannedTasks } from '@/db/queries/tasks';
import { REMINDER_TIME } from '@/domain/reminders';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatters } from '@/hooks/useFormatters';
import { usePermission } from '@/hooks/usePermission';

/** Offers reminders once there are tasks, and explains them before the system asks. */
export function ReminderBanner(): ReactNode {
  const { t } = useTranslation();
  const time = useFormatters().formatTime(REMINDER_TIME);
  const { state, requestAccess } = usePermission('notifications');
  const { data: hasTasks = false } = useDatabaseQuery(hasPlannedTasks);
  const sheet = useDisclosure();
  const { closeAndRun, onHidden } = useDeferredAction(sheet.onClose);

  const isDenied = state === 'denied' || state === 'blocked';
  const shouldOffer = state === 'undetermined' && hasTasks;
  if (!isDenied && !shouldOffer) return null;
  return (
    <>
      <Banner
        icon={isDenied ? 'bell-off-outline' : 'bell-ring-outline'}
        tone="info"
        title={t(isDenied ? 'reminders.deniedTitle' : 'reminders.offerTitle')}
        message={t('reminders.bannerMessage', { time })}
        onPress={sheet.onOpen}
      />
      <Sheet {...sheet} onHidden={onHidden} hasHeader={false} title={t('reminders.channelName')}>
        <EmptyState
          isCompact
          scene="calendar"
          title={t('reminders.explanationTitle')}
          message={t('reminders.explanationMessage', { time })}
        />
        <Button
          label={t(state === 'blocked' ? 'common.openPhoneSettings' : 'reminders.allow')}
          onPress={() => closeAndRun(requestAccess)}
        />
        <Button variant="secondary" label={t('reminders.notNow')} onPress={sheet.onClose} />
      </Sheet>
    </>
  );
}
