import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenContent } from '@/components/common';
import { useFeedback } from '@/hooks/useFeedback';

import { PinPad } from './PinPad';
import { useWorkerMode } from './useWorkerMode';

/** Starting worker mode removes the owner's screens from the navigator, this one included. */
export function ChoosePinScreen(): ReactNode {
  const { t } = useTranslation();
  const feedback = useFeedback();
  const { startWorkerMode } = useWorkerMode();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const step = firstPin === null ? 'choose' : 'repeat';

  async function submitPin(pin: string): Promise<void> {
    if (pin === firstPin) {
      await startWorkerMode(pin);
      feedback.showSuccess(t('workerMode.started'));
      return;
    }
    setHasMismatch(step === 'repeat');
    setFirstPin(step === 'choose' ? pin : null);
  }

  return (
    <Screen title={t('workerMode.title')}>
      <ScreenContent>
        <PinPad
          title={t(`workerMode.${step}.title`)}
          hint={t(`workerMode.${step}.hint`)}
          error={hasMismatch && t('workerMode.mismatch')}
          onComplete={submitPin}
        />
      </ScreenContent>
    </Screen>
  );
}
