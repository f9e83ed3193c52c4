import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, Screen, ScreenContent, TextButton } from '@/components/common';
import { toTimeOfDay } from '@/domain/dates';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useClock';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';

import { PinPad } from './PinPad';
import { loadPinAccess, verifyPin } from './pinStorage';
import { useWorkerMode } from './useWorkerMode';

/** The tab on which the owner leaves worker mode. */
export function OwnerScreen(): ReactNode {
  const { t } = useTranslation();
  const { secureStorage } = useServices();
  const { formatTime } = useFormatters();
  const { endWorkerMode } = useWorkerMode();
  const navigation = useAppNavigation();
  const feedback = useFeedback();
  const now = useNow();
  const [hasFailed, setHasFailed] = useState(false);
  const accessQuery = useQuery({
    queryKey: ['pinAccess', now],
    queryFn: () => loadPinAccess(secureStorage, now),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const openPasswordForm = (): void => navigation.navigate('ResetPin');

  async function submitPin(pin: string): Promise<void> {
    if (await verifyPin(secureStorage, pin, now)) {
      await endWorkerMode();
      feedback.showSuccess(t('workerMode.ended'));
      return;
    }
    await accessQuery.refetch();
    setHasFailed(true);
  }

  return (
    <Screen isTab title={t('workerMode.title')}>
      <QueryView query={accessQuery}>
        {(access) => (
          <ScreenContent>
            {access.status === 'open' ? (
              <>
                <PinPad
                  title={t('workerMode.leave.title')}
                  hint={t('workerMode.leave.hint')}
                  error={hasFailed && t('workerMode.wrongPin', { count: access.remainingCount })}
                  onComplete={submitPin}
                />
                <TextButton
                  label={t('workerMode.reset.title')}
                  className="self-center"
                  onPress={openPasswordForm}
                />
              </>
            ) : (
              <EmptyState
                scene="lock"
                title={t('workerMode.tooManyAttempts')}
                message={
                  access.status === 'delayed'
                    ? t('workerMode.delayed', { time: formatTime(toTimeOfDay(access.retryAt)) })
                    : t('workerMode.locked')
                }
                action={{
                  icon: 'key-outline',
                  label: t('workerMode.usePassword'),
                  onPress: openPasswordForm,
                }}
              />
            )}
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}
