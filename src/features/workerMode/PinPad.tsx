import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton, IconCircle, Text } from '@/components/common';
import { createRange } from '@/domain/collections';
import { PIN_LENGTH } from '@/domain/workerPin';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useFeedback } from '@/hooks/useFeedback';

const DIGITS = [...'1234567890'];

interface PinPadProps {
  title: string;
  hint: string;
  /** Replaces `hint` until the next digit is typed. */
  error: string | false;
  /** The pad takes no digits until this settles, and is then cleared. */
  onComplete: (pin: string) => Promise<void>;
}

function PinDots({ digitCount }: { digitCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('workerMode.pin.progress', { digitCount, total: PIN_LENGTH })}
      className="flex-row gap-4 py-3"
    >
      {createRange(0, PIN_LENGTH).map((index) => (
        <View
          key={index}
          className={`h-4 w-4 rounded-full border-2 ${index < digitCount ? 'border-primary bg-primary' : 'border-muted bg-background'}`}
        />
      ))}
    </View>
  );
}

export function PinPad({ title, hint, error, onComplete }: PinPadProps): ReactNode {
  const { t } = useTranslation();
  const feedback = useFeedback();
  const handleError = useErrorHandler();
  const [digits, setDigits] = useState('');
  const shownError = digits === '' && error;

  function changeDigits(nextDigits: string): void {
    if (digits.length === PIN_LENGTH) return;
    setDigits(nextDigits);
    if (nextDigits.length < PIN_LENGTH) return;
    onComplete(nextDigits)
      .catch((failure: unknown) => feedback.showAlert(handleError(failure)))
      .finally(() => setDigits(''));
  }

  return (
    <View className="items-center gap-2">
      <IconCircle icon="lock-outline" size={64} tone={shownError ? 'error' : 'primary'} />
      <Text role="heading" variant="figure" className="w-full text-center">
        {title}
      </Text>
      <Text
        aria-live="polite"
        color={shownError ? 'error' : 'muted'}
        className="min-h-12 w-full text-center"
      >
        {shownError || hint}
      </Text>
      <PinDots digitCount={digits.length} />
      <View className="w-[276px] flex-row flex-wrap justify-end">
        {DIGITS.map((digit) => (
          <Pressable
            key={digit}
            role="button"
            onPress={() => changeDigits(digits + digit)}
            className="mx-[10px] my-1.5 h-[72px] w-[72px] items-center justify-center rounded-full bg-input active:opacity-60"
          >
            <Text variant="title">{digit}</Text>
          </Pressable>
        ))}
        <View className="w-[92px] items-center justify-center">
          <IconButton
            variant="plain"
            icon="backspace-outline"
            label={t('workerMode.pin.backspace')}
            onPress={() => changeDigits(digits.slice(0, -1))}
          />
        </View>
      </View>
    </View>
  );
}
