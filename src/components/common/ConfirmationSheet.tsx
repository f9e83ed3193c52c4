import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Confirmation } from '@/hooks/useFeedback';

import { Button } from './Button';
import { IconCircle } from './Icon';
import { Sheet, type SheetStateProps } from './Sheet';
import { Text } from './Text';
import { useDeferredAction } from './useDeferredAction';

export interface Question extends Confirmation {
  /** An alert has no cancel button. */
  isAlert?: boolean;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationSheet({
  isOpen,
  onClose,
  question,
}: SheetStateProps & { question: Question }): ReactNode {
  const { t } = useTranslation();
  const { closeAndRun, onHidden } = useDeferredAction(onClose);
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive,
    isAlert,
  } = question;
  const sendAnswer = (isConfirmed: boolean): void =>
    closeAndRun(() => question.onAnswer(isConfirmed));

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => sendAnswer(false)}
      onHidden={onHidden}
      title={title}
      hasHeader={false}
    >
      <View className="items-center gap-2 py-3">
        <IconCircle
          size={60}
          icon={isAlert || isDestructive ? 'alert-outline' : 'help'}
          tone={isDestructive ? 'error' : 'warning'}
        />
        <Text role="heading" variant="figure" className="w-full text-center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="muted" className="w-full text-center">
            {message}
          </Text>
        )}
      </View>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => sendAnswer(true)}
      />
      {!isAlert && (
        <Button label={cancelLabel} variant="secondary" onPress={() => sendAnswer(false)} />
      )}
    </Sheet>
  );
}
