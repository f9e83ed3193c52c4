import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { Text } from '@/components/common';
import { ConfirmationSheet, type Question } from '@/components/common/ConfirmationSheet';
import { FeedbackContext, type Feedback, type SnackbarAction } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';

/** Clears the tab bar and a screen's footer. */
const SNACKBAR_OFFSET = 88;

interface Message {
  key: number;
  text: string;
  action?: SnackbarAction;
}

function MessageSnackbar({ text, action }: Omit<Message, 'key'>): ReactNode {
  const [isVisible, setIsVisible] = useState(true);
  function runAction(): void {
    setIsVisible(false);
    action?.onPress();
  }

  return (
    // A message without an action lets taps through to the screen beneath it.
    <View pointerEvents={action && isVisible ? 'box-none' : 'none'} className="absolute inset-0">
      <Snackbar
        visible={isVisible}
        onDismiss={() => setIsVisible(false)}
        duration={action ? 7000 : 2500}
        wrapperStyle={{ bottom: SNACKBAR_OFFSET }}
        style={{ borderRadius: 16 }}
      >
        <View className="flex-row items-center gap-2">
          <Text color="onButton" className="flex-1">
            {text}
          </Text>
          {action && (
            <Pressable
              role="button"
              onPress={runAction}
              hitSlop={14}
              className="max-w-[45%] active:opacity-60"
            >
              <Text variant="strong" color="inversePrimary">
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </Snackbar>
    </View>
  );
}

export function FeedbackProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const [message, setMessage] = useState<Message>();
  const [question, setQuestion] = useState<Question>();
  const [isQuestionOpen, setIsQuestionOpen] = useState(false);

  const feedback = useMemo((): Feedback => {
    const askQuestion = (content: Omit<Question, 'onAnswer'>): Promise<boolean> =>
      new Promise((onAnswer) => {
        setQuestion({ ...content, onAnswer });
        setIsQuestionOpen(true);
      });
    return {
      requestConfirmation: askQuestion,
      showAlert: (text, title = t('common.notDone')) =>
        void askQuestion({ title, message: text, confirmLabel: t('common.ok'), isAlert: true }),
      showSuccess(text, action) {
        device.playConfirmationHaptic();
        setMessage((previous) => ({ key: (previous?.key ?? 0) + 1, text, action }));
      },
    };
  }, [device, t]);

  return (
    <FeedbackContext value={feedback}>
      {children}
      {message && <MessageSnackbar key={message.key} text={message.text} action={message.action} />}
      {question && (
        <ConfirmationSheet
          question={question}
          isOpen={isQuestionOpen}
          onClose={() => setIsQuestionOpen(false)}
        />
      )}
    </FeedbackContext>
  );
}
